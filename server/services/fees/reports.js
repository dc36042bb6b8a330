import { addDays, DAY_MS, fromLocalDateTime, toLocalDate } from '@frontbench/rules/dates';
import { AGE_BUCKETS } from '@frontbench/rules/invoices';
import { groupBy, orderBy } from 'es-toolkit/array';
import { range, sumBy } from 'es-toolkit/math';
import { sql } from '../../db/index.js';
import { getInstitute } from '../institute.js';

function summarizeDues(rows) {
  const sumAmounts = (matchingRows) => sumBy(matchingRows, (row) => row.amountMinor);
  const amountsByAge = AGE_BUCKETS.map((_, index) =>
    sumAmounts(rows.filter((row) => row.ageIndex === index)),
  );
  const outstandingMinor = sumAmounts(rows);
  return { amountsByAge, outstandingMinor, overdueMinor: outstandingMinor - amountsByAge[0] };
}

/** What is unpaid, in total and per batch. `amountsByAge` is parallel to AGE_BUCKETS. */
export async function getDuesReport({ db, clock }) {
  const minDays = AGE_BUCKETS.slice(1).map((bucket) => bucket.minDaysOverdue);
  // Invoices share few due times, so grouping by them first leaves few rows to bucket.
  const rows = await db.findAll(sql`
    with by_due_time as (
      select batch_id, due_at, sum(amount_minor) as amount_minor
      from unpaid_invoices group by batch_id, due_at
    ), by_age as (
      select batch_id, sum(amount_minor) as amount_minor, width_bucket(
        date_part('epoch', ${clock.now()} - due_at) / 86400, ${minDays}::float8[]) as age_index
      from by_due_time group by batch_id, age_index
    )
    select by_age.*, courses.title || ', ' || batches.name as batch_name
    from by_age
    left join batches on batches.id = batch_id
    left join courses on courses.id = course_id`);

  const batches = Object.values(groupBy(rows, (row) => row.batchId)).map((batchRows) => {
    const [{ batchId, batchName }] = batchRows;
    return { batchId, batchName, ...summarizeDues(batchRows) };
  });
  const sortedBatches = orderBy(batches, ['overdueMinor', 'outstandingMinor'], ['desc', 'desc']);
  return { ...summarizeDues(rows), batches: sortedBatches };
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
  const getDayStart = (date) => fromLocalDateTime(`${date}T00:00`, timeZone);
  const rows = await context.db.findAll(sql`
    select paid_on as date, method, payment_count, amount_minor as collected_minor, 0 as refunded_minor
    from daily_collections where paid_on between ${from} and ${to} and payment_count > 0
    union all
    select (refunded_at at time zone ${timeZone})::date, method, 0, 0, sum(amount_minor)
    from refunds
    where refunded_at >= ${getDayStart(from)} and refunded_at < ${getDayStart(addDays(to, 1))}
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
      from unpaid_invoices`),
  ]);
  return {
    ...totals,
    collectedTodayMinor: collections.days.at(-1).netMinor,
    collectedThisMonthMinor: collections.netMinor,
  };
}
