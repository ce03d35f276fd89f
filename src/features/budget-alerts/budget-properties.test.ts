// Runs random operations against the app and against an in-memory model of the rules.
import fc from 'fast-check';

import { listActiveBudgetProgress } from '@/database/budget-queries';
import { getListSummary } from '@/database/transaction-totals';
import { findBudgetHistory } from '@/features/budget-history/find-budget-history';
import { getDashboardSummary } from '@/features/dashboard/get-dashboard-summary';
import { getInsights } from '@/features/insights/get-insights';
import { deleteTransaction } from '@/features/transactions/delete-transaction';
import { countDays, getToday, shiftDate } from '@/lib/dates/local-date';
import { getMonthRange } from '@/lib/dates/periods';
import { sumSpending } from '@/lib/insights/donut-slices';
import { changeBudget, listAlertTitles, saveRecord } from '@test/budgets';
import { setClock } from '@test/clock';
import { addBudget, createTestDatabase, createTestServices } from '@test/database';

const RUN_OPTIONS = { numRuns: 20 };
const EARLIER_MONDAY = '2027-01-04';

const BUDGETS = [
  {
    name: 'Everything',
    period: 'monthly',
    thresholdPct: 80,
    limitMinor: 20_000,
    categoryNames: [],
  },
  { name: 'Food', period: 'weekly', thresholdPct: 50, limitMinor: 6000, categoryNames: ['Food'] },
  {
    name: 'Basics',
    period: 'yearly',
    thresholdPct: 70,
    limitMinor: 25_000,
    categoryNames: ['Food', 'Home'],
  },
];

const recordArbitrary = fc.record({
  categoryName: fc.constantFrom('Food', 'Home', 'Leisure', 'Salary'),
  amountMinor: fc.integer({ min: 1, max: 8000 }),
  dayOffset: fc.integer({ min: -8, max: 4 }),
});

const operationsArbitrary = fc.array(
  fc.oneof(
    { weight: 4, arbitrary: fc.record({ kind: fc.constant('add'), record: recordArbitrary }) },
    fc.record({ kind: fc.constant('edit'), index: fc.nat(), record: recordArbitrary }),
    fc.record({ kind: fc.constant('delete'), index: fc.nat() }),
    fc.record({
      kind: fc.constant('changeLimit'),
      index: fc.nat(),
      limitMinor: fc.integer({ min: 1, max: 40_000 }),
    }),
    fc.record({ kind: fc.constant('advanceClock'), dayCount: fc.integer({ min: 1, max: 9 }) }),
  ),
  { minLength: 15, maxLength: 40 },
);

function getPeriodKey(period, date) {
  if (period === 'weekly') return Math.ceil(countDays(EARLIER_MONDAY, date) / 7);
  return date.slice(0, period === 'monthly' ? 7 : 4);
}

function countsTowardBudget({ period, categoryNames }, { categoryName, date }) {
  const isCategoryCovered =
    categoryNames.length > 0 ? categoryNames.includes(categoryName) : categoryName !== 'Salary';
  return isCategoryCovered && getPeriodKey(period, date) === getPeriodKey(period, getToday());
}

function getExpectedSpending(model, budget, lastDate = '9999-12-31') {
  return [...model.records.values()]
    .filter((record) => countsTowardBudget(budget, record) && record.date <= lastDate)
    .reduce((sum, { amountMinor }) => sum + amountMinor, 0);
}

function addExpectedAlerts(model, savedRecord) {
  for (const budget of model.budgets.filter((budget) => countsTowardBudget(budget, savedRecord))) {
    const usagePct = Math.floor((getExpectedSpending(model, budget) * 100) / budget.limitMinor);
    const key = `${budget.name} ${getPeriodKey(budget.period, getToday())}`;
    const previousMaxPct = model.maxUsagePcts.get(key) ?? 0;
    const hasCrossed = (levelPct) => previousMaxPct < levelPct && usagePct >= levelPct;

    if (hasCrossed(100)) model.alertTitles.push(`${budget.name} budget exceeded`);
    else if (hasCrossed(budget.thresholdPct))
      model.alertTitles.push(`${budget.name} budget: ${usagePct}% used`);
    model.maxUsagePcts.set(key, Math.max(previousMaxPct, usagePct));
  }
}

async function applyOperation(context, model, operation) {
  // undefined for "add", and while there are no transactions.
  const id = [...model.records.keys()][operation.index % model.records.size];
  switch (operation.kind) {
    case 'add':
    case 'edit': {
      const record = {
        ...operation.record,
        date: shiftDate(getToday(), operation.record.dayOffset),
      };
      model.records.set(await saveRecord(context, { id, ...record }), record);
      return addExpectedAlerts(model, record);
    }
    case 'delete':
      if (model.records.delete(id)) await deleteTransaction(context, id);
      return;
    case 'changeLimit': {
      const budget = model.budgets[operation.index % BUDGETS.length];
      budget.limitMinor = operation.limitMinor;
      return changeBudget(context.database, budget.id, { limitMinor: operation.limitMinor });
    }
    case 'advanceClock':
      return setClock(`${shiftDate(getToday(), operation.dayCount)}T09:00:00`);
  }
}

async function runOperations(operations) {
  setClock();
  const context = { ...createTestServices(), database: await createTestDatabase() };
  const model = { budgets: [], records: new Map(), maxUsagePcts: new Map(), alertTitles: [] };
  for (const budget of BUDGETS)
    model.budgets.push({ ...budget, id: await addBudget(context.database, budget) });
  for (const operation of operations) await applyOperation(context, model, operation);
  return { ...context, model };
}

test('no alert repeats and none is missed', async () => {
  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    const { notifications, model } = await runOperations(operations);

    expect(listAlertTitles({ notifications })).toEqual(model.alertTitles);
  });
  await fc.assert(property, RUN_OPTIONS);
});

test('Dashboard, Transactions, Budgets, History and Insights agree', async () => {
  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    const { database, model } = await runOperations(operations);
    const today = getToday();
    const month = getMonthRange(today);
    const [monthlyBudget] = model.budgets;
    const expectedMinor = getExpectedSpending(model, monthlyBudget);

    const dashboard = await getDashboardSummary(database, today);
    const listSummary = await getListSummary(database, { range: month });
    const progressList = await listActiveBudgetProgress(database, today, 1);
    const history = await findBudgetHistory(database, monthlyBudget.id, today, 1);
    const insights = await getInsights(database, month, today);

    expect(dashboard.monthToDateTotals.expenseMinor).toBe(
      getExpectedSpending(model, monthlyBudget, today),
    );
    expect(listSummary.expenseMinor).toBe(expectedMinor);
    expect(progressList.find(({ budget }) => budget.id === monthlyBudget.id).spentMinor).toBe(
      expectedMinor,
    );
    expect(history.periods[0].spentMinor).toBe(expectedMinor);
    expect(sumSpending(insights.categoryTotals)).toBe(expectedMinor);
    expect(insights.trend.at(-1).spentMinor).toBe(expectedMinor);
  });
  await fc.assert(property, RUN_OPTIONS);
});
