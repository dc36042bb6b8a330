import { client } from './client';
import { useApiMutation, useApiQuery, useFormMutation, usePagedQuery } from './hooks';
import { useIdempotentPost } from './useIdempotentPost';

export function useSessions(batchId, period) {
  return usePagedQuery(`/batches/${batchId}/sessions`, { params: { period } });
}

export function useSession(sessionId, options) {
  return useApiQuery(`/sessions/${sessionId}`, { enabled: Boolean(sessionId), ...options });
}

export function useSaveSession({ batchId, sessionId }) {
  const postOnce = useIdempotentPost();
  return useFormMutation(
    (input) =>
      sessionId
        ? client.patch(`/sessions/${sessionId}`, input)
        : postOnce(`/batches/${batchId}/sessions`, input),
    { successMessage: 'Class saved' },
  );
}

export function useCancelSession(sessionId) {
  return useApiMutation((scope) => client.post(`/sessions/${sessionId}/cancel`, { scope }), {
    successMessage: 'Class cancelled',
  });
}
