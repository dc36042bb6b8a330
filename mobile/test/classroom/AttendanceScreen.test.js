import { screen } from '@testing-library/react-native';
import { toPage } from '../support/memoryServer';
import { notification, parent, student } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';

const entries = [
  { sessionId: '1', title: 'Torque', startAt: '2027-01-06T12:30:00Z', isPresent: true },
  {
    sessionId: '2',
    title: 'Inertia',
    startAt: '2027-01-03T19:00:00Z',
    isPresent: false,
    isWatchedLater: true,
  },
];
const january = {
  ...toPage(entries),
  studentName: student.name,
  sessionCount: 2,
  presentCount: 1,
  watchedCount: 1,
};
const absenceAlert = {
  ...notification,
  kind: 'attendance',
  title: 'Asha missed a class',
  target: { type: 'attendance', id: student.id },
};
const routes = {
  'GET /students/:id/attendance': ({ query }) => (query.month === '2027-01' ? january : toPage([])),
  'GET /notifications': toPage([absenceAlert]),
};
const path = `students/${student.id}/attendance`;

test("marks a missed class that was watched later on its day in the institute's zone", async () => {
  await renderApp({ user: student, path, routes });

  expect(await screen.findByLabelText('Monday, 4 January: Watched later')).toBeVisible();
});

test('moves to a month with no classes', async () => {
  await renderApp({ user: student, path, routes });

  await pressButton('Previous month');

  expect(await screen.findByText('No attendance this month')).toBeVisible();
});

test("a parent's absence alert opens the child's attendance", async () => {
  await renderApp({ user: parent, path: 'notifications', routes });

  await pressButton(/Asha missed a class/);

  expect(await screen.findByText('50%')).toBeVisible();
});
