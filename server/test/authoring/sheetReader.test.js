import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/node';
import { readSheet } from '../../services/imports/sheetReader.js';

const columns = { name: { labels: ['Name'], isRequired: true }, city: { labels: ['Home city'] } };
const CSV = 'Name,Home city\nआशा,Kota\nKabir,Agra\n';
const EXPECTED_VALUES = [
  { name: 'आशा', city: 'Kota' },
  { name: 'Kabir', city: 'Agra' },
];

const readContent = (content) => readSheet(Buffer.from(content), { columns, maxRows: 3 });
const readValues = async (content) => (await readContent(content)).rows.map((row) => row.values);
const createWorkbook = (...rows) => writeExcelFile([['Name', 'Home city'], ...rows]).toBuffer();

async function createEditedWorkbook(filePath, pattern, replacement) {
  const files = unzipSync(await createWorkbook(['Asha', 7]));
  files[filePath] = strToU8(strFromU8(files[filePath]).replace(pattern, replacement));
  return zipSync(files);
}

describe('CSV', () => {
  test.each([
    ['a byte order mark, as Excel saves it', `\uFEFF${CSV}`],
    ['UTF-16', Buffer.from(`\uFEFF${CSV}`, 'utf16le')],
    ['Windows line endings', CSV.replaceAll('\n', '\r\n')],
    ['semicolons', CSV.replaceAll(',', ';')],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['another letter case', CSV.replace('Name,Home city', ' NAME , home_city')],
    ['a title above the header', `Class list; term 1, 2027\n\n${CSV}`],
    ['empty rows', CSV.replaceAll('\n', '\n,\n\n')],
    ['a repeated header', `${CSV}Name,Home city\n`],
    ['reordered columns', 'Home city,Name\nKota,आशा\nAgra,Kabir'],
  ])('reads a file with %s like a clean one', async (_description, content) => {
    expect(await readValues(content)).toEqual(EXPECTED_VALUES);
  });

  test('counts the lines of a cell that spans several', async () => {
    const { rows } = await readContent('Name\n"Asha\nVerma"\n\nKabir');

    expect(rows.map(({ line }) => line)).toEqual([2, 5]);
  });

  test('reports a row with more cells than the header', async () => {
    const result = await readContent('Name,Home city\nVerma, Asha,Kota');

    expect(result).toMatchObject({ rows: [], problems: [{ line: 2 }] });
  });

  test.each([
    ['no header', 'Asha,Kota', 'needs these columns: Name'],
    ['a repeated column', 'Name,name\na,b', 'two columns'],
    ['an unclosed quotation mark', 'Name\nAsha\n"Kabir\nRohan', 'Line 3'],
    ['a legacy encoding', Buffer.from('Name\nRené', 'latin1'), 'Line 2'],
    ['too many rows', 'Name\na\nb\nc\nd', 'up to 3 rows'],
  ])('refuses a file with %s and names the cause', async (_description, content, message) => {
    await expect(readContent(content)).rejects.toThrow(message);
  });
});

describe('.xlsx', () => {
  const SHEET_PATH = 'xl/worksheets/sheet1.xml';

  test('reads the same values as from CSV', async () => {
    const workbook = await createWorkbook(['आशा', 'Kota'], [], ['Kabir', 'Agra']);

    expect(await readValues(workbook)).toEqual(EXPECTED_VALUES);
  });

  test('reads every worksheet that has the header', async () => {
    const workbook = await writeExcelFile([
      { sheet: 'Help', data: [['Fill in the other sheets']] },
      { sheet: 'Morning', data: [['Name'], ['Asha']] },
      { sheet: 'Evening', data: [['Name'], ['Kabir']] },
    ]).toBuffer();

    const { rows } = await readContent(workbook);

    expect(rows.map(({ sheet }) => sheet)).toEqual(['Morning', 'Evening']);
  });

  test('skips a sheet that is not a worksheet, such as a chart', async () => {
    const sheets = '<sheets><sheet name="Chart1" sheetId="9" r:id="rId9"/>';
    const workbook = await createEditedWorkbook('xl/workbook.xml', '<sheets>', sheets);

    expect(await readValues(workbook)).toMatchObject([{ name: 'Asha' }]);
  });

  test('reads a percentage as it is shown', async () => {
    const workbook = await createWorkbook([{ value: 0.07, format: '0%' }, 0.07]);

    expect(await readValues(workbook)).toEqual([{ name: '7%', city: '0.07' }]);
  });

  test('keeps a superscript', async () => {
    const runs = '<r><t>10</t></r><r><rPr><vertAlign val="superscript"/></rPr><t>-5</t></r>';
    const workbook = await createEditedWorkbook('xl/sharedStrings.xml', /<t[^>]*>Asha<\/t>/, runs);

    expect(await readValues(workbook)).toMatchObject([{ name: '10⁻⁵' }]);
  });

  test('reports a value that became a date', async () => {
    const workbook = await createWorkbook([{ value: new Date('2027-01-02'), format: 'd/m' }]);

    expect((await readContent(workbook)).problems[0].message).toContain('into a date');
  });

  test('reports an error cell instead of reading it as empty', async () => {
    const errorCell = '<c r="B2" t="e"><v>#REF!</v></c>';
    const workbook = await createEditedWorkbook(SHEET_PATH, /<c r="B2".*?<\/c>/, errorCell);

    expect((await readContent(workbook)).problems[0].message).toContain('#REF!');
  });

  test('locates an equation that is embedded as an OLE object', async () => {
    const anchor = '<anchor><from><xdr:col>1</xdr:col><xdr:row>1</xdr:row></from></anchor>';
    const objects = `</sheetData><oleObjects><oleObject><objectPr>${anchor}</objectPr></oleObject></oleObjects>`;
    const workbook = await createEditedWorkbook(SHEET_PATH, '</sheetData>', objects);

    expect((await readContent(workbook)).objects).toEqual([{ line: 2 }]);
  });

  test.each([
    ['Excel', '<c r="B2" t="e" vm="1"><v>#VALUE!</v></c>'],
    ['WPS Office', '<c r="B2" t="str"><f>_xlfn.DISPIMG("ID_1",1)</f><v>=DISPIMG("ID_1",1)</v></c>'],
  ])('reads a picture that %s placed in a cell as an object', async (_application, cell) => {
    const workbook = await createEditedWorkbook(SHEET_PATH, /<c r="B2".*?<\/c>/, cell);

    expect(await readContent(workbook)).toMatchObject({
      rows: [{ values: { name: 'Asha', city: '' } }],
      objects: [{ line: 2 }],
    });
  });

  test('refuses a stray cell in the last row and column', async () => {
    const strayRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
    const workbook = await createEditedWorkbook(SHEET_PATH, '</sheetData>', strayRow);

    await expect(readContent(workbook)).rejects.toThrow('far outside');
  });

  test('refuses a truncated file', async () => {
    const workbook = await createWorkbook(['Asha']);

    await expect(readContent(workbook.subarray(0, 900))).rejects.toThrow('cannot be read');
  });
});
