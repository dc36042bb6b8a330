const DATABASE_NAME = 'frontbench-recorder';
const STORE_NAME = 'chunks';

function waitForRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function openDatabase() {
  const request = indexedDB.open(DATABASE_NAME);
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME, { keyPath: 'path' });
  return waitForRequest(request);
}

/** Keeps chunks on the device until they are uploaded, so that they survive a reload. */
export function createChunkStore() {
  let databasePromise;

  async function runRequest(createRequest) {
    try {
      databasePromise ??= openDatabase();
      const transaction = (await databasePromise).transaction(STORE_NAME, 'readwrite');
      return await waitForRequest(createRequest(transaction.objectStore(STORE_NAME)));
    } catch {
      // With storage full or blocked, the uploader's in-memory queue still delivers the chunk.
      return undefined;
    }
  }

  return {
    listChunks: async () => (await runRequest((store) => store.getAll())) ?? [],
    saveChunk: (chunk) => runRequest((store) => store.put(chunk)),
    deleteChunk: (chunk) => runRequest((store) => store.delete(chunk.path)),
  };
}
