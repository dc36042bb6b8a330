import { screen } from '@testing-library/react-native';
import { dropConnection, toPage } from '../support/memoryServer';
import { batch, student, teacher } from '../support/records';
import { pressButton, renderApp, setOnline } from '../support/renderApp';

const renderBatches = (user, reply) =>
  renderApp({ user, path: 'batches', routes: { 'GET /batches': reply } });

test("shows a student each batch's teacher", async () => {
  await renderBatches(student, toPage([batch]));

  expect(await screen.findByText('Evening batch · Meera Iyer')).toBeVisible();
});

test('tells a teacher with no batch what to do', async () => {
  await renderBatches(teacher, toPage([]));

  expect(await screen.findByText(/Create a batch, then share its code/)).toBeVisible();
});

test('offers a retry after a network failure', async () => {
  const { server } = await renderBatches(student, dropConnection);
  await screen.findByText('Could not load this');

  server.routes['GET /batches'] = toPage([batch]);
  await pressButton('Try again');

  expect(await screen.findByText('Physics')).toBeVisible();
});

test('offline, keeps the list under the banner and disables joining', async () => {
  await renderBatches(student, toPage([batch]));
  await screen.findByText('Physics');

  await setOnline(false);

  expect(screen.getByText('Offline')).toBeVisible();
  expect(screen.getByText('Physics')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Join a batch' })).toBeDisabled();
});
