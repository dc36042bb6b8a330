import { HOUR_MS, MINUTE_MS } from '@frontbench/rules/dates';
import { act, screen } from '@testing-library/react-native';
import { queryClient } from '../../src/api/queryClient';
import { student } from '../support/records';
import { renderApp } from '../support/renderApp';
import { exam, getTimeFromNow } from './examRecords';

function renderStart(overrides, path = `tests/${exam.id}`) {
  return renderApp({
    user: student,
    path,
    routes: { 'GET /tests/:id': { ...exam, ...overrides } },
  });
}

test('shows the marking scheme', async () => {
  await renderStart();
  expect(await screen.findByText('+4 if correct, −1 if wrong')).toBeVisible();
});

test('near the close, shows the time left by the server’s clock', async () => {
  jest.setSystemTime(Date.now() - HOUR_MS);
  await renderStart({ closesAt: getTimeFromNow(12) });
  expect(await screen.findByText(/You have only 12:00 of its 30 min/)).toBeVisible();
});

test('cached details count the time that has passed since they arrived', async () => {
  await renderStart();
  await screen.findByText('You will have 30 min.');
  const cachedExam = { ...exam, closesAt: getTimeFromNow(12), serverTime: getTimeFromNow(-60) };
  await act(() =>
    queryClient.setQueryData(['tests', exam.id], cachedExam, { updatedAt: Date.now() - HOUR_MS }),
  );
  expect(await screen.findByText(/You have only 1[12]:\d\d of its 30 min/)).toBeVisible();
});

test('enables Start when the test opens', async () => {
  await renderStart({ opensAt: getTimeFromNow(1) });
  await screen.findByRole('button', { name: 'Start test', disabled: true });
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
  expect(screen.getByRole('button', { name: 'Start test' })).toBeEnabled();
});

test('marks a closed test without an attempt as missed', async () => {
  await renderStart({ closesAt: getTimeFromNow(-1) });
  expect(await screen.findByText('Missed')).toBeVisible();
});

test('opens in place of an attempt that has not been started', async () => {
  await renderStart({}, `tests/${exam.id}/attempt`);
  expect(await screen.findByRole('button', { name: 'Start test' })).toBeVisible();
});
