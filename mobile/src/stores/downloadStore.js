import { omit, pick } from 'es-toolkit/object';
import { create } from 'zustand';
import { downloadToStore, removeSavedFile } from '../api/files';
import { showErrorToast } from '../components/toasts';
import { readTextFile } from '../device/fileReader';
import { cacheStore, documentStore } from '../device/fileStore';
import { useAuthStore } from './authStore';
import { createUserStore } from './createUserStore';

const ENTRY_FIELDS = ['id', 'title', 'type', 'courseTitle', 'revision'];

/** An index of the material saved offline, by id. Records and files are in documentStore. */
export const useDownloadStore = createUserStore('downloads', () => ({ entries: {} }));

/** The progress, from 0 to 1, of each running download. A download outlives its screen. */
export const useDownloadProgressStore = create(() => ({}));

const abortControllers = new Map();
const getRecordPath = (materialId) => `/materials/${materialId}`;

useAuthStore.subscribe(({ token }) => {
  if (!token) abortControllers.forEach((controller) => controller.abort());
});

export async function readSavedMaterial(materialId) {
  const uri = await documentStore.findUri(getRecordPath(materialId));
  return uri ? JSON.parse(await readTextFile(uri)) : null;
}

async function removeUnusedFiles(fileUrls) {
  const entries = Object.values(useDownloadStore.getState().entries);
  const usedUrls = new Set(entries.flatMap((entry) => entry.fileUrls));
  for (const fileUrl of fileUrls.filter((url) => !usedUrls.has(url)))
    await removeSavedFile(fileUrl);
}

async function saveFiles(files, signal, onProgress) {
  const totalBytes = files.reduce((sum, { size }) => sum + size, 0);
  let savedBytes = 0;
  for (const { url, size } of files) {
    if (!(await documentStore.findUri(url))) {
      const cachedUri = await cacheStore.findUri(url);
      const reportProgress = (fraction) => onProgress((savedBytes + fraction * size) / totalBytes);
      if (cachedUri) await documentStore.copyFrom(url, cachedUri);
      else await downloadToStore(documentStore, url, { signal, onProgress: reportProgress });
    }
    savedBytes += size;
  }
  return savedBytes;
}

/** Replaces the saved record last, so that an interrupted update leaves the older copy usable. */
async function downloadMaterial(materialId, signal, onProgress) {
  const recordPath = getRecordPath(materialId);
  const recordUri = await downloadToStore(cacheStore, recordPath, { signal });
  const json = await readTextFile(recordUri);
  const material = JSON.parse(json);
  const fileUrls = material.files.map(({ url }) => url);
  const previousUrls = useDownloadStore.getState().entries[materialId]?.fileUrls ?? [];
  try {
    const size = json.length + (await saveFiles(material.files, signal, onProgress));
    if (signal.aborted) return;
    await documentStore.copyFrom(recordPath, recordUri);
    const entry = { ...pick(material, ENTRY_FIELDS), fileUrls, size, savedAt: Date.now() };
    useDownloadStore.setState(({ entries }) => ({ entries: { ...entries, [materialId]: entry } }));
  } finally {
    await removeUnusedFiles([...previousUrls, ...fileUrls]);
  }
}

/** Saves the current revision of a material on the device. A failure shows a toast. */
export async function saveOffline(materialId) {
  if (abortControllers.has(materialId)) return;
  const controller = new AbortController();
  const setProgress = (progress) => useDownloadProgressStore.setState({ [materialId]: progress });
  abortControllers.set(materialId, controller);
  setProgress(0);
  try {
    await downloadMaterial(materialId, controller.signal, setProgress);
  } catch {
    if (controller.signal.aborted) return;
    showErrorToast('Could not save this. Check your connection and free space, then try again.');
  } finally {
    abortControllers.delete(materialId);
    setProgress(undefined);
  }
}

export function cancelDownload(materialId) {
  abortControllers.get(materialId)?.abort();
}

export async function removeDownload({ id, fileUrls }) {
  cancelDownload(id);
  useDownloadStore.setState(({ entries }) => ({ entries: omit(entries, [id]) }));
  await documentStore.remove(getRecordPath(id));
  await removeUnusedFiles(fileUrls);
}
