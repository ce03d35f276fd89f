/** @timezone Europe/Berlin */
import fc from 'fast-check';

import { getLastRates } from '@/database/last-rates';
import { deleteRecurrenceRule, listRecurrenceRules } from '@/database/recurrence-rules';
import { deleteTransactionRow } from '@/database/transactions';
import { runBackup } from '@/features/backup/cloud-backup';
import { writeTransaction } from '@/features/transactions/save-transaction';
import { shiftDate } from '@/lib/dates/local-date';
import { RECURRENCE_FREQUENCIES } from '@/lib/recurrence/recurrence-schedule';
import { createInstall, listSources, runRestore } from '@test/backup';
import { setClock } from '@test/clock';
import {
  addBudget,
  addTransaction,
  createFakeNotifications,
  createTestDatabase,
  listStoredTransactions,
} from '@test/database';

import { createDueTransactions } from './create-due-transactions';

const MONTHLY = { frequency: 'monthly', endDate: null };

async function createContextWithRule(record = {}) {
  const database = await createTestDatabase();
  await addTransaction(database, {
    date: '2027-01-31',
    amountMinor: 65_000,
    recurrence: MONTHLY,
    ...record,
  });
  const [rule] = await listRecurrenceRules(database);
  return { database, notifications: createFakeNotifications(), rule };
}

async function listValues({ database }, propertyName) {
  const transactions = await listStoredTransactions(database);
  return transactions.map((transaction) => transaction[propertyName]);
}

test('three months away creates the three missed transactions', async () => {
  const context = await createContextWithRule();

  await createDueTransactions(context, '2027-05-02');

  expect(await listValues(context, 'localDate')).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

test('an occurrence keeps its wall-clock time across daylight saving time', async () => {
  const context = await createContextWithRule({ date: '2027-03-15' });

  await createDueTransactions(context, '2027-04-15');

  expect(await listValues(context, 'occurredAt')).toEqual([
    '2027-03-15T12:00:00+01:00',
    '2027-04-15T12:00:00+02:00',
  ]);
});

test("an occurrence has the rule's tags", async () => {
  const context = await createContextWithRule({ tagNames: ['flat'] });

  await createDueTransactions(context, '2027-02-28');

  expect(await listValues(context, 'tagNames')).toEqual([['flat'], ['flat']]);
});

test('concurrent runs create each occurrence once', async () => {
  const context = await createContextWithRule();

  await Promise.all([
    createDueTransactions(context, '2027-03-31'),
    createDueTransactions(context, '2027-03-31'),
  ]);

  expect(await listValues(context, 'localDate')).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
  ]);
});

test('the end date is the last day that can have an occurrence', async () => {
  const context = await createContextWithRule({
    recurrence: { frequency: 'monthly', endDate: '2027-02-28' },
  });

  await createDueTransactions(context, '2027-12-01');

  expect(await listValues(context, 'localDate')).toEqual(['2027-01-31', '2027-02-28']);
});

test('a restore duplicates no occurrence', async () => {
  const install = await createInstall();
  await addTransaction(install.database, { date: '2027-01-31', recurrence: MONTHLY });
  await createDueTransactions(install, '2027-02-28');
  await runBackup(install);
  await createDueTransactions(install, '2027-03-31');
  const [source] = await listSources(install.backupStore);

  await runRestore(install, source);
  await createDueTransactions(install, '2027-03-31');

  expect(await listValues(install, 'localDate')).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
  ]);
});

test('a deleted occurrence is not created again', async () => {
  const context = await createContextWithRule();
  await createDueTransactions(context, '2027-02-28');
  await deleteTransactionRow(context.database, (await listValues(context, 'id'))[1]);

  await createDueTransactions(context, '2027-03-01');

  expect(await listValues(context, 'localDate')).toEqual(['2027-01-31']);
});

test('deleting a rule keeps its transactions and creates no more', async () => {
  const context = await createContextWithRule();

  await deleteRecurrenceRule(context.database, context.rule.id);
  await createDueTransactions(context, '2027-06-01');

  expect(await listValues(context, 'localDate')).toEqual(['2027-01-31']);
});

test('an occurrence raises budget alerts', async () => {
  setClock('2027-02-28T09:00:00');
  const context = await createContextWithRule();
  await addBudget(context.database, { name: 'Household', limitMinor: 60_000 });

  await createDueTransactions(context, '2027-02-28');

  expect(context.notifications.deliveredNotifications).toMatchObject([
    { title: 'Household budget exceeded' },
  ]);
});

test('a rule that fails does not block another rule', async () => {
  const context = await createContextWithRule({ currency: 'USD', rateToBase: '0.9' });
  await addTransaction(context.database, { date: '2027-02-01', recurrence: MONTHLY });
  await context.database.deleteFrom('lastRates').execute();

  await expect(createDueTransactions(context, '2027-03-01')).rejects.toThrow(
    'no rate for currency "USD"',
  );

  expect(await listValues(context, 'localDate')).toEqual([
    '2027-01-31',
    '2027-02-01',
    '2027-03-01',
  ]);
});

describe('in a foreign currency', () => {
  const ownerRecord = { date: '2027-02-10', currency: 'USD', rateToBase: '0.95' };

  test('an occurrence uses the last rate', async () => {
    const context = await createContextWithRule({ currency: 'USD', rateToBase: '0.9' });
    await addTransaction(context.database, ownerRecord);

    await createDueTransactions(context, '2027-02-28');

    expect(await listValues(context, 'rateToBase')).toEqual(['0.9', '0.95', '0.95']);
  });

  test('an occurrence never sets the last rate', async () => {
    const context = await createContextWithRule({ currency: 'USD', rateToBase: '0.9' });
    await createDueTransactions(context, '2027-02-28');

    await addTransaction(context.database, ownerRecord);

    expect(await getLastRates(context.database)).toEqual({ USD: '0.95' });
  });

  test.each([
    ["editing an occurrence's note keeps the last rate", { note: 'Edited' }, '0.95'],
    ["editing an occurrence's rate sets the last rate", { rateToBase: '0.97' }, '0.97'],
  ])('%s', async (_name, changes, expectedRate) => {
    const context = await createContextWithRule({ currency: 'USD', rateToBase: '0.9' });
    await createDueTransactions(context, '2027-02-28');
    const [, occurrence] = await listStoredTransactions(context.database);
    await addTransaction(context.database, ownerRecord);

    await writeTransaction(context.database, {
      id: occurrence.id,
      input: { ...occurrence, ...changes },
    });

    expect(await getLastRates(context.database)).toEqual({ USD: expectedRate });
  });
});

test('any sequence of launches creates the same transactions as a daily launch', async () => {
  const lastDayOffset = 400;
  const everyDayOffset = Array.from({ length: lastDayOffset + 1 }, (_, index) => index);
  const getDate = (dayOffset) => shiftDate('2028-01-01', dayOffset);
  const anyRecord = fc.record({
    date: fc.nat(70).map(getDate),
    recurrence: fc.record({
      frequency: fc.constantFrom(...RECURRENCE_FREQUENCIES),
      endDate: fc.option(fc.integer({ min: 70, max: lastDayOffset }).map(getDate), { freq: 2 }),
    }),
  });

  async function simulateLaunches(record, dayOffsets) {
    const context = await createContextWithRule(record);
    for (const dayOffset of dayOffsets) await createDueTransactions(context, getDate(dayOffset));
    return listValues(context, 'occurredAt');
  }

  // The launches are unordered, because a flight or a clock change can move the date back.
  await fc.assert(
    fc.asyncProperty(anyRecord, fc.array(fc.nat(lastDayOffset)), async (record, dayOffsets) => {
      expect(await simulateLaunches(record, [...dayOffsets, lastDayOffset])).toEqual(
        await simulateLaunches(record, everyDayOffset),
      );
    }),
    { numRuns: 12 },
  );
});
