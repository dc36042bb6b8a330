const DATABASE_NAME = 'frontbench-recorder';
const STORE_NAME = 'chunks';

function openDatabase() {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () =>
      request.result.createObjectStore(STORE_NAME, { keyPath: 'path' });
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function runTransaction(database, createRequest) {
  return new Promise((resolve, reject) => {
    const transaction = database.transaction(STORE_NAME, 'readwrite');
    const request = createRequest(transaction.objectStore(STORE_NAME));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
}

/** Keeps chunks on the device until they are uploaded, so that they survive a reload. */
export function createChunkStore() {
  let databasePromise;

  async function runRequest(createRequest) {
    try {
      databasePromise ??= openDatabase();
      return await runTransaction(await databasePromise, createRequest);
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
