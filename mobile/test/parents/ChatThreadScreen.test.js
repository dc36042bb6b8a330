import { act, screen, waitFor } from '@testing-library/react-native';
import { dropConnection, toPage } from '../support/memoryServer';
import { parent, TEST_NOW } from '../support/records';
import { pressButton, renderApp, typeInto } from '../support/renderApp';
import { message, thread } from './records';

const SEND_ROUTE = 'POST /chats/thread-1/messages';
const incomingMessage = { ...message, id: 'message-2', sequence: 2, text: 'Hello', readAt: null };
const ownMessage = { ...incomingMessage, senderId: parent.id };

async function renderThread(routes) {
  const app = await renderApp({
    user: parent,
    path: 'chats/thread-1',
    routes: {
      'GET /chats/thread-1': thread,
      'GET /chats/thread-1/messages': toPage([message]),
      'POST /chats/thread-1/read': {},
      [SEND_ROUTE]: ownMessage,
      ...routes,
    },
  });
  await screen.findByText(message.text);
  return app;
}

async function sendText(text) {
  await typeInto('Write a message', text);
  await pressButton('Send');
}

test('shows an incoming message and marks it as read', async () => {
  const { server, socket } = await renderThread();

  await socket.emitFromServer('chat:message', incomingMessage);

  expect(await screen.findByText('Hello')).toBeVisible();
  await waitFor(() =>
    expect(server.getRequests('POST /chats/thread-1/read')).toMatchObject([
      { body: { messageId: incomingMessage.id } },
    ]),
  );
});

test('shows a sent message once, though the socket delivers it too', async () => {
  const { socket } = await renderThread();

  await sendText('Hello');
  await socket.emitFromServer('chat:message', ownMessage);

  expect(await screen.findAllByText('Hello')).toHaveLength(1);
});

test('shows a read mark', async () => {
  const { socket } = await renderThread();
  await sendText('Hello');
  await screen.findByText('5:30 pm · Sent');

  const readMark = { threadId: thread.id, messageIds: [ownMessage.id], readAt: TEST_NOW };
  await socket.emitFromServer('chat:read', readMark);

  expect(await screen.findByText('5:30 pm · Read')).toBeVisible();
});

test('retries a failed message with the same client id', async () => {
  const { server } = await renderThread({ [SEND_ROUTE]: dropConnection });
  await sendText('Hello');
  await screen.findByText(/Not sent/);
  server.routes[SEND_ROUTE] = ownMessage;

  await pressButton('Send');

  await screen.findByText('5:30 pm · Sent');
  const [firstTry, secondTry] = server.getRequests(SEND_ROUTE);
  expect(secondTry.body.clientId).toMatch(firstTry.body.clientId);
});

test('clears a failed message that turns out to have arrived', async () => {
  const { server, socket } = await renderThread({ [SEND_ROUTE]: dropConnection });
  await sendText('Hello');
  await screen.findByText(/Not sent/);
  const [{ body }] = server.getRequests(SEND_ROUTE);

  await socket.emitFromServer('chat:message', { ...ownMessage, clientId: body.clientId });

  await waitFor(() => expect(screen.getByLabelText('Write a message')).toHaveDisplayValue(''));
  expect(screen.queryByText(/Not sent/)).toBeNull();
});

test('keeps text that is typed while a message is being sent', async () => {
  let resolveReply;
  const reply = new Promise((resolve) => (resolveReply = resolve));
  await renderThread({ [SEND_ROUTE]: () => reply });
  await sendText('Hello');
  await typeInto('Write a message', 'HelloThanks');

  await act(async () => resolveReply(ownMessage));

  expect(await screen.findByDisplayValue('Thanks')).toBeVisible();
});

test('keeps a draft after leaving, and shows it in the list of chats', async () => {
  await renderThread({ 'GET /chats': toPage([thread]), 'GET /parent-links': toPage([]) });
  await typeInto('Write a message', 'About Sunday');

  await pressButton('Back');
  await pressButton('Chat', 'tab');

  expect(await screen.findByText('Draft: About Sunday')).toBeVisible();
});

test('loads earlier messages', async () => {
  const earlierPage = toPage([{ ...message, id: 'message-0', sequence: 0, text: 'Welcome' }]);
  await renderThread({
    'GET /chats/thread-1/messages': ({ query }) =>
      query.cursor ? earlierPage : { items: [message], nextCursor: 'next' },
  });

  await pressButton('Show earlier messages');

  expect(await screen.findByText('Welcome')).toBeVisible();
});

test('replaces the composer of a closed chat with the reason', async () => {
  await renderThread({ 'GET /chats/thread-1': { ...thread, canSend: false } });

  expect(screen.getByText(/This chat is closed/)).toBeVisible();
  expect(screen.queryByLabelText('Write a message')).toBeNull();
});
