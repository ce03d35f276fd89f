import { sql } from 'kysely';

import { createChangeTriggers } from './change-tracking';
import { type Database, runAtomically } from './database';
import { migrations } from './migrations';

export const SCHEMA_VERSION = migrations.length;

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`schemaVersion must be at most ${SCHEMA_VERSION}, received ${schemaVersion}`);
    this.name = 'NewerSchemaError';
  }
}

export async function getSchemaVersion(database: Database): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(database);
  return rows[0]?.user_version ?? 0;
}

/** Applies every pending migration up to targetVersion, or none of them. */
export function migrateDatabase(database: Database, targetVersion = SCHEMA_VERSION): Promise<void> {
  return runAtomically(database, async (database) => {
    const schemaVersion = await getSchemaVersion(database);
    if (schemaVersion > SCHEMA_VERSION) throw new NewerSchemaError(schemaVersion);
    if (schemaVersion >= targetVersion) return;
    for (const statement of migrations.slice(schemaVersion, targetVersion).flat()) {
      await sql.raw(statement).execute(database);
    }
    if (targetVersion === SCHEMA_VERSION) await createChangeTriggers(database);
    await sql`PRAGMA user_version = ${sql.lit(targetVersion)}`.execute(database);
  });
}
