import {
  doubtQuerySchema,
  newDoubtSchema,
  publishDoubtSchema,
  replySchema,
} from '@frontbench/rules/doubts';
import { Router } from 'express';
import { getIdParam } from '../../middleware/params.js';
import {
  getDoubtDetail,
  getPublicationDraft,
  publishDoubt,
} from '../../services/coursework/doubtPublishing.js';
import { replyToDoubt } from '../../services/coursework/doubtReplies.js';
import { askDoubt, closeDoubt, listDoubts } from '../../services/coursework/doubts.js';
import { createRateLimit } from '../../services/rateLimit.js';

const MAX_DOUBTS_PER_HOUR = 60;
const MAX_REPLIES_PER_MINUTE = 60;

export function createDoubtsRouter(context) {
  const router = Router();
  const enforceDoubtLimit = createRateLimit({
    count: MAX_DOUBTS_PER_HOUR,
    seconds: 3600,
    message: `You can ask ${MAX_DOUBTS_PER_HOUR} doubts an hour. Try again later.`,
  });
  const enforceReplyLimit = createRateLimit({ count: MAX_REPLIES_PER_MINUTE, seconds: 60 });

  router.get('/doubts', async (request, response) => {
    response.json(await listDoubts(context, request.user, doubtQuerySchema.parse(request.query)));
  });

  router.post('/doubts', async (request, response) => {
    const input = newDoubtSchema.parse(request.body);
    await enforceDoubtLimit(request.user.id);
    response.status(201).json(await askDoubt(context, request.user, input));
  });

  router.get('/doubts/:id', async (request, response) => {
    response.json(await getDoubtDetail(context, request.user, getIdParam(request)));
  });

  router.post('/doubts/:id/replies', async (request, response) => {
    const reply = replySchema.parse(request.body);
    await enforceReplyLimit(request.user.id);
    response
      .status(201)
      .json(await replyToDoubt(context, request.user, getIdParam(request), reply));
  });

  router.post('/doubts/:id/close', async (request, response) => {
    response.json(await closeDoubt(context, request.user, getIdParam(request)));
  });

  router.get('/doubts/:id/publication', async (request, response) => {
    response.json(await getPublicationDraft(context, request.user, getIdParam(request)));
  });

  router.post('/doubts/:id/publication', async (request, response) => {
    const input = publishDoubtSchema.parse(request.body);
    response
      .status(201)
      .json(await publishDoubt(context, request.user, getIdParam(request), input));
  });

  return router;
}
