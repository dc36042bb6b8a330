import { createBatchWithMembers, createSession, createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { insertAttendance, insertScores } from './records.js';

const server = setUpTestServer();
let admin, batch, teacher, student, otherBatch;

beforeEach(async () => {
  admin = await createUser(server, 'admin');
  ({ batch, teacher, student } = await createBatchWithMembers(server));
  ({ batch: otherBatch } = await createBatchWithMembers(server));
});

const addToOtherBatch = (user) =>
  admin.api.post(`/batches/${otherBatch.id}/students`).send({ studentIds: [user.id] });
const assignToOtherBatch = (user) =>
  admin.api.post(`/batches/${otherBatch.id}/teachers`).send({ teacherIds: [user.id] });
const moveStudent = () =>
  admin.api
    .post(`/batches/${batch.id}/students/${student.id}/move`)
    .send({ batchId: otherBatch.id });
const archiveBatch = ({ id }) => admin.api.put(`/batches/${id}/archive`);
const joinOtherBatch = () =>
  student.api.post('/batches/join').send({ joinCode: otherBatch.joinCode });
const listBatchIds = async (user) =>
  (await user.api.get('/batches')).body.items.map(({ id }) => id);

describe('teachers', () => {
  test('an assigned teacher gains access', async () => {
    await assignToOtherBatch(teacher).expect(204);

    expect(await listBatchIds(teacher)).toContain(otherBatch.id);
  });

  test('a student cannot be assigned to teach', async () => {
    await assignToOtherBatch(student).expect(400);
  });

  test('an unassigned teacher loses access', async () => {
    await admin.api.delete(`/batches/${batch.id}/teachers/${teacher.id}`).expect(204);

    expect(await listBatchIds(teacher)).toEqual([]);
  });
});

describe('students', () => {
  test('a student who is added twice is notified once', async () => {
    await addToOtherBatch(student).expect(204);
    await addToOtherBatch(student).expect(204);

    const { body } = await student.api.get('/notifications');
    expect(body.items).toMatchObject([{ target: { type: 'batch', id: otherBatch.id } }]);
  });

  test('a teacher cannot be enrolled', async () => {
    await addToOtherBatch(teacher).expect(400);
  });

  test('a move to a batch that the student is already in is refused', async () => {
    await addToOtherBatch(student).expect(204);

    const { body } = await moveStudent().expect(400);

    expect(body.fields.batchId).toContain('already in that batch');
  });

  test('a moved student is in the new batch only', async () => {
    await moveStudent().expect(204);

    expect(await listBatchIds(student)).toEqual([otherBatch.id]);
  });

  test('a moved student is listed as a former student', async () => {
    await moveStudent();

    const { body } = await admin.api
      .get('/enrollments')
      .query({ batchId: batch.id, status: 'former' });
    expect(body.items).toMatchObject([{ id: student.id }]);
  });

  test('a moved student keeps their marks', async () => {
    await insertScores(server, batch, student, [84]);

    await moveStudent();

    const { body } = await admin.api.get('/office/marks').query({ studentId: student.id });
    expect(body.items).toMatchObject([{ score: 84, maxScore: 100 }]);
  });

  test('a moved student keeps their attendance', async () => {
    await insertAttendance(server, batch, student, [true]);

    await moveStudent();

    expect((await admin.api.get(`/students/${student.id}/attendance`)).body.presentCount).toBe(1);
  });

  test('a refused move leaves the student in their batch', async () => {
    await archiveBatch(otherBatch);

    await moveStudent().expect(409);

    expect(await listBatchIds(student)).toEqual([batch.id]);
  });
});

describe('archiving', () => {
  test('closes the join code', async () => {
    await archiveBatch(otherBatch).expect(200);

    await joinOtherBatch().expect(404);
  });

  test('keeps the batch readable by its students', async () => {
    await archiveBatch(batch).expect(200);

    await student.api.get(`/batches/${batch.id}`).expect(200);
  });

  test('can be undone', async () => {
    await archiveBatch(otherBatch);

    await admin.api.delete(`/batches/${otherBatch.id}/archive`);

    await joinOtherBatch().expect(200);
  });

  test('is refused during a live class', async () => {
    await createSession(server, batch, { status: 'live' });

    await archiveBatch(batch).expect(409);
  });
});
