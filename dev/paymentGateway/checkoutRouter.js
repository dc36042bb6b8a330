import express, { Router } from 'express';
import { renderCheckoutPage, renderClosedPage } from './checkoutPage.js';
import { PROCESSING_DELAY_MS, TEST_INSTRUMENTS } from './testInstruments.js';

function buildReturnUrl({ return_url, payment_id, status }) {
  return `${return_url}?${new URLSearchParams({ payment_id, status })}`;
}

/** The hosted payment page. */
export function createCheckoutRouter(store) {
  const router = Router();

  router.use('/payment_link/:id', express.urlencoded(), (request, response, next) => {
    const payment = store.payments.get(request.params.id);
    const isOpen =
      payment?.status === 'requires_payment_method' && new Date(payment.expires_on) > new Date();
    response.set('Cache-Control', 'no-store');
    response.locals.payment = payment;
    if (isOpen) next();
    else response.status(payment ? 200 : 404).send(renderClosedPage(payment));
  });

  router.get('/payment_link/:id', (request, response) => {
    const method = request.query.method === 'upi' ? 'upi' : 'card';
    response.send(renderCheckoutPage(response.locals.payment, method));
  });

  router.post('/payment_link/:id', async (request, response) => {
    const { payment } = response.locals;
    const { cardNumber = '', upiId } = request.body ?? {};
    const method = upiId === undefined ? 'card' : 'upi';
    const outcome = TEST_INSTRUMENTS[method].get(String(upiId ?? cardNumber).replace(/\s/g, ''));
    if (!outcome) {
      const error = 'Use one of the test values listed below.';
      response.status(400).send(renderCheckoutPage(payment, method, error));
      return;
    }

    const updatePayment = (changes) => store.updatePayment(payment.payment_id, changes);
    const { status, message } = outcome;
    await updatePayment({ status, payment_method: method, error_message: message });
    if (status === 'processing') {
      setTimeout(updatePayment, PROCESSING_DELAY_MS, { status: 'succeeded' }).unref();
    }
    response.redirect(303, buildReturnUrl(payment));
  });

  router.post('/payment_link/:id/cancel', async (request, response) => {
    await store.updatePayment(request.params.id, { status: 'cancelled' });
    response.redirect(303, buildReturnUrl(response.locals.payment));
  });

  return router;
}
