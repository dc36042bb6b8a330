import { isStaff } from '@frontbench/rules/roles';
import { getKeyReleaseTime, getTestStatus, isKeyReleased } from '@frontbench/rules/tests';
import { findPage, sql } from '../../db/index.js';
import { assertBatchMember } from '../access/index.js';
import { findSettledAttempt, serializeAttempt } from './attempts.js';
import { getVisibleTest, isTestVisibleTo, TEST_COLUMNS } from './tests.js';

function serializeTest({ version, ...test }, now) {
  return {
    ...test,
    status: getTestStatus(test, now),
    keyReleaseAt: getKeyReleaseTime(test),
    isKeyReleased: isKeyReleased(test, now),
  };
}

async function attachOwnAttempts({ db }, user, tests) {
  const attempts = await db.findAll(sql`
    select test_id, deadline, submitted_at, score, rank, is_closed_by_server, is_result_seen
    from attempts where student_id = ${user.id} and test_id = any(${tests.map(({ id }) => id)})`);
  return tests.map((test) => {
    const attempt = attempts.find(({ testId }) => testId === test.id);
    return { ...test, attempt: attempt ? serializeAttempt(attempt) : null };
  });
}

export async function listTests(context, user, batchId, { period, ...page }) {
  await assertBatchMember(context, user, batchId);
  const now = context.clock.now();
  const isCurrent = sql`(published_at is null or closes_at > ${now})`;
  const periodFilters = { all: sql`true`, current: isCurrent, finished: sql`not ${isCurrent}` };
  const { items, nextCursor } = await findPage(
    context.db,
    sql`select ${TEST_COLUMNS} from tests
      where batch_id = ${batchId} and ${isTestVisibleTo(user)} and ${periodFilters[period]}`,
    { ...page, orderBy: ['closes_at', 'id'], descending: period !== 'current' },
  );
  const tests = items.map((test) => serializeTest(test, now));
  return {
    items: isStaff(user) ? tests : await attachOwnAttempts(context, user, tests),
    nextCursor,
  };
}

export async function getTestDetail(context, user, testId) {
  const test = await getVisibleTest(context, user, testId);
  const attempt = await findSettledAttempt(context, user.id, test);
  const markingScheme = await context.db.findAll(sql`
    select marks, negative_marks, count(*) as question_count from questions
    where test_id = ${testId} and not is_dropped
    group by marks, negative_marks order by min(position)`);
  const serverTime = context.clock.now();
  return {
    ...serializeTest(test, serverTime),
    markingScheme,
    attempt: attempt ? serializeAttempt(attempt) : null,
    serverTime,
  };
}
