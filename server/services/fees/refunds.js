import { randomUUID } from 'node:crypto';
import { formatMoney } from '@frontbench/rules/money';
import { formatReceiptNumber } from '@frontbench/rules/receipts';
import { sql } from '../../db/index.js';
import { ConflictError, ValidationError } from '../../errors.js';
import { assertGatewayConfigured, generateGatewayId, ignoreGatewayError } from './gatewayCalls.js';
import { submitPendingRefund } from './gatewayRefunds.js';
import { withLockedInvoice } from './invoiceRecords.js';
import { recordMoneyAudit } from './moneyAudit.js';
import { getPayment } from './payments.js';
import { insertRefundRequest, recordRefund } from './refundRecords.js';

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

    const request = await insertRefundRequest(transaction, {
      id,
      paymentId,
      gatewayRefundId,
      method: gatewayRefundId ? payment.method : method,
      amountMinor,
      reason,
    });
    const amount = formatMoney(amountMinor, payment.currency);
    const summary = `Issued a refund of ${amount} on receipt ${formatReceiptNumber(payment.receiptNumber)}`;
    await recordMoneyAudit(transaction, admin, invoice.studentId, summary);
    if (!gatewayRefundId) await recordRefund(transaction, invoice, request);
  });

  if (gatewayRefundId) {
    await submitPendingRefund(context, gatewayRefundId).catch(ignoreGatewayError);
  }
  return getPayment(context, paymentId);
}
