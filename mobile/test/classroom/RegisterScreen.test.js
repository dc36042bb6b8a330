import { screen } from '@testing-library/react-native';
import { dropConnection, toPage } from '../support/memoryServer';
import { session, teacher } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';

function renderRegister(mark, saveReply = {}) {
  const entries = ['Asha', 'Kabir'].map((name) => ({
    id: name,
    name,
    isPresent: null,
    connectedSeconds: null,
    ...mark,
  }));
  const counts = { studentCount: 2, markedCount: mark ? 2 : 0, presentCount: 0 };
  return renderApp({
    user: teacher,
    path: `sessions/${session.id}/register`,
    routes: {
      'GET /sessions/:id': session,
      'GET /sessions/:id/attendance': { ...toPage(entries), ...counts },
      'PUT /sessions/:id/attendance': saveReply,
    },
  });
}

test('a new register starts with everyone present and sends the absences', async () => {
  const { server } = await renderRegister();

  await pressButton('Kabir is present', 'checkbox');
  expect(screen.getByText('1 of 2 students present')).toBeVisible();
  await pressButton('Save register');

  const [{ body }] = server.getRequests('PUT /sessions/:id/attendance');
  expect(body).toEqual({ marks: [{ studentId: 'Kabir', isPresent: false }] });
});

test("shows each student's whole minutes in a live class", async () => {
  await renderRegister({ isPresent: false, connectedSeconds: 779 });

  expect(await screen.findAllByText('12 min in class')).toHaveLength(2);
});

test('keeps corrections after a failed save', async () => {
  await renderRegister({ isPresent: false }, dropConnection);

  await pressButton('Asha is present', 'checkbox');
  await pressButton('Save register');

  await screen.findByText(/Could not reach the server/);
  expect(screen.getByRole('checkbox', { name: 'Asha is present' })).toBeChecked();
});
