import { hash } from 'node:crypto';
import { sql } from '../../db/index.js';
import {
  createBatchWithMembers,
  createLinkedParent,
  createStudentInBatch,
  createUser,
  signInUser,
} from '../support/factories.js';
import { createPdf, uploadFile, uploadImage } from '../support/files.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import {
  createUserWithPassword,
  generateEmail,
  generatePhone,
  logIn,
  readLatestCode,
  TEST_PASSWORD,
} from './support.js';

const server = setUpTestServer();

describe('name and photo', () => {
  test('changes the name and ignores the role and contact details', async () => {
    const user = await createUser(server, 'student');
    const changes = { name: 'प्रिया', role: 'admin', email: generateEmail() };

    const { body } = await user.api.patch('/me').send(changes).expect(200);

    expect(body).toMatchObject({ name: 'प्रिया', role: 'student', email: user.email });
  });

  test('refuses a PDF as the photo', async () => {
    const user = await createUser(server, 'student');
    const photoUrl = await uploadFile(user, await createPdf(), 'photo.jpg');

    await user.api.patch('/me').send({ photoUrl }).expect(400);
  });

  test('refuses the upload of another user', async () => {
    const { student, teacher } = await createBatchWithMembers(server);
    const photoUrl = await uploadImage(teacher);

    await student.api.patch('/me').send({ photoUrl }).expect(400);
  });

  test.each([
    ['their teacher', 200, ({ teacher }) => teacher],
    ['a classmate', 200, ({ batch }) => createStudentInBatch(server, batch)],
    ['their parent', 200, ({ student }) => createLinkedParent(server, student)],
    ['an outsider', 404, () => createUser(server, 'student')],
    [
      'a pending parent',
      404,
      ({ student }) => createLinkedParent(server, student, { status: 'pending' }),
    ],
    [
      'the parent of a classmate',
      404,
      async ({ batch }) => createLinkedParent(server, await createStudentInBatch(server, batch)),
    ],
  ])('a student’s photo answers %s with %i', async (description, expectedStatus, createViewer) => {
    const members = await createBatchWithMembers(server);
    const photoUrl = await uploadImage(members.student);
    await members.student.api.patch('/me').send({ photoUrl }).expect(200);
    const viewer = await createViewer(members);

    await viewer.api.get(photoUrl).expect(expectedStatus);
  });
});

describe.each([
  ['phone', generatePhone],
  ['email', generateEmail],
])('changing the %s', (channel, generateAddress) => {
  async function requestChange(user, address = generateAddress()) {
    await user.api
      .post(`/me/${channel}/request`)
      .send({ [channel]: address })
      .expect(204);
    return { [channel]: address, code: readLatestCode(server, address) };
  }

  test('saves an address that its code proves', async () => {
    const user = await createUser(server, 'student');
    const change = await requestChange(user);

    const { body } = await user.api.put(`/me/${channel}`).send(change).expect(200);

    expect(body[channel]).toBe(change[channel]);
  });

  test.each([
    ['wrong', 401],
    [TEST_PASSWORD, 204],
  ])('answers the current password %j with %i', async (currentPassword, expectedStatus) => {
    const user = await createUserWithPassword(server, 'student');
    const body = { [channel]: generateAddress(), currentPassword };

    await user.api.post(`/me/${channel}/request`).send(body).expect(expectedStatus);
  });

  test('refuses a code that another user requested', async () => {
    const { student, teacher } = await createBatchWithMembers(server);
    const change = await requestChange(teacher);

    await student.api.put(`/me/${channel}`).send(change).expect(401);
  });

  test('reports a taken address only after the code', async () => {
    const owner = await createUser(server, 'parent', { [channel]: generateAddress() });
    const user = await createUser(server, 'student');
    const change = await requestChange(user, owner[channel]);

    await user.api.put(`/me/${channel}`).send(change).expect(409);
  });
});

describe('changing the password', () => {
  test('needs the current password', async () => {
    const user = await createUserWithPassword(server, 'student');

    await user.api.put('/me/password').send({ password: 'another password' }).expect(401);
  });

  test('needs none for the first password', async () => {
    const user = await createUser(server, 'student');

    await user.api.put('/me/password').send({ password: TEST_PASSWORD }).expect(200);

    await logIn(server, user.email).expect(200);
  });

  test('signs out the other devices only', async () => {
    const user = await createUserWithPassword(server, 'student');
    const otherDevice = await signInUser(server, user);
    const change = { currentPassword: TEST_PASSWORD, password: 'another password' };

    await user.api.put('/me/password').send(change).expect(200);

    await user.api.get('/me').expect(200);
    await otherDevice.api.get('/me').expect(401);
  });
});

describe('devices', () => {
  const listDevices = async (user) => (await user.api.get('/me/devices').expect(200)).body.items;

  test('lists this device first, then the others by name of app or browser', async () => {
    const user = await createUserWithPassword(server, 'student');
    const userAgent = 'Mozilla/5.0 (Windows NT 10.0; rv:140.0) Gecko/20100101 Firefox/140.0';
    await logIn(server, user.email).set('User-Agent', userAgent);
    await logIn(server, user.email).send({ deviceName: 'Redmi 9A' });

    expect(await listDevices(user)).toMatchObject([
      { name: 'Test device', isCurrent: true },
      { name: 'Redmi 9A', isCurrent: false },
      { name: 'Firefox on Windows', isCurrent: false },
    ]);
  });

  test('signs out another device', async () => {
    const user = await createUser(server, 'student');
    const otherDevice = await signInUser(server, user);
    const [{ id }] = await listDevices(otherDevice);

    await user.api.delete(`/me/devices/${id}`).expect(204);

    await otherDevice.api.get('/me').expect(401);
  });

  test('cannot sign out the device of another user', async () => {
    const { student, teacher } = await createBatchWithMembers(server);
    const [{ id }] = await listDevices(teacher);

    await student.api.delete(`/me/devices/${id}`).expect(404);
  });

  test("a token's hash signs out that device only", async () => {
    const user = await createUser(server, 'student');
    const otherDevice = await signInUser(server, user);

    await server.api
      .post('/auth/revoke')
      .send({ tokenHash: hash('sha256', user.token) })
      .expect(204);

    await user.api.get('/me').expect(401);
    await otherDevice.api.get('/me').expect(200);
  });

  test('a signed-out device loses the API, its socket and its signed links', async () => {
    const user = await createUser(server, 'student');
    const { body: link } = await user.api.get(`${await uploadImage(user)}/link`);
    const disconnection = waitForEvent(await connectSocket(server, user), 'disconnect');

    await user.api.post('/auth/signout').expect(204);

    await disconnection;
    await user.api.get('/me').expect(401);
    await server.api.get(link.url.replace(server.url, '')).expect(401);
  });

  test("a node that missed a revocation's broadcast closes only that token's socket", async () => {
    const user = await createUser(server, 'student');
    const disconnection = waitForEvent(await connectSocket(server, user), 'disconnect');
    const otherSocket = await connectSocket(server, await createUser(server, 'student'));

    await server.db.execute(sql`delete from auth_tokens where user_id = ${user.id}`);

    expect(await disconnection).toBe('io server disconnect');
    expect(otherSocket.connected).toBe(true);
  });
});

test('the profile has the phone number as it is dialled', async () => {
  const user = await createUser(server, 'student', { phone: '+919829012345' });

  expect((await user.api.get('/me')).body.formattedPhone).toBe('098290 12345');
});
