const BASE_CHARACTERS = '0123456789+-−–()';
const SCRIPT_CHARACTERS = { '^': '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁽⁾', _: '₀₁₂₃₄₅₆₇₈₉₊₋₋₋₍₎' };

/**
 * Writes `text` as a superscript (`operator` is ^) or a subscript (_) in plain text, so that
 * a formatted 10⁵ does not become 105. Uses Unicode where it can, and a formula otherwise.
 */
export function formatScript(text, operator) {
  return text.replace(/\S+/g, (word) => {
    const characters = [...word].map(
      (character) => SCRIPT_CHARACTERS[operator][BASE_CHARACTERS.indexOf(character)],
    );
    return characters.every(Boolean) ? characters.join('') : `$${operator}{${word}}$`;
  });
}
