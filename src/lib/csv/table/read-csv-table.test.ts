import { readCsvTable } from './read-csv-table';

const CLEAN_FILE = 'Date,Note,Amount\n2026-05-14,"Eggs, flour",-4.50\n2026-05-15,Tram,-3.20\n';

function readText(text, encoding = 'utf8') {
  return readCsvTable(Buffer.from(text, encoding));
}

function repeatRows(rowCount) {
  return `Date,Amount\n${'2026-05-14,1\n'.repeat(rowCount)}`;
}

test.each([
  ['Windows line ends', CLEAN_FILE.replaceAll('\n', '\r\n')],
  ['carriage returns only', CLEAN_FILE.replaceAll('\n', '\r')],
  ['mixed line ends', CLEAN_FILE.replace('\n', '\r\n')],
  ['semicolons', CLEAN_FILE.replace(/,(?! )/g, ';')],
  ['tabs', CLEAN_FILE.replace(/,(?! )/g, '\t')],
  ['a space after each separator', CLEAN_FILE.replace(/,(?! )/g, ', ')],
  ['empty rows', CLEAN_FILE.replaceAll('\n', '\n,,\n  \n')],
  ['a title above the header', `My spending; May\n\n${CLEAN_FILE}`],
  ['upper-case headers', CLEAN_FILE.replace('Date,Note,Amount', 'DATE,NOTE,AMOUNT')],
])('reads a file with %s like a clean one', async (_description, text) => {
  const { rows } = await readText(text);

  expect(rows.map(({ cells }) => cells)).toEqual([
    ['2026-05-14', 'Eggs, flour', '-4.50'],
    ['2026-05-15', 'Tram', '-3.20'],
  ]);
});

test('numbers rows as a spreadsheet does', async () => {
  const { rows } = await readText(
    'Title\n\nDate,Amount,Note\n2026-05-14,1,"a\nb"\n\n2026-05-15,2,',
  );

  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
});

test('accepts an unescaped quote inside a quoted cell', async () => {
  const { rows } = await readText('Date,Note,Amount\n2026-05-14,"12" pizza",9\n2026-05-15,Tram,3');

  expect(rows.map(({ cells }) => cells[1])).toEqual(['12" pizza', 'Tram']);
});

test('refuses an unclosed quote, and names its row', async () => {
  const text = 'Date,Note,Amount\n2026-05-14,"Pizza,9\n2026-05-15,Tram,3';

  await expect(readText(text)).rejects.toMatchObject({ code: 'unclosedQuote', rowNumber: 2 });
});

test('accepts exactly 200,000 rows', async () => {
  expect((await readText(repeatRows(200_000))).rows.length).toBe(200_000);
});

test.each([
  ['200,001 rows', () => readText(repeatRows(200_001)), 'tooManyRows'],
  ['more than 25 MB', () => readCsvTable(new Uint8Array(25_000_001)), 'tooLarge'],
  ['no content', () => readText('\n'), 'empty'],
  ['only a header', () => readText('Date,Amount\n'), 'empty'],
  ['a ZIP signature', () => readText('PK\x03\x04\x14\0\xff', 'latin1'), 'notCsv'],
  ['prose', () => readText('Dear diary,\nI spent 4.50 today.'), 'notCsv'],
  ['JSON', () => readText('[{"date":"2026-05-14","amount":4.5}]'), 'notCsv'],
  [
    'Windows-1252 text',
    () => readText(CLEAN_FILE.replace('Tram', 'Café'), 'latin1'),
    'undecodable',
  ],
])('refuses a file with %s', async (_description, readFile, code) => {
  await expect(readFile()).rejects.toMatchObject({ code });
});
