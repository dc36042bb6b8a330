import { HOUR_MS, MINUTE_MS } from '@frontbench/rules/dates';
import {
  ANSWERS_SCORING,
  createBatchWithTest,
  createGroup,
  createTest,
  saveAnswers,
  startAttempt,
  submitAnswers,
  takeTest,
} from '../support/exams.js';
import { createLinkedParent, createStudentInBatch, createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

describe('routes', () => {
  const STAFF_ROUTES = [
    'post /tests/:test/close',
    'post /tests/:test/release-key',
    'get /tests/:test/report',
    'get /tests/:test/questions',
    'patch /tests/:test/questions/0',
    'get /tests/:test/attempts',
    'get /tests/:test/ranks.csv',
    'get /tests/:test/unsubmitted',
    'post /tests/:test/attempts/:attempt/late-decision',
    'post /batches/:batch/groups',
    'post /batches/:batch/groups/split',
    'put /groups/:group',
    'delete /groups/:group',
  ];
  const OWNER_ROUTES = ['put /attempts/:attempt/answers', 'post /attempts/:attempt/submit'];
  const MEMBER_ROUTES = [
    'get /batches/:batch/tests',
    'get /batches/:batch/groups',
    'get /tests/:test',
    'post /tests/:test/attempt',
    'get /tests/:test/result',
    'get /tests/:test/review',
    'get /groups/:group',
    'get /groups/:group/tests',
    'get /groups/:group/tests/:test/leaderboard',
  ];
  const ALL_ROUTES = [...STAFF_ROUTES, ...OWNER_ROUTES, ...MEMBER_ROUTES];
  let batch, teacher, student, records;

  /** Calls each route with a valid body, and lists those that do not answer `expectedStatus`. */
  async function listUnexpectedReplies(user, routes, expectedStatus) {
    const body = {
      answers: ANSWERS_SCORING[4],
      revision: 1,
      status: 'accepted',
      name: 'Team Bose',
      studentIds: [student.id],
      groupCount: 1,
    };
    const replies = [];
    for (const route of routes) {
      const [method, path] = route.replace(/:(\w+)/g, (_, name) => records[name].id).split(' ');
      const { status } = await user.api[method](path).send(method === 'get' ? undefined : body);
      if (status !== expectedStatus) replies.push(`${route}: ${status}`);
    }
    return replies;
  }

  beforeEach(async () => {
    const fixture = await createBatchWithTest(server);
    ({ batch, teacher, student } = fixture);
    const attempt = await startAttempt(student, fixture.exam);
    const group = await createGroup(teacher, batch, [student]);
    records = { batch, test: fixture.exam, attempt, group };
  });

  test.each(['student', 'teacher'])('a %s of another batch finds nothing', async (role) => {
    const outsider = await createUser(server, role);
    expect(await listUnexpectedReplies(outsider, ALL_ROUTES, 404)).toEqual([]);
  });

  test('a linked parent finds nothing', async () => {
    const parent = await createLinkedParent(server, student);
    expect(await listUnexpectedReplies(parent, ALL_ROUTES, 404)).toEqual([]);
  });

  test('a removed student loses access at once', async () => {
    await teacher.api.delete(`/batches/${batch.id}/students/${student.id}`).expect(204);
    expect(await listUnexpectedReplies(student, ALL_ROUTES, 404)).toEqual([]);
  });

  test('a student is refused the teacher’s routes', async () => {
    expect(await listUnexpectedReplies(student, STAFF_ROUTES, 403)).toEqual([]);
  });

  test('a classmate cannot write to an attempt', async () => {
    const classmate = await createStudentInBatch(server, batch);
    expect(await listUnexpectedReplies(classmate, OWNER_ROUTES, 404)).toEqual([]);
  });

  test('a teacher cannot take the test', async () => {
    await teacher.api.post(`/tests/${records.test.id}/attempt`).expect(403);
  });

  test('a student cannot open a draft', async () => {
    const draft = await createTest(server, batch, { publishedAt: null });
    await student.api.get(`/tests/${draft.id}`).expect(404);
  });

  test('a student’s list omits drafts', async () => {
    await createTest(server, batch, { publishedAt: null });
    const { body } = await student.api.get(`/batches/${batch.id}/tests`);
    expect(body.items).toMatchObject([{ id: records.test.id }]);
  });
});

describe('the key', () => {
  let teacher, student, exam;
  const getReview = () => student.api.get(`/tests/${exam.id}/review`);

  beforeEach(async () => {
    ({ teacher, student, exam } = await createBatchWithTest(server));
  });

  test('is in no reply to a student before its release', async () => {
    const started = await student.api.post(`/tests/${exam.id}/attempt`);
    const saved = await saveAnswers(student, started.body, ANSWERS_SCORING[7]);
    const submitted = await submitAnswers(student, started.body, ANSWERS_SCORING[7]);
    server.clock.advance(2 * HOUR_MS + 29 * MINUTE_MS);
    const paths = [
      `/batches/${exam.batchId}/tests`,
      `/tests/${exam.id}`,
      `/tests/${exam.id}/result`,
      `/tests/${exam.id}/review`,
      `/students/${student.id}/performance`,
      '/me/mistakes?topic=Optics',
    ];
    const reads = await Promise.all(paths.map((path) => student.api.get(path)));
    const replyText = [started, saved, submitted, ...reads].map(({ text }) => text).join();
    expect(replyText).not.toMatch(/correct|explanation|Optics/i);
  });

  test('comes out 30 minutes after the close, with the student’s answers', async () => {
    await takeTest(student, exam, ANSWERS_SCORING[7]);
    server.clock.advance(2 * HOUR_MS + 30 * MINUTE_MS);
    const { body } = await getReview().expect(200);
    const explanation = 'Every medium slows light down.';
    expect(body.items[2]).toMatchObject({ answer: 0, correctIndex: 2, explanation });
  });

  test('can be released by the teacher once the test has closed', async () => {
    await teacher.api.post(`/tests/${exam.id}/close`).expect(200);
    await teacher.api.post(`/tests/${exam.id}/release-key`).expect(200);
    await getReview().expect(200);
  });

  test('cannot be released while the test is open', async () => {
    await teacher.api.post(`/tests/${exam.id}/release-key`).expect(409);
  });
});
