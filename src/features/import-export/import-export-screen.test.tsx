import { screen } from '@testing-library/react-native';

import { readTransactions } from '@/database/transaction-queries';
import { summarizeCsv } from '@test/csv';
import { addTransaction, createRejectingInterceptor, isDataWrite } from '@test/database';
import {
  advanceTime,
  flushUpdates,
  pickDateTime,
  pressButton,
  pressByRole,
  typeText,
} from '@test/interactions';
import { renderApp } from '@test/render-app';

const STATEMENT = `Date,Description,Category,Amount
2027-03-01,March pay,Salary,2650.00
2027-03-14,Vet,Pets,-62.00
2027-03-15,To savings,Transfer,-100.00`;

function setPickedText(services, text) {
  services.fileSharing.pickFile = async (path) => {
    await services.fileStorage.writeFile(path, Buffer.from(text));
    return 'history.csv';
  };
}

async function renderPreview(text) {
  const app = await renderApp({ url: '/settings' });
  setPickedText(app.services, text);
  await pressButton('Import and export');
  await pressButton('Choose a CSV file');
  return { ...app, listStored: () => readTransactions(app.database.selectFrom('transactions')) };
}

test('the preview shows the count, the totals and the new categories', async () => {
  await renderPreview(STATEMENT);

  for (const text of ['2 entries', '€2,650.00', '€62.00', '1 new category', 'Pets']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a skipped row is listed under its reason', async () => {
  await renderPreview(STATEMENT);

  await pressButton('Transfers, 1');

  expect(screen.getByText('2027-03-15 · To savings · Transfer · -100.00')).toBeOnTheScreen();
});

test("the toast's Undo removes an import", async () => {
  const { listStored } = await renderPreview(STATEMENT);
  await pressButton('Import 2 entries');
  expect(await listStored()).toHaveLength(2);

  await pressButton('Undo');

  expect(await listStored()).toEqual([]);
});

test('an import can be undone after a restart', async () => {
  const { listStored, restartApp } = await renderPreview(STATEMENT);
  await pressButton('Import 2 entries');
  await restartApp('/import-export');

  await pressButton('Undo import of history.csv, 2 entries, Today');
  await pressButton('Remove 2 entries');

  expect(await listStored()).toEqual([]);
});

test('the other reading of an ambiguous amount can be chosen', async () => {
  const { listStored } = await renderPreview('Date,Amount\n2027-03-01,-2.000\n2027-03-02,-41.75');
  expect(screen.getByRole('radio', { name: /^€2,000.00/ })).toBeChecked();

  await pressByRole('radio', /^€2\.00/);
  await pressButton('Import 2 entries');

  expect(await listStored()).toMatchObject([{ amountMinor: 200 }, { amountMinor: 4175 }]);
});

test('a corrected import closes its preview without a question', async () => {
  await renderPreview(STATEMENT);
  await pressByRole('switch', 'Import transfers too');

  await pressButton('Import 3 entries');

  expect(screen.getByRole('button', { name: /^Undo import of history.csv/ })).toBeOnTheScreen();
});

test('a foreign currency without a rate asks for one', async () => {
  const { listStored } = await renderPreview('Date,Amount,Currency\n2027-03-01,-10.00,USD');

  await pressButton('Enter the USD rate');
  await typeText('Exchange rate', '0.92');
  await pressButton('Use this rate');
  await pressButton('Import 1 entry');

  expect(await listStored()).toMatchObject([{ rateToBase: '0.92', baseAmountMinor: 920 }]);
});

test('a corrected column changes the preview', async () => {
  await renderPreview('Date,Amount,My half\n2027-03-01,-60.00,-30.00');

  await pressButton('Columns');
  await pressButton('Amount, Amount');
  await pressByRole('radio', 'My half, -30.00');
  await pressButton('Done');

  expect(screen.getByText('€30.00')).toBeOnTheScreen();
});

test('a slow import shows its progress', async () => {
  const { setQueryInterceptor } = await renderPreview(STATEMENT);
  setQueryInterceptor((sql) =>
    sql === 'COMMIT' ? new Promise((resolve) => setTimeout(resolve, 5000)) : undefined,
  );

  await pressButton('Import 2 entries');

  expect(screen.getByRole('progressbar', { name: 'Importing 2 entries' })).toBeOnTheScreen();
  await advanceTime(5000);
  await flushUpdates();
});

test('a failed import can be tried again', async () => {
  const { listStored, setQueryInterceptor } = await renderPreview(STATEMENT);
  setQueryInterceptor(createRejectingInterceptor(isDataWrite));
  await pressButton('Import 2 entries');
  expect(
    screen.getByText("Couldn't import this file. Nothing was added. Try again."),
  ).toBeOnTheScreen();

  setQueryInterceptor(null);
  await pressButton('Import 2 entries');

  expect(await listStored()).toHaveLength(2);
});

test('a refused file can be replaced by another', async () => {
  const { services } = await renderPreview('Dear diary');
  expect(screen.getByText("Couldn't read this as CSV")).toBeOnTheScreen();

  setPickedText(services, STATEMENT);
  await pressButton('Choose another file');

  expect(screen.getByRole('button', { name: 'Import 2 entries' })).toBeOnTheScreen();
});

test('a link cannot name a file outside the CSV cache', async () => {
  await renderApp({ url: '/import?cacheId=../../documents' });

  expect(screen.getByText("Couldn't find this file")).toBeOnTheScreen();
});

test('a date range is exported through the share sheet', async () => {
  const { services } = await renderApp({
    url: '/import-export',
    async seed(database) {
      await addTransaction(database, { date: '2027-01-10' });
      await addTransaction(database, { date: '2027-02-10', note: '=SUM(A1)' });
    },
  });
  const shareFile = jest.spyOn(services.fileSharing, 'shareFile');

  await pressByRole('radio', 'Date range');
  await pickDateTime(/^From/, '2027-02-01T00:00');
  await pressButton('Export 1 entry');

  const [[path]] = shareFile.mock.calls;
  expect(await summarizeCsv(await services.fileStorage.readFile(path))).toEqual([
    '2027-02-10 -4.50 EUR | Food | =SUM(A1)',
  ]);
});
