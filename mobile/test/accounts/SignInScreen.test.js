import { act, screen } from '@testing-library/react-native';
import { dropConnection, failWith } from '../support/memoryServer';
import { institute, student } from '../support/records';
import { pressButton, renderApp, setOnline, typeInto } from '../support/renderApp';

const signInReply = { token: 'new-token', user: student };

function renderSignIn(routes) {
  return renderApp({
    path: 'privacy',
    routes: { 'GET /me': student, 'POST /auth/:method/request': {}, ...routes },
  });
}

async function submitPhoneCode() {
  await typeInto('Phone number', '98765 43210');
  await pressButton('Send code');
  await typeInto('6-digit code', '123456');
  await pressButton('Continue');
}

async function submitPassword() {
  await pressButton('E-mail', 'radio');
  await typeInto('E-mail address', student.email);
  await typeInto('Password', 'correct horse');
  await pressButton('Sign in');
}

async function expectSignedIn() {
  expect(await screen.findByText('Who holds your data')).toBeVisible();
}

test('signs in with a phone code', async () => {
  await renderSignIn({ 'POST /auth/otp/verify': signInReply });

  await submitPhoneCode();

  await expectSignedIn();
});

test('asks a new user for a name and role, and sends the same code again', async () => {
  const { server } = await renderSignIn({
    'POST /auth/otp/verify': failWith(400, 'Name needed', { code: 'profile_required' }),
  });
  await submitPhoneCode();
  await typeInto('Full name', 'Sunita Verma');
  await pressButton('Parent', 'radio');
  server.routes['POST /auth/otp/verify'] = signInReply;

  await pressButton('Create account');

  await expectSignedIn();
  expect(server.getRequests('POST /auth/otp/verify')[1].body).toMatchObject({
    code: '123456',
    name: 'Sunita Verma',
    role: 'parent',
  });
});

test('shows a wrong code beside its field', async () => {
  const fields = { code: 'This code is wrong.' };
  await renderSignIn({ 'POST /auth/otp/verify': failWith(401, fields.code, { fields }) });

  await submitPhoneCode();

  expect(await screen.findByText(fields.code)).toBeVisible();
});

test('offers a new code after 30 seconds', async () => {
  const { server } = await renderSignIn();
  await typeInto('Phone number', '98765 43210');
  await pressButton('Send code');
  expect(await screen.findByRole('button', { name: /Send a new code in/ })).toBeDisabled();

  await act(() => jest.advanceTimersByTimeAsync(31_000));
  await pressButton('Send a new code');

  expect(await screen.findByText('New code sent')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/otp/request')).toHaveLength(2);
});

test('shows the message for a wrong password', async () => {
  await renderSignIn({ 'POST /auth/login': failWith(401, 'The password is wrong.') });

  await submitPassword();

  expect(await screen.findByText('The password is wrong.')).toBeVisible();
});

test('offers a retry after a network failure', async () => {
  const { server } = await renderSignIn({ 'POST /auth/login': dropConnection });
  await submitPassword();
  server.routes['POST /auth/login'] = signInReply;

  await pressButton('Try again');

  await expectSignedIn();
});

test('signs up by e-mail with a code', async () => {
  const { server } = await renderSignIn({ 'POST /auth/signup': signInReply });
  await pressButton('E-mail', 'radio');
  await typeInto('E-mail address', student.email);
  await pressButton('Create an account');
  await pressButton('Student', 'radio');
  await typeInto('Full name', student.name);
  await typeInto('Password', 'correct horse');
  await pressButton('Send code');

  await typeInto('6-digit code', '123456');
  await pressButton('Create account');

  await expectSignedIn();
  expect(server.getRequests('POST /auth/signup')[0].body).toMatchObject({
    email: student.email,
    role: 'student',
    password: 'correct horse',
    code: '123456',
  });
});

test('resets a password with a code', async () => {
  await renderSignIn({ 'POST /auth/password-reset': signInReply });
  await pressButton('E-mail', 'radio');
  await pressButton('Forgot password?');
  await typeInto('E-mail address', student.email);
  await pressButton('Send code');

  await typeInto('6-digit code', '123456');
  await typeInto('New password', 'correct horse');
  await pressButton('Save and sign in');

  await expectSignedIn();
});

test('offers e-mail only when the institute has no SMS gateway', async () => {
  await renderSignIn({ 'GET /institute': { ...institute, hasPhoneSignIn: false } });

  expect(screen.getByLabelText('E-mail address')).toBeVisible();
  expect(screen.queryByText('Phone')).toBeNull();
});

test('shows the privacy statement without losing the typed number', async () => {
  await renderSignIn();
  await typeInto('Phone number', '98765 43210');

  await pressButton('How we protect your data');

  expect(screen.getByText('Who sees it')).toBeVisible();
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('98765 43210');
});

test('disables sending while offline', async () => {
  await renderSignIn();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
});
