import { sql } from '../../db/index.js';

/** Counts the student's marked sessions that start at or after `from` and before `to`. */
export function getAttendanceSummary({ db }, studentId, { from, to } = {}) {
  return db.findOne(sql`
    select count(*) filter (where is_present) as present_count, count(*) as session_count
    from attendance join sessions on sessions.id = session_id
    where student_id = ${studentId}
      and start_at >= ${from ?? '-infinity'} and start_at < ${to ?? 'infinity'}`);
}
