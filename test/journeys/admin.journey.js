import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { readLatestCode, TEST_PASSWORD } from '../../server/test/accounts/support.js';
import { insertAttendance, insertScores } from '../../server/test/admin/records.js';
import {
  createBatchWithMembers,
  createLinkedParent,
  createUser,
  insertRows,
} from '../../server/test/support/factories.js';
import { createImage } from '../../server/test/support/files.js';
import { test } from '../support/adminSite.js';
import { LAPTOP_VIEWPORT, PHONE_VIEWPORT } from '../support/chromium.js';
import {
  expect,
  expectNoSeriousAxeFindings,
  getButton,
  getField,
  getVisibleText,
} from '../support/fixtures.js';
import { buildRosterCsv, getRosterPhone } from '../support/roster.js';

const ADMIN_EMAIL = 'office@test.example';
const MAX_TAB_PRESSES = 40;

const getLink = (page, name) => page.getByRole('link', { name, exact: true });

function runFirstAdminScript(server) {
  const env = {
    ...process.env,
    DATABASE_URL: server.context.settings.DATABASE_URL,
    ADMIN_NAME: 'Farida Sheikh',
    ADMIN_EMAIL,
    ADMIN_PASSWORD: TEST_PASSWORD,
  };
  return promisify(execFile)(process.execPath, ['server/scripts/createAdmin.js'], { env });
}

async function openChecklistStep(page, linkName) {
  await getLink(page, 'Overview').click();
  await getLink(page, linkName).click();
}

async function submitDialog(page, buttonName) {
  await page.getByRole('dialog').getByRole('button', { name: buttonName, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function pressTabUntilFocused(page, locator) {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await locator.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`${locator} was not focused after ${MAX_TAB_PRESSES} presses of Tab`);
}

async function activateByKeyboard(page, locator, key = 'Enter') {
  await pressTabUntilFocused(page, locator);
  await page.keyboard.press(key);
}

test('from an empty database to an imported student who sees their batch', async ({
  server,
  openApp,
  openAdminSite,
}) => {
  await runFirstAdminScript(server);
  const page = await openAdminSite(null);
  const roster = {
    name: 'admissions.csv',
    mimeType: 'text/csv',
    buffer: buildRosterCsv(2000, 'evening batch'),
  };

  await test.step('sign in', async () => {
    await getField(page, 'E-mail').fill(ADMIN_EMAIL);
    await getField(page, 'Password').fill(TEST_PASSWORD);
    await expectNoSeriousAxeFindings(page);
    await getButton(page, 'Sign in').click();
    await expect(getVisibleText(page, '0 of 5 done')).toBeVisible();
    await expectNoSeriousAxeFindings(page);
  });

  await test.step('describe the institute', async () => {
    await openChecklistStep(page, 'Open settings');
    const logo = {
      name: 'logo.jpg',
      mimeType: 'image/jpeg',
      buffer: await createImage().toBuffer(),
    };
    await page.getByLabel('Upload a logo').setInputFiles(logo);
    await getField(page, 'Name').fill('Aravali Academy');
    await getButton(page, 'Save').click();
    await expect(page.getByRole('banner')).toContainText('Aravali Academy');
    await expect(page.getByRole('banner').locator('img')).toHaveJSProperty('naturalWidth', 64);
  });

  await test.step('invite a teacher', async () => {
    await getLink(page, 'Continue setup').click();
    await getButton(page, 'Add or invite').click();
    await getField(page, 'Name').fill('Meera Iyer');
    await getField(page, 'E-mail').fill('meera@test.example');
    await submitDialog(page, 'Add');
    await expect.poll(() => server.inbox.messages[0]?.to).toBe('meera@test.example');
  });

  await test.step('create a batch with a teacher and a class', async () => {
    await openChecklistStep(page, 'Create a batch');
    await getButton(page, 'New batch').click();
    await getField(page, 'Batch name').fill('Evening batch');
    await getButton(page, 'New course').click();
    await getField(page, 'Course title').fill('Physics');
    await getButton(page, 'Create course').click();
    await submitDialog(page, 'Create batch');
    await getButton(page, 'Assign teachers').click();
    await page.getByRole('checkbox', { name: 'Meera Iyer' }).check();
    await submitDialog(page, 'Assign');
    await getButton(page, 'Schedule a class').click();
    await getField(page, 'Topic').fill('Optics');
    await getField(page, 'Starts').fill(`${new Date().getFullYear() + 1}-01-05T18:00`);
    await submitDialog(page, 'Schedule');
  });

  await test.step('import 2,000 rows', async () => {
    await openChecklistStep(page, 'Import a roster');
    await page.getByLabel('Choose a file').setInputFiles(roster);
    await getButton(page, 'Import 2000 rows').click();
    await expect(page.getByText('The roster is imported.')).toBeVisible();
    await page.getByLabel('Choose another file').setInputFiles(roster);
    await expect(getVisibleText(page, 'Nothing to import')).toBeVisible();
    await getLink(page, 'Overview').click();
    await expect(getVisibleText(page, '2,000')).toBeVisible();
    await expect(getVisibleText(page, 'Get ready for your first class')).toBeHidden();
  });

  await test.step('the last student signs in by phone', async () => {
    const app = await openApp(null);
    await getField(app, 'Phone number').fill(getRosterPhone(1999));
    await getButton(app, 'Send code').click();
    await getField(app, '6-digit code').waitFor();
    await getField(app, '6-digit code').fill(readLatestCode(server, '+919600012000'));
    await getButton(app, 'Continue').click();
    await app.getByRole('tab', { name: 'Batches' }).click();
    await expect(getButton(app, /Physics.*Evening batch.*Meera Iyer/)).toBeVisible();
  });
});

test('a student is found and moved with the keyboard alone', async ({ server, openAdminSite }) => {
  const { course, teacher } = await createBatchWithMembers(server);
  await teacher.api.post('/batches').send({ courseId: course.id, name: 'Morning batch' });
  const page = await openAdminSite(await createUser(server, 'admin'));
  const moveButton = getButton(page, 'Move Asha Verma from Physics, Evening batch');

  await activateByKeyboard(page, getLink(page, 'People'));
  await pressTabUntilFocused(page, getField(page, 'Search by name, phone or e-mail'));
  await page.keyboard.type('asha');
  await expect(getLink(page, 'Meera Iyer')).toBeHidden();
  await activateByKeyboard(page, getLink(page, 'Asha Verma'));
  await activateByKeyboard(page, moveButton);
  await page.keyboard.press('Escape');
  await expect(moveButton).toBeFocused();
  await page.keyboard.press('Enter');
  await activateByKeyboard(page, page.getByRole('radio', { name: 'Morning batch' }), 'Space');
  await expectNoSeriousAxeFindings(page);
  await page.keyboard.press('Escape');
  await activateByKeyboard(page, getButton(page, 'Keep editing'));
  await activateByKeyboard(page, getButton(page, 'Move student'));

  await expect(page.getByRole('row', { name: /Morning batch.*Current/ })).toBeVisible();
  await expect(page.getByRole('row', { name: /Evening batch.*Left/ })).toBeVisible();
});

test('an erased person leaves the exported list of people', async ({ server, openAdminSite }) => {
  await createUser(server, 'student', { name: 'Kabir Khan', deletionRequestedAt: new Date() });
  await createUser(server, 'student', { name: '=प्रिया' });
  const page = await openAdminSite(await createUser(server, 'admin'), 'deletion-requests');

  await getButton(page, 'Erase now: Kabir Khan').click();
  await submitDialog(page, 'Erase for good');
  await page.goto('people');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export CSV').click(),
  ]);

  const csv = await readFile(await download.path(), 'utf8');
  expect(csv).toMatch(/^\uFEFFName,.*\r\n'=प्रिया,/s);
  expect(csv).not.toContain('Kabir');
});

test('signing out clears every tab', async ({ server, openAdminSite }) => {
  const page = await openAdminSite(await createUser(server, 'admin'));
  const otherTab = await page.context().newPage();
  await otherTab.goto('people');
  await expect(otherTab.getByRole('table')).toBeVisible();

  await getButton(page, 'Sign out').click();

  await expect(getButton(otherTab, 'Sign in')).toBeVisible();
});

for (const viewport of [LAPTOP_VIEWPORT, PHONE_VIEWPORT]) {
  test(`every page fits ${viewport.width} px and has no serious axe finding`, async ({
    server,
    openAdminSite,
  }) => {
    const admin = await createUser(server, 'admin');
    const { batch, student, teacher } = await createBatchWithMembers(server);
    await createLinkedParent(server, student, { deletionRequestedAt: new Date() });
    await insertAttendance(server, batch, student, [true, false, false]);
    await insertScores(server, batch, student, [90, 40]);
    await server.runTask('refreshConcerns');
    await admin.api.put(`/users/${teacher.id}/suspension`);
    await admin.api.post('/announcements').send({ title: 'Holiday', body: 'Closed on Monday.' });
    const page = await openAdminSite(admin, '', { viewport });

    async function expectAccessiblePage() {
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
      await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
      await expectNoSeriousAxeFindings(page);
      expect(
        await page.evaluate(() => document.documentElement.scrollWidth),
        page.url(),
      ).toBeLessThanOrEqual(viewport.width);
    }

    const detailPaths = [`people/${student.id}`, `batches/${batch.id}`];
    const listPaths = [
      'people',
      'courses',
      'batches',
      'announcements',
      'deletion-requests',
      'audit-log',
    ];
    for (const path of ['', ...detailPaths, ...listPaths, 'settings', 'roster-import']) {
      await page.goto(path);
      await expectAccessiblePage();
    }
    const roster = {
      name: 'roster.csv',
      mimeType: 'text/csv',
      buffer: buildRosterCsv(2, 'Night batch'),
    };
    await page.getByLabel('Choose a file').setInputFiles(roster);
    await expect(getButton(page, 'Create this batch')).toBeVisible();
    await expectAccessiblePage();
  });
}

test('the fee reports fit a phone with text at 200%', async ({ server, openAdminSite }) => {
  const admin = await createUser(server, 'admin');
  const page = await openAdminSite(admin, 'fees/reports', { viewport: PHONE_VIEWPORT });
  await getField(page, 'From').waitFor();

  await page.evaluate(() => document.documentElement.style.setProperty('font-size', '200%'));

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(
    PHONE_VIEWPORT.width,
  );
});

test('the next page of a long list is shown from its top', async ({ server, openAdminSite }) => {
  const students = Array.from({ length: 60 }, () => ({ role: 'student', name: 'Asha Verma' }));
  await insertRows(server, 'users', students);
  const page = await openAdminSite(await createUser(server, 'admin'), 'people');

  await getButton(page, 'Next page').click();

  await expect(page.getByRole('columnheader', { name: 'Name' })).toBeInViewport();
});

test('adding a student again after a lost reply makes one account', async ({
  server,
  openAdminSite,
}) => {
  const admin = await createUser(server, 'admin');
  const page = await openAdminSite(admin, 'people');
  const dropReply = (route) => route.fetch().then(() => route.abort());
  await getButton(page, 'Add or invite').click();
  await getField(page, 'Name').fill('Kabir Khan');
  await page.route('**/users', dropReply, { times: 1 });
  await getButton(page, 'Add').click();
  await expect(page.getByText('Could not reach the server')).toBeVisible();

  await submitDialog(page, 'Add');

  expect((await admin.api.get('/users?role=student')).body.items).toHaveLength(1);
});
