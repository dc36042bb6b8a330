import { findFormulae } from '@frontbench/rules/formulae';
import { compile } from 'html-to-text';
import { formatScript } from '../../imports/scriptText.js';

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'p', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    { selector: 'table', format: 'dataTable', options: { uppercaseHeaderCells: false } },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, format: 'block' })),
  ],
});

function escapeCharacters(text, characters) {
  return text.replace(/\\.|./gs, (token) => (characters.includes(token) ? `\\${token}` : token));
}

function escapeFormula(source) {
  // GIFT reads the start of \neq or \nu as a line break.
  return escapeCharacters(source, '{}=~#:').replace(/\\\\|\\(?=n[a-z])/g, '\\\\');
}

/**
 * gift-pegjs refuses any unescaped control character. This escapes those that Moodle reads as text
 * (any colon, and everything outside the braces) and those inside a `$…$` formula.
 */
export function escapeLiteralText(block) {
  let text = block;
  for (const { source } of findFormulae(block)) {
    text = text.replace(source, () => escapeFormula(source));
  }
  const title = text.match(/^\s*::(?:\\.|[^\\])*?::/s)?.[0] ?? '';
  const parts = text.slice(title.length).split(/(?<!\\)(\{(?:\\.|[^\\{}])*\})/s);
  // In a numerical answer, a colon separates the value from its tolerance.
  const escapeAnswers = (part) => (/^\{\s*#/.test(part) ? part : escapeCharacters(part, ':'));
  return parts
    .map((part, index) => (index % 2 ? escapeAnswers(part) : escapeCharacters(part, '=~#:')))
    .join('')
    .trim();
}

/** Converts a `{ format, text }` value of gift-pegjs to plain text. */
export function convertRichText(richText) {
  if (!richText) return '';
  const { format, text } = richText;
  // Moodle's default format allows HTML too, but "a<b" in it is not a tag.
  const hasMarkup = /<\/\w+>|<(br|img)\b|&#?\w+;/i.test(text);
  if (format === 'plain' || !hasMarkup) return text;
  const html = text.replace(/<(sup|sub)\b[^<>]*>(.*?)<\/\1>/gis, (_, tagName, content) =>
    formatScript(convertHtml(content), tagName.toLowerCase() === 'sup' ? '^' : '_'),
  );
  return convertHtml(html);
}
