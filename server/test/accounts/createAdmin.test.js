import { execFile } from 'node:child_process';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { generateEmail, logIn, TEST_PASSWORD } from './support.js';

const SCRIPT_PATH = fileURLToPath(new URL('../../scripts/createAdmin.js', import.meta.url));
const server = setUpTestServer();

function runScript(email) {
  const env = {
    ...process.env,
    DATABASE_URL: server.context.settings.DATABASE_URL,
    ADMIN_NAME: 'Farida Sheikh',
    ADMIN_EMAIL: email,
    ADMIN_PASSWORD: TEST_PASSWORD,
  };
  return promisify(execFile)(process.execPath, [SCRIPT_PATH], { env, cwd: tmpdir() });
}

test('creates an admin from environment variables', async () => {
  const email = generateEmail();

  await runScript(email);

  const { body } = await logIn(server, email).expect(200);
  expect(body.user).toMatchObject({ role: 'admin', name: 'Farida Sheikh' });
});

test('refuses the address of an existing account', async () => {
  const { email } = await createUser(server, 'student');

  await expect(runScript(email)).rejects.toThrow('An account already has this e-mail address');
});

test('names the variables when one is missing and there is no terminal', async () => {
  await expect(runScript(undefined)).rejects.toThrow('Set ADMIN_NAME, ADMIN_EMAIL');
});
