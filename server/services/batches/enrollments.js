import { formatBatchName } from '@frontbench/rules/batches';
import { containsText, findPage, sql, withTransaction } from '../../db/index.js';
import { ForbiddenError, NotFoundError } from '../../errors.js';
import { assertBatchTeacher, assertRole } from '../access/index.js';
import { lookUpUser } from '../accounts/users.js';
import { evictFromBatchClasses } from '../classroom/eviction.js';
import { raiseInvoicesForStudents } from '../fees/planInvoices.js';
import { notifyUsers } from '../notifications/notify.js';
import { getBatch } from './batches.js';

/**
 * The only writer of new enrollments. It checks no permission and readmits removed students.
 * Returns the ids of the students who were not in the batch before.
 */
export function enrollStudents(context, batchId, studentIds) {
  return withTransaction(context, async (transaction) => {
    const enrolledIds = await transaction.db.findValues(sql`
      insert into enrollments (batch_id, student_id, joined_at)
      select ${batchId}, unnest(${[...new Set(studentIds)]}::uuid[]), ${context.clock.now()}
      on conflict (batch_id, student_id) do update set removed_at = null
      where enrollments.removed_at is not null
      returning student_id`);
    await raiseInvoicesForStudents(transaction, batchId, enrolledIds);
    return enrolledIds;
  });
}

export async function joinBatch(context, user, { joinCode }) {
  assertRole(user, 'student');
  const batch = await context.db.findOne(sql`
    select id, removed_at from batches
    left join enrollments on batch_id = batches.id and student_id = ${user.id}
    where join_code = ${joinCode} and archived_at is null`);
  if (!batch) throw new NotFoundError('Code not found', 'code_not_found');
  if (batch.removedAt) {
    throw new ForbiddenError('You were removed from this batch. Ask the office to add you again.');
  }
  await enrollStudents(context, batch.id, [user.id]);
  return getBatch(context, user, batch.id);
}

export async function removeStudent(context, user, batchId, studentId) {
  await assertBatchTeacher(context, user, batchId);
  const now = context.clock.now();
  await withTransaction(context, async (transaction) => {
    const batch = await transaction.db.findOne(sql`
      update enrollments set removed_at = ${now}
      from batches join courses on courses.id = course_id
      where batches.id = batch_id and batch_id = ${batchId} and student_id = ${studentId}
        and removed_at is null
      returning batches.name, course_id, courses.title as course_title`);
    if (!batch) throw new NotFoundError('This student is not in the batch.');

    await evictFromBatchClasses(transaction, batchId, studentId);
    await notifyUsers(transaction, [studentId], {
      eventKey: `batch-removed:${batchId}:${now.getTime()}`,
      kind: 'courses',
      title: `You are no longer in ${formatBatchName(batch)}`,
      body: 'If this is a mistake, ask the office.',
      target: { type: 'course', id: batch.courseId },
    });
  });
}

export async function listBatchStudents(context, user, batchId, { search, ...page }) {
  await assertBatchTeacher(context, user, batchId);
  const query = sql`
    select id, name, photo_url, joined_at
    from batch_students, ${lookUpUser(sql`student_id`)} as users
    where batch_id = ${batchId} and ${containsText(sql`name`, search)}`;
  return findPage(context.db, query, { ...page, orderBy: ['name', 'id'] });
}
