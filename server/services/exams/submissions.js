import { mergeAnswerSheets } from '@frontbench/rules/attempts';
import { SECOND_MS } from '@frontbench/rules/dates';
import { computeScore, formatMarks } from '@frontbench/rules/scoring';
import { isKeyReleased } from '@frontbench/rules/tests';
import { isEqual } from 'es-toolkit/predicate';
import { sql, withTransaction } from '../../db/index.js';
import { ConflictError, NotFoundError } from '../../errors.js';
import { recordAuditEntry } from '../audit.js';
import { enqueueJob } from '../jobQueue.js';
import { announceLateDecision, announceLateSubmission } from './alerts.js';
import {
  assertAnswersFit,
  ATTEMPT_COLUMNS,
  findSettledAttempt,
  serializeAttempt,
} from './attempts.js';
import { getPaper } from './papers.js';
import { settleTest } from './settlement.js';
import { getManagedTest, isTestVisibleTo, lockTest } from './tests.js';

// A device that submits as its timer ends is a little late by the server's clock.
const TRANSIT_ALLOWANCE_MS = 10 * SECOND_MS;

/** The shared lock on the test keeps its key and closing time fixed until the score is stored. */
async function lockOwnAttempt({ db }, user, attemptId) {
  const test = await db.findOne(
    sql`
      select id, batch_id, title, closes_at, key_released_at, version from tests
      where id = (select test_id from attempts where id = ${attemptId} and student_id = ${user.id})
        and ${isTestVisibleTo(user)}
      for share`,
    `lockAttemptTest:${user.role}`,
  );
  if (!test) throw new NotFoundError();
  const attempt = await db.findOne(
    sql`select ${ATTEMPT_COLUMNS} from attempts where id = ${attemptId} for update`,
    'lockAttempt',
  );
  return { test, attempt };
}

const isSubmittedByDevice = (attempt) => attempt.submittedAt !== null && !attempt.isClosedByServer;

/** Without `answerTimesMs`, the submitted answers replace all of the saved ones. */
function buildSubmittedSheet(attempt, input) {
  if (input.answerTimesMs) return mergeAnswerSheets(attempt, input);
  return { answers: input.answers, answerTimesMs: attempt.answerTimesMs };
}

/** True if another device submitted after the timer ended, while this one held later answers. */
function hasUndeliveredAnswers(attempt, input) {
  const hasReachedTeacher = ['pending', 'declined'].includes(attempt.lateStatus);
  if (!input.answerTimesMs || hasReachedTeacher || attempt.submittedAt < attempt.deadline) {
    return false;
  }
  return !isEqual(mergeAnswerSheets(attempt, input).answers, attempt.answers);
}

/** Returns null if no answer is late, accepted if late ones count, and pending for the teacher. */
function getLateStatus(test, attempt, answers, now) {
  if (isEqual(answers, attempt.answers)) return null;
  const mayKnowAnswers =
    attempt.isResultSeen || isSubmittedByDevice(attempt) || isKeyReleased(test, now);
  if (mayKnowAnswers) return 'pending';
  return now - attempt.deadline > TRANSIT_ALLOWANCE_MS ? 'accepted' : null;
}

async function storeSubmission(context, user, { test, attempt }, input) {
  const { questions } = await getPaper(context, test);
  assertAnswersFit(questions, input.answers);
  const sheet = buildSubmittedSheet(attempt, input);
  const now = context.clock.now();
  const lateStatus = getLateStatus(test, attempt, sheet.answers, now);
  const isPending = lateStatus === 'pending';
  const { answers, answerTimesMs } = isPending ? attempt : sheet;
  const score = computeScore(questions, answers);

  if (isPending) await announceLateSubmission(context, test, user);
  return context.db.findOne(
    sql`
      update attempts set answers = ${answers}, answer_times_ms = ${answerTimesMs}, score = ${score},
        rank = ${score === attempt.score ? attempt.rank : null},
        submitted_at = least(${now}, deadline), is_closed_by_server = false,
        late_status = ${lateStatus}, late_arrived_at = ${lateStatus && now},
        late_answers = ${isPending ? sheet.answers : null}
      where id = ${attempt.id}
      returning ${ATTEMPT_COLUMNS}`,
    'storeSubmission',
  );
}

/** The first submission wins. Repeating it returns the same attempt. */
export async function submitAttempt(context, user, attemptId, input) {
  const { test, attempt, isRankDue } = await withTransaction(context, async (transaction) => {
    const locked = await lockOwnAttempt(transaction, user, attemptId);
    if (isSubmittedByDevice(locked.attempt) && !hasUndeliveredAnswers(locked.attempt, input)) {
      return locked;
    }

    const stored = await storeSubmission(transaction, user, locked, input);
    const isUnranked = stored.rank === null && locked.test.closesAt <= context.clock.now();
    // The job ranks the test if this process ends between the commit and the call below.
    if (isUnranked) await enqueueJob(transaction, 'settleTest', { testId: locked.test.id });
    return { test: locked.test, attempt: stored, isRankDue: isUnranked };
  });
  return serializeAttempt(isRankDue ? await findSettledAttempt(context, user.id, test) : attempt);
}

async function applyLateAnswers(context, test, attempt) {
  const { questions } = await getPaper(context, test);
  const score = computeScore(questions, attempt.lateAnswers);
  await context.db.execute(sql`
    update attempts set answers = late_answers, score = ${score}, rank = null
    where id = ${attempt.id}`);
  await settleTest(context, { testId: test.id });
  return score;
}

export async function decideLateSubmission(context, user, testId, attemptId, { status }) {
  await getManagedTest(context, user, testId);
  await withTransaction(context, async (transaction) => {
    const test = await lockTest(transaction, testId);
    const attempt = await transaction.db.findOne(sql`
      update attempts set late_status = ${status}
      where id = ${attemptId} and test_id = ${testId} and late_status = 'pending'
      returning id, student_id, score, to_json(late_answers) as late_answers`);
    if (!attempt) throw new ConflictError('These answers are no longer waiting for a decision.');

    const score =
      status === 'accepted' ? await applyLateAnswers(transaction, test, attempt) : attempt.score;
    await recordAuditEntry(transaction, user, {
      category: 'marks',
      subjectUserId: attempt.studentId,
      summary: `Late answers to “${test.title}” were ${status}. The score was ${formatMarks(attempt.score)} and is ${formatMarks(score)}.`,
    });
    await announceLateDecision(transaction, test, attempt.studentId, status);
  });
}
