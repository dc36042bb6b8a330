import { createLiveClass } from '../../server/test/media/liveClass.js';
import { createBatchWithMembers, createSession } from '../../server/test/support/factories.js';
import { createPdf, uploadFile } from '../../server/test/support/files.js';
import { LAPTOP_VIEWPORT } from '../support/chromium.js';
import { endClass, expectVideoToPlay, getPlayerVideo } from '../support/classroom.js';
import { expect, expectNoSeriousAxeFindings, getButton, test } from '../support/fixtures.js';
import { expectSound, getRoomFrame, samplePicture, sampleVideo } from '../support/media.js';

/** Names what a sampled picture shows, given that the only stroke crosses its centre. */
function describePicture(rows) {
  if (!rows) return 'nothing';
  const background = rows.at(-10)[0];
  const centreColumn = rows.slice(170, 190).map((row) => row[4]);
  const hasInk = centreColumn.some((luminance) => Math.abs(luminance - background) > 40);
  if (background > 50 && background < 230) return 'camera';
  return `${background <= 50 ? 'board' : 'paper'}${hasInk ? ' with ink' : ''}`;
}

async function expectPicture(page, description) {
  await expect
    .poll(async () => describePicture(await samplePicture(page)), { intervals: [200] })
    .toBe(description);
}

async function dragAcrossCentre(page) {
  const { x, y, width, height } = await (await getRoomFrame(page)).locator('canvas').boundingBox();
  await page.mouse.move(x + width / 4, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + (3 * width) / 4, y + height / 2, { steps: 4 });
  await page.mouse.up();
}

test.describe('in a live class', () => {
  let batch, teacher, teacherPage, studentPage;

  const pressTool = async (name) => getButton(await getRoomFrame(teacherPage), name).click();

  async function joinClass(server, openApp, sessionOverrides) {
    const { student, path, ...members } = await createLiveClass(server, sessionOverrides);
    ({ batch, teacher } = members);
    [teacherPage, studentPage] = await Promise.all([
      openApp(teacher, path, { viewport: LAPTOP_VIEWPORT }),
      openApp(student, path),
    ]);
    await expectPicture(studentPage, 'camera');
  }

  async function openPdfOnBoard() {
    const fileUrl = await uploadFile(teacher, await createPdf(), 'torque.pdf');
    const material = { title: 'Torque notes', type: 'pdf', fileUrl };
    await teacher.api.post(`/batches/${batch.id}/materials`).send(material).expect(201);

    await getButton(teacherPage, 'PDF').click();
    await teacherPage.getByRole('button', { name: 'Torque notes' }).click();
    await expectPicture(studentPage, 'paper');
  }

  test("students see the board's pen, eraser and pages, also after a reload", async ({
    server,
    openApp,
  }) => {
    await joinClass(server, openApp, { isRecordingEnabled: false });
    await getButton(teacherPage, 'Board').click();
    await expectPicture(studentPage, 'board');
    await dragAcrossCentre(teacherPage);
    await expectPicture(studentPage, 'board with ink');
    await expectNoSeriousAxeFindings(teacherPage);

    await pressTool('Next page');
    await expectPicture(studentPage, 'board');
    await teacherPage.reload();
    await pressTool('Previous page');
    await expectPicture(studentPage, 'board with ink');

    await pressTool('Eraser');
    await dragAcrossCentre(teacherPage);
    await expectPicture(studentPage, 'board');
    await pressTool('Undo');
    await expectPicture(studentPage, 'board with ink');
  });

  test("writing over a PDF of the batch's material reaches students and the recording", async ({
    server,
    openApp,
  }) => {
    await joinClass(server, openApp, { isRecordingEnabled: true });
    await openPdfOnBoard();
    await dragAcrossCentre(teacherPage);
    await expectPicture(studentPage, 'paper with ink');

    await endClass(teacherPage);
    await getButton(studentPage, 'Watch recording').click();
    await expectVideoToPlay(studentPage);
    const recording = getPlayerVideo(studentPage);
    await recording.evaluate((video) => (video.currentTime = video.duration));
    await expect
      .poll(async () => describePicture(await sampleVideo(recording)))
      .toBe('paper with ink');
    await expect(recording).toHaveJSProperty('videoHeight', 414);
  });

  test("the board's PDF returns after the teacher reloads", async ({ server, openApp }) => {
    await joinClass(server, openApp, { isRecordingEnabled: false });
    await openPdfOnBoard();

    await teacherPage.reload();
    await expect((await getRoomFrame(teacherPage)).locator('output')).toHaveText(/^1 \/ \d+$/);
    await dragAcrossCentre(teacherPage);

    await expectPicture(studentPage, 'paper with ink');
  });

  test('students see a shared screen', async ({ server, openApp }) => {
    await joinClass(server, openApp, { isRecordingEnabled: false });
    const picture = (await getRoomFrame(studentPage)).locator('#picture');
    await getButton(teacherPage, 'Screen').click();
    await expect.poll(() => picture.evaluate((video) => video.videoHeight)).toBeGreaterThan(360);
  });
});

test('a teacher whose camera is blocked is told why, and teaches on the board', async ({
  server,
  openApp,
}) => {
  const { batch, teacher, student } = await createBatchWithMembers(server);
  const session = await createSession(server, batch, { isRecordingEnabled: false });
  const path = `sessions/${session.id}/live`;
  const teacherPage = await openApp(teacher, 'about:blank');
  await teacherPage.addInitScript(() => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      if (constraints.video) throw new DOMException('Permission denied', 'NotAllowedError');
      return getUserMedia(constraints);
    };
  });
  await teacherPage.goto(path);
  await expect(teacherPage.frameLocator('iframe').getByRole('alert')).toContainText(
    'The camera is blocked.',
  );

  await getButton(teacherPage, 'Start class').click();
  await expect(getButton(teacherPage, 'Board')).toBeVisible();

  const studentPage = await openApp(student, path);
  await expectPicture(studentPage, 'board');
  await expectSound(studentPage, 'teacher');
});
