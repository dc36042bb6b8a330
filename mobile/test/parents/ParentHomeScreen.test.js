import { screen } from '@testing-library/react-native';
import { failWith, toPage } from '../support/memoryServer';
import { parent, session, TEST_NOW } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { activeLink, overview, pendingLink } from './records';

function renderParentHome(links, overviewReply) {
  return renderApp({
    user: parent,
    routes: { 'GET /parent-links': toPage(links), 'GET /students/:id/overview': overviewReply },
  });
}

test('tells a parent with no child what to do', async () => {
  await renderParentHome([]);

  expect(await screen.findByText(/taps Invite a parent/)).toBeVisible();
});

test('requests nothing of a child whose link is pending', async () => {
  const { server } = await renderParentHome([pendingLink]);

  expect(await screen.findByText('Waiting for your child to approve')).toBeVisible();
  expect(server.getRequests('GET /students/:id/overview')).toEqual([]);
});

test('shows fees, attendance, the last result, assignments and the coming week', async () => {
  const dueAt = '2027-01-15T06:30:00.000Z';
  await renderParentHome([activeLink], {
    ...overview,
    results: [
      {
        testId: 'test-1',
        title: 'Mock 6',
        submittedAt: TEST_NOW,
        score: 84,
        maxScore: 100,
        rank: 6,
        rankedCount: 148,
        groups: [],
      },
    ],
    assignments: [{ id: 'assignment-1', title: 'Problem set 12', dueAt, status: 'pending' }],
    weekEvents: [{ ...session, type: 'session' }],
    unpaidInvoices: [
      {
        id: 'invoice-1',
        description: 'Term fee',
        amountMinor: 1_850_000,
        currency: 'INR',
        dueAt,
        status: 'due',
      },
    ],
  });

  for (const text of ['₹18,500.00', '92%', '84%', '6th', 'Problem set 12', session.title]) {
    expect(await screen.findByText(text)).toBeVisible();
  }
});

test('switches to another child', async () => {
  const siblingLink = {
    ...activeLink,
    id: 'link-2',
    studentId: 'rohan',
    studentName: 'Rohan Verma',
  };
  const siblingOverview = { ...overview, attendance: { presentCount: 1, sessionCount: 2 } };
  await renderParentHome([activeLink, siblingLink], ({ params }) =>
    params.id === 'rohan' ? siblingOverview : overview,
  );

  await pressButton('Rohan', 'radio');

  expect(await screen.findByText('50%')).toBeVisible();
});

test('offers a retry when the overview fails', async () => {
  const { server } = await renderParentHome([activeLink], failWith(503, 'The server is busy.'));
  await screen.findByText('The server is busy.');
  server.routes['GET /students/:id/overview'] = overview;

  await pressButton('Try again');

  expect(await screen.findByText('92%')).toBeVisible();
});

test.each(['Announcements', 'Timetable'])('opens %s', async (title) => {
  await renderParentHome([activeLink], overview);

  await pressButton(title);

  expect(await screen.findByRole('heading', { name: title })).toBeVisible();
});
