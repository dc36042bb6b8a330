import { HOUR_MS, MINUTE_MS } from '@frontbench/rules/dates';
import { sql } from '../../db/index.js';
import {
  ANSWERS_SCORING,
  createBatchWithTest,
  createParticipant,
  getResult,
  saveAnswers,
  startAttempt,
  submitAnswers,
} from '../support/exams.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let teacher, student, classmate, exam, attempt;

const submitLateAnswers = () => submitAnswers(student, attempt, ANSWERS_SCORING[12]).expect(200);
const sendDecision = (status) =>
  teacher.api.post(`/tests/${exam.id}/attempts/${attempt.id}/late-decision`).send({ status });
const listLateArrivals = async () =>
  (await teacher.api.get(`/tests/${exam.id}/attempts?isLate=true`)).body.items;

// The student saved answers worth 4 and went offline. The test closed five minutes ago.
beforeEach(async () => {
  ({ teacher, student, exam } = await createBatchWithTest(server));
  classmate = await createParticipant(server, exam, 'Kabir Khan', ANSWERS_SCORING[8]);
  attempt = await startAttempt(student, exam);
  await saveAnswers(student, attempt, ANSWERS_SCORING[4]).expect(200);
  server.clock.advance(2 * HOUR_MS + 5 * MINUTE_MS);
  await server.runJobs();
});

describe('before the result is seen or the key is out', () => {
  test('late answers replace the server’s closing, dated at the deadline', async () => {
    const { body } = await submitLateAnswers();
    expect(body).toMatchObject({ score: 12, submittedAt: attempt.deadline });
  });

  test('everyone is ranked again', async () => {
    await submitLateAnswers();
    expect(await getResult(classmate, exam)).toMatchObject({ rank: 2, percentile: 0 });
  });

  test('the teacher sees when the answers arrived', async () => {
    await submitLateAnswers();
    const [{ lateArrivedAt, deadline }] = await listLateArrivals();
    expect(Math.round((new Date(lateArrivedAt) - new Date(deadline)) / MINUTE_MS)).toBe(95);
  });

  test('a second late submission changes nothing', async () => {
    await submitAnswers(student, attempt, ANSWERS_SCORING[7]).expect(200);
    expect((await submitLateAnswers()).body.score).toBe(7);
  });

  test('the test list withholds the score', async () => {
    const { body } = await student.api.get(`/batches/${exam.batchId}/tests`);
    expect(body.items[0].attempt).toMatchObject({ score: null, rank: null });
  });
});

test.each([
  ['the student saw their result', () => getResult(student, exam)],
  ['the student saw Performance', () => student.api.get(`/students/${student.id}/performance`)],
  ['the teacher released the key', () => teacher.api.post(`/tests/${exam.id}/release-key`)],
  ['the key came out by itself', () => server.clock.advance(30 * MINUTE_MS)],
])('late answers wait for the teacher after %s', async (_, discloseAnswers) => {
  await discloseAnswers();
  expect((await submitLateAnswers()).body).toMatchObject({ score: 4, lateStatus: 'pending' });
});

test('a device that reconnects with nothing new is not a late arrival', async () => {
  await submitAnswers(student, attempt, ANSWERS_SCORING[4]).expect(200);
  expect(await listLateArrivals()).toEqual([]);
});

describe('when another device has submitted since the deadline', () => {
  const submitOfflineAnswers = () =>
    submitAnswers(student, attempt, [0, null, 2], [0, 0, 9000]).expect(200);

  test.each([
    ['nothing new', 4],
    ['late answers of its own', 8],
  ])('with %s, offline answers wait for the teacher', async (_, score) => {
    await submitAnswers(student, attempt, ANSWERS_SCORING[score]).expect(200);
    await submitOfflineAnswers();
    expect(await listLateArrivals()).toMatchObject([{ score, lateScore: score + 4 }]);
  });

  test('repeating declined answers does not ask the teacher again', async () => {
    await submitAnswers(student, attempt, ANSWERS_SCORING[4]).expect(200);
    await submitOfflineAnswers();
    await sendDecision('declined').expect(204);
    expect((await submitOfflineAnswers()).body.lateStatus).toBe('declined');
  });
});

describe('with answers waiting', () => {
  beforeEach(async () => {
    await getResult(student, exam);
    await submitLateAnswers();
  });

  test('the teacher sees what they would score', async () => {
    expect(await listLateArrivals()).toMatchObject([{ score: 4, lateScore: 12 }]);
  });

  test('accepting re-scores and re-ranks', async () => {
    await sendDecision('accepted').expect(204);
    expect(await getResult(student, exam)).toMatchObject({ score: 12, rank: 1 });
  });

  test('declining keeps the score', async () => {
    await sendDecision('declined').expect(204);
    expect(await getResult(student, exam)).toMatchObject({ score: 4, lateStatus: 'declined' });
  });

  test('a second decision is refused', async () => {
    await sendDecision('declined').expect(204);
    await sendDecision('accepted').expect(409);
  });

  test('a decision is audited', async () => {
    await sendDecision('accepted').expect(204);
    const summaries = await server.db.findValues(
      sql`select summary from audit_entries where subject_user_id = ${student.id}`,
    );
    expect(summaries).toEqual([expect.stringContaining('The score was 4 and is 12')]);
  });
});
