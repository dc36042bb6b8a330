import { newFeePlanSchema, scholarshipSchema, stopPlanSchema } from '@frontbench/rules/fees';
import { pageQuerySchema } from '@frontbench/rules/fields';
import { Router } from 'express';
import { requireRole } from '../../middleware/authenticate.js';
import { getIdParam } from '../../middleware/params.js';
import { createFeePlan, listFeePlans, stopFeePlan } from '../../services/fees/plans.js';
import {
  getScholarship,
  removeScholarship,
  setScholarship,
} from '../../services/fees/scholarships.js';

export function createFeePlansRouter(context) {
  const router = Router();
  router.use(['/fee-plans', '/students/:id/scholarship'], requireRole('admin'));

  router.get('/fee-plans', async (request, response) => {
    response.json(await listFeePlans(context, pageQuerySchema.parse(request.query)));
  });

  router.post('/fee-plans', async (request, response) => {
    const input = newFeePlanSchema.parse(request.body);
    response.status(201).json(await createFeePlan(context, request.user, input));
  });

  router.post('/fee-plans/:id/stop', async (request, response) => {
    const input = stopPlanSchema.parse(request.body);
    response.json(await stopFeePlan(context, request.user, getIdParam(request), input));
  });

  router.get('/students/:id/scholarship', async (request, response) => {
    response.json(await getScholarship(context, request.user, getIdParam(request)));
  });

  router.put('/students/:id/scholarship', async (request, response) => {
    const input = scholarshipSchema.parse(request.body);
    response.json(await setScholarship(context, request.user, getIdParam(request), input));
  });

  router.delete('/students/:id/scholarship', async (request, response) => {
    await removeScholarship(context, request.user, getIdParam(request));
    response.status(204).end();
  });

  return router;
}
