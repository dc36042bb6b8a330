import { screen } from '@testing-library/react-native';
import { toPage } from '../support/memoryServer';
import { batch } from '../support/records';
import { pressButton } from '../support/renderApp';
import { draftTest, renderEditor } from './support';

test('copies a test to the chosen batch and opens the copy', async () => {
  const copy = { ...draftTest, id: 'test-2', batchId: 'batch-2', title: 'The copy' };
  const server = await renderEditor(draftTest, {
    'GET /batches': toPage([{ ...batch, id: 'batch-2', name: 'Morning batch' }]),
    'POST /tests/:id/copy': copy,
    'GET /tests/test-2/source': copy,
  });
  await pressButton('Options for Weekly mock 8');
  await pressButton('Copy to a batch');

  await pressButton(/Morning batch/);

  expect(await screen.findByDisplayValue('The copy')).toBeVisible();
  expect(server.getRequests('POST /tests/:id/copy')[0].body.batchId).toBe('batch-2');
});
