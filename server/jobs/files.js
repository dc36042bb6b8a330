import { deleteUnattachedFiles, removeStoredObjects } from '../services/files/cleanup.js';

export const tasks = { deleteUnattachedFiles, removeStoredObjects };
export const schedules = { deleteUnattachedFiles: '17 * * * *' };
