import { addMilliseconds, DAY_MS } from '@frontbench/rules/dates';
import {
  ANSWERS_SCORING,
  createBatchWithTest,
  createParticipant,
  takeTest,
} from '../support/exams.js';
import { createLinkedParent, createSession } from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let members;
let classmate;
let parent;

beforeAll(async () => {
  members = await createBatchWithTest(server);
  classmate = await createParticipant(server, members.exam, 'Kabir Khan', ANSWERS_SCORING[12]);
  parent = await createLinkedParent(server, members.student);
  await takeTest(members.student, members.exam, ANSWERS_SCORING[7]);
  await members.teacher.api.post(`/tests/${members.exam.id}/close`).expect(200);
});

const getOverview = (user, student = members.student) =>
  user.api.get(`/students/${student.id}/overview`);

test('holds the child’s score and rank', async () => {
  const { body } = await getOverview(parent).expect(200);

  expect(body.results).toMatchObject([{ score: 7, maxScore: 12, rank: 2, rankedCount: 2 }]);
});

test('holds no answers and nothing of a classmate', async () => {
  const { text } = await getOverview(parent).expect(200);

  expect(text).not.toMatch(new RegExp(`answers|correctIndex|Kabir|${classmate.id}`));
});

test('lists the classes of the next seven days only', async () => {
  for (const dayOffset of [-1, 6, 8]) {
    const startAt = addMilliseconds(server.clock.now(), dayOffset * DAY_MS);
    await createSession(server, members.batch, { title: `Day ${dayOffset}`, startAt });
  }

  const { body } = await getOverview(parent).expect(200);

  expect(body.weekEvents).toMatchObject([{ type: 'session', title: 'Day 6' }]);
});

test('is refused for another child', async () => {
  await getOverview(parent, classmate).expect(404);
});

test('is refused to a teacher, since it holds fees', async () => {
  await getOverview(members.teacher).expect(403);
});
