import { MAX_PHOTO_EDGE } from '@frontbench/rules/files';
import { documentStore } from '../device/fileStore';
import { createUploadItem } from './createUploadItem';
import { createUserStore } from './createUserStore';

/** Keeps enough pixels for one question cropped from a whole page to stay legible. */
export const MAX_UNCROPPED_EDGE = 2 * MAX_PHOTO_EDGE;

const EMPTY_DRAFT = { batchId: null, note: '', originalPhoto: null, croppedPhoto: null };

/** Each photo is `{ id, storeKey, name, contentType, width, height }`, in documentStore. */
export const useDoubtDraftStore = createUserStore('doubtDraft', () => EMPTY_DRAFT);

const storePhoto = (photo) => createUploadItem(documentStore, photo);

async function applyChanges(changes) {
  const previousDraft = useDoubtDraftStore.getState();
  useDoubtDraftStore.setState(changes);
  for (const name of ['originalPhoto', 'croppedPhoto']) {
    if (name in changes && previousDraft[name])
      await documentStore.remove(previousDraft[name].storeKey);
  }
}

export async function saveOriginalPhoto(photo) {
  await applyChanges({ originalPhoto: await storePhoto(photo), croppedPhoto: null });
}

export async function saveCroppedPhoto(photo) {
  await applyChanges({ croppedPhoto: await storePhoto(photo) });
}

export function removeDoubtPhotos() {
  return applyChanges({ originalPhoto: null, croppedPhoto: null });
}

export function clearDoubtDraft() {
  return applyChanges(EMPTY_DRAFT);
}
