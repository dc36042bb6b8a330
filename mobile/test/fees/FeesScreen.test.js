import { screen } from '@testing-library/react-native';
import { toPage } from '../support/memoryServer';
import { institute, parent, student } from '../support/records';
import { pressButton, renderApp, setOnline } from '../support/renderApp';
import { dueInvoice, paidInvoice } from './records';

const toInvoicePage = (items) => ({
  ...toPage(items),
  outstandingMinor: 1_820_000,
  overdueMinor: 50_000,
});

function renderFees(invoices, { user = student, routes } = {}) {
  const invoiceRoute = { 'GET /students/student-1/invoices': toInvoicePage(invoices) };
  return renderApp({ user, path: 'fees', routes: { ...invoiceRoute, ...routes } });
}

test('lists each invoice with its status', async () => {
  const overdueInvoice = { ...dueInvoice, id: 'invoice-2', dueAt: '2027-01-01T18:29:00.000Z' };
  await renderFees([overdueInvoice, dueInvoice, { ...paidInvoice, id: 'invoice-3' }]);

  for (const name of ['Overdue', 'Due 15 Jan', 'Paid']) {
    expect(await screen.findByRole('button', { name })).toBeVisible();
  }
});

test('totals several unpaid invoices', async () => {
  await renderFees([dueInvoice, { ...dueInvoice, id: 'invoice-2' }]);

  expect(await screen.findByText('₹18,200.00')).toBeVisible();
  expect(screen.getByText('₹500.00')).toBeVisible();
});

test('says to pay at the office when there is no gateway', async () => {
  const routes = { 'GET /institute': { ...institute, hasOnlinePayments: false } };
  await renderFees([dueInvoice], { routes });

  expect(await screen.findByText('Please pay at the office.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Pay' })).toBeNull();
});

test('disables Pay while offline', async () => {
  await renderFees([dueInvoice]);
  await screen.findByText('Pay');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
});

test('explains an empty list', async () => {
  await renderFees([]);

  expect(await screen.findByText('No fees yet')).toBeVisible();
});

test('a parent switches between children', async () => {
  const routes = {
    'GET /parent-links': toPage([
      { id: 'link-1', status: 'active', studentId: 'student-1', studentName: 'Asha Verma' },
      { id: 'link-2', status: 'active', studentId: 'student-2', studentName: 'Rohan Verma' },
    ]),
    'GET /students/student-2/invoices': toInvoicePage([paidInvoice]),
  };
  await renderFees([dueInvoice], { user: parent, routes });

  await pressButton('Rohan', 'radio');

  expect(await screen.findByText('Nothing to pay right now.')).toBeVisible();
});

test('a parent with no child is told to link one', async () => {
  await renderFees([], { user: parent, routes: { 'GET /parent-links': toPage([]) } });

  expect(await screen.findByText('No child linked yet')).toBeVisible();
});
