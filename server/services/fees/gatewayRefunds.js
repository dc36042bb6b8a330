import { randomUUID } from 'node:crypto';
import { formatReceiptNumber } from '@frontbench/rules/receipts';
import { sql } from '../../db/index.js';
import { callGateway } from './gatewayCalls.js';
import { withLockedInvoice } from './invoiceRecords.js';
import { formatAmountOf, recordMoneyAudit } from './moneyAudit.js';
import { getPayment, openReview } from './payments.js';
import { insertRefundRequest, recordRefund } from './refundRecords.js';
import { findSession } from './sessionRecords.js';
import { syncSession } from './sessionSync.js';

// A request only moves to a higher rank, so repeated and reordered reports have the same result.
const STATUS_RANKS = { pending: 0, failed: 1, succeeded: 2 };

/** A refund can be reported before its payment, so an unsettled session is synchronized first. */
async function findRefundedPayment(context, sessionId) {
  const session = await findSession(context, sessionId);
  if (session && session.status !== 'succeeded') await syncSession(context, session);
  return context.db.findOne(sql`
    select id, invoice_id, method, currency, receipt_number from payments
    where session_id = ${sessionId}`);
}

/** Stores a request for a refund that was issued in the gateway's own dashboard. */
async function importRefundRequest(context, invoice, payment, state) {
  const receiptNumber = formatReceiptNumber(payment.receiptNumber);
  const summary = `The gateway reported a refund of ${formatAmountOf(state)} on receipt ${receiptNumber}`;
  await recordMoneyAudit(context, null, invoice.studentId, summary);
  return insertRefundRequest(context, {
    id: randomUUID(),
    paymentId: payment.id,
    gatewayRefundId: state.id,
    method: payment.method,
    amountMinor: state.amountMinor,
    reason: 'Issued in the gateway’s dashboard',
  });
}

/** A payment whose money is still owed to the family goes back before an admin. */
async function recordRefundFailure(context, invoice, request, failureReason) {
  await context.db.execute(sql`
    update refund_requests set status = 'failed', failure_reason = ${failureReason}
    where id = ${request.id}`);
  const payment = await getPayment(context, request.paymentId);
  if (payment.refundableMinor > 0) await openReview(context, payment.id, 'refund_failed');
  const summary = `The gateway could not refund receipt ${formatReceiptNumber(payment.receiptNumber)}`;
  await recordMoneyAudit(context, null, invoice.studentId, summary);
}

/** Applies the gateway's RefundState, whoever issued the refund. Idempotent. */
export async function applyRefundState(context, state) {
  const payment = await findRefundedPayment(context, state.paymentId);
  // The gateway may serve other applications too.
  if (!payment) return;
  if (state.currency !== payment.currency) {
    context.logger.warn({ refundId: state.id }, 'gateway refund currency does not match');
    return;
  }

  await withLockedInvoice(context, payment.invoiceId, async (transaction, invoice) => {
    let request = await transaction.db.findOne(
      sql`select * from refund_requests where gateway_refund_id = ${state.id}`,
    );
    request ??= await importRefundRequest(transaction, invoice, payment, state);
    if (STATUS_RANKS[state.status] <= STATUS_RANKS[request.status]) return;
    if (state.status === 'succeeded') await recordRefund(transaction, invoice, request);
    else await recordRefundFailure(transaction, invoice, request, state.failureReason);
  });
}

/** Submits a pending request to the gateway, or asks for its result. Idempotent. */
export async function submitPendingRefund(context, gatewayRefundId) {
  const request = await context.db.findOne(sql`
    select * from refund_requests
    where gateway_refund_id = ${gatewayRefundId} and status = 'pending'`);
  if (!request) return;
  const payment = await getPayment(context, request.paymentId);
  const state = await callGateway(context, 'submitRefund', {
    id: gatewayRefundId,
    paymentId: payment.sessionId,
    amountMinor: request.amountMinor,
    currency: payment.currency,
  });
  await applyRefundState(context, state);
}
