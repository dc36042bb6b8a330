import { addMilliseconds, DAY_MS, HOUR_MS, toLocalDate } from '@frontbench/rules/dates';
import {
  createBatchWithMembers,
  createSession,
  createUser,
  insertRow,
} from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let batch, teacher, student;

beforeEach(async () => {
  ({ batch, teacher, student } = await createBatchWithMembers(server));
});

const getTimeFromNow = (offsetMs) => addMilliseconds(server.clock.now(), offsetMs);
const getTitles = (records) => records.map(({ title }) => title);

describe('GET /home', () => {
  test('separates the live session from the next ones', async () => {
    await createSession(server, batch, { title: 'Live', status: 'live' });
    await createSession(server, batch, { title: 'Next', startAt: getTimeFromNow(DAY_MS) });

    const { body } = await student.api.get('/home');

    expect(body).toMatchObject({
      liveSessions: [{ title: 'Live', participantCount: 0 }],
      sessions: [{ title: 'Next' }],
    });
  });

  test('leaves out cancelled sessions and those whose time has passed', async () => {
    await createSession(server, batch, { cancelledAt: server.clock.now() });
    await createSession(server, batch, { startAt: getTimeFromNow(-2 * HOUR_MS) });

    expect((await teacher.api.get('/home')).body.sessions).toEqual([]);
  });

  test('marks the days of this week that have a session', async () => {
    const { startAt } = await createSession(server, batch);

    expect((await student.api.get('/home')).body.busyDates).toEqual([
      toLocalDate(startAt, 'Asia/Kolkata'),
    ]);
  });

  test('shows an outsider nothing of the batch', async () => {
    await createSession(server, batch, { status: 'live' });
    const outsider = await createUser(server, 'student');

    expect((await outsider.api.get('/home')).body).toMatchObject({
      batches: [],
      liveSessions: [],
      busyDates: [],
    });
  });
});

describe('the timetable', () => {
  test("places a session on its date in the institute's zone", async () => {
    await createSession(server, batch, { startAt: '2093-03-31T19:00:00Z' });

    expect((await student.api.get('/timetable/dates?month=2093-04')).body.dates).toEqual([
      '2093-04-01',
    ]);
  });

  test('lists as many days as dayCount asks for', async () => {
    await createSession(server, batch, { title: 'Seventh day', startAt: '2093-04-07T18:00Z' });
    await createSession(server, batch, { title: 'Eighth day', startAt: '2093-04-07T19:00Z' });

    const { body } = await student.api.get('/timetable?date=2093-04-01&dayCount=7');

    expect(getTitles(body.items)).toEqual(['Seventh day']);
  });

  test("lists a day's sessions, published tests and due dates in time order", async () => {
    const test = {
      batchId: batch.id,
      opensAt: '2093-04-01T04:00Z',
      closesAt: '2093-04-01T06:00Z',
      durationMin: 30,
    };
    await insertRow(server, 'tests', { ...test, title: 'Draft' });
    await insertRow(server, 'tests', { ...test, title: 'Mock', publishedAt: server.clock.now() });
    await createSession(server, batch, { title: 'Optics', startAt: '2093-04-01T08:00Z' });
    await teacher.api
      .post(`/batches/${batch.id}/assignments`)
      .send({
        title: 'Problem set',
        instructions: 'Solve all.',
        dueAt: '2093-04-01T12:00:00Z',
        maxMarks: 10,
      })
      .expect(201);

    const { body } = await student.api.get('/timetable?date=2093-04-01');

    expect(getTitles(body.items)).toEqual(['Mock', 'Optics', 'Problem set']);
  });
});

describe('the calendar feed', () => {
  let feedUrl;

  beforeEach(async () => {
    await createSession(server, batch, { title: 'Optics\nEND:VEVENT' });
    feedUrl = (await student.api.post('/me/calendar-feed')).body.url;
  });

  const readFeed = async () => (await fetch(feedUrl)).text();

  test('holds a session with an alarm, its title kept as text', async () => {
    const feed = await readFeed();

    expect(feed).toContain('SUMMARY:Class: Optics\\nEND:VEVENT');
    expect(feed).toContain('TRIGGER:-PT15M');
  });

  test('empties when the student is removed from the batch', async () => {
    await teacher.api.delete(`/batches/${batch.id}/students/${student.id}`).expect(204);

    expect(await readFeed()).not.toContain('BEGIN:VEVENT');
  });

  test.each(['post', 'delete'])('the old link stops working after %s', async (method) => {
    await student.api[method]('/me/calendar-feed');

    expect((await fetch(feedUrl)).status).toBe(404);
  });
});
