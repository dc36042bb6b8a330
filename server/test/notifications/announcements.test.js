import { createBatchWithMembers, createLinkedParent, createUser } from '../support/factories.js';
import { getNotificationTitles } from '../support/notifications.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const CONTENT = { title: 'Exam on Monday', body: 'Bring a pencil.', kind: 'exam' };

const server = setUpTestServer();
let batch, teacher, student;

beforeEach(async () => {
  ({ batch, teacher, student } = await createBatchWithMembers(server));
});
afterEach(() => server.runJobs());

describe('for a batch', () => {
  let path;

  beforeEach(async () => {
    const { body } = await teacher.api
      .post('/announcements')
      .send({ ...CONTENT, batchId: batch.id })
      .expect(201);
    path = `/announcements/${body.id}`;
  });

  test('notifies its students', async () => {
    expect(await getNotificationTitles(server, student)).toEqual([CONTENT.title]);
  });

  test('reaches a linked parent, who can open it', async () => {
    const parent = await createLinkedParent(server, student);

    expect(await getNotificationTitles(server, parent)).toEqual([CONTENT.title]);
    expect((await parent.api.get(path)).body).toMatchObject(CONTENT);
  });

  test('is hidden from a parent whose link is pending', async () => {
    const parent = await createLinkedParent(server, student, { status: 'pending' });

    expect(await getNotificationTitles(server, parent)).toEqual([]);
    expect((await parent.api.get(path)).status).toBe(404);
  });

  test('is hidden from a student outside the batch', async () => {
    const outsider = await createUser(server, 'student');

    expect((await outsider.api.get(path)).status).toBe(404);
  });

  test('an edit changes the text without a second notification', async () => {
    await teacher.api.put(path).send({ ...CONTENT, body: 'Bring a pen.' });

    expect((await student.api.get(path)).body.body).toBe('Bring a pen.');
    expect(await getNotificationTitles(server, student)).toHaveLength(1);
  });

  test('a student cannot delete it', async () => {
    expect((await student.api.delete(path)).status).toBe(403);
  });

  test('deleting it removes its notification from the inbox', async () => {
    await server.runJobs();

    await teacher.api.delete(path).expect(204);

    expect(await getNotificationTitles(server, student)).toEqual([]);
  });

  test('once deleted, it is reported as gone', async () => {
    await teacher.api.delete(path).expect(204);

    expect((await student.api.get(path)).body.message).toBe(
      'This announcement is no longer available.',
    );
  });
});

describe('for everyone', () => {
  test('a teacher cannot post one', async () => {
    expect((await teacher.api.post('/announcements').send(CONTENT)).status).toBe(403);
  });

  test("a teacher cannot edit an admin's", async () => {
    const admin = await createUser(server, 'admin');
    const { body } = await admin.api.post('/announcements').send(CONTENT);

    expect((await teacher.api.put(`/announcements/${body.id}`).send(CONTENT)).status).toBe(403);
  });

  test('it reaches a user with no batch', async () => {
    const admin = await createUser(server, 'admin');
    const parent = await createUser(server, 'parent');

    await admin.api.post('/announcements').send(CONTENT).expect(201);

    expect(await getNotificationTitles(server, parent)).toEqual([CONTENT.title]);
  });
});
