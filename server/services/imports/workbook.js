import { MEGABYTE } from '@frontbench/rules/files';
import { mapValues } from 'es-toolkit/object';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { ValidationError } from '../../errors.js';
import { convertToDisplayedText, findPercentStyles, formatNumber } from './workbookFormatting.js';
import { findObjectLines, removePictureCells } from './workbookObjects.js';

const MAX_UNPACKED_BYTES = 30 * MEGABYTE;
const MAX_GRID_CELLS = 2_000_000;

function unpackXmlFiles(buffer) {
  let byteCount = 0;
  const files = unzipSync(buffer, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      byteCount += originalSize;
      if (byteCount <= MAX_UNPACKED_BYTES) return true;
      throw new ValidationError('This workbook holds too much data. Split it.', 'file');
    },
  });
  return mapValues(files, (bytes) => strFromU8(bytes));
}

function parseColumnNumber(letters) {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** The size of the rectangle that read-excel-file allocates: all rows, by the columns in use. */
function countGridCells(sheetXml) {
  let rowCount = 0;
  let columnCount = 1;
  for (const [tagEnd, letters, digits] of sheetXml.matchAll(/\sr=["']([A-Z]*)(\d+)[^<>]*/g)) {
    rowCount = Math.max(rowCount, Number(digits));
    if (!tagEnd.endsWith('/')) columnCount = Math.max(columnCount, parseColumnNumber(letters));
  }
  return rowCount * columnCount;
}

function prepareWorkbook(xmlFiles) {
  const cellCount = Object.values(xmlFiles).reduce((sum, xml) => sum + countGridCells(xml), 0);
  if (cellCount > MAX_GRID_CELLS) {
    throw new ValidationError(
      'This workbook has cells far outside its table. Copy the table into a new workbook.',
      'file',
    );
  }
  const percentStyles = findPercentStyles(xmlFiles['xl/styles.xml'] ?? '');
  const rewriteFile = (xml) =>
    strToU8(convertToDisplayedText(removePictureCells(xml), percentStyles));
  return Buffer.from(zipSync(mapValues(xmlFiles, rewriteFile), { level: 0 }));
}

function convertCell(value) {
  if (value instanceof Date) return value;
  if (typeof value === 'number') return formatNumber(value);
  if (typeof value === 'boolean') return value ? 'True' : 'False';
  return (value ?? '').replace(/\r\n?/g, '\n').trim();
}

/** Returns `[{ name, objectLines, records: [{ line, cells }] }]`. A cell is a string or a Date. */
export async function parseWorkbook(buffer) {
  try {
    const xmlFiles = unpackXmlFiles(buffer);
    const sheets = await readExcelFile(prepareWorkbook(xmlFiles));
    // A chart sheet has no data.
    const worksheets = sheets.filter(({ data }) => data);
    const objectLinesBySheet = findObjectLines(xmlFiles);
    return worksheets.map(({ sheet, data }, sheetIndex) => ({
      name: sheet,
      objectLines: objectLinesBySheet[sheetIndex],
      records: data.map((row, index) => ({ line: index + 1, cells: row.map(convertCell) })),
    }));
  } catch (error) {
    if (error instanceof ValidationError) throw error;
    throw new ValidationError('This workbook cannot be read. Save it again as .xlsx.', 'file');
  }
}
