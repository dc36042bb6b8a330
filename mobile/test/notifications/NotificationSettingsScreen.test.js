import { screen } from '@testing-library/react-native';
import { toPage } from '../support/memoryServer';
import { student } from '../support/records';
import { renderApp, setSwitch } from '../support/renderApp';

const path = 'notification-settings';
const routes = {
  'GET /me/notification-settings': toPage([{ kind: 'fees', inApp: true, email: true }]),
  'PATCH /me/notification-settings/fees': {},
};

test('saves only the changed channel', async () => {
  const { server } = await renderApp({ user: student, path, routes });

  await setSwitch('Fees: E-mail', false);

  expect(server.getRequests('PATCH /me/notification-settings/fees')[0].body).toEqual({
    email: false,
  });
});

test('tells a user with no e-mail address to add one', async () => {
  await renderApp({ user: { ...student, email: null }, path, routes });

  expect(await screen.findByText(/add an address in your profile/)).toBeVisible();
});
