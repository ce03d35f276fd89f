/** @timezone Asia/Kolkata */
import { setClock } from '@test/clock';
import { addTransaction, createTestDatabase } from '@test/database';

import { getDashboardSummary } from './get-dashboard-summary';

async function getSummaryOf(records, today = '2027-03-18') {
  const database = await createTestDatabase();
  for (const record of records) await addTransaction(database, record);
  return getDashboardSummary(database, today);
}

test("today's balance is income minus expenses, including archived ones", async () => {
  const { todayTotals } = await getSummaryOf([
    { categoryName: 'Salary', amountMinor: 2000, date: '2027-03-18' },
    { amountMinor: 450, date: '2027-03-18', archived: true },
    { amountMinor: 100, date: '2027-03-17' },
  ]);

  expect(todayTotals.balanceMinor).toBe(1550);
});

test('month to date runs from the first of the month to the end of today', async () => {
  const dates = ['2027-02-28', '2027-03-01', '2027-03-18', '2027-03-19'];

  const { monthToDateTotals } = await getSummaryOf(
    dates.map((date) => ({ date, amountMinor: 100 })),
  );

  expect(monthToDateTotals.expenseMinor).toBe(200);
});

test('totals add the base amounts of currencies with different digits', async () => {
  const { todayTotals } = await getSummaryOf([
    { amountMinor: 1235, currency: 'BHD', rateToBase: '2.45', date: '2027-03-18' },
    { amountMinor: 1500, currency: 'JPY', rateToBase: '0.0061', date: '2027-03-18' },
  ]);

  expect(todayTotals.expenseMinor).toBe(1218);
});

test.each([
  ['2026-08-31', 1000],
  ['2026-09-01', 2000],
])(
  'transactions half a second apart at midnight count in their own month on %s',
  async (today, expectedMinor) => {
    const database = await createTestDatabase();
    setClock('2026-08-31T23:59:59.500');
    await addTransaction(database, { amountMinor: 1000 });
    setClock('2026-09-01T00:00:00.000');
    await addTransaction(database, { amountMinor: 2000 });

    expect((await getDashboardSummary(database, today)).monthToDateTotals.expenseMinor).toBe(
      expectedMinor,
    );
  },
);

test('the recent list has the five newest transactions', async () => {
  const { recentTransactions } = await getSummaryOf(
    [3, 1, 6, 2, 5, 4].map((day) => ({ date: `2027-03-0${day}`, amountMinor: day })),
  );

  expect(recentTransactions.map(({ amountMinor }) => amountMinor)).toEqual([6, 5, 4, 3, 2]);
});

test('the recent list compares instants, not local dates, with the end of today', async () => {
  const { recentTransactions } = await getSummaryOf([
    { note: 'Tokyo', occurredAt: '2027-03-19T01:00:00+09:00' },
    { note: 'New York', occurredAt: '2027-03-18T20:00:00-04:00' },
  ]);

  expect(recentTransactions.map(({ note }) => note)).toEqual(['Tokyo']);
});

test('an archived transaction is not recent, but the Dashboard is not empty', async () => {
  const summary = await getSummaryOf([{ date: '2027-03-18', archived: true }]);

  expect(summary).toMatchObject({ isEmpty: false, recentTransactions: [] });
});
