import { isStaff } from '@frontbench/rules/roles';
import { sql } from '../../db/index.js';
import { ForbiddenError, NotFoundError } from '../../errors.js';

export function assertRole(user, ...roles) {
  if (!roles.includes(user.role)) throw new ForbiddenError();
}

/** A subquery of the batches whose content `user` may see. Parents see none directly. */
export function selectVisibleBatchIds(user) {
  switch (user.role) {
    case 'admin':
      return sql`select id as batch_id from batches`;
    case 'teacher':
      return sql`select batch_id from batch_teachers where teacher_id = ${user.id}`;
    case 'student':
      return sql`select batch_id from batch_students where student_id = ${user.id}`;
    default:
      return sql`select null::uuid as batch_id where false`;
  }
}

/** A subquery of the students with an active link to `parentId`. */
export function selectChildIds(parentId) {
  return sql`select student_id from parent_links where parent_id = ${parentId} and status = 'active'`;
}

/** A subquery of the batches whose timetable and announcements reach `user`, parents included. */
export function selectFollowedBatchIds(user) {
  if (user.role !== 'parent') return selectVisibleBatchIds(user);
  return sql`select batch_id from batch_students where student_id in (${selectChildIds(user.id)})`;
}

export function isBatchMember({ db }, user, batchId) {
  return db.hasRows(
    sql`select from (${selectVisibleBatchIds(user)}) as visible where batch_id = ${batchId}`,
    `isBatchMember:${user.role}`,
  );
}

/** Passes for the batch's current students, its teachers and admins. */
export async function assertBatchMember(context, user, batchId) {
  if (!(await isBatchMember(context, user, batchId))) throw new NotFoundError();
}

/** For a `user` who is known to be a member of the batch. */
export function assertMemberTeaches(user) {
  if (!isStaff(user)) throw new ForbiddenError('Only a teacher of this batch can do this.');
}

/** Passes for the batch's teachers and admins. */
export async function assertBatchTeacher(context, user, batchId) {
  await assertBatchMember(context, user, batchId);
  assertMemberTeaches(user);
}

export async function assertBatchStudent(context, user, batchId) {
  await assertBatchMember(context, user, batchId);
  if (user.role !== 'student') throw new ForbiddenError('Only a student can do this.');
}

/** True for the student, an actively linked parent, a current teacher of theirs and admins. */
export async function canViewStudent({ db }, user, studentId) {
  switch (user.role) {
    case 'student':
      return user.id === studentId;
    case 'parent':
      return db.hasRows(sql`select where ${studentId}::uuid in (${selectChildIds(user.id)})`);
    case 'teacher':
      return db.hasRows(sql`
        select from batch_students
        where student_id = ${studentId} and batch_id in (${selectVisibleBatchIds(user)})`);
    default:
      return db.hasRows(sql`select from users where id = ${studentId} and role = 'student'`);
  }
}

export async function assertCanViewStudent(context, user, studentId) {
  if (!(await canViewStudent(context, user, studentId))) throw new NotFoundError();
}
