import { isStaff } from '@frontbench/rules/roles';
import { empty, sql } from '../../db/index.js';
import { NotFoundError } from '../../errors.js';
import { assertMemberTeaches, selectVisibleBatchIds } from '../access/index.js';

export const TEST_COLUMNS = sql`
  tests.id, tests.batch_id, tests.title, opens_at, closes_at, duration_min, published_at,
  key_released_at, version, question_count, max_score, ranked_at, ranked_count`;

/** A condition on `tests`: members of the batch see a published test, and its staff see drafts. */
export function isTestVisibleTo(user) {
  return sql`tests.batch_id in (${selectVisibleBatchIds(user)})
    ${isStaff(user) ? empty : sql`and published_at is not null`}`;
}

export async function getVisibleTest({ db }, user, testId) {
  const test = await db.findOne(
    sql`select ${TEST_COLUMNS} from tests where id = ${testId} and ${isTestVisibleTo(user)}`,
    `getVisibleTest:${user.role}`,
  );
  if (!test) throw new NotFoundError('This test is no longer available.');
  return test;
}

/** Passes for the teachers of the test's batch and admins. */
export async function getManagedTest(context, user, testId) {
  const test = await getVisibleTest(context, user, testId);
  assertMemberTeaches(user);
  return test;
}

/**
 * Returns the test, or undefined, and blocks its starts and submits until the transaction ends.
 * To avoid deadlocks, lock a test before any of its attempts.
 */
export function lockTest({ db }, testId) {
  return db.findOne(sql`select ${TEST_COLUMNS} from tests where id = ${testId} for update`);
}
