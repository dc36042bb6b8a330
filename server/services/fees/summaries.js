import { raw, sql } from '../../db/index.js';

/** For a query in which the invoice's relation is named `invoices`. */
export const INVOICE_COLUMNS = raw(`
  invoices.id, invoices.student_id, invoices.batch_id, invoices.description, invoices.base_minor,
  invoices.discount_minor, invoices.discount_label, invoices.tax_rate_bp, invoices.tax_minor,
  invoices.amount_minor, invoices.currency, invoices.due_at, invoices.status,
  invoices.status_reason, invoices.payment_id, invoices.payment_ref, invoices.paid_at`);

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
