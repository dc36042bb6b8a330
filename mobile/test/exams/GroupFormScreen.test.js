import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { toPage } from '../support/memoryServer';
import { batch, student, teacher } from '../support/records';
import { pressButton, renderApp, typeInto } from '../support/renderApp';
import { group } from './examRecords';

const studentId = randomUUID();
const routes = {
  'GET /batches/:id/students': toPage([{ ...student, id: studentId }]),
  'POST /batches/:id/groups': group,
};

async function renderNamedGroup() {
  const app = await renderApp({ user: teacher, path: `batches/${batch.id}/edit-group`, routes });
  await typeInto('Group name', 'Team Bose');
  return app;
}

test('creates a group of the chosen students', async () => {
  const { server } = await renderNamedGroup();
  await pressButton(/Asha Verma/, 'checkbox');
  await pressButton('Save group');
  const [{ body }] = server.getRequests('POST /batches/:id/groups');
  expect(body).toEqual({ name: 'Team Bose', studentIds: [studentId] });
});

test('asks for at least one student', async () => {
  await renderNamedGroup();
  await pressButton('Save group');
  expect(await screen.findByText('Choose at least one student.')).toBeVisible();
});
