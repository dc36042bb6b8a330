import { emailNotification, sendNotificationEmails } from '../services/notifications/emails.js';
import { fanOutToBatch, fanOutToRoles } from '../services/notifications/notify.js';

export const tasks = { fanOutToBatch, fanOutToRoles, sendNotificationEmails, emailNotification };
