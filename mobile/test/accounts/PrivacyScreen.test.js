import { screen } from '@testing-library/react-native';
import { institute, student } from '../support/records';
import { renderApp } from '../support/renderApp';

test('states the institute’s retention period for payment records', async () => {
  const routes = { 'GET /institute': { ...institute, paymentRetentionYears: 6 } };

  await renderApp({ user: student, path: 'privacy', routes });

  expect(await screen.findByText(/Payment records are kept for 6 years/)).toBeVisible();
});
