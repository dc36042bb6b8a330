import { HOUR_MS } from '@frontbench/rules/dates';
import { listOpenAndUpcomingTests } from '../../services/exams/summaries.js';
import { ANSWERS_SCORING, createBatchWithTest, createTest, takeTest } from '../support/exams.js';
import {
  createBatchWithMembers,
  createLinkedParent,
  createStudentInBatch,
  createUser,
  insertRow,
} from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let batch, student, teacher;

const getPerformance = (user) => user.api.get(`/students/${student.id}/performance`);

// The student scored 7 in a test whose key is out.
beforeEach(async () => {
  const fixture = await createBatchWithTest(server);
  ({ batch, student, teacher } = fixture);
  await takeTest(student, fixture.exam, ANSWERS_SCORING[7]);
  server.clock.advance(3 * HOUR_MS);
  await server.runJobs();
});

test('lists results newest first, with rank and percentile once known', async () => {
  await takeTest(student, await createTest(server, batch), ANSWERS_SCORING[12]);
  expect((await getPerformance(student)).body.items).toMatchObject([
    { score: 12, maxScore: 12, rank: null, percentile: null },
    { score: 7, maxScore: 12, rank: 1, percentile: 100 },
  ]);
});

test('lists topics weakest first', async () => {
  expect((await getPerformance(student)).body.topics).toEqual([
    { topic: 'Optics', correctCount: 0, answeredCount: 1 },
    { topic: 'Mechanics', correctCount: 2, answeredCount: 2 },
  ]);
});

test('a topic leads to the questions that were answered wrongly', async () => {
  const { body } = await student.api.get('/me/mistakes?topic=Optics').expect(200);
  expect(body.items).toMatchObject([{ questions: [{ position: 2, answer: 0, correctIndex: 2 }] }]);
});

describe('a test that was not attempted', () => {
  beforeEach(() => createTest(server, batch, { title: 'Skipped' }));

  test('is not listed while it is open', async () => {
    expect((await getPerformance(student)).body.items).toMatchObject([{ score: 7 }]);
  });

  test('is listed as missed once it has closed', async () => {
    server.clock.advance(3 * HOUR_MS);

    expect(
      (await getPerformance(await createLinkedParent(server, student))).body.items,
    ).toMatchObject([
      { title: 'Skipped', isMissed: true, score: null },
      { isMissed: false, score: 7 },
    ]);
  });

  test('is not missed by a student who joined after it closed', async () => {
    server.clock.advance(3 * HOUR_MS);
    student = await createUser(server, 'student');
    await student.api.post('/batches/join').send({ joinCode: batch.joinCode }).expect(200);

    expect((await getPerformance(student)).body.items).toEqual([]);
  });

  test('is not missed by a student who left before it closed', async () => {
    await teacher.api.delete(`/batches/${batch.id}/students/${student.id}`).expect(204);
    server.clock.advance(3 * HOUR_MS);

    expect((await getPerformance(student)).body.items).toMatchObject([{ score: 7 }]);
  });
});

describe('after leaving the batch', () => {
  beforeEach(() => teacher.api.delete(`/batches/${batch.id}/students/${student.id}`).expect(204));

  test('the student keeps their results', async () => {
    expect((await getPerformance(student)).body.items).toMatchObject([
      { score: 7, rank: 1, isFromFormerBatch: true },
    ]);
  });

  test('the student cannot read its questions', async () => {
    expect((await student.api.get('/me/mistakes?topic=Optics')).body.items).toEqual([]);
  });
});

test('a teacher sees no results from batches that they do not teach', async () => {
  const other = await createBatchWithMembers(server);
  await insertRow(server, 'enrollments', { batchId: other.batch.id, studentId: student.id });
  const { body } = await getPerformance(other.teacher).expect(200);
  expect(body).toMatchObject({ items: [], topics: [] });
});

test.each([
  ['a classmate', () => createStudentInBatch(server, batch)],
  [
    'a parent with a pending link',
    () => createLinkedParent(server, student, { status: 'pending' }),
  ],
])('is hidden from %s', async (_, createViewer) => {
  await getPerformance(await createViewer()).expect(404);
});

test('the summary for Home omits closed, submitted and draft tests', async () => {
  await takeTest(student, await createTest(server, batch), ANSWERS_SCORING[12]);
  await createTest(server, batch, { publishedAt: null });
  const { id } = await createTest(server, batch);
  expect(await listOpenAndUpcomingTests(server.context, student.id, 10)).toMatchObject([{ id }]);
});
