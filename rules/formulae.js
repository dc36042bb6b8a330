export const MAX_FORMULA_LENGTH = 1000;
export const MAX_FORMULAE_PER_PAPER = 3000;

// Follows Pandoc's rule, which keeps prices as text: the TeX has no outer spaces, and no digit
// follows the closing dollar sign. Spaces on both sides are accepted around unmistakable TeX.
const TOKEN_PATTERN = new RegExp(
  [
    /\\\$/,
    /\$\$((?:\\.|[^$\\])+)\$\$/,
    /\$(?!\s)((?:\\.|[^$\\\n])*(?:\\.|[^$\\\s]))\$(?!\d)/,
    /\$ (?=[^$\n]*[\\^_])([^$\n]+) \$(?!\d)/,
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'g',
);

/**
 * Splits `text` into `{ text }` segments and `{ source, tex, isBlock }` formula segments.
 * `$…$` is an inline formula, `$$…$$` is a block, and `\$` is a literal dollar sign.
 */
export function splitFormulae(text) {
  const segments = [];
  let plainText = '';
  let offset = 0;
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const [source, blockTex, inlineTex, paddedTex] = match;
    const tex = blockTex ?? inlineTex ?? paddedTex;
    plainText += text.slice(offset, match.index);
    offset = match.index + source.length;
    if (tex === undefined) {
      plainText += '$';
      continue;
    }
    if (plainText) segments.push({ text: plainText });
    segments.push({ source, tex, isBlock: blockTex !== undefined });
    plainText = '';
  }
  plainText += text.slice(offset);
  return plainText ? [...segments, { text: plainText }] : segments;
}

export function findFormulae(text) {
  return splitFormulae(text).filter((segment) => segment.source);
}
