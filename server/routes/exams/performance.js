import { pageQuerySchema } from '@frontbench/rules/fields';
import { mistakeQuerySchema } from '@frontbench/rules/tests';
import { Router } from 'express';
import { getIdParam } from '../../middleware/params.js';
import { getPerformance, listMistakes } from '../../services/exams/performance.js';

export function createPerformanceRouter(context) {
  const router = Router();

  router.get('/students/:id/performance', async (request, response) => {
    const page = pageQuerySchema.parse(request.query);
    response.json(await getPerformance(context, request.user, getIdParam(request), page));
  });

  router.get('/me/mistakes', async (request, response) => {
    const query = mistakeQuerySchema.parse(request.query);
    response.json(await listMistakes(context, request.user, query));
  });

  return router;
}
