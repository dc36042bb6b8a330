import { randomUUID } from 'node:crypto';
import { isStaff } from '@frontbench/rules/roles';
import { isEqual } from 'es-toolkit/predicate';
import { sql, withTransaction } from '../../db/index.js';
import { ConflictError, NotFoundError } from '../../errors.js';
import { isWorkVisibleTo } from '../access/coursework.js';
import { assertBatchStudent } from '../access/index.js';
import { describeFiles } from '../files/records.js';
import { notifyBatchTeachers } from '../notifications/notify.js';
import { replaceAssignmentFiles } from './assignmentFiles.js';
import { getAssignment } from './assignments.js';
import { carryOverMarkedPages } from './submissionFiles.js';

export async function getSubmissionRecord({ db }, user, submissionId) {
  const submission = await db.findOne(sql`
    select submissions.id, assignment_id, batch_id, assignments.title as assignment_title,
      student_id, users.name as student_name, submissions.file_urls, version, submitted_at, late,
      status, marks, submissions.max_marks, comment, previous_comment
    from submissions
    join assignments on assignments.id = assignment_id
    join users on users.id = student_id
    where submissions.id = ${submissionId} and ${isWorkVisibleTo(user)}`);
  if (!submission) throw new NotFoundError('This submission is no longer available.');
  return submission;
}

/** Adds `files`. Its student sees each `markedUrl` only once the work is graded or returned. */
export async function getSubmission(context, user, submissionId) {
  const submission = await getSubmissionRecord(context, user, submissionId);
  const canSeeMarkedPages = isStaff(user) || submission.status !== 'submitted';
  const markedPages = await context.db.findAll(sql`
    select file_url, marked_url from marked_pages
    where submission_id = ${submissionId} and ${canSeeMarkedPages}`);
  const files = (await describeFiles(context, submission.fileUrls)).map((file) => ({
    ...file,
    markedUrl: markedPages.find((page) => page.fileUrl === file.url)?.markedUrl ?? null,
  }));
  return { ...submission, files };
}

export async function findOwnSubmission(context, user, assignmentId) {
  const [submissionId] = await context.db.findValues(sql`
    select id from submissions where assignment_id = ${assignmentId} and student_id = ${user.id}`);
  return submissionId ? getSubmission(context, user, submissionId) : null;
}

/** Serializes a student's submit against their other submits, grading and assignment edits. */
async function lockOwnSubmission({ db }, user, assignment) {
  await db.execute(sql`
    select from assignments join enrollments using (batch_id)
    where id = ${assignment.id} and student_id = ${user.id}
    for share of assignments for no key update of enrollments`);
  return db.findOne(sql`
    select id, status, file_urls from submissions
    where assignment_id = ${assignment.id} and student_id = ${user.id} for update`);
}

function announceResubmission(context, user, submission) {
  return notifyBatchTeachers(context, submission.batchId, {
    eventKey: `submission-resubmitted:${submission.id}:${submission.version}`,
    kind: 'assignments',
    title: `${user.name} has submitted again`,
    body: submission.assignmentTitle,
    target: { type: 'submission', id: submission.id },
    subjectUserId: user.id,
  });
}

/** Creates or replaces the student's submission. Repeating a request changes nothing. */
export async function submitAssignment(context, user, assignmentId, { fileUrls }) {
  const assignment = await getAssignment(context, user, assignmentId);
  await assertBatchStudent(context, user, assignment.batchId);
  const now = context.clock.now();

  return withTransaction(context, async (transaction) => {
    const previous = await lockOwnSubmission(transaction, user, assignment);
    if (previous?.status === 'graded') {
      throw new ConflictError(
        'This work has been graded, so it cannot be changed.',
        'already_graded',
      );
    }
    if (previous?.status === 'submitted' && isEqual(previous.fileUrls, fileUrls)) {
      return getSubmission(transaction, user, previous.id);
    }

    const id = previous?.id ?? randomUUID();
    await replaceAssignmentFiles(transaction, user, { type: 'submission', id }, fileUrls);
    await transaction.db.execute(sql`
      insert into submissions (id, assignment_id, max_marks, student_id, file_urls, submitted_at, late)
      select ${id}, id, max_marks, ${user.id}, ${fileUrls}, ${now}, ${now} > due_at
      from assignments where id = ${assignmentId}
      on conflict (id) do update set
        file_urls = excluded.file_urls, submitted_at = excluded.submitted_at, late = excluded.late,
        version = submissions.version + 1, status = 'submitted', comment = null,
        previous_comment = coalesce(submissions.comment, submissions.previous_comment)`);
    await carryOverMarkedPages(transaction, id, fileUrls);

    const submission = await getSubmission(transaction, user, id);
    if (previous?.status === 'returned') await announceResubmission(transaction, user, submission);
    return submission;
  });
}
