import { CSV_CACHE_DIRECTORY, deleteExpiredCsvFiles } from '@/features/import-export/csv-cache';
import { setClock } from '@test/clock';
import { summarizeCsv } from '@test/csv';
import { addTransaction, createTestContext } from '@test/database';

import { exportTransactions } from './export-transactions';

let context;

beforeEach(async () => {
  setClock('2027-03-18T10:00:00');
  context = await createTestContext();
});

test('exports the first and the last day of a range, and nothing outside it', async () => {
  for (const date of ['2027-01-31', '2027-02-01', '2027-02-28', '2027-03-01']) {
    await addTransaction(context.database, { date });
  }

  const path = await exportTransactions(context, {
    range: { start: '2027-02-01', end: '2027-02-28' },
  });

  expect(await summarizeCsv(await context.fileStorage.readFile(path))).toEqual([
    '2027-02-28 -4.50 EUR | Food | ',
    '2027-02-01 -4.50 EUR | Food | ',
  ]);
});

test('deletes the partial file when a write fails', async () => {
  await addTransaction(context.database);
  const fileStorage = {
    ...context.fileStorage,
    appendFile: () => Promise.reject(new Error('ENOSPC')),
  };

  await expect(exportTransactions({ ...context, fileStorage })).rejects.toThrow('ENOSPC');

  expect(await fileStorage.listDirectory(CSV_CACHE_DIRECTORY)).toEqual([]);
});

test.each([
  ['keeps an export that another app may still be reading', '2027-03-18T10:59:00', 1],
  ['deletes an export after an hour', '2027-03-18T11:00:00', 0],
])('%s', async (_description, cleanupTime, expectedFileCount) => {
  await exportTransactions(context);
  setClock(cleanupTime);

  await deleteExpiredCsvFiles(context.fileStorage);

  expect(await context.fileStorage.listDirectory(CSV_CACHE_DIRECTORY)).toHaveLength(
    expectedFileCount,
  );
});
