import { Router } from 'express';
import { sendStoredObject } from '../../middleware/downloads.js';
import { getLogoFile } from '../../services/files/downloads.js';
import { checkDatabase, getPublicInstitute } from '../../services/institute.js';

export function createInstituteRouter(context) {
  const router = Router();

  router.get('/health', async (request, response) => {
    await checkDatabase(context);
    response.json({ status: 'ok' });
  });

  router.get('/institute', async (request, response) => {
    response.json(await getPublicInstitute(context));
  });

  router.get('/institute/logo', async (request, response) => {
    await sendStoredObject(context, request, response, await getLogoFile(context));
  });

  return router;
}
