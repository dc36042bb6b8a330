import { z } from 'zod';

export const MAX_NAME_LENGTH = 100;
export const MAX_TITLE_LENGTH = 150;
export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

export const idField = z.guid('Choose a valid item.').toLowerCase();

/** An ISO 8601 time with an offset. It stays a string, so forms and routes share one schema. */
export function createDateTimeField(missingMessage) {
  return z.iso
    .datetime({ offset: true, error: missingMessage })
    .regex(/^20\d\d/, 'Choose a year between 2000 and 2099.');
}

export const dateTimeField = createDateTimeField('Choose a date and time.');

/** A calendar date, YYYY-MM-DD, in the institute's time zone. */
export const dateField = z.iso
  .date('Choose a date.')
  .regex(/^20\d\d/, 'Choose a year between 2000 and 2099.');

/** A calendar month, YYYY-MM. */
export const monthField = z
  .string('Choose a month.')
  .regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'Choose a month.');

export const emailField = z
  .string('Enter an e-mail address.')
  .trim()
  .toLowerCase()
  .max(254, 'This e-mail address is too long.')
  .pipe(z.email('Enter a valid e-mail address.'));

// Excludes lone surrogates, which PostgreSQL cannot store, and non-whitespace control characters.
const PRINTABLE_TEXT_PATTERN = /^[\t-\r -\uD7FF\uE000-\u{10FFFF}]*$/u;

/** Trimmed text that may be empty. */
export function createTextField(maxLength, missingMessage = 'Enter some text.') {
  return z
    .string(missingMessage)
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .regex(PRINTABLE_TEXT_PATTERN, 'Remove the characters that cannot be shown.');
}

export function createRequiredTextField(maxLength, missingMessage) {
  return createTextField(maxLength, missingMessage).min(1, missingMessage);
}

export const nameField = createRequiredTextField(MAX_NAME_LENGTH, 'Enter a name.');
export const titleField = createRequiredTextField(MAX_TITLE_LENGTH, 'Enter a title.');

export const pageQuerySchema = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export const searchQuerySchema = pageQuerySchema.extend({
  search: createTextField(MAX_NAME_LENGTH).default(''),
});
