import { manipulatorContext } from '../support/deviceMocks';
import { act, screen } from '@testing-library/react-native';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { randomUUID } from 'node:crypto';
import { dropConnection, toPage } from '../support/memoryServer';
import { batch, student } from '../support/records';
import { pressButton, renderApp, typeInto } from '../support/renderApp';
import { doubt, pageFile } from './records';

const physicsBatch = { ...batch, id: randomUUID() };

function renderComposer(batches = [physicsBatch]) {
  return renderApp({
    user: student,
    path: 'ask-doubt',
    routes: {
      'GET /batches': toPage(batches),
      'POST /files': pageFile,
      'POST /doubts': doubt,
      'GET /doubts/:id': doubt,
    },
  });
}

async function takePhoto() {
  await pressButton('Camera');
  await pressButton('Use photo');
}

test('offers the gallery when the camera is denied', async () => {
  await renderComposer();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await pressButton('Camera');
  await pressButton('Open gallery');

  expect(await screen.findByText('Crop to the question')).toBeVisible();
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('offers the gallery when Android 9 denies the camera its storage permission', async () => {
  await renderComposer();
  launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  await pressButton('Camera');

  expect(await screen.findByText('Open gallery')).toBeOnTheScreen();
});

test('crops in the rotated photo’s coordinates', async () => {
  await renderComposer();
  await pressButton('Camera');

  await pressButton('Rotate');
  await pressButton('Use photo');

  await screen.findByText('Change photo');
  expect(manipulatorContext.rotate).toHaveBeenCalledWith(90);
  expect(manipulatorContext.crop).toHaveBeenCalledWith({
    originX: 0,
    originY: 0,
    width: 900,
    height: 1200,
  });
});

test('counts the note’s characters', async () => {
  await renderComposer();
  await typeInto('Note (optional)', 'Why?');
  expect(await screen.findByText('4 / 500')).toBeVisible();
});

test('asks for a batch when the student has several', async () => {
  await renderComposer([physicsBatch, { ...batch, id: randomUUID(), courseTitle: 'Chemistry' }]);
  await takePhoto();
  await pressButton('Submit doubt');
  expect(await screen.findByText('Choose a batch.')).toBeVisible();
});

test('a retry repeats the same request without uploading again', async () => {
  const { server } = await renderComposer();
  server.routes['POST /doubts'] = jest.fn(() => doubt).mockImplementationOnce(dropConnection);
  await takePhoto();

  await pressButton('Submit doubt');
  await pressButton('Try again');

  await screen.findByText('Open');
  const [firstRequest, secondRequest] = server.getRequests('POST /doubts');
  expect(secondRequest.body).toEqual(firstRequest.body);
  expect(server.getRequests('POST /files')).toHaveLength(1);
});

test('an upload that finishes after Back leaves the current screen open', async () => {
  const { server } = await renderComposer();
  let finishUpload;
  server.routes['POST /files'] = () => new Promise((resolve) => (finishUpload = resolve));
  await takePhoto();
  await pressButton('Submit doubt');
  await pressButton('Back');

  await act(async () => finishUpload(pageFile));

  await screen.findByText('Doubt sent to your teacher');
  expect(server.getRequests('GET /doubts/:id')).toEqual([]);
});

test('sends a student with no batch to join one', async () => {
  await renderComposer([]);
  expect(await screen.findByText('Join a batch first')).toBeVisible();
});
