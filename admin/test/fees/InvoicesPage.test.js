import { screen, waitFor } from '@testing-library/react';
import { dueInvoice, paidInvoice, receipt } from '../../../mobile/test/fees/records';
import { createId, renderSite, toPage } from '../support/renderSite';

const renderInvoices = () =>
  renderSite('/fees/invoices', {
    'GET /invoices': toPage([dueInvoice]),
    'POST /invoices': dueInvoice,
    'GET /users': toPage([{ id: createId(1), name: 'Kabir Khan' }]),
    'POST /invoices/:id/office-payments': paidInvoice,
    'GET /invoices/:id': paidInvoice,
    'GET /invoices/:id/receipt': receipt,
  });

async function submitNewInvoice(user, amountText) {
  await user.click(await screen.findByRole('button', { name: 'New invoice' }));
  await user.click(await screen.findByLabelText('Kabir Khan'));
  await user.type(screen.getByLabelText('Description'), 'Books');
  await user.type(screen.getByLabelText('Due on'), '2027-02-01');
  await user.type(screen.getByLabelText('Fee before tax'), `${amountText}{Enter}`);
}

test('raises an invoice from a typed amount and date', async () => {
  const { user, server } = renderInvoices();

  await submitNewInvoice(user, '₹ 1,18,500.50');

  await screen.findByText('Invoice raised');
  expect(server.getRequests('POST /invoices')[0].body).toMatchObject({
    studentId: createId(1),
    amountMinor: 11_850_050,
    dueAt: '2027-02-01T18:29:00.000Z',
  });
});

test('refuses an ambiguous amount beside its field', async () => {
  const { user, server } = renderInvoices();

  await submitNewInvoice(user, '18,50');

  expect(await screen.findByRole('alert')).toHaveTextContent('This amount is unclear');
  expect(server.getRequests('POST /invoices')).toEqual([]);
});

test('recording a payment opens its receipt', async () => {
  const { user } = renderInvoices();

  await user.click(await screen.findByRole('button', { name: 'Record payment' }));
  await user.click(screen.getByRole('button', { name: 'Record and issue receipt' }));

  expect((await screen.findByTitle('Receipt')).srcdoc).toContain('Receipt 000042');
});

test('filters by status', async () => {
  const { user, server } = renderInvoices();

  await user.selectOptions(await screen.findByLabelText('Status'), 'Overdue');

  await waitFor(() =>
    expect(server.getRequests('GET /invoices').at(-1).query.status).toBe('overdue'),
  );
});
