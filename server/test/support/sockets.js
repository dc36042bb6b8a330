import { io } from 'socket.io-client';

/** Resolves to a connected socket of `user`. It closes with the server and never reconnects. */
export function connectSocket(server, user) {
  const socket = io(server.url, {
    auth: { token: user.token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

/** Resolves to the payload of the next `eventName` that satisfies `predicate`. */
export function waitForEvent(socket, eventName, predicate = () => true) {
  return new Promise((resolve) => {
    socket.on(eventName, function handleEvent(payload) {
      if (!predicate(payload)) return;
      socket.off(eventName, handleEvent);
      resolve(payload);
    });
  });
}
