import { randomUUID } from 'node:crypto';
import { createBatchWithMembers, createSession } from '../support/factories.js';
import { getNotificationTitles } from '../support/notifications.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const TWO_WEEK_SERIES = {
  title: 'Optics',
  startAt: '2093-03-16T12:00:00Z',
  durationMin: 60,
  repeat: { weekdays: [1], untilDate: '2093-03-23' },
};

const server = setUpTestServer();
let course, batch, teacher, student;

beforeEach(async () => {
  ({ course, batch, teacher, student } = await createBatchWithMembers(server));
});
afterEach(() => server.runJobs());

function postTwice(path, input) {
  const body = { ...input, id: randomUUID() };
  const postBody = () => teacher.api.post(path).send(body).expect(201);
  return Promise.all([postBody(), postBody()]);
}

const listItems = async (path) => (await teacher.api.get(path)).body.items;

describe('two requests with one id', () => {
  test('make one weekly series', async () => {
    await postTwice(`/batches/${batch.id}/sessions`, TWO_WEEK_SERIES);

    expect(await listItems(`/batches/${batch.id}/sessions`)).toHaveLength(2);
  });

  test('make one batch', async () => {
    await postTwice('/batches', { courseId: course.id, name: 'Noon' });

    expect(await listItems('/batches?search=Noon')).toHaveLength(1);
  });

  test('announce one course', async () => {
    await postTwice('/courses', { title: 'Botany' });

    expect(await getNotificationTitles(server, student)).toEqual(['New course: Botany']);
  });

  test('send one announcement', async () => {
    await postTwice('/announcements', { batchId: batch.id, title: 'Exam', body: 'On Monday.' });

    expect(await getNotificationTitles(server, student)).toEqual(['Exam']);
  });
});

test("the id of another batch's session does not return that session", async () => {
  const { id } = await createSession(server, (await createBatchWithMembers(server)).batch);

  const response = await teacher.api
    .post(`/batches/${batch.id}/sessions`)
    .send({ ...TWO_WEEK_SERIES, id });

  expect(response.status).toBe(404);
});
