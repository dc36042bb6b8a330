import { deleteExpiredCodes } from '../services/accounts/codes.js';
import { deleteExpiredTokens } from '../services/accounts/devices.js';
import { eraseDueUsers } from '../services/accounts/erasure.js';
import { deleteExpiredLimits } from '../services/accounts/limits.js';

export const tasks = {
  deleteExpiredCodes,
  deleteExpiredLimits,
  deleteExpiredTokens,
  eraseDueUsers,
};
export const schedules = {
  deleteExpiredCodes: '23 * * * *',
  deleteExpiredLimits: '24 * * * *',
  deleteExpiredTokens: '25 21 * * *',
  eraseDueUsers: '41 * * * *',
};
