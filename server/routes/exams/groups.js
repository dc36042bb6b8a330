import { pageQuerySchema } from '@frontbench/rules/fields';
import { groupSchema, splitGroupsSchema } from '@frontbench/rules/groups';
import { Router } from 'express';
import { getIdParam } from '../../middleware/params.js';
import {
  createGroup,
  deleteGroup,
  getGroup,
  listBatchGroups,
  listGroups,
  splitBatchIntoGroups,
  updateGroup,
} from '../../services/exams/groups.js';
import { getLeaderboard, listGroupTests } from '../../services/exams/leaderboards.js';

export function createGroupsRouter(context) {
  const router = Router();

  router.get('/batches/:id/groups', async (request, response) => {
    const page = pageQuerySchema.parse(request.query);
    response.json(await listBatchGroups(context, request.user, getIdParam(request), page));
  });

  router.post('/batches/:id/groups', async (request, response) => {
    const input = groupSchema.parse(request.body);
    response.status(201).json(await createGroup(context, request.user, getIdParam(request), input));
  });

  router.post('/batches/:id/groups/split', async (request, response) => {
    const input = splitGroupsSchema.parse(request.body);
    response.json(await splitBatchIntoGroups(context, request.user, getIdParam(request), input));
  });

  router.get('/groups', async (request, response) => {
    response.json(await listGroups(context, request.user, pageQuerySchema.parse(request.query)));
  });

  router.get('/groups/:id', async (request, response) => {
    response.json(await getGroup(context, request.user, getIdParam(request)));
  });

  router.put('/groups/:id', async (request, response) => {
    const input = groupSchema.parse(request.body);
    response.json(await updateGroup(context, request.user, getIdParam(request), input));
  });

  router.delete('/groups/:id', async (request, response) => {
    await deleteGroup(context, request.user, getIdParam(request));
    response.status(204).end();
  });

  router.get('/groups/:id/tests', async (request, response) => {
    const page = pageQuerySchema.parse(request.query);
    response.json(await listGroupTests(context, request.user, getIdParam(request), page));
  });

  router.get('/groups/:id/tests/:testId/leaderboard', async (request, response) => {
    const page = pageQuerySchema.parse(request.query);
    const testId = getIdParam(request, 'testId');
    response.json(await getLeaderboard(context, request.user, getIdParam(request), testId, page));
  });

  return router;
}
