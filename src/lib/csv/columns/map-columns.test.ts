import { summarizeCsv } from '@test/csv';

const EXPENSE = '2026-05-14 -3.10 EUR |  | ';
const INCOME = '2026-05-15 +9.00 EUR |  | ';
const SECOND_EXPENSE = '2026-05-15 -9.00 EUR |  | ';

function summarizeColumns(headers: string, firstCells: string, secondCells: string) {
  return summarizeCsv(`Date,${headers}\n2026-05-14,${firstCells}\n2026-05-15,${secondCells}`);
}

test.each([
  ['a type column with no header', 'Amount,', '3.10,S', '9.00,H'],
  ['an unknown column beside a credit column', 'Payment,Deposit,Left', '3.10,,1', ',9.00,10'],
  ['an income column before an expense column', 'Pemasukan,Pengeluaran', ',3.10', '9.00,'],
  ['whole amounts before a formatted balance', 'Cash In,Cash Out,Left', ',3.10,-3.10', '9,,5.90'],
])('reads the types from %s', async (_description, headers, firstCells, secondCells) => {
  expect(await summarizeColumns(headers, firstCells, secondCells)).toEqual([EXPENSE, INCOME]);
});

test.each([
  ['a flag', 'Amount,Cleared', '3.10,FALSE', '9.00,TRUE'],
  ['a payment method', 'Amount,Paid with,Note', '3.10,Debit,', '9.00,Credit,'],
  ['"Credit" beside "Cash"', 'Amount,Type,Category', '3.10,Cash,', '9.00,Credit,'],
])('does not read %s as a type', async (_description, headers, firstCells, secondCells) => {
  expect(await summarizeColumns(headers, firstCells, secondCells)).toEqual([
    EXPENSE,
    SECOND_EXPENSE,
  ]);
});

test('reads currency codes beside the amount under an unknown header', async () => {
  expect(await summarizeColumns('Cost,Unit', '3.10,EUR', '9.00,USD')).toEqual([
    EXPENSE,
    '2026-05-15 -9.00 USD |  | ',
  ]);
});

test.each(['Place', 'Label'])('reads the only descriptions under "%s" as notes', async (header) => {
  expect(await summarizeColumns(`${header},Cost`, 'Bakery,3.10', 'Cinema,9.00')).toEqual([
    '2026-05-14 -3.10 EUR |  | Bakery',
    '2026-05-15 -9.00 EUR |  | Cinema',
  ]);
});

test('does not read ids or a repeated name as notes', async () => {
  expect(await summarizeColumns('Id,Wallet,Cost', 'tx1,Main,3.10', 'tx2,Main,9.00')).toEqual([
    EXPENSE,
    SECOND_EXPENSE,
  ]);
});
