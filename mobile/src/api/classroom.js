import { buildFileUrl } from '@frontbench/rules/files';
import { useQuery } from '@tanstack/react-query';
import { client } from './client';
import { uploadFile } from './files';
import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';

// For replies that hold a ticket or must be current: fetched once per visit and never cached.
const SINGLE_USE_OPTIONS = { gcTime: 0, staleTime: 'static', meta: { isPersisted: false } };

export function useStartSession(sessionId) {
  return useApiMutation(() => client.post(`/sessions/${sessionId}/start`));
}

export function useEndSession(sessionId) {
  return useApiMutation(() => client.post(`/sessions/${sessionId}/end`));
}

/** Resolves to `{ roomUrl, recorder }`. */
export function fetchRoomAccess(sessionId) {
  return client.post(`/sessions/${sessionId}/join`);
}

export function useRoomAccess(sessionId, isEnabled) {
  return useQuery({
    ...SINGLE_USE_OPTIONS,
    queryKey: ['roomAccess', sessionId],
    queryFn: () => fetchRoomAccess(sessionId),
    enabled: isEnabled,
    retry: (failureCount, error) => error.isRetryable,
    retryDelay: 2000,
  });
}

export function useRecordingLinks(sessionId) {
  return useApiQuery(`/sessions/${sessionId}/recording`, SINGLE_USE_OPTIONS);
}

export function useSavedPosition(sessionId) {
  return useApiQuery(`/sessions/${sessionId}/position`, SINGLE_USE_OPTIONS);
}

export function savePosition(sessionId, position) {
  return client.put(`/sessions/${sessionId}/position`, position);
}

export function uploadRecording(sessionId, localFile, options) {
  return uploadFile(localFile, { ...options, path: `/sessions/${sessionId}/recording` });
}

export function useDeleteRecording(sessionId) {
  return useApiMutation(() => client.delete(`/sessions/${sessionId}/recording`), {
    successMessage: 'Recording deleted',
  });
}

export function useBatchPdfs(batchId) {
  return usePagedQuery(`/batches/${batchId}/materials`, { params: { type: 'pdf' } });
}

/** The mutation takes a file's id, and resolves to `{ fileId, url }` with a short-lived link. */
export function useFileLink() {
  async function fetchFileLink(fileId) {
    const { url } = await client.get(`${buildFileUrl(encodeURIComponent(fileId))}/link`);
    return { fileId, url };
  }
  return useApiMutation(fetchFileLink, { refetchesScreen: false });
}
