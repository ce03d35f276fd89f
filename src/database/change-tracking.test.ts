import { sql } from 'kysely';

import { addBackupSample, createInstall } from '@test/backup';
import { addTransaction, createTestDatabase } from '@test/database';

import { setLastBackupAt } from './backup-queries';
import { createChangeTriggers, getRevision } from './change-tracking';

test('updating any column of any table changes the revision, except lastBackupAt', async () => {
  const install = await createInstall();
  const { database } = install;
  await addBackupSample(install);

  const untrackedColumns = [];
  for (const table of await database.introspection.getTables()) {
    if (table.name === 'backupState') continue;
    for (const { name } of table.columns) {
      const revision = await getRevision(database);
      await database.updateTable(table.name).set(name, sql.ref(name)).execute();
      if (revision === (await getRevision(database)))
        untrackedColumns.push(`${table.name}.${name}`);
    }
  }

  expect(untrackedColumns).toEqual(['settings.lastBackupAt']);
});

test.each(['INSERT INTO payees VALUES (2)', 'UPDATE payees SET code = 2', 'DELETE FROM payees'])(
  'a table from a later migration is tracked: %s',
  async (statement) => {
    const database = await createTestDatabase();
    await sql`CREATE TABLE payees AS SELECT 1 AS code`.execute(database);
    await createChangeTriggers(database);
    const revision = await getRevision(database);

    await sql.raw(statement).execute(database);

    expect(await getRevision(database)).not.toBe(revision);
  },
);

test('saving a transaction changes the revision', async () => {
  const database = await createTestDatabase();
  const revision = await getRevision(database);

  await addTransaction(database);

  expect(await getRevision(database)).not.toBe(revision);
});

test('recording a backup keeps the revision', async () => {
  const database = await createTestDatabase();
  const revision = await getRevision(database);

  await setLastBackupAt(database, '2027-03-18T08:12:00.000Z');

  expect(await getRevision(database)).toBe(revision);
});
