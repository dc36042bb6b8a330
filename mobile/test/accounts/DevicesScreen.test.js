import { screen } from '@testing-library/react-native';
import { toPage } from '../support/memoryServer';
import { student, TEST_NOW } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';

const times = { createdAt: TEST_NOW, lastUsedAt: TEST_NOW };
const devices = [
  { id: 'device-1', name: 'Redmi 9A', isCurrent: true, ...times },
  { id: 'device-2', name: 'Chrome on Windows', isCurrent: false, ...times },
];

test('signs out another device after a confirmation', async () => {
  const { server } = await renderApp({
    user: student,
    path: 'profile/devices',
    routes: { 'GET /me/devices': toPage(devices), 'DELETE /me/devices/:id': {} },
  });

  await pressButton('Sign out Chrome on Windows');
  await pressButton('Sign out device');

  expect(await screen.findByText('Device signed out')).toBeOnTheScreen();
  expect(server.getRequests('DELETE /me/devices/device-2')).toHaveLength(1);
});
