import { screen } from '@testing-library/react-native';
import { toPage } from '../support/memoryServer';
import { batch, teacher } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { doubt } from './records';

function renderQueue() {
  return renderApp({
    user: teacher,
    path: 'doubts',
    routes: { 'GET /doubts': toPage([doubt]), 'GET /batches': toPage([batch]) },
  });
}

test('shows how long an open doubt has waited', async () => {
  await renderQueue();
  expect(await screen.findByText('Waiting 3 hours')).toBeVisible();
});

test('requests the chosen status and batch', async () => {
  const { server } = await renderQueue();

  await pressButton('Answered', 'radio');
  await pressButton('All batches');
  await pressButton(/Evening batch/);

  expect(server.getRequests('GET /doubts').at(-1).query).toMatchObject({
    status: 'answered',
    batchId: batch.id,
  });
});
