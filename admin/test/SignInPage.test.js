import { screen } from '@testing-library/react';
import { admin, dropConnection, failWith, institute, renderSite } from './support/renderSite';

const renderSignedOut = (routes) => renderSite('/unknown', routes, { isSignedIn: false });

async function submitCredentials(user) {
  await user.type(await screen.findByLabelText('E-mail'), 'office@test.example');
  await user.type(screen.getByLabelText('Password'), 'a-test-password{Enter}');
}

test('signing in opens the requested address', async () => {
  const { user } = renderSignedOut({ 'POST /auth/login': { token: 'new-token', user: admin } });

  await submitCredentials(user);

  expect(await screen.findByRole('heading', { name: 'Page not found' })).toBeVisible();
});

test('a refused password shows the message and keeps the e-mail address', async () => {
  const { user } = renderSignedOut({ 'POST /auth/login': failWith(401, 'Wrong password.') });

  await submitCredentials(user);

  expect(await screen.findByRole('alert')).toHaveTextContent('Wrong password.');
  expect(screen.getByLabelText('E-mail')).toHaveValue('office@test.example');
});

test('a teacher is refused and the new token is revoked', async () => {
  const { user, server } = renderSignedOut({
    'POST /auth/login': { token: 'new-token', user: { role: 'teacher' } },
    'POST /auth/signout': {},
  });

  await submitCredentials(user);

  expect(await screen.findByRole('alert')).toHaveTextContent('This site is for the office.');
  expect(server.getRequests('POST /auth/signout')).toHaveLength(1);
});

test('a password reset signs the admin in', async () => {
  const { user } = renderSignedOut({
    'POST /auth/password-reset/request': {},
    'POST /auth/password-reset': { token: 'new-token', user: admin },
  });

  await user.click(await screen.findByRole('button', { name: 'Set or reset your password' }));
  await user.type(screen.getByLabelText('E-mail'), 'office@test.example{Enter}');
  await user.type(await screen.findByLabelText('Code'), '123456');
  await user.type(screen.getByLabelText('New password'), 'a-test-password{Enter}');

  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeVisible();
});

test('a revoked token returns to the sign-in page', async () => {
  renderSite('/unknown', { 'GET /me': failWith(401, 'Sign in.', { code: 'signed_out' }) });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('an unreachable server offers a retry', async () => {
  const { user, server } = renderSignedOut({ 'GET /institute': dropConnection });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  server.routes['GET /institute'] = institute;
  await user.click(retryButton);

  expect(await screen.findByRole('heading', { name: 'Aravali Academy' })).toBeVisible();
});
