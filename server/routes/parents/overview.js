import { Router } from 'express';
import { getIdParam } from '../../middleware/params.js';
import { getChildOverview } from '../../services/parents/overview.js';

export function createChildOverviewRouter(context) {
  const router = Router();

  router.get('/students/:id/overview', async (request, response) => {
    response.json(await getChildOverview(context, request.user, getIdParam(request)));
  });

  return router;
}
