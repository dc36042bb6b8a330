import { round } from 'es-toolkit/math';

const IDENTITY = { scaleX: 1, scaleY: 1, x: 0, y: 0 };
// MathJax sets this width for table rules in a style sheet instead of an attribute.
const TABLE_RULE_WIDTH = 70;
const ROW_NODE_TYPES = ['math', 'mrow', 'mstyle', 'TeXAtom'];
const BREAKABLE_OPERATORS = '=+−×<>≤≥≈→⇒⟶';
const UNSUPPORTED_MESSAGE = 'This notation is not supported';

const parseNumbers = (text) => text.split(/[\s,]+/).map(Number);

function translateFrame(frame, x, y) {
  return { ...frame, x: frame.x + frame.scaleX * x, y: frame.y + frame.scaleY * y };
}

function applyTransform(parentFrame, transform = '') {
  let frame = parentFrame;
  for (const [, operation, argumentText] of transform.matchAll(/(\w+)\(([^)]*)\)/g)) {
    const [x, y] = parseNumbers(argumentText);
    if (operation === 'translate') frame = translateFrame(frame, x, y ?? 0);
    else if (operation === 'scale') {
      frame = { ...frame, scaleX: frame.scaleX * x, scaleY: frame.scaleY * (y ?? x) };
    } else throw new Error(UNSUPPORTED_MESSAGE);
  }
  return frame;
}

/** MathJax crops the stretched middle of an arrow or a bracket with a nested, unscaled <svg>. */
function enterViewport(frame, { x = 0, y = 0, viewBox }) {
  if (!viewBox) throw new Error(UNSUPPORTED_MESSAGE);
  const [minX, minY, width, height] = parseNumbers(viewBox);
  // The y axis points up inside a formula, so the top edge is at y + height.
  const topLeft = translateFrame(frame, Number(x), Number(y) + height);
  const clip = [topLeft.x, topLeft.y, width * frame.scaleX, height * -frame.scaleY];
  return { ...translateFrame(frame, x - minX, y - minY), clip: clip.map(Math.round) };
}

function describeShape({ kind, attributes, children }) {
  const strokeWidth = Number(attributes['stroke-width'] ?? TABLE_RULE_WIDTH);
  switch (kind) {
    case 'path':
      return { outline: attributes.d };
    case 'rect': {
      const { x = 0, y = 0, width, height, fill } = attributes;
      const outline = `M${x} ${y}h${width}v${height}h${-width}Z`;
      return fill === 'none' || attributes['data-frame'] ? { outline, strokeWidth } : { outline };
    }
    case 'line': {
      const { x1, y1, x2, y2 } = attributes;
      return { outline: `M${x1} ${y1}L${x2} ${y2}`, strokeWidth };
    }
    case 'text':
      return { text: children[0].value };
    default:
      throw new Error(UNSUPPORTED_MESSAGE);
  }
}

/** The operators of the outermost row, before which a formula may continue on the next line. */
function findBreakableOperators({ attributes, children }) {
  if (children.length === 1 && children[0].kind === 'g') return findBreakableOperators(children[0]);
  if (!ROW_NODE_TYPES.includes(attributes['data-mml-node'])) return [];
  const getCharacter = (glyph) => String.fromCodePoint(`0x${glyph.attributes['data-c'] ?? 0}`);
  return children
    .filter((child, index) => index > 0 && child.attributes['data-mml-node'] === 'mo')
    .flatMap((operator) => operator.children.slice(0, 1))
    .filter((glyph) => BREAKABLE_OPERATORS.includes(getCharacter(glyph)));
}

function collectParts(parent, parentFrame, parts) {
  let previousKind;
  for (const node of parent.children) {
    const frame = applyTransform(parentFrame, node.attributes.transform);
    if (node.kind === 'g') collectParts(node, frame, parts);
    else if (node.kind === 'svg') collectParts(node, enterViewport(frame, node.attributes), parts);
    // MathJax emits one <text> per character outside its fonts, which breaks Indic shaping.
    else if (node.kind === 'text' && previousKind === 'text') {
      parts.at(-1).text += describeShape(node).text;
    } else {
      const { scaleX, scaleY, x, y, clip } = frame;
      const matrix = [round(scaleX, 3), 0, 0, round(scaleY, 3), round(x), round(y)].join(' ');
      parts.push({ ...describeShape(node), matrix, clip, node, x: round(x) });
    }
    previousKind = node.kind;
  }
  return parts;
}

/**
 * Converts MathJax's <svg> node to `{ width, ascent, depth, parts }`, in thousandths of an em from
 * the start of the baseline. A part has an `outline` or a `text`, a `matrix`, and optionally a
 * `strokeWidth`, a `clip` rectangle and `breakX`, the position of a line break that may precede it.
 * The app draws parts directly and never parses markup.
 */
export function flattenSvg(svgNode) {
  if (!svgNode.attributes.viewBox) throw new Error(UNSUPPORTED_MESSAGE);
  const [, minY, width, height] = parseNumbers(svgNode.attributes.viewBox).map(Math.round);
  const operators = findBreakableOperators(svgNode);
  const parts = collectParts(svgNode, IDENTITY, [])
    .filter((part) => part.outline || part.text)
    .map(({ node, x, ...part }) => (operators.includes(node) ? { ...part, breakX: x } : part));
  return { width, ascent: -minY, depth: height + minY, parts };
}
