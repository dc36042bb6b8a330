import { screen, waitFor } from '@testing-library/react';
import { payment } from '../../../mobile/test/fees/records';
import { dropConnection, renderSite, toPage } from '../support/renderSite';

function renderPayments(payments) {
  return renderSite('/fees/payments', {
    'GET /payments': ({ query }) =>
      toPage(payments.filter(({ reviewReason }) => reviewReason || !query.needsDecision)),
    'POST /payments/:id/refunds': dropConnection,
  });
}

test('payments that need a decision come first', async () => {
  renderPayments([payment, { ...payment, id: 'payment-2', reviewReason: 'duplicate' }]);

  const reviewTable = await screen.findByRole('table', { name: 'Needs a decision' });

  expect(screen.getAllByRole('table')[0]).toBe(reviewTable);
  expect(reviewTable).toHaveTextContent('Paid twice');
});

test('an excess refund asks for a decision and states the excess', async () => {
  const refundedMinor = payment.amountMinor + 50_000;
  const { user } = renderPayments([
    { ...payment, reviewReason: 'excess_refund', refundedMinor, refundableMinor: 0 },
  ]);

  await user.click((await screen.findAllByRole('button', { name: 'Resolve' }))[0]);

  expect(screen.getByRole('dialog')).toHaveTextContent('₹500.00 too much was refunded');
});

test('a refund that is sent again after a lost reply keeps its id', async () => {
  const { user, server } = renderPayments([payment]);
  await user.click(await screen.findByRole('button', { name: 'Refund' }));
  await user.type(screen.getByLabelText('Reason'), 'Left{Enter}');
  await screen.findByRole('alert');

  await user.click(screen.getByRole('button', { name: 'Issue refund' }));

  await waitFor(() => expect(server.getRequests('POST /payments/:id/refunds')).toHaveLength(2));
  const [first, second] = server.getRequests('POST /payments/:id/refunds');
  expect(first.body).toMatchObject({ id: expect.any(String), method: 'gateway' });
  expect(second.body).toEqual(first.body);
});

test('cash is not offered a gateway refund', async () => {
  const { user } = renderPayments([{ ...payment, method: 'cash', sessionId: null }]);

  await user.click(await screen.findByRole('button', { name: 'Refund' }));

  expect(screen.queryByRole('option', { name: 'Payment gateway' })).toBeNull();
});
