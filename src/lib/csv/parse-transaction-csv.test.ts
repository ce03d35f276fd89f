/** @timezone America/New_York */
import { parseCsv, summarizeCsv } from '@test/csv';

async function parseFirst(csv, options) {
  return (await parseCsv(csv, options)).transactions[0];
}

test.each([
  ['puts a date without a time at noon', '2026-01-31', '2026-01-31T12:00:00-05:00'],
  ["gives a local time that day's offset", '2026-07-31 23:30', '2026-07-31T23:30:00-04:00'],
  ['keeps a stated offset', '2026-02-01 00:30:00 +0900', '2026-02-01T00:30:00+09:00'],
  ["converts UTC to the device's zone", '2026-02-01T02:00:00Z', '2026-01-31T21:00:00-05:00'],
  ['keeps the date of midnight UTC', '2026-02-01T00:00:00Z', '2026-02-01T00:00:00-05:00'],
])('%s', async (_description, dateCell, expected) => {
  expect((await parseFirst(`Date,Amount\n${dateCell},-1`)).occurredAt).toBe(expected);
});

test.each([
  [',-1,EUR', 'missingDate'],
  ['soon,-1,EUR', 'invalidDate'],
  ['2028-03-19,-1,EUR', 'dateOutOfRange'],
  ['1969-12-31,-1,EUR', 'dateOutOfRange'],
  ['2026-05-14,,EUR', 'missingAmount'],
  ['2026-05-14,0.001,EUR', 'missingAmount'],
  ['2026-05-14,#REF!,EUR', 'invalidAmount'],
  ['2026-05-14,-1000000000,EUR', 'amountTooLarge'],
  ['2026-05-14,-1,BTC', 'unknownCurrency'],
  ['2026-05-14,-1,234.50,EUR', 'extraCells'],
])('skips the row "%s" as %s', async (row, reason) => {
  const { skippedRows } = await parseCsv(`Date,Amount,Currency\n2026-05-13,-2,EUR\n${row}`);

  expect(skippedRows).toEqual([{ rowNumber: 3, cells: row.split(','), reason }]);
});

test.each([
  ['$5', 'CAD', 'CAD'],
  ['$5', 'EUR', 'USD'],
  ['US$5', 'CAD', 'USD'],
  ['5 kr.', 'DKK', 'DKK'],
  ['R5', 'ZAR', 'ZAR'],
  ['5 chf', 'EUR', 'CHF'],
])('reads %s with base %s as %s', async (amountCell, baseCurrency, expectedCurrency) => {
  const { currency } = await parseFirst(`Date,Amount\n2026-05-14,${amountCell}`, { baseCurrency });

  expect(currency).toBe(expectedCurrency);
});

test('imports a dated purchase from a merchant named Total', async () => {
  expect(await summarizeCsv('Date,Payee,Amount\n2026-05-14,Total,-60')).toEqual([
    '2026-05-14 -60.00 EUR |  | Total',
  ]);
});

test('includes transfers when the owner asks', async () => {
  const csv = 'Date,Type,Payee,Amount\n2026-05-14,Transfer,Landlord,-900';

  expect(await summarizeCsv(csv, { overrides: { includesTransfers: true } })).toEqual([
    '2026-05-14 -900.00 EUR |  | Landlord',
  ]);
});

test("uses the owner's column mapping", async () => {
  const overrides = { mapping: { date: 0, amount: 2 } };

  expect(await summarizeCsv('Date,Amount,My half\n2026-05-14,-60,-30', { overrides })).toEqual([
    '2026-05-14 -30.00 EUR |  | ',
  ]);
});

test('reports a mapping that was inferred from content', async () => {
  expect((await parseCsv('2026-05-14,Bread,3.10')).isMappingInferred).toBe(true);
});

test('splits and normalizes tags', async () => {
  const { tagNames } = await parseFirst(
    'Date,Amount,Tags\n2026-05-14,-1,"#Work #trip, work;Spain"',
  );

  expect(tagNames).toEqual(['work', 'trip', 'spain']);
});

test('truncates a long note by code points, and reports it', async () => {
  expect(await parseFirst(`Date,Amount,Note\n2026-05-14,-1,${'🌷'.repeat(501)}`)).toMatchObject({
    note: '🌷'.repeat(500),
    isTruncated: true,
  });
});

test('rounds half away from zero, and reports it', async () => {
  expect(await parseFirst('Date,Amount,Currency\n2026-05-14,-1300.50,JPY')).toMatchObject({
    amountMinor: 1301,
    isRounded: true,
  });
});

test('yields to the event loop while it reads a large file', async () => {
  const onTimer = jest.fn();
  setTimeout(onTimer, 0);

  await parseCsv(`Date,Amount\n${'2026-05-14,-1\n'.repeat(20_000)}`);

  expect(onTimer).toHaveBeenCalled();
});
