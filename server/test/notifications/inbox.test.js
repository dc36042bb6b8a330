import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@frontbench/rules/dates';
import { notifyUsers } from '../../services/notifications/notify.js';
import { deleteOldNotifications } from '../../services/notifications/retention.js';
import { createUser, signInUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';

const server = setUpTestServer();
let student;

beforeEach(async () => {
  student = await createUser(server, 'student');
});

function notifyStudent(eventKey, kind = 'classes') {
  const target = { type: 'session', id: randomUUID() };
  return notifyUsers(server.context, [student.id], {
    eventKey,
    kind,
    title: eventKey,
    body: 'Details',
    target,
  });
}

const getInbox = async () => (await student.api.get('/notifications')).body.items;
const getUnreadCount = async () =>
  (await student.api.get('/notifications/unread-count')).body.unreadCount;
const updateSetting = (kind, changes) =>
  student.api.patch(`/me/notification-settings/${kind}`).send(changes);

async function getSentEmails() {
  await server.runJobs();
  return server.inbox.messages.filter(({ to }) => to === student.email);
}

describe('inbox', () => {
  test('a repeated event gives one notification and one e-mail', async () => {
    await Promise.all([
      notifyStudent('exam', 'announcements'),
      notifyStudent('exam', 'announcements'),
    ]);

    expect(await getInbox()).toHaveLength(1);
    expect(await getSentEmails()).toHaveLength(1);
  });

  test("a new notification signals the user's socket", async () => {
    const signal = waitForEvent(await connectSocket(server, student), 'notification:new');

    await notifyStudent('live');

    await expect(signal).resolves.toEqual({});
  });

  test('reading one lowers the unread count', async () => {
    await notifyStudent('first');
    await notifyStudent('second');
    const [{ id }] = await getInbox();

    await student.api.post(`/notifications/${id}/read`).expect(204);

    expect(await getUnreadCount()).toBe(1);
  });

  test('marking a target read leaves the notifications about other records', async () => {
    await notifyStudent('first');
    await notifyStudent('second');
    const [{ target }] = await getInbox();

    await student.api.post('/notifications/read').send({ targetId: target.id }).expect(204);

    expect(await getInbox()).toMatchObject([{ readAt: expect.any(String) }, { readAt: null }]);
  });

  test('mark all read clears the unread count', async () => {
    await notifyStudent('first');

    await student.api.post('/notifications/read').expect(204);

    expect(await getUnreadCount()).toBe(0);
  });

  test("nobody can mark another user's notification", async () => {
    await notifyStudent('first');
    const [{ id }] = await getInbox();
    const admin = await createUser(server, 'admin');

    expect((await admin.api.post(`/notifications/${id}/read`)).status).toBe(404);
  });
});

describe('settings', () => {
  test('a muted kind reaches the inbox without an alert', async () => {
    await updateSetting('classes', { inApp: false });

    await notifyStudent('live');

    expect(await getInbox()).toMatchObject([{ showsAlert: false }]);
  });

  test.each([
    ['classes', true, 1],
    ['announcements', false, 0],
  ])('kind %s with email %s sends %i e-mails', async (kind, email, expectedCount) => {
    await updateSetting(kind, { email });

    await notifyStudent('event', kind);

    expect(await getSentEmails()).toHaveLength(expectedCount);
  });

  test('changing one channel keeps the other', async () => {
    await updateSetting('classes', { inApp: false });

    const { body } = await updateSetting('classes', { email: true });

    expect(body).toEqual({ kind: 'classes', inApp: false, email: true });
  });

  test('an unknown kind is refused', async () => {
    expect((await updateSetting('constructor', { email: true })).status).toBe(404);
  });
});

test('a notification is deleted after 180 days', async () => {
  await notifyStudent('181 days old');
  server.clock.advance(2 * DAY_MS);
  await notifyStudent('179 days old');
  server.clock.advance(179 * DAY_MS);

  await deleteOldNotifications(server.context);

  student = await signInUser(server, student);
  expect(await getInbox()).toMatchObject([{ title: '179 days old' }]);
});
