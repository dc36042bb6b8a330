import { getTestStatus, OPTION_LETTERS } from '@frontbench/rules/tests';
import { sql, withTransaction } from '../../db/index.js';
import { ConflictError, NotFoundError, ValidationError } from '../../errors.js';
import { recordAuditEntry } from '../audit.js';
import { announceRescoring } from './alerts.js';
import { getTestDetail } from './listing.js';
import { getPaper } from './papers.js';
import { syncTest } from './settlement.js';
import { getManagedTest, lockTest } from './tests.js';

/** Calls `applyChange(transaction, test)` on the locked test, and returns its new detail. */
async function changeTest(context, user, testId, applyChange) {
  await getManagedTest(context, user, testId);
  await withTransaction(context, async (transaction) => {
    const test = await lockTest(transaction, testId);
    if (!test) throw new NotFoundError();
    await applyChange(transaction, test);
    await syncTest(transaction, testId);
  });
  return getTestDetail(context, user, testId);
}

/** Ends running attempts with their saved answers and ranks everyone. */
export function closeTest(context, user, testId) {
  return changeTest(context, user, testId, async ({ db, clock }, test) => {
    const now = clock.now();
    if (['draft', 'upcoming'].includes(getTestStatus(test, now))) {
      throw new ConflictError('This test has not opened yet.', 'test_not_open');
    }
    await db.execute(
      sql`update tests set closes_at = least(closes_at, ${now}) where id = ${testId}`,
    );
  });
}

export function releaseKey(context, user, testId) {
  return changeTest(context, user, testId, async ({ db, clock }, test) => {
    const now = clock.now();
    if (getTestStatus(test, now) !== 'closed') {
      throw new ConflictError('Close the test before you release its answers.', 'test_not_closed');
    }
    await db.execute(sql`
      update tests set key_released_at = coalesce(key_released_at, ${now}) where id = ${testId}`);
  });
}

function describeCorrection(question, { correctIndex, isDropped }) {
  const changes = [];
  if (isDropped !== question.isDropped) changes.push(isDropped ? 'was dropped' : 'counts again');
  if (correctIndex !== question.correctIndex) {
    const previousLetter = OPTION_LETTERS[question.correctIndex];
    changes.push(`now has the answer ${OPTION_LETTERS[correctIndex]} instead of ${previousLetter}`);
  }
  return changes.length > 0 ? `Question ${question.position + 1} ${changes.join(' and ')}` : null;
}

/** Changes a question's correct option or drops it, which re-scores and re-ranks every attempt. */
export function correctKey(context, user, testId, position, changes) {
  return changeTest(context, user, testId, async (transaction, test) => {
    const question = (await getPaper(transaction, test)).questions[position];
    if (!question) throw new NotFoundError('This question is not in the test.');
    const corrected = { ...question, ...changes };
    if (corrected.correctIndex >= question.options.length) {
      throw new ValidationError('Choose one of this question’s options.', 'correctIndex');
    }
    const description = describeCorrection(question, corrected);
    if (!description) return;

    await transaction.db.execute(sql`
      update questions
      set correct_index = ${corrected.correctIndex}, is_dropped = ${corrected.isDropped}
      where test_id = ${testId} and position = ${position}`);
    await transaction.db.execute(
      sql`update tests set revision = revision + 1 where id = ${testId}`,
    );
    const summary = `${description} in “${test.title}”.`;
    await recordAuditEntry(transaction, user, { category: 'marks', summary });
    await announceRescoring(transaction, test, position);
  });
}
