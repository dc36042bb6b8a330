import { screen } from '@testing-library/react-native';
import { failWith, toPage } from '../support/memoryServer';
import { announcement, batch, emptyHome, notification, session, student } from '../support/records';
import { pressButton, renderApp, typeInto } from '../support/renderApp';

const renderHome = (home, routes) =>
  renderApp({
    user: student,
    path: 'home',
    routes: { 'GET /home': { ...emptyHome, ...home }, ...routes },
  });

test('lists the batch after a valid code is entered', async () => {
  const { server } = await renderHome({}, { 'POST /batches/join': batch });
  await typeInto('Batch code', 'phy247');

  server.routes['GET /home'] = { ...emptyHome, batches: [batch] };
  await pressButton('Join');

  expect(await screen.findByText('Evening batch · Meera Iyer')).toBeVisible();
});

test('shows "Code not found" for an invalid code', async () => {
  await renderHome({}, { 'POST /batches/join': failWith(404, 'Code not found') });

  await typeInto('Batch code', 'WRONG1');
  await pressButton('Join');

  expect(await screen.findByText('Code not found')).toBeVisible();
});

test('orders sessions, assignments and tests by time', async () => {
  await renderHome({
    batches: [batch],
    sessions: [{ ...session, title: 'Item B' }],
    assignments: [{ id: 'a', title: 'Item C', dueAt: '2027-01-09T12:00:00Z', status: 'pending' }],
    tests: [
      {
        id: 't',
        title: 'Item A',
        opensAt: '2027-01-07T10:00:00Z',
        closesAt: '2027-01-08T10:00:00Z',
        questionCount: 5,
      },
    ],
  });

  const titles = await screen.findAllByText(/^Item/);

  expect(titles.map(({ props }) => props.children)).toEqual(['Item A', 'Item B', 'Item C']);
});

test('shows five coming items until the rest are asked for', async () => {
  const sessions = Array.from({ length: 7 }, (_, index) => ({
    ...session,
    id: `session-${index}`,
  }));
  await renderHome({ batches: [batch], sessions });
  expect(await screen.findAllByText(session.title)).toHaveLength(5);

  await pressButton('Show 2 more');

  expect(screen.getAllByText(session.title)).toHaveLength(7);
});

test('lists only the first of the classes that are more than a week away', async () => {
  const sessions = ['2027-01-20T12:00:00Z', '2027-01-27T12:00:00Z'].map((startAt) => ({
    ...session,
    id: startAt,
    startAt,
  }));

  await renderHome({ batches: [batch], sessions });

  expect(await screen.findAllByText(session.title)).toHaveLength(1);
});

test('shows the latest announcements', async () => {
  await renderHome({ announcements: [announcement] });

  expect(await screen.findByText('Special class · Physics · 2 hours ago')).toBeVisible();
});

test('shows a class that goes live without a manual refresh', async () => {
  const { server, notifier } = await renderHome({ batches: [batch] });
  await screen.findByText('Nothing planned');

  server.routes['GET /home'] = {
    ...emptyHome,
    liveSessions: [{ ...session, status: 'live', participantCount: 142 }],
  };
  await notifier.fireNotification(notification);

  expect(await screen.findByText('Physics · Evening batch · 142 attending')).toBeVisible();
});

test('a day of the week strip opens the month at that day', async () => {
  await renderHome({ busyDates: ['2027-01-09'] }, { 'GET /timetable': toPage([]) });

  await pressButton('Saturday, 9 January, has events');

  expect(await screen.findByText('January 2027')).toBeVisible();
  expect(screen.getByText('Saturday, 9 January')).toBeVisible();
});
