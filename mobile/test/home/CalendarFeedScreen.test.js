import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { student, TEST_NOW } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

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

test('reports a copy that the clipboard refused', async () => {
  setStringAsync.mockResolvedValue(false);
  await renderFeed(null);
  await pressButton('Make my link');

  await pressButton('Copy link');

  expect(await screen.findByText(/^Could not copy the link/)).toBeOnTheScreen();
});

test('revokes the link after a confirmation', async () => {
  const { server } = await renderFeed(TEST_NOW);

  await pressButton('Turn the link off');
  await pressButton('Turn off');

  expect(server.getRequests('DELETE /me/calendar-feed')).toHaveLength(1);
});
