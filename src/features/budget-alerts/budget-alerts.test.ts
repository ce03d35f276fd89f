import { setBudgetActive } from '@/database/budget-writes';
import { deleteTransaction } from '@/features/transactions/delete-transaction';
import { changeBudget, listAlertTitles, saveRecord } from '@test/budgets';
import { setClock } from '@test/clock';
import {
  addBudget,
  addTransaction,
  createTestContext,
  createTestDatabase,
  openNodeSqliteConnection,
  rejectQueries,
} from '@test/database';

let context;
let budgetId;

function listLoggedLevels() {
  return context.database.selectFrom('budgetAlertLog').select('level').orderBy('level').execute();
}

beforeEach(async () => {
  setClock();
  context = await createTestContext();
  budgetId = await addBudget(context.database, { categoryNames: ['Food'] });
});

test('crossing the threshold sends a notification that opens the budget', async () => {
  await saveRecord(context, { amountMinor: 8299 });

  expect(context.notifications.deliveredNotifications).toEqual([
    {
      title: 'Food budget: 82% used',
      body: "Tap to see this month's spending.",
      path: `/budget/${budgetId}`,
    },
  ]);
});

test('each level is sent once in a period', async () => {
  for (const amountMinor of [7999, 1, 1999, 1, 500]) await saveRecord(context, { amountMinor });

  expect(listAlertTitles(context)).toEqual(['Food budget: 80% used', 'Food budget exceeded']);
});

test('a save past both levels sends only "exceeded" and logs both', async () => {
  await saveRecord(context, { amountMinor: 12_000 });

  expect(listAlertTitles(context)).toEqual(['Food budget exceeded']);
  expect(await listLoggedLevels()).toEqual([{ level: 'exceeded' }, { level: 'threshold' }]);
});

test('a level is sent again in the next period', async () => {
  await addTransaction(context.database, { amountMinor: 8500 });
  setClock('2027-04-01T00:00:00');

  await saveRecord(context, { amountMinor: 9000 });

  expect(listAlertTitles(context)).toEqual(['Food budget: 90% used']);
});

test('an edit that moves an expense into the budget sends an alert', async () => {
  const id = await addTransaction(context.database, { categoryName: 'Home', amountMinor: 8500 });

  await saveRecord(context, { id, categoryName: 'Food', amountMinor: 8500 });

  expect(listAlertTitles(context)).toEqual(['Food budget: 85% used']);
});

test('one expense alerts every budget that covers it', async () => {
  await addBudget(context.database, {
    name: 'Everything',
    period: 'weekly',
    thresholdPct: 50,
    limitMinor: 17_000,
  });

  await saveRecord(context, { amountMinor: 8500 });

  expect(listAlertTitles(context)).toEqual([
    'Food budget: 85% used',
    'Everything budget: 50% used',
  ]);
});

test('a foreign expense counts at its base amount', async () => {
  await saveRecord(context, { amountMinor: 10_000, currency: 'USD', rateToBase: '0.92' });

  expect(listAlertTitles(context)).toEqual(['Food budget: 92% used']);
});

test('archived and future-dated expenses of the period count', async () => {
  await addTransaction(context.database, { amountMinor: 4000, archived: true });

  await saveRecord(context, { amountMinor: 4500, date: '2027-03-31' });

  expect(listAlertTitles(context)).toEqual(['Food budget: 85% used']);
});

test.each([
  ['an expense in the previous period', { date: '2027-02-28' }],
  ['an expense in the next period', { date: '2027-04-01' }],
  ['an expense in another category', { categoryName: 'Home' }],
  ['income', { categoryName: 'Salary' }],
])('%s sends nothing', async (_description, record) => {
  await saveRecord(context, { amountMinor: 50_000, ...record });

  expect(listAlertTitles(context)).toEqual([]);
});

test('a paused budget sends nothing', async () => {
  await setBudgetActive(context.database, budgetId, false);

  await saveRecord(context, { amountMinor: 12_000 });

  expect(listAlertTitles(context)).toEqual([]);
});

test('nothing is sent while notifications are switched off', async () => {
  context = await createTestContext({ notificationsOn: false });
  await addBudget(context.database);

  await saveRecord(context, { amountMinor: 12_000 });

  expect(listAlertTitles(context)).toEqual([]);
});

test('raising the limit does not reset the log', async () => {
  await addTransaction(context.database, { amountMinor: 8500 });
  await changeBudget(context.database, budgetId, { limitMinor: 20_000 });

  await saveRecord(context, { amountMinor: 8500 });

  expect(listAlertTitles(context)).toEqual([]);
});

test('deleting an expense does not reset the log', async () => {
  await deleteTransaction(context, await addTransaction(context.database, { amountMinor: 8500 }));

  await saveRecord(context, { amountMinor: 8500 });

  expect(listAlertTitles(context)).toEqual([]);
});

test.each([
  ['Home budget', 'Home budget exceeded'],
  ['Budget for the house', 'Budget for the house exceeded'],
  ['Budgeting course', 'Budgeting course budget exceeded'],
])('a budget named "%s" reads "%s"', async (name, expectedTitle) => {
  await addBudget(context.database, { name });

  await saveRecord(context, { categoryName: 'Home', amountMinor: 10_000 });

  expect(listAlertTitles(context)).toEqual([expectedTitle]);
});

test('concurrent saves send one alert', async () => {
  await addTransaction(context.database, { amountMinor: 7900 });

  await Promise.all([
    saveRecord(context, { amountMinor: 200 }),
    saveRecord(context, { amountMinor: 200 }),
  ]);

  expect(listAlertTitles(context)).toEqual(['Food budget: 81% used']);
});

test('a failed notification does not fail the save', async () => {
  jest.spyOn(context.notifications, 'send').mockRejectedValue(new Error('simulated failure'));

  await saveRecord(context, { amountMinor: 8500 });

  expect(await listLoggedLevels()).toEqual([{ level: 'threshold' }]);
});

test('a save that fails to commit neither logs nor sends an alert', async () => {
  let shouldRejectCommit = false;
  const connection = rejectQueries(
    openNodeSqliteConnection(),
    (sql) => shouldRejectCommit && sql === 'COMMIT',
  );
  context.database = await createTestDatabase({}, connection);
  await addBudget(context.database);
  shouldRejectCommit = true;

  await expect(saveRecord(context, { amountMinor: 8500 })).rejects.toThrow('COMMIT');

  expect(await listLoggedLevels()).toEqual([]);
  expect(listAlertTitles(context)).toEqual([]);
});
