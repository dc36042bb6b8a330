import whatwgEncoding from 'whatwg-encoding';
import { ValidationError } from '../../errors.js';

/** Decodes UTF-8, or UTF-16 with a byte order mark, and normalizes line endings to LF. */
export function decodeText(buffer) {
  const text = whatwgEncoding.decode(buffer, 'UTF-8').replace(/\r+\n?/g, (lineEnding) => {
    return lineEnding.endsWith('\n') ? '\n' : '\n'.repeat(lineEnding.length);
  });
  const invalidIndex = text.search(/[\0\uFFFD]/);
  if (invalidIndex === -1) return text;

  const line = text.slice(0, invalidIndex).split('\n').length;
  throw new ValidationError(
    `Line ${line} has characters that cannot be read. Save the file as UTF-8 (in Excel: “CSV UTF-8” or .xlsx).`,
    'file',
  );
}
