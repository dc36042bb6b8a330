import { createSession } from '../support/factories.js';
import { connectSocket } from '../support/sockets.js';

export function createLiveSession(server, batch, overrides) {
  return createSession(server, batch, {
    status: 'live',
    startedAt: server.clock.now(),
    ...overrides,
  });
}

/**
 * Connects `user` and sends class:join. `send` adds the session's id to an event's payload.
 * `waitForLatest` resolves once the most recent payload of an event satisfies its predicate.
 */
export async function enterClass(server, user, session, joinOptions) {
  const socket = await connectSocket(server, user);
  const events = [];
  socket.onAny((eventName, payload) => events.push({ eventName, payload }));
  const send = (eventName, payload) =>
    socket.emitWithAck(eventName, { sessionId: session.id, ...payload });

  async function waitForLatest(eventName, predicate = () => true) {
    const latest = events.findLast((event) => event.eventName === eventName);
    if (latest && predicate(latest.payload)) return latest.payload;
    await new Promise((resolve) => socket.once(eventName, resolve));
    return waitForLatest(eventName, predicate);
  }

  return { socket, events, send, waitForLatest, joinReply: await send('class:join', joinOptions) };
}

export async function waitForQueue(teacherClient, length) {
  const { hands } = await teacherClient.waitForLatest(
    'hand:queue',
    (queue) => queue.hands.length === length,
  );
  return hands;
}
