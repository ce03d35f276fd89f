import type { Database } from '@/database/database';
import { insertTransactions } from '@/database/insert-transactions';
import type { TransactionInput } from '@/database/transactions';
import { createDueTransactions } from '@/features/recurrence/create-due-transactions';
import { type LocalDate, shiftDate } from '@/lib/dates/local-date';
import { combineDateAndTime } from '@/lib/dates/offset-date-time';
import { getMonthRange, getPeriodRange } from '@/lib/dates/periods';

import { PURCHASE_PATTERNS } from './purchase-patterns';
import { createRandom } from './random';
import {
  addBudget,
  addTransaction,
  createTransactionInput,
  type TransactionRecord,
} from './records';
import { createFakeNotifications } from '../fakes/fake-notifications';

/** Adds a household's last twelve months in EUR: purchases, rent, pay and a trip abroad. */
export async function addSampleYear(database: Database, today: LocalDate): Promise<void> {
  const firstDate = getMonthRange(today, -11).start;
  const recurrence = { frequency: 'monthly', endDate: null } as const;
  const trip = { currency: 'USD', rateToBase: '0.92', tagNames: ['new york'] };
  const records: TransactionRecord[] = [
    { categoryName: 'Home', note: 'Rent', amountMinor: 65_000, date: firstDate, recurrence },
    {
      categoryName: 'Salary',
      note: 'Monthly pay',
      amountMinor: 265_000,
      date: firstDate,
      recurrence,
    },
    {
      categoryName: 'Leisure',
      note: 'Hotel',
      amountMinor: 42_000,
      date: shiftDate(today, -75),
      ...trip,
    },
    {
      categoryName: 'Food',
      note: 'Diner',
      amountMinor: 3150,
      date: shiftDate(today, -74),
      ...trip,
    },
    {
      categoryName: 'Other income',
      note: 'Sold old bike',
      amountMinor: 12_000,
      date: shiftDate(today, -4),
      archived: true,
    },
    {
      categoryName: 'Leisure',
      note: 'Film rental',
      amountMinor: 1000,
      currency: 'USD',
      rateToBase: '0.92',
      date: shiftDate(today, -1),
    },
    { categoryName: 'Transport', note: 'Tram', amountMinor: 320 },
    { categoryName: 'Food', note: 'Flat white', amountMinor: 450, tagNames: ['work'] },
    { categoryName: 'Food', note: 'Corner Market', amountMinor: 2340 },
  ];
  await insertTransactions(database, await createPurchases(database, firstDate, today), 'EUR');
  for (const record of records) await addTransaction(database, record);
  await createDueTransactions({ database, notifications: createFakeNotifications() }, today);
}

/** Adds a weekly and two monthly budgets with half a year of history. */
export async function addSampleBudgets(database: Database, today: LocalDate): Promise<void> {
  const getMonthStart = (offset: number): LocalDate => getMonthRange(today, offset).start;
  await addBudget(database, {
    name: 'Food',
    categoryNames: ['Food'],
    revisions: [
      { limitMinor: 35_000, effectiveFrom: getMonthStart(-8) },
      { limitMinor: 40_000, effectiveFrom: getMonthStart(-1) },
    ],
  });
  await addBudget(database, {
    name: 'Shopping',
    categoryNames: ['Shopping'],
    revisions: [{ limitMinor: 10_000, effectiveFrom: getMonthStart(-5) }],
  });
  await addBudget(database, {
    name: 'Getting around',
    period: 'weekly',
    categoryNames: ['Transport'],
    revisions: [{ limitMinor: 4000, effectiveFrom: getPeriodRange('week', today, 1, -25).start }],
  });
}

async function createPurchases(
  database: Database,
  firstDate: LocalDate,
  today: LocalDate,
): Promise<TransactionInput[]> {
  const random = createRandom(7);
  const inputs: TransactionInput[] = [];
  for (const pattern of PURCHASE_PATTERNS) {
    const template = await createTransactionInput(database, pattern);
    for (let date = firstDate; date < today; date = shiftDate(date, 1)) {
      if (random.getInteger(1, 100) > pattern.dailyChancePct) continue;
      const time = `${random.getInteger(10, 20)}:${random.getInteger(10, 59)}:00`;
      inputs.push({
        ...template,
        note: random.pickItem(pattern.notes),
        amountMinor: Math.round(random.getInteger(...pattern.amountRangeMinor) / 10) * 10,
        occurredAt: combineDateAndTime(date, time),
      });
    }
  }
  return inputs;
}
