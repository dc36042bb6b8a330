import { DAY_MS } from '@frontbench/rules/dates';
import { range } from 'es-toolkit/math';
import { raw, sql, withTransaction } from '../../db/index.js';
import { recordOfficePayment } from '../../services/fees/invoiceChanges.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createFeeParties, createInvoice, getBody, payAtOffice, requestRefund } from './support.js';

const server = setUpTestServer({ settings: { PAYMENT_RETENTION_YEARS: 2 } });
let admin, student, invoice;

beforeEach(async () => {
  ({ admin, student } = await createFeeParties(server));
  invoice = (await payAtOffice(admin, await createInvoice(admin, student))).body;
  await requestRefund(admin, invoice.paymentId, { method: 'cash', amountMinor: 100 }).expect(201);
});

const getReceipt = () => getBody(admin, `/invoices/${invoice.id}/receipt`);

test.each([
  'update payments set amount_minor = 1',
  'delete from payments',
  'truncate payments cascade',
  'update refunds set amount_minor = 1',
  'delete from refunds',
  'delete from invoices',
])('the database rejects "%s"', async (statement) => {
  await expect(server.db.execute(raw(statement))).rejects.toThrow('append-only');
});

test('the database rejects refunds above the payment', async () => {
  const insertion = sql`
    insert into refunds (id, payment_id, method, amount_minor, refunded_at)
    values (gen_random_uuid(), ${invoice.paymentId}, 'cash', ${invoice.amountMinor}, now())`;

  await expect(server.db.execute(insertion)).rejects.toThrow('exceed');
});

test('receipt numbers have no gaps after a rollback and concurrent payments', async () => {
  const invoices = await Promise.all(range(8).map(() => createInvoice(admin, student)));
  const rolledBackPayment = withTransaction(server.context, async (transaction) => {
    await recordOfficePayment(transaction, admin, invoices[0].id, {
      method: 'cash',
      reference: '',
    });
    throw new Error('rollback');
  });
  await expect(rolledBackPayment).rejects.toThrow('rollback');

  await Promise.all(invoices.map((dueInvoice) => payAtOffice(admin, dueInvoice).expect(201)));

  const numbers = await server.db.findValues(sql`select receipt_number from payments order by 1`);
  expect(numbers).toEqual(range(1, numbers.length + 1));
});

test('a receipt does not change with the institute or the student', async () => {
  const receipt = await getReceipt();

  await server.db.execute(sql`update institute set name = 'Renamed'`);
  await server.db.execute(sql`update users set name = 'Renamed' where id = ${student.id}`);

  expect(await getReceipt()).toEqual(receipt);
});

describe('after erasure', () => {
  let unpaidInvoice;

  beforeEach(async () => {
    unpaidInvoice = await createInvoice(admin, student);
    await student.api.post('/me/deletion');
    await admin.api.post(`/users/${student.id}/erase`);
  });

  async function purgeAfterDays(dayCount) {
    server.clock.advance(dayCount * DAY_MS);
    await server.runTask('purgeExpiredPaymentRecords');
    server.clock.reset();
  }

  test('the receipt stays during the retention period', async () => {
    await purgeAfterDays(729);

    expect((await getReceipt()).studentName).toBe('Asha Verma');
  });

  test('the payment goes after the retention period', async () => {
    await purgeAfterDays(732);

    const query = sql`select from payments where id = ${invoice.paymentId}`;
    expect(await server.db.hasRows(query)).toBe(false);
  });

  test('a deleted payment leaves the daily collections', async () => {
    await purgeAfterDays(732);

    const { reportedMinor, paidMinor } = await server.db.findOne(sql`
      select (select sum(amount_minor) from daily_collections) as reported_minor,
        (select coalesce(sum(amount_minor), 0) from payments) as paid_minor`);
    expect(reportedMinor).toBe(paidMinor);
  });

  test('an unpaid invoice goes at once', async () => {
    await purgeAfterDays(0);

    await admin.api.get(`/invoices/${unpaidInvoice.id}`).expect(404);
  });
});
