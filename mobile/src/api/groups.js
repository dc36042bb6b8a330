import { client } from './client';
import { useCanReadScores } from './exams';
import { useApiMutation, useApiQuery, useFormMutation, usePagedQuery } from './hooks';

/** Without `batchId`, lists the user's groups in every batch. */
export function useGroups(batchId) {
  return usePagedQuery(batchId ? `/batches/${batchId}/groups` : '/groups');
}

export function useGroup(groupId) {
  return useApiQuery(`/groups/${groupId}`, { enabled: Boolean(groupId) });
}

export function useGroupTests(groupId) {
  return usePagedQuery(`/groups/${groupId}/tests`);
}

export function useLeaderboard(groupId, testId) {
  return usePagedQuery(`/groups/${groupId}/tests/${testId}/leaderboard`, {
    enabled: useCanReadScores(),
  });
}

export function useSaveGroup(batchId, groupId) {
  return useFormMutation(
    (input) =>
      groupId
        ? client.put(`/groups/${groupId}`, input)
        : client.post(`/batches/${batchId}/groups`, input),
    { successMessage: 'Group saved' },
  );
}

export function useSplitBatch(batchId) {
  return useFormMutation((input) => client.post(`/batches/${batchId}/groups/split`, input), {
    successMessage: 'Groups created',
  });
}

export function useDeleteGroup(groupId) {
  return useApiMutation(() => client.delete(`/groups/${groupId}`), {
    successMessage: 'Group deleted',
  });
}
