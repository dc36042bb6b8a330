import { screen } from '@testing-library/react';
import { renderSite } from '../support/renderSite';

const totals = { collectedMinor: 90_000, refundedMinor: 10_000, netMinor: 80_000, paymentCount: 3 };
const dues = { amountsByAge: [0, 0, 70_000, 0, 0], outstandingMinor: 70_000, overdueMinor: 70_000 };

const renderReports = (search = '') =>
  renderSite(`/fees/reports${search}`, {
    'GET /fees/overview': { ...dues, collectedTodayMinor: 0, collectedThisMonthMinor: 80_000 },
    'GET /fees/dues': { ...dues, batches: [{ ...dues, batchId: 'batch-1', batchName: 'Physics' }] },
    'GET /fees/collections': {
      ...totals,
      days: [{ ...totals, date: '2027-01-07' }],
      methods: [{ ...totals, method: 'upi' }],
    },
  });

test('shows collections by method, net of refunds', async () => {
  renderReports();

  expect(await screen.findByRole('row', { name: /UPI/ })).toHaveTextContent(
    '₹900.00₹100.00₹800.00',
  );
});

test("a batch's dues link to its invoices", async () => {
  renderReports();

  const link = await screen.findByRole('link', { name: 'Physics' });

  expect(link).toHaveAttribute('href', '/fees/invoices?batchId=batch-1');
});

test('explains a range that ends before it starts', async () => {
  renderReports('?from=2027-02-01&to=2027-01-01');

  expect(await screen.findByText(/Choose an end date/)).toBeVisible();
});
