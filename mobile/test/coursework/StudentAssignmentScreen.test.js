import {
  acceptUpload,
  buildPickerResult,
  manipulatorContext,
  mockPickedDocuments,
} from '../support/deviceMocks';
import { MEGABYTE } from '@frontbench/rules/files';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { dropConnection, failWith } from '../support/memoryServer';
import { student } from '../support/records';
import { pressButton, renderApp, setOnline } from '../support/renderApp';
import { assignment, pageFile, submission } from './records';

const SUBMIT_ROUTE = 'POST /assignments/:id/submissions';

function renderAssignment(ownSubmission = null) {
  return renderApp({
    user: student,
    path: `assignments/${assignment.id}`,
    routes: {
      'GET /assignments/:id': { ...assignment, submission: ownSubmission },
      'POST /files': acceptUpload,
      [SUBMIT_ROUTE]: submission,
    },
  });
}

function attachDocuments(...documents) {
  mockPickedDocuments(...documents);
  return pressButton('Files');
}

test.each([
  ['Pending', null],
  ['Submitted', submission],
  ['Late', { ...submission, late: true }],
  ['Redo Q2.', { ...submission, status: 'returned', comment: 'Redo Q2.' }],
  ['0 / 20', { ...submission, status: 'graded', marks: 0 }],
  [
    'Marked by your teacher',
    { ...submission, files: [{ ...pageFile, markedUrl: '/files/marked' }] },
  ],
])('shows "%s"', async (expectedText, ownSubmission) => {
  await renderAssignment(ownSubmission);
  expect(await screen.findByText(expectedText)).toBeVisible();
});

test.each([
  [
    { name: 'scan.pdf', size: 12 * MEGABYTE },
    '“scan.pdf” is too large. Each file can be up to 10 MB.',
  ],
  [{ name: 'blank.pdf', size: 0 }, '“blank.pdf” is empty.'],
  [
    { name: 'essay.txt', mimeType: 'text/plain' },
    '“essay.txt” is not a PDF or a JPEG, PNG or WebP image.',
  ],
])('refuses %j and keeps the other file', async (document, expectedMessage) => {
  const { server } = await renderAssignment();

  await attachDocuments(document, { name: 'notes.pdf' });

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(await screen.findByLabelText('Remove notes.pdf')).toBeVisible();
  expect(server.getRequests('POST /files')).toHaveLength(1);
});

test('refuses a 12 MB gallery image', async () => {
  await renderAssignment();
  launchImageLibraryAsync.mockResolvedValue(buildPickerResult('scan.jpg', 12 * MEGABYTE));
  await pressButton('Gallery');
  expect(await screen.findByText(/“scan.jpg” is too large/)).toBeVisible();
});

test('refuses a sixth file by name', async () => {
  await renderAssignment();
  await attachDocuments(...[1, 2, 3, 4, 5, 6].map((number) => ({ name: `${number}.pdf` })));
  expect(
    await screen.findByText('“6.pdf” was not added. You can attach up to 5 files.'),
  ).toBeVisible();
});

test('disables the camera while five files are attached', async () => {
  await renderAssignment();
  await attachDocuments(...[1, 2, 3, 4, 5].map((number) => ({ name: `${number}.pdf` })));
  expect(await screen.findByRole('button', { name: 'Camera', disabled: true })).toBeVisible();
});

test('decodes no more gallery photos than can be attached', async () => {
  await renderAssignment();
  await attachDocuments(...[1, 2, 3].map((number) => ({ name: `${number}.pdf` })));
  const assets = [1, 2, 3, 4].flatMap((number) => buildPickerResult(`${number}.jpg`).assets);
  launchImageLibraryAsync.mockResolvedValue({ assets });

  await pressButton('Gallery');

  await screen.findByText('There was room for only 2 photos. The rest were not added.');
  expect(manipulatorContext.renderAsync).toHaveBeenCalledTimes(2);
});

test('numbers camera photos', async () => {
  await renderAssignment();
  await pressButton('Camera');
  await pressButton('Camera');
  expect(await screen.findByText('Photo 2.jpg')).toBeVisible();
});

test('shows progress and disables Submit during an upload', async () => {
  const { server } = await renderAssignment();
  server.routes['POST /files'] = () => new Promise(() => {});

  await attachDocuments({ name: 'notes.pdf' });

  expect(await screen.findByLabelText('Uploading notes.pdf')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

test('disables Submit while another photo is being converted', async () => {
  await renderAssignment();
  await attachDocuments({ name: 'notes.pdf' });
  await screen.findByText('1 KB · Uploaded');
  manipulatorContext.renderAsync.mockReturnValueOnce(new Promise(() => {}));

  await pressButton('Camera');

  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

test('takes no new file while submitting', async () => {
  const { server } = await renderAssignment();
  server.routes[SUBMIT_ROUTE] = () => new Promise(() => {});
  await attachDocuments({ name: 'notes.pdf' });

  await pressButton('Submit');

  expect(await screen.findByRole('button', { name: 'Camera', disabled: true })).toBeVisible();
});

test('a stalled upload can be cancelled and retried', async () => {
  const { server } = await renderAssignment();
  server.routes['POST /files'] = jest.fn(acceptUpload).mockReturnValueOnce(new Promise(() => {}));
  await attachDocuments({ name: 'notes.pdf' });

  await pressButton('Cancel notes.pdf');
  await pressButton('Retry notes.pdf');

  expect(await screen.findByText('1 KB · Uploaded')).toBeVisible();
});

test('retries only the failed upload', async () => {
  const { server } = await renderAssignment();
  server.routes['POST /files'] = jest.fn(acceptUpload).mockImplementationOnce(dropConnection);
  await attachDocuments({ name: 'first.pdf' }, { name: 'second.pdf' });

  await pressButton('Retry first.pdf');
  await pressButton('Submit');

  expect(server.getRequests('POST /files')).toHaveLength(3);
  expect(server.getRequests(SUBMIT_ROUTE)[0].body.fileUrls).toHaveLength(2);
});

test('uploads a file attached offline after reconnecting', async () => {
  await renderAssignment();
  await screen.findByText('Pending');
  await setOnline(false);
  await attachDocuments({ name: 'notes.pdf' });
  await screen.findByText('1 KB · Waiting');

  await setOnline(true);

  expect(await screen.findByText('1 KB · Uploaded')).toBeVisible();
});

test('says that a file attached offline is saved', async () => {
  await renderAssignment();
  await screen.findByText('Pending');
  await setOnline(false);

  await attachDocuments({ name: 'notes.pdf' });

  expect(await screen.findByText(/Your files are saved/)).toBeVisible();
});

test('uploads again when the server has deleted an old upload', async () => {
  const { server } = await renderAssignment();
  server.routes[SUBMIT_ROUTE] = failWith(400, 'Not found.', { code: 'file_missing' });
  await attachDocuments({ name: 'notes.pdf' });

  await pressButton('Submit');

  await screen.findByText(/being uploaded again/);
  expect(server.getRequests('POST /files')).toHaveLength(2);
});

test('a double tap submits once', async () => {
  const { server } = await renderAssignment();
  await attachDocuments({ name: 'notes.pdf' });
  const button = await screen.findByRole('button', { name: 'Submit', disabled: false });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText('Your work has been submitted');
  expect(server.getRequests(SUBMIT_ROUTE)).toHaveLength(1);
});
