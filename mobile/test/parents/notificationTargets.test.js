import { screen } from '@testing-library/react-native';
import { toPage } from '../support/memoryServer';
import { parent, student, teacher, TEST_NOW } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { activeLink, overview, thread } from './records';

test.each([
  { type: 'parentLink', id: activeLink.id, user: student, heading: 'Linked parents' },
  { type: 'parentLink', id: activeLink.id, user: parent, heading: 'Linked children' },
  { type: 'child', id: student.id, user: parent, heading: 'Your children' },
  { type: 'chat', id: thread.id, user: parent, heading: thread.contactName },
  { type: 'chat', id: thread.id, user: teacher, heading: thread.contactName },
  { type: 'profile', id: student.id, user: student, heading: 'Profile' },
])('a $type notification opens $heading for a $user.role', async ({ type, id, user, heading }) => {
  const notification = {
    id: 'notification-1',
    kind: 'account',
    title: 'Open me',
    body: '',
    target: { type, id },
    createdAt: TEST_NOW,
    readAt: TEST_NOW,
  };
  await renderApp({
    user,
    path: 'notifications',
    routes: {
      'GET /notifications': toPage([notification]),
      'GET /parent-links': toPage([activeLink]),
      'GET /students/:id/overview': overview,
      'GET /chats/thread-1': thread,
      'GET /chats/thread-1/messages': toPage([]),
    },
  });

  await pressButton(/Open me/);

  expect(await screen.findByRole('heading', { name: heading })).toBeVisible();
});
