import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { PAYMENT_POLL_INTERVAL_MS } from '../../src/api/fees';
import { failWith } from '../support/memoryServer';
import { student } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { dueInvoice, paidInvoice, receipt } from './records';

const session = {
  paymentUrl: 'https://gateway.test/payment_link/pay_123',
  returnUrl: 'https://institute.test/app/invoices/invoice-1',
};
const UPI_URL = 'upi://pay?pa=academy@bank&am=17700';
let invoice;

beforeEach(() => Linking.openURL.mockResolvedValue(true));

function startPayment() {
  invoice = { ...dueInvoice, hasOpenPayment: true };
  return session;
}

async function pressPay(payRoute = startPayment) {
  invoice = dueInvoice;
  const routes = {
    'GET /invoices/:id': () => invoice,
    'GET /invoices/:id/receipt': receipt,
    'POST /invoices/:id/pay': payRoute,
    'POST /invoices/:id/pay/refresh': () => invoice,
    'POST /invoices/:id/pay/cancel': dueInvoice,
  };
  const { server } = await renderApp({ user: student, path: 'invoices/invoice-1', routes });
  await pressButton('Pay');
  return server;
}

/** Returns whether the web view is allowed to load `url`. */
async function navigateWebView(url) {
  const webView = await screen.findByTestId('web-view');
  return act(async () => webView.props.onShouldStartLoadWithRequest({ url }));
}

test("opens the gateway's page", async () => {
  await pressPay();

  expect((await screen.findByTestId('web-view')).props.source).toEqual({ uri: session.paymentUrl });
});

test("returning from the page shows the server's receipt", async () => {
  const server = await pressPay();
  await screen.findByTestId('web-view');
  invoice = paidInvoice;

  await navigateWebView(`${session.returnUrl}?status=succeeded`);

  expect(await screen.findByText('Paid · Receipt 000042')).toBeVisible();
  expect(server.getRequests('POST /invoices/:id/pay/cancel')).toEqual([]);
});

test('a payment that ends in another app closes the sheet', async () => {
  await pressPay();
  await navigateWebView(UPI_URL);

  invoice = paidInvoice;
  await act(() => jest.advanceTimersByTimeAsync(PAYMENT_POLL_INTERVAL_MS));

  expect(await screen.findByText('Paid · Receipt 000042')).toBeVisible();
});

test('closing the sheet cancels the payment and leaves the invoice due', async () => {
  const server = await pressPay();
  await screen.findByTestId('web-view');

  await pressButton('Back');
  await pressButton('Cancel payment');

  expect(await screen.findByText('Due 15 Jan')).toBeVisible();
  expect(server.getRequests('POST /invoices/:id/pay/cancel')).toHaveLength(1);
});

test.each([
  UPI_URL,
  'intent://pay?pa=academy@bank&am=17700#Intent;scheme=upi;package=com.example.upi;end',
])('%s opens the payment app', async (url) => {
  await pressPay();

  expect(await navigateWebView(url)).toBe(false);
  expect(Linking.openURL).toHaveBeenCalledWith(UPI_URL);
});

test('says so when the payment app is missing', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));
  await pressPay();

  await navigateWebView(UPI_URL);

  expect(await screen.findByText(/That payment app is not on this phone/)).toBeOnTheScreen();
});

test('the page cannot open other apps', async () => {
  await pressPay();

  expect(await navigateWebView('sms:12345')).toBe(false);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test("a bank's page loads inside the sheet", async () => {
  await pressPay();

  expect(await navigateWebView('https://bank.test/3ds')).toBe(true);
});

test('a page that fails to load can be loaded again', async () => {
  await pressPay();
  fireEvent(await screen.findByTestId('web-view'), 'error');

  await pressButton('Try again');

  expect(screen.getByTestId('web-view')).toBeVisible();
});

test('an invoice that someone else has just paid shows its receipt', async () => {
  await pressPay(() => {
    invoice = paidInvoice;
    return failWith(409, 'This invoice is already paid.')();
  });

  expect(await screen.findByText('Paid · Receipt 000042')).toBeVisible();
});
