import { randomUUID } from 'node:crypto';
import { createImage } from '../support/files.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { generateCorruptions } from './corruptions.js';
import { buildRequest, sendRequest } from './requests.js';
import { ROUTE_TABLE } from './routeTable.js';
import { createScenario } from './scenario.js';

const HUGE_BODY = JSON.stringify({ text: 'x'.repeat(3_000_000) });
const encodeCursor = (length) =>
  Buffer.from(JSON.stringify(Array(length).fill('bad'))).toString('base64url');

// A route that has no such parameter ignores it, so these may also succeed.
const BAD_OPTIONAL_QUERIES = [
  { cursor: 'bad' },
  ...[1, 2, 3, 4].map((length) => ({ cursor: encodeCursor(length) })),
  { limit: '-1' },
  { search: 'a\0b' },
  { search: ['a', 'b'], ticket: ['a', 'b'] },
  { batchId: 'bad', studentId: 'bad', paymentId: 'bad' },
  { month: '0000-13', status: 'bad', period: 'bad', filter: 'bad' },
];

const server = setUpTestServer();

async function* generateBadChanges({ ids, query, body, file }) {
  for (const index of ids.keys()) {
    for (const badId of ['not-an-id', '%00', '%E0', randomUUID()])
      yield [`id ${index} as ${badId}`, { ids: ids.with(index, badId) }];
  }
  for (const name of Object.keys(query ?? {}))
    yield [`NUL in ?${name}`, { query: { ...query, [name]: 'a\0b' } }];
  if (body) {
    yield ['malformed JSON', { body: '{"title":' }];
    yield ['an array body', { body: [] }];
    yield ['a huge body', { body: HUGE_BODY }];
    for (const [description, badBody] of generateCorruptions(body))
      yield [description, { body: badBody }];
  }
  if (file) {
    yield ['no file', { file: undefined }];
    yield ['an empty file', { file: Buffer.alloc(0) }];
    yield ['a broken image', { file: (await createImage(800, 600).toBuffer()).subarray(0, 900) }];
  }
}

test.each(ROUTE_TABLE)('$route answers bad input with a 4xx and a message', async (row) => {
  const request = await buildRequest(
    row,
    await createScenario(server),
    row.allowedActors[0] ?? 'anonymous',
  );
  const unexpectedReplies = [];

  for await (const [description, changes] of generateBadChanges(request)) {
    const { status, clientError, body } = await sendRequest({ ...request, ...changes });
    if (!clientError || !body.message) unexpectedReplies.push(`${description}: ${status}`);
  }
  for (const badQuery of row.route.startsWith('GET') ? BAD_OPTIONAL_QUERIES : []) {
    const { status, serverError } = await sendRequest({
      ...request,
      query: { ...request.query, ...badQuery },
    });
    if (serverError) unexpectedReplies.push(`${JSON.stringify(badQuery)}: ${status}`);
  }

  expect(unexpectedReplies).toEqual([]);
});
