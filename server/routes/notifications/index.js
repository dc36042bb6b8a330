import { createAnnouncementsRouter } from './announcements.js';
import { createNotificationsRouter } from './notifications.js';

export const routers = [createNotificationsRouter, createAnnouncementsRouter];
