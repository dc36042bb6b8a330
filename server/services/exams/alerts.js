import { DAY_MS, formatDateTime } from '@frontbench/rules/dates';
import { formatScore } from '@frontbench/rules/scoring';
import { formatCount, joinDetails } from '@frontbench/rules/text';
import { sql } from '../../db/index.js';
import { getInstitute } from '../institute.js';
import {
  notifyBatchStudents,
  notifyBatchTeachers,
  notifyEach,
  notifyUsers,
} from '../notifications/notify.js';
import { TEST_COLUMNS } from './tests.js';

function findPublishedTest({ db }, testId) {
  return db.findOne(
    sql`select ${TEST_COLUMNS} from tests where id = ${testId} and published_at is not null`,
  );
}

/** One row per active parent link into the test's batch, with the child's result, if any. */
function listParentLinks({ db }, test) {
  return db.findAll(sql`
    select parent_id, users.id as student_id, users.name as student_name, score, rank
    from batch_students join parent_links using (student_id)
    join users on users.id = student_id
    left join attempts on attempts.student_id = users.id and test_id = ${test.id}
    where batch_id = ${test.batchId} and status = 'active'`);
}

function buildParentAlert({ parentId, studentId }, eventKey, title, body) {
  return {
    userId: parentId,
    subjectUserId: studentId,
    eventKey: `${eventKey}:${studentId}`,
    kind: 'tests',
    title,
    body,
    target: { type: 'performance', id: studentId },
  };
}

function buildTestAlert(test, eventKey, title, body) {
  return { eventKey, kind: 'tests', title, body, target: { type: 'test', id: test.id } };
}

/** Sends nothing for a test that has closed since, as after downtime. */
export async function announceTestOpening(context, { testId }) {
  const test = await findPublishedTest(context, testId);
  if (!test || test.closesAt <= context.clock.now()) return;

  const { timeZone } = await getInstitute(context);
  const eventKey = `test-opened:${testId}:${test.opensAt.getTime()}`;
  const body = joinDetails(
    formatCount(test.questionCount, 'question'),
    `${test.durationMin} min`,
    `Closes ${formatDateTime(test.closesAt, timeZone)}`,
  );
  const alert = buildTestAlert(test, eventKey, `Test open: ${test.title}`, body);
  await notifyBatchStudents(context, test.batchId, alert);

  const parentAlerts = (await listParentLinks(context, test)).map((link) =>
    buildParentAlert(link, eventKey, `Test open for ${link.studentName}: ${test.title}`, body),
  );
  await notifyEach(context, parentAlerts);
}

// The text holds no score: seeing one would stop a late submission from counting by itself.
async function notifyParticipants(context, test, alert) {
  const studentIds = await context.db.findValues(sql`
    select student_id from attempts join batch_students using (student_id)
    where test_id = ${test.id} and batch_id = ${test.batchId} and submitted_at is not null`);
  const target = { type: 'testResult', id: test.id };
  await notifyEach(
    context,
    studentIds.map((userId) => ({ ...alert, target, userId })),
  );
}

export async function announceRanks(context, { testId }) {
  const test = await findPublishedTest(context, testId);
  if (!test?.rankedCount || context.clock.now() - test.closesAt > DAY_MS) return;

  const eventKey = `test-ranked:${testId}:${test.closesAt.getTime()}`;
  const body = `${formatCount(test.rankedCount, 'student')} took this test.`;
  const alert = buildTestAlert(test, eventKey, `Ranks are out: ${test.title}`, body);
  await notifyParticipants(context, test, alert);
  await notifyBatchTeachers(context, test.batchId, alert);

  const rankedLinks = (await listParentLinks(context, test)).filter(({ rank }) => rank !== null);
  const parentAlerts = rankedLinks.map((link) => {
    const result = joinDetails(
      formatScore({ score: link.score, maxScore: test.maxScore }),
      `Rank ${link.rank} of ${test.rankedCount}`,
    );
    return buildParentAlert(link, eventKey, `${link.studentName}’s result: ${test.title}`, result);
  });
  await notifyEach(context, parentAlerts);
}

/** Does not say what changed, since the key may not be released yet. */
export function announceRescoring(context, test, position) {
  const alert = buildTestAlert(
    test,
    `test-rescored:${test.version}`,
    `Scores updated: ${test.title}`,
    `Your teacher corrected question ${position + 1}, and every attempt was scored again.`,
  );
  return notifyParticipants(context, test, alert);
}

export function announceLateSubmission(context, test, student) {
  const alert = buildTestAlert(
    test,
    `test-late:${test.id}:${student.id}`,
    `Late answers: ${test.title}`,
    `${student.name}’s answers arrived after the deadline. Choose whether they count.`,
  );
  return notifyBatchTeachers(context, test.batchId, { ...alert, subjectUserId: student.id });
}

export function announceLateDecision(context, test, studentId, status) {
  return notifyUsers(context, [studentId], {
    eventKey: `test-late-decision:${test.id}`,
    kind: 'tests',
    title: `Late answers ${status}: ${test.title}`,
    body: status === 'accepted' ? 'Your result now includes them.' : 'Your result is unchanged.',
    target: { type: 'testResult', id: test.id },
  });
}
