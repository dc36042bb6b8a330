import { RequestError } from '../errors.js';

/*
 * The interface of `context.payments`. The caller chooses every id.
 * - createPayment({ id, amountMinor, currency, description, returnUrl, lifetimeSeconds }) → the
 *   address of the hosted payment page.
 * - getPayment(id), cancelPayment(id) → PaymentState, or null for an unknown id. cancelPayment
 *   returns the unchanged state of a payment that can no longer be cancelled.
 * - submitRefund({ id, paymentId, amountMinor, currency }) → RefundState. It is idempotent.
 * - listRefunds(startTime) → the RefundState of each refund created since then, including those
 *   issued in the gateway's dashboard.
 * - parseWebhook(rawBody, headers) → { payment?: PaymentState, refund?: RefundState }, or null if
 *   the signature is wrong.
 *
 * PaymentState: { id, status, amountMinor, currency, method, failureReason }, where status is open,
 * processing, failed, cancelled or succeeded, and method is card, upi or online.
 * RefundState: { id, paymentId, status, amountMinor, currency, failureReason }, where status is
 * pending, failed or succeeded.
 */

/** The gateway was unreachable or answered unexpectedly. `cause` has the technical reason. */
export class PaymentGatewayError extends RequestError {
  constructor(cause) {
    const message = 'Online payment is not available right now. Try again in a few minutes.';
    super(503, 'gateway_unavailable', message);
    this.cause = cause;
  }
}
