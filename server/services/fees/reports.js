import {
  addDays,
  addMilliseconds,
  DAY_MS,
  getDayStart,
  toLocalDate,
} from '@frontbench/rules/dates';
import { AGE_BUCKETS } from '@frontbench/rules/invoices';
import { groupBy, orderBy } from 'es-toolkit/array';
import { range, sum, sumBy } from 'es-toolkit/math';
import { findPage, join, sql } from '../../db/index.js';
import { getInstitute } from '../institute.js';

/** Sums the unpaid_totals that meet `condition`. `amounts_by_age` is parallel to AGE_BUCKETS. */
function selectDues(now, condition) {
  const cutoffs = AGE_BUCKETS.slice(1).map(({ minDaysOverdue }) =>
    addMilliseconds(now, -minDaysOverdue * DAY_MS),
  );
  const sumDueBetween = (start = '-infinity', end = 'infinity') =>
    sql`coalesce(sum(amount_minor) filter (where due_at > ${start} and due_at <= ${end}), 0)`;
  const amountsByAge = AGE_BUCKETS.map((_, index) =>
    sumDueBetween(cutoffs[index], cutoffs[index - 1]),
  );
  return sql`
    select json_build_array(${join(amountsByAge)}) as amounts_by_age
    from unpaid_totals where ${condition}`;
}

function addDuesTotals(dues) {
  const outstandingMinor = sum(dues.amountsByAge);
  return { ...dues, outstandingMinor, overdueMinor: outstandingMinor - dues.amountsByAge[0] };
}

/** What is unpaid in total, and a page of `batches`, the most overdue first. */
export async function getDuesReport({ db, clock }, page) {
  const now = clock.now();
  const keyQuery = sql`
    select batch_key, sum(amount_minor) as outstanding_minor,
      coalesce(sum(amount_minor) filter (where due_at <= ${now}), 0) as overdue_minor
    from unpaid_totals group by batch_key having sum(amount_minor) > 0`;
  const [totals, { items, nextCursor }] = await Promise.all([
    db.findOne(selectDues(now, sql`true`)),
    findPage(db, keyQuery, {
      ...page,
      orderBy: ['overdue_minor', 'outstanding_minor', 'batch_key'],
      descending: true,
      detailQuery: sql`
        select batches.id as batch_id, amounts_by_age,
          (select title from courses where id = course_id) || ', ' || batches.name as batch_name
        from (${selectDues(now, sql`batch_key = page.batch_key`)}) as dues
        left join batches on batches.id = page.batch_key`,
    }),
  ]);
  return { ...addDuesTotals(totals), batches: items.map(addDuesTotals), nextCursor };
}

function summarizeCollections(rows) {
  const collectedMinor = sumBy(rows, (row) => row.collectedMinor);
  const refundedMinor = sumBy(rows, (row) => row.refundedMinor);
  const paymentCount = sumBy(rows, (row) => row.paymentCount);
  return { collectedMinor, refundedMinor, netMinor: collectedMinor - refundedMinor, paymentCount };
}

/** Payments and refunds between two local dates, inclusive: in total, per day and per method. */
export async function getCollectionsReport(context, { from, to }) {
  const { timeZone } = await getInstitute(context);
  const rows = await context.db.findAll(sql`
    select paid_on as date, method, payment_count, amount_minor as collected_minor, 0 as refunded_minor
    from daily_collections where paid_on between ${from} and ${to} and payment_count > 0
    union all
    select (refunded_at at time zone ${timeZone})::date, method, 0, 0, sum(amount_minor)
    from refunds
    where refunded_at >= ${getDayStart(from, timeZone)}
      and refunded_at < ${getDayStart(addDays(to, 1), timeZone)}
    group by 1, 2`);

  const rowsByDate = groupBy(rows, (row) => row.date);
  const dayCount = (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
  const days = range(dayCount)
    .map((dayIndex) => addDays(from, dayIndex))
    .map((date) => ({ date, ...summarizeCollections(rowsByDate[date] ?? []) }));
  const methods = Object.entries(groupBy(rows, (row) => row.method)).map(
    ([method, methodRows]) => ({ method, ...summarizeCollections(methodRows) }),
  );
  return { ...summarizeCollections(rows), days, methods: orderBy(methods, ['netMinor'], ['desc']) };
}

/** The headline figures. Collections are net of refunds. */
export async function getFeesOverview(context) {
  const now = context.clock.now();
  const today = toLocalDate(now, (await getInstitute(context)).timeZone);
  const [collections, totals] = await Promise.all([
    getCollectionsReport(context, { from: `${today.slice(0, 8)}01`, to: today }),
    context.db.findOne(sql`
      select coalesce(sum(amount_minor), 0) as outstanding_minor,
        coalesce(sum(amount_minor) filter (where due_at < ${now}), 0) as overdue_minor,
        (select count(*) from payment_reviews where decision is null) as review_count
      from unpaid_totals`),
  ]);
  return {
    ...totals,
    collectedTodayMinor: collections.days.at(-1).netMinor,
    collectedThisMonthMinor: collections.netMinor,
  };
}
