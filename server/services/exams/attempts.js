import { findAnswersProblem } from '@frontbench/rules/attempts';
import { getTestStatus } from '@frontbench/rules/tests';
import { sql } from '../../db/index.js';
import { ConflictError, NotFoundError, ValidationError } from '../../errors.js';
import { assertRole } from '../access/index.js';
import { getPaper, omitKey } from './papers.js';
import { selectDeadline, settleTest } from './settlement.js';
import { getVisibleTest } from './tests.js';

export const ATTEMPT_COLUMNS = sql`
  attempts.id, test_id, attempts.student_id, to_json(answers) as answers,
  to_json(answer_times_ms) as answer_times_ms, attempts.revision, started_at, deadline,
  submitted_at, score, rank, percentile, is_closed_by_server, is_result_seen, late_status`;

const START_REFUSALS = {
  upcoming: ['This test has not opened yet.', 'test_not_open'],
  open: ['Your teacher has just changed this test. Start it again.', 'test_changed'],
  closed: ['This test has closed.', 'test_closed'],
};

export function findAttempt({ db }, studentId, testId) {
  return db.findOne(
    sql`select ${ATTEMPT_COLUMNS} from attempts
      where student_id = ${studentId} and test_id = ${testId}`,
    'findAttempt',
  );
}

/** Like findAttempt, but closes and ranks first if that is due and its job has not run yet. */
export async function findSettledAttempt(context, studentId, test) {
  const attempt = await findAttempt(context, studentId, test.id);
  if (!attempt) return undefined;
  const now = context.clock.now();
  const isExpired = !attempt.submittedAt && attempt.deadline <= now;
  const isRankDue = attempt.rank === null && test.closesAt <= now;
  if (!isExpired && !isRankDue) return attempt;
  await settleTest(context, { testId: test.id });
  return findAttempt(context, studentId, test.id);
}

/** Withholds the score of an attempt that a late submission can still replace. */
export function serializeAttempt({ isClosedByServer, isResultSeen, ...attempt }) {
  if (!isClosedByServer || isResultSeen) return attempt;
  return { ...attempt, score: null, rank: null, percentile: null };
}

export function assertAnswersFit(questions, answers) {
  const problem = findAnswersProblem(questions, answers);
  if (problem) throw new ValidationError(problem, 'answers');
}

/** Returns undefined if the student has an attempt, or if `test` has changed since it was read. */
function insertAttempt({ db }, studentId, test, now) {
  return db.findOne(
    sql`
      insert into attempts (test_id, student_id, answers, answer_times_ms, started_at, deadline)
      select id, ${studentId}, array_fill(null::smallint, array[question_count]),
        array_fill(0, array[question_count]), ${now}, ${selectDeadline(now)}
      from tests where id = ${test.id} and version = ${test.version} for share
      on conflict (student_id, test_id) do nothing
      returning ${ATTEMPT_COLUMNS}`,
    'insertAttempt',
  );
}

/** Starts the student's only attempt, or resumes it. */
export async function startAttempt(context, user, testId) {
  const test = await getVisibleTest(context, user, testId);
  assertRole(user, 'student');
  const now = context.clock.now();
  const status = getTestStatus(test, now);
  const newAttempt = status === 'open' && (await insertAttempt(context, user.id, test, now));
  const attempt = newAttempt || (await findSettledAttempt(context, user.id, test));
  if (!attempt) throw new ConflictError(...START_REFUSALS[status]);

  return {
    ...serializeAttempt(attempt),
    ...omitKey(await getPaper(context, test)),
    title: test.title,
    serverTime: context.clock.now(),
  };
}

/** Returns `{ deadline }`, or undefined if any precondition of a save fails. */
function updateAnswers({ db }, user, attemptId, { answers, answerTimesMs = null, revision }, now) {
  return db.findOne(
    sql`
      update attempts set answers = input.answers, revision = ${revision},
        answer_times_ms = coalesce(${answerTimesMs}, answer_times_ms)
      from (select ${answers}::smallint[] as answers) as input
      where id = ${attemptId} and student_id = ${user.id}
        and submitted_at is null and deadline > ${now} and revision < ${revision}
        and cardinality(attempts.answers) = cardinality(input.answers)
        and (select true from tests join batch_students using (batch_id)
          where tests.id = test_id and batch_students.student_id = attempts.student_id)
        and (select count(*) from questions
          where questions.test_id = attempts.test_id
            and input.answers[position + 1] >= cardinality(options)) = 0
      returning deadline`,
    'updateAnswers',
  );
}

/**
 * Stores `answers` if `revision` is the highest so far. A stale save changes nothing, and its reply
 * holds the saved answers, so that the device can merge its own into them.
 */
export async function saveAnswers(context, user, attemptId, input) {
  const serverTime = context.clock.now();
  // The busiest write of an exam takes one statement. Only a refusal pays for finding its reason.
  const saved = await updateAnswers(context, user, attemptId, input, serverTime);
  if (saved) return { revision: input.revision, deadline: saved.deadline, serverTime };

  const attempt = await context.db.findOne(sql`
    select ${ATTEMPT_COLUMNS} from attempts where id = ${attemptId} and student_id = ${user.id}`);
  if (!attempt) throw new NotFoundError();
  const test = await getVisibleTest(context, user, attempt.testId);
  const { questions } = await getPaper(context, test);
  assertAnswersFit(questions, input.answers);
  const { answers, answerTimesMs, revision, deadline, submittedAt } = attempt;
  if (submittedAt || deadline <= serverTime) {
    throw new ConflictError('This attempt has ended.', 'attempt_ended');
  }
  return { isStale: true, answers, answerTimesMs, revision, deadline, serverTime };
}
