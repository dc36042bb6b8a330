import { fireEvent, screen } from '@testing-library/react-native';
import { acceptUpload, mockPickedDocuments } from '../support/deviceMocks';
import { pdf } from './support';
import { toPage } from '../support/memoryServer';
import { teacher } from '../support/records';
import { pressButton, renderApp, typeInto } from '../support/renderApp';

async function renderForm(queryString) {
  const { server } = await renderApp({
    user: teacher,
    path: `edit-material?${queryString}`,
    routes: {
      'GET /batches/:id/chapters': toPage(['Waves']),
      'GET /materials/:id': pdf,
      'POST /files': acceptUpload,
      'POST /batches/:id/materials': pdf,
      'PATCH /materials/:id': pdf,
    },
  });
  return server;
}

test('shares a PDF under its file name and a suggested chapter', async () => {
  const server = await renderForm('batchId=batch-1&type=pdf');
  mockPickedDocuments({ name: 'ध्वनि.pdf' });

  await pressButton('Choose PDF');
  await pressButton('Waves');
  await pressButton('Share with the batch');

  await screen.findByText('Shared with the batch');
  expect(server.getRequests('POST /batches/:id/materials')[0].body).toMatchObject({
    title: 'ध्वनि',
    chapter: 'Waves',
    fileUrl: expect.stringContaining('/files/'),
  });
});

test('asks for the file when none is chosen', async () => {
  await renderForm('batchId=batch-1&type=image');

  await pressButton('Share with the batch');

  expect(await screen.findByText('Attach a file.')).toBeVisible();
});

test('replaces the file of a PDF', async () => {
  const server = await renderForm(`materialId=${pdf.id}`);
  mockPickedDocuments({ name: 'corrected.pdf' });

  await pressButton('Replace PDF');
  await pressButton('Save');

  await screen.findByText('Material saved');
  expect(server.getRequests('PATCH /materials/:id')[0].body.fileUrl).not.toBe(pdf.fileUrl);
});

test('keeps the current file when its replacement exceeds 50 MB', async () => {
  await renderForm(`materialId=${pdf.id}`);
  mockPickedDocuments({ name: 'book.pdf', size: 51 * 1024 * 1024 });

  await pressButton('Replace PDF');

  expect(await screen.findByText(/“book.pdf” is too large/)).toBeVisible();
  expect(screen.getByText('set.pdf')).toBeVisible();
});

test.each([
  ['Bold', 'The **disc** wins'],
  ['List', '- The disc wins'],
])('applies %s to the selection in a note', async (formatLabel, expectedText) => {
  await renderForm('batchId=batch-1&type=note');
  await typeInto('Note', 'The disc wins');
  const selection = { start: 4, end: 9 };
  fireEvent(screen.getByLabelText('Note'), 'selectionChange', { nativeEvent: { selection } });

  await pressButton(formatLabel);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue(expectedText);
});
