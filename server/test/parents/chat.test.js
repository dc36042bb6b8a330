import { randomUUID } from 'node:crypto';
import { sql } from '../../db/index.js';
import { createBatchWithMembers, createLinkedParent, createUser } from '../support/factories.js';
import { uploadImage } from '../support/files.js';
import { getNotificationTitles } from '../support/notifications.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';

const server = setUpTestServer();
let batch;
let teacher;
let student;
let parent;
let threadPath;

const openThread = (user, teacherId = teacher.id) =>
  user.api.post('/chats').send({ teacherId, studentId: student.id });
const postMessage = (user, message) => user.api.post(`${threadPath}/messages`).send(message);
const sendText = async (user, text) => (await postMessage(user, { text }).expect(201)).body;
const markRead = (user, message) =>
  user.api.post(`${threadPath}/read`).send({ messageId: message.id }).expect(204);
const getBody = async (user, path) => (await user.api.get(path).expect(200)).body;

beforeEach(async () => {
  ({ batch, teacher, student } = await createBatchWithMembers(server));
  parent = await createLinkedParent(server, student);
  const { body: thread } = await openThread(parent).expect(200);
  threadPath = `/chats/${thread.id}`;
});

describe('opening a thread', () => {
  test('the teacher opens the same thread as the parent', async () => {
    const members = { parentId: parent.id, studentId: student.id };

    const { body } = await teacher.api.post('/chats').send(members).expect(200);

    expect(`/chats/${body.id}`).toBe(threadPath);
  });

  test('needs a teacher of the child', async () => {
    const { teacher: otherTeacher } = await createBatchWithMembers(server);

    await openThread(parent, otherTeacher.id).expect(403);
  });

  test('needs an active link', async () => {
    await openThread(await createLinkedParent(server, student, { status: 'pending' })).expect(403);
  });

  test('the contact list names the child’s teachers, without contact details', async () => {
    const { items } = await getBody(parent, '/chats/contacts');

    expect(items).toMatchObject([{ contactName: 'Meera Iyer', courseTitles: ['Physics'] }]);
    expect(JSON.stringify(items)).not.toContain(teacher.email);
  });
});

describe('sending', () => {
  test('delivers a message over the socket', async () => {
    const delivery = waitForEvent(await connectSocket(server, teacher), 'chat:message');

    const message = await sendText(parent, '<b>नमस्ते</b>');

    expect(await delivery).toEqual({ ...message, text: '<b>नमस्ते</b>' });
  });

  test('stores concurrent retries once', async () => {
    const message = { text: 'Hello', clientId: randomUUID() };

    await Promise.all([1, 2, 3].map(() => postMessage(parent, message).expect(201)));

    expect((await getBody(teacher, `${threadPath}/messages`)).items).toHaveLength(1);
  });

  test.each([{}, { text: '  ' }, { text: 'a'.repeat(2001) }, { imageUrl: 'photo.jpg' }])(
    'refuses invalid message %#',
    async (message) => {
      await postMessage(parent, message).expect(400);
    },
  );

  test('shares an image with the other participant', async () => {
    const imageUrl = await uploadImage(parent);

    await postMessage(parent, { imageUrl }).expect(201);

    await teacher.api.get(imageUrl).expect(200);
  });

  test.each([
    ['link', () => sql`delete from parent_links where parent_id = ${parent.id}`],
    ['teaching', () => sql`delete from batch_teachers where batch_id = ${batch.id}`],
    [
      'enrollment',
      () => sql`update enrollments set removed_at = now() where batch_id = ${batch.id}`,
    ],
  ])('stops in both directions when the %s ends', async (description, buildQuery) => {
    await server.db.execute(buildQuery());

    await postMessage(parent, { text: 'Hello' }).expect(403);
    await postMessage(teacher, { text: 'Hello' }).expect(403);
  });

  test('notifies once for a run of unread messages', async () => {
    await sendText(parent, 'One');
    await sendText(parent, 'Two');

    expect(await getNotificationTitles(server, teacher)).toEqual(['Message from Sunita Verma']);
  });
});

describe('reading', () => {
  test('pages the history, newest first', async () => {
    for (const text of ['One', 'Two', 'Three']) await sendText(parent, text);

    const firstPage = await getBody(teacher, `${threadPath}/messages?limit=2`);
    const lastPage = await getBody(
      teacher,
      `${threadPath}/messages?cursor=${firstPage.nextCursor}`,
    );

    expect(firstPage.items).toMatchObject([{ text: 'Three' }, { text: 'Two' }]);
    expect(lastPage).toMatchObject({ items: [{ text: 'One' }], nextCursor: null });
  });

  test('a read mark leaves later messages unread', async () => {
    const firstMessage = await sendText(parent, 'One');
    await sendText(parent, 'Two');

    await markRead(teacher, firstMessage);

    const { items } = await getBody(teacher, '/chats');
    expect(items).toMatchObject([{ unreadCount: 1, lastMessage: { text: 'Two' } }]);
  });

  test('a sender cannot mark their own message as read', async () => {
    await markRead(parent, await sendText(parent, 'One'));

    expect(await getBody(teacher, '/chats/unread-count')).toEqual({ unreadCount: 1 });
  });

  test('a read mark reaches the sender over the socket', async () => {
    const readMark = waitForEvent(await connectSocket(server, parent), 'chat:read');
    const message = await sendText(parent, 'One');

    await markRead(teacher, message);

    expect((await readMark).messageIds).toEqual([message.id]);
  });

  test('a read mark clears the notification', async () => {
    await markRead(teacher, await sendText(parent, 'One'));

    expect(await getBody(teacher, '/notifications/unread-count')).toMatchObject({ unreadCount: 0 });
  });
});

test.each([
  ['the student', () => student],
  ['the other parent', () => createLinkedParent(server, student)],
  ['another teacher', () => createUser(server, 'teacher')],
  ['an admin', () => createUser(server, 'admin')],
])('%s gets nothing of a thread', async (description, createOutsider) => {
  const outsider = await createOutsider();
  const imageUrl = await uploadImage(parent);
  await postMessage(parent, { imageUrl }).expect(201);

  for (const path of [threadPath, `${threadPath}/messages`, imageUrl]) {
    await outsider.api.get(path).expect(404);
  }
  await postMessage(outsider, { text: 'Hello' }).expect(404);
});
