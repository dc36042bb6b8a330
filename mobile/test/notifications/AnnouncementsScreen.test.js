import { screen } from '@testing-library/react-native';
import { toPage } from '../support/memoryServer';
import { admin, announcement, parent } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';

const routes = { 'GET /announcements': toPage([announcement]) };

test('a parent reads the list and cannot post', async () => {
  await renderApp({ user: parent, path: 'announcements', routes });

  expect(await screen.findByText(announcement.title)).toBeVisible();
  expect(screen.queryByText('Announce to everyone')).toBeNull();
});

test('an admin can start an announcement to everyone', async () => {
  await renderApp({ user: admin, path: 'announcements', routes });

  await pressButton('Announce to everyone');

  expect(await screen.findByText('Everyone at the institute will be told.')).toBeVisible();
});
