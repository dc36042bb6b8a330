import { writeFile } from 'node:fs/promises';
import { buildFileUrl, MEGABYTE } from '@frontbench/rules/files';
import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { sql } from '../../server/db/index.js';
import {
  createOrientedPhoto,
  ORIENTATIONS,
  readStoredImage,
  setUpAssignment,
  submitPhoto,
  UPRIGHT_QUADRANTS,
} from '../../server/test/coursework/support.js';
import {
  createBatchWithMembers,
  createStudentInBatch,
  insertRows,
} from '../../server/test/support/factories.js';
import { createImage, createPdf } from '../../server/test/support/files.js';
import { LAPTOP_VIEWPORT } from '../support/chromium.js';
import {
  expect,
  expectNoSeriousAxeFindings,
  getButton,
  getField,
  getVisibleText,
  test,
} from '../support/fixtures.js';
import { chooseFiles, dragWithMouse } from '../support/photos.js';

// Playwright passes a path to the browser at once, but takes seconds to transfer a large buffer.
async function writeInputFile(name, content) {
  const filePath = test.info().outputPath(name);
  await writeFile(filePath, content);
  return filePath;
}

async function writePdf(name, byteCount) {
  return writeInputFile(name, await createPdf({ byteCount }));
}

async function writePhoto(name) {
  return writeInputFile(name, await createImage(1200, 1200).toBuffer());
}

async function writeOrientedPhoto(orientation) {
  return writeInputFile(`${orientation}.jpg`, await createOrientedPhoto(orientation));
}

async function uploadFromGallery(page, filePaths) {
  await chooseFiles(page, 'Gallery', filePaths);
  await expect(getButton(page, /Uploaded/)).toHaveCount(filePaths.length, { timeout: 60_000 });
}

async function readUploadedImages(server, user) {
  const fileIds = await server.db.findValues(sql`select id from files where owner_id = ${user.id}`);
  return Promise.all(fileIds.map((fileId) => readStoredImage(user, buildFileUrl(fileId))));
}

async function fetchSubmission(student, assignment) {
  return (await student.api.get(`/assignments/${assignment.id}`)).body.submission;
}

async function submitDraft(page) {
  await getButton(page, 'Submit').click();
  await expect(getButton(page, 'Change files')).toBeVisible();
}

test('acceptance check 8: a 12 MB file is rejected with a size message', async ({
  server,
  openApp,
}) => {
  const { student, assignment } = await setUpAssignment(server);
  const page = await openApp(student, `assignments/${assignment.id}`);

  await chooseFiles(page, 'Files', [
    await writePdf('scan.pdf', 12 * MEGABYTE),
    await writePdf('notes.pdf'),
  ]);

  await expect(
    getVisibleText(page, '“scan.pdf” is too large. Each file can be up to 10 MB.'),
  ).toBeVisible();
  // Submit changes colour when the upload ends, which must not happen during the axe check.
  await expect(getButton(page, 'Submit')).toBeEnabled();
  await expectNoSeriousAxeFindings(page);
  await submitDraft(page);
  expect((await fetchSubmission(student, assignment)).files).toMatchObject([{ name: 'notes.pdf' }]);
});

test('an assignment is set, submitted, returned, resubmitted and graded', async ({
  server,
  openApp,
}) => {
  const { teacher, student, batch } = await createBatchWithMembers(server);
  const sectionPath = `batches/${batch.id}?section=assignments`;
  const teacherPage = await openApp(teacher, sectionPath, { viewport: LAPTOP_VIEWPORT });
  await getButton(teacherPage, 'Add assignment').click();
  await getField(teacherPage, 'Title').fill('Optics');
  await chooseFiles(teacherPage, 'Files', [await writePdf('questions.pdf')]);
  await expect(getButton(teacherPage, /questions.pdf.*Uploaded/)).toBeVisible();
  await getButton(teacherPage, 'Create assignment').click();
  await getButton(teacherPage, /^Optics/).click();

  const studentPage = await openApp(student, sectionPath);
  await getButton(studentPage, /Optics.*Pending/).click();
  await expect(getVisibleText(studentPage, 'questions.pdf')).toBeVisible();
  await chooseFiles(studentPage, 'Gallery', [await writePhoto('first.jpg')]);
  await submitDraft(studentPage);

  await getButton(teacherPage, 'Open grading').click();
  await getButton(teacherPage, /Asha Verma.*To grade/).click();
  await getButton(teacherPage, 'Draw').click();
  await dragWithMouse(getField(teacherPage, 'Photo to draw on'), [0.2, 0.3], [0.8, 0.3]);
  await getButton(teacherPage, 'Save drawing').click();
  await getButton(teacherPage, 'Return').click();
  await getField(teacherPage, 'What should change?').fill('Add the ray diagram.');
  await getButton(teacherPage, 'Return work').click();

  await expect(getVisibleText(studentPage, 'Add the ray diagram.')).toBeVisible();
  await expect(getVisibleText(studentPage, 'Marked by your teacher')).toBeVisible();
  await getButton(studentPage, 'Revise my work').click();
  await chooseFiles(studentPage, 'Files', [await writePdf('diagram.pdf')]);
  await getButton(studentPage, 'Move diagram.pdf up').click();
  await submitDraft(studentPage);

  const [assignment] = (await student.api.get(`/batches/${batch.id}/assignments`)).body.items;
  await submitPhoto(await createStudentInBatch(server, batch, { name: 'Kabir Khan' }), assignment);
  await getButton(teacherPage, /Asha Verma.*To grade/).click();
  await getField(teacherPage, 'Marks').fill('17.5');
  await expectNoSeriousAxeFindings(teacherPage);
  await getButton(teacherPage, 'Save and next').click();

  await expect(teacherPage.getByRole('heading', { name: 'Kabir Khan' })).toBeVisible();
  await expect(getVisibleText(studentPage, '17.5 / 20')).toBeVisible();
  const [, photo] = (await fetchSubmission(student, assignment)).files;
  const [red] = (await readStoredImage(student, photo.markedUrl)).getPixel(0.5, 0.3);
  expect(red).toBeGreaterThan(100);
});

test('a draft survives a reload, and only its failed upload is sent again', async ({
  server,
  openApp,
}) => {
  const { student, assignment } = await setUpAssignment(server);
  const page = await openApp(student, `assignments/${assignment.id}`);
  let uploadCount = 0;
  await page.route('**/files', (route) => (++uploadCount === 1 ? route.abort() : route.continue()));
  await chooseFiles(page, 'Files', [await writePdf('first.pdf'), await writePdf('second.pdf')]);
  await expect(getButton(page, 'Retry first.pdf')).toBeVisible();
  await expect(getButton(page, /second.pdf.*Uploaded/)).toBeVisible();

  await page.reload();
  await submitDraft(page);

  expect(uploadCount).toBe(3);
  expect((await fetchSubmission(student, assignment)).files).toMatchObject([
    { name: 'first.pdf' },
    { name: 'second.pdf' },
  ]);
});

test('the picker makes 4000 × 3000 photos in all eight orientations upright within 1600 px', async ({
  server,
  openApp,
}) => {
  // The server leaves a teacher's images at up to 4096 px, so the stored size is the app's doing.
  const { teacher, batch } = await createBatchWithMembers(server);
  const page = await openApp(teacher, `edit-assignment?batchId=${batch.id}`);

  // The form holds five files at a time.
  for (const orientations of chunk(ORIENTATIONS, 4)) {
    await uploadFromGallery(page, await Promise.all(orientations.map(writeOrientedPhoto)));
    for (const orientation of orientations)
      await getButton(page, `Remove ${orientation}.jpg`).click();
  }

  expect(await readUploadedImages(server, teacher)).toMatchObject(
    ORIENTATIONS.map(() => ({ width: 1600, height: 1200, quadrants: UPRIGHT_QUADRANTS })),
  );
});

test('the grading list scrolls through 1,000 students with a bounded number of rows', async ({
  server,
  openApp,
}) => {
  const { teacher, batch, assignment } = await setUpAssignment(server);
  const students = await insertRows(
    server,
    'users',
    range(1000, 1999).map((number) => ({ role: 'student', name: `Student ${number}` })),
  );
  await insertRows(
    server,
    'enrollments',
    students.map(({ id }) => ({ batchId: batch.id, studentId: id })),
  );
  const page = await openApp(teacher, `assignments/${assignment.id}/grading`);
  await expect(page.getByRole('radio', { name: 'All 1000' })).toBeVisible();
  await getVisibleText(page, 'Student 1001').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    expect(await getVisibleText(page, 'Student 1998').count()).toBe(1);
  }).toPass({ intervals: [50] });

  expect(await page.getByText(/^Student \d+$/).count()).toBeLessThan(400);
});
