import { isFrozen, useAreAttemptsLoaded, useAttemptStore } from '../stores/attemptStore';
import { client } from './client';
import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';

const PROGRESS_REFRESH_MS = 5000;
const RESULT_REFRESH_MS = 30_000;

/**
 * False while this device has a submission to send. Once the server has shown a student their
 * score, late answers need the teacher's approval, so reads of scores wait for the submission.
 */
export function useCanReadScores() {
  const hasFrozenAttempt = useAttemptStore((attempts) => Object.values(attempts).some(isFrozen));
  return useAreAttemptsLoaded() && !hasFrozenAttempt;
}

export function useTests(batchId, period) {
  return usePagedQuery(`/batches/${batchId}/tests`, { params: { period } });
}

export function useTest(testId) {
  // Staleness goes by the device's clock, so a clock moved back would keep an old `serverTime`.
  return useApiQuery(`/tests/${testId}`, {
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
  });
}

export function useStartAttempt(testId) {
  return useApiMutation(() => client.post(`/tests/${testId}/attempt`), { refetchesScreen: false });
}

export function useTestResult(testId) {
  return useApiQuery(`/tests/${testId}/result`, {
    refetchInterval: ({ state }) => state.data?.isKeyReleased === false && RESULT_REFRESH_MS,
  });
}

export function useTestReview(testId) {
  return useApiQuery(`/tests/${testId}/review`);
}

export function usePerformance(studentId) {
  return usePagedQuery(`/students/${studentId}/performance`, { enabled: useCanReadScores() });
}

export function useMistakes(topic) {
  // Each item is a whole test, with its formulae.
  return usePagedQuery('/me/mistakes', { params: { topic, limit: 5 } });
}

export function useTestReport(testId, isOpen) {
  return useApiQuery(`/tests/${testId}/report`, { refetchInterval: isOpen && PROGRESS_REFRESH_MS });
}

export function useQuestionReport(testId) {
  return useApiQuery(`/tests/${testId}/questions`);
}

export function useRankList(testId, params) {
  return usePagedQuery(`/tests/${testId}/attempts`, { params });
}

export function useUnsubmittedStudents(testId) {
  return usePagedQuery(`/tests/${testId}/unsubmitted`);
}

export function useCloseTest(testId) {
  return useApiMutation(() => client.post(`/tests/${testId}/close`), {
    successMessage: 'Test closed and ranked',
  });
}

export function useReleaseKey(testId) {
  return useApiMutation(() => client.post(`/tests/${testId}/release-key`), {
    successMessage: 'Answers released',
  });
}

export function useCorrectKey(testId, position) {
  return useApiMutation(
    (changes) => client.patch(`/tests/${testId}/questions/${position}`, changes),
    { successMessage: 'Scores and ranks updated' },
  );
}

export function useDecideLateSubmission(testId, attemptId) {
  return useApiMutation((status) =>
    client.post(`/tests/${testId}/attempts/${attemptId}/late-decision`, { status }),
  );
}
