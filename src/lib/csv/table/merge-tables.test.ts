import { summarizeCsv } from '@test/csv';

test('reads tables that are side by side, with the types of their titles', async () => {
  const csv = `
    ,Expenses,,,,Income,,
    ,Date,Amount,Description,,Date,Amount,Description
    ,2026-05-14,3.10,Bread,,2026-05-15,900.00,Employer
    ,2026-05-16,2.00,Tram,,,,`;

  expect(await summarizeCsv(csv)).toEqual([
    '2026-05-14 -3.10 EUR |  | Bread',
    '2026-05-15 +900.00 EUR |  | Employer',
    '2026-05-16 -2.00 EUR |  | Tram',
  ]);
});

test('reads a table above one that has more columns', async () => {
  const csv = `
    Income
    Date,Amount
    2026-05-15,900.00
    Expenses
    Date,Item,Category,Cost
    2026-05-14,Bread,Food,3.10`;

  expect(await summarizeCsv(csv)).toEqual([
    '2026-05-15 +900.00 EUR |  | ',
    '2026-05-14 -3.10 EUR | Food | Bread',
  ]);
});

test("a file's title does not replace its type column", async () => {
  const csv = `
    Expenses
    Date,Type,Amount
    2026-05-15,Income,900.00
    Date,Type,Amount
    2026-06-14,Expense,3.10`;

  expect(await summarizeCsv(csv)).toEqual([
    '2026-05-15 +900.00 EUR |  | ',
    '2026-06-14 -3.10 EUR |  | ',
  ]);
});

test('reports a row with extra cells below a repeated header', async () => {
  const csv = `
    Date,Amount
    2026-05-14,-3.10
    Date,Amount
    2026-06-14,-3,10`;

  expect(await summarizeCsv(csv)).toEqual(['2026-05-14 -3.10 EUR |  | ', 'extraCells']);
});

test.each([
  ['beside', 'Date,Item,Amount,,Date,Total\n2026-05-14,Bread,3.10,,2026-05-14,3.10'],
  ['above', 'Date,Total\n2026-05-31,3.10\nDate,Item,Amount\n2026-05-14,Bread,3.10'],
])('does not merge a table of totals %s the transactions', async (_position, csv) => {
  expect(await summarizeCsv(csv)).toEqual(['2026-05-14 -3.10 EUR |  | Bread']);
});
