import { MINUTE_MS } from '@frontbench/rules/dates';
import {
  createBatchWithMembers,
  createLinkedParent,
  createSession,
  createUser,
  signInUser,
} from '../support/factories.js';
import { createPdf } from '../support/files.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createVideo, postVideo } from './recordingSupport.js';
import { createLiveSession } from './support.js';

const server = setUpTestServer();
let batch, teacher, student, session, video;

beforeAll(async () => {
  video = await createVideo(120);
});

beforeEach(async () => {
  ({ batch, teacher, student } = await createBatchWithMembers(server));
  session = await createSession(server, batch);
});

describe('uploading a video', () => {
  test('makes a class taught elsewhere recorded', async () => {
    const { body } = await postVideo(teacher, session, video).expect(201);

    expect(body).toMatchObject({ status: 'recorded', recordingSeconds: 120 });
  });

  test.each([
    ['another type of file', createPdf],
    ['a header with no media', () => video.subarray(0, 60)],
  ])('refuses %s', async (_name, createContent) => {
    await postVideo(teacher, session, await createContent()).expect(400);
  });

  test('is refused while the class is live', async () => {
    const { id } = await createLiveSession(server, batch);

    await teacher.api.post(`/sessions/${id}/recording`).expect(409);
  });

  test.each(['post', 'delete'])('a student cannot %s a recording', async (method) => {
    await student.api[method](`/sessions/${session.id}/recording`).expect(403);
  });
});

describe("a student's link", () => {
  let linkPath;
  beforeEach(async () => {
    session = (await postVideo(teacher, session, video)).body;
    const { body } = await student.api.get(`/sessions/${session.id}/recording`);
    linkPath = body.videoUrl.replace(server.url, '');
  });

  test('serves byte ranges', async () => {
    await server.api
      .get(linkPath)
      .set('Range', 'bytes=100-199')
      .expect(206)
      .expect('Content-Length', '100');
  });

  test.each([
    [11, 200],
    [13, 401],
  ])('for two minutes of video, after %i minutes answers %i', async (minutes, expectedStatus) => {
    server.clock.advance(minutes * MINUTE_MS);

    await server.api.get(linkPath).expect(expectedStatus);
  });

  test('stops when they are removed from the batch', async () => {
    await teacher.api.delete(`/batches/${batch.id}/students/${student.id}`);

    await server.api.get(linkPath).expect(404);
  });

  test('stops when they sign out', async () => {
    await student.api.post('/auth/signout');

    await server.api.get(linkPath).expect(401);
  });

  test('stops when the recording is deleted', async () => {
    await teacher.api.delete(`/sessions/${session.id}/recording`).expect(200);

    await server.api.get(linkPath).expect(404);
  });

  test('without its ticket, opens for members of the batch only', async () => {
    await student.api.get(session.recordingUrl).expect(200);
    await server.api.get(session.recordingUrl).expect(401);
    await (await createUser(server, 'student')).api.get(session.recordingUrl).expect(404);
    await (await createLinkedParent(server, student)).api.get(session.recordingUrl).expect(404);
  });
});

describe('the position', () => {
  const putPosition = (user, seconds) =>
    user.api.put(`/sessions/${session.id}/position`).send({ seconds });
  const putPlayedRange = (startSeconds, endSeconds) =>
    student.api
      .put(`/sessions/${session.id}/position`)
      .send({ seconds: endSeconds, playedRanges: [{ startSeconds, endSeconds }] });
  const getWatchedSeconds = async () =>
    (await student.api.get(`/sessions/${session.id}`)).body.watchedSeconds;
  const getPosition = async (user) =>
    (await user.api.get(`/sessions/${session.id}/position`)).body.seconds;

  beforeEach(async () => {
    session = await createSession(server, batch, { status: 'recorded', recordingSeconds: 600 });
  });

  test("follows the student to another device, and is nobody else's", async () => {
    await putPosition(student, 300.7).expect(200);

    expect(await getPosition(await signInUser(server, student))).toBe(300);
    expect(await getPosition(teacher)).toBe(0);
  });

  test('seeking to the end counts as nothing watched', async () => {
    await putPosition(student, session.recordingSeconds).expect(200);

    expect(await getWatchedSeconds()).toBe(0);
  });

  test('a stretch that is played twice counts once', async () => {
    await putPlayedRange(0, 3).expect(200);
    await putPlayedRange(1, 2).expect(200);

    expect(await getWatchedSeconds()).toBe(3);
  });

  test('no more can be watched than the recording holds', async () => {
    await putPlayedRange(0, 80_000).expect(200);

    expect(await getWatchedSeconds()).toBe(session.recordingSeconds);
  });

  test('refuses a range that ends before it starts', async () => {
    await putPlayedRange(2, 1).expect(400);
  });

  test.each([-1, 1e12, '5', null])('refuses %p', async (seconds) => {
    await putPosition(student, seconds).expect(400);
  });

  test('is closed to an outsider', async () => {
    await putPosition(await createUser(server, 'student'), 5).expect(404);
  });
});
