import { MINUTE_MS } from '@frontbench/rules/dates';
import { ANSWERS_SCORING, createTest, takeTest } from '../support/exams.js';
import { createBatchWithMembers, createLinkedParent } from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const SUNDAY_AFTERNOON = '2027-01-10T17:30:00+05:30';
const SUNDAY_EVENING = '2027-01-10T18:00:00+05:30';
const MONDAY_MORNING = '2027-01-11T09:00:00+05:30';
const NEXT_SUNDAY_EVENING = '2027-01-17T18:00:00+05:30';

const server = setUpTestServer();
let members;
let parent;

const setClock = (time) => server.clock.advance(new Date(time) - server.clock.now());

beforeEach(async () => {
  setClock(SUNDAY_AFTERNOON);
  members = await createBatchWithMembers(server);
  parent = await createLinkedParent(server, members.student);
});

async function runSchedulerAt(time) {
  setClock(time);
  await server.runTask('scheduleWeeklySummaries');
  server.clock.advance(MINUTE_MS);
  await server.runJobs();
}

function getSummaries({ email }) {
  return server.inbox.messages.filter(
    ({ to, subject }) => to === email && /weekly summary/.test(subject),
  );
}

test('reports the week’s result on Sunday evening', async () => {
  await takeTest(members.student, await createTest(server, members.batch), ANSWERS_SCORING[7]);

  await runSchedulerAt(SUNDAY_EVENING);

  expect(getSummaries(parent)[0].text).toContain('Test “Weekly mock”: 7 / 12');
});

test('sends nothing before Sunday evening', async () => {
  await runSchedulerAt(SUNDAY_AFTERNOON);

  expect(getSummaries(parent)).toEqual([]);
});

test('catches up after a missed Sunday', async () => {
  await runSchedulerAt(MONDAY_MORNING);

  expect(getSummaries(parent)).toHaveLength(1);
});

test('sends one summary a week, however often it runs', async () => {
  for (const time of [SUNDAY_EVENING, MONDAY_MORNING, NEXT_SUNDAY_EVENING]) {
    await runSchedulerAt(time);
  }

  expect(getSummaries(parent)).toHaveLength(2);
});

test('skips a parent who turned it off', async () => {
  await parent.api.patch('/me/notification-settings/weeklySummary').send({ email: false });

  await runSchedulerAt(SUNDAY_EVENING);

  expect(getSummaries(parent)).toEqual([]);
});

test('skips a parent whose link is pending', async () => {
  const pendingParent = await createLinkedParent(server, members.student, { status: 'pending' });

  await runSchedulerAt(SUNDAY_EVENING);

  expect(getSummaries(pendingParent)).toEqual([]);
});
