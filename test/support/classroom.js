import { createBatchWithMembers } from '../../server/test/support/factories.js';
import { createLiveSession } from '../../server/test/classroom/support.js';
import { expect, getButton } from './fixtures.js';

/** A batch with a live session, and the app's address of that class as `path`. */
export async function createLiveClass(server, sessionOverrides) {
  const members = await createBatchWithMembers(server);
  const session = await createLiveSession(server, members.batch, sessionOverrides);
  return { ...members, session, path: `sessions/${session.id}/live` };
}

export async function endClass(teacherPage) {
  await getButton(teacherPage, 'End class').click();
  await getButton(teacherPage, 'End for everyone').click();
}

export function getPlayerVideo(page) {
  return page.frameLocator('iframe[title="Class recording"]').locator('video');
}

export function getVideoProperty(page, name) {
  return getPlayerVideo(page).evaluate((video, propertyName) => video[propertyName], name);
}

export async function expectVideoToPlay(page) {
  const countFrames = () =>
    getPlayerVideo(page).evaluate((video) => video.getVideoPlaybackQuality().totalVideoFrames);
  const initialFrameCount = await countFrames();
  await expect.poll(countFrames, 'frames are decoded').toBeGreaterThan(initialFrameCount);
}

export async function seekToFraction(page, fraction) {
  const slider = page.getByRole('slider', { name: 'Position' });
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width * fraction, y: height / 2 } });
}
