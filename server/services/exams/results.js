import { getKeyReleaseTime, isKeyReleased } from '@frontbench/rules/tests';
import { sql } from '../../db/index.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../errors.js';
import { assertRole } from '../access/index.js';
import { findAttempt, findSettledAttempt } from './attempts.js';
import { selectGroupComparisons } from './comparison.js';
import { getPaper } from './papers.js';
import { markResultsSeen } from './performance.js';
import { getVisibleTest } from './tests.js';

export async function getResult(context, user, testId) {
  const test = await getVisibleTest(context, user, testId);
  assertRole(user, 'student');
  const attempt = await findSettledAttempt(context, user.id, test);
  if (!attempt) throw new NotFoundError('You did not take this test.');
  if (!attempt.submittedAt) {
    throw new ConflictError('Submit the test to see your result.', 'attempt_running');
  }
  if (attempt.isClosedByServer) await markResultsSeen(context, user.id, [testId]);

  const { rankedCount, groups } = await context.db.findOne(
    sql`
      select ranked_count, ${selectGroupComparisons(user.id)} as groups
      from tests where id = ${testId}`,
    'getResultComparisons',
  );
  const { score, rank, percentile, submittedAt, isClosedByServer, lateStatus } = attempt;
  return {
    testId,
    title: test.title,
    score,
    maxScore: test.maxScore,
    rank,
    rankedCount,
    percentile,
    groups,
    isProvisional: rank === null,
    submittedAt,
    isClosedByServer,
    lateStatus,
    closesAt: test.closesAt,
    keyReleaseAt: getKeyReleaseTime(test),
    isKeyReleased: isKeyReleased(test, context.clock.now()),
  };
}

/** The paper with its key and the student's answers. A student who missed the test sees it too. */
export async function getReview(context, user, testId) {
  const test = await getVisibleTest(context, user, testId);
  if (!isKeyReleased(test, context.clock.now())) {
    throw new ForbiddenError('The answers are not out yet.', 'key_not_released');
  }
  const attempt = await findAttempt(context, user.id, testId);
  const { questions, ...formulae } = await getPaper(context, test);
  const items = questions.map((question, index) => ({
    ...question,
    answer: attempt?.answers[index] ?? null,
  }));
  return { title: test.title, items, nextCursor: null, ...formulae };
}
