import { parse } from 'csv-parse/sync';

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
