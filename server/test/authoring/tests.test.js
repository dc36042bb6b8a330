import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@frontbench/rules/dates';
import { sql } from '../../db/index.js';
import { getResult, QUESTIONS, startAttempt, takeTest } from '../support/exams.js';
import { createBatchWithMembers, createLinkedParent, createUser } from '../support/factories.js';
import { uploadImage } from '../support/files.js';
import { getNotificationTitles } from '../support/notifications.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
const [FIRST, SECOND, THIRD] = QUESTIONS;

let batch, teacher, student;
beforeEach(async () => {
  ({ batch, teacher, student } = await createBatchWithMembers(server));
});

const getTimeFromNow = (offsetMs) => addMilliseconds(server.clock.now(), offsetMs);

function buildInput(overrides) {
  const times = { opensAt: getTimeFromNow(-HOUR_MS), closesAt: getTimeFromNow(HOUR_MS) };
  return { title: 'Mock 1', ...times, durationMin: 30, questions: QUESTIONS, ...overrides };
}

const postTest = (input, user = teacher) => user.api.post(`/batches/${batch.id}/tests`).send(input);
const authorTest = async (overrides) => (await postTest(buildInput(overrides)).expect(201)).body;
const putTest = (exam, changes) =>
  teacher.api.put(`/tests/${exam.id}`).send({ ...exam, ...changes });
const getSource = async (exam) => (await teacher.api.get(`/tests/${exam.id}/source`)).body;
const listTests = async (user) => (await user.api.get(`/batches/${batch.id}/tests`)).body.items;

describe('creating', () => {
  test('publishes a test that has only the required fields', async () => {
    const questions = QUESTIONS.map(({ topic, explanation, ...question }) => question);
    const exam = await authorTest({ questions });

    expect(await takeTest(student, exam, [0, 1, 0])).toMatchObject({ score: 7 });
  });

  test('makes one test from simultaneous requests with one id', async () => {
    const input = buildInput({ id: randomUUID() });

    await Promise.all([1, 2, 3].map(() => postTest(input).expect(201)));

    expect(await listTests(teacher)).toHaveLength(1);
  });

  test('refuses the id of another batch’s test', async () => {
    const { id } = await authorTest();
    ({ batch, teacher } = await createBatchWithMembers(server));

    await postTest(buildInput({ id })).expect(409);
  });

  test.each([
    ['questions', { questions: [] }],
    ['closesAt', { closesAt: '2001-01-01T00:00:00Z' }],
    ['questions.0.correctIndex', { questions: [{ ...FIRST, correctIndex: 3 }] }],
  ])('names the invalid field %s', async (fieldName, overrides) => {
    const { body } = await postTest(buildInput(overrides)).expect(400);

    expect(Object.keys(body.fields)).toEqual([fieldName]);
  });

  test('sends the paper’s formulae with an attempt, but not those of explanations', async () => {
    const exam = await authorTest({ questions: [{ ...FIRST, text: '$F$?', explanation: '$ma$' }] });

    const attempt = await startAttempt(student, exam);

    expect(Object.keys(attempt.formulae.drawings)).toEqual(['$F$']);
  });
});

describe('drafts', () => {
  test('are hidden from students', async () => {
    await authorTest({ isDraft: true });

    expect(await listTests(student)).toEqual([]);
    expect(await getNotificationTitles(server, student)).toEqual([]);
  });

  test('reach students once published', async () => {
    await putTest(await authorTest({ isDraft: true }), { isDraft: false }).expect(200);

    expect(await getNotificationTitles(server, student)).toEqual([
      expect.stringContaining('Mock 1'),
    ]);
  });

  test('cannot be published after their closing time', async () => {
    const draft = await authorTest({ isDraft: true });
    server.clock.advance(DAY_MS);

    await putTest(draft, { isDraft: false }).expect(400);
  });
});

describe('editing', () => {
  test('reorders questions before any attempt', async () => {
    const exam = await authorTest();

    await putTest(exam, { questions: [THIRD, FIRST] }).expect(200);

    const { questions } = await startAttempt(student, exam);
    expect(questions.map(({ text }) => text)).toEqual([THIRD.text, FIRST.text]);
  });

  test('refuses an edit of an older revision', async () => {
    const exam = await authorTest();
    await putTest(exam, { title: 'First edit' }).expect(200);

    const { body } = await putTest(exam, { title: 'Second edit' }).expect(409);

    expect(body.code).toBe('test_changed');
  });

  test('accepts a retry of an edit that was already stored', async () => {
    const exam = await authorTest();
    await putTest(exam, { title: 'Edited' }).expect(200);

    await putTest(exam, { title: 'Edited' }).expect(200);
  });

  test('does not reopen a test whose key is released', async () => {
    const exam = await authorTest();
    server.clock.advance(DAY_MS);

    await putTest(exam, { closesAt: getTimeFromNow(HOUR_MS) }).expect(409);
  });
});

describe('once an attempt exists', () => {
  let exam;
  beforeEach(async () => {
    exam = await authorTest();
    await takeTest(student, exam, [0, 1, 0]);
  });

  test.each([
    ['adding a question', { questions: [...QUESTIONS, FIRST] }],
    ['removing a question', { questions: [FIRST, SECOND] }],
    ['reordering questions', { questions: [SECOND, FIRST, THIRD] }],
    ['unpublishing', { isDraft: true }],
    ['moving the opening time', { opensAt: '2020-01-01T00:00:00Z' }],
  ])('refuses %s', async (_description, changes) => {
    const { body } = await putTest(exam, changes).expect(409);

    expect(body.code).toBe('test_locked');
  });

  test('refuses deletion', async () => {
    await teacher.api.delete(`/tests/${exam.id}`).expect(409);
  });

  test('re-scores after a change of key', async () => {
    await putTest(exam, { questions: [FIRST, SECOND, { ...THIRD, correctIndex: 0 }] }).expect(200);

    expect(await getResult(student, exam)).toMatchObject({ score: 12 });
  });

  test('audits a change of marks', async () => {
    await putTest(exam, { questions: [FIRST, { ...SECOND, marks: 5 }, THIRD] }).expect(200);

    const summaries = await server.db.findValues(
      sql`select summary from audit_entries where actor_id = ${teacher.id}`,
    );
    expect(summaries).toEqual(['The answer or marks of question 2 changed in “Mock 1”.']);
  });

  test('keeps a dropped question dropped', async () => {
    await teacher.api.patch(`/tests/${exam.id}/questions/2`).send({ isDropped: true }).expect(200);

    const { body } = await putTest(await getSource(exam), { title: 'Renamed' }).expect(200);

    expect(body.questions[2].isDropped).toBe(true);
  });
});

describe('pictures', () => {
  let imageUrl, exam;
  beforeEach(async () => {
    imageUrl = await uploadImage(teacher);
    exam = await authorTest({ questions: [{ ...FIRST, imageUrl }] });
  });

  test('are hidden from a student until their attempt starts', async () => {
    await student.api.get(imageUrl).expect(404);
    await startAttempt(student, exam);

    await student.api.get(imageUrl).expect(200);
  });

  test('must be the author’s own uploads', async () => {
    const questions = [{ ...FIRST, imageUrl: await uploadImage(student) }];

    await putTest(exam, { questions }).expect(400);
  });

  test('stay with a copy after the original is deleted', async () => {
    const other = await createBatchWithMembers(server);
    const admin = await createUser(server, 'admin');
    await admin.api.post(`/tests/${exam.id}/copy`).send({ batchId: other.batch.id }).expect(201);

    await teacher.api.delete(`/tests/${exam.id}`).expect(204);

    await other.teacher.api.get(imageUrl).expect(200);
  });
});

describe('copying', () => {
  const postCopy = (exam, batchId) => teacher.api.post(`/tests/${exam.id}/copy`).send({ batchId });

  test('makes a draft that opens in the future', async () => {
    const { body } = await postCopy(await authorTest(), batch.id).expect(201);

    expect(body).toMatchObject({ status: 'draft', questions: QUESTIONS });
    expect(Date.parse(body.opensAt)).toBeGreaterThan(server.clock.now().getTime());
  });

  test('refuses a batch that the teacher does not teach', async () => {
    const other = await createBatchWithMembers(server);

    await postCopy(await authorTest(), other.batch.id).expect(404);
  });
});

test('lists the topics of the batch', async () => {
  await authorTest();

  const { body } = await teacher.api.get(`/batches/${batch.id}/topics`).expect(200);

  expect(body.items).toEqual(['Mechanics', 'Optics']);
});

test('previews formulae for staff only', async () => {
  await student.api
    .post('/formulae/preview')
    .send({ texts: ['$x$'] })
    .expect(403);
});

test.each([
  ['a student of the batch', () => student, 403],
  ['their parent', () => createLinkedParent(server, student), 404],
  ['another teacher', () => createUser(server, 'teacher'), 404],
])('refuses every authoring route to %s', async (_description, getUser, status) => {
  const exam = await authorTest();
  const user = await getUser();

  await postTest(buildInput(), user).expect(status);
  await user.api.get(`/batches/${batch.id}/topics`).expect(status);
  await user.api.get(`/tests/${exam.id}/source`).expect(status);
  await user.api.put(`/tests/${exam.id}`).send(exam).expect(status);
  await user.api.post(`/tests/${exam.id}/copy`).send({ batchId: batch.id }).expect(status);
  await user.api.delete(`/tests/${exam.id}`).expect(status);
});
