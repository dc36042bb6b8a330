import { addMilliseconds, DAY_MS } from '@frontbench/rules/dates';
import { empty, sql } from '../../db/index.js';
import { selectVisibleBatchIds } from '../access/index.js';

// Keeps work that was missed long ago from displacing current work on Home.
const OVERDUE_VISIBILITY_MS = 14 * DAY_MS;

/** The status that a student sees, for a left join on submissions. */
export const WORK_STATUS = sql`
  case when submissions.status = 'submitted' and submissions.late then 'late'
    else coalesce(submissions.status, 'pending') end`;

/** The ungraded work of the outer query's assignment, without that of removed students. */
export const UNGRADED_SUBMISSIONS = sql`
  submissions
  where assignment_id = assignments.id and status = 'submitted' and student_id <> all(array(
    select student_id from enrollments
    where batch_id = assignments.batch_id and removed_at is not null))`;

function selectStudentAssignments(studentId) {
  return sql`
    select assignments.id, title, due_at, ${WORK_STATUS} as status, marks, assignments.max_marks
    from batch_students
    join assignments using (batch_id)
    join batches on batches.id = batch_id
    left join submissions
      on assignment_id = assignments.id and submissions.student_id = ${studentId}
    where batch_students.student_id = ${studentId}`;
}

/** Assignments that are not submitted or were returned, earliest due date first. */
export function listPendingAssignments({ db, clock }, studentId, limit) {
  const cutoff = addMilliseconds(clock.now(), -OVERDUE_VISIBILITY_MS);
  return db.findAll(sql`
    ${selectStudentAssignments(studentId)} and archived_at is null
      and (submissions.status = 'returned' or (submissions.id is null and due_at > ${cutoff}))
    order by due_at, assignments.id limit ${limit}`);
}

export function listRecentAssignments({ db }, studentId, limit) {
  return db.findAll(sql`
    ${selectStudentAssignments(studentId)} order by due_at desc, assignments.id limit ${limit}`);
}

/** The `id` and `due_at` of `user`'s assignments that have an ungraded submission. */
function selectUngradedAssignments(user) {
  if (user.role === 'admin') {
    return sql`
      select distinct ungraded_due_at as due_at, assignment_id as id
      from submissions where ungraded_due_at is not null`;
  }
  return sql`
    select due_at, id from assignments
    where batch_id in (${selectVisibleBatchIds(user)})
      and id in (select assignment_id from submissions where status = 'submitted')`;
}

export function listAssignmentsToGrade({ db }, user, limit) {
  // The subquery is sorted, and OFFSET 0 keeps its order, so that the joins stop at `limit` rows.
  return db.findAll(sql`
    select queue.id, details.*
    from (${selectUngradedAssignments(user)} order by due_at, id) as queue, lateral (
      select assignments.title, courses.title as course_title, batches.name as batch_name,
        (select count(*) from ${UNGRADED_SUBMISSIONS}) as ungraded_count
      from assignments
      join batches on batches.id = batch_id and archived_at is null
      join courses on courses.id = course_id
      where assignments.id = queue.id offset 0
    ) as details
    where ungraded_count > 0
    order by queue.due_at, queue.id limit ${limit}`);
}

export async function countOpenDoubts({ db }, user) {
  // Without a filter, an admin's count reads only doubts_status_index.
  const batchFilter =
    user.role === 'admin' ? empty : sql`and batch_id in (${selectVisibleBatchIds(user)})`;
  const { count } = await db.findOne(
    sql`select count(*) from doubts where status = 'open' ${batchFilter}`,
  );
  return count;
}
