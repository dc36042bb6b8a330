import { ATTENDED_FRACTION } from '@frontbench/rules/attendance';
import { addMonths, getDayStart } from '@frontbench/rules/dates';
import { empty, findPage, sql } from '../../db/index.js';
import { assertCanViewStudent, selectVisibleBatchIds } from '../access/index.js';
import { getInstitute } from '../institute.js';

async function buildMonthFilter(context, month) {
  if (!month) return empty;
  const { timeZone } = await getInstitute(context);
  const firstDate = `${month}-01`;
  return sql`
    and start_at >= ${getDayStart(firstDate, timeZone)}
    and start_at < ${getDayStart(addMonths(firstDate, 1), timeZone)}`;
}

/** A student's marked sessions, newest first. A teacher sees those of their own batches. */
export async function listStudentAttendance(context, user, studentId, { month, ...page }) {
  await assertCanViewStudent(context, user, studentId);
  const batchFilter =
    user.role === 'teacher' ? sql`and batch_id in (${selectVisibleBatchIds(user)})` : empty;
  const entries = sql`
    select attendance.session_id, sessions.title, courses.title as course_title, start_at,
      is_present, status = 'recorded' as has_recording,
      coalesce(not is_present and watched_seconds >= ${ATTENDED_FRACTION}::real * recording_seconds,
        false) as is_watched_later
    from attendance
    join sessions on sessions.id = attendance.session_id
    join batches on batches.id = batch_id
    join courses on courses.id = course_id
    left join playback_positions on playback_positions.session_id = sessions.id
      and user_id = student_id
    where student_id = ${studentId} ${batchFilter} ${await buildMonthFilter(context, month)}`;

  const counts = await context.db.findOne(sql`
    select (select name from users where id = ${studentId}) as student_name,
      count(*) as session_count, count(*) filter (where is_present) as present_count,
      count(*) filter (where is_watched_later) as watched_count
    from (${entries}) as entries`);
  const orderBy = ['start_at', 'session_id'];
  const entryPage = await findPage(context.db, entries, { ...page, orderBy, descending: true });
  return { ...entryPage, ...counts };
}
