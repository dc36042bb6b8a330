import { z } from 'zod';
import { DAY_MS, SECOND_MS } from './dates.js';
import { idField } from './fields.js';
import { MEGABYTE } from './files.js';

export const MAX_VIDEO_BYTES = 2000 * MEGABYTE;
export const VIDEO_TYPES = ['video/mp4', 'video/quicktime', 'video/webm'];
export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 2];
export const SKIP_SECONDS = 10;
/** How long after a class a device that was offline can still deliver its chunks. */
export const LATE_CHUNK_WINDOW_MS = DAY_MS;
const MAX_POSITION_SECONDS = 86_400;
const FINISHED_MARGIN_SECONDS = 2;
const MAX_PLAYED_RANGES = 50;
// Covers the rounding of positions and the delay of a player's status.
const PLAYBACK_TOLERANCE_SECONDS = 2;

const secondsField = z.number().min(0).max(MAX_POSITION_SECONDS).transform(Math.floor);
const playedRangeSchema = z
  .object({ startSeconds: secondsField, endSeconds: secondsField })
  .refine(
    (range) => range.startSeconds <= range.endSeconds,
    'A range cannot end before it starts.',
  );

export const positionSchema = z.object({
  seconds: secondsField,
  playedRanges: z.array(playedRangeSchema).max(MAX_PLAYED_RANGES).default([]),
});

export const chunkSchema = z.object({
  segmentId: idField,
  chunkIndex: z.coerce.number().int().min(0).max(100_000),
  ageMs: z.coerce
    .number()
    .min(0)
    .max(7 * DAY_MS)
    .default(0),
});

/** A recording that was played to its end opens at the beginning. */
export function getResumeSeconds(savedSeconds, durationSeconds) {
  return savedSeconds >= durationSeconds - FINISHED_MARGIN_SECONDS ? 0 : savedSeconds;
}

/**
 * Returns `playedRanges` with the stretch between two player readings, each
 * `{ seconds, timeMs, isAdvancing }`, unless the player moved further than playback can.
 */
export function addPlayedRange(playedRanges, previous, current) {
  const advanceSeconds = current.seconds - previous.seconds;
  const elapsedSeconds = (current.timeMs - previous.timeMs) / SECOND_MS;
  const maxSeconds = elapsedSeconds * Math.max(...PLAYBACK_RATES) + PLAYBACK_TOLERANCE_SECONDS;
  if (!previous.isAdvancing || advanceSeconds <= 0 || advanceSeconds > maxSeconds) {
    return playedRanges;
  }
  const lastRange = playedRanges.at(-1);
  if (lastRange?.endSeconds === previous.seconds) {
    return [...playedRanges.slice(0, -1), { ...lastRange, endSeconds: current.seconds }];
  }
  const newRange = { startSeconds: previous.seconds, endSeconds: current.seconds };
  return [...playedRanges, newRange].slice(-MAX_PLAYED_RANGES);
}
