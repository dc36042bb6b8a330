import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@frontbench/rules/dates';
import { range } from 'es-toolkit/math';
import { deleteCourseworkFiles } from '../../services/coursework/erasure.js';
import { createStudentInBatch, insertRow } from '../support/factories.js';
import { createPdf, uploadFile, uploadImage } from '../support/files.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { askDoubt, listNotifications, setUpDoubt, STROKES } from './support.js';

const server = setUpTestServer();
let batch, teacher, student, doubt, doubtPath;

beforeEach(async () => {
  ({ batch, teacher, student, doubt, doubtPath } = await setUpDoubt(server, {
    note: 'Why up the slope?',
  }));
});

function postReply(user, reply) {
  return user.api.post(`${doubtPath}/replies`).send(reply);
}

async function listQueueIds(query) {
  const { body } = await teacher.api.get('/doubts').query(query).expect(200);
  return body.items.map((item) => item.id);
}

describe('asking', () => {
  test('a new doubt is open and notifies the teacher', async () => {
    expect(doubt).toMatchObject({ status: 'open', studentId: student.id, replies: [] });
    expect(await listNotifications(server, teacher)).toMatchObject([
      { target: { type: 'doubt', id: doubt.id } },
    ]);
  });

  test.each([
    [500, 201],
    [501, 400],
  ])('a note of %d characters gets status %d', async (length, expectedStatus) => {
    await student.api
      .post('/doubts')
      .send({ ...doubt, note: 'क'.repeat(length) })
      .expect(expectedStatus);
  });

  test('a PDF is refused', async () => {
    const imageUrl = await uploadFile(student, await createPdf(), 'question.pdf');
    await student.api.post('/doubts').send({ batchId: batch.id, imageUrl }).expect(400);
  });

  test('concurrent requests with one clientId make one doubt', async () => {
    const clientId = randomUUID();
    const doubts = await Promise.all(range(4).map(() => askDoubt(student, batch, { clientId })));
    expect(new Set(doubts.map(({ id }) => id)).size).toBe(1);
  });
});

describe('replying', () => {
  test('a teacher’s reply answers the doubt and notifies the student', async () => {
    const { body } = await postReply(teacher, { text: 'Take torques.' }).expect(201);

    expect(body).toMatchObject({
      status: 'answered',
      replies: [{ authorId: teacher.id, text: 'Take torques.', at: expect.any(String) }],
    });
    expect(await listNotifications(server, student)).toMatchObject([
      { title: 'Meera Iyer answered your doubt' },
    ]);
  });

  test('a follow-up opens it again', async () => {
    await postReply(teacher, { text: 'Take torques.' });
    expect((await postReply(student, { text: 'About which point?' })).body.status).toBe('open');
  });

  test('concurrent requests with one clientId make one reply', async () => {
    const reply = { text: 'Take torques.', clientId: randomUUID() };
    await Promise.all(range(4).map(() => postReply(teacher, reply).expect(201)));
    expect((await student.api.get(doubtPath)).body.replies).toHaveLength(1);
  });

  test('a blank reply is refused', async () => {
    await postReply(teacher, { text: '  ' }).expect(400);
  });

  test('the student can read a drawing on their photo', async () => {
    const { body } = await postReply(teacher, {
      drawing: { fileUrl: doubt.imageUrl, strokes: STROKES },
    }).expect(201);
    await student.api.get(body.replies[0].imageUrl).expect(200);
  });

  test('a drawing on a photo from elsewhere is refused', async () => {
    await postReply(teacher, {
      drawing: { fileUrl: await uploadImage(teacher), strokes: STROKES },
    }).expect(400);
  });

  test.each(['student', 'teacher'])('a doubt closed by its %s takes no replies', async (role) => {
    await { student, teacher }[role].api.post(`${doubtPath}/close`).expect(200);
    await postReply(teacher, { text: 'Take torques.' }).expect(409);
  });
});

describe('the queue', () => {
  test('lists open doubts oldest first, even after a second message', async () => {
    server.clock.advance(HOUR_MS);
    const laterDoubt = await askDoubt(student, batch);
    server.clock.advance(HOUR_MS);
    await postReply(student, { text: 'Part (b) too.' });

    expect(await listQueueIds({ status: 'open' })).toEqual([doubt.id, laterDoubt.id]);
  });

  test('filters by status', async () => {
    await askDoubt(student, batch);
    await postReply(teacher, { text: 'Take torques.' });
    expect(await listQueueIds({ status: 'answered' })).toEqual([doubt.id]);
  });

  test('filters by batch', async () => {
    const other = await setUpDoubt(server);
    await insertRow(server, 'batch_teachers', { batchId: other.batch.id, teacherId: teacher.id });
    expect(await listQueueIds({ batchId: other.batch.id })).toEqual([other.doubt.id]);
  });
});

describe('publishing', () => {
  function postPublication(user) {
    return user.api.post(`${doubtPath}/publication`).send({ title: 'Friction in rolling' });
  }

  test('shows a classmate the answer and the photo without the student’s name', async () => {
    const classmate = await createStudentInBatch(server, batch);
    await postReply(teacher, { text: 'Good question, Asha. Take torques.' });
    const { body: material } = await postPublication(teacher).expect(201);

    const { text } = await classmate.api.get(`/materials/${material.id}`).expect(200);

    expect(text).toContain('Good question. Take torques.');
    expect(text).not.toMatch(new RegExp(`Asha|${student.id}`));
    await classmate.api.get(doubt.imageUrl).expect(200);
  });

  test('is undone when the student is erased', async () => {
    await postReply(teacher, { text: 'Take torques.' });
    const { body: material } = await postPublication(teacher);

    await deleteCourseworkFiles(server.context, student.id);

    await teacher.api.get(`/materials/${material.id}`).expect(404);
  });

  test('keeps the answer’s image when its teacher is erased', async () => {
    const imageUrl = await uploadImage(teacher);
    await postReply(teacher, { imageUrl });
    await postPublication(teacher);

    await deleteCourseworkFiles(server.context, teacher.id);

    await student.api.get(imageUrl).expect(200);
  });

  test('is refused before an answer', async () => {
    await postPublication(teacher).expect(409);
  });

  test('is refused for the student', async () => {
    await postReply(teacher, { text: 'Take torques.' });
    await postPublication(student).expect(403);
  });
});
