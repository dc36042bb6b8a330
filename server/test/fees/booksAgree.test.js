import { HOUR_MS } from '@frontbench/rules/dates';
import { range, sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import { sql } from '../../db/index.js';
import { generateGatewayId } from '../../services/fees/gatewayCalls.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  createFeeParties,
  createInvoice,
  getInvoice,
  payAtOffice,
  requestRefund,
  setGatewayStatus,
  startPayment,
} from './support.js';

const RUN_COUNT = Number(process.env.PROPERTY_RUNS ?? 80);
const TIMEOUT_PER_RUN_MS = 3000;

// The changes that a gateway can report, including success after a failure or a cancel.
const NEXT_STATUSES = {
  requires_payment_method: ['processing', 'failed', 'succeeded'],
  processing: ['failed', 'succeeded'],
  failed: ['succeeded'],
  cancelled: ['succeeded'],
  succeeded: [],
};

const server = setUpTestServer();
const pickItem = (items, seed) => items[seed % items.length];
const listSucceededPayments = (store) =>
  [...store.payments.values()].filter(({ status }) => status === 'succeeded');
const sumRefunds = (store, paymentId) =>
  sumBy(store.listRefunds(paymentId), ({ amount }) => amount);

async function expectHandled(request) {
  expect([200, 201, 400, 409, 503]).toContain((await request).status);
}

// Each takes the scenario and a seed that selects what it acts on.
const ACTIONS = {
  tapPay: ({ student, parent, invoice }, seed) =>
    expectHandled(pickItem([student, parent], seed).api.post(`/invoices/${invoice.id}/pay`)),
  doubleTapPay: (scenario) => Promise.all([0, 1].map((seed) => ACTIONS.tapPay(scenario, seed))),
  cancelPayment: ({ student, invoice }) =>
    expectHandled(student.api.post(`/invoices/${invoice.id}/pay/cancel`)),
  payAtOffice: ({ admin, invoice }) => expectHandled(payAtOffice(admin, invoice)),
  async refundHalf({ admin, invoice }, seed) {
    const payment = pickItem((await getInvoice(admin, invoice)).payments, seed);
    if (!payment) return;
    const method = payment.sessionId ? 'gateway' : 'cash';
    const amountMinor = invoice.amountMinor / 2;
    await expectHandled(requestRefund(admin, payment.id, { method, amountMinor }));
  },
  async refundHalfInDashboard({ store }, seed) {
    const { payment_id, amount } = pickItem(listSucceededPayments(store), seed) ?? {};
    if (!payment_id || sumRefunds(store, payment_id) === amount) return;
    await store.createRefund({
      refund_id: generateGatewayId('ref'),
      payment_id,
      amount: amount / 2,
    });
  },
  async advanceGatewayPayment({ store }, seed) {
    const changes = [...store.payments.values()].flatMap(({ payment_id: id, status }) =>
      NEXT_STATUSES[status].map((next) => [id, next]),
    );
    const [id, status] = pickItem(changes, seed) ?? [];
    // Only a payment whose page the server disclosed can be paid.
    const isDisclosed = await server.db.hasRows(sql`select from payment_sessions where id = ${id}`);
    if (isDisclosed && NEXT_STATUSES[store.payments.get(id).status].includes(status)) {
      await setGatewayStatus(server, id, status);
    }
  },
  // Choosing among all past events repeats some, reorders others and drops the rest.
  async deliverEvent({ webhooks }, seed) {
    const event = pickItem(webhooks.events, seed);
    if (event) expect([200, 503]).toContain(await webhooks.deliverEvent(event));
  },
  async reconcile() {
    server.clock.advance(2 * HOUR_MS);
    await server.runTask('reconcilePayments');
    await server.runTask('reconcileRefunds');
  },
  setOutage({ faults }, seed) {
    faults.isDown = seed % 3 === 0;
  },
};

const anyActionName = fc.oneof(
  fc.constantFrom(...Object.keys(ACTIONS)),
  fc.constantFrom(
    'tapPay',
    'advanceGatewayPayment',
    'deliverEvent',
    'refundHalf',
    'refundHalfInDashboard',
  ),
);
// The actions of one step run concurrently.
const anyStep = fc.array(fc.tuple(anyActionName, fc.nat(1000)), { minLength: 1, maxLength: 3 });

async function createScenario() {
  const { store, webhooks, faults } = server.paymentGateway;
  server.clock.reset();
  store.payments.clear();
  store.refunds.clear();
  webhooks.events.length = 0;
  Object.assign(faults, { withholdsWebhooks: true, isDown: false });
  await server.db.execute(sql`update payment_sessions set next_check_at = null`);

  const parties = await createFeeParties(server);
  const invoice = await createInvoice(parties.admin, parties.student);
  await startPayment(parties.student, invoice);
  return { ...parties, invoice, store, webhooks, faults };
}

function expectLedgerMatchesGateway(payments, store) {
  const ledgerEntries = payments
    .filter(({ sessionId }) => sessionId)
    .map((payment) => [payment.sessionId, payment.amountMinor, payment.refundedMinor]);
  const gatewayEntries = listSucceededPayments(store).map(({ payment_id: id, amount }) => [
    id,
    amount,
    sumRefunds(store, id),
  ]);
  expect(ledgerEntries.sort()).toEqual(gatewayEntries.sort());
}

function expectInvoiceMatchesLedger({ status, paymentId, payments }) {
  const settlingPayment = payments.find(({ id }) => id === paymentId);
  expect(Boolean(settlingPayment)).toBe(payments.length > 0);
  expect(status === 'paid').toBe(settlingPayment?.refundableMinor > 0);
  const extraPayments = payments.filter(
    ({ id, refundableMinor }) => id !== paymentId && refundableMinor > 0,
  );
  for (const payment of extraPayments) expect(payment.reviewReason).toBe('duplicate');
}

async function expectOneReceiptPerPayment() {
  const numbers = await server.db.findValues(sql`select receipt_number from payments order by 1`);
  expect(numbers).toEqual(range(1, numbers.length + 1));
}

async function checkScenario(steps) {
  const scenario = await createScenario();
  for (const actions of steps) {
    await Promise.all(actions.map(([name, seed]) => ACTIONS[name](scenario, seed)));
  }
  scenario.faults.isDown = false;
  await ACTIONS.reconcile();

  const invoice = await getInvoice(scenario.admin, scenario.invoice);
  expectLedgerMatchesGateway(invoice.payments, scenario.store);
  expectInvoiceMatchesLedger(invoice);
  await expectOneReceiptPerPayment();
}

test(
  'the books agree with the gateway after any mix of events, taps and office payments',
  () => {
    const anySteps = fc.array(anyStep, { minLength: 4, maxLength: 14 });
    return fc.assert(fc.asyncProperty(anySteps, checkScenario), { numRuns: RUN_COUNT });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
