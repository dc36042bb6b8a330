import { createBatchesRouter } from './batches.js';
import { createCoursesRouter } from './courses.js';
import { createSessionsRouter } from './sessions.js';

export const routers = [createBatchesRouter, createCoursesRouter, createSessionsRouter];
