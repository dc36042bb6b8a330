import { Router } from 'express';
import { streamToClient } from '../../middleware/downloads.js';
import { getIdParam } from '../../middleware/params.js';
import { exportUserData } from '../../services/accounts/dataExport.js';
import { requestDeletion, withdrawDeletion } from '../../services/accounts/deletionRequests.js';
import { eraseUser } from '../../services/accounts/erasure.js';

export function createPersonalDataRouter(context) {
  const router = Router();

  router.get('/me/export', async (request, response) => {
    const archive = await exportUserData(context, request.user);
    await streamToClient(archive, response.attachment('my-data.zip'));
  });

  router.post('/me/deletion', async (request, response) => {
    response.json(await requestDeletion(context, request.user));
  });

  router.delete('/me/deletion', async (request, response) => {
    response.json(await withdrawDeletion(context, request.user));
  });

  router.post('/users/:id/erase', async (request, response) => {
    await eraseUser(context, request.user, getIdParam(request));
    response.status(204).end();
  });

  return router;
}
