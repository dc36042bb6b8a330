import express, { Router } from 'express';
import { getIdParam } from '../../middleware/params.js';
import { cancelPayment, refreshPayment, startPayment } from '../../services/fees/onlinePayments.js';
import { handleWebhook } from '../../services/fees/reconciliation.js';
import { createRateLimit } from '../../services/rateLimit.js';

const MAX_PAYMENT_REQUESTS_PER_MINUTE = 120;

/** A browser must return to the origin that holds its sign-in. */
function getAppOrigin({ ALLOWED_ORIGINS, PUBLIC_URL }, request) {
  return ALLOWED_ORIGINS.find((origin) => origin === request.headers.origin) ?? PUBLIC_URL;
}

export function createOnlinePaymentsRouter(context) {
  const router = Router();
  const enforceRateLimit = createRateLimit({ count: MAX_PAYMENT_REQUESTS_PER_MINUTE, seconds: 60 });

  // Each of these routes calls the gateway.
  router.use('/invoices/:id/pay', async (request, response, next) => {
    await enforceRateLimit(request.user.id);
    next();
  });

  router.post('/invoices/:id/pay', async (request, response) => {
    const appOrigin = getAppOrigin(context.settings, request);
    response.json(await startPayment(context, request.user, getIdParam(request), appOrigin));
  });

  router.post('/invoices/:id/pay/refresh', async (request, response) => {
    response.json(await refreshPayment(context, request.user, getIdParam(request)));
  });

  router.post('/invoices/:id/pay/cancel', async (request, response) => {
    response.json(await cancelPayment(context, request.user, getIdParam(request)));
  });

  return router;
}

export function createPaymentWebhookRouter(context) {
  const router = Router();
  // The signature covers the exact bytes of the body.
  const readRawBody = express.raw({ type: () => true, limit: '256kb' });

  router.post('/webhooks/payments', readRawBody, async (request, response) => {
    await handleWebhook(context, request.body ?? Buffer.alloc(0), request.headers);
    response.sendStatus(200);
  });

  return router;
}
