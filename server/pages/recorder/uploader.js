import { createChunkStore } from './chunkStore.js';

const RETRY_DELAY_MS = 1500;
const UPLOAD_TIMEOUT_MS = 60_000;
const RETRYABLE_CLIENT_STATUSES = [408, 429];

function isRetryable({ status, headers }) {
  // Some proxies answer 404 while the server is down. The server's own errors are JSON.
  if (status === 404) return !headers.get('Content-Type')?.includes('json');
  return status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status);
}

/** Resolves to false if the upload should be retried. A chunk that the server refuses is not. */
async function sendChunk({ path, ticket, capturedAt, blob }) {
  try {
    // The server orders segments by age, which does not depend on this device's clock being right.
    const response = await fetch(`${path}?ageMs=${Math.max(0, Date.now() - capturedAt)}`, {
      method: 'PUT',
      headers: { 'Content-Type': 'application/octet-stream', 'Recorder-Ticket': ticket },
      body: blob,
      signal: AbortSignal.timeout(UPLOAD_TIMEOUT_MS),
    });
    return !isRetryable(response);
  } catch {
    return false;
  }
}

/** Uploads chunks one at a time, including any that an earlier page left on the device. */
export function createUploader(onProgress) {
  const store = createChunkStore();
  const queue = [];

  async function drainQueue() {
    while (queue.length > 0) {
      if (await sendChunk(queue[0])) {
        store.deleteChunk(queue.shift());
        onProgress();
      } else {
        await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
      }
    }
  }

  function enqueueChunk(chunk) {
    queue.push(chunk);
    onProgress();
    if (queue.length === 1) drainQueue();
  }

  store.listChunks().then((chunks) => {
    chunks.sort((first, second) => first.capturedAt - second.capturedAt).forEach(enqueueChunk);
  });

  return {
    getPendingCount: () => queue.length,
    /** Resolves once the chunk is saved on the device. */
    async uploadChunk(chunk) {
      await store.saveChunk(chunk);
      enqueueChunk(chunk);
    },
  };
}
