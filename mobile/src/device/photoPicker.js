import * as ImagePicker from 'expo-image-picker';

const DEFAULT_PHOTO_NAME = 'Photo.jpg';
// Quality 1 makes the picker copy the file, EXIF orientation included, without re-encoding it.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

export class CameraPermissionError extends Error {}

function toPickedImages(result) {
  return (result?.assets ?? []).map(({ uri, fileName, mimeType, fileSize, width, height }) => ({
    uri,
    name: fileName ?? DEFAULT_PHOTO_NAME,
    contentType: mimeType,
    size: fileSize,
    width,
    height,
  }));
}

// The camera's own file name is a UUID.
function toCameraImages(result) {
  return toPickedImages(result).map((image) => ({ ...image, name: DEFAULT_PHOTO_NAME }));
}

/** Resolves to `[{ uri, name, contentType, size, width, height }]`; empty if cancelled. */
export async function pickImages(allowsMultipleSelection) {
  const options = { ...PICKER_OPTIONS, allowsMultipleSelection, orderedSelection: true };
  return toPickedImages(await ImagePicker.launchImageLibraryAsync(options));
}

/** Like pickImages, from the camera. Rejects with CameraPermissionError if access is denied. */
export async function captureImage() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new CameraPermissionError();
  try {
    return toCameraImages(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    // Before Android 10, launchCameraAsync also requests the storage permission.
    throw error.code === 'ERR_USER_REJECTED_PERMISSIONS' ? new CameraPermissionError() : error;
  }
}

/** The images of a picker that finished after Android had destroyed the app's activity. */
export async function recoverPendingImages() {
  return toCameraImages(await ImagePicker.getPendingResultAsync());
}
