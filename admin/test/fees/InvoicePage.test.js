import { screen } from '@testing-library/react';
import { dueInvoice, paidInvoice } from '../../../mobile/test/fees/records';
import { failWith, renderSite } from '../support/renderSite';

const renderInvoice = (invoice, routes) =>
  renderSite('/fees/invoices/invoice-1', { 'GET /invoices/:id': invoice, ...routes });

test('shows the discount and the tax', async () => {
  renderInvoice(dueInvoice);

  const amountCard = await screen.findByRole('region', { name: 'Amount' });

  expect(amountCard).toHaveTextContent('Merit scholarship-₹5,000.00Tax at 18%₹2,700.00');
});

test("shows the server's refusal of a split beside the amount", async () => {
  const fields = { amountMinor: 'Enter less than ₹17,700.00.' };
  const { user } = renderInvoice(dueInvoice, {
    'POST /invoices/:id/split': failWith(400, fields.amountMinor, { fields }),
  });

  await user.click(await screen.findByRole('button', { name: 'Split' }));
  await user.type(screen.getByLabelText('Balance due on'), '2027-02-01');
  await user.type(screen.getByLabelText('First part'), '20,000{Enter}');

  await screen.findByRole('alert');
  expect(screen.getByLabelText('First part')).toHaveAccessibleDescription(fields.amountMinor);
});

test('voiding needs a reason', async () => {
  const { user } = renderInvoice(dueInvoice);

  await user.click(await screen.findByRole('button', { name: 'Void' }));
  await user.click(screen.getByRole('button', { name: 'Void invoice' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('Give a reason.');
});

test('a paid invoice can be refunded but not voided', async () => {
  renderInvoice(paidInvoice);

  expect(await screen.findByRole('button', { name: 'Refund' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Void' })).toBeNull();
});
