import { sumBy } from 'es-toolkit/math';
import express, { Router } from 'express';
import { z } from 'zod';

const CANCELLABLE_STATUSES = [
  'requires_payment_method',
  'requires_confirmation',
  'requires_customer_action',
  'requires_capture',
];

// Hyperswitch rejects unknown fields.
const gatewayIdField = z.string().regex(/^[\w-]{30}$/);
const newPaymentSchema = z.strictObject({
  payment_id: gatewayIdField,
  amount: z.int().positive(),
  currency: z.string().length(3),
  description: z.string().max(255).optional(),
  payment_link: z.literal(true),
  return_url: z.url(),
  session_expiry: z.int().min(60).max(7_890_000).default(900),
  profile_id: z.string().optional(),
});
const newRefundSchema = z.strictObject({
  refund_id: gatewayIdField,
  payment_id: gatewayIdField,
  amount: z.int().positive(),
});
const refundQuerySchema = z.object({
  start_time: z.iso.datetime(),
  limit: z.int().min(1).max(100),
  offset: z.int().min(0),
});

class ApiError extends Error {
  constructor(status, code, message) {
    super(message);
    Object.assign(this, { status, code });
  }
}

function getRecord(records, id) {
  if (!records.has(id)) throw new ApiError(404, 'HE_02', `${id} does not exist in our records`);
  return records.get(id);
}

function assertNewId(records, id) {
  if (records.has(id)) throw new ApiError(400, 'HE_01', `${id} already exists in our records`);
}

function assertRefundable(store, refund) {
  const payment = getRecord(store.payments, refund.payment_id);
  if (payment.status !== 'succeeded') {
    throw new ApiError(400, 'IR_14', `A payment with status ${payment.status} cannot be refunded`);
  }
  const refunds = store.listRefunds(refund.payment_id).filter(({ status }) => status !== 'failed');
  if (sumBy([...refunds, refund], ({ amount }) => amount) > payment.amount) {
    throw new ApiError(400, 'IR_13', 'The refund amount exceeds the amount captured');
  }
}

/** The part of the Hyperswitch API v1 that the adapter uses. */
export function createApiRouter(store, settings, faults) {
  const router = Router();

  router.use(express.json(), (request, response, next) => {
    if (faults.isDown) throw new ApiError(500, 'HE_00', 'Something went wrong');
    if (request.get('api-key') !== settings.HYPERSWITCH_API_KEY) {
      throw new ApiError(401, 'IR_01', 'API key not provided or invalid API key used');
    }
    next();
  });

  router.post('/payments', (request, response) => {
    const input = newPaymentSchema.parse(request.body);
    const payment = {
      ...input,
      status: 'requires_payment_method',
      expires_on: new Date(Date.now() + input.session_expiry * 1000).toISOString(),
      payment_link: { link: `${settings.HYPERSWITCH_URL}/payment_link/${input.payment_id}` },
    };
    assertNewId(store.payments, payment.payment_id);
    store.payments.set(payment.payment_id, payment);
    response.json(payment);
  });

  router.get('/payments/:id', (request, response) => {
    response.json(getRecord(store.payments, request.params.id));
  });

  router.post('/payments/:id/cancel', async (request, response) => {
    const payment = getRecord(store.payments, request.params.id);
    if (!CANCELLABLE_STATUSES.includes(payment.status)) {
      throw new ApiError(
        400,
        'IR_16',
        `A payment with status ${payment.status} cannot be cancelled`,
      );
    }
    await store.updatePayment(payment.payment_id, { status: 'cancelled' });
    response.json(payment);
  });

  router.post('/refunds', async (request, response) => {
    const input = newRefundSchema.parse(request.body);
    // As in Hyperswitch, the amount is checked before the id.
    assertRefundable(store, input);
    assertNewId(store.refunds, input.refund_id);
    response.json(await store.createRefund(input));
  });

  router.post('/refunds/list', (request, response) => {
    const { start_time, limit, offset } = refundQuerySchema.parse(request.body);
    const refunds = [...store.refunds.values()].filter((refund) => refund.created_at >= start_time);
    const data = refunds.reverse().slice(offset, offset + limit);
    response.json({ count: data.length, total_count: refunds.length, data });
  });

  router.get('/refunds/:id', (request, response) => {
    response.json(getRecord(store.refunds, request.params.id));
  });

  router.use(({ status = 400, code = 'IR_06', message }, request, response, _next) => {
    response.status(status).json({ error: { type: 'invalid_request', message, code } });
  });

  return router;
}
