import { z } from 'zod';
import { createTextField, idField } from './fields.js';
import { MAX_FORMULAE_PER_PAPER } from './formulae.js';
import { MAX_NOTE_LENGTH } from './materials.js';
import { OPTION_LETTERS, questionSchema, testSchema } from './tests.js';

export const CLOSED_MESSAGE = 'The closing time has passed. Choose a later one.';

const FIELD_LABELS = { text: 'Question', topic: 'Topic', explanation: 'Explanation' };

/** A client-generated `id` makes a repeated request update the first one's test. */
export const newTestSchema = testSchema.safeExtend({ id: idField.optional() });

/** With `revision`, the edit is refused if the test has changed since that revision. */
export const testEditSchema = testSchema.safeExtend({ revision: z.int32().optional() });

export const testCopySchema = z.object({ id: idField.optional(), batchId: idField });

export const markingSchema = z.object({
  marks: questionSchema.shape.marks,
  negativeMarks: questionSchema.shape.negativeMarks,
});

export function createQuestionNumberSchema(questionCount) {
  const message = `Enter a number from 1 to ${questionCount}.`;
  return z.object({ number: z.int(message).min(1, message).max(questionCount, message) });
}

export const formulaPreviewSchema = z.object({
  texts: z.array(createTextField(MAX_NOTE_LENGTH)).max(MAX_FORMULAE_PER_PAPER),
});

export function listQuestionTexts({ text, options, explanation }) {
  return [text, ...options, explanation];
}

/** Words an issue of questionSchema for display away from its field. */
export function describeQuestionIssue({ path: [field, optionIndex], code, message }) {
  const label =
    optionIndex === undefined ? FIELD_LABELS[field] : `Option ${OPTION_LETTERS[optionIndex]}`;
  if (!label) return message;
  return code === 'too_small' ? `${label} is empty.` : `${label}: ${message}`;
}

/** True if the lists differ in length, or if an edited item now holds another index's value. */
function isRearranged(previousValues, values) {
  if (previousValues.length !== values.length) return true;
  const replacedValues = previousValues.filter((value, index) => value !== values[index]);
  return values.some(
    (value, index) => value !== previousValues[index] && replacedValues.includes(value),
  );
}

/** Attempts store answers by index, so they stay valid only while this returns false. */
export function isPaperRearranged(previousQuestions, questions) {
  const getStem = ({ text, imageUrl }) => JSON.stringify([text, imageUrl]);
  // Many questions can share a stem, such as "Choose the correct spelling."
  const getContent = (question) => JSON.stringify([getStem(question), question.options]);
  return (
    isRearranged(previousQuestions.map(getStem), questions.map(getStem)) ||
    isRearranged(previousQuestions.map(getContent), questions.map(getContent)) ||
    questions.some(({ options }, index) => isRearranged(previousQuestions[index].options, options))
  );
}
