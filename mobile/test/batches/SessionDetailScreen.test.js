import { screen } from '@testing-library/react-native';
import { session, student, teacher, TEST_NOW } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';

function renderSession(user, overrides) {
  const routes = {
    'GET /sessions/:id': { ...session, ...overrides },
    'POST /sessions/:id/cancel': session,
  };
  return renderApp({ user, path: `sessions/${session.id}`, routes });
}

test('a student sees that a class is cancelled', async () => {
  await renderSession(student, { cancelledAt: TEST_NOW });

  expect(await screen.findByText('Cancelled')).toBeVisible();
});

test('a teacher cancels this and following classes of a series', async () => {
  const { server } = await renderSession(teacher, { seriesId: 'series-1' });

  await pressButton('Cancel this and following');
  await pressButton('Cancel class');

  expect(server.getRequests('POST /sessions/:id/cancel')[0].body).toEqual({ scope: 'following' });
});
