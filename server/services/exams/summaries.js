import { sql } from '../../db/index.js';

/** The published tests that the student can still take, soonest first. */
export function listOpenAndUpcomingTests({ db, clock }, studentId, limit) {
  return db.findAll(sql`
    select id, batch_id, title, opens_at, closes_at, duration_min, question_count
    from tests join batch_students using (batch_id)
    where student_id = ${studentId} and published_at is not null and closes_at > ${clock.now()}
      and not exists (
        select from attempts
        where test_id = tests.id and attempts.student_id = ${studentId}
          and submitted_at is not null)
    order by opens_at, id limit ${limit}`);
}
