import { screen } from '@testing-library/react-native';
import { failWith, toPage } from '../support/memoryServer';
import { announcement, batch, course, notification, session, student } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';

function renderInbox(target = notification.target) {
  return renderApp({
    user: student,
    path: 'notifications',
    routes: {
      'GET /notifications': toPage([{ ...notification, target }]),
      'GET /notifications/unread-count': { unreadCount: 1 },
      'POST /notifications/read': null,
      'POST /notifications/:id/read': null,
      'GET /announcements/:id': announcement,
      'GET /batches/:id': batch,
      'GET /courses/:id': course,
      'GET /sessions/:id': session,
    },
  });
}

test.each([
  ['announcement', announcement.body],
  ['batch', 'Evening batch · Meera Iyer'],
  ['course', course.description],
  ['session', session.title],
])('a %s notification opens its screen', async (type, expectedText) => {
  await renderInbox({ type, id: 'target-1' });

  await pressButton(notification.title);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('labels an unread notification as new', async () => {
  await renderInbox();

  expect(await screen.findByText('New')).toBeVisible();
});

test('opening a notification marks it read', async () => {
  const { server } = await renderInbox();

  await pressButton(notification.title);

  expect(server.getRequests(`POST /notifications/${notification.id}/read`)).toHaveLength(1);
});

test('says so when the target is gone', async () => {
  const { server } = await renderInbox();
  server.routes['GET /announcements/:id'] = failWith(
    404,
    'This announcement is no longer available.',
  );

  await pressButton(notification.title);

  expect(await screen.findByText('This announcement is no longer available.')).toBeVisible();
});

test('says so when the target belongs to a former role', async () => {
  await renderInbox({ type: 'chat', id: 'thread-1' });

  await pressButton(notification.title);

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
});

test('marks all read', async () => {
  const { server } = await renderInbox();

  await pressButton('Mark all read');

  expect(server.getRequests('POST /notifications/read')).toHaveLength(1);
});
