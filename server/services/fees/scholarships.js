import { calculateInstalmentPrice, EDITABLE_STATUSES } from '@frontbench/rules/invoices';
import { formatRate } from '@frontbench/rules/money';
import { sql, withTransaction } from '../../db/index.js';
import { assertCanViewFees } from '../access/fees.js';
import { saveInvoicePrice } from './invoiceChanges.js';
import { recordMoneyAudit } from './moneyAudit.js';

const NO_SCHOLARSHIP = { label: null, rateBp: 0 };

export async function getScholarship(context, admin, studentId) {
  await assertCanViewFees(context, admin, studentId);
  const scholarship = await context.db.findOne(
    sql`select label, rate_bp from scholarships where student_id = ${studentId}`,
  );
  return scholarship ?? NO_SCHOLARSHIP;
}

/** Applies a scholarship to the student's unpaid plan invoices that have no manual discount. */
async function repricePlanInvoices(context, studentId, { label, rateBp }) {
  const invoices = await context.db.findAll(sql`
    select invoices.*, preceding_minor
    from invoices join fee_instalments on fee_instalments.id = instalment_id
    where student_id = ${studentId} and status = any(${EDITABLE_STATUSES})
      and not has_manual_discount
    order by invoices.id for update of invoices`);
  for (const invoice of invoices) {
    const price = calculateInstalmentPrice(invoice, rateBp);
    await saveInvoicePrice(context, { ...invoice, ...price, discountLabel: label });
  }
}

export async function setScholarship(context, admin, studentId, scholarship) {
  await assertCanViewFees(context, admin, studentId);
  await withTransaction(context, async (transaction) => {
    await transaction.db.execute(sql`
      insert into scholarships (student_id, label, rate_bp)
      values (${studentId}, ${scholarship.label}, ${scholarship.rateBp})
      on conflict (student_id) do update set label = excluded.label, rate_bp = excluded.rate_bp`);
    await repricePlanInvoices(transaction, studentId, scholarship);
    const summary = `Set a scholarship of ${formatRate(scholarship.rateBp)}`;
    await recordMoneyAudit(transaction, admin, studentId, summary);
  });
  return scholarship;
}

export async function removeScholarship(context, admin, studentId) {
  await assertCanViewFees(context, admin, studentId);
  await withTransaction(context, async (transaction) => {
    const deletion = sql`delete from scholarships where student_id = ${studentId}`;
    if (!(await transaction.db.hasRows(deletion))) return;
    await repricePlanInvoices(transaction, studentId, NO_SCHOLARSHIP);
    await recordMoneyAudit(transaction, admin, studentId, 'Removed a scholarship');
  });
}
