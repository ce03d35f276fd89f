import { getBudgetProgress, listBudgets } from '@/database/budget-queries';
import { insertTransactions } from '@/database/insert-transactions';
import { getLastRates, setLastRate } from '@/database/last-rates';
import { getSettings } from '@/database/settings';
import { findTransaction } from '@/database/transaction-queries';
import { getTotals } from '@/database/transaction-totals';
import { deleteTransactionRow } from '@/database/transactions';
import { createDueTransactions } from '@/features/recurrence/create-due-transactions';
import { setClock } from '@test/clock';
import {
  addBudget,
  addTransaction,
  createTestContext,
  createTestDatabase,
  createTransactionInput,
  openNodeSqliteConnection,
  readAllTables,
  rejectQueries,
} from '@test/database';

import { convertBaseCurrency } from './change-base-currency';

const JPY_REQUEST = { baseCurrency: 'JPY', rate: '160' };

beforeEach(() => setClock());

describe('transactions', () => {
  test.each([
    {
      name: 'an amount in the previous base takes the rate, rounded half away from zero',
      record: { amountMinor: 450, currency: 'EUR' },
      expectedColumns: { rateToBase: '163', baseAmountMinor: 734 },
    },
    {
      name: 'a foreign amount is recomputed from amountMinor, not from its rounded base amount',
      record: { amountMinor: 100, currency: 'USD', rateToBase: '1.005' },
      expectedColumns: { rateToBase: '163.815', baseAmountMinor: 164 },
    },
    {
      name: 'an amount in the new base gets rate 1',
      record: { amountMinor: 1500, currency: 'JPY', rateToBase: '0.0061' },
      expectedColumns: { rateToBase: '1', baseAmountMinor: 1500 },
    },
    {
      name: 'an archived transaction is converted',
      record: { amountMinor: 100, currency: 'EUR', archived: true },
      expectedColumns: { rateToBase: '163', baseAmountMinor: 163 },
    },
  ])('$name', async ({ record, expectedColumns }) => {
    const database = await createTestDatabase();
    const id = await addTransaction(database, record);

    await convertBaseCurrency(database, { baseCurrency: 'JPY', rate: '163' });

    expect(await findTransaction(database, id)).toMatchObject({ ...record, ...expectedColumns });
  });

  test('each row of several batches is converted exactly once', async () => {
    const database = await createTestDatabase();
    const input = await createTransactionInput(database, { amountMinor: 100 });
    await insertTransactions(database, Array(1201).fill(input), 'EUR');

    await convertBaseCurrency(database, JPY_REQUEST);

    const totals = await getTotals(database, { range: { start: '2027-03-01', end: '2027-03-31' } });
    expect(totals.expenseMinor).toBe(192_160);
  });
});

describe('budgets', () => {
  test('every limit is converted with the spending, so usage stays at 25% with no alert', async () => {
    const database = await createTestDatabase();
    await addBudget(database, {
      revisions: [
        { effectiveFrom: '2027-02-01', limitMinor: 10_000 },
        { effectiveFrom: '2027-03-01', limitMinor: 20_000 },
      ],
    });
    await addTransaction(database, { amountMinor: 5000 });

    await convertBaseCurrency(database, JPY_REQUEST);

    const [budget] = await listBudgets(database);
    expect(await getBudgetProgress(database, budget, '2027-02-01', 1)).toMatchObject({
      limitMinor: 16_000,
    });
    expect(await getBudgetProgress(database, budget, '2027-03-01', 1)).toMatchObject({
      limitMinor: 32_000,
      spentMinor: 8000,
    });
    expect((await readAllTables(database)).budgetAlertLog).toEqual([]);
  });

  test('a limit that rounds to 0 becomes 1 minor unit', async () => {
    const database = await createTestDatabase({ baseCurrency: 'VND' });
    await addBudget(database, { limitMinor: 10 });

    await convertBaseCurrency(database, { baseCurrency: 'EUR', rate: '0.000036' });

    expect((await listBudgets(database))[0].revisions).toMatchObject([{ limitMinor: 1 }]);
  });

  test('a limit may exceed the maximum transaction amount', async () => {
    const database = await createTestDatabase();
    await addBudget(database, { period: 'yearly', limitMinor: 5_000_000 });

    await convertBaseCurrency(database, { baseCurrency: 'VND', rate: '27500' });

    expect((await listBudgets(database))[0].revisions).toMatchObject([
      { limitMinor: 1_375_000_000 },
    ]);
  });
});

describe('lastRates', () => {
  test('rates are converted, the previous base is added and the new base is removed', async () => {
    const database = await createTestDatabase();
    await addTransaction(database, { currency: 'USD', rateToBase: '0.92' });
    await addTransaction(database, { currency: 'JPY', rateToBase: '0.0061' });

    await convertBaseCurrency(database, JPY_REQUEST);

    expect(await getLastRates(database)).toEqual({ EUR: '160', USD: '147.2' });
  });

  test.each([
    { currency: 'EUR', rateToBase: '1', expectedBaseAmount: 1600 },
    { currency: 'USD', rateToBase: '0.92', expectedBaseAmount: 1472 },
    { currency: 'JPY', rateToBase: '0.0061', expectedBaseAmount: 1000 },
  ])(
    'a recurrence rule in $currency keeps its amount and still has a rate',
    async ({ currency, rateToBase, expectedBaseAmount }) => {
      const context = await createTestContext();
      const recurrence = { frequency: 'monthly', endDate: null };
      const firstId = await addTransaction(context.database, {
        amountMinor: 1000,
        currency,
        rateToBase,
        recurrence,
      });
      await deleteTransactionRow(context.database, firstId);

      await convertBaseCurrency(context.database, JPY_REQUEST);
      await createDueTransactions(context, '2027-04-18');

      expect((await readAllTables(context.database)).transactions).toMatchObject([
        { amountMinor: 1000, currency, baseAmountMinor: expectedBaseAmount },
      ]);
    },
  );
});

describe('with no stored amounts', () => {
  test('no rate is required', async () => {
    const database = await createTestDatabase();

    await convertBaseCurrency(database, { baseCurrency: 'JPY', rate: null });

    expect((await getSettings(database)).baseCurrency).toBe('JPY');
  });

  test('rates relative to the previous base are discarded', async () => {
    const database = await createTestDatabase();
    await setLastRate(database, 'USD', '0.92');

    await convertBaseCurrency(database, { baseCurrency: 'JPY', rate: null });

    expect(await getLastRates(database)).toEqual({});
  });
});

describe('the database is unchanged after', () => {
  test.each([
    { name: 'a missing rate', request: { rate: null }, expectedError: 'rate must not be null' },
    {
      name: 'an unchanged currency',
      request: { baseCurrency: 'EUR' },
      expectedError: 'must differ',
    },
    {
      name: 'a limit above 10^14',
      request: { rate: '2000000000000' },
      expectedError: 'CHECK constraint',
    },
    { name: 'a failure in the budget step', failingSql: 'update "budgetRevisions"' },
    { name: 'a failure in the lastRates step', failingSql: 'insert into "lastRates"' },
    { name: 'a failure in the settings step', failingSql: 'update "settings"' },
  ])('$name', async ({ request, failingSql, expectedError = 'simulated failure' }) => {
    const connection = rejectQueries(
      openNodeSqliteConnection(),
      (sql) => failingSql !== undefined && sql.startsWith(failingSql),
    );
    const database = await createTestDatabase({}, connection);
    await addBudget(database);
    await addTransaction(database);
    const expectedTables = await readAllTables(database);

    await expect(
      convertBaseCurrency(database, { ...JPY_REQUEST, ...request }),
    ).rejects.toMatchObject({
      message: expect.stringContaining(expectedError),
    });

    expect(await readAllTables(database)).toEqual(expectedTables);
  });
});
