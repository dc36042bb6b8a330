import { z } from 'zod';
import { DAY_MS } from './dates.js';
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

export const positionSchema = z.object({
  seconds: z.number().min(0).max(MAX_POSITION_SECONDS).transform(Math.floor),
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
