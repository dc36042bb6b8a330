import { client } from './client';
import { getQueryKey, useApiMutation, useApiQuery, useFormMutation, usePagedQuery } from './hooks';
import { queryClient } from './queryClient';

export function useDoubts(params) {
  return usePagedQuery('/doubts', { params });
}

export function useDoubt(doubtId) {
  return useApiQuery(`/doubts/${doubtId}`);
}

/** `uploadPhoto` resolves to the doubt's `{ imageUrl, clientId }`. */
export function useAskDoubt(uploadPhoto) {
  return useFormMutation(
    async (input) => client.post('/doubts', { ...input, ...(await uploadPhoto()) }),
    {
      successMessage: 'Doubt sent to your teacher',
    },
  );
}

export function useReplyToDoubt(doubtId) {
  const path = `/doubts/${doubtId}`;
  return useFormMutation(async (reply) => {
    const doubt = await client.post(`${path}/replies`, reply);
    queryClient.setQueryData(getQueryKey(path), (cachedDoubt) => ({ ...cachedDoubt, ...doubt }));
  });
}

export function useCloseDoubt(doubtId) {
  return useApiMutation(() => client.post(`/doubts/${doubtId}/close`));
}

export function usePublicationDraft(doubtId) {
  return useApiQuery(`/doubts/${doubtId}/publication`);
}

export function usePublishDoubt(doubtId) {
  return useFormMutation((input) => client.post(`/doubts/${doubtId}/publication`, input), {
    successMessage: 'Published to the batch’s material',
  });
}
