import { mergeAnswerSheets } from '@frontbench/rules/attempts';
import { advanceCountdown, startCountdown } from '@frontbench/rules/countdown';
import { readClocks } from '../device/clocks';
import { subscribeToKeyChange } from '../device/otherTabs';
import { createUserStore, useIsHydrated } from './createUserStore';

/** Maps a test's id to the attempt on this device, until the server confirms its submission. */
export const useAttemptStore = createUserStore('attempts', () => ({}));

/** Maps a test's id to its paper. It is separate, so that a tap does not rewrite the paper. */
export const usePaperStore = createUserStore('papers', () => ({}));

export function useAreAttemptsLoaded() {
  const hasAttempts = useIsHydrated(useAttemptStore);
  const hasPapers = useIsHydrated(usePaperStore);
  return hasAttempts && hasPapers;
}

export function useStoredAttempt(testId) {
  return useAttemptStore((attempts) => attempts[testId]);
}

/** The paper of the attempt at `testId`. An attempt cannot be shown without it. */
export function useStoredPaper(testId) {
  return usePaperStore((papers) => papers[testId]);
}

/** The id of the test that was started last on this device and is not submitted yet, if any. */
export function useUnsubmittedTestId() {
  return useAttemptStore((attempts) => Object.keys(attempts).pop());
}

export function getStoredAttempt(testId) {
  return useAttemptStore.getState()[testId];
}

export function listStoredAttempts() {
  return Object.values(useAttemptStore.getState());
}

export function getRemainingMs({ countdown }) {
  return advanceCountdown(countdown, readClocks()).remainingMs;
}

/** True once the answers can no longer change. */
export function isFrozen(attempt) {
  return attempt.isFinished || getRemainingMs(attempt) === 0;
}

export function countAnswered({ answers }) {
  return answers.filter((answer) => answer !== null).length;
}

export function hasUnsentAnswers() {
  return listStoredAttempts().some(({ unsavedIndexes }) => unsavedIndexes.length > 0);
}

function updateAttempt(testId, getChanges) {
  const attempt = getStoredAttempt(testId);
  if (attempt) useAttemptStore.setState({ [testId]: { ...attempt, ...getChanges(attempt) } });
}

/** Adopts another browser tab's later answers, which this tab's next write would otherwise erase. */
function mergeOtherTab(storedJson) {
  for (const otherAttempt of Object.values(JSON.parse(storedJson)?.state ?? {})) {
    const attempt = getStoredAttempt(otherAttempt.testId);
    const hasLaterAnswer = attempt?.answerTimesMs.some(
      (timeMs, index) => otherAttempt.answerTimesMs[index] > timeMs,
    );
    // Writing only on a change keeps two tabs from answering each other's writes without end.
    if (!hasLaterAnswer) continue;
    updateAttempt(attempt.testId, () => ({
      ...mergeAnswerSheets(attempt, otherAttempt),
      unsavedIndexes: [...new Set([...attempt.unsavedIndexes, ...otherAttempt.unsavedIndexes])],
    }));
  }
}

subscribeToKeyChange(useAttemptStore.persist.getOptions().name, mergeOtherTab);

/** The changes to `attempt` once it is known that the server holds `saved`. */
function mergeServerState(attempt, saved) {
  return {
    ...mergeAnswerSheets(saved, attempt),
    unsavedIndexes: attempt.unsavedIndexes.filter(
      (index) => attempt.answerTimesMs[index] > saved.answerTimesMs[index],
    ),
    revision: saved.revision,
    deadline: saved.deadline,
    countdown: startCountdown(saved, readClocks()),
  };
}

function buildAttempt({ id, testId, title, startedAt, answers, answerTimesMs, questions }) {
  const imageUrls = [...new Set(questions.flatMap(({ imageUrl }) => imageUrl ?? []))];
  return {
    id,
    testId,
    title,
    startedAt,
    answers,
    answerTimesMs,
    imageUrls,
    missingImageUrls: imageUrls,
    unsavedIndexes: [],
    reviewIndexes: [],
    currentIndex: 0,
    isFinished: false,
  };
}

/** Stores the reply to a start or resume. A device that lost only the paper keeps its answers. */
export function storeAttempt(reply) {
  const { testId, questions, formulae } = reply;
  const attempt = getStoredAttempt(testId) ?? buildAttempt(reply);
  usePaperStore.setState({ [testId]: { questions, formulae } });
  useAttemptStore.setState({ [testId]: { ...attempt, ...mergeServerState(attempt, reply) } });
}

export function removeAttempt(testId) {
  for (const store of [useAttemptStore, usePaperStore]) {
    store.setState(({ [testId]: removed, ...remaining }) => remaining, true);
  }
}

function replaceItem(items, itemIndex, newItem) {
  return items.map((item, index) => (index === itemIndex ? newItem : item));
}

/** `answer` is an option's index, or null to clear it. */
export function setAnswer(testId, questionIndex, answer) {
  updateAttempt(testId, (attempt) => {
    if (isFrozen(attempt)) return {};
    const { answers, answerTimesMs, unsavedIndexes, startedAt, deadline } = attempt;
    const elapsedMs = new Date(deadline) - new Date(startedAt) - getRemainingMs(attempt);
    // A correction can move the timer back, and an answer must be later than the one it replaces.
    const timeMs = Math.max(Math.round(elapsedMs), answerTimesMs[questionIndex] + 1);
    return {
      answers: replaceItem(answers, questionIndex, answer),
      answerTimesMs: replaceItem(answerTimesMs, questionIndex, timeMs),
      unsavedIndexes: [...new Set([...unsavedIndexes, questionIndex])],
    };
  });
}

export function toggleReviewMark(testId, questionIndex) {
  updateAttempt(testId, ({ reviewIndexes }) => ({
    reviewIndexes: reviewIndexes.includes(questionIndex)
      ? reviewIndexes.filter((index) => index !== questionIndex)
      : [...reviewIndexes, questionIndex],
  }));
}

export function openQuestion(testId, currentIndex) {
  updateAttempt(testId, () => ({ currentIndex }));
}

export function finishAttempt(testId) {
  updateAttempt(testId, () => ({ isFinished: true }));
}

export function markImageDownloaded(testId, imageUrl) {
  updateAttempt(testId, ({ missingImageUrls }) => ({
    missingImageUrls: missingImageUrls.filter((url) => url !== imageUrl),
  }));
}

/** The reply to a stale save holds the server's answers, which take the place of `sentSheet`. */
export function applySaveReply(testId, sentSheet, reply) {
  updateAttempt(testId, (attempt) => mergeServerState(attempt, { ...sentSheet, ...reply }));
}

/** Writes each attempt to storage with its time left, and finishes one whose time is surely up. */
export function checkpointAttempts() {
  for (const { testId } of listStoredAttempts()) {
    updateAttempt(testId, (attempt) => {
      const countdown = advanceCountdown(attempt.countdown, readClocks());
      const hasExpired = countdown.remainingMs === 0 && countdown.isVerified;
      return { countdown, isFinished: attempt.isFinished || hasExpired };
    });
  }
}

/** Makes the next sync fetch each attempt's deadline and saved answers. */
export function invalidateAttempts() {
  for (const { testId } of listStoredAttempts()) {
    updateAttempt(testId, ({ countdown }) => ({ countdown: { ...countdown, isVerified: false } }));
  }
}
