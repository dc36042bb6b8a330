import { addDays, toLocalDate } from '@frontbench/rules/dates';
import { getDueTime } from '@frontbench/rules/feePlans';
import { calculateInstalmentPrice } from '@frontbench/rules/invoices';
import { sortBy, uniqBy } from 'es-toolkit/array';
import { sql, withTransaction } from '../../db/index.js';
import { getInstitute } from '../institute.js';
import { notifyNewInvoices } from './familyAlerts.js';
import { insertInvoices } from './invoiceRecords.js';

// An instalment whose date has passed is due this many days after it is raised.
const LATE_JOINER_GRACE_DAYS = 7;

function findMissingInvoices({ db, clock }, batchId, studentFilter) {
  const now = clock.now();
  return db.findAll(sql`
    select batch_students.student_id, batch_id, instalments.id as instalment_id,
      description || case when credit_minor is null then '' else ' (difference)' end as description,
      base_minor - coalesce(credit_minor, 0) as base_minor,
      preceding_minor, due_at, tax_rate_bp, currency, scholarships.label as discount_label,
      coalesce(scholarships.rate_bp, 0) as discount_rate_bp
    from fee_plans
    join batches on batches.id = batch_id and archived_at is null
    join fee_instalments as instalments on plan_id = fee_plans.id
    join batch_students using (batch_id)
    left join scholarships using (student_id)
    left join instalment_credits as credits
      on credits.student_id = batch_students.student_id and credits.instalment_id = instalments.id
    where batch_id = ${batchId} and ${studentFilter} and stopped_at is null
      and base_minor > coalesce(credit_minor, 0)
      and starts_at <= ${now} and (ends_at is null or ends_at > ${now})
      and not exists (
        select from invoices
        where instalment_id = instalments.id and student_id = batch_students.student_id
          and not is_split_balance)`);
}

async function raiseMissingInvoices(context, batchId, studentFilter) {
  const missingInvoices = await findMissingInvoices(context, batchId, studentFilter);
  if (missingInvoices.length === 0) return;

  const now = context.clock.now();
  const { timeZone } = await getInstitute(context);
  const graceDate = addDays(toLocalDate(now, timeZone), LATE_JOINER_GRACE_DAYS);
  const graceDueAt = getDueTime(graceDate, timeZone);
  const invoices = await insertInvoices(
    context,
    missingInvoices.map((invoice) => ({
      ...invoice,
      ...calculateInstalmentPrice(invoice, invoice.discountRateBp),
      dueAt: invoice.dueAt < now ? graceDueAt : invoice.dueAt,
    })),
  );
  // A family hears of its first instalment now, and of the later ones from reminders.
  const firstInvoices = uniqBy(sortBy(invoices, ['dueAt']), (invoice) => invoice.studentId);
  await notifyNewInvoices(context, firstInvoices);
}

// The two batch row locks below conflict, so a student who joins as a plan starts is not missed.

/** Raises what the batch's plans charge to students who have just been enrolled. Idempotent. */
export function raiseInvoicesForStudents(context, batchId, studentIds) {
  return withTransaction(context, async (transaction) => {
    await transaction.db.execute(sql`select from batches where id = ${batchId} for share`);
    await raiseMissingInvoices(
      transaction,
      batchId,
      sql`batch_students.student_id = any(${studentIds})`,
    );
  });
}

/** Raises every started instalment of the batch's plans for its current students. Idempotent. */
export function raiseInvoicesForBatch(context, batchId) {
  return withTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    await db.execute(sql`select from batches where id = ${batchId} for no key update`);
    await db.execute(sql`
      update fee_instalments set is_raised = true
      where not is_raised and starts_at <= ${clock.now()}
        and plan_id in (select id from fee_plans where batch_id = ${batchId})`);
    await raiseMissingInvoices(transaction, batchId, sql`true`);
  });
}

export async function raiseMonthlyInvoices(context) {
  const batchIds = await context.db.findValues(sql`
    select distinct batch_id from fee_instalments join fee_plans on fee_plans.id = plan_id
    where not is_raised and starts_at <= ${context.clock.now()}`);
  for (const batchId of batchIds) await raiseInvoicesForBatch(context, batchId);
}
