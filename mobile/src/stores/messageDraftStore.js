import { omit } from 'es-toolkit/object';
import { documentStore } from '../device/fileStore';
import { createUserStore } from './createUserStore';

/**
 * `photo` is an upload item whose file is in documentStore. `attempt` is the last send that the
 * server has not confirmed: `{ clientId, text, photoId }`.
 */
export const EMPTY_DRAFT = { text: '', photo: null, attempt: null };

const useMessageDraftStore = createUserStore('messageDrafts', () => ({ drafts: {} }));

export function useStoredDraft(draftKey) {
  return useMessageDraftStore(({ drafts }) => drafts[draftKey] ?? EMPTY_DRAFT);
}

export function hasContent({ text, photo }) {
  return text.trim() !== '' || photo !== null;
}

export function editDraft(draft, changes) {
  const editedDraft = { ...draft, ...changes };
  return editedDraft.text || editedDraft.photo ? editedDraft : EMPTY_DRAFT;
}

/** Removes what was sent as `clientId`, and keeps anything that was added since. */
export function removeSentContent(draft, clientId) {
  const { text, photo, attempt } = draft;
  if (attempt?.clientId !== clientId) return draft;
  return editDraft(draft, {
    text: text.startsWith(attempt.text) ? text.slice(attempt.text.length) : text,
    photo: photo?.id === attempt.photoId ? null : photo,
    attempt: null,
  });
}

export function updateStoredDraft(draftKey, getNextDraft) {
  const { drafts } = useMessageDraftStore.getState();
  const draft = drafts[draftKey] ?? EMPTY_DRAFT;
  const nextDraft = getNextDraft(draft);
  if (nextDraft === draft) return;
  useMessageDraftStore.setState({
    drafts:
      nextDraft === EMPTY_DRAFT ? omit(drafts, [draftKey]) : { ...drafts, [draftKey]: nextDraft },
  });
  if (draft.photo && draft.photo !== nextDraft.photo) documentStore.remove(draft.photo.storeKey);
}
