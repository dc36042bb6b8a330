import { MEGABYTE } from '@frontbench/rules/files';
import { Semaphore } from 'es-toolkit/promise';
import { openRangeReader } from '../device/fileReader';
import { documentStore } from '../device/fileStore';
import { client } from './client';
import { resolveLocalUri } from './files';

// A smaller file costs less as one cached download than as several round trips.
const MIN_STREAMED_BYTES = 2 * MEGABYTE;
// React Native's HTTP clients allow this many per host. Queueing here keeps waits out of timeouts.
const MAX_PARALLEL_REQUESTS = 5;
const RANGE_TIMEOUT_MS = 90_000;

function createServerReader(fileUrl, size, signal) {
  const semaphore = new Semaphore(MAX_PARALLEL_REQUESTS);
  let savedCopyReader;

  async function readRange(begin, end) {
    // The user may save the file offline while it is open.
    const savedUri = !savedCopyReader && (await documentStore.findUri(fileUrl));
    if (savedUri) savedCopyReader ??= openRangeReader(savedUri);
    if (savedCopyReader) return (await savedCopyReader).readRange(begin, end);

    const buffer = await client.get(fileUrl, {
      headers: { Range: `bytes=${begin}-${end - 1}` },
      responseType: 'arraybuffer',
      timeout: RANGE_TIMEOUT_MS,
      signal,
    });
    return new Uint8Array(buffer);
  }

  return {
    size,
    async readRange(begin, end) {
      await semaphore.acquire();
      return readRange(begin, end).finally(() => semaphore.release());
    },
  };
}

/**
 * Resolves to `{ size, readRange(begin, end) }` for `fileUrl`. A large file of known `size` that is
 * not saved offline is read from the server range by range. Any other is read from the device.
 */
export async function openFileReader(fileUrl, { size, signal, onProgress }) {
  if (size >= MIN_STREAMED_BYTES) return createServerReader(fileUrl, size, signal);
  return openRangeReader(await resolveLocalUri(fileUrl, { signal, onProgress }));
}
