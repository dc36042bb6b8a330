import { screen } from '@testing-library/react-native';
import * as attemptStore from '../../src/stores/attemptStore';
import { dropConnection } from '../support/memoryServer';
import { student, teacher, TEST_NOW } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';

const leavingStudent = { ...student, deletionRequestedAt: TEST_NOW.toISOString() };
const renderProfile = (user, routes) => renderApp({ user, path: 'profile', routes });

test('refreshes the stored user from the server', async () => {
  await renderProfile(student, { 'GET /me': { ...student, name: 'Asha V. Sharma' } });

  expect(await screen.findByText('Asha V. Sharma')).toBeVisible();
});

test('shows a teacher none of the student’s rows', async () => {
  await renderProfile(teacher);

  expect(screen.queryByRole('button', { name: /Linked|Fees|Attendance/ })).toBeNull();
});

test('requests deletion after a confirmation and shows the date', async () => {
  const { server } = await renderProfile(student, { 'POST /me/deletion': leavingStudent });
  await pressButton('Request data deletion');
  server.routes['GET /me'] = leavingStudent;

  await pressButton('Request deletion');

  expect(await screen.findByText('Your data will be deleted by 4 Feb 2027.')).toBeVisible();
});

test('withdraws a deletion request', async () => {
  const { server } = await renderProfile(leavingStudent, { 'DELETE /me/deletion': student });
  server.routes['GET /me'] = student;

  await pressButton('Withdraw request');

  expect(await screen.findByText('Request data deletion')).toBeVisible();
});

test.each([
  ['answers', {}],
  ['is unreachable', dropConnection],
])('signs out when the server %s', async (description, reply) => {
  const { server } = await renderProfile(student, { 'POST /auth/signout': reply });

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeVisible();
  expect(server.getRequests('POST /auth/signout')).toHaveLength(1);
});

test('warns of unsent test answers before signing out', async () => {
  await renderProfile(student);
  jest.spyOn(attemptStore, 'hasUnsentAnswers').mockReturnValueOnce(true);

  await pressButton('Sign out');

  expect(await screen.findByText('Some test answers are not sent yet')).toBeOnTheScreen();
});
