import { sql } from 'kysely';

import type { Database } from './database';
import { listTableDefinitions } from './table-definitions';

/** Returns a random token that every write replaces: equal revisions mean equal data. */
export async function getRevision(database: Database): Promise<string> {
  const { revision } = await database
    .selectFrom('backupState')
    .select('revision')
    .executeTakeFirstOrThrow();
  return revision;
}

/** Runs after migrations, so that a new table or column is tracked without further code. */
export async function createChangeTriggers(database: Database): Promise<void> {
  for (const table of await listTableDefinitions(database)) {
    if (table.name === 'backupState') continue;
    // Recording a backup is not a change.
    const trackedColumns = table.columnNames.filter((name) => name !== 'lastBackupAt');
    const events = {
      Insert: sql`INSERT`,
      Update: sql`UPDATE OF ${sql.join(trackedColumns.map((name) => sql.id(name)))}`,
      Delete: sql`DELETE`,
    };
    for (const [eventName, event] of Object.entries(events)) {
      const trigger = sql.id(`${table.name}RevisionAfter${eventName}`);
      await sql`DROP TRIGGER IF EXISTS ${trigger}`.execute(database);
      await sql`CREATE TRIGGER ${trigger} AFTER ${event} ON ${sql.id(table.name)}
        BEGIN UPDATE backupState SET revision = hex(randomblob(16)); END`.execute(database);
    }
  }
}
