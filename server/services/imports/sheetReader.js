import { difference, maxBy } from 'es-toolkit/array';
import { fileTypeFromBuffer } from 'file-type';
import { ValidationError } from '../../errors.js';
import { parseCsv } from './csv.js';
import { decodeText } from './decodeText.js';
import { parseWorkbook } from './workbook.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROWS_ABOVE_HEADER = 50;
const ERROR_VALUE_PATTERN = /^#(N\/A|NAME\?|(DIV\/0|VALUE|REF|NUM|NULL|ERROR)!)$/;
const WORKBOOK_EXTENSIONS = ['xlsx', 'xlsm', 'zip'];
const UNSUPPORTED_EXTENSIONS = ['cfb', 'ods', 'docx', 'odt', 'rtf', 'pdf', 'jpg', 'png', 'gz'];

function normalizeLabel(label) {
  return String(label)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

/** The record that names the most `columns`, with the column key of each of its cells. */
function findHeader(records, columns) {
  const keysByLabel = new Map(
    Object.entries(columns).flatMap(([key, { labels }]) =>
      labels.map((label) => [normalizeLabel(label), key]),
    ),
  );
  const candidates = records.slice(0, MAX_ROWS_ABOVE_HEADER + 1).map((record) => {
    const keys = record.cells.map((cell) => keysByLabel.get(normalizeLabel(cell)));
    return { ...record, keys, matchCount: new Set(keys.filter(Boolean)).size };
  });
  const header = maxBy(candidates, ({ matchCount }) => matchCount) ?? { keys: [], matchCount: 0 };
  const missingLabels = Object.entries(columns)
    .filter(([key, { isRequired }]) => isRequired && !header.keys.includes(key))
    .map(([, { labels }]) => labels[0]);
  return { ...header, missingLabels };
}

/** True for an .xlsx file and false for text. Throws for a known format that is neither. */
export async function isWorkbook(buffer) {
  const extension = (await fileTypeFromBuffer(buffer))?.ext;
  if (UNSUPPORTED_EXTENSIONS.includes(extension)) {
    throw new ValidationError(
      'This kind of file cannot be imported. Save it as .xlsx or CSV, without a password.',
      'file',
    );
  }
  return WORKBOOK_EXTENSIONS.includes(extension);
}

/** The delimiter is the one that yields the best header, whatever the title or the cells hold. */
function findCsvHeader(text, columns) {
  const headers = DELIMITERS.map((delimiter) => {
    const { records } = parseCsv(text, delimiter, MAX_ROWS_ABOVE_HEADER + 1);
    return { ...findHeader(records, columns), delimiter };
  });
  return maxBy(headers, ({ matchCount }) => matchCount);
}

export function hasCsvHeader(text, columns) {
  return findCsvHeader(text, columns).missingLabels.length === 0;
}

function readCsv(buffer, columns) {
  const text = decodeText(buffer);
  const { delimiter } = findCsvHeader(text, columns);
  const { records, unclosedQuoteLine } = parseCsv(text, delimiter);
  if (unclosedQuoteLine) {
    const message = `Line ${unclosedQuoteLine} has a quotation mark (") that is never closed.`;
    throw new ValidationError(message, 'file');
  }
  return { records };
}

function assertUniqueColumns({ keys, cells, line }) {
  const repeatedIndex = keys.findIndex((key, index) => key && keys.indexOf(key) !== index);
  if (repeatedIndex === -1) return;
  const message = `Line ${line} has two columns for “${cells[repeatedIndex]}”. Remove one of them.`;
  throw new ValidationError(message, 'file');
}

function isDataRecord({ line, cells }, header) {
  if (line <= header.line || !cells.some(Boolean)) return false;
  const repeatsHeader = header.keys.every(
    (key, index) => !key || normalizeLabel(cells[index]) === normalizeLabel(header.cells[index]),
  );
  return !repeatsHeader;
}

function findRecordProblem({ cells }, header) {
  const strayCell = cells.slice(header.cells.length).find(Boolean);
  if (strayCell) {
    return `“${strayCell}” is beyond the last column. Put quotation marks around text that contains the separator.`;
  }
  const index = header.keys.findIndex(
    (key, column) =>
      key && (cells[column] instanceof Date || ERROR_VALUE_PATTERN.test(cells[column])),
  );
  if (index === -1) return null;
  const result = cells[index] instanceof Date ? 'a date or time' : cells[index];
  return `The spreadsheet turned the value under “${header.cells[index]}” into ${result}. Format the cell as Text and type it again.`;
}

function mapCellsToColumns({ cells }, header, columns) {
  return Object.fromEntries(
    Object.keys(columns).map((key) => [key, cells[header.keys.indexOf(key)] ?? '']),
  );
}

/**
 * Reads a CSV or .xlsx `buffer`. `columns` maps each key to `{ labels, isRequired? }`.
 * Returns `rows` (`{ line, values }`, where every value is a trimmed string), `problems`
 * (`{ line, message }`, for unreadable rows) and `headerLine`. What was not read is in
 * `unknownLabels` (of the header), `objects` (`{ line }`, for pictures and equations) and
 * `skippedSheetNames` (worksheets that have values but no header).
 * Rows, problems and objects also have `sheet` when several worksheets have the header.
 */
export async function readSheet(buffer, { columns, maxRows }) {
  const worksheets = (await isWorkbook(buffer))
    ? await parseWorkbook(buffer)
    : [readCsv(buffer, columns)];
  const candidates = worksheets.map((worksheet) => ({
    ...worksheet,
    header: findHeader(worksheet.records, columns),
  }));
  const tables = candidates.filter(({ header }) => header.missingLabels.length === 0);
  if (tables.length === 0) {
    const { missingLabels } = findHeader(worksheets[0]?.records ?? [], columns);
    const message = `The header row needs these columns: ${missingLabels.join(', ')}. Start from the template.`;
    throw new ValidationError(message, 'file');
  }

  const rows = [];
  const problems = [];
  const objects = [];
  for (const { name, records, header, objectLines = [] } of tables) {
    assertUniqueColumns(header);
    const toLocation = (line) => ({ line, ...(tables.length > 1 && { sheet: name }) });
    // An object above the header is a logo or a title.
    for (const line of objectLines) if (line >= header.line) objects.push(toLocation(line));
    for (const record of records.filter((candidate) => isDataRecord(candidate, header))) {
      const location = toLocation(record.line);
      const message = findRecordProblem(record, header);
      if (message) problems.push({ ...location, message });
      else rows.push({ ...location, values: mapCellsToColumns(record, header, columns) });
    }
  }
  if (rows.length + problems.length > maxRows) {
    throw new ValidationError(`A file can have up to ${maxRows} rows. Split this one.`, 'file');
  }

  const { cells, keys, line } = tables[0].header;
  const unknownLabels = cells.filter((cell, index) => cell && !keys[index]).map(String);
  const skippedSheetNames = difference(candidates, tables)
    .filter(({ records }) => records.some((record) => record.cells.some(Boolean)))
    .map(({ name }) => name);
  return { rows, problems, headerLine: line, unknownLabels, objects, skippedSheetNames };
}
