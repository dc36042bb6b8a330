import { act, screen } from '@testing-library/react-native';
import { teacher } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { exam, getTimeFromNow } from './examRecords';

const report = {
  submittedCount: 3,
  runningCount: 12,
  notStartedCount: 5,
  lateCount: 0,
  pendingLateCount: 0,
  average: 6,
  top: 8,
  distribution: [0, 0, 0, 1, 0, 0, 0, 0, 0, 2],
};

function renderReport(overrides, reportOverrides) {
  const routes = {
    'GET /tests/:id': { ...exam, ...overrides },
    'GET /tests/:id/report': { ...report, ...reportOverrides },
    'POST /tests/:id/close': exam,
    'POST /tests/:id/release-key': exam,
  };
  return renderApp({ user: teacher, path: `tests/${exam.id}`, routes });
}

test('refreshes the progress while the test is open', async () => {
  const { server } = await renderReport();
  await screen.findByText('12');
  server.routes['GET /tests/:id/report'] = { ...report, runningCount: 14 };
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(await screen.findByText('14')).toBeVisible();
});

test('shows the score distribution', async () => {
  await renderReport();
  expect(await screen.findByLabelText('90 to 100%: 2 students')).toBeVisible();
});

test('closes the test after a confirmation', async () => {
  const { server } = await renderReport();
  await pressButton('Close now');
  await pressButton('Close test');
  expect(server.getRequests('POST /tests/:id/close')).toHaveLength(1);
});

test('releases the key of a closed test', async () => {
  const { server } = await renderReport({ closesAt: getTimeFromNow(-1) });
  await pressButton('Release answers');
  await pressButton('Release');
  expect(server.getRequests('POST /tests/:id/release-key')).toHaveLength(1);
});

test.each([
  [0, 1],
  [1, 0],
])('with %i attempts, the menu has %i Delete action', async (runningCount, expectedCount) => {
  await renderReport({}, { submittedCount: 0, runningCount });
  await screen.findByText('Writing');
  await pressButton('Options for Weekly mock');
  await screen.findByText('Copy to a batch');
  expect(screen.queryAllByText('Delete test')).toHaveLength(expectedCount);
});
