import { ApiError } from '@frontbench/rules/apiErrors';
import { useQuery } from '@tanstack/react-query';
import { cacheStore, documentStore } from '../device/fileStore';
import { createFilePart } from '../device/multipart';
import { shareStoredFile } from '../device/shareFile';
import { client, getAuthHeaders, resolveServerUrl } from './client';
import { useApiMutation } from './hooks';
import { queryClient } from './queryClient';

// Allows 50 MB over a slow mobile connection.
const UPLOAD_TIMEOUT_MS = 30 * 60_000;

/**
 * Posts `localFile` (`{ uri, name, contentType }`) as multipart data and resolves to the reply,
 * by default `{ url, name, contentType, size, width, height }`. `onProgress` receives 0 to 1.
 */
export async function uploadFile(localFile, { path = '/files', onProgress, signal } = {}) {
  const formData = new FormData();
  formData.append('name', localFile.name);
  formData.append('file', await createFilePart(localFile));
  return client.postForm(path, formData, {
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
}

/** Downloads the server's `path` into `store` under the key `path`, and resolves to its URI. */
export async function downloadToStore(store, path, options) {
  const headers = getAuthHeaders();
  const uri = await store
    .download(path, resolveServerUrl(path), { ...options, headers })
    .catch(() => null);
  const hasSignedOut = getAuthHeaders().Authorization !== headers.Authorization;
  if (uri && hasSignedOut) await store.remove(path);
  if (!uri || hasSignedOut) {
    throw new ApiError({ message: 'The download did not finish. Try again.', code: 'network' });
  }
  return uri;
}

/** A local URI for a file URL: the saved copy, the cached copy, or a new download. */
export async function resolveLocalUri(fileUrl, downloadOptions) {
  return (
    (await documentStore.findUri(fileUrl)) ??
    (await cacheStore.findUri(fileUrl)) ??
    downloadToStore(cacheStore, fileUrl, downloadOptions)
  );
}

export function useLocalUri(fileUrl) {
  return useQuery({
    queryKey: ['localUri', fileUrl],
    queryFn: () => resolveLocalUri(fileUrl),
    networkMode: 'always',
    refetchOnReconnect: true,
    // The content behind a file URL never changes.
    staleTime: 'static',
    meta: { isPersisted: false },
  });
}

export async function removeSavedFile(fileUrl) {
  await documentStore.remove(fileUrl);
  queryClient.removeQueries({ queryKey: ['localUri', fileUrl] });
}

/** `mutate({ path, fileName })` opens the share sheet on a phone and downloads in a browser. */
export function useFileExport() {
  return useApiMutation(
    async ({ path, fileName }) =>
      shareStoredFile(await downloadToStore(cacheStore, path), fileName),
    { refetchesScreen: false },
  );
}
