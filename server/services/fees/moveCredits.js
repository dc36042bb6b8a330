import { allocateCredits } from '@frontbench/rules/feeCredits';
import { formatMoney } from '@frontbench/rules/money';
import { sumBy } from 'es-toolkit/math';
import { sql } from '../../db/index.js';
import { getInstitute } from '../institute.js';
import { recordMoneyAudit } from './moneyAudit.js';

// A move is `{ studentId, fromBatchId, toBatchId }`. Amounts here are before discount and tax.

// A monthly instalment ends with its month, and any other has no end.
const MONTH_COLUMN = sql`to_char(ends_at at time zone (select time_zone from institute), 'YYYY-MM') as month`;

/** A condition on `invoices`: the former batch's plan invoices that were not cancelled or refunded. */
function isCarriedOver({ studentId, fromBatchId }) {
  return sql`
    student_id = ${studentId} and invoices.batch_id = ${fromBatchId} and instalment_id is not null
    and status not in ('void', 'refunded')`;
}

/** For a student who moves back, the new batch's own invoices are no credit against it. */
function listBilledInvoices({ db }, move) {
  return db.findAll(sql`
    select invoices.base_minor, ${MONTH_COLUMN}
    from invoices join fee_instalments on fee_instalments.id = instalment_id
    join fee_plans on fee_plans.id = plan_id
    where ${isCarriedOver(move)} and fee_plans.batch_id <> ${move.toBatchId}`);
}

/** Includes the months that are raised later. */
function listUnbilledInstalments({ db, clock }, { studentId, toBatchId }) {
  return db.findAll(sql`
    select instalments.id, base_minor, ${MONTH_COLUMN}
    from fee_plans join fee_instalments as instalments on plan_id = fee_plans.id
    where batch_id = ${toBatchId} and stopped_at is null
      and (ends_at is null or ends_at > ${clock.now()})
      and not exists (
        select from invoices where instalment_id = instalments.id and student_id = ${studentId})
    order by due_at, instalments.id`);
}

export async function calculateMoveCredits(context, move) {
  const invoices = await listBilledInvoices(context, move);
  const instalments = allocateCredits(invoices, await listUnbilledInstalments(context, move));
  const totals = {
    billedMinor: sumBy(invoices, ({ baseMinor }) => baseMinor),
    newFeeMinor: sumBy(instalments, ({ baseMinor }) => baseMinor),
    creditMinor: sumBy(instalments, ({ creditMinor }) => creditMinor),
  };
  return { instalments, totals };
}

export async function deleteMoveCredits({ db }, { studentId, toBatchId }) {
  await db.execute(sql`
    delete from instalment_credits using fee_instalments, fee_plans
    where student_id = ${studentId} and fee_instalments.id = instalment_id
      and fee_plans.id = plan_id and batch_id = ${toBatchId}`);
}

/**
 * Call it in the move's transaction, before the new enrollment raises invoices. The billed invoices
 * join the new batch, so that they do not read as left behind and a second move counts them again.
 */
export async function applyMoveCredits(transaction, admin, move) {
  const { db } = transaction;
  // Waits for a month that is being raised in the former batch.
  await db.execute(sql`select from batches where id = ${move.fromBatchId} for share`);
  const { instalments, totals } = await calculateMoveCredits(transaction, move);
  await db.execute(
    sql`update invoices set batch_id = ${move.toBatchId} where ${isCarriedOver(move)}`,
  );
  if (totals.creditMinor === 0) return;

  await db.execute(sql`
    insert into instalment_credits (student_id, instalment_id, credit_minor)
    select ${move.studentId}, id, "creditMinor"
    from json_to_recordset(${JSON.stringify(instalments)}) as input (id uuid, "creditMinor" bigint)
    where "creditMinor" > 0`);
  const { currency } = await getInstitute(transaction);
  const summary = `Counted ${formatMoney(totals.creditMinor, currency)} already billed against a new batch's fees`;
  await recordMoneyAudit(transaction, admin, move.studentId, summary);
}
