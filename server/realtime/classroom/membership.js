import { randomUUID } from 'node:crypto';
import { ForbiddenError } from '../../errors.js';
import { getJoinableSession } from '../../services/classroom/admission.js';
import {
  closeConnection,
  filterAdmittedConnections,
  getClassRoom,
  HEARTBEAT_INTERVAL_MS,
  isDeviceConnected,
  openConnection,
  renewConnections,
} from '../../services/classroom/connections.js';
import { lowerHandIfAbsent } from '../../services/classroom/hands.js';
import { createCoalescedTask } from './coalescedTask.js';
import { CLASS_CHANGED_EVENT, createLocalClass } from './localClass.js';

/** Tracks which class each socket of this node is in. A socket is in at most one. */
export function createMembership(context) {
  const { io, logger } = context;
  const localClasses = new Map();
  const membersBySocket = new Map();
  const pendingOperations = new Map();

  /** Runs one socket's joins and leaves in the order in which they were requested. */
  function runSerially(socket, operation) {
    const result = (pendingOperations.get(socket) ?? Promise.resolve()).then(operation);
    const completion = Promise.allSettled([result]).then(() => {
      if (pendingOperations.get(socket) === completion) pendingOperations.delete(socket);
    });
    pendingOperations.set(socket, completion);
    return result;
  }

  async function removeMember(socket, { keepsHand }) {
    const member = membersBySocket.get(socket);
    if (!member) return;
    const { sessionId, localClass, user } = member;
    membersBySocket.delete(socket);
    localClass.members.delete(member);
    if (localClass.members.size === 0) localClasses.delete(sessionId);
    socket.leave(getClassRoom(sessionId));

    await closeConnection(context, member.connectionId);
    if (!keepsHand) await lowerHandIfAbsent(context, sessionId, user.id);
    (localClasses.get(sessionId) ?? localClass).publishChange('state', 'hands');
    if (!(await isDeviceConnected(context, sessionId, user))) {
      context.media.closePeers({ sessionId, tokenIds: [user.tokenId] });
    }
  }

  async function addMember(socket, { sessionId, isReconnect }) {
    const { user } = socket.data;
    await getJoinableSession(context, user, sessionId);
    if (socket.rooms.has(getClassRoom(sessionId))) {
      const member = membersBySocket.get(socket);
      member.sentHands = null;
      member.localClass.refreshPart('hands');
      return member;
    }
    await removeMember(socket, { keepsHand: false });
    if (!isReconnect) await lowerHandIfAbsent(context, sessionId, user.id);
    const connection = { connectionId: randomUUID(), sessionId, user };
    await openConnection(context, connection);

    const localClass = localClasses.get(sessionId) ?? createLocalClass(context, sessionId);
    const member = { ...connection, socket, localClass, sentHands: null };
    localClasses.set(sessionId, localClass);
    localClass.members.add(member);
    membersBySocket.set(socket, member);
    socket.join(getClassRoom(sessionId));
    localClass.publishChange('state', 'hands');
    return member;
  }

  function dropSocket(socket) {
    return runSerially(socket, () => removeMember(socket, { keepsHand: true })).catch((error) =>
      logger.warn({ error }, 'closing a class connection failed'),
    );
  }

  /** Also repairs whatever a killed node or a lost message between nodes left out of date. */
  async function runHeartbeat() {
    const members = [...membersBySocket.values()];
    if (members.length === 0) return;
    const connectionIds = members.map((member) => member.connectionId);
    await renewConnections(context, connectionIds);
    const admittedIds = new Set(await filterAdmittedConnections(context, connectionIds));
    for (const member of members) {
      const { socket, sessionId, connectionId } = member;
      if (admittedIds.has(connectionId) || membersBySocket.get(socket) !== member) continue;
      await dropSocket(socket);
      socket.emit('class:dropped', { sessionId });
    }
    for (const localClass of localClasses.values()) {
      localClass.refreshPart('state');
      localClass.refreshPart('hands');
    }
  }

  const timer = setInterval(createCoalescedTask(logger, 0, runHeartbeat), HEARTBEAT_INTERVAL_MS);
  io.on('connection', (socket) => socket.once('disconnect', () => dropSocket(socket)));
  io.on(CLASS_CHANGED_EVENT, (sessionId, partName) => {
    localClasses.get(sessionId)?.refreshPart(partName);
  });

  return {
    joinClass: (socket, request) => runSerially(socket, () => addMember(socket, request)),

    leaveClass: (socket, { sessionId }) =>
      runSerially(socket, async () => {
        if (membersBySocket.get(socket)?.sessionId !== sessionId) return;
        await removeMember(socket, { keepsHand: false });
      }),

    /** Throws unless `socket` has joined the class and its user may still be in it. */
    async getMember(socket, sessionId) {
      const member = membersBySocket.get(socket);
      const isAdmitted =
        member?.sessionId === sessionId &&
        (await filterAdmittedConnections(context, [member.connectionId])).length > 0;
      if (!isAdmitted) throw new ForbiddenError('You are not in this class.', 'not_in_class');
      return member;
    },

    async close() {
      clearInterval(timer);
      await Promise.all(pendingOperations.values());
    },
  };
}
