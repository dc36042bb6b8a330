import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 45_000;

/** Polls `condition` and resolves to its first truthy result. */
export async function waitUntil(condition) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const result = await condition();
    if (result) return result;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition still false after ${TIMEOUT_MS} ms: ${condition}`);
}
