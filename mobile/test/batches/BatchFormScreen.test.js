import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { toPage } from '../support/memoryServer';
import { batch, course, teacher } from '../support/records';
import { pressButton, renderApp, typeInto } from '../support/renderApp';

const courseId = randomUUID();
const routes = {
  'GET /courses': toPage([{ ...course, id: courseId }]),
  'POST /batches': batch,
  'GET /batches/:id': { ...batch, courseId },
  'PATCH /batches/:id': batch,
  'GET /batches/:id/students': toPage([]),
};

test('creates a batch and shows its join code', async () => {
  await renderApp({ user: teacher, path: 'edit-batch', routes });

  await typeInto('Batch name', 'Evening batch');
  await pressButton('Physics', 'radio');
  await pressButton('Create batch');

  expect(await screen.findByText(batch.joinCode)).toBeVisible();
});

test('asks for a course', async () => {
  await renderApp({ user: teacher, path: 'edit-batch', routes });

  await pressButton('Create batch');

  expect(await screen.findByText('Choose a course.')).toBeVisible();
});

test('renames a batch', async () => {
  const { server } = await renderApp({
    user: teacher,
    path: `edit-batch?batchId=${batch.id}`,
    routes,
  });

  await typeInto('Batch name', 'Morning batch');
  await pressButton('Save');

  expect(server.getRequests('PATCH /batches/:id')[0].body.name).toBe('Morning batch');
});
