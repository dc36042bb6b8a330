import { findPage, sql } from '../../db/index.js';

/**
 * A student's tests and assignments in current and former batches, latest first. Work that fell
 * due while they were enrolled and was not handed in has `isMissing`.
 */
export function listMarks({ db, clock }, { studentId, ...page }) {
  const query = sql`
    select work.*, courses.title as course_title
    from enrollments
    join batches on batches.id = batch_id join courses on courses.id = course_id
    join lateral (
      select 'test' as kind, tests.id, title, closes_at as due_at, score, max_score, rank,
        ranked_count, attempts.id is null as is_missing
      from tests left join attempts on test_id = tests.id and student_id = ${studentId}
      where batch_id = batches.id and published_at is not null
      union all
      select 'assignment', assignments.id, title, due_at, marks, assignments.max_marks, null, null,
        submissions.id is null
      from assignments
      left join submissions on assignment_id = assignments.id and student_id = ${studentId}
      where batch_id = batches.id
    ) as work on not is_missing or due_at between joined_at and least(removed_at, ${clock.now()})
    where student_id = ${studentId}`;
  return findPage(db, query, { ...page, orderBy: ['due_at', 'id'], descending: true });
}
