import { emailField, nameField } from '@frontbench/rules/fields';
import { MAX_ROSTER_ROWS } from '@frontbench/rules/office';
import { parsePhoneNumber } from '@frontbench/rules/phone';
import { mapValues } from 'es-toolkit/object';
import { ValidationError } from '../../errors.js';
import { readSheet } from '../imports/sheetReader.js';

const PHONE_WORDS = ['phone', 'mobile', 'contact'].flatMap((word) => [
  word,
  `${word} no`,
  `${word} number`,
]);
const EMAIL_WORDS = ['email', 'email address', 'email id'];
const PARENT_WORDS = ['parent', 'guardian', 'father'].flatMap((word) => [word, `${word}'s`]);
const STUDENT_WORDS = ['', 'student', "student's"];

function combineWords(prefixes, suffixes) {
  return prefixes.flatMap((prefix) => suffixes.map((suffix) => `${prefix} ${suffix}`));
}

/** The first label of each column is the template's. */
export const ROSTER_COLUMNS = {
  name: {
    labels: ['Name', ...combineWords(STUDENT_WORDS, ['name', 'full name']), 'नाम'],
    isRequired: true,
  },
  phone: { labels: ['Phone', ...combineWords(STUDENT_WORDS, PHONE_WORDS), 'मोबाइल'] },
  email: { labels: ['E-mail', ...combineWords(STUDENT_WORDS, EMAIL_WORDS)] },
  batch: { labels: ['Batch', 'Batch name', 'बैच'] },
  parentName: { labels: ['Parent name', ...combineWords(PARENT_WORDS, ['', 'name'])] },
  parentPhone: { labels: ['Parent phone', ...combineWords(PARENT_WORDS, PHONE_WORDS)] },
  parentEmail: { labels: ['Parent e-mail', ...combineWords(PARENT_WORDS, EMAIL_WORDS)] },
};

const PLACEHOLDER_PATTERN = /^([-–—]+|n\/?a|nil|none|null)$/i;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+?\d+$/i;
// What 9.19877E+11 becomes when the damaged file is opened and saved again: 919877000000.
const ROUNDED_NUMBER_PATTERN = /^[1-9]\d{5,}0{6}$/;
// What a legacy encoding leaves of the letters that it cannot represent.
const LOST_CHARACTERS_PATTERN = /\?{2}|\uFFFD/;

/** Refuses one row of a roster. `message` is shown beside the row. */
export class RowRefusal extends Error {}

/** A leading apostrophe is a spreadsheet's text marker, which the CSV exports also write. */
function cleanCell(text, key) {
  const value = text
    .replace(/^'(?=[-+=@\d])/, '')
    .replace(/\s+/g, ' ')
    .normalize();
  return key !== 'name' && PLACEHOLDER_PATTERN.test(value) ? '' : value;
}

function createCellRefusal(key, message) {
  return new RowRefusal(`${ROSTER_COLUMNS[key].labels[0]}: ${message}`);
}

function parseTextCell(values, key, field) {
  if (LOST_CHARACTERS_PATTERN.test(values[key])) {
    throw createCellRefusal(
      key,
      'Letters were lost in saving. Save the original as .xlsx or CSV UTF-8.',
    );
  }
  const { data, error } = field.safeParse(values[key]);
  if (error) throw createCellRefusal(key, error.issues[0].message);
  return data;
}

function parsePhoneCell(values, key, country) {
  // A number cell can be exported with decimals, as 9876543210.0.
  const text = values[key].replace(/^(\d+)[.,]0+$/, '$1');
  if (SCIENTIFIC_NOTATION_PATTERN.test(text) || ROUNDED_NUMBER_PATTERN.test(text)) {
    throw createCellRefusal(
      key,
      `Excel turned this number into ${text} and its last digits are lost. Format the column as Text and type the number again.`,
    );
  }
  const phone = parsePhoneNumber(text, country);
  if (!phone) throw createCellRefusal(key, `“${text}” is not a valid phone number.`);
  return phone;
}

function parseEntry(values, country) {
  if (values.parentEmail && !values.parentName) {
    throw new RowRefusal('Give the parent name that goes with this parent e-mail.');
  }
  return {
    name: parseTextCell(values, 'name', nameField),
    phone: values.phone ? parsePhoneCell(values, 'phone', country) : null,
    email: values.email ? parseTextCell(values, 'email', emailField) : null,
    batchName: values.batch || null,
    parentName: values.parentName ? parseTextCell(values, 'parentName', nameField) : null,
    parentPhone: values.parentPhone ? parsePhoneCell(values, 'parentPhone', country) : null,
    parentEmail: values.parentEmail ? parseTextCell(values, 'parentEmail', emailField) : null,
  };
}

/** Returns the result of `callback`, or `{ reason }` if it throws a RowRefusal. */
export function catchRowRefusal(callback) {
  try {
    return callback();
  } catch (error) {
    if (!(error instanceof RowRefusal)) throw error;
    return { reason: error.message };
  }
}

/** Each of the returned `rows` has its `line` and `values`, and either an `entry` or a `reason`. */
export async function readRoster(buffer, country) {
  const sheet = await readSheet(buffer, { columns: ROSTER_COLUMNS, maxRows: MAX_ROSTER_ROWS });
  const unreadableRows = sheet.problems.map(({ message, ...location }) => ({
    ...location,
    values: {},
    reason: message,
  }));
  const parsedRows = sheet.rows.map((row) => {
    const values = mapValues(row.values, cleanCell);
    return { ...row, values, ...catchRowRefusal(() => ({ entry: parseEntry(values, country) })) };
  });
  const rows = [...unreadableRows, ...parsedRows];
  if (rows.length === 0)
    throw new ValidationError('This file has no students below its header.', 'file');
  return { rows, unknownLabels: sheet.unknownLabels, skippedSheetNames: sheet.skippedSheetNames };
}
