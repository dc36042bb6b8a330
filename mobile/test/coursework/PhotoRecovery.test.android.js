import { acceptUpload, buildPickerResult, mockPickedDocuments } from '../support/deviceMocks';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, screen } from '@testing-library/react-native';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';
import { clearUserStores } from '../../src/stores/createUserStore';
import { useDoubtDraftStore } from '../../src/stores/doubtDraftStore';
import { usePickerStore } from '../../src/stores/pickerStore';
import { useSubmissionDraftStore } from '../../src/stores/submissionDraftStore';
import { toPage } from '../support/memoryServer';
import { batch, student } from '../support/records';
import { pressButton, renderApp, typeInto } from '../support/renderApp';
import { assignment } from './records';

const routes = {
  'GET /assignments/:id': assignment,
  'GET /batches': toPage([batch]),
  'POST /files': acceptUpload,
};

/** Opens the camera, drops everything but device storage, and launches the app at Home. */
async function killAppBehindCamera(pendingResult) {
  launchCameraAsync.mockReturnValue(new Promise(() => {}));
  await pressButton('Camera');
  cleanup();
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await clearUserStores();
  await AsyncStorage.multiSet(storedEntries);
  for (const store of [usePickerStore, useDoubtDraftStore, useSubmissionDraftStore])
    await store.persist.rehydrate();

  getPendingResultAsync.mockResolvedValue(pendingResult);
  await renderApp({ user: student, routes });
}

async function startSubmissionDraft() {
  await renderApp({ user: student, path: `assignments/${assignment.id}`, routes });
  mockPickedDocuments({ name: 'notes.pdf' });
  await pressButton('Files');
}

test('reopens a submission draft with the new photo added', async () => {
  await startSubmissionDraft();
  await killAppBehindCamera(buildPickerResult('camera.jpg'));

  expect(await screen.findByText('notes.pdf')).toBeVisible();
  expect(await screen.findByLabelText('Remove Photo.jpg')).toBeVisible();
});

test('reopens a submission draft even if Android lost the photo', async () => {
  await startSubmissionDraft();
  await killAppBehindCamera(null);

  expect(await screen.findByText('notes.pdf')).toBeVisible();
});

test('reopens a doubt at the crop step with its note', async () => {
  await renderApp({ user: student, path: 'ask-doubt', routes });
  await typeInto('Note (optional)', 'Why up the slope?');

  await killAppBehindCamera(buildPickerResult('camera.jpg'));
  await pressButton('Use photo');

  expect(await screen.findByLabelText('Note (optional)')).toHaveDisplayValue('Why up the slope?');
});
