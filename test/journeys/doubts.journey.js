import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import {
  createOrientedPhoto,
  readStoredImage,
  askDoubt,
} from '../../server/test/coursework/support.js';
import {
  createBatchWithMembers,
  createStudentInBatch,
  insertRow,
} from '../../server/test/support/factories.js';
import { createImage, uploadFile } from '../../server/test/support/files.js';
import { LAPTOP_VIEWPORT } from '../support/chromium.js';
import {
  expect,
  expectNoSeriousAxeFindings,
  getButton,
  getField,
  getVisibleText,
  test,
} from '../support/fixtures.js';
import { chooseFiles, dragWithFingers, dragWithMouse } from '../support/photos.js';

async function takePhoto(page, width, height) {
  const buffer = await createOrientedPhoto(6, width, height);
  await chooseFiles(page, 'Camera', [{ name: 'IMG_0412.jpg', mimeType: 'image/jpeg', buffer }]);
}

async function submitDoubt(page, student) {
  await getButton(page, 'Submit doubt').click();
  await expect(getVisibleText(page, 'Open')).toBeVisible();
  const [doubt] = (await student.api.get('/doubts')).body.items;
  return readStoredImage(student, doubt.imageUrl);
}

test('acceptance check 7: a photographed doubt is open, then answered with a notification', async ({
  server,
  openApp,
}) => {
  const { teacher, student } = await createBatchWithMembers(server);
  const studentPage = await openApp(student, 'doubts');
  await getButton(studentPage, 'Ask a doubt').click();
  await getField(studentPage, 'Note (optional)').fill('Why up the slope?');
  await takePhoto(studentPage, 2000, 1500);
  await getButton(studentPage, 'Use photo').click();
  await expect(getVisibleText(studentPage, '17 / 500')).toBeVisible();
  await expectNoSeriousAxeFindings(studentPage);
  await studentPage.reload();
  expect(await submitDoubt(studentPage, student)).toMatchObject({ width: 1600, height: 1200 });
  await getButton(studentPage, 'Back').click();
  await studentPage.getByRole('tab', { name: 'Doubts' }).click();
  await expect(getButton(studentPage, /Why up the slope.*Open/)).toBeVisible();

  const teacherPage = await openApp(teacher, 'doubts', { viewport: LAPTOP_VIEWPORT });
  await getButton(teacherPage, /Asha Verma.*Waiting/).click();
  await getField(teacherPage, 'Write an answer').fill('Take torques about the centre.');
  await expectNoSeriousAxeFindings(teacherPage);
  await getField(teacherPage, 'Write an answer').press('Enter');

  await expect(getVisibleText(studentPage, 'Meera Iyer answered your doubt')).toBeVisible();
  await getButton(studentPage, /Why up the slope.*Answered/).click();
  await expect(
    getVisibleText(studentPage.getByRole('main'), 'Take torques about the centre.'),
  ).toBeVisible();
});

test('a missing batch is scrolled into view on a small phone', async ({ server, openApp }) => {
  const { student } = await createBatchWithMembers(server);
  const { batch: otherBatch } = await createBatchWithMembers(server);
  await insertRow(server, 'enrollments', { batchId: otherBatch.id, studentId: student.id });
  const page = await openApp(student, 'ask-doubt', { viewport: { width: 320, height: 520 } });
  await takePhoto(page, 800, 600);
  await getButton(page, 'Use photo').click();

  await getButton(page, 'Submit doubt').click();

  await expect(getVisibleText(page, 'Choose a batch.')).toBeInViewport();
});

test('a photo is rotated, then cropped by mouse and by touch', async ({ server, openApp }) => {
  const { student } = await createBatchWithMembers(server);
  const page = await openApp(student, 'ask-doubt', { hasTouch: true });
  await takePhoto(page, 800, 600);

  await getButton(page, 'Rotate').click();
  const frame = page.getByTestId('crop-frame');
  await dragWithMouse(frame, [1, 1], [0.7, 0.7]);
  await dragWithFingers(frame, [[1, 1]], [[0.7, 0.7]]);
  await getButton(page, 'Use photo').click();

  const { width, height, quadrants } = await submitDoubt(page, student);
  expect(width / 600).toBeCloseTo(0.7 * 0.7, 1);
  expect(height / 800).toBeCloseTo(0.7 * 0.7, 1);
  // A clockwise turn brings the bottom left quadrant to the top left.
  expect(quadrants).toEqual(['blue', 'blue', 'blue', 'blue']);
});

test('a teacher pinches to zoom, draws an answer by touch and publishes it', async ({
  server,
  openApp,
}) => {
  const { teacher, student, batch } = await createBatchWithMembers(server);
  const classmate = await createStudentInBatch(server, batch);
  const imageUrl = await uploadFile(
    student,
    await createImage(1600, 1600).toBuffer(),
    'question.jpg',
  );
  const doubt = await askDoubt(student, batch, { imageUrl });
  const page = await openApp(teacher, `doubts/${doubt.id}`, { hasTouch: true });

  await getButton(page, 'Draw on this photo').click();
  const photo = getField(page, 'Photo to draw on');
  await dragWithFingers(
    photo,
    [
      [0.35, 0.5],
      [0.65, 0.5],
    ],
    [
      [0.15, 0.5],
      [0.85, 0.5],
    ],
  );
  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(500);
  await expect(getButton(page, 'Undo')).toBeDisabled();
  await dragWithFingers(photo, [[0.4, 0.4]], [[0.6, 0.4]]);
  await getField(page, 'Add an explanation').fill('Asha, friction acts along this line.');
  await getButton(page, 'Send').click();
  await getButton(page, 'Publish to material').click();
  await getField(page, 'Title').fill('Friction in rolling');
  await getButton(page, 'Publish').click();
  await expect(getButton(page, 'See it in material')).toBeVisible();

  const { replies } = (await teacher.api.get(`/doubts/${doubt.id}`)).body;
  const [red] = (await readStoredImage(classmate, replies[0].imageUrl)).getPixel(0.5, 0.4);
  expect(red).toBeGreaterThan(100);
});

/** A transparent PNG of over 2 MB: its top half is noise, which does not compress. */
function createLargeTransparentPng() {
  const raw = { width: 1000, height: 800, channels: 3 };
  const transparentMargin = { bottom: raw.height, background: 'transparent' };
  return sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .extend(transparentMargin)
    .png()
    .toBuffer();
}

test('the transparent part of a large PNG is stored as white', async ({ server, openApp }) => {
  const { student } = await createBatchWithMembers(server);
  const page = await openApp(student, 'doubts');
  await getButton(page, 'Ask a doubt').click();
  const buffer = await createLargeTransparentPng();
  await chooseFiles(page, 'Gallery', [{ name: 'question.png', mimeType: 'image/png', buffer }]);
  await getButton(page, 'Use photo').click();

  const [red] = (await submitDoubt(page, student)).getPixel(0.5, 0.75);

  expect(red).toBeGreaterThan(250);
});
