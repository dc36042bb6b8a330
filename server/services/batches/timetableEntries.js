import { addDays, fromLocalDateTime } from '@frontbench/rules/dates';
import { findPage, sql } from '../../db/index.js';
import { getInstitute } from '../institute.js';
import { selectActiveBatchIds } from './timetable.js';

/** Selects the sessions, test openings and due dates of `user` from `start` to before `end`. */
export function selectTimetableEntries(user, start, end) {
  return sql`
    select entries.*, courses.title as course_title, batches.name as batch_name
    from batches
    join courses on courses.id = course_id
    cross join lateral (
      select 'session' as type, id, title, start_at, status, cancelled_at, revision,
        start_at + duration_min * interval '1 minute' as end_at
      from sessions where batch_id = batches.id and start_at >= ${start} and start_at < ${end}
      union all
      select 'test', id, title, opens_at, null, null, revision, closes_at
      from tests
      where batch_id = batches.id and published_at is not null
        and closes_at >= ${start} and opens_at >= ${start} and opens_at < ${end}
      union all
      select 'assignment', id, title, due_at, null, null, 0, due_at
      from assignments where batch_id = batches.id and due_at >= ${start} and due_at < ${end}
    ) as entries
    where batches.id in (${selectActiveBatchIds(user)})`;
}

export async function listTimetableDay(context, user, { date, ...page }) {
  const { timeZone } = await getInstitute(context);
  const [start, end] = [date, addDays(date, 1)].map((day) =>
    fromLocalDateTime(`${day}T00:00`, timeZone),
  );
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
