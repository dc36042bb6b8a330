import { SECOND_MS } from './dates.js';

const MAX_CLOCK_DRIFT_MS = 3 * SECOND_MS;

/*
 * A countdown is `{ remainingMs, isVerified, clocks }`: the time that was left when the device's
 * `clocks` read `{ launchId, monotonicMs, wallMs, isForeground }`. `isVerified` is false when
 * the server should be asked for the time again.
 */

export function startCountdown({ deadline, serverTime }, clocks) {
  const remainingMs = Math.max(0, new Date(deadline) - new Date(serverTime));
  return { remainingMs, isVerified: true, clocks };
}

/**
 * In the foreground only the monotonic clock counts. That clock stops while a phone sleeps and
 * restarts with the phone or the browser page, so across those gaps it is only a lower bound, which
 * the wall clock may raise. Neither can add time.
 */
export function advanceCountdown({ remainingMs, isVerified, clocks: previous }, clocks) {
  const isSameLaunch = clocks.launchId === previous.launchId;
  const monotonicElapsedMs = Math.max(0, clocks.monotonicMs - previous.monotonicMs);
  const wallElapsedMs = clocks.wallMs - previous.wallMs;
  const isUninterrupted = isSameLaunch && previous.isForeground;
  const elapsedMs = isUninterrupted
    ? monotonicElapsedMs
    : Math.max(monotonicElapsedMs, wallElapsedMs);
  const hasDrifted = Math.abs(wallElapsedMs - monotonicElapsedMs) > MAX_CLOCK_DRIFT_MS;
  return {
    remainingMs: Math.max(0, remainingMs - elapsedMs),
    isVerified: isVerified && isSameLaunch && !hasDrifted,
    clocks,
  };
}
