import { runAfterCommit } from '../db/index.js';

export const getUserRoom = (userId) => `user:${userId}`;
export const getTokenRoom = (tokenId) => `token:${tokenId}`;

/** Emits to the sockets of `rooms` on every node, after the current transaction commits. */
export function emitToRooms(context, rooms, eventName, payload) {
  // Socket.IO treats an empty room list as every socket.
  if (rooms.length === 0) return;
  runAfterCommit(context, () => context.io.to(rooms).emit(eventName, payload));
}

export function emitToUsers(context, userIds, eventName, payload) {
  emitToRooms(context, userIds.map(getUserRoom), eventName, payload);
}

export function disconnectTokens(context, tokenIds) {
  if (tokenIds.length === 0) return;
  runAfterCommit(context, () => {
    context.io.in(tokenIds.map(getTokenRoom)).disconnectSockets(true);
    context.media.closePeers({ tokenIds });
  });
}
