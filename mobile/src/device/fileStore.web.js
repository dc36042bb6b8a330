import axios from 'axios';

const CACHE_NAMES = { documents: 'frontbench-documents', cache: 'frontbench-cache' };

function createFileStore(cacheName) {
  const getRequestPath = (key) => `/stored/${encodeURIComponent(key)}`;

  async function writeBlob(key, blob) {
    const cache = await caches.open(cacheName);
    await cache.put(getRequestPath(key), new Response(blob));
    return URL.createObjectURL(blob);
  }

  return {
    async findUri(key) {
      const response = await caches.match(getRequestPath(key), { cacheName });
      return response ? URL.createObjectURL(await response.blob()) : null;
    },

    async download(key, url, { headers, signal, onProgress }) {
      const { data } = await axios.get(url, {
        headers,
        signal,
        responseType: 'blob',
        onDownloadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      });
      return writeBlob(key, data);
    },

    async copyFrom(key, sourceUri) {
      return writeBlob(key, await readBlob(sourceUri));
    },

    async remove(key) {
      const cache = await caches.open(cacheName);
      await cache.delete(getRequestPath(key));
    },
  };
}

async function readBlob(uri) {
  const response = await fetch(uri);
  return response.blob();
}

export const documentStore = createFileStore(CACHE_NAMES.documents);
export const cacheStore = createFileStore(CACHE_NAMES.cache);

export async function getFileSize(uri) {
  return (await readBlob(uri)).size;
}

export async function clearStoredFiles() {
  // The room page keeps a teacher's board strokes there.
  sessionStorage.clear();
  await Promise.all(Object.values(CACHE_NAMES).map((cacheName) => caches.delete(cacheName)));
}
