import { randomUUID } from 'node:crypto';
import { createGradeSchema } from '@frontbench/rules/assignments';
import { isStaff } from '@frontbench/rules/roles';
import { joinDetails } from '@frontbench/rules/text';
import { sql, withTransaction } from '../../db/index.js';
import { ConflictError } from '../../errors.js';
import { assertBatchTeacher } from '../access/index.js';
import { recordAuditEntry } from '../audit.js';
import { notifyParents, notifyUsers } from '../notifications/notify.js';
import { getSubmission, getSubmissionRecord } from './submissions.js';

/** The ungraded submission that follows this one by name, wrapping around to the first. */
async function findNextUngraded({ db }, submission) {
  const next = await db.findOne(sql`
    select submissions.id as next_submission_id, count(*) over () as remaining_count
    from submissions
    join batch_students using (student_id)
    join users on users.id = student_id
    where assignment_id = ${submission.assignmentId} and batch_id = ${submission.batchId}
      and status = 'submitted' and submissions.id <> ${submission.id}
    order by (name, student_id) < (${submission.studentName}, ${submission.studentId}), name, student_id
    limit 1`);
  return next ?? { nextSubmissionId: null, remainingCount: 0 };
}

/** For staff, also records the version that they were shown and finds the next one to grade. */
export async function viewSubmission(context, user, submissionId) {
  const submission = await getSubmission(context, user, submissionId);
  if (!isStaff(user)) return submission;
  await context.db.execute(sql`
    update submissions set viewed_version = ${submission.version}
    where id = ${submissionId} and coalesce(viewed_version, 0) < ${submission.version}`);
  return { ...submission, ...(await findNextUngraded(context, submission)) };
}

export async function getTaughtSubmission(context, user, submissionId) {
  const submission = await getSubmissionRecord(context, user, submissionId);
  await assertBatchTeacher(context, user, submission.batchId);
  return submission;
}

/**
 * Locks the submission for its teacher, and refuses if it has been replaced since `version`, which
 * defaults to the version that was last viewed.
 */
export async function lockSubmissionVersion(transaction, user, submissionId, version) {
  // An edit of the assignment locks it before its submissions, so the reverse order would deadlock.
  await transaction.db.execute(sql`
    select from assignments
    where id = (select assignment_id from submissions where id = ${submissionId}) for key share`);
  const [viewedVersion] = await transaction.db.findValues(
    sql`select viewed_version from submissions where id = ${submissionId} for update`,
  );
  const submission = await getTaughtSubmission(transaction, user, submissionId);
  const expectedVersion = version ?? viewedVersion ?? submission.version;
  if (submission.version !== expectedVersion) {
    throw new ConflictError(
      `${submission.studentName} has changed this submission. Look at the new pages first.`,
      'submission_replaced',
    );
  }
  return submission;
}

function describeMarks({ marks, maxMarks }) {
  return marks === null ? 'no marks' : `${marks} / ${maxMarks}`;
}

async function announceReview(context, submission) {
  const { assignmentId, assignmentTitle, studentId, studentName, comment } = submission;
  const isGraded = submission.status === 'graded';
  const alert = { eventKey: `submission-reviewed:${randomUUID()}`, kind: 'assignments' };
  await notifyUsers(context, [studentId], {
    ...alert,
    title: `${isGraded ? 'Graded' : 'Returned for another try'}: ${assignmentTitle}`,
    body: joinDetails(isGraded && describeMarks(submission), comment),
    target: { type: 'assignment', id: assignmentId },
  });
  if (!isGraded) return;
  await notifyParents(context, studentId, {
    ...alert,
    title: `${studentName} scored ${describeMarks(submission)}`,
    body: assignmentTitle,
    target: { type: 'studentAssignments', id: studentId },
  });
}

/** Repeating a review writes no second audit entry or notification. */
async function saveReview(transaction, user, previous, { status, marks, comment }) {
  const isChanged = await transaction.db.hasRows(sql`
    update submissions set status = ${status}, marks = ${marks}, comment = ${comment}
    where id = ${previous.id}
      and (status, marks, comment) is distinct from (${status}, ${marks}::numeric, ${comment})`);
  const submission = await viewSubmission(transaction, user, previous.id);
  if (marks !== previous.marks) {
    await recordAuditEntry(transaction, user, {
      category: 'marks',
      summary: `Assignment “${previous.assignmentTitle}”: from ${describeMarks(previous)} to ${describeMarks(submission)}`,
      subjectUserId: previous.studentId,
    });
  }
  if (isChanged) await announceReview(transaction, submission);
  return submission;
}

export function gradeSubmission(context, user, submissionId, { version, ...input }) {
  return withTransaction(context, async (transaction) => {
    const submission = await lockSubmissionVersion(transaction, user, submissionId, version);
    // Validates again under the lock, because maxMarks may have been lowered concurrently.
    const { marks, comment } = createGradeSchema(submission.maxMarks).parse(input);
    const review = { status: 'graded', marks, comment: comment || null };
    return saveReview(transaction, user, submission, review);
  });
}

export function returnSubmission(context, user, submissionId, { comment, version }) {
  return withTransaction(context, async (transaction) => {
    const submission = await lockSubmissionVersion(transaction, user, submissionId, version);
    return saveReview(transaction, user, submission, { status: 'returned', marks: null, comment });
  });
}
