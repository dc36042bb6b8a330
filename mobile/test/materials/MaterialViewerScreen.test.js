import { screen } from '@testing-library/react-native';
import { mockDownloads, note, pdf } from './support';
import { buildFormulae } from '../authoring/support';
import { dropConnection } from '../support/memoryServer';
import { student } from '../support/records';
import { pressButton, renderApp, setOnline } from '../support/renderApp';
import { postFromPage } from '../support/webViewMessages';

async function renderViewer(material) {
  const { server } = await renderApp({
    user: student,
    path: `materials/${material.id}`,
    routes: {
      'GET /materials/:id': material,
      'PUT /materials/:id/view': {},
      'GET /files/:id': dropConnection,
    },
  });
  await screen.findByText(material.title);
  return server;
}

test('formats the Markdown of a note', async () => {
  await renderViewer({ ...note, body: '## Energy\n\n1. A **rolling** disc' });

  expect(screen.getByRole('heading', { name: 'Energy' })).toBeVisible();
  expect(screen.getByText('rolling')).toHaveStyle({ fontWeight: '700' });
});

test.each(['<script>alert(1)</script>', 'Work out 2*3*4.'])('shows %s as typed', async (body) => {
  await renderViewer({ ...note, body });

  expect(screen.getByText(body)).toBeVisible();
});

test('does not read a formula as Markdown', async () => {
  await renderViewer({ ...note, body: 'Use $a *b* c$.', formulae: buildFormulae('$a *b* c$') });

  expect(screen.getByLabelText('Use a *b* c.')).toBeVisible();
});

test('records that updated material was opened', async () => {
  const server = await renderViewer({ ...note, revision: 2, unreadMark: 'updated' });

  expect(server.getRequests('PUT /materials/:id/view')).toMatchObject([{ body: { revision: 2 } }]);
});

test('saves a PDF offline', async () => {
  mockDownloads(pdf);
  await renderViewer(pdf);

  await pressButton('Save offline');

  expect(await screen.findByText('Saved offline')).toBeVisible();
});

test('reports a failed save and offers it again', async () => {
  mockDownloads(note).mockRejectedValue(new Error('ENOSPC'));
  await renderViewer(note);

  await pressButton('Save offline');

  expect(await screen.findByText(/Could not save this/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save offline' })).toBeEnabled();
});

test('disables Save offline without a connection', async () => {
  await renderViewer(note);

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Save offline' })).toBeDisabled();
});

test('offers a retry when a range of a large PDF cannot be fetched', async () => {
  await renderViewer({ ...pdf, files: [{ ...pdf.files[0], size: 50_000_000 }] });

  await postFromPage({ type: 'readRange', requestId: 0, begin: 0, end: 8192 });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
});
