import { randomUUID } from 'node:crypto';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  createFeeParties,
  createInvoice,
  getInvoice,
  payAtOffice,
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
  ({ admin, student } = await createFeeParties(server));
  invoice = await payOnline(server, student, await createInvoice(admin, student));
});

const refundInvoice = (overrides) => requestRefund(admin, invoice.paymentId, overrides);
const listGatewayRefunds = () => gateway.store.listRefunds(invoice.paymentRef);
const getStatus = async () => (await getInvoice(student, invoice)).status;

test('a full refund goes through the gateway and marks the invoice refunded', async () => {
  await refundInvoice().expect(201);

  expect(listGatewayRefunds()).toMatchObject([{ amount: invoice.amountMinor }]);
  expect(await getStatus()).toBe('refunded');
});

test('a part refund leaves the invoice paid', async () => {
  await refundInvoice({ method: 'cash', amountMinor: 100 });

  expect(await getStatus()).toBe('paid');
});

test('a repeated request refunds once', async () => {
  const refund = { id: randomUUID(), amountMinor: 100 };

  await Promise.all([refundInvoice(refund).expect(201), refundInvoice(refund).expect(201)]);

  expect(listGatewayRefunds()).toHaveLength(1);
});

test('a pending refund counts towards the limit', async () => {
  gateway.faults.delaysRefunds = true;
  await refundInvoice({ amountMinor: 1_000_000 });

  const { body } = await refundInvoice({ method: 'cash', amountMinor: 1_000_000 }).expect(400);

  expect(body.fields).toEqual({ amountMinor: 'At most ₹8,500.00 can be refunded.' });
});

test('a refund requested during an outage is sent by the job', async () => {
  gateway.faults.isDown = true;
  await refundInvoice().expect(201);
  gateway.faults.isDown = false;

  await Promise.all([server.runTask('reconcileRefunds'), server.runTask('reconcileRefunds')]);

  expect(listGatewayRefunds()).toHaveLength(1);
  expect(await getStatus()).toBe('refunded');
});

test('a failed refund goes before an admin and can be issued again', async () => {
  gateway.faults.delaysRefunds = true;
  await refundInvoice();

  await gateway.store.updateRefund(listGatewayRefunds()[0].refund_id, { status: 'failed' });

  expect((await getInvoice(admin, invoice)).payments).toMatchObject([
    { reviewReason: 'refund_failed', refundableMinor: invoice.amountMinor },
  ]);
});

test('cash cannot be refunded through the gateway', async () => {
  const { body } = await payAtOffice(admin, await createInvoice(admin, student));

  await requestRefund(admin, body.paymentId).expect(400);
});

test("a family does not see the office's reason", async () => {
  await refundInvoice({ reason: 'Hardship' });

  expect(JSON.stringify(await getInvoice(student, invoice))).not.toContain('Hardship');
});

test("the gateway does not receive the office's reason", async () => {
  await refundInvoice({ reason: 'Hardship' });

  expect(listGatewayRefunds()).toEqual([expect.not.objectContaining({ reason: 'Hardship' })]);
});

test.each([0, 1])('refunding payment %d of a duplicate pair settles the review', async (index) => {
  invoice = await createInvoice(admin, student);
  const sessionId = await startPayment(student, invoice);
  await payAtOffice(admin, invoice);
  await setGatewayStatus(server, sessionId, 'succeeded');
  const { payments } = await getInvoice(admin, invoice);

  await requestRefund(admin, payments[index].id, { method: 'cash' });

  expect(await getInvoice(admin, invoice)).toMatchObject({
    status: 'paid',
    paymentId: payments[1 - index].id,
    payments: [{ reviewReason: null }, { reviewReason: null }],
  });
});
