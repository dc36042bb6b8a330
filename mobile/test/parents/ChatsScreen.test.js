import { screen } from '@testing-library/react-native';
import { toPage } from '../support/memoryServer';
import { parent } from '../support/records';
import { renderApp } from '../support/renderApp';
import { message, thread } from './records';

test.each([
  ['a new message', 'chat:message'],
  ['a reconnection', 'connect'],
])('updates the unread count after %s', async (description, eventName) => {
  const routes = { 'GET /chats': toPage([]) };
  const { server, socket } = await renderApp({ user: parent, path: 'chats', routes });
  await screen.findByText('No chats yet');
  server.routes['GET /chats'] = toPage([{ ...thread, unreadCount: 2 }]);

  await socket.emitFromServer(eventName, message);

  expect(await screen.findByText('2 new')).toBeVisible();
});
