import { addMilliseconds, DAY_MS } from '@frontbench/rules/dates';
import { sql } from '../../db/index.js';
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

export function listAssignmentsToGrade({ db }, user, limit) {
  // The subquery is sorted so that the costlier lateral join stops at `limit` rows.
  return db.findAll(sql`
    select assignments.id, assignments.title, courses.title as course_title,
      batches.name as batch_name, (select count(*) from ${UNGRADED_SUBMISSIONS}) as ungraded_count
    from (
      select * from assignments
      where batch_id in (${selectVisibleBatchIds(user)})
        and id in (select assignment_id from submissions where status = 'submitted')
      order by due_at, id
    ) as assignments
    join batches on batches.id = batch_id and archived_at is null
    join courses on courses.id = course_id
    cross join lateral (select from ${UNGRADED_SUBMISSIONS} limit 1) as first_ungraded
    order by due_at, assignments.id limit ${limit}`);
}

export async function countOpenDoubts({ db }, user) {
  const { count } = await db.findOne(sql`
    select count(*) from doubts
    where status = 'open' and batch_id in (${selectVisibleBatchIds(user)})`);
  return count;
}
