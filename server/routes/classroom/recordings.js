import { chunkSchema, MAX_VIDEO_BYTES, positionSchema } from '@frontbench/rules/recordings';
import express, { Router } from 'express';
import { ValidationError } from '../../errors.js';
import { getBearerUser } from '../../middleware/authenticate.js';
import { sendStoredObject } from '../../middleware/downloads.js';
import { getIdParam } from '../../middleware/params.js';
import { receiveUpload } from '../../middleware/upload.js';
import { createRateLimit } from '../../services/rateLimit.js';
import { storeChunk, verifyRecorderTicket } from '../../services/recordings/chunks.js';
import {
  createRecordingLinks,
  getPosition,
  getReadableTrack,
  savePosition,
  verifyRecordingTicket,
} from '../../services/recordings/playback.js';
import {
  assertCanUploadVideo,
  deleteRecording,
  uploadVideo,
} from '../../services/recordings/uploads.js';

const MAX_CHUNK_SIZE = '32mb';
const MAX_VIDEO_UPLOADS_PER_HOUR = 30;

/** Mounted before authentication, because the recorder and the players present tickets. */
export function createRecordingStreamsRouter(context) {
  const router = Router();

  router.put(
    '/sessions/:id/chunks/:segmentId/:chunkIndex',
    async (request, response, next) => {
      await verifyRecorderTicket(context, request.get('Recorder-Ticket'), getIdParam(request));
      next();
    },
    express.raw({ limit: MAX_CHUNK_SIZE }),
    async (request, response) => {
      const chunk = chunkSchema.parse({ ...request.query, ...request.params });
      if (!request.body?.length) throw new ValidationError('The recording chunk is empty.');
      await storeChunk(context, getIdParam(request), chunk, request.body);
      response.status(204).end();
    },
  );

  for (const trackName of ['video', 'audio']) {
    router.get(`/recordings/:id/${trackName}`, async (request, response) => {
      const { ticket } = request.query;
      const user = ticket
        ? await verifyRecordingTicket(context, ticket, getIdParam(request))
        : await getBearerUser(context, request);
      const track = await getReadableTrack(context, user, getIdParam(request), trackName);
      await sendStoredObject(context, request, response, track);
    });
  }

  return router;
}

export function createRecordingsRouter(context) {
  const router = Router();
  const enforceUploadLimit = createRateLimit({ count: MAX_VIDEO_UPLOADS_PER_HOUR, seconds: 3600 });

  router.get('/sessions/:id/recording', async (request, response) => {
    response.json(await createRecordingLinks(context, request.user, getIdParam(request)));
  });

  router.post('/sessions/:id/recording', async (request, response) => {
    await assertCanUploadVideo(context, request.user, getIdParam(request));
    await enforceUploadLimit(request.user.id);
    const upload = await receiveUpload(request, response, MAX_VIDEO_BYTES);
    const session = await uploadVideo(context, request.user, getIdParam(request), upload);
    response.status(201).json(session);
  });

  router.delete('/sessions/:id/recording', async (request, response) => {
    response.json(await deleteRecording(context, request.user, getIdParam(request)));
  });

  router.get('/sessions/:id/position', async (request, response) => {
    response.json(await getPosition(context, request.user, getIdParam(request)));
  });

  router.put('/sessions/:id/position', async (request, response) => {
    const input = positionSchema.parse(request.body);
    response.json(await savePosition(context, request.user, getIdParam(request), input));
  });

  return router;
}
