import { MEGABYTE } from '@frontbench/rules/files';
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { ValidationError } from '../../errors.js';

const MAX_UNPACKED_BYTES = 30 * MEGABYTE;
// Excel shows 15 significant digits and stores binary rounding noise beyond them.
const EXCEL_PRECISION = 15;

const countLineBreaks = (text) => text.split('\n').length - 1;

/**
 * Returns `{ records: [{ line, cells }], unclosedQuoteLine }`. Parsing stops at a quotation mark
 * that is never closed, the only syntax error that the relaxed options leave.
 */
export function parseCsv(text, delimiter, maxRecords) {
  const records = [];
  let line = 1;
  try {
    parse(text, {
      delimiter,
      record_delimiter: '\n',
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      to: maxRecords,
      on_record(cells) {
        records.push({ line, cells: cells.map((cell) => cell.trim()) });
        line += 1 + countLineBreaks(cells.join(''));
        return cells;
      },
    });
    return { records };
  } catch {
    return { records, unclosedQuoteLine: line };
  }
}

function convertCell(value) {
  if (value instanceof Date) return value;
  if (typeof value === 'number') return String(Number(value.toPrecision(EXCEL_PRECISION)));
  if (typeof value === 'boolean') return value ? 'True' : 'False';
  return (value ?? '').replace(/\r\n?/g, '\n').trim();
}

function getUnpackedSize(buffer) {
  let byteCount = 0;
  unzipSync(buffer, {
    filter(entry) {
      byteCount += entry.originalSize;
      return false;
    },
  });
  return byteCount;
}

/** Returns `[{ name, records: [{ line, cells }] }]`. A cell is a string or a Date. */
export async function parseWorkbook(buffer) {
  let worksheets;
  try {
    if (getUnpackedSize(buffer) <= MAX_UNPACKED_BYTES) worksheets = await readExcelFile(buffer);
  } catch {
    throw new ValidationError('This workbook cannot be read. Save it again as .xlsx.', 'file');
  }
  if (!worksheets) throw new ValidationError('This workbook holds too much data.', 'file');

  return worksheets.map(({ sheet, data }) => ({
    name: sheet,
    records: data.map((row, index) => ({ line: index + 1, cells: row.map(convertCell) })),
  }));
}
