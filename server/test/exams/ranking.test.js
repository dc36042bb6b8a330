import { HOUR_MS } from '@frontbench/rules/dates';
import { range } from 'es-toolkit/math';
import fc from 'fast-check';
import { sql } from '../../db/index.js';
import { syncTest } from '../../services/exams/settlement.js';
import {
  ANSWERS_SCORING,
  createBatchWithTest,
  createParticipant,
  createTest,
  getResult,
  saveAnswers,
  startAttempt,
  submitAnswers,
  takeTest,
} from '../support/exams.js';
import { createStudentInBatch, insertRows } from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';

const server = setUpTestServer();
let batch, teacher, student, exam;

const closeTest = ({ id } = exam) => teacher.api.post(`/tests/${id}/close`).expect(200);
const correctLastQuestion = (changes) =>
  teacher.api.patch(`/tests/${exam.id}/questions/2`).send(changes);

/** Starts `count` attempts, and returns a function that submits `answers` to all at once. */
async function prepareSubmissions(count, answers) {
  const students = await Promise.all(range(count).map(() => createStudentInBatch(server, batch)));
  const attempts = await Promise.all(students.map((member) => startAttempt(member, exam)));
  return () =>
    students.map((member, index) => submitAnswers(member, attempts[index], answers).expect(200));
}

beforeEach(async () => {
  ({ batch, teacher, student, exam } = await createBatchWithTest(server));
});

describe('for any scores', () => {
  // Quarter marks in a narrow range make ties frequent.
  const scoreLists = fc.array(
    fc.nat(12).map((quarters) => quarters / 4),
    { minLength: 1, maxLength: 30 },
  );

  function checkRankedAttempts(assertAttempt) {
    const property = fc.asyncProperty(scoreLists, async (scores) => {
      const rankedTest = await createTest(server, batch);
      const now = server.clock.now();
      const row = { testId: rankedTest.id, startedAt: now, deadline: now, submittedAt: now };
      await insertRows(
        server,
        'attempts',
        scores.map((score) => ({ ...row, answers: [], score })),
      );
      await server.db.execute(sql`update tests set closes_at = ${now} where id = ${row.testId}`);
      await server.runTask('settleTest', { testId: row.testId });
      const attempts = await server.db.findAll(
        sql`select score, rank, percentile from attempts where test_id = ${row.testId}`,
      );
      attempts.forEach((attempt) => assertAttempt(attempt, scores));
    });
    return fc.assert(property, { numRuns: 40 });
  }

  test('rank is one more than the number of higher scores', () =>
    checkRankedAttempts(({ score, rank }, scores) => {
      expect(rank).toBe(1 + scores.filter((other) => other > score).length);
    }));

  test('percentile is the share of other attempts with a lower score', () =>
    checkRankedAttempts(({ score, percentile }, scores) => {
      const lowerCount = scores.filter((other) => other < score).length;
      expect(percentile).toBe(scores.length === 1 ? 100 : (100 * lowerCount) / (scores.length - 1));
    }));
});

describe('closing', () => {
  test('there is no rank before the close', async () => {
    await takeTest(student, exam, ANSWERS_SCORING[7]);
    expect(await getResult(student, exam)).toMatchObject({
      score: 7,
      rank: null,
      percentile: null,
    });
  });

  test('a single attempt has rank 1 and percentile 100, even before the job has run', async () => {
    await takeTest(student, exam, ANSWERS_SCORING[7]);
    server.clock.advance(2 * HOUR_MS);
    expect(await getResult(student, exam)).toMatchObject({ rank: 1, percentile: 100 });
  });

  test('Close now ranks a running attempt on its saved answers', async () => {
    await saveAnswers(student, await startAttempt(student, exam), ANSWERS_SCORING[8]);
    await closeTest();
    expect(await getResult(student, exam)).toMatchObject({ score: 8, rank: 1 });
  });

  test('Close now tells the devices of running attempts', async () => {
    await startAttempt(student, exam);
    const deadlineEvent = waitForEvent(await connectSocket(server, student), 'attempt:deadline');
    await closeTest();
    expect(await deadlineEvent).toEqual({ testId: exam.id });
  });

  test('closing twice keeps the first closing time', async () => {
    const { body } = await closeTest();
    server.clock.advance(HOUR_MS);
    expect((await closeTest()).body.closesAt).toBe(body.closesAt);
  });

  test('an upcoming test cannot be closed', async () => {
    server.clock.advance(-HOUR_MS);
    await teacher.api.post(`/tests/${exam.id}/close`).expect(409);
  });

  test('submissions that race the close are all scored and ranked', async () => {
    const submitAll = await prepareSubmissions(15, ANSWERS_SCORING[12]);
    await Promise.all([closeTest(), ...submitAll()]);
    const outcomes = await server.db.findAll(
      sql`select distinct score, rank from attempts where test_id = ${exam.id}`,
    );
    expect(outcomes).toEqual([{ score: 12, rank: 1 }]);
  });

  test('reopening withdraws the ranks', async () => {
    await takeTest(student, exam, ANSWERS_SCORING[7]);
    await closeTest();
    await server.db.execute(
      sql`update tests set closes_at = ${exam.closesAt} where id = ${exam.id}`,
    );
    await syncTest(server.context, exam.id);
    expect((await getResult(student, exam)).rank).toBeNull();
  });

  test('an erased student’s attempt still counts in the ranks of others', async () => {
    const classmate = await createParticipant(server, exam, 'Kabir Khan', ANSWERS_SCORING[12]);
    await takeTest(student, exam, ANSWERS_SCORING[7]);
    await server.db.execute(sql`delete from users where id = ${classmate.id}`);
    await closeTest();
    expect(await getResult(student, exam)).toMatchObject({ rank: 2, rankedCount: 2 });
  });
});

describe('correcting the key', () => {
  test('re-scores and re-ranks', async () => {
    await createParticipant(server, exam, 'Kabir Khan', ANSWERS_SCORING[12]);
    await takeTest(student, exam, ANSWERS_SCORING[7]);
    await closeTest();
    await correctLastQuestion({ correctIndex: 0 }).expect(200);
    expect(await getResult(student, exam)).toMatchObject({ score: 12, rank: 1 });
  });

  test('a dropped question leaves both the score and the maximum', async () => {
    await takeTest(student, exam, ANSWERS_SCORING[7]);
    await correctLastQuestion({ isDropped: true }).expect(200);
    expect(await getResult(student, exam)).toMatchObject({ score: 8, maxScore: 8 });
  });

  test('submissions that race the correction all use the new key', async () => {
    const submitAll = await prepareSubmissions(15, ANSWERS_SCORING[7]);
    await Promise.all([correctLastQuestion({ correctIndex: 0 }).expect(200), ...submitAll()]);
    const scores = await server.db.findValues(
      sql`select distinct score from attempts where test_id = ${exam.id}`,
    );
    expect(scores).toEqual([12]);
  });

  test('is audited once, also when the request is repeated', async () => {
    await correctLastQuestion({ correctIndex: 0 }).expect(200);
    await correctLastQuestion({ correctIndex: 0 }).expect(200);
    const summaries = await server.db.findValues(
      sql`select summary from audit_entries where actor_id = ${teacher.id}`,
    );
    expect(summaries).toEqual(['Question 3 now has the answer A instead of C in “Weekly mock”.']);
  });

  test('refuses an option that the question lacks', async () => {
    await correctLastQuestion({ correctIndex: 3 }).expect(400);
  });
});
