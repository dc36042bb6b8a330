import { screen, waitFor } from '@testing-library/react-native';
import { note, pdf } from './support';
import { toPage } from '../support/memoryServer';
import { batch, notification, student, teacher } from '../support/records';
import { pressButton, renderApp, setOnline, typeInto } from '../support/renderApp';

async function renderSection(user) {
  const materials = [
    { ...pdf, unreadMark: 'new' },
    { ...note, unreadMark: 'updated' },
  ];
  const app = await renderApp({
    user,
    path: `batches/${batch.id}?section=material`,
    routes: {
      'GET /batches/:id': batch,
      'GET /batches/:id/materials': ({ query }) => toPage(query.search ? [] : materials),
      'GET /materials/:id': note,
      'DELETE /materials/:id': {},
    },
  });
  await screen.findByText(pdf.title);
  return app;
}

test('groups material by chapter and marks what is new or updated', async () => {
  await renderSection(student);

  expect(screen.getByRole('heading', { name: 'Waves' })).toBeVisible();
  expect(screen.getByRole('button', { name: pdf.title })).toHaveTextContent(/New$/);
  expect(screen.getByRole('button', { name: note.title })).toHaveTextContent(/Updated$/);
});

test('says when a search finds nothing', async () => {
  await renderSection(student);

  await typeInto('Search material', 'optics');

  expect(await screen.findByText('Nothing found')).toBeVisible();
});

test('searches the cached list while offline', async () => {
  await renderSection(student);
  await setOnline(false);

  await typeInto('Search material', 'rotation');

  await waitFor(() => expect(screen.queryByText(pdf.title)).not.toBeOnTheScreen());
  expect(screen.getByText(note.title)).toBeVisible();
});

test('lets a teacher remove material after a confirmation', async () => {
  const { server } = await renderSection(teacher);

  await pressButton('Options for Rolling');
  await pressButton('Remove from the batch');
  await pressButton('Remove');

  await screen.findByText('Material removed');
  expect(server.getRequests('DELETE /materials/:id')[0].params.id).toBe(note.id);
});

test('opens the material of a notification', async () => {
  const { notifier } = await renderSection(student);
  await notifier.fireNotification({ ...notification, target: { type: 'material', id: note.id } });

  await pressButton(new RegExp(notification.title), 'alert');

  expect(await screen.findByText(note.body)).toBeVisible();
});
