import { sql } from 'kysely';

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

/** Applies every pending migration, or none of them. */
export function migrateDatabase(database: Database): Promise<void> {
  return runAtomically(database, async (database) => {
    const schemaVersion = await getSchemaVersion(database);
    if (schemaVersion > SCHEMA_VERSION) throw new NewerSchemaError(schemaVersion);
    if (schemaVersion === SCHEMA_VERSION) return;
    for (const statement of migrations.slice(schemaVersion).flat()) {
      await sql.raw(statement).execute(database);
    }
    await sql`PRAGMA user_version = ${sql.lit(SCHEMA_VERSION)}`.execute(database);
  });
}
