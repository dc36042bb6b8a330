import fc from 'fast-check';
import { advanceCountdown, startCountdown } from '../countdown.js';
import { HOUR_MS, MINUTE_MS } from '../dates.js';

const reply = { serverTime: '2027-01-07T10:00:00Z', deadline: '2027-01-07T10:30:00Z' };
const startClocks = { launchId: 1, monotonicMs: 0, wallMs: 0, isForeground: true };

/** Advances a 30-minute countdown through each of `clockReadings`. */
function runCountdown(...clockReadings) {
  return clockReadings.reduce(
    (countdown, reading) => advanceCountdown(countdown, { ...startClocks, ...reading }),
    startCountdown(reply, startClocks),
  );
}

test('in the foreground, no change of the wall clock affects the time left', () => {
  fc.assert(
    fc.property(fc.integer(), (wallMs) => {
      expect(runCountdown({ monotonicMs: MINUTE_MS, wallMs }).remainingMs).toBe(29 * MINUTE_MS);
    }),
  );
});

test('time that the phone spent asleep counts', () => {
  const countdown = runCountdown({ isForeground: false }, { wallMs: 10 * MINUTE_MS });
  expect(countdown.remainingMs).toBe(20 * MINUTE_MS);
});

test('time that the app was not running counts', () => {
  expect(runCountdown({ launchId: 2, wallMs: 10 * MINUTE_MS }).remainingMs).toBe(20 * MINUTE_MS);
});

test('a clock change before a restart is not mistaken for elapsed time', () => {
  const countdown = runCountdown({ wallMs: HOUR_MS }, { launchId: 2, wallMs: HOUR_MS + MINUTE_MS });
  expect(countdown.remainingMs).toBe(29 * MINUTE_MS);
});

test('setting the clock back while the app is closed adds no time', () => {
  expect(runCountdown({ launchId: 2, wallMs: -HOUR_MS }).remainingMs).toBe(30 * MINUTE_MS);
});

test('with the clock set back, time that the phone was awake with the app closed counts', () => {
  const countdown = runCountdown({ launchId: 2, monotonicMs: 10 * MINUTE_MS, wallMs: -HOUR_MS });
  expect(countdown.remainingMs).toBe(20 * MINUTE_MS);
});

test('no sequence of clock readings increases the time left', () => {
  const clockReading = fc.record({
    launchId: fc.nat(2),
    monotonicMs: fc.nat(10 * MINUTE_MS),
    wallMs: fc.integer({ min: -HOUR_MS, max: 10 * MINUTE_MS }),
    isForeground: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(clockReading), clockReading, (readings, nextReading) => {
      expect(runCountdown(...readings, nextReading).remainingMs).toBeLessThanOrEqual(
        runCountdown(...readings).remainingMs,
      );
    }),
  );
});

test('expiry by the wall clock alone needs the server’s confirmation', () => {
  const countdown = runCountdown({ isForeground: false }, { wallMs: HOUR_MS });
  expect(countdown).toMatchObject({ remainingMs: 0, isVerified: false });
});

test('expiry by both clocks needs no confirmation', () => {
  const countdown = runCountdown({ monotonicMs: HOUR_MS, wallMs: HOUR_MS });
  expect(countdown).toMatchObject({ remainingMs: 0, isVerified: true });
});
