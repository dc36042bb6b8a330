import { screen } from '@testing-library/react-native';
import { batch, student } from '../support/records';
import { pressButton, renderApp, typeInto } from '../support/renderApp';

test('opens the batch after joining', async () => {
  await renderApp({
    user: student,
    path: 'join-batch',
    routes: { 'POST /batches/join': batch, 'GET /batches/:id': batch },
  });

  await typeInto('Batch code', batch.joinCode);
  await pressButton('Join');

  expect(await screen.findByRole('heading', { name: 'Physics' })).toBeVisible();
});
