import {
  dragCrop,
  findDraggedEdges,
  FULL_CROP,
  rotateCrop,
} from '../../src/components/photos/cropGeometry';
import {
  clampTransform,
  IDENTITY_TRANSFORM,
  scaleTransform,
  toImagePoint,
} from '../../src/components/photos/zoomGeometry';

const imageSize = { width: 400, height: 200 };
const sizes = { stageSize: { width: 400, height: 600 }, imageSize };
const topLeftCrop = { left: 0, top: 0, right: 0.5, bottom: 0.25 };

test.each([
  [{ x: 410, y: 190 }, ['right', 'bottom']],
  [{ x: 200, y: -10 }, ['top']],
  [{ x: 200, y: 100 }, []],
])('a drag from %j moves the edges %j', (point, expectedEdges) => {
  expect(findDraggedEdges(FULL_CROP, point, imageSize)).toEqual(expectedEdges);
});

test('an edge cannot cross its opposite', () => {
  const { left, right } = dragCrop(topLeftCrop, ['left'], 2, 0);
  expect(left).toBeLessThan(right);
});

test('a moved crop stops at the image’s edge with its size intact', () => {
  expect(dragCrop(topLeftCrop, [], 2, 2)).toEqual({ left: 0.5, top: 0.75, right: 1, bottom: 1 });
});

test('a clockwise turn moves a top left crop to the top right', () => {
  expect(rotateCrop(topLeftCrop)).toEqual({ left: 0.75, top: 0, right: 1, bottom: 0.5 });
});

test('zooming keeps the same image point under the focus', () => {
  const focus = { x: 100, y: 250 };
  const transform = scaleTransform(IDENTITY_TRANSFORM, 4, focus, sizes);
  expect(toImagePoint(focus, transform, sizes)).toEqual(
    toImagePoint(focus, IDENTITY_TRANSFORM, sizes),
  );
});

test('panning stops at the image’s edge', () => {
  expect(clampTransform({ scale: 2, x: 900, y: 900 }, sizes)).toEqual({ scale: 2, x: 200, y: 0 });
});
