import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import {
  findFormulae,
  MAX_FORMULA_LENGTH,
  MAX_FORMULAE_PER_PAPER,
} from '@frontbench/rules/formulae';
import { uniqBy } from 'es-toolkit/array';
import { LRUCache } from 'lru-cache';
import { ValidationError } from '../../errors.js';
import { typesetFormula } from './typeset.js';

// In thousandths of an em.
const MAX_DRAWING_SIZE = 100_000;
// About 1.4 MB of JSON. Android cannot read a stored attempt above 2 MB.
const MAX_PARTS_PER_SET = 30_000;
const MAX_CACHED_PARTS = 50_000;

function drawFormula(formula) {
  if (formula.tex.length > MAX_FORMULA_LENGTH) {
    throw new Error(`It is longer than ${MAX_FORMULA_LENGTH} characters`);
  }
  const drawing = typesetFormula(formula);
  if (drawing.parts.length === 0 || drawing.width <= 0) throw new Error('It is empty');
  if (Math.max(drawing.width, drawing.ascent + drawing.depth) > MAX_DRAWING_SIZE) {
    throw new Error('It is too large');
  }
  return drawing;
}

// An editor previews and saves the same formulae many times.
const drawingCache = new LRUCache({
  maxSize: MAX_CACHED_PARTS,
  sizeCalculation: (drawing) => drawing.parts.length,
  memoMethod: (_source, _staleDrawing, { context }) => drawFormula(context),
});

/**
 * Draws every formula in `texts`. `formulae` is `{ outlines, drawings }`, or null if there is none:
 * `drawings` is keyed by the formula's source, and its parts index into the shared `outlines`.
 * `problems` maps the source of each invalid formula, which is shown as text, to a message.
 */
export async function renderFormulae(texts) {
  const segments = uniqBy(texts.flatMap(findFormulae), (segment) => segment.source);
  if (segments.length > MAX_FORMULAE_PER_PAPER) {
    throw new ValidationError(`Use at most ${MAX_FORMULAE_PER_PAPER} different formulae.`);
  }

  const outlineIndexes = new Map();
  function indexOutline(part) {
    if (!part.outline) return part;
    if (!outlineIndexes.has(part.outline)) outlineIndexes.set(part.outline, outlineIndexes.size);
    return { ...part, outline: outlineIndexes.get(part.outline) };
  }

  const drawings = {};
  const problems = {};
  let partCount = 0;
  for (const segment of segments) {
    try {
      const drawing = drawingCache.memo(segment.source, { context: segment });
      partCount += drawing.parts.length;
      drawings[segment.source] = { ...drawing, parts: drawing.parts.map(indexOutline) };
    } catch (error) {
      problems[segment.source] = `The formula ${segment.source} cannot be drawn. ${error.message}.`;
    }
    if (partCount > MAX_PARTS_PER_SET) {
      throw new ValidationError(
        `Use at most ${MAX_PARTS_PER_SET} symbols in all formulae together.`,
      );
    }
    // Typesetting is synchronous, and a long paper must not delay other requests.
    await yieldToEventLoop();
  }

  const hasDrawings = Object.keys(drawings).length > 0;
  const formulae = hasDrawings ? { outlines: [...outlineIndexes.keys()], drawings } : null;
  return { formulae, problems };
}

/** Explanations get a separate set, because they are withheld until the key is released. */
export async function renderPaperFormulae(questions) {
  const paper = await renderFormulae(questions.flatMap(({ text, options }) => [text, ...options]));
  const explanations = await renderFormulae(questions.map(({ explanation }) => explanation ?? ''));
  return { formulae: paper.formulae, explanationFormulae: explanations.formulae };
}
