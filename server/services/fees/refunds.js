import { randomUUID } from 'node:crypto';
import { formatMoney } from '@frontbench/rules/money';
import { formatReceiptNumber } from '@frontbench/rules/receipts';
import { sql } from '../../db/index.js';
import { ConflictError, ValidationError } from '../../errors.js';
import { notifyFamilies } from './familyAlerts.js';
import {
  assertGatewayConfigured,
  callGateway,
  generateGatewayId,
  ignoreGatewayError,
} from './gatewayCalls.js';
import { setInvoiceStatus, withLockedInvoice } from './invoiceRecords.js';
import { markInvoicePaid } from './ledger.js';
import { recordMoneyAudit } from './moneyAudit.js';
import { closeReview, getPayment, listInvoicePayments } from './payments.js';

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

/** Appends the refund of a succeeded `request` to the ledger of the locked `invoice`. */
async function recordRefund(context, invoice, { id, paymentId, method, amountMinor }) {
  await context.db.execute(sql`
    insert into refunds (id, payment_id, method, amount_minor, refunded_at)
    values (${id}, ${paymentId}, ${method}, ${amountMinor}, ${context.clock.now()})`);
  const payment = await getPayment(context, paymentId);
  if (payment.refundedMinor === payment.amountMinor) {
    await applyFullRefund(context, invoice, payment);
  } else if (payment.reviewReason === 'refund_failed') {
    await closeReview(context, paymentId, 'Refunded in part');
  }
  const body = `${formatMoney(amountMinor, payment.currency)} for ${invoice.description}.`;
  await notifyFamilies(context, [
    { invoice, eventKey: `refund:${id}`, title: 'Refund issued', body },
  ]);
}

/** The family is still owed the money, so the payment goes back before an admin. */
async function reportFailedRefund(context, invoice, payment) {
  await context.db.execute(sql`
    insert into payment_reviews (payment_id, reason) values (${payment.id}, 'refund_failed')
    on conflict (payment_id) do update set reason = excluded.reason, decision = null`);
  const summary = `The gateway could not refund receipt ${formatReceiptNumber(payment.receiptNumber)}`;
  await recordMoneyAudit(context, null, invoice.studentId, summary);
}

/** Submits a pending refund to the gateway, or asks for its result. Idempotent. */
export async function syncGatewayRefund(context, gatewayRefundId) {
  const request = await context.db.findOne(sql`
    select * from refund_requests
    where gateway_refund_id = ${gatewayRefundId} and status = 'pending'`);
  if (!request) return;
  const payment = await getPayment(context, request.paymentId);
  const { status, failureReason } = await callGateway(context, 'submitRefund', {
    id: gatewayRefundId,
    paymentId: payment.sessionId,
    amountMinor: request.amountMinor,
    reason: request.reason,
  });
  if (status === 'pending') return;

  await withLockedInvoice(context, payment.invoiceId, async (transaction, invoice) => {
    const wasPending = await transaction.db.hasRows(sql`
      update refund_requests set status = ${status}, failure_reason = ${failureReason}
      where id = ${request.id} and status = 'pending'`);
    if (!wasPending) return;
    if (status === 'succeeded') await recordRefund(transaction, invoice, request);
    else await reportFailedRefund(transaction, invoice, payment);
  });
}

function assertRefundable(context, payment, { method, amountMinor }) {
  if (payment.refundableMinor === 0) throw new ConflictError('This payment is already refunded.');
  if (amountMinor > payment.refundableMinor) {
    const limit = formatMoney(payment.refundableMinor, payment.currency);
    throw new ValidationError(`At most ${limit} can be refunded.`, 'amountMinor');
  }
  if (method !== 'gateway') return;
  assertGatewayConfigured(context);
  if (!payment.sessionId) {
    throw new ValidationError('Money taken at the office is refunded at the office.', 'method');
  }
}

/** The request is committed before the gateway is called, so a crash cannot lose or double it. */
export async function refundPayment(context, admin, paymentId, input) {
  const { id = randomUUID(), method, amountMinor, reason } = input;
  const gatewayRefundId = method === 'gateway' ? generateGatewayId('ref') : null;
  const { invoiceId } = await getPayment(context, paymentId);

  await withLockedInvoice(context, invoiceId, async (transaction, invoice) => {
    if (await transaction.db.hasRows(sql`select from refund_requests where id = ${id}`)) return;
    const payment = await getPayment(transaction, paymentId);
    assertRefundable(context, payment, input);

    const request = await transaction.db.findOne(sql`
      insert into refund_requests (
        id, payment_id, gateway_refund_id, method, amount_minor, reason, status, created_at)
      values (
        ${id}, ${paymentId}, ${gatewayRefundId}, ${gatewayRefundId ? payment.method : method},
        ${amountMinor}, ${reason}, ${gatewayRefundId ? 'pending' : 'succeeded'},
        ${context.clock.now()})
      returning *`);
    const amount = formatMoney(amountMinor, payment.currency);
    const summary = `Issued a refund of ${amount} on receipt ${formatReceiptNumber(payment.receiptNumber)}`;
    await recordMoneyAudit(transaction, admin, invoice.studentId, summary);
    if (!gatewayRefundId) await recordRefund(transaction, invoice, request);
  });

  if (gatewayRefundId) await syncGatewayRefund(context, gatewayRefundId).catch(ignoreGatewayError);
  return getPayment(context, paymentId);
}
