import { colors } from '@frontbench/rules/palette';
import sharp from 'sharp';
import { ValidationError } from '../../errors.js';

const THUMBNAIL_EDGE = 400;
const MAX_INPUT_MEGAPIXELS = 120;

function getResizeOptions(maxEdge) {
  return { width: maxEdge, height: maxEdge, fit: 'inside', withoutEnlargement: true };
}

/** Re-encodes `upload` upright and within `maxEdge`. Re-encoding drops EXIF data, such as GPS. */
export async function normalizeImage(upload, maxEdge) {
  try {
    const inputOptions = { limitInputPixels: MAX_INPUT_MEGAPIXELS * 1e6, failOn: 'error' };
    const { data, info } = await sharp(upload.path, inputOptions)
      .autoOrient()
      .resize(getResizeOptions(maxEdge))
      .flatten({ background: colors.white })
      .toBuffer({ resolveWithObject: true });
    const thumbnail = await sharp(data)
      .resize(getResizeOptions(THUMBNAIL_EDGE))
      .jpeg({ quality: 70 })
      .toBuffer();
    return { data, thumbnail, width: info.width, height: info.height };
  } catch {
    throw new ValidationError(
      `“${upload.name}” is damaged or larger than ${MAX_INPUT_MEGAPIXELS} megapixels.`,
      'file',
    );
  }
}
