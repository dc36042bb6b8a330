import { createHmac, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import { PaymentGatewayError } from './paymentGateway.js';

const REQUEST_TIMEOUT_MS = 8000;
const REFUND_PAGE_SIZE = 100;
const UNKNOWN_ID_CODE = 'HE_02';
const UNCANCELLABLE_CODE = 'IR_16';
// A duplicate id, an excessive amount, an unrefundable state and an unknown payment.
const REFUND_REFUSAL_CODES = ['HE_01', 'IR_13', 'IR_14', UNKNOWN_ID_CODE];

// Any other status means that money may be in flight, and maps to "processing".
const PAYMENT_STATUSES = {
  requires_payment_method: 'open',
  requires_confirmation: 'open',
  requires_customer_action: 'open',
  succeeded: 'succeeded',
  failed: 'failed',
  cancelled: 'cancelled',
  cancelled_post_capture: 'cancelled',
  expired: 'cancelled',
};

const paymentSchema = z
  .object({
    payment_id: z.string(),
    status: z.string(),
    amount: z.int(),
    amount_received: z.int().nullish(),
    currency: z.string(),
    payment_method: z.string().nullish(),
    error_message: z.string().nullish(),
  })
  .transform((payment) => ({
    id: payment.payment_id,
    status: PAYMENT_STATUSES[payment.status] ?? 'processing',
    // `amount_received` exceeds `amount` when Hyperswitch adds a surcharge, which is not a fee.
    amountMinor: Math.min(payment.amount_received || payment.amount, payment.amount),
    currency: payment.currency,
    method: ['card', 'upi'].includes(payment.payment_method) ? payment.payment_method : 'online',
    failureReason: payment.error_message ?? null,
  }));

const paymentLinkSchema = z
  .object({ payment_link: z.object({ link: z.url({ protocol: /^https?$/ }) }) })
  .transform((payment) => payment.payment_link.link);

const refundSchema = z
  .object({
    refund_id: z.string(),
    payment_id: z.string(),
    status: z.string(),
    amount: z.int(),
    currency: z.string(),
    error_message: z.string().nullish(),
  })
  .transform((refund) => ({
    id: refund.refund_id,
    paymentId: refund.payment_id,
    status: ['succeeded', 'failed'].includes(refund.status) ? refund.status : 'pending',
    amountMinor: refund.amount,
    currency: refund.currency,
    failureReason: refund.error_message ?? null,
  }));

const refundPageSchema = z.object({ data: z.array(refundSchema) }).transform((page) => page.data);

function isSignatureValid(rawBody, signature, key) {
  const expected = createHmac('sha512', key).update(rawBody).digest();
  const actual = Buffer.from(signature ?? '', 'hex');
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

/** Implements the interface of paymentGateway.js with the Hyperswitch API v1. */
export function createHyperswitchPayments(settings) {
  /** Resolves to `{ data }`, or to `{ refusal }` for an error code in `refusalCodes`. */
  async function sendRequest(path, { body, schema, refusalCodes = [] }) {
    try {
      const response = await fetch(settings.HYPERSWITCH_URL + path, {
        method: body ? 'POST' : 'GET',
        headers: { 'api-key': settings.HYPERSWITCH_API_KEY, 'content-type': 'application/json' },
        body: body && JSON.stringify(body),
        // Following a redirect would forward the API key.
        redirect: 'error',
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      const reply = await response.json();
      if (response.ok) return { data: schema.parse(reply) };
      if (refusalCodes.includes(reply.error?.code)) return { data: null, refusal: reply.error };
      throw new Error(`Hyperswitch answered ${path} with ${response.status} ${reply.error?.code}`);
    } catch (error) {
      throw new PaymentGatewayError(error.cause ?? error);
    }
  }

  async function retrieveRecord(path, schema) {
    const options = { schema, refusalCodes: [UNKNOWN_ID_CODE] };
    return (await sendRequest(`${path}?force_sync=true`, options)).data;
  }

  const getPayment = (id) => retrieveRecord(`/payments/${id}`, paymentSchema);
  const getRefund = (id) => retrieveRecord(`/refunds/${id}`, refundSchema);

  async function createPayment(payment) {
    const body = {
      payment_id: payment.id,
      amount: payment.amountMinor,
      currency: payment.currency,
      description: payment.description,
      payment_link: true,
      return_url: payment.returnUrl,
      session_expiry: payment.lifetimeSeconds,
      profile_id: settings.HYPERSWITCH_PROFILE_ID,
    };
    return (await sendRequest('/payments', { body, schema: paymentLinkSchema })).data;
  }

  async function cancelPayment(id) {
    const { data } = await sendRequest(`/payments/${id}/cancel`, {
      body: { cancellation_reason: 'abandoned' },
      schema: paymentSchema,
      refusalCodes: [UNCANCELLABLE_CODE, UNKNOWN_ID_CODE],
    });
    return data ?? getPayment(id);
  }

  async function submitRefund(refund) {
    const existingRefund = await getRefund(refund.id);
    if (existingRefund) return existingRefund;

    const { data, refusal } = await sendRequest('/refunds', {
      body: { refund_id: refund.id, payment_id: refund.paymentId, amount: refund.amountMinor },
      schema: refundSchema,
      refusalCodes: REFUND_REFUSAL_CODES,
    });
    if (data) return data;
    // A concurrent submission of the same id is also refused, so only a missing refund has failed.
    const failedState = { ...refund, status: 'failed', failureReason: refusal.message };
    return (await getRefund(refund.id)) ?? failedState;
  }

  async function listRefunds(startTime) {
    const refunds = [];
    for (;;) {
      const body = {
        start_time: startTime.toISOString(),
        profile_id: settings.HYPERSWITCH_PROFILE_ID,
        limit: REFUND_PAGE_SIZE,
        offset: refunds.length,
      };
      const { data: page } = await sendRequest('/refunds/list', { body, schema: refundPageSchema });
      refunds.push(...page);
      if (page.length < REFUND_PAGE_SIZE) return refunds;
    }
  }

  function parseWebhook(rawBody, headers) {
    const signature = headers['x-webhook-signature-512'];
    if (!isSignatureValid(rawBody, signature, settings.HYPERSWITCH_WEBHOOK_KEY)) return null;
    const { type, object } = JSON.parse(rawBody).content;
    if (type === 'payment_details') return { payment: paymentSchema.parse(object) };
    if (type === 'refund_details') return { refund: refundSchema.parse(object) };
    return {};
  }

  return { createPayment, getPayment, cancelPayment, submitRefund, listRefunds, parseWebhook };
}
