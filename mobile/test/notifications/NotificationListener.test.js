import { fireEvent, screen } from '@testing-library/react-native';
import { exam, getTimeFromNow, questions } from '../exams/examRecords';
import { toPage } from '../support/memoryServer';
import { announcement, notification, student } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';

const renderAt = (path) =>
  renderApp({ user: student, path, routes: { 'GET /announcements/:id': announcement } });

test('a tap on the toast opens the target', async () => {
  const { notifier } = await renderAt('batches');

  await notifier.fireNotification(notification);
  fireEvent.press(await screen.findByText(notification.title));

  expect(await screen.findByText(announcement.body)).toBeVisible();
});

test('a muted kind updates the bell without a toast', async () => {
  const { server, notifier } = await renderAt('batches');
  server.routes['GET /notifications/unread-count'] = { unreadCount: 1 };

  await notifier.fireNotification({ ...notification, showsAlert: false });

  expect(await screen.findByLabelText('Notifications, 1 unread')).toBeVisible();
  expect(screen.queryByText(notification.title)).toBeNull();
});

test('several notifications from one poll refresh the screen once', async () => {
  const { server, notifier } = await renderAt(`announcements/${announcement.id}`);
  await screen.findByText(announcement.body);
  server.routes['GET /announcements/:id'] = { ...announcement, body: 'Edited text' };

  await notifier.fireNotification(notification);
  await notifier.fireNotification({ ...notification, id: 'notification-2' });

  await screen.findByText('Edited text');
  expect(server.getRequests('GET /announcements/:id')).toHaveLength(2);
});

test('opening a record from a list marks its notifications read', async () => {
  const routes = { 'GET /announcements': toPage([announcement]) };
  const { server } = await renderApp({ user: student, path: 'announcements', routes });

  await pressButton(announcement.title);

  expect(server.getRequests('POST /notifications/read')).toMatchObject([
    { body: { targetId: announcement.id } },
  ]);
});

test('no toast appears during a test attempt', async () => {
  const attempt = {
    id: 'attempt-1',
    testId: exam.id,
    title: exam.title,
    revision: 0,
    questions,
    answers: [null, null],
    answerTimesMs: [0, 0],
    startedAt: getTimeFromNow(0),
    serverTime: getTimeFromNow(0),
    deadline: getTimeFromNow(30),
  };
  const routes = { 'GET /tests/:id': exam, 'POST /tests/:id/attempt': attempt };
  const { notifier } = await renderApp({ user: student, path: `tests/${exam.id}`, routes });
  await pressButton('Start test');
  await screen.findByText('Question 1 of 2');

  await notifier.fireNotification(notification);

  expect(screen.queryByText(notification.title)).toBeNull();
});

test('no toast appears while the target is on screen', async () => {
  const { notifier } = await renderAt(`announcements/${announcement.id}`);

  await notifier.fireNotification(notification);

  expect(screen.queryByText(notification.title)).toBeNull();
});
