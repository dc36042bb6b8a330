import { getUploadLimits } from '@frontbench/rules/files';
import { Router } from 'express';
import { getBearerUser } from '../../middleware/authenticate.js';
import { sendStoredObject } from '../../middleware/downloads.js';
import { getIdParam } from '../../middleware/params.js';
import { receiveUpload } from '../../middleware/upload.js';
import {
  createFileLink,
  getReadableFile,
  getReadableThumbnail,
  verifyFileTicket,
} from '../../services/files/downloads.js';
import { storeUpload } from '../../services/files/uploads.js';
import { createRateLimit } from '../../services/rateLimit.js';

const MAX_UPLOADS_PER_HOUR = 500;

/** Mounted before authentication, because a signed link replaces the bearer header. */
export function createFileDownloadsRouter(context) {
  const router = Router();

  router.get('/files/:id', async (request, response) => {
    const { ticket } = request.query;
    const user = ticket
      ? await verifyFileTicket(context, ticket, getIdParam(request))
      : await getBearerUser(context, request);
    const file = await getReadableFile(context, user, getIdParam(request));
    await sendStoredObject(context, request, response, file);
  });

  return router;
}

export function createFilesRouter(context) {
  const router = Router();
  const enforceUploadLimit = createRateLimit({
    count: MAX_UPLOADS_PER_HOUR,
    seconds: 3600,
    message: `You can upload ${MAX_UPLOADS_PER_HOUR} files an hour. Try again later.`,
  });

  router.post('/files', async (request, response) => {
    await enforceUploadLimit(request.user.id);
    const upload = await receiveUpload(request, response, getUploadLimits(request.user).maxBytes);
    response.status(201).json(await storeUpload(context, request.user, upload));
  });

  router.get('/files/:id/thumbnail', async (request, response) => {
    const thumbnail = await getReadableThumbnail(context, request.user, getIdParam(request));
    await sendStoredObject(context, request, response, thumbnail);
  });

  router.get('/files/:id/link', async (request, response) => {
    response.json(await createFileLink(context, request.user, getIdParam(request)));
  });

  return router;
}
