import {
  createUserWithPassword,
  readLatestCode,
  TEST_PASSWORD,
} from '../../server/test/accounts/support.js';
import { createUser } from '../../server/test/support/factories.js';
import { createImage } from '../../server/test/support/files.js';
import {
  expect,
  expectNoSeriousAxeFindings,
  getButton,
  getField,
  getVisibleText,
  test,
} from '../support/fixtures.js';
import { signInByEmail } from '../support/signIn.js';

async function enterLatestCode(page, server, address) {
  await getField(page, '6-digit code').waitFor();
  await getField(page, '6-digit code').fill(readLatestCode(server, address));
}

test('a new student signs up by phone, adds a photo and signs out', async ({ server, openApp }) => {
  const page = await openApp(null);
  await getField(page, 'Phone number').fill('098765 43210');
  await expectNoSeriousAxeFindings(page);
  await getButton(page, 'Send code').click();
  await enterLatestCode(page, server, '+919876543210');
  await getButton(page, 'Continue').click();
  await getField(page, 'Full name').fill('Asha Verma');
  await page.getByRole('radio', { name: 'Student' }).click();
  await getButton(page, 'Create account').click();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Edit name and photo').click();
  await getButton(page, 'Add a photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from gallery').click();
  const buffer = await createImage().toBuffer();
  await (await fileChooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
  await expect(getButton(page, 'Change photo')).toBeEnabled();
  await getButton(page, 'Back').click();

  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();
  await expect(getField(page, 'Phone number')).toBeVisible();
});

test('signing in leads to the address that was opened', async ({ server, openApp }) => {
  const parent = await createUserWithPassword(server, 'parent');
  const page = await openApp(null, 'link-child?inviteCode=ABCD2345');

  await signInByEmail(page, parent);

  await expect(getField(page, 'Invite code')).toHaveValue('ABCD2345');
});

test('a password reset signs the other device out at once', async ({ server, openApp }) => {
  const teacher = await createUser(server, 'teacher');
  const otherPage = await openApp(teacher, 'profile');
  await expect(getButton(otherPage, 'Sign out')).toBeVisible();
  const page = await openApp(null, 'reset-password');

  await getField(page, 'E-mail address').fill(teacher.email);
  await getButton(page, 'Send code').click();
  await enterLatestCode(page, server, teacher.email);
  await getField(page, 'New password').fill(TEST_PASSWORD);
  await getButton(page, 'Save and sign in').click();

  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  await expect(getButton(otherPage, 'Send code')).toBeVisible();
});

test('acceptance check 12: a deletion request is confirmed and recorded', async ({
  server,
  openApp,
}) => {
  const student = await createUser(server, 'student');
  const page = await openApp(student, 'profile');
  const download = page.waitForEvent('download');
  await getButton(page, /Download my data/).click();
  expect((await download).suggestedFilename()).toBe('my-data.zip');
  await expectNoSeriousAxeFindings(page);

  await getButton(page, 'Request data deletion').click();
  await expect(getVisibleText(page, 'Delete your data?')).toBeVisible();
  await getButton(page, 'Request deletion').click();

  await expect(getVisibleText(page, 'Deletion requested')).toBeVisible();
  const { body: user } = await student.api.get('/me');
  expect(user.deletionRequestedAt).toEqual(expect.any(String));
});
