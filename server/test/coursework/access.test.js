import { parseFileId } from '@frontbench/rules/files';
import { createLinkedParent, createStudentInBatch, createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { askDoubt, setUpSubmission, STROKES } from './support.js';

const server = setUpTestServer();

async function setUpWork() {
  const fixture = await setUpSubmission(server);
  const doubt = await askDoubt(fixture.student, fixture.batch);
  const fileUrls = [fixture.submission.fileUrls[0], doubt.imageUrl];
  const filePaths = fileUrls.flatMap((url) => [url, `${url}/thumbnail`, `${url}/link`]);
  return {
    ...fixture,
    doubt,
    privatePaths: [fixture.submissionPath, `/doubts/${doubt.id}`, ...filePaths],
  };
}

const USER_FACTORIES = {
  author: ({ student }) => student,
  teacher: ({ teacher }) => teacher,
  admin: () => createUser(server, 'admin'),
  classmate: ({ batch }) => createStudentInBatch(server, batch),
  parent: ({ student }) => createLinkedParent(server, student),
  'teacher of another batch': () => createUser(server, 'teacher'),
  'removed author': async ({ teacher, batch, student }) => {
    await teacher.api.delete(`/batches/${batch.id}/students/${student.id}`).expect(204);
    return student;
  },
};
const OUTSIDERS = ['classmate', 'parent', 'teacher of another batch', 'removed author'];

test.each([
  ...['author', 'teacher', 'admin'].map((name) => [name, 200]),
  ...OUTSIDERS.map((name) => [name, 404]),
])('the %s gets %d for a submission, a doubt and their files', async (name, expectedStatus) => {
  const fixture = await setUpWork();
  const user = await USER_FACTORIES[name](fixture);
  for (const path of fixture.privatePaths) await user.api.get(path).expect(expectedStatus);
});

test.each(OUTSIDERS)('the %s can neither list, answer nor close a doubt', async (name) => {
  const fixture = await setUpWork();
  const { api } = await USER_FACTORIES[name](fixture);

  await api.get('/doubts').expect({ items: [], nextCursor: null });
  await api.post(`/doubts/${fixture.doubt.id}/replies`).send({ text: 'Hello' }).expect(404);
  await api.post(`/doubts/${fixture.doubt.id}/close`).expect(404);
});

test.each([
  ['author', 403],
  ['parent', 404],
  ['teacher of another batch', 404],
])('the %s gets %d from every teacher’s route', async (name, expectedStatus) => {
  const fixture = await setUpWork();
  const { api } = await USER_FACTORIES[name](fixture);
  const { batch, assignment, submission, submissionPath } = fixture;
  const assignmentPath = `/assignments/${assignment.id}`;
  const markedPagePath = `${submissionPath}/marked-pages/${parseFileId(submission.fileUrls[0])}`;
  const requests = [
    api.post(`/batches/${batch.id}/assignments`).send(assignment),
    api.patch(assignmentPath).send({ title: 'Optics' }),
    api.delete(assignmentPath),
    api.get(`${assignmentPath}/submissions`),
    api.get(`${assignmentPath}/marks.csv`),
    api.post(`${assignmentPath}/reminders`),
    api.post(`${submissionPath}/grade`).send({ marks: 20 }),
    api.post(`${submissionPath}/return`).send({ comment: 'Redo.' }),
    api.get(markedPagePath),
    api.put(markedPagePath).send({ strokes: STROKES }),
  ];
  for (const request of requests) await request.expect(expectedStatus);
});
