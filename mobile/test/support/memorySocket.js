import { EventEmitter } from 'node:events';
import { act } from '@testing-library/react-native';

/**
 * An in-process emitter with the Socket.IO client's interface. `replies` maps an event name to a
 * function that returns its acknowledgement, `{ data }` or `{ error }`.
 */
export function createMemorySocket(replies = {}) {
  const emitter = new EventEmitter().setMaxListeners(0);
  const socket = {
    connected: false,
    active: true,
    replies,
    sentEvents: [],
    on: (eventName, listener) => emitter.on(eventName, listener) && socket,
    off: (eventName, listener) => emitter.off(eventName, listener) && socket,
    timeout: () => socket,
    async emitWithAck(eventName, payload) {
      socket.sentEvents.push({ eventName, payload });
      return replies[eventName]?.(payload) ?? {};
    },
    connect() {
      socket.connected = true;
      emitter.emit('connect');
    },
    disconnect(reason = 'io client disconnect') {
      socket.connected = false;
      emitter.emit('disconnect', reason);
    },
    emitFromServer: (eventName, payload) => act(async () => emitter.emit(eventName, payload)),
  };
  return socket;
}
