import { MINUTE_MS } from '@frontbench/rules/dates';
import { jest } from '@jest/globals';
import { range } from 'es-toolkit/math';
import { sql } from '../../db/index.js';
import { createLogger } from '../../logger.js';
import { createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { startTestServer } from '../support/testServer.js';
import { generatePhone, readLatestCode } from './support.js';

const logLines = [];
const logger = createLogger({ LOG_LEVEL: 'debug' }, { write: (line) => logLines.push(line) });
const server = setUpTestServer({ dependencies: { logger } });
const profile = { name: 'Asha Verma', role: 'student' };

afterEach(() => jest.restoreAllMocks());

const postCodeRequest = (phone) => server.api.post('/auth/otp/request').send({ phone });
const verifyCode = (body) => server.api.post('/auth/otp/verify').send(body);

async function requestCode(phone = generatePhone()) {
  await postCodeRequest(phone).expect(200);
  return { phone, code: readLatestCode(server, phone) };
}

function guessWrongCodes(phone, guessCount) {
  return Promise.all(range(guessCount).map(() => verifyCode({ phone, code: 'wrong' }).expect(401)));
}

test('signs a new user up with a code, a name and a role', async () => {
  const { phone, code } = await requestCode();

  const { body } = await verifyCode({ phone, code: ` ${code} `, ...profile }).expect(200);

  const { body: user } = await server.api.get('/me').auth(body.token, { type: 'bearer' });
  expect(user).toMatchObject({ ...profile, phone, hasPassword: false });
});

test('asks a new user for a name and a role without consuming the code', async () => {
  const credentials = await requestCode();

  const { body } = await verifyCode(credentials).expect(400);

  expect(body.code).toBe('profile_required');
  await verifyCode({ ...credentials, ...profile }).expect(200);
});

test.each(['teacher', 'admin'])('refuses a sign-up with the %s role', async (role) => {
  await verifyCode({ ...(await requestCode()), ...profile, role }).expect(400);
});

test('keeps the name and role of an existing user, however the number is typed', async () => {
  const teacher = await createUser(server, 'teacher', { phone: '+919876543210' });
  const { code } = await requestCode(teacher.phone);

  const { body } = await verifyCode({ phone: '098765-43210', code, ...profile }).expect(200);

  expect(body.user).toMatchObject({ id: teacher.id, role: 'teacher', name: teacher.name });
});

test('accepts a code once when it is sent concurrently', async () => {
  const body = { ...(await requestCode()), ...profile };

  const responses = await Promise.all(range(3).map(() => verifyCode(body)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
});

test('refuses a code after five minutes', async () => {
  const credentials = await requestCode();

  server.clock.advance(5 * MINUTE_MS);

  await verifyCode({ ...credentials, ...profile }).expect(401);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong tries the right code gets %i', async (guessCount, expectedStatus) => {
  const credentials = await requestCode();

  await guessWrongCodes(credentials.phone, guessCount);

  await verifyCode({ ...credentials, ...profile }).expect(expectedStatus);
});

test('refuses the code of another number', async () => {
  const { code } = await requestCode();

  await verifyCode({ phone: generatePhone(), code, ...profile }).expect(401);
});

test('refuses a suspended user', async () => {
  const overrides = { phone: generatePhone(), suspendedAt: new Date() };
  const { phone } = await createUser(server, 'student', overrides);

  await verifyCode(await requestCode(phone)).expect(403);
});

test('shares the limit of five codes per number between nodes', async () => {
  const { DATABASE_URL } = server.context.settings;
  const secondNode = await startTestServer({ settings: { DATABASE_URL } });
  const phone = generatePhone();
  await Promise.all(range(5).map(() => requestCode(phone)));

  const { status } = await secondNode.api.post('/auth/otp/request').send({ phone });
  await secondNode.close();

  expect(status).toBe(429);
});

test('signs in a whole classroom from one address', async () => {
  const responses = await Promise.all(
    range(120).map(async () => verifyCode({ ...(await requestCode()), ...profile })),
  );

  expect(responses.filter(({ status }) => status !== 200)).toEqual([]);
});

test('stores neither the code nor the number of a request', async () => {
  const { phone, code } = await requestCode();

  const storedValues = await server.db.findValues(sql`
    select key_hash || code_hash from verification_codes union all select key from rate_limits`);

  expect(storedValues.join()).not.toMatch(new RegExp(`${code}|${phone.slice(1)}`));
});

test('reports a gateway failure as retryable, and logs no number', async () => {
  const phone = generatePhone();
  jest.spyOn(server.context.sms, 'send').mockRejectedValue(new Error(`No route to ${phone}`));

  await postCodeRequest(phone).expect(503);

  expect(logLines.join()).toContain('code delivery failed');
  expect(logLines.join()).not.toContain(phone);
});

test('refuses to send a code without an SMS gateway', async () => {
  jest.replaceProperty(server.context, 'sms', null);

  const { body } = await postCodeRequest(generatePhone()).expect(400);

  expect(body.code).toBe('sms_unavailable');
});

test.each(['12345', '', 9876543210, undefined])('refuses the phone number %j', async (phone) => {
  const { body } = await postCodeRequest(phone).expect(400);

  expect(body.fields).toHaveProperty('phone');
});
