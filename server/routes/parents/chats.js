import {
  chatContactQuerySchema,
  newChatMessageSchema,
  newChatSchema,
  readMarkSchema,
} from '@frontbench/rules/chat';
import { pageQuerySchema } from '@frontbench/rules/fields';
import { Router } from 'express';
import { getIdParam } from '../../middleware/params.js';
import { listMessages, markMessagesRead, sendMessage } from '../../services/chat/messages.js';
import {
  countUnreadMessages,
  getThread,
  listChatContacts,
  listThreads,
  openThread,
} from '../../services/chat/threads.js';
import { createRateLimit } from '../../services/rateLimit.js';

const MAX_MESSAGES_PER_MINUTE = 120;

export function createChatsRouter(context) {
  const router = Router();
  const enforceSendLimit = createRateLimit({ count: MAX_MESSAGES_PER_MINUTE, seconds: 60 });

  router.get('/chats', async (request, response) => {
    response.json(await listThreads(context, request.user, pageQuerySchema.parse(request.query)));
  });

  router.post('/chats', async (request, response) => {
    response.json(await openThread(context, request.user, newChatSchema.parse(request.body)));
  });

  router.get('/chats/unread-count', async (request, response) => {
    response.json(await countUnreadMessages(context, request.user));
  });

  router.get('/chats/contacts', async (request, response) => {
    const query = chatContactQuerySchema.parse(request.query);
    response.json(await listChatContacts(context, request.user, query));
  });

  router.get('/chats/:id', async (request, response) => {
    response.json(await getThread(context, request.user, getIdParam(request)));
  });

  router.get('/chats/:id/messages', async (request, response) => {
    const page = pageQuerySchema.parse(request.query);
    response.json(await listMessages(context, request.user, getIdParam(request), page));
  });

  router.post('/chats/:id/messages', async (request, response) => {
    await enforceSendLimit(request.user.id);
    const input = newChatMessageSchema.parse(request.body);
    response.status(201).json(await sendMessage(context, request.user, getIdParam(request), input));
  });

  router.post('/chats/:id/read', async (request, response) => {
    const input = readMarkSchema.parse(request.body);
    await markMessagesRead(context, request.user, getIdParam(request), input);
    response.status(204).end();
  });

  return router;
}
