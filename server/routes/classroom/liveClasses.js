import { Router } from 'express';
import { getIdParam } from '../../middleware/params.js';
import { joinSession } from '../../services/classroom/joining.js';
import { endSession, startSession } from '../../services/classroom/lifecycle.js';

export function createLiveClassesRouter(context) {
  const router = Router();

  router.post('/sessions/:id/start', async (request, response) => {
    response.json(await startSession(context, request.user, getIdParam(request)));
  });

  router.post('/sessions/:id/end', async (request, response) => {
    response.json(await endSession(context, request.user, getIdParam(request)));
  });

  router.post('/sessions/:id/join', async (request, response) => {
    response.json(await joinSession(context, request.user, getIdParam(request)));
  });

  return router;
}
