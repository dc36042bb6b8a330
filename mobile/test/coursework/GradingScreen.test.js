import { screen } from '@testing-library/react-native';
import { toPage } from '../support/memoryServer';
import { teacher } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { assignment, submission } from './records';

const LIST_ROUTE = 'GET /assignments/:id/submissions';

function renderGrading() {
  const missingEntry = {
    id: null,
    studentId: 'student-2',
    studentName: 'Kabir Khan',
    status: null,
  };
  return renderApp({
    user: teacher,
    path: `assignments/${assignment.id}/grading`,
    routes: {
      'GET /assignments/:id': assignment,
      [LIST_ROUTE]: toPage([{ ...submission, late: true }, missingEntry]),
      'POST /assignments/:id/reminders': { studentCount: 1 },
    },
  });
}

test('shows who is late and who is missing', async () => {
  await renderGrading();
  expect(await screen.findByText('Late · Today, 3:30 pm')).toBeVisible();
  expect(screen.getByText('Missing')).toBeVisible();
});

test('requests the chosen filter', async () => {
  const { server } = await renderGrading();
  await pressButton('Missing 1', 'radio');
  expect(server.getRequests(LIST_ROUTE).at(-1).query.filter).toBe('missing');
});

test('reminds the missing students after confirmation', async () => {
  await renderGrading();
  await pressButton('Remind missing');
  await pressButton('Remind');
  expect(await screen.findByText('Reminder sent')).toBeOnTheScreen();
});
