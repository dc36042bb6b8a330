import { z } from 'zod';
import { MINUTE_MS } from './dates.js';
import {
  createRequiredTextField,
  dateField,
  dateTimeField,
  idField,
  MAX_TITLE_LENGTH,
  pageQuerySchema,
} from './fields.js';

export const EARLY_START_MIN = 15;
export const MAX_SESSION_MIN = 480;
export const MAX_SERIES_DAYS = 366;

const DURATION_MESSAGE = `Enter a whole number of minutes, from 1 to ${MAX_SESSION_MIN}.`;

const sessionFields = {
  title: createRequiredTextField(MAX_TITLE_LENGTH, 'Enter a topic.'),
  startAt: dateTimeField,
  durationMin: z
    .int(DURATION_MESSAGE)
    .min(1, DURATION_MESSAGE)
    .max(MAX_SESSION_MIN, DURATION_MESSAGE),
};

export const newSessionSchema = z.object({
  ...sessionFields,
  id: idField.optional(),
  isRecordingEnabled: z.boolean().default(true),
  repeat: z
    .object({
      weekdays: z.array(z.int().min(1).max(7)).min(1, 'Choose at least one day.').max(7),
      untilDate: dateField,
    })
    .nullish(),
});

export const seriesScopeSchema = z.object({ scope: z.enum(['one', 'following']).default('one') });

export const sessionChangesSchema = z
  .object({ ...sessionFields, isRecordingEnabled: z.boolean() })
  .partial()
  .extend(seriesScopeSchema.shape);

export const sessionQuerySchema = pageQuerySchema.extend({
  period: z.enum(['all', 'upcoming', 'past']).default('all'),
});

export function getEarliestStart(session) {
  return new Date(new Date(session.startAt) - EARLY_START_MIN * MINUTE_MS);
}

export function canStartSession(session, now) {
  return session.status === 'scheduled' && !session.cancelledAt && now >= getEarliestStart(session);
}
