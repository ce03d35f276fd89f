import { sql } from 'kysely';

import { createTestDatabase } from '@test/database';

import { runAtomically } from './database';
import { getLastRates, setLastRate } from './last-rates';

test('a rollback does not undo a concurrent write', async () => {
  const database = await createTestDatabase();

  await Promise.allSettled([
    runAtomically(database, async (transaction) => {
      await setLastRate(transaction, 'USD', '0.92');
      throw new Error('simulated failure');
    }),
    setLastRate(database, 'GBP', '1.17'),
  ]);

  expect(await getLastRates(database)).toEqual({ GBP: '1.17' });
});

test('a full disk rejects with its own error, not that of the rollback', async () => {
  const database = await createTestDatabase();
  await sql`PRAGMA max_page_count = 1`.execute(database);

  const write = runAtomically(database, (transaction) =>
    setLastRate(transaction, 'USD', '1'.repeat(100_000)),
  );

  await expect(write).rejects.toMatchObject({ code: 'SQLITE_FULL' });
});
