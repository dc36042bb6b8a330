import { addMilliseconds, DAY_MS, HOUR_MS } from '@frontbench/rules/dates';
import { sql } from '../../db/index.js';
import {
  createBatchWithMembers,
  createSession,
  createStudentInBatch,
  createUser,
  insertRow,
} from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { getDaysAgo, insertAttendance, insertScores } from './records.js';

const server = setUpTestServer();
let admin, batch, teacher, student;

beforeEach(async () => {
  await server.db.execute(sql`delete from batches`);
  admin = await createUser(server, 'admin');
  ({ batch, teacher, student } = await createBatchWithMembers(server));
  server.clock.advance(60 * DAY_MS);
});

const getOverview = async () => (await admin.api.get('/office/overview').expect(200)).body;
const listConcerns = async () => (await admin.api.get('/office/concerns').expect(200)).body.items;
const insertAssignment = (dueAt) =>
  insertRow(server, 'assignments', { batchId: batch.id, title: 'Set 1', maxMarks: 10, dueAt });

async function refreshReasons() {
  await admin.api.post('/office/concerns/refresh').expect(204);
  return (await listConcerns()).flatMap(({ reasons }) => reasons);
}

describe('overview', () => {
  test('reports the progress of the first-run checklist', async () => {
    expect((await getOverview()).setup).toEqual({
      hasDetails: false,
      hasTeacher: true,
      hasAssignedTeacher: true,
      hasStudents: true,
      hasSession: false,
      firstBatchId: batch.id,
    });
  });

  test('does not count suspended or unenrolled students as active', async () => {
    await createUser(server, 'student');
    await createStudentInBatch(server, batch, { suspendedAt: server.clock.now() });

    expect((await getOverview()).activeStudentCount).toBe(1);
  });

  test('counts a student in two batches once', async () => {
    const secondBatch = await insertRow(server, 'batches', {
      courseId: batch.courseId,
      name: 'Noon',
    });
    await insertRow(server, 'enrollments', { batchId: secondBatch.id, studentId: student.id });

    expect((await getOverview()).activeStudentCount).toBe(1);
  });

  test('lists the live classes', async () => {
    await createSession(server, batch, { status: 'live', title: 'Optics' });
    await createSession(server, batch);

    expect((await getOverview()).liveClasses).toMatchObject({
      count: 1,
      items: [{ title: 'Optics' }],
    });
  });

  test("measures a doubt's wait to the teacher's first reply", async () => {
    const createdAt = getDaysAgo(server, 1);
    const doubt = await insertRow(server, 'doubts', {
      batchId: batch.id,
      studentId: student.id,
      imageUrl: '',
      createdAt,
    });
    for (const [index, author] of [student, teacher, teacher].entries()) {
      const repliedAt = addMilliseconds(createdAt, (index + 1) * HOUR_MS);
      await insertRow(server, 'doubt_replies', {
        doubtId: doubt.id,
        authorId: author.id,
        text: 'Reply',
        createdAt: repliedAt,
      });
    }

    expect((await getOverview()).doubts.medianWaitSeconds).toBe(2 * 3600);
  });

  test("gives a batch's attendance and score for the week that has them", async () => {
    await insertAttendance(server, batch, student, [true]);
    await insertAttendance(server, batch, student, [false]);
    await insertScores(server, batch, student, [84]);

    const { body } = await admin.api.get(`/batches/${batch.id}/trends`);

    expect(body.weeks.filter((week) => week.score !== null)).toMatchObject([
      { attendance: 50, score: 84 },
    ]);
  });
});

describe('needs attention', () => {
  test('names falling attendance', async () => {
    await insertAttendance(server, batch, student, [
      true,
      true,
      true,
      true,
      true,
      true,
      false,
      false,
    ]);

    expect(await refreshReasons()).toEqual(['Attendance fell from 100% to 60%']);
  });

  test('names falling scores', async () => {
    await insertScores(server, batch, student, [90, 80, 60, 50]);

    expect(await refreshReasons()).toEqual(['Scores fell from 85% to 55%']);
  });

  test('leaves out rising scores', async () => {
    await insertScores(server, batch, student, [50, 60, 80, 90]);

    expect(await refreshReasons()).toEqual([]);
  });

  test('names missing work', async () => {
    await insertAssignment(getDaysAgo(server, 2));
    await insertScores(server, batch, student, [null]);

    expect(await refreshReasons()).toEqual(['1 assignment missing', '1 test missed']);
  });

  test('leaves out work that is not due yet', async () => {
    await insertAssignment(getDaysAgo(server, -2));

    expect(await refreshReasons()).toEqual([]);
  });

  test('leaves out work that was due before the student joined', async () => {
    await insertAssignment(getDaysAgo(server, 2));
    await server.db.execute(sql`update enrollments set joined_at = ${getDaysAgo(server, 1)}`);

    expect(await refreshReasons()).toEqual([]);
  });

  test('drops a removed student before the next refresh', async () => {
    await insertAssignment(getDaysAgo(server, 2));
    await refreshReasons();

    await admin.api.delete(`/batches/${batch.id}/students/${student.id}`);

    expect(await listConcerns()).toEqual([]);
  });

  test('lists a student once after simultaneous refreshes', async () => {
    await insertAssignment(getDaysAgo(server, 2));

    await Promise.all([server.runTask('refreshConcerns'), server.runTask('refreshConcerns')]);

    expect(await listConcerns()).toMatchObject([{ name: 'Asha Verma' }]);
  });
});

test("a student's marks show overdue work as missing, and omit future work", async () => {
  await insertAssignment(getDaysAgo(server, 2));
  await insertAssignment(getDaysAgo(server, -2));

  const { body } = await admin.api.get('/office/marks').query({ studentId: student.id });

  expect(body.items).toMatchObject([{ kind: 'assignment', isMissing: true }]);
});
