import { randomUUID } from 'node:crypto';
import { publishDoubtAsMaterial } from '../../services/materials/doubtNotes.js';
import {
  createBatchWithMembers,
  createLinkedParent,
  createStudentInBatch,
  createUser,
} from '../support/factories.js';
import { createPdf, uploadFile, uploadImage } from '../support/files.js';
import { getNotificationTitles } from '../support/notifications.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
const NOTE = { type: 'note', title: 'Torque', body: 'Force times distance.' };

let batch, teacher, student;
beforeEach(async () => {
  ({ batch, teacher, student } = await createBatchWithMembers(server));
});

const postMaterial = (input, user = teacher) =>
  user.api.post(`/batches/${batch.id}/materials`).send(input);
const addNote = async (overrides) =>
  (await postMaterial({ ...NOTE, ...overrides }).expect(201)).body;
const patchMaterial = ({ id }, changes) =>
  teacher.api.patch(`/materials/${id}`).send(changes).expect(200);
const recordView = ({ id, revision }) =>
  student.api.put(`/materials/${id}/view`).send({ revision }).expect(204);
const uploadPdf = async (fileName = 'notes.pdf') =>
  uploadFile(teacher, await createPdf(), fileName);

async function addPdf(fileName) {
  const input = { type: 'pdf', title: 'Problem set', fileUrl: await uploadPdf(fileName) };
  return (await postMaterial(input).expect(201)).body;
}

async function getPage(query) {
  return (await student.api.get(`/batches/${batch.id}/materials`).query(query).expect(200)).body;
}

const listField = async (fieldName, query = {}) =>
  (await getPage(query)).items.map((item) => item[fieldName]);

describe('writing', () => {
  test('shares a PDF with the batch', async () => {
    const { fileUrl } = await addPdf();

    expect(await listField('fileUrl')).toEqual([fileUrl]);
    await student.api.get(fileUrl).expect(200);
  });

  test('keeps the Hindi names of two files distinct', async () => {
    const materials = [await addPdf('गति.pdf'), await addPdf('ध्वनि.pdf')];

    expect(materials.map(({ files }) => files[0].name)).toEqual(['गति.pdf', 'ध्वनि.pdf']);
  });

  test('draws the formulae of an edited note', async () => {
    const { body } = await patchMaterial(await addNote(), { body: 'Use $\\tau = rF$.' });

    expect(Object.keys(body.formulae.drawings)).toEqual(['$\\tau = rF$']);
  });

  test('makes one material from simultaneous requests with one id', async () => {
    const id = randomUUID();

    await Promise.all([addNote({ id }), addNote({ id }), addNote({ id })]);

    expect(await listField('revision')).toEqual([1]);
  });

  test.each([
    ['a note without text', async () => ({ body: ' ' })],
    ['an unknown type', async () => ({ type: 'video' })],
    ['a PDF without a file', async () => ({ type: 'pdf' })],
    ['an image sent as a PDF', async () => ({ type: 'pdf', fileUrl: await uploadImage(teacher) })],
    ['another user’s upload', async () => ({ type: 'image', fileUrl: await uploadImage(student) })],
  ])('refuses %s', async (_description, buildOverrides) => {
    await postMaterial({ ...NOTE, ...(await buildOverrides()) }).expect(400);

    expect(await listField('id')).toEqual([]);
  });

  test('withdraws a replaced file', async () => {
    const material = await addPdf();

    await patchMaterial(material, { fileUrl: await uploadPdf() });

    await student.api.get(material.fileUrl).expect(404);
  });

  test('withdraws the file of a removed material', async () => {
    const { id, fileUrl } = await addPdf();

    await teacher.api.delete(`/materials/${id}`).expect(204);

    await student.api.get(fileUrl).expect(404);
  });

  test('notifies students of new and changed content, but not of a new title', async () => {
    const note = await addNote();
    await patchMaterial(note, { body: 'Corrected.' });
    await patchMaterial(note, { title: 'Moments' });

    expect(await getNotificationTitles(server, student)).toEqual([
      'New material: Torque',
      'Updated material: Torque',
    ]);
  });
});

describe('listing', () => {
  test('keeps a chapter together across pages, however its name was typed', async () => {
    for (const chapter of ['Waves', 'Optics', 'WAVES']) await addNote({ chapter });

    const { items, nextCursor } = await getPage({ limit: 2 });

    expect(items.map(({ chapter }) => chapter)).toEqual(['Optics', 'Waves']);
    expect(await listField('chapter', { cursor: nextCursor })).toEqual(['Waves']);
  });

  test.each(['LENS', 'प्रकाश', 'focal', 'focal lenses', '100%'])(
    'finds a note by %s',
    async (search) => {
      await addNote();
      await addNote({ title: 'Lenses', chapter: 'प्रकाश', body: '100% of the focal length.' });

      expect(await listField('title', { search })).toEqual(['Lenses']);
    },
  );

  test('filters by type', async () => {
    await addNote();
    await addPdf();

    expect(await listField('type', { type: 'pdf' })).toEqual(['pdf']);
  });

  test('marks material as new until the student opens it', async () => {
    await recordView(await addNote());
    await addNote();

    expect(await listField('unreadMark')).toEqual(['new', null]);
  });

  test('marks opened material as updated after its content changes', async () => {
    const note = await addNote();
    await recordView(note);
    await recordView(await addNote());

    await patchMaterial(note, { body: 'Corrected.' });

    expect(await listField('unreadMark', { filter: 'unread' })).toEqual(['updated']);
  });

  test('reports the current revision of saved material', async () => {
    const { id } = await addNote();
    await patchMaterial({ id }, { body: 'Corrected.' });

    const { body } = await student.api
      .post('/materials/revisions')
      .send({ ids: [id, randomUUID()] });

    expect(body.items).toEqual([{ id, title: 'Torque', revision: 2 }]);
  });
});

describe('access', () => {
  async function removeStudent() {
    await teacher.api.delete(`/batches/${batch.id}/students/${student.id}`).expect(204);
    return student;
  }

  test.each([
    ['a removed student', removeStudent],
    ['a parent', () => createLinkedParent(server, student)],
    ['another teacher', () => createUser(server, 'teacher')],
  ])('gives %s nothing', async (_description, getUser) => {
    const { id, fileUrl } = await addPdf();
    const { api } = await getUser();

    await api.get(`/batches/${batch.id}/materials`).expect(404);
    await api.get(`/batches/${batch.id}/chapters`).expect(404);
    await api.get(`/materials/${id}`).expect(404);
    await api.get(fileUrl).expect(404);
    await api.put(`/materials/${id}/view`).send({ revision: 1 }).expect(404);
    await api.delete(`/materials/${id}`).expect(404);
    await api
      .post('/materials/revisions')
      .send({ ids: [id] })
      .expect({ items: [], nextCursor: null });
  });

  test('lets no student write', async () => {
    const { id } = await addNote();

    await postMaterial(NOTE, student).expect(403);
    await student.api.patch(`/materials/${id}`).send({ title: 'Mine' }).expect(403);
    await student.api.delete(`/materials/${id}`).expect(403);
  });
});

describe('a published doubt', () => {
  let doubt;
  beforeEach(async () => {
    doubt = {
      doubtId: randomUUID(),
      batchId: batch.id,
      title: 'Why does the disc win?',
      question: { text: '# 4: is a*b right?', imageUrl: await uploadImage(student) },
      answers: [{ text: 'Use $I_1$.', imageUrl: await uploadImage(teacher) }],
    };
  });
  const publishDoubt = () => publishDoubtAsMaterial(server.context, teacher, doubt);

  test('shows its pictures to classmates', async () => {
    const classmate = await createStudentInBatch(server, batch);

    await publishDoubt();

    await classmate.api.get(doubt.question.imageUrl).expect(200);
    await classmate.api.get(doubt.answers[0].imageUrl).expect(200);
  });

  test('escapes Markdown and keeps formulae', async () => {
    const { body } = await publishDoubt();

    expect(body).toBe('\\# 4: is a\\*b right?\n\n## Answer\n\nUse $I_1$.');
  });

  test('becomes one material however often it is published', async () => {
    const [first, second] = await Promise.all([publishDoubt(), publishDoubt()]);

    expect(second.id).toBe(first.id);
  });
});
