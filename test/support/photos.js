import { getButton } from './fixtures.js';

/** Presses `buttonName` and answers its file chooser with paths or `{ name, mimeType, buffer }`s. */
export async function chooseFiles(page, buttonName, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
  ]);
  await chooser.setFiles(files);
}

async function toPagePoints(locator, fractionPoints) {
  await locator.waitFor();
  // Also waits until the box has stopped changing.
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  return fractionPoints.map(([x, y]) => ({ x: box.x + x * box.width, y: box.y + y * box.height }));
}

/** `start` and `end` are `[x, y]`, as fractions of the box of `locator`. */
export async function dragWithMouse(locator, start, end) {
  const [startPoint, endPoint] = await toPagePoints(locator, [start, end]);
  const { mouse } = locator.page();
  await mouse.move(startPoint.x, startPoint.y);
  await mouse.down();
  await mouse.move(endPoint.x, endPoint.y, { steps: 8 });
  await mouse.up();
}

/** Like dragWithMouse, with one finger for each of `starts` and `ends`. */
export async function dragWithFingers(locator, starts, ends) {
  const startPoints = await toPagePoints(locator, starts);
  const endPoints = await toPagePoints(locator, ends);
  const session = await locator.page().context().newCDPSession(locator.page());
  const stepCount = 8;
  for (let step = 0; step <= stepCount; step++) {
    const touchPoints = startPoints.map(({ x, y }, id) => ({
      id,
      x: x + ((endPoints[id].x - x) * step) / stepCount,
      y: y + ((endPoints[id].y - y) * step) / stepCount,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
