import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, utimes } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@frontbench/rules/dates';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { sql } from '../../db/index.js';
import { storeRecordingFiles } from '../../services/recordings/storedRecordings.js';
import { createBatchWithMembers } from '../support/factories.js';
import { getNotificationTitles } from '../support/notifications.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createVideo, putChunk, splitIntoChunks } from './recordingSupport.js';
import { createLiveSession } from './support.js';

const server = setUpTestServer();
let batch, teacher, student, session, recorder, chunks;

beforeAll(async () => {
  chunks = splitIntoChunks(await createVideo(20), 5);
});

beforeEach(async () => {
  ({ batch, teacher, student } = await createBatchWithMembers(server));
  session = await createLiveSession(server, batch);
  ({ recorder } = (await teacher.api.post(`/sessions/${session.id}/join`)).body);
});

async function sendChunks(chunkIndexes = [0, 1, 2, 3, 4], segmentId = randomUUID()) {
  let status;
  for (const chunkIndex of chunkIndexes) {
    status = await putChunk(server, recorder, { segmentId, chunkIndex, data: chunks[chunkIndex] });
  }
  return status;
}

async function getSessionAfterJobs() {
  server.clock.advance(MINUTE_MS);
  await server.runJobs();
  return (await student.api.get(`/sessions/${session.id}`)).body;
}

async function endClass() {
  await teacher.api.post(`/sessions/${session.id}/end`).expect(200);
  return getSessionAfterJobs();
}

async function listStoredPaths() {
  return (await readdir(server.context.settings.FILES_DIR, { recursive: true })).join();
}

async function openTrack(urlName) {
  const { body: links } = await student.api.get(`/sessions/${session.id}/recording`);
  const bytes = new Uint8Array(await (await fetch(links[urlName])).arrayBuffer());
  return new Input({ formats: ALL_FORMATS, source: new BufferSource(bytes) });
}

test.each(['videoUrl', 'audioUrl'])('two segments become one file at %s', async (urlName) => {
  await sendChunks();
  await sendChunks();

  await endClass();

  expect(await (await openTrack(urlName)).computeDuration()).toBeCloseTo(40, 0);
});

test('students are told once that the recording is ready', async () => {
  await sendChunks();
  await endClass();
  await sendChunks();
  await getSessionAfterJobs();

  expect(await getNotificationTitles(server, student)).toEqual([
    'Recording ready: Rotational motion',
  ]);
});

test('chunks may arrive twice and out of order', async () => {
  await sendChunks([1, 0, 0, 4, 3, 2, 1]);

  expect(await endClass()).toMatchObject({ status: 'recorded', recordingSeconds: 20 });
});

test('a segment that was cut off keeps what arrived', async () => {
  await sendChunks([0, 1, 2]);

  expect((await endClass()).recordingSeconds).toBeGreaterThanOrEqual(11);
});

test('an unreadable segment does not lose the others', async () => {
  await sendChunks([2, 3]);
  await sendChunks();

  expect((await endClass()).recordingSeconds).toBe(20);
});

test('a class with nothing playable stays ended', async () => {
  await sendChunks([3]);

  expect(await endClass()).toMatchObject({ status: 'ended', recordingUrl: null });
});

test('chunks that arrive hours after the class extend the recording', async () => {
  const segmentId = randomUUID();
  await sendChunks([0, 1], segmentId);
  await endClass();
  server.clock.advance(5 * HOUR_MS);

  await sendChunks([2, 3, 4], segmentId);

  expect((await getSessionAfterJobs()).recordingSeconds).toBe(20);
});

test('a join that was lost with its node is resumed', async () => {
  await sendChunks();
  await teacher.api.post(`/sessions/${session.id}/end`);
  await server.db.execute(
    sql`select graphile_worker.remove_job(${`join-recording:${session.id}`})`,
  );

  await server.runTask('resumeRecordingJoins');

  expect((await getSessionAfterJobs()).status).toBe('recorded');
});

describe('after a node is killed during a join', () => {
  const createDirectory = (taskId) => mkdtemp(path.join(tmpdir(), `frontbench-task-${taskId}-`));

  test("the retry removes the first attempt's temporary directory", async () => {
    const directory = await createDirectory(session.id);
    await sendChunks();

    await endClass();

    expect(existsSync(directory)).toBe(false);
  });

  test("another class's join removes the temporary directory once it is a day old", async () => {
    const directory = await createDirectory(randomUUID());
    const modifiedAt = new Date(Date.now() - 2 * DAY_MS);
    await utimes(directory, modifiedAt, modifiedAt);
    await sendChunks();

    await endClass();

    expect(existsSync(directory)).toBe(false);
  });

  test('stored files that no recording refers to are removed', async () => {
    const videoPath = fileURLToPath(import.meta.url);
    const { id } = await storeRecordingFiles(server.context, { videoPath });
    server.clock.advance(DAY_MS);

    await getSessionAfterJobs();

    expect(await listStoredPaths()).not.toContain(id);
  });
});

test('a recording outlives the removal of unattached files', async () => {
  await sendChunks();
  await endClass();
  server.clock.advance(DAY_MS);

  const { recordingUrl } = await getSessionAfterJobs();

  await student.api.get(recordingUrl).expect(200);
});

test('a late chunk cannot restore a deleted recording', async () => {
  await sendChunks();
  await endClass();
  await teacher.api.delete(`/sessions/${session.id}/recording`).expect(200);

  expect(await sendChunks([0])).toBe(409);
});

test('chunks are removed from storage once none can follow', async () => {
  await sendChunks();
  await endClass();
  server.clock.advance(3 * DAY_MS);

  await server.runTask('deleteExpiredChunks');
  await server.runJobs();

  expect(await listStoredPaths()).not.toContain(session.id);
});

test('a class with recording off gives the teacher no recorder', async () => {
  const { id } = await createLiveSession(server, batch, { isRecordingEnabled: false });

  expect((await teacher.api.post(`/sessions/${id}/join`)).body.recorder).toBeNull();
});

test("a student's room ticket cannot upload a chunk", async () => {
  const { roomUrl } = (await student.api.post(`/sessions/${session.id}/join`)).body;
  recorder.ticket = new URLSearchParams(new URL(roomUrl).hash).get('ticket');

  expect(await sendChunks([0])).toBe(401);
});

test('an empty chunk is refused', async () => {
  expect(await putChunk(server, recorder, { segmentId: randomUUID(), chunkIndex: 0 })).toBe(400);
});
