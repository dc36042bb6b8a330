import { HOUR_MS } from '@frontbench/rules/dates';
import { createVideo, postVideo } from '../../server/test/classroom/recordingSupport.js';
import {
  createBatchWithMembers,
  createSession,
  signInUser,
} from '../../server/test/support/factories.js';
import { expectVideoToPlay, getPlayerVideo, getVideoProperty } from '../support/classroom.js';
import {
  expect,
  expectNoSeriousAxeFindings,
  getButton,
  getField,
  getVisibleText,
  test,
} from '../support/fixtures.js';

let student, path;

test.beforeEach(async ({ server }) => {
  const members = await createBatchWithMembers(server);
  const session = await createSession(server, members.batch);
  await postVideo(members.teacher, session, await createVideo(600)).expect(201);
  student = members.student;
  path = `sessions/${session.id}`;
});

const getSlider = (page) => page.getByRole('slider', { name: 'Position' });
const getShownSeconds = async (page) => Number(await getSlider(page).getAttribute('aria-valuenow'));
const getSavedSeconds = async () => (await student.api.get(`/${path}/position`)).body.seconds;

test('acceptance check 3: a recording left at 5:00 resumes at 5:00', async ({
  server,
  openApp,
}) => {
  const page = await openApp(student, path);
  await expect(getVisibleText(page, 'Recorded')).toBeVisible();
  await getButton(page, 'Watch recording').click();
  await expectVideoToPlay(page);
  await expect.poll(() => getShownSeconds(page)).toBeGreaterThan(2);
  await getButton(page, 'Pause').click();
  await expectNoSeriousAxeFindings(page);
  await getSlider(page).press('Home');
  for (let count = 0; count < 30; count++) await page.keyboard.press('ArrowRight');
  await expect(getVisibleText(page, '5:00')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, /^0:(?!00)\d\d of 10:00 watched$/)).toBeVisible();

  const otherDevice = await openApp(await signInUser(server, student), path);
  await getButton(otherDevice, 'Watch recording').click();

  const video = getPlayerVideo(otherDevice);
  await expect
    .poll(() => video.evaluate(({ played }) => played.length && played.start(0)))
    .toBe(300);
});

test('Listen only shares its position with the video', async ({ openApp }) => {
  await student.api.put(`/${path}/position`).send({ seconds: 200 });
  const page = await openApp(student, path);

  await getButton(page, 'Listen only').click();
  await expect.poll(() => getShownSeconds(page)).toBeGreaterThan(200);
  await getButton(page, 'Forward 10 seconds').click();
  await expect.poll(getSavedSeconds).toBeGreaterThan(210);

  await getField(page, 'Listen only').uncheck();
  await expect.poll(() => getVideoProperty(page, 'currentTime')).toBeGreaterThan(210);
});

test('the player replaces a link that has expired', async ({ server, openApp }) => {
  const page = await openApp(student, path);
  await getButton(page, 'Listen only').click();
  await getButton(page, 'Speed 1×').click();

  server.clock.advance(HOUR_MS);
  await getField(page, 'Listen only').uncheck();

  await expect(() => expectVideoToPlay(page)).toPass();
  expect(await getVideoProperty(page, 'playbackRate')).toBe(1.25);
});
