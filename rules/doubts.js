import { z } from 'zod';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './dates.js';
import { drawingSchema } from './drawings.js';
import { createTextField, idField, pageQuerySchema, titleField } from './fields.js';
import { fileUrlField } from './files.js';
import { chapterField } from './materials.js';
import { formatCount } from './text.js';

export const MAX_NOTE_LENGTH = 500;
export const MAX_REPLY_LENGTH = 4000;
export const MAX_REPLY_COUNT = 100;
export const DOUBT_STATUS_LABELS = { open: 'Open', answered: 'Answered', closed: 'Closed' };

export const newDoubtSchema = z.object({
  batchId: z.guid('Choose a batch.'),
  imageUrl: fileUrlField,
  note: createTextField(MAX_NOTE_LENGTH).nullish(),
  clientId: idField.optional(),
});

export const replySchema = z
  .object({
    text: createTextField(MAX_REPLY_LENGTH).default(''),
    imageUrl: fileUrlField.nullish(),
    drawing: drawingSchema.optional(),
    clientId: idField.optional(),
  })
  .refine((reply) => reply.text || reply.imageUrl || reply.drawing, {
    path: ['text'],
    error: 'Write a reply or add a photo.',
  })
  .refine((reply) => !(reply.imageUrl && reply.drawing), 'Send one image in each reply.');

export const doubtQuerySchema = pageQuerySchema.extend({
  status: z.enum(Object.keys(DOUBT_STATUS_LABELS)).optional(),
  batchId: idField.optional(),
});

/** `question` and `answer` replace the thread's own text. */
export const publishDoubtSchema = z.object({
  title: titleField,
  chapter: chapterField.optional(),
  question: createTextField(MAX_NOTE_LENGTH).optional(),
  answer: createTextField(4 * MAX_REPLY_LENGTH).optional(),
});

/** "5 min", "3 hours", "2 days" */
export function formatWaitTime(since, now) {
  const elapsedMs = new Date(now) - new Date(since);
  if (elapsedMs < HOUR_MS) return `${Math.max(1, Math.floor(elapsedMs / MINUTE_MS))} min`;
  if (elapsedMs < DAY_MS) return formatCount(Math.floor(elapsedMs / HOUR_MS), 'hour');
  return formatCount(Math.floor(elapsedMs / DAY_MS), 'day');
}
