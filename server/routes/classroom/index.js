import { createAttendanceRouter } from './attendance.js';
import { createLiveClassesRouter } from './liveClasses.js';
import { createRecordingsRouter, createRecordingStreamsRouter } from './recordings.js';

export const publicRouters = [createRecordingStreamsRouter];
export const routers = [createLiveClassesRouter, createRecordingsRouter, createAttendanceRouter];
