import { isUnpaid, PAYMENT_METHOD_LABELS } from '@frontbench/rules/invoices';
import { formatReceiptNumber } from '@frontbench/rules/receipts';
import { pick } from 'es-toolkit/object';
import { sql } from '../../db/index.js';
import { getInstitute } from '../institute.js';
import { notifyFamilies } from './familyAlerts.js';
import { formatAmountOf, recordMoneyAudit } from './moneyAudit.js';
import { openReview } from './payments.js';
import { closeActiveSession } from './sessionRecords.js';

const PRICE_FIELDS = ['baseMinor', 'discountMinor', 'discountLabel', 'taxRateBp', 'taxMinor'];

/** Copies everything that a receipt shows, so that later changes to its sources cannot alter it. */
async function buildReceiptSnapshot(context, invoice, amountMinor) {
  const institute = await getInstitute(context);
  const [studentName = ''] = await context.db.findValues(
    sql`select name from users where id = ${invoice.studentId}`,
  );
  // A payment that was started before the invoice changed does not match its discount and tax.
  const price =
    amountMinor === invoice.amountMinor
      ? pick(invoice, PRICE_FIELDS)
      : { baseMinor: amountMinor, discountMinor: 0, taxRateBp: 0, taxMinor: 0 };
  return {
    institute: pick(institute, ['name', 'address', 'taxNumber', 'timeZone']),
    studentName,
    description: invoice.description,
    ...price,
  };
}

async function appendPayment(context, invoice, { method, reference, sessionId, amountMinor }) {
  const receipt = await buildReceiptSnapshot(context, invoice, amountMinor);
  return context.db.findOne(sql`
    with counter as (update receipt_counter set last_number = last_number + 1 returning last_number)
    insert into payments (
      invoice_id, session_id, method, reference, amount_minor, currency, paid_at,
      receipt_number, receipt)
    select ${invoice.id}, ${sessionId}, ${method}, ${reference}, ${amountMinor},
      ${invoice.currency}, ${context.clock.now()}, last_number, ${JSON.stringify(receipt)}
    from counter
    returning *`);
}

/** Makes `payment` the one that settles the locked invoice. */
export async function markInvoicePaid(context, payment) {
  await closeActiveSession(context, payment.invoiceId);
  await context.db.execute(sql`
    update invoices set
      status = 'paid', status_reason = null, payment_id = ${payment.id}, paid_at = ${payment.paidAt},
      payment_ref = ${payment.reference || formatReceiptNumber(payment.receiptNumber)}
    where id = ${payment.invoiceId}`);
}

function getReviewReason(invoice, { settlesInvoice, wasCancelled }) {
  if (invoice.paymentId) return 'duplicate';
  if (!settlesInvoice) return 'invoice_changed';
  return wasCancelled ? 'after_cancel' : null;
}

/**
 * Records money received for the locked `invoice`, with its receipt. It settles the invoice only if
 * that is unpaid and of the same amount. Unexpected money is put before an admin.
 */
export async function recordPayment(context, actor, invoice, { wasCancelled, ...details }) {
  const payment = await appendPayment(context, invoice, details);
  const settlesInvoice = isUnpaid(invoice) && payment.amountMinor === invoice.amountMinor;
  if (settlesInvoice) await markInvoicePaid(context, payment);

  const reviewReason = getReviewReason(invoice, { settlesInvoice, wasCancelled });
  if (reviewReason) await openReview(context, payment.id, reviewReason);

  const amount = formatAmountOf(payment);
  const receiptNumber = formatReceiptNumber(payment.receiptNumber);
  const summary = `Received ${amount} (${PAYMENT_METHOD_LABELS[payment.method]}), receipt ${receiptNumber}`;
  await recordMoneyAudit(context, actor, invoice.studentId, summary);
  await notifyFamilies(context, [
    {
      invoice,
      eventKey: `payment-received:${payment.id}`,
      title: settlesInvoice ? 'Payment received' : 'Payment received: the office will check it',
      body: `${amount} for ${invoice.description}. Receipt ${receiptNumber}.`,
    },
  ]);
}
