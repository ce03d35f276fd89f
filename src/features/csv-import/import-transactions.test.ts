import { listCategories } from '@/database/categories';
import { listImports } from '@/database/imports';
import { getLastRates } from '@/database/last-rates';
import { readTransactions } from '@/database/transaction-queries';
import { updateTransaction } from '@/database/transactions';
import { getReceiptPath } from '@/features/receipts/receipt-paths';
import { getToday } from '@/lib/dates/local-date';
import { parseCsv } from '@test/csv';
import { addBudget, addTransaction, createTestContext, readAllTables } from '@test/database';

import { importTransactions } from './import-transactions';
import { undoImport } from './undo-import';

const HEADER = 'Date,Amount,Category,Note,Currency,Tags';
const COFFEE = '2026-05-14,-3.00,Food,Coffee';
const VET_IN_USD = '2026-05-15,-10.00,Pets,Vet,USD,dog';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function importRows(rows, { rates, overrides } = {}) {
  const { transactions } = await parseCsv([HEADER, ...rows].join('\n'), {
    overrides,
    today: getToday(),
  });
  return importTransactions(context, { fileName: 'history.csv', transactions, rates });
}

function listStored() {
  return readTransactions(
    context.database.selectFrom('transactions').orderBy('transactions.rowid'),
  );
}

async function listCategoryNames() {
  return (await listCategories(context.database)).map(({ name }) => name);
}

describe('duplicates', () => {
  test('identical rows in one file both count', async () => {
    expect((await importRows([COFFEE, COFFEE])).importedCount).toBe(2);
  });

  test('a second import of the same file changes nothing', async () => {
    await importRows([COFFEE, COFFEE]);
    const expectedTables = await readAllTables(context.database);

    await importRows([COFFEE, COFFEE]);

    expect(await readAllTables(context.database)).toEqual(expectedTables);
  });

  test('a later file adds only its additional copy of a row', async () => {
    await importRows([COFFEE, COFFEE]);

    expect((await importRows([COFFEE, COFFEE, COFFEE])).importedCount).toBe(1);
  });

  test('a row is recognized after its transaction was edited', async () => {
    await importRows([COFFEE]);
    await updateTransaction(context.database, (await listStored())[0].id, { amountMinor: 350 });

    expect((await importRows([COFFEE])).importedCount).toBe(0);
  });

  test('a row is recognized when it is read with another date order', async () => {
    await importRows(['04/01/2026,-3.00'], { overrides: { dateOrder: 'monthFirst' } });

    expect((await importRows(['04/01/2026,-3.00'])).importedCount).toBe(0);
  });

  test('a row is recognized after a spreadsheet changed its spelling', async () => {
    await importRows([COFFEE]);

    expect((await importRows(['14/05/2026,-3,Food,Coffee'])).importedCount).toBe(0);
  });

  test('rows without a note or a time differ by category', async () => {
    await importRows(['2026-05-14,-3.00,Food']);

    expect((await importRows(['2026-05-14,-3.00,Transport'])).importedCount).toBe(1);
  });
});

describe('categories', () => {
  test.each([
    ['an existing name in another case', ['2026-05-14,-1,FOOD'], ['Food']],
    ['a new name in two cases', ['2026-05-14,-1,Pets', '2026-05-14,-2,pets'], ['Pets', 'Pets']],
    ['no name', ['2026-05-14,-1', '2026-05-14,2'], ['Uncategorised', 'Other income']],
    [
      'a name that both types use',
      ['2026-05-14,5,Gifts', '2026-05-14,-1,Gifts', '2026-05-14,-2,Gifts'],
      ['Gifts (income)', 'Gifts', 'Gifts'],
    ],
  ])('resolves %s', async (_description, rows, expectedNames) => {
    await importRows(rows);

    expect((await listStored()).map(({ categoryName }) => categoryName)).toEqual(expectedNames);
  });
});

test("converts a foreign amount at the owner's rate", async () => {
  await importRows([VET_IN_USD], { rates: { USD: '0.92' } });

  expect(await listStored()).toMatchObject([{ amountMinor: 1000, baseAmountMinor: 920 }]);
});

test('keeps the last rate of a later transaction', async () => {
  await addTransaction(context.database, {
    date: '2026-06-01',
    currency: 'USD',
    rateToBase: '0.9',
  });

  await importRows([VET_IN_USD], { rates: { USD: '0.92' } });

  expect(await getLastRates(context.database)).toEqual({ USD: '0.9' });
});

test('logs no budget alert', async () => {
  await addBudget(context.database, { limitMinor: 100 });

  await importRows([`${getToday()},-50.00,Food`]);

  expect(await readAllTables(context.database)).toMatchObject({
    transactions: [{}],
    budgetAlertLog: [],
  });
});

test('stores nothing when a later batch fails', async () => {
  const expectedTables = await readAllTables(context.database);

  await expect(importRows([...Array(1000).fill(COFFEE), VET_IN_USD])).rejects.toThrow(
    'rates must contain currency "USD"',
  );

  expect(await readAllTables(context.database)).toEqual(expectedTables);
});

describe('undoImport', () => {
  test('restores every table', async () => {
    await addTransaction(context.database, { tagNames: ['work'] });
    const tablesBefore = await readAllTables(context.database);
    const { importId } = await importRows([COFFEE, VET_IN_USD], { rates: { USD: '0.92' } });

    await undoImport(context, importId);

    expect(await readAllTables(context.database)).toEqual({
      ...tablesBefore,
      backupState: expect.anything(),
    });
  });

  test('keeps a later import that uses its category', async () => {
    const { importId } = await importRows(['2026-05-14,-1,Pets']);
    const laterImport = await importRows(['2026-05-15,-1,Pets']);

    await undoImport(context, importId);

    expect(await listImports(context.database)).toMatchObject([
      { id: laterImport.importId, transactionCount: 1 },
    ]);
  });

  test('keeps a category that a budget uses', async () => {
    const { importId } = await importRows(['2026-05-14,-1,Pets']);
    await addBudget(context.database, { categoryNames: ['Pets'] });

    await undoImport(context, importId);

    expect(await listCategoryNames()).toContain('Pets');
  });

  test('deletes a receipt image that was attached after the import', async () => {
    const { importId } = await importRows([COFFEE]);
    await context.fileStorage.writeFile(getReceiptPath('a.jpg'), new Uint8Array(1));
    await updateTransaction(context.database, (await listStored())[0].id, {
      receiptImagePath: 'a.jpg',
    });

    await undoImport(context, importId);

    expect(await context.fileStorage.getFileSize(getReceiptPath('a.jpg'))).toBeNull();
  });
});
