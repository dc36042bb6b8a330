import { expect, getButton } from './fixtures.js';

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
