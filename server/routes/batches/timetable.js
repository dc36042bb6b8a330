import { monthQuerySchema, timetableQuerySchema } from '@frontbench/rules/timetable';
import { Router } from 'express';
import {
  createCalendarFeed,
  getCalendarFeed,
  renderCalendarFeed,
  revokeCalendarFeed,
} from '../../services/batches/calendarFeed.js';
import { getHome } from '../../services/batches/home.js';
import {
  listBusyDatesOfMonth,
  listTimetableEntries,
} from '../../services/batches/timetableEntries.js';

/** Mounted before authentication: a calendar app has only the secret in the URL. */
export function createCalendarFeedRouter(context) {
  const router = Router();

  router.get('/calendar/:token.ics', async (request, response) => {
    const calendar = await renderCalendarFeed(context, request.params.token);
    response.set('Cache-Control', 'no-store').type('text/calendar').send(calendar);
  });

  return router;
}

export function createTimetableRouter(context) {
  const router = Router();

  router.get('/home', async (request, response) => {
    response.json(await getHome(context, request.user));
  });

  router.get('/timetable', async (request, response) => {
    const query = timetableQuerySchema.parse(request.query);
    response.json(await listTimetableEntries(context, request.user, query));
  });

  router.get('/timetable/dates', async (request, response) => {
    const query = monthQuerySchema.parse(request.query);
    response.json(await listBusyDatesOfMonth(context, request.user, query));
  });

  router.get('/me/calendar-feed', async (request, response) => {
    response.json(await getCalendarFeed(context, request.user));
  });

  router.post('/me/calendar-feed', async (request, response) => {
    response.status(201).json(await createCalendarFeed(context, request.user));
  });

  router.delete('/me/calendar-feed', async (request, response) => {
    await revokeCalendarFeed(context, request.user);
    response.status(204).end();
  });

  return router;
}
