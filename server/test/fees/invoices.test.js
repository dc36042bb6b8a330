import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@frontbench/rules/dates';
import { sql } from '../../db/index.js';
import { canChangeCurrency } from '../../services/fees/summaries.js';
import { createLinkedParent, createUser } from '../support/factories.js';
import { getNotificationTitles } from '../support/notifications.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createFeeParties, createInvoice, getBody, listInvoices, payAtOffice } from './support.js';

const server = setUpTestServer();
let admin, teacher, student, parent, invoice;

beforeEach(async () => {
  ({ admin, teacher, student, parent } = await createFeeParties(server));
  invoice = await createInvoice(admin, student);
});

const getTimeAfterDays = (dayCount) => addMilliseconds(new Date(), dayCount * DAY_MS);

function sendRequest(user, route) {
  const [method, path] = route
    .replace(':invoice', invoice.id)
    .replace(':student', student.id)
    .split(' ');
  return user.api[method.toLowerCase()](path);
}

describe('access', () => {
  test.each([
    'GET /students/:student/invoices',
    'GET /invoices/:invoice',
    'GET /invoices/:invoice/receipt',
    'POST /invoices/:invoice/pay',
    'POST /invoices/:invoice/pay/refresh',
    'POST /invoices/:invoice/pay/cancel',
  ])('%s is hidden from teachers, other students and unapproved parents', async (route) => {
    await payAtOffice(admin, invoice);
    const otherStudent = await createUser(server, 'student');
    const pendingParent = await createLinkedParent(server, student, { status: 'pending' });

    for (const user of [teacher, otherStudent, pendingParent]) {
      await sendRequest(user, route).expect(404);
    }
  });

  test.each([
    'GET /invoices',
    'POST /invoices',
    'POST /invoices/:invoice/office-payments',
    'PUT /invoices/:invoice/discount',
    'POST /invoices/:invoice/split',
    'POST /invoices/:invoice/void',
    'GET /payments',
    'POST /payments/:invoice/refunds',
    'POST /fee-plans',
    'PUT /students/:student/scholarship',
    'GET /fees/dues.csv',
  ])('%s is for admins only', async (route) => {
    for (const user of [teacher, student, parent]) await sendRequest(user, route).expect(403);
  });

  test("a receipt cannot be read through another family's invoice", async () => {
    const otherInvoice = await createInvoice(admin, await createUser(server, 'student'));
    const { paymentId } = (await payAtOffice(admin, otherInvoice)).body;

    await student.api.get(`/invoices/${invoice.id}/receipt`).query({ paymentId }).expect(404);
  });
});

describe('raising', () => {
  test.each([
    { amountMinor: 0 },
    { amountMinor: 10.5 },
    { amountMinor: '500' },
    { amountMinor: 1e15 },
    { currency: 'USD' },
    { discountMinor: 2_000_000 },
    { studentId: '00000000-0000-4000-8000-000000000000' },
  ])('%j is reported for its field', async (overrides) => {
    const input = { ...invoice, id: undefined, ...overrides };

    const { body } = await admin.api.post('/invoices').send(input).expect(400);

    expect(body.fields).toHaveProperty(Object.keys(overrides));
  });

  test('a repeated request raises one invoice', async () => {
    const id = randomUUID();

    await Promise.all([
      createInvoice(admin, student, { id }),
      createInvoice(admin, student, { id }),
    ]);

    expect(await listInvoices(student)).toHaveLength(2);
  });

  test('an invoice fixes the currency', async () => {
    expect(await canChangeCurrency(server)).toBe(false);
  });
});

describe('listing', () => {
  test('a family pages through unpaid invoices before paid ones', async () => {
    const laterInvoice = await createInvoice(admin, student, { dueAt: getTimeAfterDays(40) });
    await payAtOffice(admin, invoice);
    const path = `/students/${student.id}/invoices`;

    const firstPage = await getBody(parent, path, { limit: 1 });
    const secondPage = await getBody(parent, path, { cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ id: laterInvoice.id }]);
    expect(secondPage.items).toMatchObject([{ id: invoice.id }]);
  });

  test('a family sees what is overdue', async () => {
    await createInvoice(admin, student, { amountMinor: 500, dueAt: getTimeAfterDays(-1) });

    expect(await getBody(parent, `/students/${student.id}/invoices`)).toMatchObject({
      outstandingMinor: invoice.amountMinor + 500,
      overdueMinor: 500,
    });
  });

  test("the office finds a student's overdue invoices by name", async () => {
    const zoya = await createUser(server, 'student', { name: 'Zoya Menon' });
    await createInvoice(admin, zoya);
    const { id } = await createInvoice(admin, zoya, { dueAt: getTimeAfterDays(-1) });

    const { items } = await getBody(admin, '/invoices', { search: 'zoya', status: 'overdue' });

    expect(items).toMatchObject([{ id, studentName: 'Zoya Menon' }]);
  });
});

describe('changes at the office', () => {
  const splitInvoice = (amountMinor) =>
    admin.api
      .post(`/invoices/${invoice.id}/split`)
      .send({ amountMinor, balanceDueAt: getTimeAfterDays(30) });
  const voidInvoice = (reason) => admin.api.post(`/invoices/${invoice.id}/void`).send({ reason });

  test('two simultaneous office payments record one', async () => {
    const responses = await Promise.all([payAtOffice(admin, invoice), payAtOffice(admin, invoice)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  test('an office payment of another amount is refused', async () => {
    await payAtOffice(admin, invoice, { amountMinor: 100 }).expect(409);
  });

  test('an office payment is in the audit log', async () => {
    await payAtOffice(admin, invoice);

    const summaries = await server.db.findValues(sql`
      select summary from audit_entries
      where actor_id = ${admin.id} and subject_user_id = ${student.id} and category = 'money'`);
    expect(summaries).toContainEqual(expect.stringContaining('Received ₹18,500.00 (Cash)'));
  });

  test('a split leaves the part and raises the balance', async () => {
    await splitInvoice(500_000).expect(200);

    expect(await listInvoices(student)).toMatchObject([
      { id: invoice.id, amountMinor: 500_000 },
      { description: 'Term 2 fee (balance)', amountMinor: 1_350_000 },
    ]);
  });

  test('a repeated split is refused', async () => {
    await splitInvoice(500_000);

    await splitInvoice(500_000).expect(400);
  });

  test('voiding needs a reason', async () => {
    await voidInvoice(' ').expect(400);
  });

  test('a void invoice cannot be paid', async () => {
    await voidInvoice('Raised twice');

    await student.api.post(`/invoices/${invoice.id}/pay`).expect(409);
  });

  test('a paid invoice cannot be voided', async () => {
    await payAtOffice(admin, invoice);

    await voidInvoice('Raised twice').expect(409);
  });
});

describe('reminders', () => {
  async function runRemindersDaily(dayCount) {
    for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
      server.clock.advance(DAY_MS);
      await server.runTask('sendFeeReminders');
    }
  }

  test('the student and the parent get one before and one after the due date', async () => {
    await runRemindersDaily(20);

    const expectedTitles = ['Fee due soon', 'Fee overdue', 'New fee invoice'];
    expect(await getNotificationTitles(server, student)).toEqual(expectedTitles);
    expect(await getNotificationTitles(server, parent)).toEqual(expectedTitles);
  });

  test('a paid invoice gets none', async () => {
    await payAtOffice(admin, invoice);

    await runRemindersDaily(12);

    expect(await getNotificationTitles(server, student)).toEqual([
      'New fee invoice',
      'Payment received',
    ]);
  });

  test('a due date that passed long ago gets none', async () => {
    server.clock.advance(30 * DAY_MS);

    await runRemindersDaily(1);

    expect(await getNotificationTitles(server, student)).toEqual(['New fee invoice']);
  });
});
