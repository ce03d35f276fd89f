/** @timezone Asia/Kolkata */
import fc from 'fast-check';

import { insertCategory } from '@/database/categories';
import { insertTransactions } from '@/database/insert-transactions';
import { readTransactions } from '@/database/transaction-queries';
import { getListSummary } from '@/database/transaction-totals';
import { exportTransactions } from '@/features/csv-export/export-transactions';
import { importTransactions } from '@/features/csv-import/import-transactions';
import { shiftDate } from '@/lib/dates/local-date';
import { createRegion } from '@/lib/region/region';
import { normalizeTagName } from '@/lib/tags/tag-name';
import { parseCsv } from '@test/csv';
import {
  addTransaction,
  createTestDatabase,
  createTestServices,
  createTransactionInput,
} from '@test/database';

const LOCALES = ['en-US', 'de-DE', 'de-CH', 'fr-FR', 'en-IN'];
const CURRENCIES = ['EUR', 'JPY', 'KWD', 'USD'];
// Each of these makes the parser skip a row of another app's file.
const MARKER_TEXTS = ['Transfer', "To 'Cash'", 'Opening balance', 'Total', 'Payment thank you'];

function createTextArbitrary(maxLength) {
  return fc.string({ unit: fc.constantFrom(...'aZ1 ,;|"\'=+-@#\t\r\né字🌷\ufffd'), maxLength });
}

const transactionArbitrary = fc.record({
  amountMinor: fc.oneof(
    fc.integer({ min: 1, max: 999_999 }),
    fc.integer({ min: 1, max: 99_999_999 }),
  ),
  currency: fc.constantFrom(...CURRENCIES),
  rateToBase: fc.constantFrom('0.92', '1.005', '163', '163.125', '0.0000111732'),
  occurredAt: fc
    .tuple(
      fc.nat(3000).map((dayCount) => shiftDate('2018-01-01', dayCount)),
      fc.constantFrom('00:00:00', '02:30:00', '12:00:00', '23:59:59'),
      fc.constantFrom('+00:00', '+05:45', '-08:00', '+14:00'),
    )
    .map(([date, time, utcOffset]) => `${date}T${time}${utcOffset}`),
  note: fc.oneof(createTextArbitrary(40), fc.constantFrom(null, ...MARKER_TEXTS)),
  tagNames: fc.array(createTextArbitrary(8).map(normalizeTagName).filter(Boolean), {
    maxLength: 3,
  }),
  archived: fc.boolean(),
  receiptImagePath: fc.constant(null),
});

const scenarioArbitrary = fc.record({
  baseCurrency: fc.constantFrom(...CURRENCIES),
  exportLocale: fc.constantFrom(...LOCALES),
  importLocale: fc.constantFrom(...LOCALES),
  type: fc.constantFrom('expense', 'income'),
  categoryName: fc.oneof(
    createTextArbitrary(30).filter((name) => name.trim() !== ''),
    fc.constantFrom(...MARKER_TEXTS),
  ),
  transactions: fc.array(transactionArbitrary, { minLength: 1, maxLength: 8 }),
});

async function copyThroughCsv(
  source,
  target,
  { baseCurrency = 'EUR', exportLocale = 'en-IE', importLocale = 'en-IE' } = {},
) {
  const services = createTestServices();
  const getRegion = () => createRegion({ locale: exportLocale });
  const path = await exportTransactions({ ...services, getRegion, database: source });
  const bytes = await services.fileStorage.readFile(path);
  const { transactions } = await parseCsv(bytes, { baseCurrency, locale: importLocale });
  return importTransactions({ database: target }, { fileName: 'export.csv', transactions });
}

/** Returns every field that does not identify a database row, in a stable order. */
async function serializeTransactions(database) {
  const localFields = {
    id: null,
    rowid: null,
    categoryId: null,
    categoryIcon: null,
    categoryColorHex: null,
  };
  const transactions = await readTransactions(database.selectFrom('transactions'));
  return transactions
    .map((transaction) => JSON.stringify({ ...transaction, ...localFields }))
    .sort();
}

test('an export imports as the same transactions, from any region to any other', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { baseCurrency, type, categoryName, transactions } = scenario;
      const source = await createTestDatabase({ baseCurrency });
      const target = await createTestDatabase({ baseCurrency });
      const categoryId = await insertCategory(source, {
        name: categoryName,
        type,
        icon: 'tag',
        colorHex: '#000000',
      });
      const inputs = transactions.map((transaction) => ({ ...transaction, type, categoryId }));
      await insertTransactions(source, inputs, baseCurrency);

      await copyThroughCsv(source, target, scenario);

      expect(await serializeTransactions(target)).toEqual(await serializeTransactions(source));
    }),
    { numRuns: 60 },
  );
});

test.each([
  [1, 450],
  [1500, 675_000],
])(
  '%i notes with commas, quotes and line breaks keep their count and total',
  async (transactionCount, expenseMinor) => {
    const source = await createTestDatabase();
    const target = await createTestDatabase();
    const input = await createTransactionInput(source, { note: 'Rice, "mild" salsa\nand beans' });
    await insertTransactions(source, Array(transactionCount).fill(input), 'EUR');

    await copyThroughCsv(source, target);

    expect(await getListSummary(target, {})).toMatchObject({ transactionCount, expenseMinor });
  },
);

test('an export adds nothing to the install that it came from', async () => {
  const database = await createTestDatabase();
  await addTransaction(database, { date: '2026-05-14' });
  await addTransaction(database, { occurredAt: '2026-05-14T08:15:30+02:00', note: 'Coffee' });

  expect((await copyThroughCsv(database, database)).importedCount).toBe(0);
});
