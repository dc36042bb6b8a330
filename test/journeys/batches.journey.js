import { createUser } from '../../server/test/support/factories.js';
import { LAPTOP_VIEWPORT } from '../support/chromium.js';
import {
  expect,
  expectNoSeriousAxeFindings,
  getButton,
  getField,
  getVisibleText,
  test,
} from '../support/fixtures.js';

test('a teacher creates a course, a batch and a weekly class', async ({ server, openApp }) => {
  const teacher = await createUser(server, 'teacher');
  const page = await openApp(teacher, 'batches', { viewport: LAPTOP_VIEWPORT });

  await getButton(page, 'New batch').click();
  await getField(page, 'Batch name').fill('Evening batch');
  await getButton(page, 'New course').click();
  await getField(page, 'Course title').fill('Physics');
  await getButton(page, 'Create course').click();
  await getButton(page, 'Create batch').click();
  await expect(getVisibleText(page, 'Students join with this code')).toBeVisible();

  await page.getByRole('radio', { name: 'Classes' }).click();
  await getButton(page, 'Add class').click();
  await getField(page, 'Topic').fill('Optics');
  await getField(page, 'Repeat every week').check();
  await expectNoSeriousAxeFindings(page);
  await getButton(page, 'Add class').click();

  await expect(getButton(page, /Optics.*6:00 pm/)).toHaveCount(12);
  await page.reload();
  await expect(getButton(page, /Optics.*6:00 pm/)).toHaveCount(12);
  await expectNoSeriousAxeFindings(page);
});
