import { z } from 'zod';
import { fileUrlField } from './files.js';
import { colors } from './palette.js';

export const PEN_COLORS = { red: colors.danger, green: colors.boardLight, yellow: colors.gold };
const MAX_DRAWING_POINTS = 20_000;
const PEN_WIDTH_RATIO = 0.004;

const fractionField = z.number().min(0).max(1);

/** A point is `[x, y]`, as fractions of the image's width and height. */
const strokeSchema = z.object({
  color: z.enum(Object.keys(PEN_COLORS)),
  points: z.array(z.tuple([fractionField, fractionField])).min(1),
});

export const strokesField = z
  .array(strokeSchema)
  .refine(
    (strokes) => strokes.flatMap((stroke) => stroke.points).length <= MAX_DRAWING_POINTS,
    'This drawing has too many lines. Undo some and try again.',
  );

export const drawingSchema = z.object({ fileUrl: fileUrlField, strokes: strokesField });

/** SVG path attributes for `stroke` on an image of the given size, for the app and the server. */
export function buildStrokePath({ color, points }, { width, height }) {
  const coordinates = points.map(
    ([x, y]) => `${(x * width).toFixed(1)} ${(y * height).toFixed(1)}`,
  );
  return {
    // The first point repeats as a line segment, so that a single point renders as a dot.
    d: `M${coordinates[0]}L${coordinates.join('L')}`,
    stroke: PEN_COLORS[color],
    strokeWidth: PEN_WIDTH_RATIO * Math.max(width, height),
  };
}
