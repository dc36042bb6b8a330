import { sendSessionReminders } from '../services/batches/sessionAlerts.js';

export const tasks = { sendSessionReminders };
export const schedules = { sendSessionReminders: '* * * * *' };
