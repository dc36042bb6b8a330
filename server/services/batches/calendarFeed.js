import { addMilliseconds, DAY_MS } from '@frontbench/rules/dates';
import { TIMETABLE_LABELS } from '@frontbench/rules/timetable';
import createCalendar from 'ical-generator';
import { sql } from '../../db/index.js';
import { NotFoundError } from '../../errors.js';
import { getInstitute } from '../institute.js';
import { generateToken, hashToken } from '../secrets.js';
import { selectTimetableEntries } from './timetableEntries.js';

const PAST_DAYS = 14;
const FUTURE_DAYS = 90;
const MAX_EVENTS = 1000;
const REFRESH_INTERVAL_SECONDS = 3600;
const ALARM_LEAD_SECONDS = { session: 15 * 60, test: 15 * 60, assignment: 3 * 3600 };

export async function getCalendarFeed({ db }, user) {
  const feed = await db.findOne(
    sql`select created_at from calendar_feeds where user_id = ${user.id}`,
  );
  return feed ?? { createdAt: null };
}

/** Replaces any earlier feed. Only the token's hash is stored, so the URL is returned once. */
export async function createCalendarFeed({ db, clock, settings }, user) {
  const token = generateToken();
  const feed = await db.findOne(sql`
    insert into calendar_feeds (user_id, token_hash, created_at)
    values (${user.id}, ${hashToken(token)}, ${clock.now()})
    on conflict (user_id) do update set token_hash = excluded.token_hash, created_at = excluded.created_at
    returning created_at`);
  return { ...feed, url: `${settings.PUBLIC_URL}/calendar/${token}.ics` };
}

export async function revokeCalendarFeed({ db }, user) {
  await db.execute(sql`delete from calendar_feeds where user_id = ${user.id}`);
}

function convertToEvent(entry) {
  return {
    id: `${entry.id}@frontbench`,
    sequence: entry.revision,
    start: entry.startAt,
    end: entry.endAt,
    summary: `${TIMETABLE_LABELS[entry.type]}: ${entry.title}`,
    description: `${entry.courseTitle}, ${entry.batchName}`,
    alarms: [{ type: 'display', trigger: ALARM_LEAD_SECONDS[entry.type] }],
  };
}

export async function renderCalendarFeed(context, token) {
  const user = await context.db.findOne(sql`
    select id, role from calendar_feeds join users on users.id = user_id
    where token_hash = ${hashToken(token)} and suspended_at is null`);
  if (!user) throw new NotFoundError('This calendar link has been turned off.');

  const start = addMilliseconds(context.clock.now(), -PAST_DAYS * DAY_MS);
  const end = addMilliseconds(context.clock.now(), FUTURE_DAYS * DAY_MS);
  const entries = await context.db.findAll(sql`
    ${selectTimetableEntries(user, start, end)} where cancelled_at is null
    order by start_at limit ${MAX_EVENTS}`);
  const { name } = await getInstitute(context);
  return createCalendar({
    name,
    prodId: '//Frontbench//Timetable//EN',
    ttl: REFRESH_INTERVAL_SECONDS,
    events: entries.map(convertToEvent),
  }).toString();
}
