import { createRoomUrl } from './classTickets.js';

export async function startMedia(context) {
  return {
    createRoomUrl: (user, session) => createRoomUrl(context, user, session),
    enforceAccess() {},
    closePeers() {},
    close: async () => {},
  };
}
