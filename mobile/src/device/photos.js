import { MAX_PHOTO_EDGE, MEGABYTE } from '@frontbench/rules/files';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getFileSize } from './fileStore';
import { removeTemporaryFile } from './temporaryFiles';

const JPEG = { format: SaveFormat.JPEG, contentType: 'image/jpeg', extension: 'jpg' };
const PNG = { format: SaveFormat.PNG, contentType: 'image/png', extension: 'png' };
const WEBP = { format: SaveFormat.WEBP, contentType: 'image/webp', extension: 'webp' };
const TYPES_WITH_TRANSPARENCY = [PNG.contentType, WEBP.contentType, 'image/gif'];
const LOSSY_QUALITY = 0.8;
const MAX_PNG_BYTES = MEGABYTE / 2;

async function renderImage(source, addTransforms) {
  const context = ImageManipulator.manipulate(source);
  try {
    return await addTransforms(context).renderAsync();
  } finally {
    context.release();
  }
}

function exceedsEdge({ width, height }, maxEdge) {
  return Math.max(width, height) > maxEdge;
}

function addResize(context, { width, height }, maxEdge) {
  return context.resize(width >= height ? { width: maxEdge } : { height: maxEdge });
}

// Measures the decoded bitmap, because a picker's width and height can be missing or swapped.
async function limitLongEdge(image, maxEdge) {
  if (!exceedsEdge(image, maxEdge)) return image;
  try {
    return await renderImage(image, (context) => addResize(context, image, maxEdge));
  } finally {
    image.release();
  }
}

async function saveImage(image, sourceName, { format, contentType, extension }) {
  const { uri, width, height } = await image.saveAsync({ format, compress: LOSSY_QUALITY });
  const name = sourceName.replace(/(\.\w+)?$/, `.${extension}`);
  return { uri, name, contentType, size: await getFileSize(uri), width, height };
}

/** Saves a PNG, or a smaller WebP if the PNG exceeds MAX_PNG_BYTES. */
async function saveWithTransparency(image, sourceName) {
  const pngFile = await saveImage(image, sourceName, PNG);
  if (pngFile.size <= MAX_PNG_BYTES) return pngFile;
  // Safari cannot encode WebP.
  const webpFile = await saveImage(image, sourceName, WEBP).catch(() => null);
  if (!webpFile) return pngFile;
  removeTemporaryFile(pngFile.uri);
  return webpFile;
}

async function convertImage(source, maxEdge, addTransforms) {
  const image = await limitLongEdge(await renderImage(source.uri, addTransforms), maxEdge);
  try {
    // JPEG turns transparent pixels black, which hides a diagram's lines.
    if (TYPES_WITH_TRANSPARENCY.includes(source.contentType)) {
      return await saveWithTransparency(image, source.name);
    }
    return await saveImage(image, source.name, JPEG);
  } finally {
    image.release();
  }
}

/**
 * Resolves to an upright local file within `maxEdge`, with its `width` and `height`, and deletes
 * the picker's full-size copy.
 */
export async function preparePhoto(pickedImage, maxEdge = MAX_PHOTO_EDGE) {
  const photo = await convertImage(pickedImage, maxEdge, (context) =>
    exceedsEdge(pickedImage, maxEdge) ? addResize(context, pickedImage, maxEdge) : context,
  );
  removeTemporaryFile(pickedImage.uri);
  return photo;
}

/** Rotates clockwise, then crops to `rectangle`, `{ originX, originY, width, height }` in pixels. */
export function cropPhoto(photo, degrees, rectangle) {
  return convertImage(photo, MAX_PHOTO_EDGE, (context) => context.rotate(degrees).crop(rectangle));
}
