import { RECONNECT_TIMEOUT_MS } from '@frontbench/rules/classroom';
import { createLiveClass } from '../../server/test/media/liveClass.js';
import {
  createBatchWithMembers,
  createSession,
  createStudentInBatch,
} from '../../server/test/support/factories.js';
import { LAPTOP_VIEWPORT } from '../support/chromium.js';
import {
  endClass,
  expectVideoToPlay,
  getVideoProperty,
  seekToFraction,
} from '../support/classroom.js';
import {
  expect,
  expectNoSeriousAxeFindings,
  getButton,
  getField,
  getVisibleText,
  test,
} from '../support/fixtures.js';
import { expectMovingPicture, expectSilence, expectSound } from '../support/media.js';

test('acceptance check 2: a raised hand is heard after Allow, and the class is recorded', async ({
  server,
  openApp,
}) => {
  const { batch, teacher, student } = await createBatchWithMembers(server);
  const classmate = await createStudentInBatch(server, batch, { name: 'Kabir Khan' });
  const path = `sessions/${(await createSession(server, batch)).id}`;
  const teacherPage = await openApp(teacher, path, { viewport: LAPTOP_VIEWPORT });
  const studentPage = await openApp(student, path);
  const classmatePage = await openApp(classmate, path);

  await getButton(teacherPage, 'Start class').click();
  await expect(getVisibleText(teacherPage, 'Check your camera and microphone')).toBeVisible();
  await getButton(teacherPage, 'Start class').click();
  for (const page of [studentPage, classmatePage]) {
    await getButton(page, 'Join class').click();
    await expectMovingPicture(page);
    await expectSound(page, 'teacher');
  }
  await expect(teacherPage.getByLabel('2 students attending')).toBeVisible();

  await getButton(studentPage, 'Raise hand').click();
  await expect(getVisibleText(teacherPage, 'Asha Verma')).toBeVisible();
  await expect(getVisibleText(studentPage, 'Your hand is up. You are 1st in line.')).toBeVisible();
  const listenerPages = [teacherPage, classmatePage];
  await Promise.all(listenerPages.map((page) => expectSilence(page, 'students')));

  await getButton(teacherPage, 'Allow').click();
  await expect(
    getVisibleText(studentPage, 'Your microphone is on. Ask your question.'),
  ).toBeVisible();
  await Promise.all(listenerPages.map((page) => expectSound(page, 'students')));

  await endClass(teacherPage);
  await getButton(studentPage, 'Watch recording').click();
  await expectVideoToPlay(studentPage);
  await getButton(studentPage, 'Pause').click();
  const duration = await getVideoProperty(studentPage, 'duration');
  await seekToFraction(studentPage, 0.75);
  await expect
    .poll(() => getVideoProperty(studentPage, 'currentTime'))
    .toBeGreaterThan(duration / 2);
  await expect.poll(() => getVideoProperty(studentPage, 'seeking')).toBe(false);
});

test('a class chats and answers a poll with live results', async ({ server, openApp }) => {
  const { teacher, student, path } = await createLiveClass(server, { isRecordingEnabled: false });
  const teacherPage = await openApp(teacher, path);
  const studentPage = await openApp(student, path);

  await getField(studentPage, 'Message the class').fill('Can we have a quiz?');
  await getButton(studentPage, 'Send').click();
  await expect(getVisibleText(teacherPage, 'Can we have a quiz?')).toBeVisible();

  await getButton(teacherPage, 'Poll').click();
  await getField(teacherPage, 'Question (optional)').fill('Which reaches the bottom first?');
  await getButton(teacherPage, 'Start poll').click();
  await studentPage.getByRole('radio', { name: 'B', exact: true }).click();
  await expect(teacherPage.getByRole('radio', { name: 'B, 100%' })).toBeVisible();
  await expectNoSeriousAxeFindings(studentPage);
  await expectNoSeriousAxeFindings(teacherPage);

  await getButton(teacherPage, 'Close poll').click();
  await expect(getVisibleText(studentPage, '1 answer · Closed')).toBeVisible();
});

test.describe('when the connection drops', () => {
  let page;

  test.beforeEach(async ({ server, openApp }) => {
    const { student, path } = await createLiveClass(server);
    page = await openApp(student, path);
    await getButton(page, 'Raise hand').click();
    await expect(getButton(page, 'Lower hand')).toBeVisible();
    await page.clock.install();
    await page.context().setOffline(true);
    await expect(getVisibleText(page, 'Reconnecting…')).toBeVisible();
  });

  test('the student carries on if it returns in time', async () => {
    await page.context().setOffline(false);

    await expect(getButton(page, 'Lower hand')).toBeEnabled();
    await expect(getVisibleText(page, 'Reconnecting…')).toBeHidden();
  });

  test('the student has left after 30 s, and can rejoin', async () => {
    await page.clock.fastForward(RECONNECT_TIMEOUT_MS);
    await expect(getVisibleText(page, 'Left the class')).toBeVisible();

    await page.context().setOffline(false);
    await getButton(page, 'Rejoin').click();

    await expect(getButton(page, 'Raise hand')).toBeEnabled();
  });
});
