import { sql, withTransaction } from '../../db/index.js';
import { ConflictError, NotFoundError } from '../../errors.js';

const STATUS_CONFLICT_MESSAGES = {
  processing: 'A payment for this invoice is being processed. Wait for its result.',
  paid: 'This invoice is already paid.',
  refunded: 'This invoice was paid and refunded.',
  waived: 'There is nothing to pay on this invoice.',
  void: 'This invoice was cancelled by the office.',
};

export function assertInvoiceStatus({ status }, allowedStatuses) {
  if (allowedStatuses.includes(status)) return;
  throw new ConflictError(STATUS_CONFLICT_MESSAGES[status], `invoice_${status}`);
}

/**
 * Calls `callback(transaction, invoice)` holding the invoice's row lock. Every change to an invoice
 * or to its sessions, payments and refunds takes this lock first, which serializes them.
 */
export function withLockedInvoice(context, invoiceId, callback) {
  return withTransaction(context, async (transaction) => {
    const invoice = await transaction.db.findOne(
      sql`select * from invoices where id = ${invoiceId} for update`,
    );
    if (!invoice) throw new NotFoundError();
    return callback(transaction, invoice);
  });
}

/** Inserts priced invoices, skipping any that exist already, and returns the new rows. */
export function insertInvoices({ db, clock }, invoices) {
  return db.findAll(sql`
    insert into invoices (
      id, student_id, batch_id, instalment_id, is_split_balance, description, base_minor,
      discount_minor, discount_label, has_manual_discount, tax_rate_bp, tax_minor, amount_minor,
      currency, due_at, status, created_at)
    select coalesce(id, gen_random_uuid()), "studentId", "batchId", "instalmentId",
      "isSplitBalance" is true, description, "baseMinor", "discountMinor", "discountLabel",
      "hasManualDiscount" is true, "taxRateBp", "taxMinor", "amountMinor", currency, "dueAt",
      case "amountMinor" when 0 then 'waived' else 'due' end, ${clock.now()}
    from json_to_recordset(${JSON.stringify(invoices)}) as input (
      id uuid, "studentId" uuid, "batchId" uuid, "instalmentId" uuid, "isSplitBalance" boolean,
      description text, "baseMinor" bigint, "discountMinor" bigint, "discountLabel" text,
      "hasManualDiscount" boolean, "taxRateBp" integer, "taxMinor" bigint, "amountMinor" bigint,
      currency text, "dueAt" timestamptz)
    on conflict do nothing
    returning *`);
}

export async function setInvoiceStatus({ db }, invoiceId, status, statusReason = null) {
  await db.execute(sql`
    update invoices set status = ${status}, status_reason = ${statusReason}
    where id = ${invoiceId}`);
}
