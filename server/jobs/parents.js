import { deleteExpiredInvites } from '../services/parents/links.js';
import { scheduleWeeklySummaries, sendWeeklySummary } from '../services/parents/weeklySummary.js';

export const tasks = { deleteExpiredInvites, scheduleWeeklySummaries, sendWeeklySummary };
export const schedules = {
  deleteExpiredInvites: '26 21 * * *',
  scheduleWeeklySummaries: '30 * * * *',
};
