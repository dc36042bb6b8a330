import { z } from 'zod';
import { MINUTE_MS } from './dates.js';
import { pageQuerySchema } from './fields.js';
import { MAX_OPTIONS, MAX_QUESTIONS } from './tests.js';

const ANSWERS_MESSAGE = 'Send one option index, or null, for each question.';

const answersField = z
  .array(
    z.int(ANSWERS_MESSAGE).min(0, ANSWERS_MESSAGE).lt(MAX_OPTIONS, ANSWERS_MESSAGE).nullable(),
    ANSWERS_MESSAGE,
  )
  .max(MAX_QUESTIONS, ANSWERS_MESSAGE);

/**
 * `answerTimesMs` says when each answer was last changed, counted from the start of the attempt.
 * It is 0 for a question that was never answered.
 */
export const answerSheetSchema = z
  .object({ answers: answersField, answerTimesMs: z.array(z.int32().min(0)).optional() })
  .refine(
    ({ answers, answerTimesMs }) => !answerTimesMs || answerTimesMs.length === answers.length,
    {
      path: ['answerTimesMs'],
      error: 'Send one time for each answer.',
    },
  );

export const saveAnswersSchema = answerSheetSchema.safeExtend({ revision: z.int().min(0) });

export const rankListQuerySchema = pageQuerySchema.extend({
  isLate: z.stringbool().default(false),
});

export const lateDecisionSchema = z.object({ status: z.enum(['accepted', 'declined']) });

/** Returns the reason why `answers` do not fit `questions`, or null if they do. */
export function findAnswersProblem(questions, answers) {
  const isValid =
    answers.length === questions.length &&
    answers.every((answer, index) => answer === null || answer < questions[index].options.length);
  return isValid ? null : ANSWERS_MESSAGE;
}

/** Keeps the later answer to each question, and the saved one if the times are equal. */
export function mergeAnswerSheets(savedSheet, deviceSheet) {
  const laterSheets = savedSheet.answers.map((_, index) =>
    deviceSheet.answerTimesMs[index] > savedSheet.answerTimesMs[index] ? deviceSheet : savedSheet,
  );
  return {
    answers: laterSheets.map((sheet, index) => sheet.answers[index]),
    answerTimesMs: laterSheets.map((sheet, index) => sheet.answerTimesMs[index]),
  };
}

export function countMinutesLate({ lateArrivedAt, deadline }) {
  return Math.ceil((new Date(lateArrivedAt) - new Date(deadline)) / MINUTE_MS);
}

/** "Arrived 4 min late", "Arrived 2 h 5 min late" */
export function describeLateness(attempt) {
  const minutes = countMinutesLate(attempt);
  const hours = minutes >= 60 ? `${Math.floor(minutes / 60)} h ` : '';
  return `Arrived ${hours}${minutes % 60} min late`;
}
