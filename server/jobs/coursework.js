import { sendAssignmentReminders } from '../services/coursework/reminders.js';

export const tasks = { sendAssignmentReminders };
export const schedules = { sendAssignmentReminders: '*/5 * * * *' };
