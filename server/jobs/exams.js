import { announceRanks, announceTestOpening } from '../services/exams/alerts.js';
import { settleAbandonedAttempts, settleTest } from '../services/exams/settlement.js';

export const tasks = { announceRanks, announceTestOpening, settleAbandonedAttempts, settleTest };
export const schedules = { settleAbandonedAttempts: '* * * * *' };
