import { readFile } from 'node:fs/promises';
import { createFeeParties, createInvoice, getInvoice } from '../../server/test/fees/support.js';
import { test } from '../support/adminSite.js';
import {
  expect,
  expectNoSeriousAxeFindings,
  getButton,
  getField,
  getVisibleText,
} from '../support/fixtures.js';

const ACCEPTED_CARD = '4242 4242 4242 4242';
const DECLINED_CARD = '4000 0000 0000 0002';
const FIRST_RECEIPT_TITLE = 'Paid · Receipt 000001';

async function payWithCard(page, cardNumber) {
  await getField(page, 'Card number').fill(cardNumber);
  await getButton(page, 'Pay ₹18,500.00').click();
}

test('acceptance check 10: a cancelled payment stays due, and a good card gives a receipt', async ({
  server,
  openApp,
}) => {
  const { admin, student } = await createFeeParties(server);
  const invoice = await createInvoice(admin, student);
  const page = await openApp(student, 'fees');
  await expect(getButton(page, 'Pay')).toBeVisible();
  await expectNoSeriousAxeFindings(page);

  await getButton(page, 'Pay').click();
  await getButton(page, 'Cancel payment').click();
  await expect(getVisibleText(page, /^Due \d/)).toBeVisible();
  expect((await getInvoice(admin, invoice)).status).toBe('due');

  await getButton(page, 'Pay').click();
  await payWithCard(page, ACCEPTED_CARD);
  await expect(getVisibleText(page, FIRST_RECEIPT_TITLE)).toBeVisible();
  expect((await getInvoice(admin, invoice)).status).toBe('paid');
  await expectNoSeriousAxeFindings(page);

  await getButton(page, 'Print or save as PDF').click();
  const printedDocument = page.frameLocator('iframe').locator('body');
  await expect(printedDocument).toContainText('Receipt 000001');
  await expect(printedDocument).not.toContainText('Print');
});

test('acceptance check 10: a parent retries a declined card, with every webhook lost', async ({
  server,
  openApp,
}) => {
  server.paymentGateway.faults.withholdsWebhooks = true;
  const { admin, student, parent } = await createFeeParties(server);
  await createInvoice(admin, student);
  const studentPage = await openApp(student, 'fees');
  const page = await openApp(parent, 'fees');

  await getButton(page, 'Pay').click();
  await payWithCard(page, DECLINED_CARD);
  await expect(getVisibleText(page, 'Your card was declined by the bank.')).toBeVisible();

  await getButton(page, 'Retry payment').click();
  await payWithCard(page, ACCEPTED_CARD);
  await expect(getVisibleText(page, FIRST_RECEIPT_TITLE)).toBeVisible();
  await expect(getVisibleText(studentPage, 'Nothing to pay right now.')).toBeVisible();
});

test('going back and tapping Pay again opens the same payment', async ({ server, openApp }) => {
  const { admin, student } = await createFeeParties(server);
  await createInvoice(admin, student);
  const page = await openApp(student, 'fees');
  await getButton(page, 'Pay').click();
  await expect(getField(page, 'Card number')).toBeVisible();
  const paymentUrl = page.url();

  await page.goBack();
  await getButton(page, 'Pay').click();

  await expect(page).toHaveURL(paymentUrl);
});

test('the office voids the later fees of a student whom a teacher removed', async ({
  server,
  openAdminSite,
}) => {
  const { admin, teacher, student, batch } = await createFeeParties(server);
  const plan = { name: 'Physics', kind: 'once', amountMinor: 500_000, dueDates: ['2090-01-15'] };
  await admin.api
    .post('/fee-plans')
    .send({ ...plan, batchId: batch.id })
    .expect(201);
  await teacher.api.delete(`/batches/${batch.id}/students/${student.id}`).expect(204);
  const page = await openAdminSite(admin, 'fees/invoices');

  await getField(page, 'Status').selectOption('Left the batch');
  await page.getByRole('link', { name: student.name }).click();
  await expect(page.getByText('₹5,000.00 falls due after they left the batch.')).toBeVisible();
  await getButton(page, 'Void').click();
  await getButton(page, 'Void invoices').click();

  await expect(page.getByRole('table', { name: 'Invoices' })).toContainText('Cancelled');
});

test('the office charges a batch, takes a part payment and refunds some of it', async ({
  server,
  openAdminSite,
}) => {
  const { admin, student } = await createFeeParties(server);
  const page = await openAdminSite(admin, `people/${student.id}`);
  const getLink = (name) => page.getByRole('link', { name, exact: true });

  await getButton(page, 'Scholarship').click();
  await getField(page, 'Percentage off').fill('25');
  await getButton(page, 'Save').click();
  await expect(page.getByText('25% off fee plans')).toBeVisible();

  await getLink('Fee plans').click();
  await getButton(page, 'New fee plan').click();
  await page.getByRole('radio', { name: /Evening batch/ }).check();
  await getField(page, 'Name on invoices').fill('Physics');
  await getField(page, 'Total fee before tax').fill('₹ 40,000');
  await getField(page, 'Tax % (optional)').fill('18');
  await getField(page, 'Due on').fill('2090-01-15');
  await getField(page, 'Charged').selectOption('Instalments');
  await expectNoSeriousAxeFindings(page);
  await getButton(page, 'Create and raise invoices').click();

  await getLink('Physics').click();
  await getLink('Physics, instalment 1 of 2').click();
  await expect(page.getByRole('region', { name: 'Amount' })).toContainText('₹17,700.00');
  await getButton(page, 'Split').click();
  await getField(page, 'First part').fill('10,000');
  await getField(page, 'Balance due on').fill('2090-01-31');
  await getButton(page, 'Split invoice').click();
  await expect(page.getByRole('region', { name: 'Amount' })).toContainText('₹10,000.00');

  await getButton(page, 'Record payment').click();
  await getField(page, 'Paid by').selectOption('Cheque');
  await getField(page, 'Reference (optional)').fill('004512');
  await getButton(page, 'Record and issue receipt').click();
  await expect(page.frameLocator('iframe').locator('body')).toContainText('004512');
  await getButton(page, 'Close').click();

  await getButton(page, 'Refund').click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('1,500');
  await getField(page, 'Reason').fill('Books returned');
  await getButton(page, 'Issue refund').click();
  await expect(page.getByText('Refunded ₹1,500.00: Books returned')).toBeVisible();

  await getLink('Fee reports').click();
  await expect(page.getByRole('row', { name: /Cheque/ })).toContainText('₹8,500.00');
  await expectNoSeriousAxeFindings(page);
  const download = page.waitForEvent('download');
  await getButton(page, 'Export CSV').first().click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(',-1500,INR');
});
