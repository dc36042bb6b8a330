import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import selfsigned from 'selfsigned';
import supertest from 'supertest';
import { sql, withTransaction } from '../../server/db/index.js';
import { createUser } from '../../server/test/support/factories.js';
import { reservePort } from '../../server/test/support/ports.js';
import { waitUntil } from '../../server/test/support/waitUntil.js';
import { setUpInstallation, spawnServer } from '../support/productionServer.js';
import { waitForBlockedQuery } from '../support/databaseFaults.js';

test.each([
  [{ PUBLIC_URL: 'http://learn.test.example' }, 'Set PUBLIC_URL to an https:// address.'],
  [
    { PUBLIC_URL: 'https://learn.test.example' },
    'Set TLS_CERT_FILE and TLS_KEY_FILE, or set TRUSTED_PROXY to the address of your HTTPS proxy.',
  ],
  [{ PUBLIC_URL: 'http://localhost' }, 'Set SMTP_URL and MAIL_FROM, which deliver sign-in codes.'],
])('refuses %j in one sentence', async (environment, expectedMessage) => {
  const server = spawnServer(
    { DATABASE_URL: 'postgres://127.0.0.1/unused', ...environment },
    tmpdir(),
  );

  expect([await server.exited, server.getOutput()]).toEqual([1, `${expectedMessage}\n`]);
});

describe('a production server', () => {
  const installation = setUpInstallation();

  test('serves HTTPS with security headers', async () => {
    const { cert, private: key } = await selfsigned.generate(
      [{ name: 'commonName', value: 'localhost' }],
      {
        algorithm: 'sha256',
        extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
      },
    );
    await writeFile(path.join(installation.directory, 'cert.pem'), cert);
    await writeFile(path.join(installation.directory, 'key.pem'), key);
    const PORT = await reservePort();
    const node = await installation.startNode({
      PORT,
      PUBLIC_URL: `https://127.0.0.1:${PORT}`,
      TLS_CERT_FILE: 'cert.pem',
      TLS_KEY_FILE: 'key.pem',
    });

    const response = await supertest(node.url).get('/health').ca(cert).expect(200);

    expect(response.headers).toMatchObject({
      'strict-transport-security': expect.stringContaining('max-age='),
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'x-content-type-options': 'nosniff',
    });
  });

  test('delivers a sign-up code by SMTP and logs no address', async () => {
    const node = await installation.startNode({ LOG_LEVEL: 'debug' });

    await supertest(node.url)
      .post('/auth/signup/request')
      .send({ email: 'new@test.example' })
      .expect(200);

    const message = await waitUntil(() => installation.mailServer.messages[0]);
    expect(message).toEqual({ to: 'new@test.example', text: expect.stringMatching(/\b\d{6}\b/) });
    expect(node.process.getOutput()).not.toContain('new@test.example');
  });

  test('has no stand-in for SMS, payments or the inbox', async () => {
    const node = await installation.startNode();
    const admin = await createUser(node, 'admin');

    expect((await admin.api.get('/institute')).body).toMatchObject({
      hasPhoneSignIn: false,
      hasOnlinePayments: false,
    });
    expect((await admin.api.get('/dev/inbox.json')).status).toBe(404);
  });

  test('finishes a request in progress before it exits on SIGTERM', async () => {
    const node = await installation.startNode();
    const teacher = await createUser(node, 'teacher');
    let pendingStatus;

    await withTransaction(node, async ({ db }) => {
      await db.execute(sql`lock table courses in exclusive mode`);
      pendingStatus = teacher.api
        .post('/courses')
        .send({ title: 'Physics' })
        .then(({ status }) => status);
      await waitForBlockedQuery(node, 'courses');
      node.process.stop('SIGTERM');
      await waitUntil(() => node.process.getOutput().includes('shutting down'));
    });

    expect([await pendingStatus, await node.process.exited]).toEqual([201, 0]);
  });
});
