import { client } from '../api/client';

const POLL_INTERVAL_MS = 60_000;
const POLL_PAGE_SIZE = 10;
// Spreads out the requests that follow one announcement to thousands of devices.
const MAX_JITTER_MS = 1000;

/**
 * The Notifier interface, backed by socket events and by polling.
 * - `register()` starts delivery and returns a function that stops it.
 * - `onMessage(handler)` passes each new notification to `handler` and returns an unsubscriber.
 */
export function createBackendNotifier(socket) {
  const handlers = new Set();
  let knownIds = null;

  async function pollNotifications() {
    let items;
    try {
      ({ items } = await client.get('/notifications', { params: { limit: POLL_PAGE_SIZE } }));
    } catch {
      // The next poll or reconnection retries, and the inbox reports its own failures.
      return;
    }
    // The first reply is the baseline: notifications from before this launch raise no alert.
    const isBaseline = knownIds === null;
    knownIds ??= new Set();
    for (const notification of [...items].reverse()) {
      const isNew = !isBaseline && !knownIds.has(notification.id) && !notification.readAt;
      knownIds.add(notification.id);
      if (isNew) handlers.forEach((handler) => handler(notification));
    }
  }

  function register() {
    let jitterTimer;
    function schedulePoll() {
      clearTimeout(jitterTimer);
      jitterTimer = setTimeout(pollNotifications, Math.random() * MAX_JITTER_MS);
    }
    const intervalTimer = setInterval(pollNotifications, POLL_INTERVAL_MS);
    socket.on('notification:new', schedulePoll).on('connect', schedulePoll);
    pollNotifications();

    return () => {
      clearInterval(intervalTimer);
      clearTimeout(jitterTimer);
      socket.off('notification:new', schedulePoll).off('connect', schedulePoll);
    };
  }

  function onMessage(handler) {
    handlers.add(handler);
    return () => {
      handlers.delete(handler);
    };
  }

  return { register, onMessage };
}
