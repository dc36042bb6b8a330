import { addMilliseconds, DAY_MS, HOUR_MS } from '@frontbench/rules/dates';
import { sql } from '../../db/index.js';
import { syncTest } from '../../services/exams/settlement.js';
import { ANSWERS_SCORING, createBatchWithTest, takeTest } from '../support/exams.js';
import { createLinkedParent } from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let teacher, student, parent, exam;

/** Runs the due jobs, then returns the notifications of `user`, oldest first. */
async function listAlerts(user) {
  await server.runJobs();
  return server.db.findAll(sql`
    select title, body, target from notifications where user_id = ${user.id} order by created_at`);
}

beforeEach(async () => {
  const opensAt = addMilliseconds(server.clock.now(), HOUR_MS);
  ({ teacher, student, exam } = await createBatchWithTest(server, { opensAt }));
  parent = await createLinkedParent(server, student);
});

test('nothing is sent before the test opens', async () => {
  expect(await listAlerts(student)).toEqual([]);
});

test('an opening that was missed during downtime is not announced after the close', async () => {
  server.clock.advance(3 * HOUR_MS);
  expect(await listAlerts(student)).toEqual([]);
});

describe('once the test is open', () => {
  beforeEach(async () => {
    server.clock.advance(HOUR_MS);
    await server.runJobs();
    await takeTest(student, exam, ANSWERS_SCORING[7]);
  });

  test('the student is told once, however often the test is saved', async () => {
    await syncTest(server.context, exam.id);
    expect(await listAlerts(student)).toMatchObject([
      { title: 'Test open: Weekly mock', target: { type: 'test', id: exam.id } },
    ]);
  });

  test('the parent’s alert leads to the child’s performance', async () => {
    const target = { type: 'performance', id: student.id };
    expect(await listAlerts(parent)).toMatchObject([{ target }]);
  });

  test('ranks are announced to the student at the close', async () => {
    server.clock.advance(HOUR_MS);
    expect((await listAlerts(student)).at(-1).target).toEqual({ type: 'testResult', id: exam.id });
  });

  test('the parent gets the child’s score and rank', async () => {
    server.clock.advance(HOUR_MS);
    expect((await listAlerts(parent)).at(-1).body).toBe('7 / 12 · Rank 1 of 1');
  });

  test('ranks are not announced days after the close', async () => {
    server.clock.advance(2 * DAY_MS);
    expect(await listAlerts(student)).toHaveLength(1);
  });

  test('a corrected key is announced without the new answer', async () => {
    await teacher.api.patch(`/tests/${exam.id}/questions/2`).send({ correctIndex: 0 }).expect(200);
    expect((await listAlerts(student)).at(-1).body).toBe(
      'Your teacher corrected question 3, and every attempt was scored again.',
    );
  });
});
