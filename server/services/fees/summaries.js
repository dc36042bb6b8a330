import { PAYABLE_STATUSES } from '@frontbench/rules/invoices';
import { sql } from '../../db/index.js';

/** True for a payable invoice that falls due after its student was removed from its batch. */
export const IS_DUE_AFTER_REMOVAL = sql`(
  invoices.status = any(${PAYABLE_STATUSES}) and exists (
    select from enrollments
    where enrollments.batch_id = invoices.batch_id and enrollments.student_id = invoices.student_id
      and removed_at < invoices.due_at))`;

/** For a query in which the invoice's relation is named `invoices`. */
export const INVOICE_COLUMNS = sql`
  invoices.id, invoices.student_id, invoices.batch_id, invoices.description, invoices.base_minor,
  invoices.discount_minor, invoices.discount_label, invoices.tax_rate_bp, invoices.tax_minor,
  invoices.amount_minor, invoices.currency, invoices.due_at, invoices.status,
  invoices.status_reason, invoices.payment_id, invoices.payment_ref, invoices.paid_at,
  ${IS_DUE_AFTER_REMOVAL} as is_due_after_removal`;

/** The student's due, failed and processing invoices, earliest due date first. */
export function listUnpaidInvoices({ db }, studentId) {
  return db.findAll(sql`
    select ${INVOICE_COLUMNS} from unpaid_invoices as invoices
    where student_id = ${studentId} order by due_at, id`);
}

/** The institute's currency is fixed once an amount is stored in it. */
export async function canChangeCurrency({ db }) {
  return db.hasRows(
    sql`select where not exists (select from invoices) and not exists (select from fee_plans)`,
  );
}
