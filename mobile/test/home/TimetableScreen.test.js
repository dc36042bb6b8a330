import { screen } from '@testing-library/react-native';
import { toPage } from '../support/memoryServer';
import { session, student } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';

const routes = {
  'GET /timetable/dates': { dates: ['2027-01-20'] },
  'GET /timetable': ({ query }) =>
    toPage(query.date === '2027-01-20' ? [{ ...session, type: 'session' }] : []),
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
