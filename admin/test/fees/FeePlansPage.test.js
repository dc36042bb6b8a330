import { fireEvent, screen } from '@testing-library/react';
import { createId, renderSite, toPage } from '../support/renderSite';

const batch = { id: createId(1), courseTitle: 'Physics', name: 'Evening', studentCount: 32 };
const plan = {
  id: createId(2),
  name: 'Tuition',
  batchId: batch.id,
  batchName: 'Physics, Evening',
  kind: 'monthly',
  amountMinor: 250_000,
  currency: 'INR',
  taxRateBp: 0,
  instalmentCount: 6,
  firstDueAt: '2027-01-10T18:29:00.000Z',
  lastDueAt: '2027-06-10T18:29:00.000Z',
};

const renderPlans = () =>
  renderSite('/fees/plans', {
    'GET /fee-plans': toPage([plan]),
    'GET /batches': toPage([batch]),
    'POST /fee-plans': plan,
    'POST /fee-plans/:id/stop': plan,
  });

function setDate(label, value) {
  fireEvent.change(screen.getByLabelText(label), { target: { value } });
}

async function fillInstalmentPlan(user) {
  await user.click(await screen.findByRole('button', { name: 'New fee plan' }));
  await user.click(await screen.findByRole('radio'));
  await user.type(screen.getByLabelText('Name on invoices'), 'Physics');
  await user.type(screen.getByLabelText('Total fee before tax'), '10,000');
  await user.type(screen.getByLabelText('Tax % (optional)'), '18');
  setDate('Due on', '2027-02-15');
  await user.selectOptions(screen.getByLabelText('Charged'), 'Instalments');
  await user.click(screen.getByRole('button', { name: 'Add instalment' }));
}

test('previews what each student pays', async () => {
  await fillInstalmentPlan(renderPlans().user);

  expect(screen.getByText('Each student pays').nextSibling).toHaveTextContent('₹11,800.00');
});

test('proposes instalments a month apart', async () => {
  const { user, server } = renderPlans();
  await fillInstalmentPlan(user);

  await user.click(screen.getByRole('button', { name: 'Create and raise invoices' }));

  await screen.findByText('Fee plan created');
  const { dueDates } = server.getRequests('POST /fee-plans')[0].body;
  expect(dueDates).toEqual(['2027-02-15', '2027-03-15', '2027-04-15']);
});

test('refuses instalments that are out of order', async () => {
  const { user } = renderPlans();
  await fillInstalmentPlan(user);
  setDate('Instalment 2 due on', '2027-01-01');

  await user.click(screen.getByRole('button', { name: 'Create and raise invoices' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('after the one before it');
});

test('stopping a plan keeps its unpaid invoices', async () => {
  const { user, server } = renderPlans();

  await user.click(await screen.findByRole('button', { name: 'Stop' }));
  await user.click(screen.getByRole('button', { name: 'Stop plan' }));

  await screen.findByText('Plan stopped');
  expect(server.getRequests('POST /fee-plans/:id/stop')[0].body).toEqual({ voidsUnpaid: false });
});
