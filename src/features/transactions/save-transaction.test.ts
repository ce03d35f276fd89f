/** @timezone Asia/Tokyo */
import { getLastRates } from '@/database/last-rates';
import { listTags } from '@/database/tags';
import { findTransaction } from '@/database/transaction-queries';
import {
  addBudget,
  createTestContext,
  createTestDatabase,
  createTransactionInput,
  openNodeSqliteConnection,
  readAllTables,
  rejectQueries,
} from '@test/database';

import { deleteTransaction } from './delete-transaction';
import { saveTransaction } from './save-transaction';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function saveRecord(record, id) {
  const input = await createTransactionInput(context.database, record);
  return findTransaction(context.database, await saveTransaction(context, { id, input }));
}

test('stores the base amount of a foreign currency', async () => {
  const transaction = await saveRecord({ amountMinor: 1000, currency: 'USD', rateToBase: '0.92' });

  expect(transaction.baseAmountMinor).toBe(920);
});

test('fixes the rate of the base currency at 1', async () => {
  const transaction = await saveRecord({ currency: 'EUR', rateToBase: '0.92' });

  expect(transaction.rateToBase).toBe('1');
});

test('stores a blank note as null', async () => {
  expect((await saveRecord({ note: ' \n' })).note).toBeNull();
});

test('stores SQL in a note as text', async () => {
  const note = "'); DROP TABLE transactions; --";

  expect((await saveRecord({ note })).note).toBe(note);
});

test('a transaction saved in Berlin stays in January after an edit in Tokyo', async () => {
  const occurredAt = '2027-01-31T23:30:00+01:00';
  const { id } = await saveRecord({ occurredAt });

  const transaction = await saveRecord({ occurredAt, note: 'Edited' }, id);

  expect(transaction.localDate).toBe('2027-01-31');
});

test('a failure in the last step stores nothing', async () => {
  const connection = rejectQueries(openNodeSqliteConnection(), (sql) =>
    sql.startsWith('insert into "budgetAlertLog"'),
  );
  context.database = await createTestDatabase({}, connection);
  await addBudget(context.database, { limitMinor: 1 });
  const originalTables = await readAllTables(context.database);

  await expect(
    saveRecord({ currency: 'USD', rateToBase: '0.92', tagNames: ['trip'] }),
  ).rejects.toThrow('simulated failure');

  expect(await readAllTables(context.database)).toEqual(originalTables);
});

describe('tags', () => {
  test('are normalized and stored once', async () => {
    expect((await saveRecord({ tagNames: [' #Work ', 'work'] })).tagNames).toEqual(['work']);
  });

  test('are deleted when the last transaction drops them', async () => {
    const { id } = await saveRecord({ tagNames: ['work', 'trip'] });

    await saveRecord({ tagNames: ['trip'] }, id);

    expect(await listTags(context.database)).toMatchObject([{ name: 'trip' }]);
  });
});

describe('lastRates', () => {
  const marchRecord = { currency: 'USD', rateToBase: '0.92', date: '2026-03-01' };
  const aprilRecord = { currency: 'USD', rateToBase: '0.95', date: '2026-04-01' };

  test('follows the latest-dated transaction, not the latest saved', async () => {
    await saveRecord(aprilRecord);
    await saveRecord(marchRecord);

    expect(await getLastRates(context.database)).toEqual({ USD: '0.95' });
  });

  test('reverts when the latest transaction changes currency', async () => {
    await saveRecord(marchRecord);
    const { id } = await saveRecord(aprilRecord);

    await saveRecord({ currency: 'EUR' }, id);

    expect(await getLastRates(context.database)).toEqual({ USD: '0.92' });
  });

  test('reverts when the latest transaction is deleted', async () => {
    await saveRecord(marchRecord);
    const { id } = await saveRecord(aprilRecord);

    await deleteTransaction(context, id);

    expect(await getLastRates(context.database)).toEqual({ USD: '0.92' });
  });
});
