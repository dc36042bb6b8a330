import { formatScript } from './scriptText.js';
import { findTags, getAttribute } from './xmlTags.js';

// read-excel-file discards formatting and reads error cells as empty. These functions rewrite a
// workbook's XML beforehand, wherever that would change a value's meaning.

const BUILT_IN_PERCENT_FORMAT_IDS = ['9', '10'];
// Excel shows 15 significant digits and stores binary rounding noise beyond them.
const EXCEL_PRECISION = 15;

export function formatNumber(number) {
  return String(Number(number.toPrecision(EXCEL_PRECISION)));
}

/** Returns one boolean per cell style: whether it shows a number as a percentage. */
export function findPercentStyles(stylesXml) {
  const customFormatIds = findTags(stylesXml, 'numFmt')
    .filter((tag) => /[0#] ?%/.test(getAttribute(tag, 'formatCode')))
    .map((tag) => getAttribute(tag, 'numFmtId'));
  const formatIds = new Set([...BUILT_IN_PERCENT_FORMAT_IDS, ...customFormatIds]);
  const cellStylesXml = stylesXml.split(/<\/?cellXfs/)[1] ?? '';
  return findTags(cellStylesXml, 'xf').map((tag) => formatIds.has(getAttribute(tag, 'numFmtId')));
}

/** Turns each cell that stores 0.25 and shows 25% into the text "25%". */
function inlinePercentages(sheetXml, percentStyles) {
  const cellPattern = /(<c\s[^<>]*>)(?:<f\b[^<>]*>[^<]*(?:<\/f>)?)?<v>([^<]+)<\/v>/g;
  return sheetXml.replace(cellPattern, (cellXml, tag, value) => {
    const isNumber = (getAttribute(tag, 't') ?? 'n') === 'n';
    if (!isNumber || !percentStyles[getAttribute(tag, 's')]) return cellXml;
    return `<c r="${getAttribute(tag, 'r')}" t="str"><v>${formatNumber(value * 100)}%</v>`;
  });
}

/** Rewrites the text of each superscript or subscript run with formatScript. */
function inlineScripts(xml) {
  const convertRun = (runXml) => {
    const alignment = runXml.match(/<vertAlign val="(superscript|subscript)"/)?.[1];
    if (!alignment) return runXml;
    const operator = alignment === 'superscript' ? '^' : '_';
    return runXml.replace(/(<t\b[^<>]*>)([^<]*)/, (_, tag, text) => {
      return tag + formatScript(text, operator);
    });
  };
  return xml.split('<r>').map(convertRun).join('<r>');
}

export function convertToDisplayedText(xml, percentStyles) {
  const xmlWithErrorsAsText = xml.replace(/(<c\s[^<>]*\bt=)"e"/g, '$1"str"');
  return inlineScripts(inlinePercentages(xmlWithErrorsAsText, percentStyles));
}
