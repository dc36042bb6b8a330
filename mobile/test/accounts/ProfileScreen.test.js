import { MINUTE_MS } from '@frontbench/rules/dates';
import { act, screen } from '@testing-library/react-native';
import { hash } from 'node:crypto';
import * as attemptStore from '../../src/stores/attemptStore';
import { dropConnection } from '../support/memoryServer';
import { student, teacher, TEST_NOW } from '../support/records';
import { pressButton, renderApp, setOnline } from '../support/renderApp';

const leavingStudent = { ...student, deletionRequestedAt: TEST_NOW.toISOString() };
const renderProfile = (user, routes) => renderApp({ user, path: 'profile', routes });

test('refreshes the stored user from the server', async () => {
  await renderProfile(student, { 'GET /me': { ...student, name: 'Asha V. Sharma' } });

  expect(await screen.findByText('Asha V. Sharma')).toBeVisible();
});

test('shows the phone number as the server formats it', async () => {
  await renderProfile({ ...student, phone: '+919876543210', formattedPhone: '098765 43210' });

  expect(await screen.findByText('098765 43210')).toBeVisible();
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

describe('after a sign-out that did not reach the server', () => {
  const routes = { 'POST /auth/signout': dropConnection, 'POST /auth/revoke': {} };
  const expectedRequests = [{ body: { tokenHash: hash('sha256', 'test-token') } }];
  let server;

  beforeEach(async () => {
    ({ server } = await renderProfile(student, routes));
    await pressButton('Sign out');
    await pressButton('Yes, sign out');
    await screen.findByRole('button', { name: 'Send code' });
  });

  test('revokes the token on reconnecting', async () => {
    await setOnline(false);
    await setOnline(true);

    expect(server.getRequests('POST /auth/revoke')).toMatchObject(expectedRequests);
  });

  test('revokes the token at the next launch', async () => {
    screen.unmount();

    const relaunchedApp = await renderApp({ routes });

    expect(relaunchedApp.server.getRequests('POST /auth/revoke')).toMatchObject(expectedRequests);
  });

  test('retries every minute until the revocation succeeds', async () => {
    server.routes['POST /auth/revoke'] = jest.fn(() => ({})).mockImplementationOnce(dropConnection);

    await act(() => jest.advanceTimersByTimeAsync(3 * MINUTE_MS));

    expect(server.getRequests('POST /auth/revoke')).toHaveLength(2);
  });
});

test('warns of unsent test answers before signing out', async () => {
  await renderProfile(student);
  jest.spyOn(attemptStore, 'hasUnsentAnswers').mockReturnValueOnce(true);

  await pressButton('Sign out');

  expect(await screen.findByText('Some test answers are not sent yet')).toBeOnTheScreen();
});
