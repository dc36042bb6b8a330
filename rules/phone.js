import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { convertIndicDigits } from './digits.js';

/**
 * Returns `text` in E.164, or null if it is no valid number. `country` applies to a number without
 * a country code. The app must not import this module: its metadata is large.
 */
export function parsePhoneNumber(text, country) {
  // A number copied from a contacts app often carries invisible direction marks.
  const visibleText = text.replace(/\p{Cf}/gu, '').trim();
  const asciiText = convertIndicDigits(visibleText);
  const number = parsePhoneNumberFromString(asciiText.replace(/^\(\+/, '+('), {
    defaultCountry: country,
    extract: false,
  });
  return number?.isValid() && !number.ext ? number.number : null;
}
