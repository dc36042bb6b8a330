import { keepPreviousData } from '@tanstack/react-query';
import { client } from './client';
import {
  getQueryKey,
  invalidatePath,
  useApiMutation,
  useApiQuery,
  useFormMutation,
  usePagedQuery,
} from './hooks';
import { queryClient } from './queryClient';

export function useAssignments(batchId) {
  return usePagedQuery(`/batches/${batchId}/assignments`);
}

export function useAssignment(assignmentId) {
  return useApiQuery(`/assignments/${assignmentId}`, { enabled: Boolean(assignmentId) });
}

export function useSaveAssignment({ batchId, assignmentId }) {
  return useFormMutation(
    (input) =>
      assignmentId
        ? client.patch(`/assignments/${assignmentId}`, input)
        : client.post(`/batches/${batchId}/assignments`, input),
    { successMessage: 'Assignment saved' },
  );
}

export function useDeleteAssignment(assignmentId) {
  return useApiMutation(() => client.delete(`/assignments/${assignmentId}`), {
    successMessage: 'Assignment deleted',
    refetchesScreen: false,
  });
}

export function useSubmitAssignment(assignmentId) {
  const path = `/assignments/${assignmentId}`;
  return useFormMutation(
    async (fileUrls) => {
      const submission = await client.post(`${path}/submissions`, { fileUrls });
      queryClient.setQueryData(getQueryKey(path), (assignment) => ({ ...assignment, submission }));
    },
    { successMessage: 'Your work has been submitted' },
  );
}

export function useGradingList(assignmentId, params) {
  return usePagedQuery(`/assignments/${assignmentId}/submissions`, {
    params,
    placeholderData: keepPreviousData,
  });
}

export function useRemindMissing(assignmentId) {
  return useApiMutation(() => client.post(`/assignments/${assignmentId}/reminders`), {
    successMessage: 'Reminder sent',
  });
}

export function useSubmission(submissionId) {
  return useApiQuery(`/submissions/${submissionId}`);
}

/** `action` is grade or return. A refusal reloads the submission, which may have been replaced. */
export function useReviewSubmission(action, submissionId, version) {
  const path = `/submissions/${submissionId}`;
  return useFormMutation(
    (input) =>
      client.post(`${path}/${action}`, { ...input, version }).catch((error) => {
        if (error.code === 'submission_replaced') invalidatePath(path);
        throw error;
      }),
    { successMessage: action === 'grade' ? 'Marks saved' : 'Returned for another try' },
  );
}

function getMarkedPagePath({ submissionId, fileId }) {
  return `/submissions/${submissionId}/marked-pages/${fileId}`;
}

export function useMarkedPage(page) {
  return useApiQuery(getMarkedPagePath(page), { meta: { isPersisted: false } });
}

export function useSaveMarkedPage(page) {
  return useFormMutation((input) => client.put(getMarkedPagePath(page), input));
}
