import { createLocalUri, manipulatorContext, renderedImage } from '../support/deviceMocks';
import { MEGABYTE } from '@frontbench/rules/files';
import { File, Paths } from 'expo-file-system';
import { preparePhoto } from '../../src/device/photos';

function buildPickedImage(overrides) {
  return { uri: createLocalUri(), name: 'page.heic', width: 4000, height: 3000, ...overrides };
}

const PNG_FIELDS = { name: 'diagram.png', contentType: 'image/png' };

test('resizes a photo in one render', async () => {
  await preparePhoto(buildPickedImage());

  expect(manipulatorContext.resize.mock.calls).toEqual([[{ width: 1600 }]]);
  expect(manipulatorContext.renderAsync).toHaveBeenCalledTimes(1);
});

test('resizes again when the picker swapped width and height', async () => {
  manipulatorContext.renderAsync.mockResolvedValueOnce({
    ...renderedImage,
    width: 1600,
    height: 2133,
  });

  await preparePhoto(buildPickedImage());

  expect(manipulatorContext.resize).toHaveBeenLastCalledWith({ height: 1600 });
});

test('keeps a small PNG as a PNG', async () => {
  expect(await preparePhoto(buildPickedImage(PNG_FIELDS))).toMatchObject(PNG_FIELDS);
});

/** Makes the next image save as a 1 MB file in each of `supportedFormats`. */
function mockLargeImage(supportedFormats) {
  async function saveAsync({ format }) {
    if (!supportedFormats.includes(format)) throw new Error(`Cannot encode ${format}`);
    return { uri: createLocalUri('x'.repeat(MEGABYTE)) };
  }
  manipulatorContext.renderAsync.mockResolvedValueOnce({ ...renderedImage, saveAsync });
}

test.each(['image/png', 'image/webp'])('saves a large %s as WebP', async (contentType) => {
  mockLargeImage(['png', 'jpeg', 'webp']);

  expect(await preparePhoto(buildPickedImage({ contentType }))).toMatchObject({
    name: 'page.webp',
    contentType: 'image/webp',
  });
});

test('keeps a large PNG where WebP cannot be encoded', async () => {
  mockLargeImage(['png', 'jpeg']);

  expect(await preparePhoto(buildPickedImage(PNG_FIELDS))).toMatchObject(PNG_FIELDS);
});

test('deletes the picker’s copy', async () => {
  const pickedImage = buildPickedImage();
  await preparePhoto(pickedImage);
  expect(new File(pickedImage.uri).exists).toBe(false);
});

test('keeps a source file outside the cache directory', async () => {
  const sourceFile = new File(Paths.document, 'original.jpg');
  sourceFile.create();

  await preparePhoto(buildPickedImage({ uri: sourceFile.uri }));

  expect(sourceFile.exists).toBe(true);
});
