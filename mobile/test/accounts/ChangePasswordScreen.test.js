import { screen } from '@testing-library/react-native';
import { failWith } from '../support/memoryServer';
import { student } from '../support/records';
import { pressButton, renderApp, typeInto } from '../support/renderApp';

function renderPasswordForm(hasPassword, reply) {
  return renderApp({
    user: { ...student, hasPassword },
    path: 'profile/password',
    routes: { 'PUT /me/password': reply },
  });
}

test('sets a first password without asking for a current one', async () => {
  await renderPasswordForm(false, student);
  expect(screen.queryByLabelText('Current password')).toBeNull();

  await typeInto('New password', 'correct horse');
  await pressButton('Save');

  expect(await screen.findByText('Password saved')).toBeOnTheScreen();
});

test('shows a wrong current password beside its field', async () => {
  const fields = { currentPassword: 'This is not your current password.' };
  await renderPasswordForm(true, failWith(401, 'Refused', { code: 'wrong_password', fields }));

  await typeInto('Current password', 'wrong');
  await typeInto('New password', 'correct horse');
  await pressButton('Save');

  expect(await screen.findByText(fields.currentPassword)).toBeVisible();
});
