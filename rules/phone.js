import { parsePhoneNumberFromString } from 'libphonenumber-js';

// Each Indic script has a block of 0x80 code points, with its digit zero at offset 0x66.
const INDIC_DIGIT_PATTERN = /(?=\p{Nd})[\u0900-\u0DFF]/gu;
const convertIndicDigit = (digit) => (digit.codePointAt(0) % 0x80) - 0x66;

/**
 * Returns `text` in E.164, or null if it is no valid number. `country` applies to a number without
 * a country code. The app must not import this module: its metadata is large.
 */
export function parsePhoneNumber(text, country) {
  // A number copied from a contacts app often carries invisible direction marks.
  const visibleText = text.replace(/\p{Cf}/gu, '').trim();
  const asciiText = visibleText.replace(INDIC_DIGIT_PATTERN, convertIndicDigit);
  const number = parsePhoneNumberFromString(asciiText.replace(/^\(\+/, '+('), {
    defaultCountry: country,
    extract: false,
  });
  return number?.isValid() && !number.ext ? number.number : null;
}
