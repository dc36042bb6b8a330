import { addMilliseconds, MINUTE_MS, toLocalDateTime } from '@frontbench/rules/dates';
import { sql } from '../../db/index.js';
import { createBatchWithMembers, createSession, createUser } from '../support/factories.js';
import { getNotificationTitles } from '../support/notifications.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

// Clocks in this zone go forward on 29 March 2093.
const TIME_ZONE = 'Europe/London';
const WEEKLY_SESSION = {
  title: 'Optics',
  startAt: '2093-03-16T18:00:00Z',
  durationMin: 60,
  repeat: { weekdays: [1], untilDate: '2093-04-06' },
};

const server = setUpTestServer();
let batch, teacher, student;

beforeEach(async () => {
  await server.db.execute(sql`update institute set time_zone = ${TIME_ZONE}`);
  ({ batch, teacher, student } = await createBatchWithMembers(server));
});

const postSession = (input, user = teacher) =>
  user.api.post(`/batches/${batch.id}/sessions`).send(input);

async function listSessions(query) {
  const { body } = await student.api.get(`/batches/${batch.id}/sessions`).query(query);
  return body.items;
}

async function listLocalStartTimes() {
  return (await listSessions()).map(({ startAt }) => toLocalDateTime(startAt, TIME_ZONE).slice(5));
}

describe('scheduling', () => {
  test('a new session is scheduled, with recording on', async () => {
    const { body } = await postSession({ ...WEEKLY_SESSION, repeat: undefined });

    expect(body).toMatchObject({ status: 'scheduled', isRecordingEnabled: true, seriesId: null });
  });

  test('adding and cancelling a session that has ended alerts nobody', async () => {
    const pastSession = { title: 'Optics', startAt: '2020-03-16T18:00:00Z', durationMin: 60 };
    const { body } = await postSession(pastSession);

    await teacher.api.post(`/sessions/${body.id}/cancel`).expect(200);

    expect(await getNotificationTitles(server, student)).toEqual([]);
  });

  test('a student cannot add a session', async () => {
    expect((await postSession(WEEKLY_SESSION, student)).status).toBe(403);
  });

  test.each(['2093-03-01', '2095-01-01'])('a series cannot end on %s', async (untilDate) => {
    const { body } = await postSession({ ...WEEKLY_SESSION, repeat: { weekdays: [1], untilDate } });

    expect(Object.keys(body.fields)).toEqual(['repeat.untilDate']);
  });

  test('a started session cannot be edited', async () => {
    const session = await createSession(server, batch, { status: 'live' });

    const response = await teacher.api.patch(`/sessions/${session.id}`).send({ title: 'Waves' });

    expect(response.status).toBe(409);
  });

  test("another batch's teacher cannot cancel a session", async () => {
    const session = await createSession(server, batch);
    const otherTeacher = await createUser(server, 'teacher');

    expect((await otherTeacher.api.post(`/sessions/${session.id}/cancel`)).status).toBe(404);
  });
});

describe('a weekly series', () => {
  let secondSession;

  beforeEach(async () => {
    await postSession(WEEKLY_SESSION).expect(201);
    [, secondSession] = await listSessions();
  });

  const editSecondSession = (changes) =>
    teacher.api.patch(`/sessions/${secondSession.id}`).send(changes).expect(200);

  test('keeps its local time across a clock change', async () => {
    expect(await listLocalStartTimes()).toEqual([
      '03-16T18:00',
      '03-23T18:00',
      '03-30T18:00',
      '04-06T18:00',
    ]);
  });

  test('gives one alert', async () => {
    expect(await getNotificationTitles(server, student)).toEqual(['New class: Optics']);
  });

  test('moves "this one" alone', async () => {
    await editSecondSession({ startAt: '2093-03-24T17:00:00Z' });

    expect(await listLocalStartTimes()).toEqual([
      '03-16T18:00',
      '03-24T17:00',
      '03-30T18:00',
      '04-06T18:00',
    ]);
  });

  test('moves "this and following" to the same local time', async () => {
    await editSecondSession({ startAt: '2093-03-24T17:00:00Z', scope: 'following' });

    expect(await listLocalStartTimes()).toEqual([
      '03-16T18:00',
      '03-24T17:00',
      '03-31T17:00',
      '04-07T17:00',
    ]);
  });

  test('a move keeps the individual titles of later sessions', async () => {
    await editSecondSession({ title: 'Lenses' });

    await editSecondSession({
      title: 'Lenses',
      startAt: '2093-03-24T17:00:00Z',
      scope: 'following',
    });

    expect((await listSessions()).map(({ title }) => title)).toEqual([
      'Optics',
      'Lenses',
      'Optics',
      'Optics',
    ]);
  });

  test('moving several sessions gives one alert', async () => {
    await editSecondSession({ startAt: '2093-03-24T17:00:00Z', scope: 'following' });

    expect(await getNotificationTitles(server, student)).toEqual([
      'Class moved: Optics',
      'New class: Optics',
    ]);
  });

  test.each([
    ['one', [false, true, false, false]],
    ['following', [false, true, true, true]],
  ])('cancels with scope %s', async (scope, expectedFlags) => {
    await teacher.api.post(`/sessions/${secondSession.id}/cancel`).send({ scope }).expect(200);

    expect((await listSessions()).map(({ cancelledAt }) => cancelledAt !== null)).toEqual(
      expectedFlags,
    );
  });

  test('pages without gaps or repeats', async () => {
    const { body: firstPage } = await student.api.get(`/batches/${batch.id}/sessions?limit=3`);

    const remainingSessions = await listSessions({ cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...remainingSessions]).toEqual(await listSessions());
  });
});

describe('reminders', () => {
  function createSessionStartingIn(minutes, overrides) {
    const startAt = addMilliseconds(server.clock.now(), minutes * MINUTE_MS);
    return createSession(server, batch, { title: 'Optics', startAt, ...overrides });
  }

  test('go out once, however often the job runs', async () => {
    await createSessionStartingIn(10);

    await server.runTask('sendSessionReminders');
    await server.runTask('sendSessionReminders');

    expect(await getNotificationTitles(server, student)).toEqual(['Starting soon: Optics']);
  });

  test('skip past, distant and cancelled sessions', async () => {
    await createSessionStartingIn(-5);
    await createSessionStartingIn(30);
    await createSessionStartingIn(10, { cancelledAt: server.clock.now() });

    await server.runTask('sendSessionReminders');

    expect(await getNotificationTitles(server, student)).toEqual([]);
  });
});
