import { screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { failWith } from '../support/memoryServer';
import { parent } from '../support/records';
import { renderApp } from '../support/renderApp';

test('the error state scrolls on a screen whose content scrolls itself', async () => {
  const routes = { 'GET /parent-links': failWith(503, 'The server is busy.') };

  await renderApp({ user: parent, path: 'fees', routes });
  await screen.findByText('The server is busy.');

  const scrollView = screen.UNSAFE_getByType(ScrollView);
  expect(within(scrollView).getByRole('button', { name: 'Try again' })).toBeVisible();
});
