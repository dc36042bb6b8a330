import { MAX_PHOTO_EDGE } from '@frontbench/rules/files';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { getFileSize } from './fileStore';

const DEFAULT_PHOTO_NAME = 'Photo.jpg';
const JPEG_QUALITY = 0.8;
// Quality 1 makes the picker copy the file, EXIF orientation included, without re-encoding it.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

function toSourceImages(result) {
  return (result?.assets ?? []).map(({ uri, fileName, fileSize }) => ({
    uri,
    name: fileName ?? DEFAULT_PHOTO_NAME,
    size: fileSize,
  }));
}

// The camera's own file name is a UUID.
function toCameraImages(result) {
  return toSourceImages(result).map((image) => ({ ...image, name: DEFAULT_PHOTO_NAME }));
}

export async function requestCameraAccess() {
  return (await ImagePicker.requestCameraPermissionsAsync()).granted;
}

/** Like the two functions below, resolves to `[{ uri, name, size }]`; empty if cancelled. */
export async function captureImage() {
  return toCameraImages(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
}

export async function pickImages(allowsMultipleSelection) {
  const options = { ...PICKER_OPTIONS, allowsMultipleSelection, orderedSelection: true };
  return toSourceImages(await ImagePicker.launchImageLibraryAsync(options));
}

/** The result of a picker that finished after Android had destroyed the app's activity. */
export async function recoverPendingImages() {
  return toCameraImages(await ImagePicker.getPendingResultAsync());
}

async function renderImage(source, addTransforms = (context) => context) {
  const context = ImageManipulator.manipulate(source);
  try {
    return await addTransforms(context).renderAsync();
  } finally {
    context.release();
  }
}

// Measures the decoded bitmap, because a picker's width and height can ignore EXIF orientation.
async function limitLongEdge(image, maxEdge) {
  if (Math.max(image.width, image.height) <= maxEdge) return image;
  const size = image.width >= image.height ? { width: maxEdge } : { height: maxEdge };
  try {
    return await renderImage(image, (context) => context.resize(size));
  } finally {
    image.release();
  }
}

async function convertToJpeg({ uri: sourceUri, name }, maxEdge, addTransforms) {
  const image = await limitLongEdge(await renderImage(sourceUri, addTransforms), maxEdge);
  try {
    const options = { format: SaveFormat.JPEG, compress: JPEG_QUALITY };
    const { uri, width, height } = await image.saveAsync(options);
    const jpegName = `${name.replace(/\.\w+$/, '')}.jpg`;
    const size = await getFileSize(uri);
    return { uri, name: jpegName, contentType: 'image/jpeg', size, width, height };
  } finally {
    image.release();
  }
}

/** Resolves to an upright JPEG local file within `maxEdge`, with its `width` and `height`. */
export function preparePhoto(sourceImage, maxEdge = MAX_PHOTO_EDGE) {
  return convertToJpeg(sourceImage, maxEdge);
}

/** Rotates clockwise, then crops to `rectangle`, `{ originX, originY, width, height }` in pixels. */
export function cropPhoto(photo, degrees, rectangle) {
  return convertToJpeg(photo, MAX_PHOTO_EDGE, (context) => context.rotate(degrees).crop(rectangle));
}
