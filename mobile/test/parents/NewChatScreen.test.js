import { screen } from '@testing-library/react-native';
import { toPage } from '../support/memoryServer';
import { parent } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { thread } from './records';

function renderContacts(contacts) {
  return renderApp({
    user: parent,
    path: 'new-chat',
    routes: {
      'GET /chats/contacts': toPage(contacts),
      'POST /chats': thread,
      'GET /chats/thread-1': thread,
      'GET /chats/thread-1/messages': toPage([]),
    },
  });
}

test('opens a thread with the chosen teacher', async () => {
  await renderContacts([{ ...thread, courseTitles: ['Physics'] }]);

  await pressButton('Meera Iyer');

  expect(await screen.findByText('Say hello')).toBeVisible();
});

test('explains an empty list', async () => {
  await renderContacts([]);

  expect(await screen.findByText('No teachers yet')).toBeVisible();
});
