import path from 'node:path/posix';
import { memoize } from 'es-toolkit/function';
import { findTags, getAttribute } from './xmlTags.js';

// Pictures, equations, charts and text boxes are objects, which read-excel-file ignores.

const WORKBOOK_PATH = 'xl/workbook.xml';
// The zero-based row of a floating object's top edge, in a drawing or in an OLE object.
const ANCHOR_PATTERN = /<(?:\w+:)?from>.{0,200}?<(?:\w+:)?row>(\d+)</gs;
const EXCEL_PICTURE_CELL = /<c(?=[^<>]*\svm=)[^<>]*><v>#VALUE!<\/v><\/c>/;
const WPS_PICTURE_CELL = /<c\s[^<>]*><f>(_xlfn\.)?DISPIMG\([^<]*<\/f><v>[^<]*<\/v><\/c>/;
const PICTURE_CELL_PATTERN = new RegExp(
  `${EXCEL_PICTURE_CELL.source}|${WPS_PICTURE_CELL.source}`,
  'g',
);

/** Maps each relationship id of the part at `partPath` to the path of its target. */
function readRelationships(xmlFiles, partPath) {
  const { dir, base } = path.parse(partPath);
  const tags = findTags(xmlFiles[`${dir}/_rels/${base}.rels`] ?? '', 'Relationship');
  const resolveTarget = (tag) => path.resolve('/', dir, getAttribute(tag, 'Target') ?? '').slice(1);
  return new Map(tags.map((tag) => [getAttribute(tag, 'Id'), resolveTarget(tag)]));
}

function findLinesInPart(xml = '') {
  const anchorLines = [...xml.matchAll(ANCHOR_PATTERN)].map(([, row]) => Number(row) + 1);
  const cellLines = [...xml.matchAll(PICTURE_CELL_PATTERN)].map(([cellXml]) =>
    Number(getAttribute(cellXml, 'r')?.replace(/\D/g, '')),
  );
  return [...anchorLines, ...cellLines];
}

/** For each worksheet, in the workbook's order, the line numbers on which an object starts. */
export function findObjectLines(xmlFiles) {
  const findLinesInSheet = memoize((sheetPath) => {
    const sheetXml = xmlFiles[sheetPath];
    const [drawingTag = ''] = findTags(sheetXml, 'drawing');
    const drawingPath = readRelationships(xmlFiles, sheetPath).get(
      getAttribute(drawingTag, 'r:id'),
    );
    return [...new Set([...findLinesInPart(sheetXml), ...findLinesInPart(xmlFiles[drawingPath])])];
  });
  const sheetPathsById = readRelationships(xmlFiles, WORKBOOK_PATH);
  return findTags(xmlFiles[WORKBOOK_PATH], 'sheet')
    .map((tag) => sheetPathsById.get(getAttribute(tag, 'r:id')))
    .filter((sheetPath) => sheetPath?.includes('/worksheets/'))
    .map((sheetPath) => findLinesInSheet(sheetPath));
}

/** Such a cell's stored value is a placeholder, which must not be read as its text. */
export function removePictureCells(xml) {
  return xml.replace(PICTURE_CELL_PATTERN, '');
}
