import { refreshConcerns } from '../services/admin/concerns.js';
import { sendInvitation } from '../services/admin/invitations.js';

export const tasks = { refreshConcerns, sendInvitation };
export const schedules = { refreshConcerns: '7,37 * * * *' };
