import { addMilliseconds, DAY_MS } from '@frontbench/rules/dates';
import {
  createBatchWithMembers,
  createSession,
  createUser,
} from '../../server/test/support/factories.js';
import {
  expect,
  expectNoSeriousAxeFindings,
  getButton,
  getField,
  getVisibleText,
  test,
} from '../support/fixtures.js';

test('acceptance check 1: a new student joins a batch from Home', async ({ server, openApp }) => {
  const { batch } = await createBatchWithMembers(server);
  const page = await openApp(await createUser(server, 'student'));
  await expect(getVisibleText(page, 'Join a batch')).toBeVisible();

  await getField(page, 'Batch code').fill('000000');
  await getButton(page, 'Join').click();
  await expect(getVisibleText(page, 'Code not found')).toBeVisible();

  await getField(page, 'Batch code').fill(batch.joinCode);
  await getButton(page, 'Join').click();
  await expect(getButton(page, /Physics.*Evening batch/)).toBeVisible();
  await expectNoSeriousAxeFindings(page);
});

test("a teacher's announcement alerts a student, who opens it", async ({ server, openApp }) => {
  const { batch, teacher, student } = await createBatchWithMembers(server);
  const studentPage = await openApp(student, 'notifications');
  await expect(getVisibleText(studentPage, 'Nothing new')).toBeVisible();
  const teacherPage = await openApp(teacher, `batches/${batch.id}?section=announcements`);

  await getButton(teacherPage, 'New announcement').click();
  await getField(teacherPage, 'Title').fill('Exam on Monday');
  await getField(teacherPage, 'Message').fill('Bring a <b>pencil</b>.');
  await getButton(teacherPage, 'Send').click();
  await studentPage.getByRole('alert').filter({ hasText: 'Exam on Monday' }).click();

  await expect(studentPage).toHaveURL(/announcements\//);
  await expect(getVisibleText(studentPage, 'Bring a <b>pencil</b>.')).toBeVisible();
});

test('opening an announcement from Home clears it from the bell', async ({ server, openApp }) => {
  const { batch, teacher, student } = await createBatchWithMembers(server);
  const announcement = { batchId: batch.id, title: 'Exam on Monday', body: 'Bring a pencil.' };
  await teacher.api.post('/announcements').send(announcement);
  await expect
    .poll(async () => (await student.api.get('/notifications')).body.items)
    .toHaveLength(1);
  const page = await openApp(student);
  await expect(getButton(page, 'Notifications, 1 unread')).toBeVisible();

  await getButton(page, /Exam on Monday/).click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test('offline, Home opens from the cache with network actions disabled', async ({
  server,
  openApp,
}) => {
  const { batch, student } = await createBatchWithMembers(server);
  await createSession(server, batch, { status: 'live', startedAt: new Date() });
  await createSession(server, batch, {
    title: 'Optics',
    startAt: addMilliseconds(new Date(), DAY_MS),
  });
  const page = await openApp(student, 'home', { serviceWorkers: 'allow' });
  await page.waitForFunction(
    () =>
      navigator.serviceWorker.controller &&
      Object.values(localStorage).some((value) => value.includes('Optics')),
  );

  await page.context().setOffline(true);
  await page.reload();

  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await expect(getVisibleText(page, 'Optics')).toBeVisible();
  await expect(getButton(page, 'Join class')).toBeDisabled();
});
