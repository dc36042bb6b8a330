import {
  newSessionSchema,
  seriesScopeSchema,
  sessionChangesSchema,
  sessionQuerySchema,
} from '@frontbench/rules/sessions';
import { Router } from 'express';
import { getIdParam } from '../../middleware/params.js';
import {
  cancelSession,
  scheduleSession,
  updateSession,
} from '../../services/batches/scheduling.js';
import { getSession, listSessions } from '../../services/batches/sessions.js';

export function createSessionsRouter(context) {
  const router = Router();

  router.get('/batches/:id/sessions', async (request, response) => {
    const query = sessionQuerySchema.parse(request.query);
    response.json(await listSessions(context, request.user, getIdParam(request), query));
  });

  router.post('/batches/:id/sessions', async (request, response) => {
    const input = newSessionSchema.parse(request.body);
    const session = await scheduleSession(context, request.user, getIdParam(request), input);
    response.status(201).json(session);
  });

  router.get('/sessions/:id', async (request, response) => {
    response.json(await getSession(context, request.user, getIdParam(request)));
  });

  router.patch('/sessions/:id', async (request, response) => {
    const changes = sessionChangesSchema.parse(request.body);
    response.json(await updateSession(context, request.user, getIdParam(request), changes));
  });

  router.post('/sessions/:id/cancel', async (request, response) => {
    const input = seriesScopeSchema.parse(request.body ?? {});
    response.json(await cancelSession(context, request.user, getIdParam(request), input));
  });

  return router;
}
