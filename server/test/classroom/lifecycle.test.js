import { addMilliseconds, MINUTE_MS } from '@frontbench/rules/dates';
import {
  createBatchWithMembers,
  createLinkedParent,
  createSession,
  createUser,
} from '../support/factories.js';
import { getNotificationTitles } from '../support/notifications.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { enterClass } from './support.js';

const server = setUpTestServer();
let batch, teacher, student, session;

beforeEach(async () => {
  ({ batch, teacher, student } = await createBatchWithMembers(server));
  session = await createSession(server, batch);
});

const postAction = (user, action, { id } = session) => user.api.post(`/sessions/${id}/${action}`);
const getStatus = async () => (await teacher.api.get(`/sessions/${session.id}`)).body.status;

describe('starting', () => {
  test.each([
    [15, 200],
    [16, 409],
  ])('%i minutes early answers %i', async (minutes, expectedStatus) => {
    const startAt = addMilliseconds(server.clock.now(), minutes * MINUTE_MS);
    const laterSession = await createSession(server, batch, { startAt });

    await postAction(teacher, 'start', laterSession).expect(expectedStatus);
  });

  test('a cancelled class cannot start', async () => {
    const cancelledSession = await createSession(server, batch, { cancelledAt: new Date() });

    const { body } = await postAction(teacher, 'start', cancelledSession);

    expect(body.code).toBe('class_cancelled');
  });

  test('an ended class cannot start again', async () => {
    await postAction(teacher, 'start');
    await postAction(teacher, 'end');

    await postAction(teacher, 'start').expect(409);
  });

  test('a double tap notifies each student once', async () => {
    await Promise.all([
      postAction(teacher, 'start').expect(200),
      postAction(teacher, 'start').expect(200),
    ]);

    expect(await getNotificationTitles(server, student)).toEqual(['Live now: Rotational motion']);
  });
});

describe('joining', () => {
  test('a student cannot join a scheduled class', async () => {
    const { body } = await postAction(student, 'join').expect(409);

    expect(body.code).toBe('class_not_started');
  });

  test('a student gets a room address without the sign-in token, and no recorder', async () => {
    await postAction(teacher, 'start');

    const { body } = await postAction(student, 'join').expect(200);

    expect(body).toEqual({ roomUrl: expect.not.stringContaining(student.token), recorder: null });
  });
});

describe('access', () => {
  test.each(['start', 'end'])('a student cannot %s a class', async (action) => {
    await postAction(student, action).expect(403);
  });

  test.each(['start', 'end', 'join'])('nobody outside the batch can %s a class', async (action) => {
    await postAction(teacher, 'start');
    const outsiders = [
      await createUser(server, 'teacher'),
      await createUser(server, 'student'),
      await createLinkedParent(server, student),
    ];

    for (const outsider of outsiders) await postAction(outsider, action).expect(404);
  });
});

describe('ending', () => {
  test('a scheduled class cannot end', async () => {
    await postAction(teacher, 'end').expect(409);
  });

  test('students in the class are told', async () => {
    await postAction(teacher, 'start');
    const studentClient = await enterClass(server, student, session);

    await postAction(teacher, 'end').expect(200);

    expect(await studentClient.waitForLatest('class:closed')).toMatchObject({ reason: 'ended' });
  });

  test.each([
    [9, 'live'],
    [10, 'ended'],
  ])('%i minutes after the teacher left, the class is %s', async (minutes, expectedStatus) => {
    await postAction(teacher, 'start');
    const teacherClient = await enterClass(server, teacher, session);
    server.clock.advance(30 * MINUTE_MS);
    await teacherClient.send('class:leave');

    server.clock.advance(minutes * MINUTE_MS);
    await server.runTask('endAbandonedSessions');

    expect(await getStatus()).toBe(expectedStatus);
  });
});
