import { MAX_ASSIGNMENT_FILES } from '@frontbench/rules/assignments';
import { useEffect, useRef } from 'react';
import { useSubmitAssignment } from '../../api/assignments';
import { documentStore } from '../../device/fileStore';
import {
  deleteSubmissionDraft,
  updateSubmissionDraft,
  useSubmissionDraftStore,
} from '../../stores/submissionDraftStore';
import { toUploadItem, useControlledUploads } from '../files/useUploads';

/** A student's unsent files for one assignment. They persist on the device until submitted. */
export function useSubmissionDraft(assignmentId, submission) {
  const savedItems = useSubmissionDraftStore((state) => state.drafts[assignmentId]);
  const setItems = (updateItems) => updateSubmissionDraft(assignmentId, updateItems);
  const uploads = useControlledUploads({
    items: savedItems ?? [],
    setItems,
    fileStore: documentStore,
    maxCount: MAX_ASSIGNMENT_FILES,
  });
  const mutation = useSubmitAssignment(assignmentId);
  const isSubmittingRef = useRef(false);

  const isGraded = submission?.status === 'graded';
  useEffect(() => {
    if (isGraded && savedItems) deleteSubmissionDraft(assignmentId);
  }, [isGraded, savedItems, assignmentId]);

  async function submit() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    try {
      await mutation.mutateAsync(uploads.fileUrls);
      await deleteSubmissionDraft(assignmentId);
    } catch (error) {
      // The server deletes uploads that stay unattached for a week. Clearing `url` requeues them.
      if (error.code === 'file_missing') {
        setItems((items) => items.map((item) => (item.storeKey ? { ...item, url: null } : item)));
      }
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return {
    uploads,
    isEditing: !submission || Boolean(savedItems),
    isSubmitting: mutation.isPending,
    submitError: mutation.error,
    submit,
    startEditing: () => setItems(() => submission.files.map(toUploadItem)),
    discard: () => deleteSubmissionDraft(assignmentId),
  };
}
