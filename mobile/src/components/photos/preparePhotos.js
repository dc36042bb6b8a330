import { describeOversizedFile } from '@frontbench/rules/files';
import { formatCount } from '@frontbench/rules/text';
import { preparePhoto } from '../../device/photos';

/**
 * Converts at most `maxCount` of `images`, and gives the reason for any left out in `problems`.
 * It takes one at a time, because Android decodes each at full size: 192 MB for 48 megapixels.
 */
export async function preparePhotos(images, { maxEdge, maxBytes = Infinity, maxCount = Infinity }) {
  const photos = [];
  const problems = [];
  for (const image of images) {
    if (photos.length >= maxCount) {
      problems.push(
        `There was room for only ${formatCount(maxCount, 'photo')}. The rest were not added.`,
      );
      break;
    }
    try {
      if (image.size > maxBytes) problems.push(describeOversizedFile(image.name, maxBytes));
      else photos.push(await preparePhoto(image, maxEdge));
    } catch {
      problems.push(`“${image.name}” is empty or is not a photo that this device can open.`);
    }
  }
  return { photos, problems };
}
