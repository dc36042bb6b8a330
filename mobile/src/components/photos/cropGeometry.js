import { clamp } from 'es-toolkit/math';

/** A crop's edges are fractions of the rotated image's width and height. */
export const FULL_CROP = { left: 0, top: 0, right: 1, bottom: 1 };
const MIN_CROP_FRACTION = 0.08;
const EDGE_HIT_SLOP = 28;

export function rotateSize({ width, height }, quarterTurns) {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** The same region after the image turns 90 degrees clockwise. */
export function rotateCrop({ left, top, right, bottom }) {
  return { left: 1 - bottom, top: left, right: 1 - top, bottom: right };
}

export function toPixelRectangle(crop, { width, height }) {
  const originX = Math.round(crop.left * width);
  const originY = Math.round(crop.top * height);
  return {
    originX,
    originY,
    width: Math.round(crop.right * width) - originX,
    height: Math.round(crop.bottom * height) - originY,
  };
}

/** The edges under `point`, in pixels of `imageSize`. With none, a drag moves the whole crop. */
export function findDraggedEdges(crop, point, imageSize) {
  const distances = {
    left: Math.abs(point.x - crop.left * imageSize.width),
    right: Math.abs(point.x - crop.right * imageSize.width),
    top: Math.abs(point.y - crop.top * imageSize.height),
    bottom: Math.abs(point.y - crop.bottom * imageSize.height),
  };
  const nearestEdges = [
    distances.left < distances.right ? 'left' : 'right',
    distances.top < distances.bottom ? 'top' : 'bottom',
  ];
  return nearestEdges.filter((edge) => distances[edge] <= EDGE_HIT_SLOP);
}

/** Moves `edges` by the fractions `deltaX` and `deltaY`, keeping the crop inside the image. */
export function dragCrop(crop, edges, deltaX, deltaY) {
  const { left, top, right, bottom } = crop;
  if (edges.length === 0) {
    const x = clamp(deltaX, -left, 1 - right);
    const y = clamp(deltaY, -top, 1 - bottom);
    return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
  }
  const movedEdges = {
    left: clamp(left + deltaX, 0, right - MIN_CROP_FRACTION),
    top: clamp(top + deltaY, 0, bottom - MIN_CROP_FRACTION),
    right: clamp(right + deltaX, left + MIN_CROP_FRACTION, 1),
    bottom: clamp(bottom + deltaY, top + MIN_CROP_FRACTION, 1),
  };
  return { ...crop, ...Object.fromEntries(edges.map((edge) => [edge, movedEdges[edge]])) };
}
