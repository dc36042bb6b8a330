import { DAY_MS, MINUTE_MS } from '@frontbench/rules/dates';
import { range } from 'es-toolkit/math';
import { linkParent } from '../../services/parents/links.js';
import { createUser } from '../support/factories.js';
import { getNotificationTitles } from '../support/notifications.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let student;
let parent;
let invite;

beforeEach(async () => {
  student = await createUser(server, 'student', { name: 'Asha Verma' });
  parent = await createUser(server, 'parent', { name: 'Sunita Verma' });
  ({ body: invite } = await student.api.post('/parent-links').expect(201));
});

const claimInvite = (user, inviteCode = invite.inviteCode) =>
  user.api.post('/parent-links/claim').send({ inviteCode });
const approveLink = (user) => user.api.post(`/parent-links/${invite.id}/approve`);
const removeLink = (user) => user.api.delete(`/parent-links/${invite.id}`);

async function expectNothingOfStudent() {
  for (const resource of ['overview', 'performance', 'attendance', 'invoices']) {
    await parent.api.get(`/students/${student.id}/${resource}`).expect(404);
  }
  for (const path of ['/parent-links', '/notifications']) {
    expect((await parent.api.get(path).expect(200)).text).not.toContain('Asha');
  }
}

test('a claim, in any case, makes a pending link and asks the student', async () => {
  const { body } = await claimInvite(parent, ` ${invite.inviteCode.toLowerCase()} `).expect(200);

  expect(body).toMatchObject({ id: invite.id, parentId: parent.id, status: 'pending' });
  expect(await getNotificationTitles(server, student)).toEqual([
    'Sunita Verma wants to link as your parent',
  ]);
});

test('a code typed in groups is accepted', async () => {
  const groupedCode = `${invite.inviteCode.slice(0, 4)} - ${invite.inviteCode.slice(4)}`;

  await claimInvite(parent, groupedCode).expect(200);
});

test('approval gives the parent access and tells them', async () => {
  await claimInvite(parent);

  await approveLink(student).expect(200);

  await parent.api.get(`/students/${student.id}/overview`).expect(200);
  expect(await getNotificationTitles(server, parent)).toEqual(['You are now linked to Asha Verma']);
});

test('a pending link shows nothing', async () => {
  await claimInvite(parent).expect(200);

  await expectNothingOfStudent();
});

test('a removed link shows nothing', async () => {
  await claimInvite(parent);
  await approveLink(student).expect(200);

  await removeLink(student).expect(204);

  await expectNothingOfStudent();
});

test('a declined parent cannot use the code again', async () => {
  await claimInvite(parent);

  await removeLink(student).expect(204);

  await claimInvite(parent).expect(404);
});

test('one of two parents who race for a code gets it', async () => {
  const otherParent = await createUser(server, 'parent');

  const responses = await Promise.all([claimInvite(parent), claimInvite(otherParent)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 404]);
});

test('a retried claim returns the same link', async () => {
  const { body: expectedLink } = await claimInvite(parent);

  await claimInvite(parent).expect(200, expectedLink);
});

test('a second code for the same child stays usable by the other parent', async () => {
  await claimInvite(parent);
  const { body: secondInvite } = await student.api.post('/parent-links');

  await claimInvite(parent, secondInvite.inviteCode).expect(409);

  await claimInvite(await createUser(server, 'parent'), secondInvite.inviteCode).expect(200);
});

test('a code expires after seven days', async () => {
  server.clock.advance(7 * DAY_MS);

  await claimInvite(parent).expect(404);
});

test('a parent gets ten tries', async () => {
  await Promise.all(range(10).map(() => claimInvite(parent, 'WRONG').expect(404)));

  await claimInvite(parent).expect(429);
});

test('a student has at most five unused codes', async () => {
  for (const expectedStatus of [201, 201, 201, 201, 409]) {
    server.clock.advance(MINUTE_MS);

    await student.api.post('/parent-links').expect(expectedStatus);
  }
});

test('a double tap makes one code', async () => {
  server.clock.advance(MINUTE_MS);

  const responses = await Promise.all(range(2).map(() => student.api.post('/parent-links')));

  expect(responses[1].body.inviteCode).toBe(responses[0].body.inviteCode);
});

test('an unclaimed code cannot be approved', async () => {
  await approveLink(student).expect(409);
});

test('a parent cannot approve their own request', async () => {
  await claimInvite(parent);

  await approveLink(parent).expect(403);
});

test.each(['student', 'teacher', 'admin'])('the %s role cannot claim a code', async (role) => {
  await claimInvite(await createUser(server, role)).expect(403);
});

test.each(['student', 'parent', 'teacher'])('another %s cannot change a link', async (role) => {
  const outsider = await createUser(server, role);
  await claimInvite(parent);

  await approveLink(outsider).expect(404);
  await removeLink(outsider).expect(404);
});

test.each([
  ['admin', 201],
  ['teacher', 403],
  ['parent', 403],
  ['student', 404],
])('a code for someone else answers the %s role with %i', async (role, expectedStatus) => {
  const user = await createUser(server, role);

  await user.api.post('/parent-links').send({ studentId: student.id }).expect(expectedStatus);
});

test('an admin’s link activates a pending request', async () => {
  const admin = await createUser(server, 'admin');
  await claimInvite(parent);

  const link = await linkParent(server.context, admin, {
    parentId: parent.id,
    studentId: student.id,
  });

  expect(link).toMatchObject({ id: invite.id, status: 'active' });
});
