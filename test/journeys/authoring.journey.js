import { toLocalDateTime } from '@frontbench/rules/dates';
import { createBatchWithMembers } from '../../server/test/support/factories.js';
import { createImage } from '../../server/test/support/files.js';
import { LAPTOP_VIEWPORT } from '../support/chromium.js';
import {
  expect,
  expectNoSeriousAxeFindings,
  getButton,
  getField,
  getVisibleText,
  test,
} from '../support/fixtures.js';
import { chooseFiles } from '../support/photos.js';

const QUESTION_TEXT = 'A pen costs $5. What is $\\frac{1}{2}$ of that?';
const SHEET = '\uFEFFUnit test\r\nQUESTION;A;B;Answer\r\nबल का मात्रक?;जूल;न्यूटन;b\r\nNo key;x;y;\r\n';

async function writeQuestion(page) {
  await getButton(page, 'Add question').click();
  await getField(page, 'Question').fill(QUESTION_TEXT);
  await getButton(page, 'Remove option D').click();
  await getButton(page, 'Remove option C').click();
  await getField(page, 'Option A').fill('$2.50');
  await getField(page, 'Option B').fill('$10');
  await page.getByRole('radio', { name: 'A is correct' }).click();
  await getButton(page, 'Add picture').click();
  await chooseFiles(page, 'Choose from gallery', [
    { name: 'pen.jpg', mimeType: 'image/jpeg', buffer: await createImage().toBuffer() },
  ]);
  await expect(getButton(page, 'Remove picture')).toBeVisible();
  await expectNoSeriousAxeFindings(page);
  await getButton(page, 'Done').click();
}

test('a teacher writes and imports a test, and a student sees its formula', async ({
  server,
  openApp,
}) => {
  const { batch, teacher, student } = await createBatchWithMembers(server);
  const testListPath = `batches/${batch.id}?section=tests`;
  const page = await openApp(teacher, testListPath, { viewport: LAPTOP_VIEWPORT });

  await getButton(page, 'Add test').click();
  await getField(page, 'Title').fill('Unit test 1');
  await getField(page, 'Opens').fill(toLocalDateTime(server.clock.now(), 'Asia/Kolkata'));
  await writeQuestion(page);

  await getButton(page, 'Import').click();
  await chooseFiles(page, 'Choose a file', [
    { name: 'questions.csv', mimeType: 'text/csv', buffer: Buffer.from(SHEET) },
  ]);
  await expect(getVisibleText(page, 'Line 4 · Left out')).toBeVisible();
  await getButton(page, 'Add 1 question').click();
  await expect(getVisibleText(page, '2 questions · 5 marks')).toBeVisible();
  await expectNoSeriousAxeFindings(page);
  await getButton(page, 'Publish').click();
  await getButton(page, 'Publish test').click();
  await expect(getButton(page, /Unit test 1/)).toBeVisible();

  const studentPage = await openApp(student, testListPath);
  await getButton(studentPage, /Unit test 1/).click();
  await getButton(studentPage, /^Start/).click();
  const question = studentPage.getByRole('img', { name: 'A pen costs $5.' });
  // The numerator, the denominator and the bar.
  await expect(question.locator('svg path')).toHaveCount(3);
});

test('a half-written question survives closing the app', async ({ server, openApp }) => {
  const { batch, teacher } = await createBatchWithMembers(server);
  const editorPath = `edit-test?batchId=${batch.id}`;
  const page = await openApp(teacher, editorPath);
  await getField(page, 'Title').fill('Unit test 2');
  await getButton(page, 'Add question').click();
  await getField(page, 'Question').fill('A ring and a disc');

  const reopenedPage = await page.context().newPage();
  await page.close();
  await reopenedPage.goto(editorPath);

  await expect(getField(reopenedPage, 'Title')).toHaveValue('Unit test 2');
  await expect(getButton(reopenedPage, /A ring and a disc/)).toBeVisible();
});
