import { range } from 'es-toolkit/math';
import { generateGatewayId } from '../../services/fees/gatewayCalls.js';
import { getNotificationTitles } from '../support/notifications.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  createFeeParties,
  createInvoice,
  getInvoice,
  INVOICE_AMOUNT_MINOR,
  payOnline,
  requestRefund,
  resetGatewayFaults,
  setGatewayStatus,
  startPayment,
} from './support.js';

const server = setUpTestServer();
let admin, student, invoice, gateway;

beforeEach(async () => {
  resetGatewayFaults(server);
  gateway = server.paymentGateway;
  gateway.store.refunds.clear();
  ({ admin, student } = await createFeeParties(server));
  invoice = await payOnline(server, student, await createInvoice(admin, student));
});

function refundInDashboard(overrides) {
  return gateway.store.createRefund({
    refund_id: generateGatewayId('ref'),
    payment_id: invoice.paymentRef,
    amount: INVOICE_AMOUNT_MINOR,
    ...overrides,
  });
}

const getStatus = async () => (await getInvoice(admin, invoice)).status;
const getPayment = async () => (await getInvoice(admin, invoice)).payments[0];

test('a full refund marks the invoice refunded', async () => {
  await refundInDashboard();

  expect(await getStatus()).toBe('refunded');
});

test('the family is notified', async () => {
  await refundInDashboard();

  expect(await getNotificationTitles(server, student)).toContain('Refund issued');
});

test('concurrent webhooks and the job record one refund', async () => {
  gateway.faults.withholdsWebhooks = true;
  await refundInDashboard({ amount: 100 });
  const deliverEvent = () => gateway.webhooks.deliverEvent(gateway.webhooks.events.at(-1));

  await Promise.all([deliverEvent(), deliverEvent(), server.runTask('reconcileRefunds')]);

  expect((await getPayment()).refunds).toMatchObject([{ amountMinor: 100, status: 'succeeded' }]);
});

test('the job records a refund whose webhook was lost', async () => {
  gateway.faults.withholdsWebhooks = true;
  await refundInDashboard();

  await server.runTask('reconcileRefunds');

  expect(await getStatus()).toBe('refunded');
});

test('the adapter lists more than one page of refunds', async () => {
  gateway.faults.withholdsWebhooks = true;
  await Promise.all(range(101).map(() => refundInDashboard({ amount: 1 })));

  expect(await gateway.payments.listRefunds(new Date(0))).toHaveLength(101);
});

test('a refund that is reported before its payment records both', async () => {
  invoice = await createInvoice(admin, student);
  const sessionId = await startPayment(student, invoice);
  gateway.faults.withholdsWebhooks = true;
  await setGatewayStatus(server, sessionId, 'succeeded');
  gateway.faults.withholdsWebhooks = false;

  await refundInDashboard({ payment_id: sessionId });

  expect(await getStatus()).toBe('refunded');
});

test('a pending refund stops the office from refunding the same money', async () => {
  gateway.faults.delaysRefunds = true;
  await refundInDashboard();
  await server.runTask('reconcileRefunds');

  await requestRefund(admin, invoice.paymentId, { method: 'cash' }).expect(409);
});

test('money that the office had already refunded goes before an admin', async () => {
  await requestRefund(admin, invoice.paymentId, { method: 'cash' });

  await refundInDashboard();

  expect(await getPayment()).toMatchObject({
    reviewReason: 'excess_refund',
    refundedMinor: 2 * INVOICE_AMOUNT_MINOR,
    refundableMinor: 0,
  });
});

test("a refund that supersedes the office's unsent request needs no decision", async () => {
  gateway.faults.isDown = true;
  await requestRefund(admin, invoice.paymentId);
  gateway.faults.isDown = false;
  await refundInDashboard();

  await server.runTask('reconcileRefunds');

  expect(await getPayment()).toMatchObject({
    reviewReason: null,
    refundedMinor: INVOICE_AMOUNT_MINOR,
  });
});

test("a refund of another application's payment is acknowledged", async () => {
  await refundInDashboard();
  const event = structuredClone(gateway.webhooks.events.at(-1));
  event.content.object.payment_id = generateGatewayId('pay');

  expect(await gateway.webhooks.deliverEvent(event)).toBe(200);
});
