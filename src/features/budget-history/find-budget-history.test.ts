import { convertBaseCurrency } from '@/features/base-currency/change-base-currency';
import { changeWeekStart } from '@/features/settings/change-week-start';
import { getToday } from '@/lib/dates/local-date';
import { changeBudget } from '@test/budgets';
import { setClock } from '@test/clock';
import {
  addBudget,
  addTransaction,
  createTestDatabase,
  interceptQueries,
  openNodeSqliteConnection,
} from '@test/database';

import { findBudgetHistory } from './find-budget-history';

const onQuery = jest.fn();
let database;

function addBudgetFrom(effectiveFrom: string, record = {}) {
  return addBudget(database, { revisions: [{ limitMinor: 10_000, effectiveFrom }], ...record });
}

/** Returns [start, spentMinor, limitMinor] for each period. */
async function listPeriods(id: string, weekStart = 1) {
  const { periods } = await findBudgetHistory(database, id, getToday(), weekStart);
  return periods.map(({ range, spentMinor, limitMinor }) => [range.start, spentMinor, limitMinor]);
}

beforeEach(async () => {
  setClock();
  database = await createTestDatabase({}, interceptQueries(openNodeSqliteConnection(), onQuery));
});

test('lists every period from the first revision, with the limit then in force', async () => {
  const id = await addBudgetFrom('2027-01-01');
  await changeBudget(database, id, { limitMinor: 15_000 });
  await addTransaction(database, { amountMinor: 100, date: '2026-12-31' });
  await addTransaction(database, { amountMinor: 200, date: '2027-01-31' });
  await addTransaction(database, { amountMinor: 300, date: '2027-03-01' });

  expect(await listPeriods(id)).toEqual([
    ['2027-03-01', 300, 15_000],
    ['2027-02-01', 0, 10_000],
    ['2027-01-01', 200, 10_000],
  ]);
});

test("counts only the budget's categories", async () => {
  const id = await addBudget(database, { period: 'yearly', categoryNames: ['Food', 'Home'] });
  for (const categoryName of ['Food', 'Home', 'Leisure'])
    await addTransaction(database, { categoryName, amountMinor: 100 });

  expect(await listPeriods(id)).toEqual([['2027-01-01', 200, 10_000]]);
});

test.each([
  [1, '2026-03-02'],
  [7, '2026-03-08'],
])(
  'with weekStart %i, Sunday 8 March 2026 is in the week from %s',
  async (weekStart, expectedStart) => {
    setClock('2026-03-08T12:00:00');
    const id = await addBudgetFrom(expectedStart, { period: 'weekly' });
    await addTransaction(database, { amountMinor: 900 });

    expect(await listPeriods(id, weekStart)).toEqual([[expectedStart, 900, 10_000]]);
  },
);

test('has the current period when a flight west puts today before the first revision', async () => {
  const id = await addBudgetFrom('2027-04-01');
  setClock('2027-03-31T20:00:00');

  expect(await listPeriods(id)).toEqual([['2027-03-01', 0, 10_000]]);
});

test('an ended budget stops at its last finished period', async () => {
  const id = await addBudgetFrom('2027-02-01');

  await changeBudget(database, id, { period: 'weekly' });

  expect(await listPeriods(id)).toEqual([['2027-02-01', 0, 10_000]]);
});

test('a change of weekStart leaves an ended budget with whole weeks', async () => {
  const id = await addBudgetFrom('2027-03-08', { period: 'weekly' });
  await changeBudget(database, id, { period: 'monthly' });

  await changeWeekStart(database, 7, getToday());

  const { periods } = await findBudgetHistory(database, id, getToday(), 7);
  expect(periods).toMatchObject([{ range: { start: '2027-03-07', end: '2027-03-13' } }]);
});

test('a change of weekStart does not apply a limit that was set after endedOn', async () => {
  const id = await addBudgetFrom('2027-03-08', { period: 'weekly' });
  await changeBudget(database, id, { limitMinor: 15_000 });
  await changeBudget(database, id, { period: 'monthly' });
  // On this date, the weeks from 8 and 15 March both map to Thursday 11 March.
  setClock('2027-03-23T12:00:00');

  await changeWeekStart(database, 4, getToday());

  expect(await listPeriods(id, 4)).toEqual([['2027-03-11', 0, 10_000]]);
});

test('a change of base currency converts every limit and total', async () => {
  const id = await addBudgetFrom('2027-02-01');
  await changeBudget(database, id, { limitMinor: 20_000 });
  await addTransaction(database, { amountMinor: 5000 });

  await convertBaseCurrency(database, { baseCurrency: 'JPY', rate: '160' });

  expect(await listPeriods(id)).toEqual([
    ['2027-03-01', 8000, 32_000],
    ['2027-02-01', 0, 16_000],
  ]);
});

test.each([
  [1, '2027-03-15'],
  [523, '2017-03-13'],
])('a history of %i weeks takes two queries', async (expectedPeriodCount, effectiveFrom) => {
  const id = await addBudgetFrom(effectiveFrom, { period: 'weekly' });
  onQuery.mockClear();

  expect(await listPeriods(id)).toHaveLength(expectedPeriodCount);
  expect(onQuery).toHaveBeenCalledTimes(2);
});
