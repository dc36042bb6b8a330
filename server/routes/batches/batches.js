import {
  batchChangesSchema,
  batchQuerySchema,
  joinBatchSchema,
  newBatchSchema,
} from '@frontbench/rules/batches';
import { searchQuerySchema } from '@frontbench/rules/fields';
import { Router } from 'express';
import { getIdParam } from '../../middleware/params.js';
import {
  closeJoinCode,
  createBatch,
  getBatch,
  listBatches,
  renameBatch,
  renewJoinCode,
} from '../../services/batches/batches.js';
import { joinBatch, listBatchStudents, removeStudent } from '../../services/batches/enrollments.js';
import { createRateLimit } from '../../services/rateLimit.js';

export function createBatchesRouter(context) {
  const router = Router();
  const enforceJoinLimit = createRateLimit({
    count: 20,
    seconds: 600,
    message: 'Too many tries. Wait ten minutes, then check the code with your teacher.',
  });

  router.get('/batches', async (request, response) => {
    response.json(await listBatches(context, request.user, batchQuerySchema.parse(request.query)));
  });

  router.post('/batches', async (request, response) => {
    const input = newBatchSchema.parse(request.body);
    response.status(201).json(await createBatch(context, request.user, input));
  });

  router.post('/batches/join', async (request, response) => {
    await enforceJoinLimit(request.user.id);
    response.json(await joinBatch(context, request.user, joinBatchSchema.parse(request.body)));
  });

  router.get('/batches/:id', async (request, response) => {
    response.json(await getBatch(context, request.user, getIdParam(request)));
  });

  router.patch('/batches/:id', async (request, response) => {
    const changes = batchChangesSchema.parse(request.body);
    response.json(await renameBatch(context, request.user, getIdParam(request), changes));
  });

  router.post('/batches/:id/join-code', async (request, response) => {
    response.json(await renewJoinCode(context, request.user, getIdParam(request)));
  });

  router.delete('/batches/:id/join-code', async (request, response) => {
    response.json(await closeJoinCode(context, request.user, getIdParam(request)));
  });

  router.get('/batches/:id/students', async (request, response) => {
    const query = searchQuerySchema.parse(request.query);
    response.json(await listBatchStudents(context, request.user, getIdParam(request), query));
  });

  router.delete('/batches/:id/students/:studentId', async (request, response) => {
    const studentId = getIdParam(request, 'studentId');
    await removeStudent(context, request.user, getIdParam(request), studentId);
    response.status(204).end();
  });

  return router;
}
