import { createBatchesRouter } from './batches.js';
import { createCoursesRouter } from './courses.js';
import { createSessionsRouter } from './sessions.js';
import { createCalendarFeedRouter, createTimetableRouter } from './timetable.js';

export const publicRouters = [createCalendarFeedRouter];
export const routers = [
  createTimetableRouter,
  createBatchesRouter,
  createCoursesRouter,
  createSessionsRouter,
];
