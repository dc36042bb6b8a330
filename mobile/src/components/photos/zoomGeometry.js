import { clamp } from 'es-toolkit/math';

const MAX_SCALE = 6;
/** Scales the image about the centre of its stage, then translates it by `x` and `y`. */
export const IDENTITY_TRANSFORM = { scale: 1, x: 0, y: 0 };

/** The largest size with `aspectRatio` that fits in `bounds`. */
export function fitSize(aspectRatio, bounds) {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Keeps the image's edges from moving inside the stage's. */
export function clampTransform({ scale, x, y }, { stageSize, imageSize }) {
  const maxX = Math.max(0, (imageSize.width * scale - stageSize.width) / 2);
  const maxY = Math.max(0, (imageSize.height * scale - stageSize.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Multiplies the scale by `factor`, keeping the pixel under the stage point `focus` fixed. */
export function scaleTransform(transform, factor, focus, { stageSize }) {
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  const focusX = focus.x - stageSize.width / 2;
  const focusY = focus.y - stageSize.height / 2;
  return {
    scale,
    x: focusX - (focusX - transform.x) * ratio,
    y: focusY - (focusY - transform.y) * ratio,
  };
}

/** Converts a stage point to `[x, y]`, as fractions of the image's width and height. */
export function toImagePoint(point, { scale, x, y }, { stageSize, imageSize }) {
  return [
    clamp(0.5 + (point.x - stageSize.width / 2 - x) / (imageSize.width * scale), 0, 1),
    clamp(0.5 + (point.y - stageSize.height / 2 - y) / (imageSize.height * scale), 0, 1),
  ];
}
