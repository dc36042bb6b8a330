import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { showErrorToast } from '../components/toasts';
import { documentStore } from '../device/fileStore';
import {
  applySaveReply,
  finishAttempt,
  getStoredAttempt,
  listStoredAttempts,
  markImageDownloaded,
  removeAttempt,
} from '../stores/attemptStore';
import { client } from './client';
import { downloadToStore, removeSavedFile } from './files';
import { invalidatePath } from './hooks';

// Maps a task's key to the error of its last run.
const useTaskErrorStore = create(() => ({}));
const runningTaskKeys = new Set();

const getAnswersTaskKey = (attempt) => `answers:${attempt.id}`;

/** The error that stopped the last save or submission of `attempt`, if any. */
export function useSyncError(attempt) {
  return useTaskErrorStore((errors) => errors[getAnswersTaskKey(attempt)]);
}

async function runExclusively(taskKey, task) {
  if (runningTaskKeys.has(taskKey)) return;
  runningTaskKeys.add(taskKey);
  try {
    await task();
    useTaskErrorStore.setState({ [taskKey]: null });
  } catch (error) {
    useTaskErrorStore.setState({ [taskKey]: error });
  } finally {
    runningTaskKeys.delete(taskKey);
  }
}

async function discardAttempt({ testId, imageUrls }) {
  removeAttempt(testId);
  invalidatePath('/');
  await Promise.all(imageUrls.map(removeSavedFile));
}

async function submitAnswers(attempt) {
  const { id, answers, answerTimesMs } = attempt;
  await client.post(`/attempts/${id}/submit`, { answers, answerTimesMs });
  await discardAttempt(attempt);
}

/** With nothing unsaved this repeats the last revision, which only reads the server's state. */
async function saveAnswers({ id, testId, answers, answerTimesMs, unsavedIndexes, revision }) {
  const sheet = { answers, answerTimesMs };
  const body = { ...sheet, revision: unsavedIndexes.length > 0 ? revision + 1 : revision };
  applySaveReply(testId, sheet, await client.put(`/attempts/${id}/answers`, body));
}

function needsSync({ isFinished, unsavedIndexes, countdown }) {
  return isFinished || unsavedIndexes.length > 0 || !countdown.isVerified;
}

/** Sends one request at a time until the server has everything. */
async function sendAnswers(testId) {
  const attempt = getStoredAttempt(testId);
  if (!attempt || !needsSync(attempt)) return;
  try {
    await (attempt.isFinished ? submitAnswers(attempt) : saveAnswers(attempt));
  } catch (error) {
    if (error.code === 'attempt_ended') {
      finishAttempt(testId);
    } else if (error.code === 'not_found') {
      showErrorToast(`${attempt.title} is no longer available.`);
      await discardAttempt(attempt);
    } else {
      throw error;
    }
  }
  await sendAnswers(testId);
}

/** One at a time, to leave bandwidth for saves. A failed picture does not hold up the rest. */
async function downloadImages({ testId, missingImageUrls }) {
  for (const imageUrl of missingImageUrls) {
    const uri = await downloadToStore(documentStore, imageUrl).catch(() => null);
    if (uri) markImageDownloaded(testId, imageUrl);
  }
}

/** Starts whatever each attempt has left to send or download. The next call retries a failure. */
export function syncAttempts() {
  if (!onlineManager.isOnline()) return;
  for (const attempt of listStoredAttempts()) {
    runExclusively(getAnswersTaskKey(attempt), () => sendAnswers(attempt.testId));
    runExclusively(`images:${attempt.id}`, () => downloadImages(attempt));
  }
}
