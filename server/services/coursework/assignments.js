import { getUploadLimits } from '@frontbench/rules/files';
import { isStaff } from '@frontbench/rules/roles';
import { findPage, sql, withTransaction } from '../../db/index.js';
import { ConflictError, NotFoundError, ValidationError } from '../../errors.js';
import { assertBatchMember, assertBatchTeacher, selectVisibleBatchIds } from '../access/index.js';
import { recordAuditEntry } from '../audit.js';
import { detachFiles } from '../files/attachments.js';
import { replaceAssignmentFiles } from './assignmentFiles.js';
import { announceAssignment, isReminderAhead } from './reminders.js';
import { UNGRADED_SUBMISSIONS, WORK_STATUS } from './summaries.js';

const ASSIGNMENT_COLUMNS = sql`
  assignments.id, assignments.batch_id, assignments.title, instructions, due_at,
  assignments.max_marks, assignments.file_urls`;

export async function getAssignment({ db }, user, assignmentId) {
  const assignment = await db.findOne(sql`
    select ${ASSIGNMENT_COLUMNS}, courses.title as course_title, batches.name as batch_name
    from assignments
    join batches on batches.id = batch_id
    join courses on courses.id = course_id
    where assignments.id = ${assignmentId} and batch_id in (${selectVisibleBatchIds(user)})`);
  if (!assignment) throw new NotFoundError('This assignment is no longer available.');
  return assignment;
}

export async function getTaughtAssignment(context, user, assignmentId) {
  const assignment = await getAssignment(context, user, assignmentId);
  await assertBatchTeacher(context, user, assignment.batchId);
  return assignment;
}

/** Staff get each assignment's submission counts, and a student their own status and marks. */
export async function listAssignments(context, user, batchId, page) {
  await assertBatchMember(context, user, batchId);
  const staffQuery = sql`
    select ${ASSIGNMENT_COLUMNS},
      (select count(*) from submissions where assignment_id = assignments.id) as submission_count,
      (select count(*) from ${UNGRADED_SUBMISSIONS}) as ungraded_count
    from assignments where batch_id = ${batchId}`;
  const studentQuery = sql`
    select ${ASSIGNMENT_COLUMNS}, ${WORK_STATUS} as status, marks
    from assignments
    left join submissions on assignment_id = assignments.id and student_id = ${user.id}
    where batch_id = ${batchId}`;
  const query = isStaff(user) ? staffQuery : studentQuery;
  return findPage(context.db, query, { ...page, orderBy: ['due_at', 'id'], descending: true });
}

async function saveAttachments(context, user, { id, fileUrls }) {
  const record = { type: 'assignment', id };
  await replaceAssignmentFiles(context, user, record, fileUrls, getUploadLimits(user));
}

/** A repeat with the same `clientId` returns the assignment that the first request created. */
export async function createAssignment(context, user, batchId, input) {
  await assertBatchTeacher(context, user, batchId);
  const { clientId, title, instructions, dueAt, maxMarks, fileUrls } = input;
  const now = context.clock.now();
  return withTransaction(context, async (transaction) => {
    const assignment = await transaction.db.findOne(sql`
      insert into assignments (
        batch_id, client_id, title, instructions, due_at, max_marks, file_urls, created_at,
        is_reminder_pending)
      values (
        ${batchId}, ${clientId}, ${title}, ${instructions}, ${dueAt}, ${maxMarks}, ${fileUrls},
        ${now}, ${isReminderAhead(dueAt, now)})
      on conflict (batch_id, client_id) do update set client_id = excluded.client_id
      returning ${ASSIGNMENT_COLUMNS}`);
    await saveAttachments(transaction, user, assignment);
    await announceAssignment(transaction, assignment, 'New assignment', 'created');
    return assignment;
  });
}

/** Blocks concurrent edits and submissions until the transaction ends. */
async function lockAssignment(transaction, user, assignmentId) {
  await getTaughtAssignment(transaction, user, assignmentId);
  await transaction.db.execute(sql`select from assignments where id = ${assignmentId} for update`);
  return getAssignment(transaction, user, assignmentId);
}

async function auditMaxMarksChange(transaction, user, assignment, maxMarks) {
  const { highestMarks } = await transaction.db.findOne(sql`
    select max(marks) as highest_marks
    from (select marks from submissions where assignment_id = ${assignment.id} for update) as locked`);
  if (highestMarks === null) return;
  if (highestMarks > maxMarks) {
    throw new ValidationError(`A student already has ${highestMarks} marks.`, 'maxMarks');
  }
  await recordAuditEntry(transaction, user, {
    category: 'marks',
    summary: `Changed the maximum marks of “${assignment.title}” from ${assignment.maxMarks} to ${maxMarks}`,
  });
}

export function updateAssignment(context, user, assignmentId, changes) {
  const now = context.clock.now();
  return withTransaction(context, async (transaction) => {
    const previous = await lockAssignment(transaction, user, assignmentId);
    const { title, instructions, dueAt, maxMarks, fileUrls } = { ...previous, ...changes };
    if (maxMarks !== previous.maxMarks) {
      await auditMaxMarksChange(transaction, user, previous, maxMarks);
    }
    const isRescheduled = new Date(dueAt).getTime() !== previous.dueAt.getTime();
    const assignment = await transaction.db.findOne(sql`
      update assignments set
        title = ${title}, instructions = ${instructions}, due_at = ${dueAt},
        max_marks = ${maxMarks}, file_urls = ${fileUrls},
        is_reminder_pending =
          case when ${isRescheduled} then ${isReminderAhead(dueAt, now)} else is_reminder_pending end
      where id = ${assignmentId}
      returning ${ASSIGNMENT_COLUMNS}`);
    await saveAttachments(transaction, user, assignment);

    if (isRescheduled) {
      await transaction.db.execute(sql`
        update submissions set late = submitted_at > ${dueAt} where assignment_id = ${assignmentId}`);
      await announceAssignment(transaction, assignment, 'New due date', `moved-${now.getTime()}`);
    }
    return assignment;
  });
}

export function deleteAssignment(context, user, assignmentId) {
  return withTransaction(context, async (transaction) => {
    await lockAssignment(transaction, user, assignmentId);
    const deletedCount = await transaction.db.execute(sql`
      delete from assignments
      where id = ${assignmentId}
        and not exists (select from submissions where assignment_id = ${assignmentId})`);
    if (deletedCount === 0) {
      throw new ConflictError(
        'Students have submitted work, so this assignment cannot be deleted.',
      );
    }
    await detachFiles(transaction, 'assignment', [assignmentId]);
  });
}
