import { MINUTE_MS } from '@frontbench/rules/dates';
import { createLiveClass, fetchRoomAccess } from '../../server/test/media/liveClass.js';
import { signInUser } from '../../server/test/support/factories.js';
import { LAPTOP_VIEWPORT } from '../support/chromium.js';
import { expect, getButton, test } from '../support/fixtures.js';
import { expectMovingPicture, expectSilence, expectSound, getRoomFrame } from '../support/media.js';
import { attachUdpLink } from '../support/udpLink.js';

let teacher, student, session, path;

test.beforeEach(async ({ server }) => {
  const sessionOverrides = { isRecordingEnabled: false };
  ({ teacher, student, session, path } = await createLiveClass(server, sessionOverrides));
});

/** Opens the room page by itself, without the app and its socket. */
async function openRoomPage(openApp, user) {
  return openApp(null, (await fetchRoomAccess(user, session)).roomUrl);
}

async function expectStatus(page, text) {
  await expect((await getRoomFrame(page)).getByText(text)).toBeVisible();
}

async function expectPictureAndSound(page) {
  await expectMovingPicture(page);
  await expectSound(page, 'teacher');
}

function waitForQualityRequest(page, quality) {
  return page.waitForRequest(
    (request) => request.method() === 'PATCH' && request.postDataJSON().quality === quality,
  );
}

test('a muted student who keeps sending is not heard', async ({ openApp }) => {
  const studentPage = await openApp(student, 'about:blank');
  // This student's room page never receives the app's instruction to turn the microphone off.
  await studentPage.addInitScript(() => {
    const ignoreMute = (event) =>
      String(event.data).includes('"isOn":false') && event.stopImmediatePropagation();
    window.addEventListener('message', ignoreMute, { capture: true });
  });
  await studentPage.goto(path);
  await getButton(studentPage, 'Raise hand').click();
  const teacherPage = await openApp(teacher, path, { viewport: LAPTOP_VIEWPORT });
  await getButton(teacherPage, 'Allow').click();
  await expectSound(teacherPage, 'students');

  const retryPromise = studentPage.waitForResponse(/media\/speaker.*reconnect/);
  await getButton(teacherPage, 'Mute').click();

  expect((await retryPromise).status()).toBe(403);
  await expectSilence(teacherPage, 'students');
});

test.describe('sound and picture return', () => {
  let page, link;

  test.beforeEach(async ({ server, openApp }) => {
    await openRoomPage(openApp, teacher);
    // Lets the student's ticket expire before the class counts as abandoned by its teacher.
    server.clock.advance(-5 * MINUTE_MS);
    page = await openApp(student, 'about:blank');
    link = await attachUdpLink(page.context());
    await page.goto(path);
    await expectPictureAndSound(page);
  });

  const waitForNewConnection = () =>
    page.waitForResponse((response) => response.url().includes('media/viewer?') && response.ok());

  test('after a network change, when the first ticket has expired', async ({ server }) => {
    server.clock.advance(10 * MINUTE_MS);
    link.changeNetwork();
    await waitForNewConnection();
    await expectPictureAndSound(page);
  });

  test("after the carrier's NAT changes the student's address", async () => {
    await Promise.all([waitForNewConnection(), link.rebindNat()]);
    await expectPictureAndSound(page);
  });
});

test('a signed-out device loses the video', async ({ openApp }) => {
  await openRoomPage(openApp, teacher);
  const page = await openRoomPage(openApp, student);
  await expectPictureAndSound(page);

  const retryPromise = page.waitForResponse(/media\/viewer.*reconnect/);
  await student.api.post('/auth/signout');

  expect((await retryPromise).status()).toBe(401);
  await expectStatus(page, 'Restoring the video…');
  await expectSilence(page, 'teacher');
});

test('students carry on without rejoining when the teacher returns', async ({ openApp }) => {
  const teacherPage = await openRoomPage(openApp, teacher);
  const page = await openRoomPage(openApp, student);
  await expectMovingPicture(page);
  await page.route(/media\/viewer\?/, (route) => route.abort());

  await teacherPage.close();
  await expectStatus(page, 'Waiting for the teacher');
  await openRoomPage(openApp, teacher);

  await expectPictureAndSound(page);
});

test('a status keeps its icon when the page is offline', async ({ openApp }) => {
  const page = await openRoomPage(openApp, student);
  await expectStatus(page, 'Waiting for the teacher');
  await page.context().setOffline(true);

  await student.api.post('/auth/signout');

  await expectStatus(page, 'Restoring the video…');
  await expect(page.locator('#status use:visible')).toHaveCount(1);
});

test("the teacher's second device watches until it takes over", async ({ server, openApp }) => {
  const firstPage = await openApp(teacher, path);
  await expect(getButton(firstPage, 'Board')).toBeVisible();
  const secondPage = await openApp(await signInUser(server, teacher), path);

  await getButton(secondPage, 'Present').click();

  await expect(getButton(firstPage, 'Present')).toBeVisible();
  await expectMovingPicture(firstPage);
});

test('a link of 250 kbit/s steps down to the small picture and keeps the sound', async ({
  openApp,
}) => {
  const teacherPage = await openApp(null, 'about:blank');
  // Chromium's fake camera compresses to less than the link carries, so the teacher sends noise.
  await teacherPage.addInitScript(() => {
    const context = document.createElement('canvas').getContext('2d');
    const noise = new ImageData(128, 128);
    setInterval(() => {
      crypto.getRandomValues(noise.data);
      context.putImageData(noise, 0, 0);
    }, 40);
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) =>
      constraints.video ? context.canvas.captureStream() : getUserMedia(constraints);
  });
  await teacherPage.goto((await fetchRoomAccess(teacher, session)).roomUrl);
  const page = await openApp(student, 'about:blank');
  await attachUdpLink(page.context(), { kbitPerSecond: 250 });

  await Promise.all([waitForQualityRequest(page, 'small'), page.goto(path)]);

  await expectPictureAndSound(page);
});

test('the data saver turns the picture off and on again', async ({ openApp }) => {
  await openRoomPage(openApp, teacher);
  const page = await openApp(student, path);
  async function chooseQuality(name, quality) {
    await getButton(page, 'Data saver').click();
    const requestPromise = waitForQualityRequest(page, quality);
    await page.getByText(name).click();
    await requestPromise;
  }
  await expectMovingPicture(page);

  await chooseQuality('Sound only, least data', 'audio');
  await expectSound(page, 'teacher');
  await expectStatus(page, 'The picture is off to save data.');

  await chooseQuality('Best picture', 'full');
  await expectMovingPicture(page);
});
