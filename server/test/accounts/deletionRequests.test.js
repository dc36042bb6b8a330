import { DAY_MS } from '@frontbench/rules/dates';
import { sql } from '../../db/index.js';
import { createLinkedParent, createUser } from '../support/factories.js';
import { getNotificationTitles } from '../support/notifications.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';

const server = setUpTestServer();

afterEach(() => server.db.execute(sql`delete from users`));

const isStored = (user) => server.db.hasRows(sql`select from users where id = ${user.id}`);
const postErasure = (admin, user) => admin.api.post(`/users/${user.id}/erase`);

async function createRequester(role = 'student') {
  const user = await createUser(server, role);
  const { body } = await user.api.post('/me/deletion').expect(200);
  return { ...user, ...body };
}

function runErasureJobAfter(dayCount) {
  server.clock.advance(dayCount * DAY_MS);
  return server.runTask('eraseDueUsers');
}

test('a repeated request keeps the time of the first', async () => {
  const user = await createRequester();
  server.clock.advance(DAY_MS);

  const { body } = await user.api.post('/me/deletion').expect(200);

  expect(body.deletionRequestedAt).toEqual(expect.stringContaining(user.deletionRequestedAt));
});

test.each([
  [27, true],
  [28, false],
])('after the job runs on day %i, the user is stored: %s', async (dayCount, expected) => {
  const user = await createRequester();

  await runErasureJobAfter(dayCount);

  expect(await isStored(user)).toBe(expected);
});

test('a withdrawn request is not carried out', async () => {
  const user = await createRequester();

  await user.api.delete('/me/deletion').expect(200);
  await runErasureJobAfter(28);

  expect(await isStored(user)).toBe(true);
});

test('two runs of the job record one erasure', async () => {
  await server.db.execute(sql`delete from audit_entries`);
  await createRequester();

  await Promise.all([runErasureJobAfter(28), runErasureJobAfter(0)]);

  expect(await server.db.findValues(sql`select category from audit_entries`)).toEqual(['erasures']);
});

test("a student's erasure notifies their linked parent", async () => {
  const student = await createRequester();
  const parent = await createLinkedParent(server, student);

  await runErasureJobAfter(28);

  expect(await getNotificationTitles(server, parent)).toEqual(['A child’s account was deleted']);
});

test('erasure ends the token and the socket', async () => {
  const user = await createRequester();
  const disconnection = waitForEvent(await connectSocket(server, user), 'disconnect');

  await postErasure(await createUser(server, 'admin'), user).expect(204);

  await disconnection;
  await user.api.get('/me').expect(401);
});

test('an admin cannot erase someone who has not asked', async () => {
  const user = await createUser(server, 'student');

  await postErasure(await createUser(server, 'admin'), user).expect(409);
});

test.each(['student', 'parent', 'teacher'])('a %s cannot erase anyone', async (role) => {
  await postErasure(await createUser(server, role), await createRequester()).expect(403);
});

test('the last admin cannot request deletion', async () => {
  const admin = await createUser(server, 'admin');

  await admin.api.post('/me/deletion').expect(409);
});

test('the job keeps one of two admins who both asked', async () => {
  const firstAdmin = await createUser(server, 'admin');
  await createRequester('admin');
  await firstAdmin.api.post('/me/deletion').expect(200);

  await Promise.all([runErasureJobAfter(28), runErasureJobAfter(0)]);

  expect(await server.db.findValues(sql`select role from users`)).toEqual(['admin']);
});
