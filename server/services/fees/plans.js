import { randomUUID } from 'node:crypto';
import { fromLocalDateTime } from '@frontbench/rules/dates';
import { buildPlanSchedule, getDueTime } from '@frontbench/rules/feePlans';
import { formatCount } from '@frontbench/rules/text';
import { findPage, sql, withTransaction } from '../../db/index.js';
import { NotFoundError, ValidationError } from '../../errors.js';
import { getBatch } from '../batches/batches.js';
import { getInstitute } from '../institute.js';
import { voidMatchingInvoices } from './invoiceChanges.js';
import { formatAmountOf, recordMoneyAudit } from './moneyAudit.js';
import { raiseInvoicesForBatch } from './planInvoices.js';

const MONTHLY_RAISE_TIME = '08:00';

const PLANS_QUERY = sql`
  select fee_plans.*, courses.title || ', ' || batches.name as batch_name, schedule.*
  from fee_plans
  join batches on batches.id = batch_id
  join courses on courses.id = course_id
  cross join lateral (
    select count(*) as instalment_count, min(due_at) as first_due_at, max(due_at) as last_due_at
    from fee_instalments where plan_id = fee_plans.id
  ) as schedule`;

export function listFeePlans({ db }, page) {
  return findPage(db, PLANS_QUERY, { ...page, orderBy: ['created_at', 'id'], descending: true });
}

async function getFeePlan({ db }, planId) {
  const plan = await db.findOne(sql`${PLANS_QUERY} where fee_plans.id = ${planId}`);
  if (!plan) throw new NotFoundError();
  return plan;
}

function buildInstalments(input, { currency, timeZone }, now) {
  const instalments = buildPlanSchedule(input, currency).map(({ startDate, endDate, ...item }) => ({
    ...item,
    dueAt: getDueTime(item.dueDate, timeZone),
    startsAt: startDate ? fromLocalDateTime(`${startDate}T${MONTHLY_RAISE_TIME}`, timeZone) : now,
    endsAt: endDate && getDueTime(endDate, timeZone),
  }));
  if (instalments.some(({ endsAt }) => endsAt && endsAt <= now)) {
    throw new ValidationError('Start a monthly plan in this month or a later one.', 'dueDates.0');
  }
  return instalments;
}

/** Creates the plan and raises its invoices for the batch's current students. */
export async function createFeePlan(context, admin, input) {
  const { id = randomUUID(), batchId, name, kind, amountMinor, taxRateBp } = input;
  const batch = await getBatch(context, admin, batchId);
  if (batch.isArchived) throw new ValidationError('This batch is archived.', 'batchId');
  const institute = await getInstitute(context);
  const now = context.clock.now();
  const instalments = buildInstalments(input, institute, now);

  return withTransaction(context, async (transaction) => {
    const isNew = await transaction.db.hasRows(sql`
      insert into fee_plans (id, batch_id, name, kind, amount_minor, currency, tax_rate_bp, created_at)
      values (
        ${id}, ${batchId}, ${name}, ${kind}, ${amountMinor}, ${institute.currency}, ${taxRateBp},
        ${now})
      on conflict do nothing`);
    if (!isNew) return getFeePlan(transaction, id);

    await transaction.db.execute(sql`
      insert into fee_instalments (
        plan_id, description, base_minor, preceding_minor, due_at, starts_at, ends_at)
      select ${id}, * from json_to_recordset(${JSON.stringify(instalments)}) as input (
        description text, "baseMinor" bigint, "precedingMinor" bigint, "dueAt" timestamptz,
        "startsAt" timestamptz, "endsAt" timestamptz)`);
    await raiseInvoicesForBatch(transaction, batchId);
    const plan = await getFeePlan(transaction, id);
    const summary = `Created a fee plan of ${formatAmountOf(plan)} (${kind}) for ${plan.batchName}`;
    await recordMoneyAudit(transaction, admin, null, summary);
    return plan;
  });
}

function voidUnpaidPlanInvoices(context, planId) {
  const condition = sql`instalment_id in (select id from fee_instalments where plan_id = ${planId})`;
  return voidMatchingInvoices(context, condition, 'The fee plan was withdrawn.');
}

/** A stopped plan raises nothing more. `voidsUnpaid` also withdraws a plan that was a mistake. */
export function stopFeePlan(context, admin, planId, { voidsUnpaid }) {
  return withTransaction(context, async (transaction) => {
    await transaction.db.execute(sql`
      update fee_plans set stopped_at = coalesce(stopped_at, ${context.clock.now()})
      where id = ${planId}`);
    const plan = await getFeePlan(transaction, planId);
    const voidedCount = voidsUnpaid ? await voidUnpaidPlanInvoices(transaction, planId) : 0;
    const summary = `Stopped a fee plan for ${plan.batchName} and voided ${formatCount(voidedCount, 'invoice')}`;
    await recordMoneyAudit(transaction, admin, null, summary);
    return plan;
  });
}
