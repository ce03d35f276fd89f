import { findBudget } from '@/database/budget-queries';
import { endBudget } from '@/database/budget-writes';
import { saveTransaction } from '@/features/transactions/save-transaction';
import { setClock } from '@test/clock';
import {
  addBudget,
  addTransaction,
  createFakeNotifications,
  createTestDatabase,
  createTransactionInput,
  openNodeSqliteConnection,
  readAllTables,
  rejectQueries,
} from '@test/database';

import { changeWeekStart } from './change-week-start';

const TODAY = '2026-03-10';
const THURSDAY = 4;

beforeEach(() => setClock(`${TODAY}T12:00:00`));

function listRevisions(database) {
  return database
    .selectFrom('budgetRevisions')
    .select(['effectiveFrom', 'limitMinor'])
    .orderBy('effectiveFrom')
    .execute();
}

test('the current week keeps its limit, and the later of two colliding revisions is kept', async () => {
  const database = await createTestDatabase();
  await addBudget(database, {
    period: 'weekly',
    revisions: [
      { effectiveFrom: '2026-03-09', limitMinor: 3000 },
      { effectiveFrom: '2026-03-02', limitMinor: 2000 },
      { effectiveFrom: '2026-02-23', limitMinor: 1000 },
    ],
  });

  await changeWeekStart(database, THURSDAY, TODAY);

  expect(await listRevisions(database)).toEqual([
    { effectiveFrom: '2026-02-26', limitMinor: 2000 },
    { effectiveFrom: '2026-03-05', limitMinor: 3000 },
  ]);
});

test('a monthly revision does not move', async () => {
  const database = await createTestDatabase();
  await addBudget(database, { period: 'monthly', limitMinor: 5000 });

  await changeWeekStart(database, THURSDAY, TODAY);

  expect(await listRevisions(database)).toEqual([
    { effectiveFrom: '2026-03-01', limitMinor: 5000 },
  ]);
});

test('the last week of an ended budget does not become the current week', async () => {
  const database = await createTestDatabase();
  const id = await addBudget(database, {
    period: 'weekly',
    revisions: [{ effectiveFrom: '2026-03-02', limitMinor: 1000 }],
  });
  await endBudget(database, id, '2026-03-08');

  await changeWeekStart(database, THURSDAY, TODAY);

  expect(await findBudget(database, id)).toMatchObject({
    revisions: [{ effectiveFrom: '2026-02-26' }],
    endedOn: '2026-03-04',
  });
});

test('an alert of the current week does not repeat', async () => {
  const database = await createTestDatabase();
  const notifications = createFakeNotifications();
  await addBudget(database, { period: 'weekly', limitMinor: 10_000 });
  await addTransaction(database, { amountMinor: 8500 });

  await changeWeekStart(database, THURSDAY, TODAY);
  const input = await createTransactionInput(database, { amountMinor: 100 });
  await saveTransaction({ database, notifications }, { input });

  expect(notifications.deliveredNotifications).toEqual([]);
});

test('the later of two colliding alert log rows is kept with its other columns', async () => {
  const database = await createTestDatabase();
  const budgetId = await addBudget(database, { period: 'weekly' });
  const laterRow = {
    budgetId,
    level: 'threshold',
    periodStart: '2026-03-02',
    sentAt: '2026-03-04T10:00:00.000Z',
    isDismissed: 1,
  };
  const earlierRow = { ...laterRow, periodStart: '2026-02-23', isDismissed: 0 };
  await database.insertInto('budgetAlertLog').values([laterRow, earlierRow]).execute();

  await changeWeekStart(database, THURSDAY, TODAY);

  expect((await readAllTables(database)).budgetAlertLog).toEqual([
    { ...laterRow, periodStart: '2026-02-26' },
  ]);
});

test('a failure in the last step leaves the database unchanged', async () => {
  const connection = rejectQueries(openNodeSqliteConnection(), (sql) =>
    sql.startsWith('update "settings"'),
  );
  const database = await createTestDatabase({}, connection);
  await addBudget(database, { period: 'weekly' });
  const expectedTables = await readAllTables(database);

  await expect(changeWeekStart(database, THURSDAY, TODAY)).rejects.toThrow('simulated failure');

  expect(await readAllTables(database)).toEqual(expectedTables);
});
