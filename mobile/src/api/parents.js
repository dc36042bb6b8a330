import { client } from './client';
import { useApiMutation, useApiQuery, useFormMutation, usePagedQuery } from './hooks';

export function useParentLinks() {
  return usePagedQuery('/parent-links');
}

export function useIssueInvite() {
  return useApiMutation(() => client.post('/parent-links'));
}

export function useClaimInvite() {
  return useFormMutation((input) => client.post('/parent-links/claim', input), {
    successMessage: 'Request sent to your child',
  });
}

export function useApproveLink(linkId) {
  return useApiMutation(() => client.post(`/parent-links/${linkId}/approve`), {
    successMessage: 'Parent linked',
  });
}

export function useRemoveLink(linkId) {
  return useApiMutation(() => client.delete(`/parent-links/${linkId}`));
}

export function useChildOverview(studentId) {
  return useApiQuery(`/students/${studentId}/overview`);
}
