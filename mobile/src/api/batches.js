import { keepPreviousData } from '@tanstack/react-query';
import { client } from './client';
import { useApiMutation, useApiQuery, useFormMutation, usePagedQuery } from './hooks';
import { useIdempotentPost } from './useIdempotentPost';

export function useBatches(params) {
  return usePagedQuery('/batches', { params });
}

export function useBatch(batchId) {
  return useApiQuery(`/batches/${batchId}`, { enabled: Boolean(batchId) });
}

export function useSaveBatch(batchId) {
  const postOnce = useIdempotentPost();
  return useFormMutation(
    (input) => (batchId ? client.patch(`/batches/${batchId}`, input) : postOnce('/batches', input)),
    { successMessage: 'Batch saved' },
  );
}

export function useJoinBatch() {
  return useFormMutation((input) => client.post('/batches/join', input), {
    successMessage: 'You have joined the batch',
  });
}

export function useRenewJoinCode(batchId) {
  return useApiMutation(() => client.post(`/batches/${batchId}/join-code`));
}

export function useCloseJoinCode(batchId) {
  return useApiMutation(() => client.delete(`/batches/${batchId}/join-code`));
}

export function useBatchStudents(batchId, search) {
  return usePagedQuery(`/batches/${batchId}/students`, {
    params: { search },
    placeholderData: keepPreviousData,
  });
}

export function useRemoveStudent(batchId) {
  return useApiMutation((studentId) => client.delete(`/batches/${batchId}/students/${studentId}`), {
    successMessage: 'Student removed',
  });
}
