// Measures what a room page decodes and plays. `page` is the app, or the room page by itself.
import { expect } from '@playwright/test';

const AUDIBLE_PEAK = 0.01;
// Chromium's fake microphone beeps at least once in this time.
const LISTENING_TIME_MS = 1500;

export async function getRoomFrame(page) {
  const findFrame = () => page.frames().find((frame) => frame.url().includes('/pages/room/#'));
  await expect.poll(() => Boolean(findFrame()), 'the room page is open').toBe(true);
  return findFrame();
}

/** Returns the luminance (0 to 255) of a video element's current frame, as 360 rows of 8. */
export function sampleVideo(videoLocator) {
  return videoLocator.evaluate((video) => {
    const [width, height] = [8, 360];
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.filter = 'grayscale(1)';
    context.drawImage(video, 0, 0, width, height);
    const { data } = context.getImageData(0, 0, width, height);
    return Array.from({ length: height }, (_row, y) =>
      Array.from({ length: width }, (_column, x) => data[4 * (y * width + x)]),
    );
  });
}

/** Samples the live picture, or returns null while a status message covers it. */
export async function samplePicture(page) {
  const frame = await getRoomFrame(page);
  if (await frame.locator('#status').isVisible()) return null;
  return sampleVideo(frame.locator('#picture'));
}

export async function expectMovingPicture(page) {
  const distinctPictures = new Set();
  async function countDistinctPictures() {
    const picture = await samplePicture(page);
    if (picture) distinctPictures.add(picture.join());
    return distinctPictures.size;
  }
  await expect
    .poll(countDistinctPictures, { message: 'the decoded picture changes', intervals: [200] })
    .toBeGreaterThanOrEqual(4);
}

/** Listens to the 'teacher' or the 'students', until a sound or the end of LISTENING_TIME_MS. */
async function detectSound(page, voice) {
  const frame = await getRoomFrame(page);
  const soundButton = frame.getByRole('button', { name: 'Tap for sound' });
  if (await soundButton.isVisible()) await soundButton.click();
  return frame.evaluate(
    async ([selector, threshold, durationMs]) => {
      const context = new AudioContext();
      const analyser = new AnalyserNode(context, { fftSize: 32768 });
      for (const audio of document.querySelectorAll(selector)) {
        if (!audio.paused) context.createMediaStreamSource(audio.srcObject).connect(analyser);
      }
      const samples = new Float32Array(analyser.fftSize);
      let isAudible = false;
      while (!isAudible && context.currentTime * 1000 < durationMs) {
        await new Promise((resolve) => setTimeout(resolve, 100));
        analyser.getFloatTimeDomainData(samples);
        isAudible = samples.some((sample) => Math.abs(sample) > threshold);
      }
      await context.close();
      return isAudible;
    },
    [`audio[data-voice="${voice}"]`, AUDIBLE_PEAK, LISTENING_TIME_MS],
  );
}

export async function expectSound(page, voice) {
  await expect.poll(() => detectSound(page, voice), `sound from the ${voice}`).toBe(true);
}

export async function expectSilence(page, voice) {
  await expect.poll(() => detectSound(page, voice), `no sound from the ${voice}`).toBe(false);
}

/** Sends `message` as the app would, to a room page that is open by itself. */
export function postToRoom(page, message) {
  return page.evaluate((json) => window.postMessage(json), JSON.stringify(message));
}
