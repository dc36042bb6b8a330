import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { uploadFile } from '../api/files';
import { documentStore } from '../device/fileStore';
import { createUploadItem } from '../stores/createUploadItem';
import {
  editDraft,
  EMPTY_DRAFT,
  removeSentContent,
  updateStoredDraft,
  useStoredDraft,
} from '../stores/messageDraftStore';

function useDraftState(draftKey) {
  const localState = useState(EMPTY_DRAFT);
  const storedDraft = useStoredDraft(draftKey);
  if (!draftKey) return localState;
  return [storedDraft, (getNextDraft) => updateStoredDraft(draftKey, getNextDraft)];
}

/** An unchanged message keeps its `clientId`, so that the server stores it once. */
function buildAttempt({ text, photo, attempt }) {
  if (attempt?.text === text && attempt.photoId === photo?.id) return attempt;
  return { clientId: randomUUID(), text, photoId: photo?.id };
}

/** The state of a MessageComposer, which describes `draftKey` and `onSend`. */
export function useMessageDraft(draftKey, onSend) {
  const [draft, updateDraft] = useDraftState(draftKey);
  const [sendError, setSendError] = useState(null);
  const [isSending, setIsSending] = useState(false);
  // A ref changes synchronously: state would miss a double tap.
  const isSendingRef = useRef(false);
  // Not part of the stored draft, because the server deletes an upload that stays unattached.
  const lastUploadRef = useRef(null);

  async function uploadPhoto(photo) {
    if (lastUploadRef.current?.photoId !== photo.id) {
      const uri = await documentStore.findUri(photo.storeKey);
      if (!uri) throw new Error('The photo is no longer on your device. Attach it again.');
      const { url } = await uploadFile({ ...photo, uri });
      lastUploadRef.current = { photoId: photo.id, url };
    }
    return lastUploadRef.current.url;
  }

  async function deliverDraft() {
    const attempt = buildAttempt(draft);
    updateDraft((currentDraft) => ({ ...currentDraft, attempt }));
    const imageUrl = draft.photo ? await uploadPhoto(draft.photo) : undefined;
    await onSend({ text: attempt.text.trim(), imageUrl, clientId: attempt.clientId });
    updateDraft((currentDraft) => removeSentContent(currentDraft, attempt.clientId));
  }

  async function sendDraft() {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    setIsSending(true);
    setSendError(null);
    await deliverDraft().catch(setSendError);
    isSendingRef.current = false;
    setIsSending(false);
  }

  const applyChanges = (changes) => updateDraft((currentDraft) => editDraft(currentDraft, changes));

  return {
    draft,
    isSending,
    sendError,
    sendDraft,
    setText: (text) => applyChanges({ text }),
    attachPhoto: async (file) =>
      applyChanges({ photo: await createUploadItem(documentStore, file) }),
    removePhoto: () => applyChanges({ photo: null }),
  };
}
