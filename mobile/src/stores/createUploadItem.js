import { PDF_TYPE } from '@frontbench/rules/files';
import { randomUUID } from 'expo-crypto';

/** Copies a local file into `fileStore`. The item has an `id` and a `storeKey` in place of `uri`. */
export async function createUploadItem(fileStore, { uri, ...file }) {
  const id = randomUUID();
  const storeKey = `/uploads/${id}.${file.contentType === PDF_TYPE ? 'pdf' : 'jpg'}`;
  await fileStore.copyFrom(storeKey, uri);
  return { ...file, id, storeKey };
}
