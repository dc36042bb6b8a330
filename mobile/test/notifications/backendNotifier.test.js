import { configureClient } from '../../src/api/client';
import { createBackendNotifier } from '../../src/notifications/backendNotifier';
import { createMemoryServer, toPage } from '../support/memoryServer';
import { createMemorySocket } from '../support/memorySocket';
import { notification } from '../support/records';

const oldNotification = { ...notification, id: 'old' };
let socket, handleMessage, unregister;

beforeEach(async () => {
  const server = createMemoryServer({ 'GET /notifications': toPage([oldNotification]) });
  configureClient({ adapter: server.adapter });
  socket = createMemorySocket();
  handleMessage = jest.fn();
  const notifier = createBackendNotifier(socket);
  notifier.onMessage(handleMessage);
  unregister = notifier.register();
  await jest.advanceTimersByTimeAsync(0);
  server.routes['GET /notifications'] = toPage([notification, oldNotification]);
});

test('a socket event delivers only the new notification', async () => {
  await socket.emitFromServer('notification:new');
  await jest.advanceTimersByTimeAsync(1000);

  expect(handleMessage.mock.calls).toEqual([[notification]]);
});

test('polling delivers it once without a socket event', async () => {
  await jest.advanceTimersByTimeAsync(180_000);

  expect(handleMessage.mock.calls).toEqual([[notification]]);
});

test('nothing is delivered after unregistering', async () => {
  unregister();

  await jest.advanceTimersByTimeAsync(180_000);

  expect(handleMessage).not.toHaveBeenCalled();
});
