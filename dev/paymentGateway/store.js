/** The stand-in's payments and refunds, in Hyperswitch's wire format. Each change sends a webhook. */
export function createGatewayStore(webhooks, faults) {
  const payments = new Map();
  const refunds = new Map();

  function updatePayment(paymentId, changes) {
    const payment = Object.assign(payments.get(paymentId), { error_message: null }, changes);
    payment.amount_received = payment.status === 'succeeded' ? payment.amount : null;
    return webhooks.emitEvent(`payment_${payment.status}`, 'payment_details', payment);
  }

  function updateRefund(refundId, changes) {
    const refund = Object.assign(refunds.get(refundId), changes);
    return webhooks.emitEvent(`refund_${refund.status}`, 'refund_details', refund);
  }

  /** Tests call this directly to act as the gateway's dashboard. */
  async function createRefund(input) {
    const { currency } = payments.get(input.payment_id);
    const refund = { ...input, currency, status: 'pending', created_at: new Date().toISOString() };
    refunds.set(refund.refund_id, refund);
    if (!faults.delaysRefunds) await updateRefund(refund.refund_id, { status: 'succeeded' });
    return refund;
  }

  function listRefunds(paymentId) {
    return [...refunds.values()].filter((refund) => refund.payment_id === paymentId);
  }

  return { payments, refunds, updatePayment, createRefund, updateRefund, listRefunds };
}
