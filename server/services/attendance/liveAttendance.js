import { ATTENDED_FRACTION } from '@frontbench/rules/attendance';
import { SECOND_MS } from '@frontbench/rules/dates';
import { sql } from '../../db/index.js';
import { scheduleAbsenceAlerts } from './absenceAlerts.js';

/** Marks every enrolled student of an ended session from their connections to it. */
export async function takeLiveAttendance(context, { id, batchId, startedAt, endedAt }) {
  // The teacher never connected, so there was no class to miss.
  if (endedAt <= startedAt) return;
  const requiredSeconds = (ATTENDED_FRACTION * (endedAt - startedAt)) / SECOND_MS;

  // range_agg merges overlapping intervals, which counts two devices once.
  await context.db.execute(sql`
    with spans as (
      select user_id as student_id,
        unnest(range_agg(tstzrange(joined_at, greatest(joined_at, last_seen_at))
          * tstzrange(${startedAt}, ${endedAt}))) as span
      from class_connections where session_id = ${id} group by user_id
    ), totals as (
      select student_id, extract(epoch from sum(upper(span) - lower(span))) as seconds
      from spans group by student_id
    )
    insert into attendance (session_id, student_id, connected_seconds, is_present)
    select ${id}, student_id, coalesce(seconds, 0), coalesce(seconds, 0) >= ${requiredSeconds}
    from batch_students left join totals using (student_id)
    where batch_id = ${batchId}
    on conflict do nothing`);
  await scheduleAbsenceAlerts(context, id);
}
