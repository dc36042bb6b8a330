import { screen } from '@testing-library/react-native';
import { toPage } from '../support/memoryServer';
import { batch, student, teacher } from '../support/records';
import { pressButton, renderApp, typeInto } from '../support/renderApp';
import { group } from './examRecords';

const SPLIT_ROUTE = 'POST /batches/:id/groups/split';
const routes = {
  'GET /groups': toPage([group]),
  'GET /batches/:id': batch,
  'GET /batches/:id/groups': toPage([group]),
  'DELETE /groups/:id': {},
  [SPLIT_ROUTE]: toPage([group]),
};

const renderForTeacher = () =>
  renderApp({ user: teacher, path: `batches/${batch.id}?section=groups`, routes });

test('lists a student’s groups', async () => {
  await renderApp({ user: student, path: 'groups', routes });
  expect(await screen.findByText('Physics · 3 students')).toBeVisible();
});

test('a teacher splits the batch evenly', async () => {
  const { server } = await renderForTeacher();
  await pressButton('Split evenly');
  await typeInto('Number of groups', '4');
  await pressButton('Replace groups');
  expect(server.getRequests(SPLIT_ROUTE)).toMatchObject([{ body: { groupCount: 4 } }]);
});

test('a teacher deletes a group after a confirmation', async () => {
  const { server } = await renderForTeacher();
  await pressButton('Options for Team Raman');
  await pressButton(/Delete group/);
  await pressButton('Delete');
  expect(server.getRequests('DELETE /groups/:id')).toHaveLength(1);
});

test('a batch without students cannot be split', async () => {
  await renderApp({
    user: teacher,
    path: `batches/${batch.id}?section=groups`,
    routes: { ...routes, 'GET /batches/:id': { ...batch, studentCount: 0 } },
  });
  expect(await screen.findByRole('button', { name: 'Split evenly' })).toBeDisabled();
});
