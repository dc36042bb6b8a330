import { range } from 'es-toolkit/math';
import { createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import {
  createUserWithPassword,
  generateEmail,
  logIn,
  readLatestCode,
  TEST_PASSWORD,
} from './support.js';

const server = setUpTestServer();
const signUpDetails = { name: 'Sunita Verma', role: 'parent', password: TEST_PASSWORD };

/** Requests a code from `${path}/request` and posts it to `path`. */
async function submitWithCode(path, email, body) {
  await server.api.post(`${path}/request`).send({ email }).expect(200);
  return server.api.post(path).send({ email, code: readLatestCode(server, email), ...body });
}

const signUp = (email, overrides) =>
  submitWithCode('/auth/signup', email, { ...signUpDetails, ...overrides });
const resetPassword = (email, password) =>
  submitWithCode('/auth/password-reset', email, { password });
const exhaustPasswordTries = (email) =>
  Promise.all(range(10).map(() => logIn(server, email, 'wrong').expect(401)));

describe('login', () => {
  test('ignores the case and outer spaces of the address', async () => {
    const user = await createUserWithPassword(server, 'student');

    const { body } = await logIn(server, ` ${user.email.toUpperCase()} `).expect(200);

    expect(body.user.id).toBe(user.id);
    expect(body.user).not.toHaveProperty('passwordHash');
  });

  test('answers alike for a wrong password, no password and no account', async () => {
    const user = await createUserWithPassword(server, 'student');
    const importedUser = await createUser(server, 'student');

    const { body: expectedBody } = await logIn(server, user.email, 'wrong').expect(401);

    await logIn(server, importedUser.email).expect(401, expectedBody);
    await logIn(server, generateEmail()).expect(401, expectedBody);
  });

  test('blocks an account after ten wrong passwords', async () => {
    const { email } = await createUserWithPassword(server, 'student');

    await exhaustPasswordTries(email);

    await logIn(server, email).expect(429);
  });

  test('refuses a request without a body', async () => {
    await server.api.post('/auth/login').expect(400);
  });
});

describe('sign-up', () => {
  test('creates an account that can log in', async () => {
    const email = generateEmail();

    const { body } = await signUp(email);

    expect(body.user).toMatchObject({ email, name: 'Sunita Verma', role: 'parent' });
    await logIn(server, email).expect(200);
  });

  test.each([
    ['the teacher role', { role: 'teacher' }, 400],
    ['the admin role', { role: 'admin' }, 400],
    ['a short password', { password: 'short' }, 400],
    ['a password that bcrypt would truncate', { password: 'क'.repeat(25) }, 400],
    ['a wrong code', { code: 'wrong' }, 401],
  ])('refuses %s', async (description, overrides, expectedStatus) => {
    const { status } = await signUp(generateEmail(), overrides);

    expect(status).toBe(expectedStatus);
  });

  test('keeps the name and role of an account that the office created', async () => {
    const { id, name, email } = await createUser(server, 'student');

    const { body } = await signUp(email);

    expect(body.user).toMatchObject({ id, name, role: 'student', hasPassword: true });
  });

  test('sends no code to an account that has a password', async () => {
    const { email } = await createUserWithPassword(server, 'student');

    await server.api.post('/auth/signup/request').send({ email }).expect(200);

    expect(readLatestCode(server, email)).toBeUndefined();
  });
});

describe('password reset', () => {
  test('replaces the password', async () => {
    const { email } = await createUserWithPassword(server, 'student');

    await resetPassword(email, 'another password');

    await logIn(server, email).expect(401);
    await logIn(server, email, 'another password').expect(200);
  });

  test('sets the first password of an invited teacher', async () => {
    const { email } = await createUser(server, 'teacher');

    await resetPassword(email, TEST_PASSWORD);

    await logIn(server, email).expect(200);
  });

  test('ends the tokens and sockets of other devices', async () => {
    const user = await createUserWithPassword(server, 'student');
    const disconnection = waitForEvent(await connectSocket(server, user), 'disconnect');

    await resetPassword(user.email, 'another password');

    await disconnection;
    await user.api.get('/me').expect(401);
  });

  test('unblocks an account that wrong passwords blocked', async () => {
    const { email } = await createUserWithPassword(server, 'student');
    await exhaustPasswordTries(email);

    await resetPassword(email, TEST_PASSWORD);

    await logIn(server, email).expect(200);
  });

  test('refuses a sign-up code', async () => {
    const { email } = await createUser(server, 'student');
    await server.api.post('/auth/signup/request').send({ email });
    const body = { email, code: readLatestCode(server, email), password: TEST_PASSWORD };

    await server.api.post('/auth/password-reset').send(body).expect(401);
  });
});

test.each(['/auth/signup/request', '/auth/password-reset/request'])(
  '%s does not reveal whether an account exists',
  async (path) => {
    const { email } = await createUserWithPassword(server, 'student');

    const { body: expectedBody } = await server.api.post(path).send({ email }).expect(200);

    await server.api.post(path).send({ email: generateEmail() }).expect(200, expectedBody);
  },
);
