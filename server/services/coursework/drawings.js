import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { buildStrokePath } from '@frontbench/rules/drawings';
import { IMAGE_TYPES, parseFileId } from '@frontbench/rules/files';
import { colors } from '@frontbench/rules/palette';
import sharp from 'sharp';
import { ValidationError } from '../../errors.js';
import { getReadableFile } from '../files/downloads.js';
import { withTemporaryDirectory } from '../files/temporaryDirectory.js';
import { storeUpload } from '../files/uploads.js';

function buildOverlay(strokes, size) {
  const paths = strokes
    .map((stroke) => buildStrokePath(stroke, size))
    .map(
      ({ d, stroke, strokeWidth }) =>
        `<path d="${d}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
    );
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}"
    fill="none" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</svg>`);
}

/** Renders `strokes` onto a copy of the image at `fileUrl`, and returns the copy's URL. */
export async function storeDrawing(context, user, { fileUrl, strokes }) {
  const file = await getReadableFile(context, user, parseFileId(fileUrl));
  if (!IMAGE_TYPES.includes(file.contentType)) {
    throw new ValidationError('You can draw only on a photo.');
  }
  const image = sharp(await buffer(await context.storage.read(file.key)));
  const overlay = buildOverlay(strokes, await image.metadata());

  return withTemporaryDirectory(async (outputDirectory) => {
    const outputPath = path.join(outputDirectory, 'drawing.jpg');
    const { size } = await image
      .flatten({ background: colors.white })
      .composite([{ input: overlay }])
      .jpeg({ quality: 95 })
      .toFile(outputPath);
    const name = `${path.parse(file.name).name} (marked).jpg`;
    return (await storeUpload(context, user, { path: outputPath, name, size })).url;
  });
}
