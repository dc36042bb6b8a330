import { omit } from 'es-toolkit/object';
import { documentStore } from '../device/fileStore';
import { createUserStore } from './createUserStore';

/** `drafts` maps an assignment's id to its upload items, whose files are in documentStore. */
export const useSubmissionDraftStore = createUserStore('submissionDrafts', () => ({ drafts: {} }));

export function updateSubmissionDraft(assignmentId, updateItems) {
  useSubmissionDraftStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [assignmentId]: updateItems(drafts[assignmentId] ?? []) },
  }));
}

export async function deleteSubmissionDraft(assignmentId) {
  const { drafts } = useSubmissionDraftStore.getState();
  useSubmissionDraftStore.setState({ drafts: omit(drafts, [assignmentId]) });
  for (const { storeKey } of drafts[assignmentId] ?? []) {
    if (storeKey) await documentStore.remove(storeKey);
  }
}
