import { Server } from 'socket.io';
import { convertToRequestError } from '../middleware/errorHandler.js';
import { getTokenRoom, getUserRoom } from '../services/broadcast.js';
import { createRateLimit } from '../services/rateLimit.js';
import { startSocketAuthentication } from './authentication.js';
import { createClassroomChannel } from './classroom/index.js';

const MAX_MESSAGE_BYTES = 64 * 1024;
const MAX_EVENTS_PER_MINUTE = 600;

/*
 * A channel factory takes the context and returns `{ events, close? }`. `events` maps an event
 * name to `{ schema, handle(socket, payload) }`; the sender is `socket.data.user`. The client's
 * acknowledgement callback receives `{ data }` or `{ error: { message, code, status } }`.
 */
const channelFactories = [createClassroomChannel];

export function createSocketServer({ settings }, httpServer, adapter) {
  return new Server(httpServer, {
    serveClient: false,
    cors: { origin: settings.ALLOWED_ORIGINS },
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    pingInterval: 10_000,
    pingTimeout: 10_000,
    adapter,
  });
}

export async function startRealtime(context) {
  const channels = await Promise.all(channelFactories.map((factory) => factory(context)));
  const events = channels.flatMap((channel) => Object.entries(channel.events));
  const enforceRateLimit = createRateLimit({ count: MAX_EVENTS_PER_MINUTE, seconds: 60 });

  async function dispatchEvent(socket, { schema, handle }, payload) {
    try {
      await enforceRateLimit(socket.data.user.id);
      return { data: await handle(socket, schema.parse(payload)) };
    } catch (error) {
      const { message, code, status } = convertToRequestError(error, context.logger);
      return { error: { message, code, status } };
    }
  }

  const stopAuthentication = startSocketAuthentication(context);
  context.io.on('connection', (socket) => {
    const { id, tokenId } = socket.data.user;
    socket.join([getUserRoom(id), getTokenRoom(tokenId)]);
    for (const [eventName, event] of events) {
      socket.on(eventName, async (payload, acknowledge) => {
        const reply = await dispatchEvent(socket, event, payload);
        if (typeof acknowledge === 'function') acknowledge(reply);
      });
    }
  });

  return {
    async close() {
      stopAuthentication();
      await Promise.all(channels.map((channel) => channel.close?.()));
    },
  };
}
