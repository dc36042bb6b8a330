import {
  addDays,
  addMilliseconds,
  DAY_MS,
  fromLocalDateTime,
  getIsoWeekday,
  toLocalDate,
} from '@frontbench/rules/dates';
import { sql, withTransaction } from '../../db/index.js';
import { selectChildIds } from '../access/index.js';
import { getInstitute } from '../institute.js';
import { enqueueJob } from '../jobQueue.js';
import { buildOverview, WEEK_MS } from './overview.js';
import { formatChildSummary } from './weeklySummaryText.js';

const LOCAL_SEND_TIME = '18:00';
// A server that was down on Sunday evening still sends within this window.
const SEND_WINDOW_MS = 2 * DAY_MS;
// Spacing the jobs keeps a large institute's summaries from delaying other jobs.
const SEND_INTERVAL_MS = 200;
const MAX_SEND_ATTEMPTS = 10;

function selectRecipients() {
  return sql`
    select id, name, email from users
    where role = 'parent' and email is not null and suspended_at is null
      and exists (${selectChildIds(sql`users.id`)})
      and not exists (
        select from notification_settings as settings
        where user_id = users.id and kind = 'weeklySummary' and not settings.email)`;
}

/** Runs hourly, and queues each parent's summary once a week, from Sunday at LOCAL_SEND_TIME. */
export async function scheduleWeeklySummaries(context) {
  const now = context.clock.now();
  const { timeZone } = await getInstitute(context);
  const today = toLocalDate(now, timeZone);
  const sunday = addDays(today, -(getIsoWeekday(today) % 7));
  const elapsedMs = now - fromLocalDateTime(`${sunday}T${LOCAL_SEND_TIME}`, timeZone);
  if (elapsedMs < 0 || elapsedMs > SEND_WINDOW_MS) return;

  await withTransaction(context, async (transaction) => {
    const parentIds = await transaction.db.findValues(sql`
      insert into weekly_summaries (parent_id, last_week_ending)
      select id, ${sunday}::date from (${selectRecipients()}) as recipients
      on conflict (parent_id) do update set last_week_ending = excluded.last_week_ending
      where weekly_summaries.last_week_ending < excluded.last_week_ending
      returning parent_id`);
    for (const [index, parentId] of parentIds.entries()) {
      const runAt = addMilliseconds(now, index * SEND_INTERVAL_MS);
      const options = { runAt, maxAttempts: MAX_SEND_ATTEMPTS };
      await enqueueJob(transaction, 'sendWeeklySummary', { parentId }, options);
    }
  });
}

export async function sendWeeklySummary(context, { parentId }) {
  const { db, clock, mail, settings } = context;
  const parent = await db.findOne(sql`${selectRecipients()} and id = ${parentId}`);
  if (!parent) return;

  const { name: instituteName, timeZone } = await getInstitute(context);
  const period = { from: addMilliseconds(clock.now(), -WEEK_MS), to: clock.now() };
  const children = await db.findAll(
    sql`select id, name from users where id in (${selectChildIds(parentId)}) order by name`,
  );
  const childSummaries = [];
  for (const child of children) {
    const overview = await buildOverview(context, child.id, period);
    childSummaries.push(formatChildSummary(child, overview, period, timeZone));
  }

  await mail.send({
    to: parent.email,
    subject: `${instituteName}: your weekly summary`,
    text: [
      `Dear ${parent.name},`,
      `Here is the week at ${instituteName}.`,
      ...childSummaries,
      `See more, pay fees or chat with a teacher: ${settings.PUBLIC_URL}/app/`,
      'You can turn this summary off under Profile, Notification settings.',
    ].join('\n\n'),
  });
}
