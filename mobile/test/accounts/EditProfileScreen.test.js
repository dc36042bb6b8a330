import { screen } from '@testing-library/react-native';
import { student } from '../support/records';
import { pressButton, renderApp, typeInto } from '../support/renderApp';

async function saveName(name) {
  const routes = { 'PATCH /me': student };
  const { server } = await renderApp({ user: student, path: 'profile/edit', routes });
  await typeInto('Full name', name);
  await pressButton('Save');
  return server;
}

test('saves a trimmed name', async () => {
  const server = await saveName(' Asha Sharma ');

  expect(await screen.findByText('Name saved')).toBeOnTheScreen();
  expect(server.getRequests('PATCH /me')[0].body).toEqual({ name: 'Asha Sharma' });
});

test('refuses a blank name', async () => {
  await saveName(' ');

  expect(await screen.findByText('Enter a name.')).toBeVisible();
});
