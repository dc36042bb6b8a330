import { act, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { PAYMENT_POLL_INTERVAL_MS } from '../../src/api/fees';
import { shareStoredFile } from '../../src/device/shareFile';
import { failWith, toPage } from '../support/memoryServer';
import { parent, student } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { dueInvoice, paidInvoice, payment, receipt } from './records';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: async () => ({ uri: 'file:///cache/print.pdf' }),
}));
jest.mock('../../src/device/shareFile', () => ({ shareStoredFile: jest.fn() }));

const processingInvoice = { ...dueInvoice, status: 'processing', hasOpenPayment: true };

function renderInvoice(invoice, { user = student, path = 'invoices/invoice-1', routes } = {}) {
  const invoiceRoutes = {
    'GET /invoices/:id': invoice,
    'POST /invoices/:id/pay/refresh': invoice,
    'GET /invoices/:id/receipt': receipt,
  };
  return renderApp({ user, path, routes: { ...invoiceRoutes, ...routes } });
}

test('a receipt shows its number, parties, discount, tax, method and reference', async () => {
  await renderInvoice(paidInvoice);

  const expectedTexts = [
    'Paid · Receipt 000042',
    '14 Station Road, Kota',
    'Asha Verma',
    '-₹5,000.00',
    'Tax at 18%',
    'UPI',
    'pay_123',
  ];
  for (const text of expectedTexts) expect(await screen.findByText(text)).toBeVisible();
});

test('prints the receipt', async () => {
  await renderInvoice(paidInvoice);

  await pressButton('Print');

  const html = expect.stringContaining('Receipt 000042');
  await waitFor(() => expect(printAsync).toHaveBeenCalledWith({ html }));
});

test('shares the receipt as a named PDF', async () => {
  await renderInvoice(paidInvoice);

  await pressButton('Share');

  await waitFor(() =>
    expect(shareStoredFile).toHaveBeenCalledWith('file:///cache/print.pdf', 'Receipt 000042.pdf'),
  );
});

test('a failure shows its reason and a retry', async () => {
  await renderInvoice({ ...dueInvoice, status: 'failed', statusReason: 'Card declined' });

  expect(await screen.findByText('Card declined')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry payment' })).toBeEnabled();
});

test('money in flight becomes a receipt without a tap', async () => {
  const { server } = await renderInvoice(processingInvoice);
  await screen.findByText(/The bank is confirming your payment/);

  server.routes['POST /invoices/:id/pay/refresh'] = paidInvoice;
  await act(() => jest.advanceTimersByTimeAsync(PAYMENT_POLL_INTERVAL_MS));

  expect(await screen.findByText('Paid · Receipt 000042')).toBeVisible();
});

test('the invoice shows while the gateway is down', async () => {
  const routes = { 'POST /invoices/:id/pay/refresh': failWith(503, 'Not available') };
  await renderInvoice(processingInvoice, { routes });

  expect(await screen.findByText('Processing')).toBeVisible();
});

test('a success status in the address does not make a receipt', async () => {
  await renderInvoice(dueInvoice, { path: 'invoices/invoice-1?status=succeeded' });

  expect(await screen.findByText('Due 15 Jan')).toBeVisible();
});

test('a refund is shown above the unchanged receipt', async () => {
  const refunds = [{ id: 'refund-1', status: 'succeeded', amountMinor: 50_000 }];
  await renderInvoice({ ...paidInvoice, payments: [{ ...payment, refunds }] });

  expect(await screen.findByText('₹500.00 was refunded.')).toBeVisible();
});

test.each([student, parent])("a $role's fee notification opens the invoice", async (user) => {
  const notification = {
    id: 'notification-1',
    kind: 'fees',
    title: 'Fee due soon',
    body: '',
    target: { type: 'invoice', id: dueInvoice.id },
    createdAt: payment.paidAt,
    readAt: payment.paidAt,
  };
  const routes = { 'GET /notifications': toPage([notification]) };
  await renderInvoice(dueInvoice, { user, path: 'notifications', routes });

  await pressButton(/Fee due soon/);

  expect(await screen.findByText('Due 15 Jan')).toBeVisible();
});
