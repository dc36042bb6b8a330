import { DAY_MS, MINUTE_MS } from '@frontbench/rules/dates';
import { sql } from '../../db/index.js';
import { getNotificationTitles } from '../support/notifications.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  createFeeParties,
  createInvoice,
  getBody,
  getInvoice,
  payAtOffice,
  payOnline,
  resetGatewayFaults,
  setGatewayStatus,
  startPayment,
} from './support.js';

const APP_ORIGIN = 'http://localhost:8081';
const server = setUpTestServer({ settings: { ALLOWED_ORIGINS: APP_ORIGIN } });
let admin, student, parent, invoice, gateway;

beforeEach(async () => {
  ({ admin, student, parent } = await createFeeParties(server));
  invoice = await createInvoice(admin, student);
  gateway = server.paymentGateway;
  resetGatewayFaults(server);
});

const postToPay = (suffix = '') => student.api.post(`/invoices/${invoice.id}/pay${suffix}`);
const getStatus = async () => (await getInvoice(student, invoice)).status;
const getGatewayStatus = (sessionId) => gateway.store.payments.get(sessionId).status;

describe('starting', () => {
  test('opening the payment page leaves the invoice due', async () => {
    await startPayment(student, invoice);

    expect(await getStatus()).toBe('due');
  });

  test('simultaneous taps by the student and a parent open the same payment', async () => {
    const users = [student, parent, student, parent];

    const sessionIds = await Promise.all(users.map((user) => startPayment(user, invoice)));

    expect(new Set(sessionIds).size).toBe(1);
  });

  test('an expired payment page is replaced', async () => {
    const expiredId = await startPayment(student, invoice);
    server.clock.advance(31 * MINUTE_MS);

    expect(await startPayment(student, invoice)).not.toBe(expiredId);
    expect(getGatewayStatus(expiredId)).toBe('cancelled');
  });

  test('a payment that the gateway no longer knows is replaced', async () => {
    const unknownId = await startPayment(student, invoice);
    gateway.store.payments.delete(unknownId);

    expect(await startPayment(student, invoice)).not.toBe(unknownId);
  });

  test.each(['processing', 'succeeded'])('is refused after a %s payment', async (status) => {
    gateway.faults.withholdsWebhooks = true;
    await setGatewayStatus(server, await startPayment(student, invoice), status);

    await postToPay().expect(409);
  });

  test('a gateway failure is a retryable error', async () => {
    gateway.faults.isDown = true;

    expect((await postToPay().expect(503)).body.code).toBe('gateway_unavailable');
  });

  test('the page returns to an allowed origin', async () => {
    const { body } = await postToPay().set('Origin', APP_ORIGIN);

    expect(body.returnUrl).toBe(`${APP_ORIGIN}/app/invoices/${invoice.id}`);
  });

  test('the page does not return to an unlisted origin', async () => {
    const { body } = await postToPay().set('Origin', 'http://localhost:9');

    expect(body.returnUrl).toBe(`${server.url}/app/invoices/${invoice.id}`);
  });
});

describe('results', () => {
  test('success pays the invoice and issues its receipt', async () => {
    const paidInvoice = await payOnline(server, parent, invoice);

    expect(paidInvoice).toMatchObject({ status: 'paid', paidAt: expect.any(String) });
    expect(await getBody(student, `/invoices/${invoice.id}/receipt`)).toMatchObject({
      studentName: 'Asha Verma',
      amountMinor: invoice.amountMinor,
      method: 'upi',
      reference: paidInvoice.paymentRef,
    });
  });

  test('a failure gives its reason', async () => {
    const sessionId = await startPayment(student, invoice);

    await setGatewayStatus(server, sessionId, 'failed', { error_message: 'Not enough funds' });

    const expected = { status: 'failed', statusReason: 'Not enough funds' };
    expect(await getInvoice(student, invoice)).toMatchObject(expected);
  });

  test('the family is told when money in flight fails', async () => {
    const sessionId = await startPayment(student, invoice);
    await setGatewayStatus(server, sessionId, 'processing');

    await setGatewayStatus(server, sessionId, 'failed');

    expect(await getNotificationTitles(server, parent)).toContain('Payment failed');
  });

  test('a failed invoice can be paid on a retry', async () => {
    await setGatewayStatus(server, await startPayment(student, invoice), 'failed');

    expect((await payOnline(server, student, invoice)).status).toBe('paid');
  });

  test('cancelling closes the payment at the gateway and leaves the invoice due', async () => {
    const sessionId = await startPayment(student, invoice);

    expect((await postToPay('/cancel')).body.status).toBe('due');
    expect(getGatewayStatus(sessionId)).toBe('cancelled');
  });

  test('money in flight cannot be cancelled', async () => {
    await setGatewayStatus(server, await startPayment(student, invoice), 'processing');

    expect((await postToPay('/cancel')).body.status).toBe('processing');
  });

  test("the client's claim of success is ignored", async () => {
    await startPayment(student, invoice);

    const { body } = await postToPay('/refresh').send({ status: 'succeeded' });

    expect(body.status).toBe('due');
  });
});

describe('webhooks', () => {
  let sessionId;

  beforeEach(async () => {
    gateway.faults.withholdsWebhooks = true;
    sessionId = await startPayment(student, invoice);
  });

  async function createEvent(status, overrides) {
    await setGatewayStatus(server, sessionId, status);
    const event = gateway.webhooks.events.at(-1);
    Object.assign(event.content.object, overrides);
    return event;
  }

  test('a wrong signature is refused', async () => {
    const event = await createEvent('succeeded');

    expect(await gateway.webhooks.deliverEvent(event, 'another key')).toBe(401);
    expect(await getStatus()).toBe('due');
  });

  test('a request with no signature or body is refused', async () => {
    await server.api.post('/webhooks/payments').expect(401);
  });

  test.each([
    { amount_received: 100 },
    { amount: 9_000_000, amount_received: 9_000_000 },
    { currency: 'USD' },
  ])('%j is refused', async (overrides) => {
    const event = await createEvent('succeeded', overrides);

    expect(await gateway.webhooks.deliverEvent(event)).toBe(400);
    expect(await getStatus()).toBe('due');
  });

  test("the gateway's surcharge does not stop a payment from settling", async () => {
    const event = await createEvent('succeeded', { amount_received: invoice.amountMinor + 2000 });

    await gateway.webhooks.deliverEvent(event);

    expect(await getStatus()).toBe('paid');
  });

  test("another application's payment is acknowledged", async () => {
    const event = await createEvent('succeeded', { payment_id: 'pay_other' });

    expect(await gateway.webhooks.deliverEvent(event)).toBe(200);
  });

  test('simultaneous repeats give one receipt and one alert', async () => {
    const event = await createEvent('succeeded');

    await Promise.all(Array.from({ length: 6 }, () => gateway.webhooks.deliverEvent(event)));

    expect((await getInvoice(student, invoice)).payments).toHaveLength(1);
    expect(await getNotificationTitles(server, parent)).toEqual([
      'New fee invoice',
      'Payment received',
    ]);
  });

  test.each(['processing', 'failed', 'cancelled'])(
    'a late %s does not undo paid',
    async (status) => {
      const lateEvent = await createEvent(status);
      await gateway.webhooks.deliverEvent(await createEvent('succeeded'));

      await gateway.webhooks.deliverEvent(lateEvent);

      expect(await getStatus()).toBe('paid');
    },
  );
});

describe('reconciliation', () => {
  test('settles an invoice after the app was closed and the webhook lost', async () => {
    gateway.faults.withholdsWebhooks = true;
    await setGatewayStatus(server, await startPayment(student, invoice), 'succeeded');

    await server.runTask('reconcilePayments');

    expect(await getStatus()).toBe('paid');
  });

  test('cancels the open page of an invoice paid at the office during an outage', async () => {
    const sessionId = await startPayment(student, invoice);
    gateway.faults.isDown = true;
    await payAtOffice(admin, invoice).expect(201);
    await server.runJobs();

    gateway.faults.isDown = false;
    server.clock.advance(MINUTE_MS);
    await server.runTask('reconcilePayments');

    expect(getGatewayStatus(sessionId)).toBe('cancelled');
  });

  test('stops asking about a cancelled payment after three days', async () => {
    const sessionId = await startPayment(student, invoice);
    server.clock.advance(4 * DAY_MS);

    await server.runTask('reconcilePayments');

    const query = sql`select next_check_at from payment_sessions where id = ${sessionId}`;
    expect(await server.db.findValues(query)).toEqual([null]);
  });
});

describe('unexpected money', () => {
  const changeDiscount = () =>
    admin.api.put(`/invoices/${invoice.id}/discount`).send({ discountMinor: 100 });
  const voidInvoice = () =>
    admin.api.post(`/invoices/${invoice.id}/void`).send({ reason: 'Error' });

  test.each([
    ['a cancel', () => postToPay('/cancel'), 'paid', 'after_cancel'],
    ['an office payment', () => payAtOffice(admin, invoice), 'paid', 'duplicate'],
    ['a new discount', changeDiscount, 'due', 'invoice_changed'],
    ['voiding', voidInvoice, 'void', 'invoice_changed'],
  ])('after %s is put before an admin', async (_, interrupt, expectedStatus, reviewReason) => {
    const sessionId = await startPayment(student, invoice);
    await interrupt();

    await setGatewayStatus(server, sessionId, 'succeeded');

    const { items } = await getBody(admin, '/payments', { needsDecision: true });
    expect(items[0]).toMatchObject({ sessionId, reviewReason });
    expect(await getStatus()).toBe(expectedStatus);
  });

  test('keeping a payment ends its review', async () => {
    const sessionId = await startPayment(student, invoice);
    await postToPay('/cancel');
    await setGatewayStatus(server, sessionId, 'succeeded');
    const { paymentId } = await getInvoice(admin, invoice);

    const { body } = await admin.api.post(`/payments/${paymentId}/keep`).send({ reason: 'Owed' });

    expect(body).toMatchObject({ reviewReason: null, reviewDecision: 'Owed' });
  });
});
