import { listActiveBudgetProgress } from '@/database/budget-queries';
import { getListSummary } from '@/database/transaction-totals';
import { getDashboardSummary } from '@/features/dashboard/get-dashboard-summary';
import { getMonthRange } from '@/lib/dates/periods';
import { setClock } from '@test/clock';
import { addBudget, addTransaction, createTestDatabase } from '@test/database';

import { getInsights } from './get-insights';

let database;

async function getInsightsOf(records, today = '2027-03-18') {
  for (const record of records) await addTransaction(database, record);
  return getInsights(database, getMonthRange(today), today);
}

beforeEach(async () => {
  setClock();
  database = await createTestDatabase();
});

test("totals each category's expenses in the base currency, archived ones included", async () => {
  const { categoryTotals } = await getInsightsOf([
    { categoryName: 'Food', amountMinor: 450 },
    { categoryName: 'Home', amountMinor: 300, archived: true },
    { categoryName: 'Home', amountMinor: 1000, currency: 'USD', rateToBase: '0.92' },
    { categoryName: 'Salary', amountMinor: 265_000 },
  ]);

  expect(categoryTotals).toMatchObject([
    { name: 'Home', spentMinor: 1220 },
    { name: 'Food', spentMinor: 450 },
  ]);
});

test('an expense counts once for each of its tags', async () => {
  const { tagTotals } = await getInsightsOf([
    { amountMinor: 450, tagNames: ['work', 'coffee'] },
    { amountMinor: 1000, tagNames: ['work'] },
    { amountMinor: 700, tagNames: ['work'], date: '2027-02-28' },
    { categoryName: 'Salary', tagNames: ['work'] },
  ]);

  expect(tagTotals).toMatchObject([
    { name: 'work', spentMinor: 1450 },
    { name: 'coffee', spentMinor: 450 },
  ]);
});

test('ranks the five largest expenses by base amount', async () => {
  const { largestExpenses } = await getInsightsOf([
    ...[300, 900, 100, 700, 500].map((amountMinor) => ({ amountMinor })),
    { amountMinor: 1000, currency: 'JPY', rateToBase: '0.0061' },
    { categoryName: 'Salary', amountMinor: 265_000 },
  ]);

  expect(largestExpenses.map(({ baseAmountMinor }) => baseAmountMinor)).toEqual([
    900, 700, 610, 500, 300,
  ]);
});

test('the trend includes months with no spending', async () => {
  const { trend } = await getInsightsOf([
    { amountMinor: 900, date: '2026-09-30' },
    { amountMinor: 100, date: '2026-10-01' },
    { amountMinor: 200, date: '2027-03-31' },
  ]);

  expect(trend.map(({ spentMinor }) => spentMinor)).toEqual([100, 0, 0, 0, 0, 200]);
});

test('compares with the same days of the previous month', async () => {
  const { comparison } = await getInsightsOf([
    { amountMinor: 1000, date: '2027-02-18' },
    { amountMinor: 5000, date: '2027-02-19' },
    { amountMinor: 300, date: '2027-03-18' },
    { amountMinor: 9000, date: '2027-03-19' },
  ]);

  expect(comparison.differenceMinor).toBe(-700);
});

test('has no comparison in the first month of use', async () => {
  expect((await getInsightsOf([{ amountMinor: 450 }])).comparison).toBeNull();
});

test('on 31 July, Dashboard, Transactions, Insights and a budget all use 18.00', async () => {
  setClock('2026-07-31T23:00:00');
  await addBudget(database);
  const records = [
    { amountMinor: 500, date: '2026-06-30' },
    { amountMinor: 700, date: '2026-07-01' },
    { amountMinor: 1100, date: '2026-07-31' },
  ];

  const { categoryTotals, month } = await getInsightsOf(records, '2026-07-31');

  expect(categoryTotals).toMatchObject([{ spentMinor: 1800 }]);
  expect((await getDashboardSummary(database, '2026-07-31')).monthToDateTotals.expenseMinor).toBe(
    1800,
  );
  expect((await getListSummary(database, { range: month })).expenseMinor).toBe(1800);
  expect(await listActiveBudgetProgress(database, '2026-07-31', 1)).toMatchObject([
    { spentMinor: 1800 },
  ]);
});
