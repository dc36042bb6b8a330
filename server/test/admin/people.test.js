import { sql } from '../../db/index.js';
import { createUserWithPassword, logIn } from '../accounts/support.js';
import { createBatchWithMembers, createLinkedParent, createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';

const server = setUpTestServer();
let admin, batch, teacher, student;

beforeEach(async () => {
  await server.db.execute(sql`delete from users`);
  admin = await createUser(server, 'admin', { name: 'Farida Sheikh' });
  ({ batch, teacher, student } = await createBatchWithMembers(server));
});

const changeRole = (actor, user, role) => actor.api.put(`/users/${user.id}/role`).send({ role });
const demoteUser = (actor, user) => changeRole(actor, user, 'teacher');
const suspendUser = (actor, user) => actor.api.put(`/users/${user.id}/suspension`);
const getPerson = async (user) => (await admin.api.get(`/users/${user.id}`)).body;
const updateDetails = (user, changes) =>
  admin.api
    .put(`/users/${user.id}`)
    .send({ name: user.name, phone: user.phone, email: user.email, ...changes });

async function listNames(query) {
  const { body } = await admin.api.get('/users').query(query).expect(200);
  return body.items.map(({ name }) => name);
}

describe('listing', () => {
  test.each(['KABIR', 'kh', 'kabir@', '098765 43210', '+91 98765-43210'])(
    'finds a person by %s',
    async (search) => {
      await createUser(server, 'student', {
        name: 'Kabir Khan',
        phone: '+919876543210',
        email: 'kabir@test.example',
      });

      expect(await listNames({ search })).toEqual(['Kabir Khan']);
    },
  );

  test('treats a percent sign as text', async () => {
    expect(await listNames({ search: '%' })).toEqual([]);
  });

  test('filters by role', async () => {
    expect(await listNames({ role: 'staff' })).toEqual(['Farida Sheikh', 'Meera Iyer']);
  });

  test('filters by suspension', async () => {
    await suspendUser(admin, student);

    expect(await listNames({ status: 'suspended' })).toEqual(['Asha Verma']);
  });

  test('pages alphabetically, whatever the letter case', async () => {
    await createUser(server, 'student', { name: 'kabir khan' });
    const { body } = await admin.api.get('/users').query({ limit: 2 });

    expect(await listNames({ cursor: body.nextCursor })).toEqual(['kabir khan', 'Meera Iyer']);
  });
});

describe('adding', () => {
  const addPerson = (input) => admin.api.post('/users').send({ name: 'Vikram Rathore', ...input });

  test('a teacher receives an invitation', async () => {
    await addPerson({ role: 'teacher', email: ' Vikram@Test.example ' }).expect(201);
    await server.runJobs();

    expect(server.inbox.messages[0]).toMatchObject({
      to: 'vikram@test.example',
      text: expect.stringContaining('/app/reset-password'),
    });
  });

  test('an admin needs an e-mail address', async () => {
    const { body } = await addPerson({ role: 'admin', phone: '9876543210' });

    expect(Object.keys(body.fields)).toEqual(['email']);
  });

  test('an e-mail address in use is reported for its field', async () => {
    const { body } = await addPerson({ role: 'teacher', email: student.email });

    expect(body.fields).toEqual({ email: 'Another account has this e-mail address.' });
  });
});

describe('editing', () => {
  test('a phone number is stored as E.164', async () => {
    const { body } = await updateDetails(student, { phone: '098765 43210' });

    expect(body.phone).toBe('+919876543210');
  });

  test('replacing a phone number revokes the tokens', async () => {
    const parent = await createUser(server, 'parent', { phone: '+919876543210' });

    await updateDetails(parent, { phone: '98765 43211' }).expect(200);

    await parent.api.get('/me').expect(401);
  });

  test('replacing an e-mail address clears the password', async () => {
    const user = await createUserWithPassword(server, 'teacher');
    const email = 'corrected@test.example';

    await updateDetails(user, { email }).expect(200);

    await logIn(server, email).expect(401);
  });

  test('an admin who replaces their own e-mail address keeps the password', async () => {
    admin = await createUserWithPassword(server, 'admin');

    const { body } = await updateDetails(admin, { email: 'corrected@test.example' });

    expect(body.hasPassword).toBe(true);
  });

  test('correcting a name keeps the tokens', async () => {
    await updateDetails(student, { name: 'Asha Varma' }).expect(200);

    await student.api.get('/me').expect(200);
  });

  test('a linked parent can see the student', async () => {
    const parent = await createUser(server, 'parent');

    await admin.api
      .post('/office/parent-links')
      .send({ parentId: parent.id, studentId: student.id });

    await parent.api.get(`/students/${student.id}/performance`).expect(200);
  });
});

describe.each([
  ['a role change', demoteUser],
  ['a suspension', suspendUser],
])('%s', (description, applyChange) => {
  test('revokes the token', async () => {
    await applyChange(admin, student).expect(200);

    await student.api.get('/me').expect(401);
  });

  test('disconnects the socket', async () => {
    const disconnection = waitForEvent(await connectSocket(server, student), 'disconnect');

    await applyChange(admin, student);

    expect(await disconnection).toBe('io server disconnect');
  });

  test('is audited once when it is repeated', async () => {
    await applyChange(admin, student);
    await applyChange(admin, student);

    const { body } = await admin.api.get('/audit-entries').query({ subjectUserId: student.id });
    expect(body.items).toMatchObject([{ actorName: 'Farida Sheikh', subjectName: 'Asha Verma' }]);
  });

  test('is refused for the last admin who is not suspended', async () => {
    await createUser(server, 'admin', { suspendedAt: server.clock.now() });

    expect((await applyChange(admin, admin)).body.code).toBe('last_admin');
  });

  test('leaves one admin when two apply it to each other simultaneously', async () => {
    const otherAdmin = await createUser(server, 'admin');

    await Promise.all([applyChange(admin, otherAdmin), applyChange(otherAdmin, admin)]);

    const activeAdmins = sql`select id from users where role = 'admin' and suspended_at is null`;
    expect(await server.db.findValues(activeAdmins)).toHaveLength(1);
  });
});

test('ending a suspension does not revive the old token', async () => {
  await suspendUser(admin, student);

  await admin.api.delete(`/users/${student.id}/suspension`).expect(200);

  await student.api.get('/me').expect(401);
});

test('a student who becomes a teacher loses their parents and keeps their batch as history', async () => {
  await createLinkedParent(server, student);

  await changeRole(admin, student, 'teacher');

  expect(await getPerson(student)).toMatchObject({
    relatives: [],
    batches: [{ id: batch.id, removedAt: expect.any(String) }],
  });
});

test.each([
  ['admin', 1],
  ['parent', 0],
])('a teacher who becomes %s teaches %i batches', async (role, expectedCount) => {
  await changeRole(admin, teacher, role);

  expect((await getPerson(teacher)).batches).toHaveLength(expectedCount);
});

test('deletion requests are listed oldest first', async () => {
  await createUser(server, 'parent', { name: 'Later', deletionRequestedAt: '2027-01-05' });
  await createUser(server, 'parent', { name: 'Sooner', deletionRequestedAt: '2027-01-02' });

  const { body } = await admin.api.get('/deletion-requests');

  expect(body.items).toMatchObject([{ name: 'Sooner' }, { name: 'Later' }]);
});
