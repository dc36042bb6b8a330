import { screen } from '@testing-library/react-native';
import { student } from '../support/records';
import { pressButton, renderApp, typeInto } from '../support/renderApp';

test.each([
  ['phone', 'New phone number', '98765 43210'],
  ['email', 'New e-mail address', 'new@test.example'],
])('changes the %s with a code', async (channel, label, address) => {
  const { server } = await renderApp({
    user: student,
    path: `profile/contact/${channel}`,
    routes: { 'POST /me/:channel/request': {}, 'PUT /me/:channel': student },
  });
  await typeInto(label, address);
  await pressButton('Send code');

  await typeInto('6-digit code', '123456');
  await pressButton('Confirm');

  expect(await screen.findByText('Contact details saved')).toBeOnTheScreen();
  const [{ body }] = server.getRequests(`PUT /me/${channel}`);
  expect(body).toEqual({ [channel]: address, code: '123456' });
});

test('shows the current phone number as Profile formats it', async () => {
  const user = { ...student, phone: '+919876543210', formattedPhone: '098765 43210' };

  await renderApp({ user, path: 'profile/contact/phone' });

  expect(await screen.findByRole('heading', { name: '098765 43210' })).toBeVisible();
});
