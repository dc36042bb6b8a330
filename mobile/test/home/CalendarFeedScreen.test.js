import { screen } from '@testing-library/react-native';
import { student, TEST_NOW } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';

const FEED = { createdAt: TEST_NOW, url: 'https://institute.test/calendar/secret.ics' };

function renderFeed(createdAt) {
  const routes = {
    'GET /me/calendar-feed': { createdAt },
    'POST /me/calendar-feed': FEED,
    'DELETE /me/calendar-feed': null,
  };
  return renderApp({ user: student, path: 'calendar-feed', routes });
}

test('shows a newly made link', async () => {
  await renderFeed(null);

  await pressButton('Make my link');

  expect(await screen.findByText(FEED.url)).toBeVisible();
});

test('revokes the link after a confirmation', async () => {
  const { server } = await renderFeed(TEST_NOW);

  await pressButton('Turn the link off');
  await pressButton('Turn off');

  expect(server.getRequests('DELETE /me/calendar-feed')).toHaveLength(1);
});
