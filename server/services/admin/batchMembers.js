import { formatBatchName } from '@frontbench/rules/batches';
import { STAFF_ROLES } from '@frontbench/rules/roles';
import { findPage, sql, withTransaction } from '../../db/index.js';
import { ConflictError, NotFoundError, ValidationError } from '../../errors.js';
import { assertBatchTeacher } from '../access/index.js';
import { lookUpUser, USER_COLUMNS } from '../accounts/users.js';
import { getBatch } from '../batches/batches.js';
import { enrollStudents, removeStudent } from '../batches/enrollments.js';
import { evictFromBatchClasses } from '../classroom/eviction.js';
import { applyMoveCredits, calculateMoveCredits, deleteMoveCredits } from '../fees/moveCredits.js';
import { notifyUsers } from '../notifications/notify.js';
import { recordAccessChange } from './people.js';
import { matchesPersonSearch } from './personSearch.js';

/** The share lock makes a concurrent role change wait, and then end the new membership. */
async function lockUsersWithRole({ db }, userIds, roles, refusalMessage) {
  const rowCount = await db.execute(
    sql`select from users where id = any(${userIds}) and role = any(${roles}) order by id for share`,
  );
  if (rowCount < userIds.length) throw new ValidationError(refusalMessage);
}

function notifyNewMembers(context, batch, userIds, title) {
  return notifyUsers(context, userIds, {
    eventKey: `batch-added:${batch.id}:${context.clock.now().getTime()}`,
    kind: 'courses',
    title,
    body: 'The office added you to this batch.',
    target: { type: 'batch', id: batch.id },
  });
}

export async function enrollAndNotifyStudents(context, batch, studentIds) {
  const enrolledIds = await enrollStudents(context, batch.id, studentIds);
  await notifyNewMembers(context, batch, enrolledIds, `You are now in ${formatBatchName(batch)}`);
}

export function addStudents(context, admin, batchId, { studentIds }) {
  return withTransaction(context, async (transaction) => {
    const batch = await getBatch(transaction, admin, batchId);
    if (batch.isArchived) throw new ConflictError('This batch is archived. Restore it first.');
    await lockUsersWithRole(
      transaction,
      studentIds,
      ['student'],
      'Only students can join a batch.',
    );
    await enrollAndNotifyStudents(transaction, batch, studentIds);
  });
}

async function assertCanMove(context, admin, { studentId, fromBatchId, toBatchId }) {
  if (fromBatchId === toBatchId) throw new ValidationError('Choose another batch.', 'batchId');
  await assertBatchTeacher(context, admin, toBatchId);
  const currentBatchIds = await context.db.findValues(
    sql`select batch_id from batch_students where student_id = ${studentId}`,
  );
  if (!currentBatchIds.includes(fromBatchId)) {
    throw new NotFoundError('This student is not in the batch.');
  }
  if (currentBatchIds.includes(toBatchId)) {
    const message = 'This student is already in that batch. Remove them from this one instead.';
    throw new ValidationError(message, 'batchId');
  }
}

export async function previewMove(context, admin, move) {
  await assertCanMove(context, admin, move);
  return (await calculateMoveCredits(context, move)).totals;
}

/** The old enrollment stays as history, with its marks and attendance. */
export function moveStudent(context, admin, { fees, ...move }) {
  const { studentId, fromBatchId, toBatchId } = move;
  return withTransaction(context, async (transaction) => {
    await assertCanMove(transaction, admin, move);
    await removeStudent(transaction, admin, fromBatchId, studentId);
    await deleteMoveCredits(transaction, move);
    if (fees === 'credit') await applyMoveCredits(transaction, admin, move);
    await addStudents(transaction, admin, toBatchId, { studentIds: [studentId] });
  });
}

export function listEnrollments({ db }, { batchId, status, search, ...page }) {
  const query = sql`
    select ${USER_COLUMNS}, lower(name) as sort_name, joined_at, removed_at
    from enrollments, ${lookUpUser(sql`student_id`)} as users
    where batch_id = ${batchId} and ${matchesPersonSearch(search)}
      and ${status === 'current' ? sql`removed_at is null` : sql`removed_at is not null`}`;
  return findPage(db, query, { ...page, orderBy: ['sort_name', 'id'] });
}

export function listTeachers({ db }, batchId, page) {
  const query = sql`
    select ${USER_COLUMNS} from batch_teachers join users on users.id = teacher_id
    where batch_id = ${batchId}`;
  return findPage(db, query, { ...page, orderBy: ['name', 'id'] });
}

export function assignTeachers(context, admin, batchId, { teacherIds }) {
  return withTransaction(context, async (transaction) => {
    const batch = await getBatch(transaction, admin, batchId);
    await lockUsersWithRole(
      transaction,
      teacherIds,
      STAFF_ROLES,
      'Only teachers and admins can teach.',
    );
    const assignedIds = await transaction.db.findValues(sql`
      insert into batch_teachers (batch_id, teacher_id)
      select ${batchId}, unnest(${teacherIds}::uuid[])
      on conflict do nothing returning teacher_id`);

    const batchName = formatBatchName(batch);
    await notifyNewMembers(transaction, batch, assignedIds, `You now teach ${batchName}`);
    for (const teacherId of assignedIds) {
      await recordAccessChange(transaction, admin, teacherId, `Assigned to teach ${batchName}`);
    }
  });
}

export function unassignTeacher(context, admin, batchId, teacherId) {
  return withTransaction(context, async (transaction) => {
    const batchName = formatBatchName(await getBatch(transaction, admin, batchId));
    const wasAssigned = await transaction.db.hasRows(
      sql`delete from batch_teachers where batch_id = ${batchId} and teacher_id = ${teacherId}`,
    );
    if (!wasAssigned) throw new NotFoundError('This teacher does not teach the batch.');
    await evictFromBatchClasses(transaction, batchId, teacherId);
    await recordAccessChange(transaction, admin, teacherId, `No longer teaches ${batchName}`);
  });
}
