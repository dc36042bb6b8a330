import { createAttemptsRouter } from './attempts.js';
import { createGroupsRouter } from './groups.js';
import { createPerformanceRouter } from './performance.js';
import { createTestsRouter } from './tests.js';

export const routers = [
  createAttemptsRouter,
  createTestsRouter,
  createPerformanceRouter,
  createGroupsRouter,
];
