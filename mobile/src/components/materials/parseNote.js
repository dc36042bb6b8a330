import { Lexer } from 'marked';
import styles from '../../styles/materials/noteStyles';
import { resolveSegments } from '../questions/FormulaText';

// Each formula is replaced by its index between private-use characters before parsing, because
// Markdown would read TeX's _, * and \\ as formatting.
const PLACEHOLDER_PATTERN = /\uE000(\d+)\uE001/;
// Likewise the asterisks of 2*3*4, which Markdown would show as 234.
const PRODUCT_PATTERN = /([\w)])\*(?=[\w(])/g;
const LINK_PATTERN = /^https?:\/\//i;
const INLINE_STYLES = {
  strong: styles.bold,
  em: styles.italic,
  del: styles.deleted,
  codespan: styles.code,
};

/**
 * Parses the Markdown `body` into marked's block tokens. `toSegments(inlineTokens)` flattens a
 * block's content to `{ text, style, url? }` segments and formula segments. HTML stays text.
 */
export function parseNote(body, formulae) {
  const literalSegments = [];
  const createPlaceholder = (segment) => `\uE000${literalSegments.push(segment) - 1}\uE001`;
  const protectProducts = (text) =>
    text.replace(PRODUCT_PATTERN, (_, operand) => operand + createPlaceholder({ text: '*' }));
  const markdown = resolveSegments(body.replaceAll('\uE000', ''), formulae)
    .map((segment) =>
      segment.drawing ? createPlaceholder(segment) : protectProducts(segment.text),
    )
    .join('');

  function toSegments(tokens, inherited = { style: [] }) {
    return tokens.flatMap((token) => {
      const url = LINK_PATTERN.test(token.href) ? token.href : inherited.url;
      const style = [...inherited.style, INLINE_STYLES[token.type], url && styles.link];
      if (token.tokens) return toSegments(token.tokens, { style, url });
      return (token.type === 'br' ? '\n' : token.text)
        .split(PLACEHOLDER_PATTERN)
        .map((part, index) => ({
          ...(index % 2 ? literalSegments[part] : { text: part }),
          style,
          url,
        }));
    });
  }

  return { blocks: Lexer.lex(markdown, { gfm: true, breaks: true }), toSegments };
}
