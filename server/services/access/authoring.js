import { isStaff } from '@frontbench/rules/roles';
import { isKeyReleased } from '@frontbench/rules/tests';
import { sql } from '../../db/index.js';
import { isTestVisibleTo } from '../exams/tests.js';

/** A student sees a question's picture once they have started the test or its key is released. */
async function canReadTestPicture({ db, clock }, user, testId) {
  const test = await db.findOne(sql`
    select closes_at, key_released_at,
      exists (select from attempts where test_id = tests.id and student_id = ${user.id}) as has_attempt
    from tests where id = ${testId} and ${isTestVisibleTo(user)}`);
  if (!test) return false;
  return isStaff(user) || test.hasAttempt || isKeyReleased(test, clock.now());
}

export const attachmentPolicies = { test: canReadTestPicture };
