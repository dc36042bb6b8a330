import { addDays, fromLocalDateTime, toLocalDate } from '@frontbench/rules/dates';
import { unionBy } from 'es-toolkit/array';
import { omit, pick } from 'es-toolkit/object';
import { randomUUID } from 'expo-crypto';
import { createUserStore } from './createUserStore';

export const DETAIL_FIELDS = ['title', 'opensAt', 'closesAt', 'durationMin'];
const DEFAULT_OPTION_COUNT = 4;

/** The tests being edited on this device. Every keystroke is stored, so a killed app loses none. */
export const useTestDraftStore = createUserStore('testDrafts', () => ({ drafts: {} }));

/** A stored test has one draft, and each batch has one draft of a new test. */
export const getDraftKey = ({ testId, batchId }) => testId ?? batchId;

export function useTestDraft(draftKey) {
  return useTestDraftStore((state) => state.drafts[draftKey]);
}

export const addQuestionKey = (question) => ({ ...question, key: randomUUID() });

export function buildDraftFromTest(test) {
  return {
    ...pick(test, ['id', 'batchId', 'revision']),
    isPublished: Boolean(test.publishedAt),
    isLocked: test.hasAttempts,
    details: pick(test, DETAIL_FIELDS),
    questions: test.questions.map(addQuestionKey),
  };
}

export function buildEmptyDraft(batchId, timeZone) {
  const tomorrow = addDays(toLocalDate(new Date(), timeZone), 1);
  const toTime = (clockTime) =>
    fromLocalDateTime(`${tomorrow}T${clockTime}`, timeZone).toISOString();
  return {
    id: randomUUID(),
    batchId,
    revision: null,
    isPublished: false,
    isLocked: false,
    details: { title: '', opensAt: toTime('10:00'), closesAt: toTime('20:00'), durationMin: 60 },
    questions: [],
  };
}

function changeDraft(draftKey, getNewDraft) {
  useTestDraftStore.setState(({ drafts }) => {
    const draft = getNewDraft(drafts[draftKey]);
    return { drafts: draft ? { ...drafts, [draftKey]: draft } : omit(drafts, [draftKey]) };
  });
}

/** Starts from `freshDraft`, unless this device holds unsaved changes. */
export function openDraft(draftKey, freshDraft) {
  const serverState = pick(freshDraft, ['isPublished', 'isLocked']);
  changeDraft(draftKey, (draft) =>
    draft?.hasChanges ? { ...draft, ...serverState, isRestored: true } : freshDraft,
  );
}

export function closeDraft(draftKey) {
  changeDraft(draftKey, (draft) => (draft?.hasChanges ? draft : null));
}

export function removeDraft(draftKey) {
  changeDraft(draftKey, () => null);
}

export function updateDetails(draftKey, details) {
  changeDraft(draftKey, (draft) => draft && { ...draft, details, hasChanges: true });
}

export function updateQuestions(draftKey, getNewQuestions) {
  changeDraft(
    draftKey,
    (draft) => draft && { ...draft, questions: getNewQuestions(draft.questions), hasChanges: true },
  );
}

/** A new question takes its marks, topic and number of options from `previousQuestion`. */
export function buildEmptyQuestion(previousQuestion = {}) {
  const { marks = 4, negativeMarks = 1, topic = '', options } = previousQuestion;
  return addQuestionKey({
    text: '',
    options: Array(options?.length ?? DEFAULT_OPTION_COUNT).fill(''),
    correctIndex: null,
    marks,
    negativeMarks,
    imageUrl: null,
    topic,
    explanation: '',
  });
}

/** Replaces the question that has the key of `question`, or appends it. */
export function storeQuestion(draftKey, question) {
  updateQuestions(draftKey, (questions) =>
    questions.some(({ key }) => key === question.key)
      ? questions.map((stored) => (stored.key === question.key ? question : stored))
      : [...questions, question],
  );
}

/** Skips keys that the draft already has, so that a double tap adds nothing twice. */
export function appendQuestions(draftKey, newQuestions) {
  updateQuestions(draftKey, (questions) => unionBy(questions, newQuestions, ({ key }) => key));
}

export function removeQuestion(draftKey, question) {
  updateQuestions(draftKey, (questions) => questions.filter(({ key }) => key !== question.key));
}

/** Moves `question` to `index`, or inserts it there. */
export function moveQuestion(draftKey, question, index) {
  updateQuestions(draftKey, (questions) => {
    const others = questions.filter(({ key }) => key !== question.key);
    return [...others.slice(0, index), question, ...others.slice(index)];
  });
}
