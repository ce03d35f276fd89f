import * as v from 'valibot';

import { deleteTransactionRow } from '@/database/transactions';
import { getToday } from '@/lib/dates/local-date';
import { addBudget, addTransaction, createTestDatabase } from '@test/database';

import { createConversionFormSchema } from './conversion-form-schema';
import { getConversionSummary } from './get-conversion-summary';

async function getRateError(database, rate) {
  const summary = await getConversionSummary(database, 'USD', getToday());
  return v.safeParse(createConversionFormSchema(summary), { rate }).issues?.[0].message;
}

async function addRecurrenceRule(database) {
  const recurrence = { frequency: 'monthly', endDate: null };
  await deleteTransactionRow(
    database,
    await addTransaction(database, { amountMinor: 10_000, recurrence }),
  );
}

describe.each([
  ['transaction', (database) => addTransaction(database, { amountMinor: 10_000 })],
  ['budget', (database) => addBudget(database, { limitMinor: 10_000 })],
  ['recurrence rule', addRecurrenceRule],
])('with one %s of 100.00', (_name, addRecord) => {
  test.each([
    [null, 'Enter a rate above zero'],
    ['10000000000', undefined],
    ['10000000001', 'This rate makes your amounts too large. Check the rate.'],
  ])('the error for rate %s is %s', async (rate, expectedError) => {
    const database = await createTestDatabase();
    await addRecord(database);

    expect(await getRateError(database, rate)).toBe(expectedError);
  });
});

test('a null rate is valid when nothing is stored', async () => {
  expect(await getRateError(await createTestDatabase(), null)).toBeUndefined();
});
