import { pageQuerySchema } from '@frontbench/rules/fields';
import { markReadSchema, notificationSettingSchema } from '@frontbench/rules/notifications';
import { Router } from 'express';
import { getIdParam } from '../../middleware/params.js';
import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
  markNotificationRead,
} from '../../services/notifications/inbox.js';
import {
  listNotificationSettings,
  updateNotificationSetting,
} from '../../services/notifications/settings.js';

export function createNotificationsRouter(context) {
  const router = Router();

  router.get('/notifications', async (request, response) => {
    const page = pageQuerySchema.parse(request.query);
    response.json(await listNotifications(context, request.user, page));
  });

  router.get('/notifications/unread-count', async (request, response) => {
    response.json(await countUnreadNotifications(context, request.user));
  });

  router.post('/notifications/read', async (request, response) => {
    await markNotificationsRead(context, request.user, markReadSchema.parse(request.body ?? {}));
    response.status(204).end();
  });

  router.post('/notifications/:id/read', async (request, response) => {
    await markNotificationRead(context, request.user, getIdParam(request));
    response.status(204).end();
  });

  router.get('/me/notification-settings', async (request, response) => {
    response.json(await listNotificationSettings(context, request.user));
  });

  router.patch('/me/notification-settings/:kind', async (request, response) => {
    const changes = notificationSettingSchema.parse(request.body);
    response.json(
      await updateNotificationSetting(context, request.user, request.params.kind, changes),
    );
  });

  return router;
}
