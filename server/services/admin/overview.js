import { addDays, getDayStart, getWeekStart, toLocalDate } from '@frontbench/rules/dates';
import { sql } from '../../db/index.js';
import { getInstitute } from '../institute.js';

const TREND_WEEK_COUNT = 8;
const DOUBT_SAMPLE_SIZE = 200;
const MAX_LISTED_LIVE_CLASSES = 10;

function getSetupProgress({ db }) {
  return db.findOne(sql`
    select configured_at is not null as has_details,
      exists (select from users where role = 'teacher') or exists (select from batch_teachers)
        as has_teacher,
      exists (select from batch_teachers) as has_assigned_teacher,
      exists (select from enrollments) as has_students,
      exists (select from sessions) as has_session,
      (select id from batches where archived_at is null order by created_at limit 1) as first_batch_id
    from institute`);
}

/** Students who are in a running batch and not suspended. */
async function countActiveStudents({ db }) {
  const [studentCount] = await db.findValues(sql`select student_count from active_student_counter`);
  return studentCount;
}

async function getLiveClasses({ db }) {
  const rows = await db.findAll(sql`
    select sessions.id, sessions.title, started_at, batch_id, batches.name as batch_name,
      courses.title as course_title, count(*) over () as total_count
    from sessions join batches on batches.id = batch_id join courses on courses.id = course_id
    where status = 'live' order by started_at desc limit ${MAX_LISTED_LIVE_CLASSES}`);
  return {
    count: rows[0]?.totalCount ?? 0,
    items: rows.map(({ totalCount, ...session }) => session),
  };
}

/** `medianWaitSeconds` is the time to a teacher's first reply, over the latest doubts. */
function getDoubtWaits({ db }) {
  return db.findOne(sql`
    with waits as (
      select (
        select min(created_at) from doubt_replies
        where doubt_id = doubts.id and author_id <> doubts.student_id) - created_at as wait
      from doubts order by created_at desc limit ${DOUBT_SAMPLE_SIZE})
    select count(*) as open_count, min(status_changed_at) as oldest_open_at,
      (select extract(epoch from percentile_cont(0.5) within group (order by wait)) from waits)
        as median_wait_seconds
    from doubts where status = 'open'`);
}

export async function getOverview(context) {
  const [setup, activeStudentCount, liveClasses, doubts, [concernsRefreshedAt]] = await Promise.all(
    [
      getSetupProgress(context),
      countActiveStudents(context),
      getLiveClasses(context),
      getDoubtWaits(context),
      context.db.findValues(sql`select concerns_refreshed_at from institute`),
    ],
  );
  return { setup, activeStudentCount, liveClasses, doubts, concernsRefreshedAt };
}

/** Attendance and mean score as percentages, for each week from Monday; null without data. */
export async function getBatchTrends(context, batchId) {
  const { timeZone } = await getInstitute(context);
  const now = context.clock.now();
  const currentMonday = getWeekStart(toLocalDate(now, timeZone));
  const weekStarts = Array.from({ length: TREND_WEEK_COUNT }, (_, index) =>
    addDays(currentMonday, 7 * (index + 1 - TREND_WEEK_COUNT)),
  );
  const periodStart = getDayStart(weekStarts[0], timeZone);

  const weeks = await context.db.findAll(sql`
    with weekly_attendance as (
      select date_trunc('week', start_at at time zone ${timeZone})::date as week_start,
        round(100 * sum(present_count) / nullif(sum(marked_count), 0)) as attendance
      from sessions, lateral (
        select count(*) filter (where is_present) as present_count, count(*) as marked_count
        from attendance where session_id = sessions.id) as totals
      where batch_id = ${batchId} and start_at >= ${periodStart}
      group by 1
    ), weekly_scores as (
      select date_trunc('week', closes_at at time zone ${timeZone})::date as week_start,
        round(100 * sum(score_sum / max_score) / nullif(sum(attempt_count), 0)) as score
      from tests, lateral (
        select sum(score) as score_sum, count(score) as attempt_count
        from attempts where test_id = tests.id) as totals
      where batch_id = ${batchId} and closes_at between ${periodStart} and ${now} and max_score > 0
      group by 1)
    select week_start, attendance, score
    from unnest(${weekStarts}::date[]) as weeks (week_start)
    left join weekly_attendance using (week_start) left join weekly_scores using (week_start)
    order by week_start`);
  return { weeks };
}
