import { emailNotification, sendNotificationEmails } from '../services/notifications/emails.js';
import { fanOutToBatch, fanOutToRoles } from '../services/notifications/notify.js';
import {
  deleteEventNotifications,
  deleteOldNotifications,
} from '../services/notifications/retention.js';

export const tasks = {
  fanOutToBatch,
  fanOutToRoles,
  sendNotificationEmails,
  emailNotification,
  deleteEventNotifications,
  deleteOldNotifications,
};
export const schedules = { deleteOldNotifications: '27 21 * * *' };
