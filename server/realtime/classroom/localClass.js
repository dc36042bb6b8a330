import { isStaff } from '@frontbench/rules/roles';
import { mapValues } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { findClassState } from '../../services/classroom/classState.js';
import { getClassRoom } from '../../services/classroom/connections.js';
import { listHands, muteAbsentSpeakers } from '../../services/classroom/hands.js';
import { createCoalescedTask } from './coalescedTask.js';

export const CLASS_CHANGED_EVENT = 'class:changed';
const REFRESH_INTERVALS_MS = { state: 500, hands: 40 };
const MESSAGE_BATCH_INTERVAL_MS = 60;

/** Maps a student's id to `{ state, position }`. Only waiting hands have a position. */
function describeOwnHands(hands) {
  let waitingCount = 0;
  return new Map(
    hands.map(({ studentId, state }) => [
      studentId,
      { state, position: state === 'raised' ? ++waitingCount : null },
    ]),
  );
}

/**
 * The part of one class that is connected to this node. PostgreSQL holds the class's state. After a
 * change, every node rereads the changed part (state or hands) and sends its sockets what differs.
 */
export function createLocalClass(context, sessionId) {
  const { io, logger } = context;
  const room = getClassRoom(sessionId);
  const members = new Set();
  const pendingMessages = [];
  let sentState = null;

  async function sendState() {
    const state = await findClassState(context, sessionId);
    if (!state || isEqual(state, sentState)) return;
    sentState = state;
    io.local.to(room).emit('class:state', state);
  }

  async function sendHands() {
    await muteAbsentSpeakers(context, sessionId);
    const hands = await listHands(context, sessionId);
    const ownHands = describeOwnHands(hands);
    for (const member of members) {
      const isTeacher = isStaff(member.user);
      const view = isTeacher ? hands : (ownHands.get(member.user.id) ?? null);
      if (isEqual(view, member.sentHands) || !member.socket.rooms.has(room)) continue;
      member.sentHands = view;
      if (isTeacher) member.socket.emit('hand:queue', { sessionId, hands });
      else member.socket.emit('hand:state', { sessionId, hand: view });
    }
  }

  const senders = { state: sendState, hands: sendHands };
  const refreshers = mapValues(REFRESH_INTERVALS_MS, (intervalMs, partName) =>
    createCoalescedTask(logger, intervalMs, () => members.size > 0 && senders[partName]()),
  );
  const announcers = mapValues(REFRESH_INTERVALS_MS, (intervalMs, partName) =>
    createCoalescedTask(logger, intervalMs, () =>
      io.serverSideEmit(CLASS_CHANGED_EVENT, sessionId, partName),
    ),
  );
  const flushMessages = createCoalescedTask(logger, MESSAGE_BATCH_INTERVAL_MS, () =>
    io.to(room).emit('class:messages', { sessionId, messages: pendingMessages.splice(0) }),
  );

  return {
    members,
    getState: async () => sentState ?? findClassState(context, sessionId),
    refreshPart: (partName) => refreshers[partName](),
    publishChange(...partNames) {
      for (const partName of partNames) {
        refreshers[partName]();
        announcers[partName]();
      }
    },
    publishMessage(message) {
      pendingMessages.push(message);
      flushMessages();
    },
  };
}
