import { act } from '@testing-library/react-native';

/** A Notifier whose notifications come from `fireNotification`. */
export function createScriptedNotifier() {
  const handlers = new Set();
  return {
    register: () => () => handlers.clear(),
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    fireNotification: (notification) =>
      act(async () => handlers.forEach((handler) => handler(notification))),
  };
}
