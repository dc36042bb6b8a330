import { newTestSchema, testCopySchema, testEditSchema } from '@frontbench/rules/authoring';
import { Router } from 'express';
import { getIdParam } from '../../middleware/params.js';
import { getTestSource, listTopics } from '../../services/authoring/sources.js';
import { copyTest, createTest, deleteTest, updateTest } from '../../services/authoring/tests.js';

export function createTestAuthoringRouter(context) {
  const router = Router();

  router.post('/batches/:id/tests', async (request, response) => {
    const input = newTestSchema.parse(request.body);
    response.status(201).json(await createTest(context, request.user, getIdParam(request), input));
  });

  router.get('/batches/:id/topics', async (request, response) => {
    response.json(await listTopics(context, request.user, getIdParam(request)));
  });

  router.get('/tests/:id/source', async (request, response) => {
    response.json(await getTestSource(context, request.user, getIdParam(request)));
  });

  router.put('/tests/:id', async (request, response) => {
    const edit = testEditSchema.parse(request.body);
    response.json(await updateTest(context, request.user, getIdParam(request), edit));
  });

  router.post('/tests/:id/copy', async (request, response) => {
    const input = testCopySchema.parse(request.body);
    response.status(201).json(await copyTest(context, request.user, getIdParam(request), input));
  });

  router.delete('/tests/:id', async (request, response) => {
    await deleteTest(context, request.user, getIdParam(request));
    response.status(204).end();
  });

  return router;
}
