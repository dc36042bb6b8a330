import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@frontbench/rules/dates';
import { range } from 'es-toolkit/math';
import { sql } from '../../db/index.js';
import {
  ANSWERS_SCORING,
  createBatchWithTest,
  getResult,
  saveAnswers,
  startAttempt,
  submitAnswers,
  takeTest,
} from '../support/exams.js';
import { signInUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let student, exam;

beforeEach(async () => {
  ({ student, exam } = await createBatchWithTest(server));
});

describe('starting', () => {
  test('the deadline is the start plus the duration', async () => {
    const { startedAt, deadline } = await startAttempt(student, exam);
    expect(new Date(deadline)).toEqual(addMilliseconds(startedAt, 30 * MINUTE_MS));
  });

  test('near the close, the deadline is the closing time', async () => {
    server.clock.advance(110 * MINUTE_MS);
    const { deadline } = await startAttempt(student, exam);
    expect(deadline).toBe(exam.closesAt.toISOString());
  });

  test.each([
    ['before it opens', -HOUR_MS, 'test_not_open'],
    ['after it closes', 3 * HOUR_MS, 'test_closed'],
  ])('a test cannot be started %s', async (_, offsetMs, code) => {
    server.clock.advance(offsetMs);
    const { body } = await student.api.post(`/tests/${exam.id}/attempt`).expect(409);
    expect(body.code).toBe(code);
  });

  test('a second device resumes the same attempt, answers and deadline', async () => {
    const attempt = await startAttempt(student, exam);
    await saveAnswers(student, attempt, ANSWERS_SCORING[4]).expect(200);
    server.clock.advance(5 * MINUTE_MS);
    expect(await startAttempt(await signInUser(server, student), exam)).toMatchObject({
      id: attempt.id,
      deadline: attempt.deadline,
      answers: ANSWERS_SCORING[4],
    });
  });

  test('20 simultaneous starts make one attempt', async () => {
    const attempts = await Promise.all(range(20).map(() => startAttempt(student, exam)));
    expect(new Set(attempts.map(({ id }) => id)).size).toBe(1);
  });
});

describe('saving', () => {
  test('a stale save returns the newer answers instead of overwriting them', async () => {
    const attempt = await startAttempt(student, exam);
    await saveAnswers(student, attempt, ANSWERS_SCORING[12], 2).expect(200);
    const { body } = await saveAnswers(student, attempt, ANSWERS_SCORING[4], 1).expect(200);
    expect(body).toMatchObject({ isStale: true, revision: 2, answers: ANSWERS_SCORING[12] });
  });

  test('among simultaneous saves, the highest revision wins', async () => {
    const attempt = await startAttempt(student, exam);
    await Promise.all([
      saveAnswers(student, attempt, ANSWERS_SCORING[12], 20).expect(200),
      ...range(1, 20).map((revision) =>
        saveAnswers(student, attempt, ANSWERS_SCORING[4], revision),
      ),
    ]);
    expect((await startAttempt(student, exam)).answers).toEqual(ANSWERS_SCORING[12]);
  });

  test('a save after the deadline is refused', async () => {
    const attempt = await startAttempt(student, exam);
    server.clock.advance(30 * MINUTE_MS);
    await saveAnswers(student, attempt, ANSWERS_SCORING[12]).expect(409);
  });

  test('a save after submitting is refused', async () => {
    const attempt = await takeTest(student, exam, ANSWERS_SCORING[4]);
    await saveAnswers(student, attempt, ANSWERS_SCORING[12]).expect(409);
  });
});

describe.each([
  ['a save', saveAnswers],
  ['a submission', submitAnswers],
])('%s is refused with', (_, sendAnswers) => {
  test.each([
    ['too few answers', [0]],
    ['too many answers', [0, 0, 0, 0]],
    ['an option that the question lacks', [0, 0, 3]],
    ['a negative index', [0, 0, -1]],
    ['text', [0, 0, 'A']],
  ])('%s', async (_, answers) => {
    await sendAnswers(student, await startAttempt(student, exam), answers).expect(400);
  });
});

describe('submitting', () => {
  test('two correct answers and one wrong answer score 7', async () => {
    expect((await takeTest(student, exam, [0, 1, 0])).score).toBe(7);
  });

  test('20 simultaneous submissions all return the one that was stored', async () => {
    const attempt = await startAttempt(student, exam);
    const replies = await Promise.all(
      range(20).map((index) => submitAnswers(student, attempt, [0, 1, index % 3]).expect(200)),
    );
    expect(new Set(replies.map(({ text }) => text)).size).toBe(1);
  });

  test('with times, each question keeps its later answer', async () => {
    const attempt = await startAttempt(student, exam);
    await student.api
      .put(`/attempts/${attempt.id}/answers`)
      .send({ answers: [0, 1, 0], answerTimesMs: [5000, 6000, 7000], revision: 1 })
      .expect(200);
    const { body } = await submitAnswers(student, attempt, [null, 0, 2], [0, 1000, 9000]);
    expect(body.answers).toEqual([0, 1, 2]);
  });

  test('times that do not match the answers in number are refused', async () => {
    const attempt = await startAttempt(student, exam);
    await submitAnswers(student, attempt, ANSWERS_SCORING[4], [1000]).expect(400);
  });

  test('a running attempt has no result', async () => {
    await startAttempt(student, exam);
    await student.api.get(`/tests/${exam.id}/result`).expect(409);
  });
});

describe('an abandoned attempt', () => {
  let attempt;

  beforeEach(async () => {
    attempt = await startAttempt(student, exam);
    await saveAnswers(student, attempt, ANSWERS_SCORING[8]).expect(200);
    server.clock.advance(31 * MINUTE_MS);
  });

  test('is closed at its deadline with its last saved answers', async () => {
    await server.runTask('settleAbandonedAttempts');
    const stored = await server.db.findOne(
      sql`select score, submitted_at from attempts where id = ${attempt.id}`,
    );
    expect(stored).toEqual({ score: 8, submittedAt: new Date(attempt.deadline) });
  });

  test('has a result before the job has run', async () => {
    expect(await getResult(student, exam)).toMatchObject({ score: 8, isClosedByServer: true });
  });
});
