import { once } from 'node:events';
import { Readable } from 'node:stream';
import express from 'express';
import { sendCsv, sendStoredObject } from '../../middleware/downloads.js';

let httpServer, request, response;

beforeEach(async () => {
  httpServer = express()
    .use(() => {})
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  const controller = new AbortController();
  const url = `http://127.0.0.1:${httpServer.address().port}`;
  const download = fetch(url, { signal: controller.signal });
  [request, response] = await once(httpServer, 'request');
  controller.abort();
  await Promise.allSettled([download, once(response, 'close')]);
});
afterEach(() => {
  httpServer.close();
  httpServer.closeAllConnections();
});

describe('when the client left before the download began', () => {
  test('sendCsv resolves', async () => {
    await expect(sendCsv(response, 'marks.csv', ['Name'], [['Asha']])).resolves.toBeUndefined();
  });

  test('sendStoredObject closes the stored object', async () => {
    const readable = Readable.from(['content']);
    const storage = { read: async () => readable };
    const storedObject = { key: 'key', size: 7, contentType: 'text/plain', name: 'note.txt' };

    await sendStoredObject({ storage }, request, response, storedObject);

    expect(readable.destroyed).toBe(true);
  });
});
