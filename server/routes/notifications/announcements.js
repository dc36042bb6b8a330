import {
  announcementQuerySchema,
  announcementSchema,
  newAnnouncementSchema,
} from '@frontbench/rules/announcements';
import { Router } from 'express';
import { getIdParam } from '../../middleware/params.js';
import {
  deleteAnnouncement,
  editAnnouncement,
  getAnnouncement,
  listAnnouncements,
  postAnnouncement,
} from '../../services/notifications/announcements.js';

export function createAnnouncementsRouter(context) {
  const router = Router();

  router.get('/announcements', async (request, response) => {
    const query = announcementQuerySchema.parse(request.query);
    response.json(await listAnnouncements(context, request.user, query));
  });

  router.post('/announcements', async (request, response) => {
    const input = newAnnouncementSchema.parse(request.body);
    response.status(201).json(await postAnnouncement(context, request.user, input));
  });

  router.get('/announcements/:id', async (request, response) => {
    response.json(await getAnnouncement(context, request.user, getIdParam(request)));
  });

  router.put('/announcements/:id', async (request, response) => {
    const input = announcementSchema.parse(request.body);
    response.json(await editAnnouncement(context, request.user, getIdParam(request), input));
  });

  router.delete('/announcements/:id', async (request, response) => {
    await deleteAnnouncement(context, request.user, getIdParam(request));
    response.status(204).end();
  });

  return router;
}
