import whatwgEncoding from 'whatwg-encoding';
import { ValidationError } from '../../errors.js';

// Bounds parsing time, which depends on the number of lines more than on the file's size.
const MAX_LINES = 50_000;

/** Decodes UTF-8, or UTF-16 with a byte order mark, and normalizes line endings to LF. */
export function decodeText(buffer) {
  const lines = whatwgEncoding.decode(buffer, 'UTF-8').split(/\r\n?|\n/);
  const invalidIndex = lines.findIndex((line) => /[\0\uFFFD]/.test(line));
  if (invalidIndex !== -1) {
    throw new ValidationError(
      `Line ${invalidIndex + 1} has characters that cannot be read. Save the file as UTF-8 (in Excel: “CSV UTF-8” or .xlsx).`,
      'file',
    );
  }
  if (lines.length > MAX_LINES) {
    throw new ValidationError(`This file has more than ${MAX_LINES} lines. Split it.`, 'file');
  }
  return lines.join('\n');
}
