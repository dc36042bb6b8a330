import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '@frontbench/rules/dates';
import { getAttendanceSummary } from '../../services/attendance/summaries.js';
import { deleteOldNotifications } from '../../services/notifications/retention.js';
import {
  createBatchWithMembers,
  createLinkedParent,
  createSession,
  createStudentInBatch,
  createUser,
  insertRow,
  insertRows,
} from '../support/factories.js';
import { getNotificationTitles } from '../support/notifications.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createLiveSession, enterClass } from './support.js';

const server = setUpTestServer();
let batch, teacher, student, parent, session;

beforeEach(async () => {
  ({ batch, teacher, student } = await createBatchWithMembers(server));
  parent = await createLinkedParent(server, student);
});

const getRegister = async () => (await teacher.api.get(`/sessions/${session.id}/attendance`)).body;
const getHistory = (user, query) => user.api.get(`/students/${student.id}/attendance`).query(query);

function markStudent(isPresent, { user = teacher, studentId = student.id } = {}) {
  return user.api
    .put(`/sessions/${session.id}/attendance`)
    .send({ marks: [{ studentId, isPresent }] });
}

describe('from a live class that started an hour ago', () => {
  beforeEach(async () => {
    const startedAt = addMilliseconds(server.clock.now(), -HOUR_MS);
    session = await createLiveSession(server, batch, { startedAt, durationMin: 120 });
  });

  /** `spans` is text such as "0-10 20-30", in minutes from the start. */
  function insertConnections(user, spans, isOpen = false) {
    const rows = spans.split(' ').map((span) => {
      const [joinedAt, lastSeenAt] = span
        .split('-')
        .map((minute) => addMilliseconds(session.startedAt, minute * MINUTE_MS));
      const owner = { userId: user.id, tokenId: randomUUID(), isTeacher: user === teacher };
      return { id: randomUUID(), sessionId: session.id, ...owner, isOpen, joinedAt, lastSeenAt };
    });
    return insertRows(server, 'class_connections', rows);
  }

  async function endClass() {
    await teacher.api.post(`/sessions/${session.id}/end`).expect(200);
    return (await getRegister()).items;
  }

  test.each([
    ['over half of the real length is present', '0-32', true, 32],
    ['under half is absent', '0-29', false, 29],
    ['five rejoins are one attendance', '0-7 10-17 20-27 30-37 40-47', true, 35],
    ['two devices count once', '0-20 5-25', false, 25],
  ])('%s', async (_name, spans, isPresent, minutes) => {
    await insertConnections(student, spans);

    expect(await endClass()).toMatchObject([{ isPresent, connectedSeconds: minutes * 60 }]);
  });

  test('a connection on a killed node counts until its last heartbeat', async () => {
    await insertConnections(student, '0-10', true);

    expect(await endClass()).toMatchObject([{ connectedSeconds: 600 }]);
  });

  test('a student who is still connected counts until the end', async () => {
    session = await createLiveSession(server, batch);
    const firstVisit = await enterClass(server, student, session);
    server.clock.advance(HOUR_MS);
    await firstVisit.send('class:leave');
    await enterClass(server, student, session);
    server.clock.advance(5000);

    const [entry] = await endClass();

    expect(entry.connectedSeconds).toBeGreaterThanOrEqual(3605);
  });

  test('the wait for a teacher who never returned is not class time', async () => {
    await insertConnections(teacher, '0-20');
    await insertConnections(student, '0-10');

    await server.runTask('endAbandonedSessions');

    expect((await getRegister()).items).toMatchObject([{ isPresent: true }]);
  });

  test('a parent is told of an absence once', async () => {
    await endClass();
    await markStudent(false).expect(204);

    expect(await getNotificationTitles(server, parent)).toEqual(['Asha Verma missed a class']);
  });

  test('a parent who was told of an absence is told of its correction', async () => {
    await endClass();
    await server.runJobs();

    await markStudent(true);

    expect(await getNotificationTitles(server, parent)).toContain(
      'Correction: Asha Verma was present',
    );
  });

  test('a parent is told again when a correction is reversed', async () => {
    await endClass();
    await server.runJobs();
    await markStudent(true);
    await server.runJobs();

    await markStudent(false);

    const titles = await getNotificationTitles(server, parent);
    expect(titles.filter((title) => title === 'Asha Verma missed a class')).toHaveLength(2);
  });

  test('the register cannot be saved while the class is live', async () => {
    await markStudent(true).expect(409);
  });
});

describe('for a class held in a room', () => {
  beforeEach(async () => {
    session = await createSession(server, batch);
  });

  test('students who are not marked absent are present', async () => {
    await createStudentInBatch(server, batch);

    await markStudent(false).expect(204);

    expect(await getRegister()).toMatchObject({ markedCount: 2, presentCount: 1 });
  });

  test('saving the register ends the class', async () => {
    await markStudent(true);

    expect((await student.api.get(`/sessions/${session.id}`)).body.status).toBe('ended');
  });

  test('a future class cannot be marked', async () => {
    session = await createSession(server, batch, { startAt: addMilliseconds(new Date(), DAY_MS) });

    await markStudent(true).expect(409);
  });

  test('a mark for someone outside the batch saves nothing', async () => {
    const outsider = await createUser(server, 'student');

    await markStudent(false, { studentId: outsider.id }).expect(400);

    expect((await getRegister()).markedCount).toBe(0);
  });

  test('an old absence alerts nobody', async () => {
    server.clock.advance(8 * DAY_MS);

    await markStudent(false).expect(204);

    expect(await getNotificationTitles(server, parent)).toEqual([]);
  });

  test('a correction is not repeated after the alerts before it were deleted', async () => {
    for (const isPresent of [false, true, false]) {
      await markStudent(isPresent).expect(204);
      await server.runJobs();
    }
    server.clock.advance(100 * DAY_MS);
    await markStudent(true).expect(204);
    await getNotificationTitles(server, parent);
    server.clock.advance(100 * DAY_MS);
    await deleteOldNotifications(server.context);

    await markStudent(true).expect(204);

    expect(await getNotificationTitles(server, parent)).toEqual([
      'Correction: Asha Verma was present',
    ]);
  });

  test('only a teacher of the batch has the register', async () => {
    await student.api.get(`/sessions/${session.id}/attendance`).expect(403);
    await markStudent(true, { user: student }).expect(403);
    await markStudent(true, { user: parent }).expect(404);
    await markStudent(true, { user: await createUser(server, 'teacher') }).expect(404);
  });
});

describe('by month', () => {
  beforeEach(async () => {
    // 1 March, 00:30 in the institute's time zone.
    const startAt = '2020-02-29T19:00:00Z';
    session = await createSession(server, batch, {
      startAt,
      status: 'recorded',
      recordingSeconds: 3600,
    });
    await markStudent(false).expect(204);
  });

  test.each([
    ['2020-02', 0],
    ['2020-03', 1],
  ])("%s follows the institute's time zone", async (month, sessionCount) => {
    expect((await getHistory(parent, { month })).body).toMatchObject({ sessionCount });
  });

  test.each([
    [1799, false],
    [1800, true],
  ])('playing %i s of an hour makes isWatchedLater %s', async (seconds, isWatchedLater) => {
    const playedRanges = [{ startSeconds: 3600 - seconds, endSeconds: 3600 }];
    await student.api.put(`/sessions/${session.id}/position`).send({ seconds: 3600, playedRanges });

    expect((await getHistory(student)).body.items).toMatchObject([
      { isPresent: false, isWatchedLater },
    ]);
  });

  test('the summary counts sessions within its period', async () => {
    const summaries = [
      await getAttendanceSummary(server, student.id),
      await getAttendanceSummary(server, student.id, { from: new Date() }),
    ];

    expect(summaries.map((summary) => summary.sessionCount)).toEqual([1, 0]);
  });

  test("a teacher sees none of another batch's classes", async () => {
    const other = await createBatchWithMembers(server);
    await insertRow(server, 'enrollments', { batchId: other.batch.id, studentId: student.id });

    expect((await getHistory(other.teacher)).body.items).toEqual([]);
  });

  test('a classmate and a pending parent get nothing', async () => {
    await getHistory(await createStudentInBatch(server, batch)).expect(404);
    await getHistory(await createLinkedParent(server, student, { status: 'pending' })).expect(404);
  });

  test('refuses a malformed month', async () => {
    await getHistory(student, { month: '2020-13' }).expect(400);
  });
});
