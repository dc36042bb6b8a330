import { act, screen } from '@testing-library/react-native';
import { mockDownloads, note, pdf } from './support';
import { documentStore } from '../../src/device/fileStore';
import { saveOffline } from '../../src/stores/downloadStore';
import { dropConnection, failWith, toPage } from '../support/memoryServer';
import { student } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';

async function renderWithSaved(material, currentRevisions, routes) {
  await renderApp({
    user: student,
    path: 'downloads',
    routes: { 'POST /materials/revisions': toPage(currentRevisions), ...routes },
  });
  await screen.findByText('Nothing saved yet');
  mockDownloads(material);
  await act(() => saveOffline(material.id));
}

test('shows the size of what is saved', async () => {
  await renderWithSaved(pdf, [pdf]);

  expect(await screen.findByText('1 item · 201 KB')).toBeVisible();
});

test('removes a saved file from the device', async () => {
  await renderWithSaved(pdf, [pdf]);

  await pressButton('Remove Problem set 4');
  await pressButton('Remove');

  expect(await screen.findByText('Nothing saved yet')).toBeVisible();
  expect(await documentStore.findUri(pdf.fileUrl)).toBeNull();
});

test('replaces a stale copy and deletes its file', async () => {
  const replacement = { ...pdf, revision: 2, files: [{ url: '/files/new', size: 10 }] };
  await renderWithSaved(pdf, [replacement]);
  await screen.findByText('Out of date');
  mockDownloads(replacement);

  await pressButton('Update Problem set 4');

  expect(screen.queryByText('Out of date')).not.toBeOnTheScreen();
  expect(await documentStore.findUri(pdf.fileUrl)).toBeNull();
});

test('keeps the older copy when its update fails', async () => {
  await renderWithSaved(pdf, [{ ...pdf, revision: 2 }]);
  mockDownloads(pdf).mockRejectedValue(new Error('ECONNRESET'));

  await pressButton('Update Problem set 4');

  await screen.findByText(/Could not save this/);
  expect(await documentStore.findUri(pdf.fileUrl)).not.toBeNull();
});

test('flags material that is no longer shared', async () => {
  await renderWithSaved(pdf, []);

  expect(await screen.findByText('No longer shared')).toBeVisible();
});

test('opens the saved copy when the server cannot be reached', async () => {
  await renderWithSaved(note, [note], { 'GET /materials/:id': dropConnection });

  await pressButton('Rolling');

  expect(await screen.findByText(note.body)).toBeVisible();
});

test('withholds a saved copy once the server refuses the material', async () => {
  const refusal = failWith(404, 'This material is no longer available.', { code: 'not_found' });
  await renderWithSaved(note, [note], { 'GET /materials/:id': refusal });

  await pressButton('Rolling');

  expect(await screen.findByText('Not available')).toBeVisible();
});
