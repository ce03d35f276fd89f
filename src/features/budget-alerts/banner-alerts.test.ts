import { deleteTransactionRow } from '@/database/transactions';
import { getToday } from '@/lib/dates/local-date';
import { changeBudget } from '@test/budgets';
import { setClock } from '@test/clock';
import { addBudget, addTransaction, createTestDatabase } from '@test/database';

import { dismissBannerAlerts, listBannerAlerts } from './banner-alerts';
import { formatAlertTitle } from './send-budget-alerts';

let database;
let budgetId;

async function listBannerTitles() {
  return (await listBannerAlerts(database, getToday(), 1)).map(formatAlertTitle);
}

async function dismissBanner() {
  await dismissBannerAlerts(database, await listBannerAlerts(database, getToday(), 1));
}

beforeEach(async () => {
  setClock();
  database = await createTestDatabase();
  budgetId = await addBudget(database);
  await addTransaction(database, { amountMinor: 8500 });
});

test('names the budgets at or past their own threshold, highest usage first', async () => {
  await addBudget(database, { name: 'Strict', limitMinor: 5000 });
  await addBudget(database, { name: 'Relaxed', thresholdPct: 90 });

  expect(await listBannerTitles()).toEqual(['Strict budget exceeded', 'Food budget: 85% used']);
});

test('stays dismissed while spending is at the same level', async () => {
  await dismissBanner();

  await addTransaction(database, { amountMinor: 1000 });

  expect(await listBannerTitles()).toEqual([]);
});

test('returns at the next level', async () => {
  await dismissBanner();

  await addTransaction(database, { amountMinor: 1500 });

  expect(await listBannerTitles()).toEqual(['Food budget exceeded']);
});

test('returns in the next period', async () => {
  await dismissBanner();
  setClock('2027-04-02T09:00:00');

  await addTransaction(database, { amountMinor: 9000 });

  expect(await listBannerTitles()).toEqual(['Food budget: 90% used']);
});

test('stays dismissed when spending drops to the lower level', async () => {
  const transactionId = await addTransaction(database, { amountMinor: 1500 });
  await dismissBanner();

  await deleteTransactionRow(database, transactionId);

  expect(await listBannerTitles()).toEqual([]);
});

test('a level reached by lowering the limit can be dismissed', async () => {
  await changeBudget(database, budgetId, { limitMinor: 8000 });
  expect(await listBannerTitles()).toEqual(['Food budget exceeded']);

  await dismissBanner();

  expect(await listBannerTitles()).toEqual([]);
});
