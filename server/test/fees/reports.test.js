import { parse } from 'csv-parse/sync';
import { sql } from '../../db/index.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  createFeeParties,
  createInvoice,
  getBody,
  payAtOffice,
  payOnline,
  requestRefund,
} from './support.js';

const RANGE = { from: '2030-03-09', to: '2030-03-10' };
const server = setUpTestServer();
let admin, batch, student, discountedInvoice;

function setLocalTime(localDateTime) {
  server.clock.advance(new Date(`${localDateTime}+05:30`) - server.clock.now());
}

async function getCsvRows(path, query = {}) {
  const { text } = await admin.api.get(path).query(query).expect(200);
  return parse(text, { bom: true, columns: true });
}

beforeAll(async () => {
  setLocalTime('2030-03-09T23:30');
  ({ admin, batch, student } = await createFeeParties(server));
  const price = { amountMinor: 1_000_000, discountMinor: 250_000, taxRateBp: 1800 };
  discountedInvoice = (await payAtOffice(admin, await createInvoice(admin, student, price))).body;

  setLocalTime('2030-03-10T00:30');
  const onlineInvoice = await createInvoice(admin, student, { amountMinor: 50_050 });
  const { paymentId } = await payOnline(server, student, onlineInvoice);
  await requestRefund(admin, paymentId, { amountMinor: 10_000 });

  const plan = { name: 'Physics', kind: 'once', amountMinor: 100, dueDates: ['2030-03-20'] };
  await admin.api.post('/fee-plans').send({ ...plan, batchId: batch.id });
  await createInvoice(admin, student, { amountMinor: 200, dueAt: '2030-02-08T23:59:00+05:30' });
  await createInvoice(admin, student, { amountMinor: 400, dueAt: '2030-02-07T23:59:00+05:30' });
  await createInvoice(admin, student, { amountMinor: 800, dueAt: '2029-10-01T23:59:00+05:30' });
});

beforeEach(() => setLocalTime('2030-03-10T12:00'));

test('with a discount, the invoice, the receipt, the report and the export agree', async () => {
  const receipt = await getBody(student, `/invoices/${discountedInvoice.id}/receipt`);
  const { days } = await getBody(admin, '/fees/collections', RANGE);
  const [row] = await getCsvRows('/fees/collections.csv', RANGE);

  const expected = { discountMinor: 250_000, taxMinor: 135_000, amountMinor: 885_000 };
  expect(discountedInvoice).toMatchObject(expected);
  expect(receipt).toMatchObject(expected);
  expect(days[0].collectedMinor).toBe(885_000);
  expect(row).toMatchObject({ Discount: '2500', Tax: '1350', Amount: '8850' });
});

test("collections are counted by the institute's days", async () => {
  expect((await getBody(admin, '/fees/collections', RANGE)).days).toMatchObject([
    { date: '2030-03-09', netMinor: 885_000 },
    { date: '2030-03-10', netMinor: 40_050 },
  ]);
});

test('a change of time zone moves past collections to its days', async () => {
  await server.db.execute(sql`update institute set time_zone = 'Europe/London'`);
  const { days } = await getBody(admin, '/fees/collections', RANGE);
  await server.db.execute(sql`update institute set time_zone = 'Asia/Kolkata'`);

  expect(days.map((day) => day.netMinor)).toEqual([925_050, 0]);
});

test('collections are counted by method', async () => {
  expect((await getBody(admin, '/fees/collections', RANGE)).methods).toMatchObject([
    { method: 'cash', collectedMinor: 885_000, refundedMinor: 0 },
    { method: 'upi', collectedMinor: 50_050, refundedMinor: 10_000 },
  ]);
});

test('a refund is a negative row of the export', async () => {
  const rows = await getCsvRows('/fees/collections.csv', RANGE);

  expect(rows.at(-1)).toMatchObject({ Type: 'Refund', Amount: '-100' });
});

test.each([
  { from: '2030-03-10', to: '2030-03-09' },
  { from: '2020-01-01', to: '2030-01-01' },
  { from: '2030-00-00', to: '2030-01-01' },
  {},
])('the range %j is refused', async (range) => {
  await admin.api.get('/fees/collections').query(range).expect(400);
});

test('dues are counted by age and batch', async () => {
  expect((await getBody(admin, '/fees/dues')).batches).toMatchObject([
    { batchId: null, amountsByAge: [0, 200, 400, 0, 800] },
    { batchId: batch.id, amountsByAge: [100, 0, 0, 0, 0] },
  ]);
});

test("each page of the dues has its batches and the institute's totals", async () => {
  const { nextCursor } = await getBody(admin, '/fees/dues', { limit: 1 });

  expect(await getBody(admin, '/fees/dues', { limit: 1, cursor: nextCursor })).toMatchObject({
    amountsByAge: [100, 200, 400, 0, 800],
    batches: [{ batchId: batch.id, batchName: 'Physics, Evening batch', outstandingMinor: 100 }],
    nextCursor: null,
  });
});

test('the dues export gives the days overdue', async () => {
  const rows = await getCsvRows('/fees/dues.csv');

  expect(rows.map((row) => row['Days overdue'])).toEqual(['160', '31', '30', '0']);
});

test('the overview agrees with the reports', async () => {
  expect(await getBody(admin, '/fees/overview')).toEqual({
    outstandingMinor: 1500,
    overdueMinor: 1400,
    collectedTodayMinor: 40_050,
    collectedThisMonthMinor: 925_050,
    reviewCount: 0,
  });
});

test("payments are found by their student's name, the latest first", async () => {
  const { items } = await getBody(admin, '/payments', { search: 'asha' });

  expect(items.map((payment) => payment.receiptNumber)).toEqual([2, 1]);
});

test('a search that matches hundreds of people still finds payments', async () => {
  await server.db.execute(
    sql`insert into users (role, name) select 'student', 'Ravi Verma' from generate_series(1, 500)`,
  );

  expect((await getBody(admin, '/payments', { search: 'verma' })).items).toHaveLength(2);
});

test('a payment is found by its receipt number', async () => {
  const { items } = await getBody(admin, '/payments', { search: '000002' });

  expect(items).toMatchObject([{ amountMinor: 50_050 }]);
});
