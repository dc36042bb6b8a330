import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Returns a function that requests a run of `task`. An idle task runs at once. Requests made during
 * a run, or within `intervalMs` after it, share the next run. Runs never overlap.
 */
export function createCoalescedTask(logger, intervalMs, task) {
  let isRunning = false;
  let isRequested = false;

  return async () => {
    isRequested = true;
    if (isRunning) return;
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      try {
        await task();
      } catch (error) {
        logger.warn({ error }, 'live class update failed');
      }
      await sleep(intervalMs, undefined, { ref: false });
    }
    isRunning = false;
  };
}
