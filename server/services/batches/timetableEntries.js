import { addDays, getDayStart } from '@frontbench/rules/dates';
import { findPage, sql } from '../../db/index.js';
import { getInstitute } from '../institute.js';
import { isActiveBatchOf } from './timetable.js';

/** Selects the sessions, test openings and due dates of `user` from `start` to before `end`. */
export function selectTimetableEntries(user, start, end) {
  const isListed = (timeColumn) =>
    sql`${timeColumn} >= ${start} and ${timeColumn} < ${end} and ${isActiveBatchOf(user)}`;
  // The joins are left joins so that the planner can omit them when it tests for existence.
  return sql`
    select entries.*, courses.title as course_title, batches.name as batch_name
    from (
      select 'session' as type, id, batch_id, title, start_at, status, cancelled_at, revision,
        start_at + duration_min * interval '1 minute' as end_at
      from sessions where ${isListed(sql`start_at`)}
      union all
      select 'test', id, batch_id, title, opens_at, null, null, revision, closes_at
      from tests where ${isListed(sql`opens_at`)} and published_at is not null
      union all
      select 'assignment', id, batch_id, title, due_at, null, null, 0, due_at
      from assignments where ${isListed(sql`due_at`)}
    ) as entries
    left join batches on batches.id = batch_id
    left join courses on courses.id = course_id`;
}

export async function listTimetableEntries(context, user, { date, dayCount, ...page }) {
  const { timeZone } = await getInstitute(context);
  const [start, end] = [date, addDays(date, dayCount)].map((day) => getDayStart(day, timeZone));
  return findPage(context.db, selectTimetableEntries(user, start, end), {
    ...page,
    orderBy: ['start_at', 'id'],
  });
}

/** The dates that have an entry, among the `dayCount` days from `firstDate` (YYYY-MM-DD). */
export function listBusyDates({ db }, user, firstDate, dayCount) {
  const dayStart = sql`day::timestamp at time zone institute.time_zone`;
  const dayEnd = sql`(day + 1)::timestamp at time zone institute.time_zone`;
  const dates = Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
  return db.findValues(sql`
    select day from institute, unnest(${dates}::date[]) as day
    where exists (
      select from (${selectTimetableEntries(user, dayStart, dayEnd)}) as day_entries
      where cancelled_at is null)
    order by day`);
}

export async function listBusyDatesOfMonth(context, user, { month }) {
  const dates = await listBusyDates(context, user, `${month}-01`, 31);
  return { dates: dates.filter((date) => date.startsWith(month)) };
}
