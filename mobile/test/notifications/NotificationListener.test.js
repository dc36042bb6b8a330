import { fireEvent, screen } from '@testing-library/react-native';
import { announcement, notification, student } from '../support/records';
import { renderApp } from '../support/renderApp';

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

test('no toast appears while the target is on screen', async () => {
  const { notifier } = await renderAt(`announcements/${announcement.id}`);

  await notifier.fireNotification(notification);

  expect(screen.queryByText(notification.title)).toBeNull();
});
