import { screen } from '@testing-library/react-native';
import { toPage } from '../support/memoryServer';
import { student } from '../support/records';
import { renderApp } from '../support/renderApp';
import { exam, group } from './examRecords';

test.each([
  ['Average 5.5 · Top 8', { average: 5.5, top: 8 }],
  ['Not enough peers yet', { average: null, top: null }],
])('describes a test as “%s”', async (expectedText, figures) => {
  const routes = {
    'GET /groups/:id': group,
    'GET /groups/:id/tests': toPage([{ ...exam, ...figures }]),
  };
  await renderApp({ user: student, path: `groups/${group.id}`, routes });
  expect(await screen.findByText(expectedText)).toBeVisible();
});
