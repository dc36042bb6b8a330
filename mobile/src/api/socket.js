import { ApiError, createNetworkError } from '@frontbench/rules/apiErrors';
import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import { io } from 'socket.io-client';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

export const SocketContext = createContext(null);

export function createSocket(serverUrl, token) {
  return io(serverUrl, {
    auth: { token },
    autoConnect: false,
    // WebSocket only: HTTP long-polling would need sticky sessions across nodes.
    transports: ['websocket'],
    reconnectionDelayMax: 4000,
  });
}

export function useSocket() {
  return useContext(SocketContext);
}

export function useSocketEvent(eventName, handler) {
  const socket = useSocket();
  const handleEvent = useEffectEvent(handler);
  useEffect(() => {
    const listener = (...args) => handleEvent(...args);
    socket.on(eventName, listener);
    return () => {
      socket.off(eventName, listener);
    };
  }, [socket, eventName]);
}

/** Emits `eventName` and resolves to the server's reply, or rejects with an ApiError. */
export async function sendSocketRequest(socket, eventName, payload) {
  if (!socket.connected) throw createNetworkError();
  let reply;
  try {
    reply = await socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck(eventName, payload);
  } catch {
    throw createNetworkError();
  }
  if (reply.error) throw new ApiError(reply.error);
  return reply.data;
}
