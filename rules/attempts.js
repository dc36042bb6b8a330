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

export const saveAnswersSchema = z.object({ answers: answersField, revision: z.int().min(0) });

/** With `changedIndexes`, every other question keeps the answer that the server has saved. */
export const submitAttemptSchema = z.object({
  answers: answersField,
  changedIndexes: z.array(z.int().min(0)).max(MAX_QUESTIONS).optional(),
});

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

/** Takes `changedIndexes` from `deviceAnswers` and every other index from `savedAnswers`. */
export function mergeAnswers(savedAnswers, deviceAnswers, changedIndexes) {
  return savedAnswers.map((savedAnswer, index) =>
    changedIndexes.includes(index) ? deviceAnswers[index] : savedAnswer,
  );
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
