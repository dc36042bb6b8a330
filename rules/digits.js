// Each Indic script has a block of 0x80 code points, with its digit zero at offset 0x66.
const INDIC_DIGIT_PATTERN = /(?=\p{Nd})[\u0900-\u0DFF]/gu;

/** Replaces the digits of Devanagari, Tamil and the other Indic scripts with ASCII digits. */
export function convertIndicDigits(text) {
  return text.replace(INDIC_DIGIT_PATTERN, (digit) => (digit.codePointAt(0) % 0x80) - 0x66);
}
