import { CLOSED_MESSAGE, isPaperRearranged } from '@frontbench/rules/authoring';
import { ConflictError, ValidationError } from '../../errors.js';

const isSameTime = (first, second) => new Date(first).getTime() === new Date(second).getTime();

export function createLockedError(refusedAction) {
  return new ConflictError(`Students have started this test, so ${refusedAction}.`, 'test_locked');
}

function assertAttemptsStayValid(test, edit) {
  if (edit.isDraft) throw createLockedError('it cannot become a draft again');
  if (!isSameTime(test.opensAt, edit.opensAt)) {
    throw createLockedError('its opening time cannot change');
  }
  if (isPaperRearranged(test.questions, edit.questions)) {
    throw createLockedError('questions and options cannot be added, removed or reordered');
  }
}

/** Throws unless `edit` may replace the stored `test`. */
export function assertEditAllowed(test, edit, now) {
  if (test.hasAttempts) assertAttemptsStayValid(test, edit);
  const isCloseMoved = !isSameTime(test.closesAt, edit.closesAt);
  if (test.isKeyReleased && (isCloseMoved || edit.isDraft)) {
    throw new ConflictError(
      'The answers to this test are out, so it cannot open again. Copy it instead.',
      'key_released',
    );
  }
  if (!edit.isDraft && (isCloseMoved || !test.publishedAt) && new Date(edit.closesAt) <= now) {
    throw new ValidationError(CLOSED_MESSAGE, 'closesAt');
  }
}

/** The indexes of the questions whose key or marks differ in `questions`. */
export function findRescoredPositions(test, questions) {
  const scoringFields = ['correctIndex', 'marks', 'negativeMarks'];
  return test.questions
    .filter((stored, index) => scoringFields.some((key) => stored[key] !== questions[index][key]))
    .map(({ position }) => position);
}

export function hasSameContent(test, edit) {
  const isSameQuestion = (question, index) =>
    Object.entries(question).every(
      ([key, value]) => JSON.stringify(value) === JSON.stringify(test.questions[index][key]),
    );
  return (
    test.title === edit.title &&
    test.durationMin === edit.durationMin &&
    isSameTime(test.opensAt, edit.opensAt) &&
    isSameTime(test.closesAt, edit.closesAt) &&
    !test.publishedAt === edit.isDraft &&
    test.questions.length === edit.questions.length &&
    edit.questions.every(isSameQuestion)
  );
}
