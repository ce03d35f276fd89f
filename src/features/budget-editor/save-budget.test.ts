import { findBudget, listBudgets } from '@/database/budget-queries';
import { deleteBudget, setBudgetActive } from '@/database/budget-writes';
import { changeBudget, listAlertTitles, saveRecord } from '@test/budgets';
import { setClock } from '@test/clock';
import {
  addBudget,
  addTransaction,
  createTestContext,
  getCategoryByName,
  readAllTables,
} from '@test/database';

import { saveBudget } from './save-budget';

const JANUARY_REVISION = { limitMinor: 10_000, effectiveFrom: '2027-01-01' };

let context;
let database;

beforeEach(async () => {
  setClock();
  context = await createTestContext();
  database = context.database;
});

test.each([
  ['weekly', '2027-03-15'],
  ['monthly', '2027-03-01'],
  ['yearly', '2027-01-01'],
])('a new %s budget starts on %s', async (period, effectiveFrom) => {
  const fields = {
    name: 'Food',
    period,
    thresholdPct: 75,
    categoryIds: [(await getCategoryByName(database, 'Food')).id],
  };

  const id = await saveBudget(database, { input: { ...fields, limitMinor: 500 } });

  expect(await listBudgets(database)).toEqual([
    { id, ...fields, active: true, endedOn: null, revisions: [{ limitMinor: 500, effectiveFrom }] },
  ]);
});

describe('a budget with finished periods', () => {
  let id;

  beforeEach(async () => {
    id = await addBudget(database, { categoryNames: ['Food'], revisions: [JANUARY_REVISION] });
  });

  test("a second limit change replaces the period's revision", async () => {
    await changeBudget(database, id, { limitMinor: 15_000 });
    await changeBudget(database, id, { limitMinor: 18_000 });

    expect((await findBudget(database, id)).revisions).toEqual([
      JANUARY_REVISION,
      { limitMinor: 18_000, effectiveFrom: '2027-03-01' },
    ]);
  });

  test('other changes add no revision', async () => {
    const changes = { name: 'Everything', thresholdPct: 90, categoryIds: [] };

    await changeBudget(database, id, changes);

    expect(await findBudget(database, id)).toMatchObject({
      ...changes,
      revisions: [JANUARY_REVISION],
    });
  });

  test('a change of period ends it and starts a new budget', async () => {
    const replacementId = await changeBudget(database, id, { period: 'weekly', limitMinor: 2500 });

    expect(await listBudgets(database)).toMatchObject([
      {
        id,
        period: 'monthly',
        active: false,
        endedOn: '2027-02-28',
        revisions: [JANUARY_REVISION],
      },
      {
        id: replacementId,
        period: 'weekly',
        active: true,
        revisions: [{ limitMinor: 2500, effectiveFrom: '2027-03-15' }],
      },
    ]);
  });

  test('the replacement of a paused budget is paused', async () => {
    await setBudgetActive(database, id, false);

    const replacementId = await changeBudget(database, id, { period: 'weekly' });

    expect((await findBudget(database, replacementId)).active).toBe(false);
  });

  test('an ended budget cannot be changed', async () => {
    await changeBudget(database, id, { period: 'weekly' });

    await expect(changeBudget(database, id, { limitMinor: 1 })).rejects.toThrow('has ended');
  });

  test('a failed save changes nothing', async () => {
    const expectedTables = await readAllTables(database);

    const saving = changeBudget(database, id, { period: 'weekly', categoryIds: ['unknown'] });

    await expect(saving).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_FOREIGNKEY' });
    expect(await readAllTables(database)).toEqual(expectedTables);
  });

  test('deleting it removes its rows and keeps the transactions', async () => {
    await addTransaction(database, { amountMinor: 9000 });

    await deleteBudget(database, id);

    expect(await readAllTables(database)).toMatchObject({
      budgets: [],
      budgetRevisions: [],
      budgetCategories: [],
      budgetAlertLog: [],
      transactions: [{ amountMinor: 9000 }],
    });
  });
});

describe('a budget in its first period', () => {
  test('a change of period updates it in place', async () => {
    const id = await addBudget(database);

    await changeBudget(database, id, { period: 'weekly' });

    expect(await listBudgets(database)).toMatchObject([
      { id, period: 'weekly', endedOn: null, revisions: [{ effectiveFrom: '2027-03-15' }] },
    ]);
  });

  test('an alert for the month does not suppress one for a week with the same start', async () => {
    setClock('2027-03-02T09:00:00');
    const id = await addBudget(database);
    await addTransaction(database, { amountMinor: 8500 });
    await changeBudget(database, id, { period: 'weekly', limitMinor: 20_000 });

    await saveRecord(context, { amountMinor: 8500 });

    expect(listAlertTitles(context)).toEqual(['Food budget: 85% used']);
  });
});
