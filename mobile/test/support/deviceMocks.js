// Import this module before the app, so that its jest.mock calls apply to the app's imports.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { randomUUID } from 'node:crypto';
import { Image } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' },
}));

export function createLocalUri(content = 'content') {
  const file = new File(Paths.cache, randomUUID());
  file.create();
  file.write(content);
  return file.uri;
}

export const renderedImage = {
  width: 1200,
  height: 900,
  saveAsync: async () => ({ uri: createLocalUri(), width: 1200, height: 900 }),
  release() {},
};

export const manipulatorContext = {
  rotate: jest.fn().mockReturnThis(),
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  renderAsync: jest.fn(async () => renderedImage),
  release() {},
};

export function buildPickerResult(fileName, fileSize = 1000) {
  return { assets: [{ uri: createLocalUri(), fileName, fileSize }] };
}

/** Each of `documents` is `{ name, mimeType?, size? }`, by default a small PDF. */
export function mockPickedDocuments(...documents) {
  getDocumentAsync.mockResolvedValue({
    assets: documents.map((document) => ({
      uri: createLocalUri(),
      mimeType: 'application/pdf',
      size: 1000,
      ...document,
    })),
  });
}

export function acceptUpload() {
  return { url: `/files/${randomUUID()}`, contentType: 'application/pdf' };
}

export async function drawStroke(finalState = State.END) {
  const photo = await screen.findByLabelText('Photo to draw on');
  fireEvent(photo, 'layout', { nativeEvent: { layout: { width: 400, height: 300 } } });
  await act(async () => jest.runAllTicks());
  await act(async () =>
    fireGestureHandler(getByGestureTestId('pen'), [
      { state: State.BEGAN, x: 100, y: 150 },
      { state: State.ACTIVE, x: 100, y: 150 },
      { state: State.ACTIVE, x: 300, y: 150 },
      { state: finalState, x: 300, y: 150 },
    ]),
  );
}

beforeEach(() => {
  jest.spyOn(Image, 'getSize').mockImplementation((uri, onSuccess) => onSuccess(1200, 900));
  ImageManipulator.manipulate.mockReturnValue(manipulatorContext);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(buildPickerResult('camera.jpg'));
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(buildPickerResult('gallery.png'));
  ImagePicker.getPendingResultAsync.mockResolvedValue(null);
});
