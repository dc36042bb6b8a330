import { mergeAnswers } from '@frontbench/rules/attempts';
import { advanceCountdown, startCountdown } from '@frontbench/rules/countdown';
import { readClocks } from '../device/clocks';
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

export function hasUnsentAnswers() {
  return listStoredAttempts().some(({ unsavedIndexes }) => unsavedIndexes.length > 0);
}

function updateAttempt(testId, getChanges) {
  const attempt = getStoredAttempt(testId);
  if (attempt) useAttemptStore.setState({ [testId]: { ...attempt, ...getChanges(attempt) } });
}

/** Stores the server's reply to starting or resuming an attempt. */
export function storeAttempt(reply) {
  const { id, testId, title, answers, revision, questions, formulae } = reply;
  const imageUrls = [...new Set(questions.flatMap(({ imageUrl }) => imageUrl ?? []))];
  usePaperStore.setState({ [testId]: { questions, formulae } });
  useAttemptStore.setState({
    [testId]: {
      id,
      testId,
      title,
      answers,
      revision,
      imageUrls,
      missingImageUrls: imageUrls,
      unsavedIndexes: [],
      reviewIndexes: [],
      currentIndex: 0,
      countdown: startCountdown(reply, readClocks()),
      isFinished: false,
    },
  });
}

export function removeAttempt(testId) {
  for (const store of [useAttemptStore, usePaperStore]) {
    store.setState(({ [testId]: removed, ...remaining }) => remaining, true);
  }
}

/** `answer` is an option's index, or null to clear it. */
export function setAnswer(testId, questionIndex, answer) {
  updateAttempt(testId, (attempt) => {
    if (isFrozen(attempt)) return {};
    return {
      answers: attempt.answers.map((current, index) =>
        index === questionIndex ? answer : current,
      ),
      unsavedIndexes: [...new Set([...attempt.unsavedIndexes, questionIndex])],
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

/** A stale save means that another device saved first: its answers merge under the unsaved ones. */
export function applySaveReply(testId, sentAnswers, reply) {
  const savedAnswers = reply.isStale ? reply.answers : sentAnswers;
  updateAttempt(testId, ({ answers, unsavedIndexes }) => ({
    answers: mergeAnswers(savedAnswers, answers, unsavedIndexes),
    unsavedIndexes: unsavedIndexes.filter((index) => answers[index] !== savedAnswers[index]),
    revision: reply.revision,
    countdown: startCountdown(reply, readClocks()),
  }));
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
