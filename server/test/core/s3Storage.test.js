import { once } from 'node:events';
import { createServer } from 'node:http';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { createS3Storage } from '../../gateways/s3Storage.js';
import { createLogger } from '../../logger.js';
import { convertToRequestError } from '../../middleware/errorHandler.js';

const RESPONSE_TIMEOUT_MS = 500;

let store;

afterEach(() => {
  store.closeAllConnections();
  store.close();
});

/** Connects to a stand-in that has the bucket, and passes other requests to `handleRequest`. */
async function connectToStore(handleRequest) {
  store = createServer((request, response) =>
    request.method === 'HEAD' ? response.end() : handleRequest(response),
  );
  await once(store.listen(0, '127.0.0.1'), 'listening');
  const settings = {
    S3_ENDPOINT: `http://127.0.0.1:${store.address().port}`,
    S3_REGION: 'us-east-1',
    S3_BUCKET: 'frontbench',
    S3_ACCESS_KEY: 'access',
    S3_SECRET_KEY: 'secret',
  };
  return createS3Storage(settings, RESPONSE_TIMEOUT_MS);
}

test.each([
  ['write', (storage) => storage.write('files/a', Readable.from(Buffer.from('content')))],
  ['read', (storage) => storage.read('files/a')],
  ['remove', (storage) => storage.remove('files/a')],
])('%s fails as unavailable when the store never responds', async (_name, runOperation) => {
  const storage = await connectToStore(() => {});

  const error = await runOperation(storage).catch((reason) => reason);

  expect(convertToRequestError(error, createLogger({ LOG_LEVEL: 'silent' })).status).toBe(503);
});

test('a download can take longer than the response timeout', async () => {
  const storage = await connectToStore(async (response) => {
    response.write('first ');
    await setTimeout(2 * RESPONSE_TIMEOUT_MS);
    response.end('second');
  });

  expect(await text(await storage.read('recordings/a'))).toBe('first second');
});
