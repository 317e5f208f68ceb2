import { strToU8, zipSync } from 'fflate';
import { readWorksheets } from '../../../test/support/importPreview';
import { createCsv, createXlsx } from '../../../test/support/spreadsheetFiles';

const MEGABYTE = 1024 * 1024;
const ROWS = [
  ['Employee', 'Certificate'],
  ['Ruiz, Dana', 'Şahin’s course'],
];

async function readRows(bytes: Uint8Array) {
  return (await readWorksheets(bytes))[0]?.rows;
}

describe('CSV', () => {
  test.each([
    ['commas', 'Employee,Certificate\n"Ruiz, Dana",Şahin’s course\n'],
    ['semicolons', 'Employee;Certificate\nRuiz, Dana;Şahin’s course'],
    ['tabs', 'Employee\tCertificate\nRuiz, Dana\tŞahin’s course'],
    ['pipes', 'Employee|Certificate\nRuiz, Dana|Şahin’s course'],
    ['a sep= line', 'sep=~\r\nEmployee~Certificate\r\nRuiz, Dana~Şahin’s course'],
    ['CR line ends', 'Employee,Certificate\r"Ruiz, Dana",Şahin’s course\r'],
    ['a byte order mark', '\ufeff"Employee","Certificate"\r\n"Ruiz, Dana","Şahin’s course"'],
    ['spaces before quotes', '"Employee", "Certificate"\n "Ruiz, Dana", "Şahin’s course"'],
    [
      'trailing empty rows',
      `Employee,Certificate\n"Ruiz, Dana",Şahin’s course${'\n,'.repeat(200_000)}`,
    ],
  ])('reads a file with %s', async (_, text) => {
    expect(await readRows(createCsv(text))).toEqual(ROWS);
  });

  test('reads UTF-16 with a byte order mark', async () => {
    const text = `\ufeff${ROWS.map((cells) => cells.join('\t')).join('\r\n')}`;
    expect(await readRows(new Uint8Array(Buffer.from(text, 'utf16le')))).toEqual(ROWS);
  });

  test('asks for UTF-8 when the text does not decode', async () => {
    const bytes = new Uint8Array(Buffer.from('Name\nJosé', 'latin1'));
    await expect(readWorksheets(bytes)).rejects.toThrow('“CSV UTF-8” or XLSX');
  });

  test('names the row of an unclosed quote', async () => {
    const bytes = createCsv('Name,Title', 'Dana,CPR', '"Omar,CPR', 'Lena,CPR');
    await expect(readWorksheets(bytes)).rejects.toThrow('Row 3 has a quotation mark');
  });

  test('refuses an empty file', async () => {
    await expect(readWorksheets(createCsv(' ', ',,'))).rejects.toThrow('This file is empty.');
  });
});

describe('XLSX', () => {
  test('reads text, numbers and dates, and keeps the row numbers', async () => {
    const bytes = createXlsx({ Crew: [[], ['00123', 90001, { serial: 46387.9 }]] });
    expect(await readRows(bytes)).toEqual([
      ['', '', ''],
      ['00123', '90001', '2026-12-31'],
    ]);
  });

  test('keeps a formula error, which is not an empty cell', async () => {
    expect(await readRows(createXlsx({ Crew: [['Dana', { error: '#N/A' }]] }))).toEqual([
      ['Dana', '#N/A'],
    ]);
  });

  test('keeps the zeros that a number format adds', async () => {
    expect(await readRows(createXlsx({ Crew: [[{ padded: 123 }]] }))).toEqual([['00123']]);
  });

  test('repeats a merged cell in each of its rows', async () => {
    const rows = [
      ['Dana', 'CPR'],
      [null, 'Forklift'],
      [null, 'Hoist'],
    ];
    expect(await readRows(createXlsx({ Crew: rows }, { mergedRange: 'A1:A2' }))).toEqual([
      ['Dana', 'CPR'],
      ['Dana', 'Forklift'],
      ['', 'Hoist'],
    ]);
  });

  test('keeps text intact across the chunks of a large sheet', async () => {
    const rows = Array.from({ length: 5000 }, (_, index) => [`王芳 & ليلى ${index}`.repeat(3)]);
    expect(await readRows(createXlsx({ Crew: rows }))).toEqual(rows);
  });

  test('lists only the sheets that have content', async () => {
    const worksheets = await readWorksheets(createXlsx({ Empty: [], Crew: ROWS, Old: ROWS }));
    expect(worksheets.map(({ name }) => name)).toEqual(['Crew', 'Old']);
  });

  test.each([
    ['a truncated workbook', createXlsx({ Crew: ROWS }).slice(0, 200)],
    ['another kind of ZIP', zipSync({ 'content.xml': strToU8('<document/>') })],
  ])('refuses %s', async (_, bytes) => {
    await expect(readWorksheets(bytes)).rejects.toThrow('damaged or is not an Excel workbook');
  });

  test('names the older format', async () => {
    await expect(readWorksheets(Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0))).rejects.toThrow('(XLS)');
  });
});

describe('limits', () => {
  const createRows = (rowCount: number) => createCsv(`Name${'\nDana'.repeat(rowCount)}`);
  const createCell = (address: string) =>
    createXlsx({ Crew: `<row><c r="${address}"><v>1</v></c></row>` });

  test('accepts 50,000 rows below the header', async () => {
    expect(await readRows(createRows(50_000))).toHaveLength(50_001);
  });

  test.each([
    ['20 MB', () => new Uint8Array(20 * MEGABYTE + 1)],
    ['50,000 rows', () => createRows(50_001)],
    ['50,000 rows', () => createRows(500_000)],
    ['50,000 rows', () => createCell('A1048576')],
    ['200 columns', () => createCsv(`${'a,'.repeat(200)}a`)],
    ['200 columns', () => createCell('XFD1048576')],
    ['100 MB', () => zipSync({ 'xl/a.xml': new Uint8Array(100 * MEGABYTE + 1) }, { level: 1 })],
  ])('names the limit of %s (case %#)', async (limit, createBytes) => {
    await expect(readWorksheets(createBytes())).rejects.toThrow(limit);
  });
});
