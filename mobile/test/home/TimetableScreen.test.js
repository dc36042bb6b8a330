import { screen } from '@testing-library/react-native';
import { toPage } from '../support/memoryServer';
import { emptyHome, session, student } from '../support/records';
import { pressButton, renderApp, setOnline } from '../support/renderApp';

function buildEntry(date, title) {
  return { ...session, type: 'session', title, startAt: `${date}T10:00:00Z` };
}

const routes = {
  'GET /timetable/dates': { dates: ['2027-01-20'] },
  'GET /timetable': toPage([buildEntry('2027-01-20', session.title)]),
  'GET /sessions/:id': session,
};

test("opens a class from the selected day's list", async () => {
  await renderApp({ user: student, path: 'timetable', routes });

  await pressButton('Wednesday, 20 January, has events');
  await pressButton(session.title);

  expect(await screen.findByRole('heading', { name: 'Class' })).toBeVisible();
});

test('moves to the next month', async () => {
  await renderApp({ user: student, path: 'timetable', routes });

  await pressButton('Next month');

  expect(await screen.findByText('February 2027')).toBeVisible();
});

test('falls back to today for a malformed date in the address', async () => {
  await renderApp({ user: student, path: 'timetable?date=soon', routes });

  expect(await screen.findByText('Thursday, 7 January')).toBeVisible();
});

test("offline, a day of Home's week shows its own entries", async () => {
  const week = toPage([buildEntry('2027-01-08', 'Lenses'), buildEntry('2027-01-09', 'Mirrors')]);
  await renderApp({ user: student, routes: { 'GET /home': emptyHome, 'GET /timetable': week } });
  await screen.findByText('Join a batch');
  await setOnline(false);

  await pressButton('Friday, 8 January, free');

  expect(await screen.findByText('Lenses')).toBeVisible();
  expect(screen.queryByText('Mirrors')).toBeNull();
  expect(screen.getByLabelText('Saturday, 9 January, has events')).toBeVisible();
});

test('loads the day by itself when its week exceeds one page', async () => {
  const listEntries = ({ query }) =>
    query.dayCount ? { items: [], nextCursor: 'next' } : toPage([buildEntry(query.date, 'Lenses')]);
  await renderApp({
    user: student,
    path: 'timetable',
    routes: { ...routes, 'GET /timetable': listEntries },
  });

  expect(await screen.findByText('Lenses')).toBeVisible();
});
