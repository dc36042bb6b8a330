import { formatMoney } from '@frontbench/rules/money';
import { sql } from '../../db/index.js';
import { notifyFamilies } from './familyAlerts.js';
import { setInvoiceStatus } from './invoiceRecords.js';
import { markInvoicePaid } from './ledger.js';
import { closeReview, getPayment, listInvoicePayments, openReview } from './payments.js';

/** Stores a pending request, which reserves its amount of the payment. */
export function insertRefundRequest({ db, clock }, request) {
  const { id, paymentId, gatewayRefundId, method, amountMinor, reason } = request;
  return db.findOne(sql`
    insert into refund_requests (
      id, payment_id, gateway_refund_id, method, amount_minor, reason, created_at)
    values (
      ${id}, ${paymentId}, ${gatewayRefundId}, ${method}, ${amountMinor}, ${reason}, ${clock.now()})
    returning *`);
}

/** An invoice that was paid twice stays paid while one of its payments is intact. */
async function applyFullRefund(context, invoice, payment) {
  await closeReview(context, payment.id, 'Refunded');
  if (invoice.paymentId !== payment.id) return;

  const payments = await listInvoicePayments(context, invoice.id);
  const intactPayment = payments.find((other) => other.refundableMinor === invoice.amountMinor);
  if (intactPayment) {
    await markInvoicePaid(context, intactPayment);
    await closeReview(context, intactPayment.id, 'The other payment was refunded');
  } else {
    await setInvoiceStatus(context, invoice.id, 'refunded');
  }
}

/** Marks a request succeeded, and appends its refund to the ledger of the locked `invoice`. */
export async function recordRefund(context, invoice, { id, paymentId, method, amountMinor }) {
  await context.db.execute(
    sql`update refund_requests set status = 'succeeded', failure_reason = null where id = ${id}`,
  );
  await context.db.execute(sql`
    insert into refunds (id, payment_id, method, amount_minor, refunded_at)
    values (${id}, ${paymentId}, ${method}, ${amountMinor}, ${context.clock.now()})`);

  const payment = await getPayment(context, paymentId);
  if (payment.refundedMinor >= payment.amountMinor) {
    await applyFullRefund(context, invoice, payment);
  } else if (payment.reviewReason === 'refund_failed') {
    await closeReview(context, paymentId, 'Refunded in part');
  }
  // The gateway does not know about office refunds, so its dashboard can refund the money again.
  if (payment.refundedMinor > payment.amountMinor) {
    await openReview(context, paymentId, 'excess_refund');
  }

  const body = `${formatMoney(amountMinor, payment.currency)} for ${invoice.description}.`;
  await notifyFamilies(context, [
    { invoice, eventKey: `refund:${id}`, title: 'Refund issued', body },
  ]);
}
