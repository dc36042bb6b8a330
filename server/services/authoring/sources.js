import { getTestStatus, isKeyReleased } from '@frontbench/rules/tests';
import { sql } from '../../db/index.js';
import { NotFoundError } from '../../errors.js';
import { assertBatchTeacher } from '../access/index.js';
import { getPaper } from '../exams/papers.js';
import { getManagedTest, lockTest, TEST_COLUMNS } from '../exams/tests.js';

const MAX_SUGGESTED_TOPICS = 200;

async function loadTestSource(context, testId) {
  const test = await context.db.findOne(sql`
    select ${TEST_COLUMNS}, revision,
      exists (select from attempts where test_id = tests.id) as has_attempts
    from tests where id = ${testId}`);
  if (!test) throw new NotFoundError('This test is no longer available.');
  const { questions } = await getPaper(context, test);
  const now = context.clock.now();
  const status = getTestStatus(test, now);
  return {
    ...test,
    status,
    isKeyReleased: status === 'closed' && isKeyReleased(test, now),
    questions,
  };
}

/** The test as its authors see it, with its questions and key. */
export async function getTestSource(context, user, testId) {
  await getManagedTest(context, user, testId);
  return loadTestSource(context, testId);
}

/** Like getTestSource. No attempt can start until the transaction ends. */
export async function lockTestSource(transaction, user, testId) {
  await getManagedTest(transaction, user, testId);
  await lockTest(transaction, testId);
  return loadTestSource(transaction, testId);
}

/** The batch's topics, most recently used first, so that authors spell each one the same way. */
export async function listTopics(context, user, batchId) {
  await assertBatchTeacher(context, user, batchId);
  // OFFSET 0 keeps this a look-up per test, instead of a scan of every batch's questions.
  const items = await context.db.findValues(sql`
    select topic
    from tests, lateral (select topic from questions where test_id = tests.id offset 0) as questions
    where batch_id = ${batchId} and topic <> ''
    group by topic order by max(created_at) desc, topic limit ${MAX_SUGGESTED_TOPICS}`);
  return { items, nextCursor: null };
}
