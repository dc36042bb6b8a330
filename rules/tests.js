import { z } from 'zod';
import { addMilliseconds, MINUTE_MS } from './dates.js';
import {
  createRequiredTextField,
  createTextField,
  dateTimeField,
  MAX_NAME_LENGTH,
  pageQuerySchema,
  titleField,
} from './fields.js';
import { fileUrlField } from './files.js';
import { hasMarkPrecision, MARK_DECIMALS } from './scoring.js';

export const MAX_QUESTIONS = 300;
export const MIN_OPTIONS = 2;
export const MAX_OPTIONS = 6;
export const MAX_MARKS = 100;
export const MAX_TEST_MIN = 600;
export const MAX_QUESTION_LENGTH = 4000;
export const MAX_OPTION_LENGTH = 1000;
export const KEY_RELEASE_DELAY_MIN = 30;
export const OPTION_LETTERS = ['A', 'B', 'C', 'D', 'E', 'F'];

const MARKS_MESSAGE = `Enter a whole number of marks, from 1 to ${MAX_MARKS}.`;
const NEGATIVE_MARKS_MESSAGE = `Enter negative marks from 0 to ${MAX_MARKS}.`;
const DURATION_MESSAGE = `Enter a whole number of minutes, from 1 to ${MAX_TEST_MIN}.`;
const OPTIONS_MESSAGE = `Give ${MIN_OPTIONS} to ${MAX_OPTIONS} options.`;
const KEY_MESSAGE = 'Choose the correct option.';

const correctIndexField = z.int(KEY_MESSAGE).min(0, KEY_MESSAGE);
const topicField = createTextField(MAX_NAME_LENGTH);

export const questionSchema = z
  .object({
    text: createRequiredTextField(MAX_QUESTION_LENGTH, 'Enter the question.'),
    options: z
      .array(createRequiredTextField(MAX_OPTION_LENGTH, 'Enter this option.'), OPTIONS_MESSAGE)
      .min(MIN_OPTIONS, OPTIONS_MESSAGE)
      .max(MAX_OPTIONS, OPTIONS_MESSAGE),
    correctIndex: correctIndexField,
    marks: z.int(MARKS_MESSAGE).min(1, MARKS_MESSAGE).max(MAX_MARKS, MARKS_MESSAGE),
    negativeMarks: z
      .number(NEGATIVE_MARKS_MESSAGE)
      .min(0, NEGATIVE_MARKS_MESSAGE)
      .max(MAX_MARKS, NEGATIVE_MARKS_MESSAGE)
      .refine(hasMarkPrecision, `Use at most ${MARK_DECIMALS} decimal places.`)
      .default(0),
    imageUrl: fileUrlField.nullable().default(null),
    topic: topicField.default(''),
    explanation: createTextField(MAX_QUESTION_LENGTH).default(''),
  })
  .refine(({ correctIndex, options }) => correctIndex < options.length, {
    path: ['correctIndex'],
    error: KEY_MESSAGE,
  });

export const testSchema = z
  .object({
    title: titleField,
    opensAt: dateTimeField,
    closesAt: dateTimeField,
    durationMin: z
      .int(DURATION_MESSAGE)
      .min(1, DURATION_MESSAGE)
      .max(MAX_TEST_MIN, DURATION_MESSAGE),
    questions: z
      .array(questionSchema, 'Add at least one question.')
      .max(MAX_QUESTIONS, `A test can have up to ${MAX_QUESTIONS} questions.`),
    isDraft: z.boolean().default(false),
  })
  .refine(({ opensAt, closesAt }) => new Date(closesAt) > new Date(opensAt), {
    path: ['closesAt'],
    error: 'The test must close after it opens.',
  })
  .refine(({ isDraft, questions }) => isDraft || questions.length > 0, {
    path: ['questions'],
    error: 'Add at least one question.',
  });

export const testQuerySchema = pageQuerySchema.extend({
  period: z.enum(['all', 'current', 'finished']).default('all'),
});

export const keyCorrectionSchema = z
  .object({ correctIndex: correctIndexField, isDropped: z.boolean() })
  .partial();

export const questionParamsSchema = z.object({
  position: z.coerce.number().int().min(0).lt(MAX_QUESTIONS),
});

export const mistakeQuerySchema = pageQuerySchema.extend({ topic: topicField });

/** Returns draft, upcoming, open or closed. */
export function getTestStatus({ publishedAt, opensAt, closesAt }, now) {
  if (!publishedAt) return 'draft';
  if (now < new Date(opensAt)) return 'upcoming';
  return now < new Date(closesAt) ? 'open' : 'closed';
}

export function getKeyReleaseTime({ keyReleasedAt, closesAt }) {
  if (keyReleasedAt) return new Date(keyReleasedAt);
  return addMilliseconds(closesAt, KEY_RELEASE_DELAY_MIN * MINUTE_MS);
}

export function isKeyReleased(test, now) {
  return now >= getKeyReleaseTime(test);
}
