import { screen } from '@testing-library/react-native';
import { student } from '../support/records';
import { renderApp } from '../support/renderApp';

const routes = { 'GET /me/calendar-feed': { createdAt: null } };

test('a title of one word shrinks to fit one line', async () => {
  await renderApp({ user: student, path: 'downloads' });

  const title = await screen.findByRole('heading', { name: 'Downloads' });

  expect(title.props).toMatchObject({ numberOfLines: 1, adjustsFontSizeToFit: true });
});

test('a title of several words wraps at full size', async () => {
  await renderApp({ user: student, path: 'calendar-feed', routes });

  const title = await screen.findByRole('heading', { name: 'Calendar reminders' });

  expect(title.props).toMatchObject({ numberOfLines: 2, adjustsFontSizeToFit: false });
});
