import { Kysely } from 'kysely';

import type { Database } from './database';
import { migrateDatabase } from './migrate-database';
import type { DatabaseSchema } from './schema';
import type { SqliteConnection } from './sqlite-connection';
import { createSqliteDialect } from './sqlite-dialect';

const CONNECTION_PRAGMAS = [
  'PRAGMA busy_timeout = 5000',
  // In KiB. An import touches pages throughout every index.
  'PRAGMA cache_size = -32768',
  'PRAGMA foreign_keys = ON',
  'PRAGMA journal_mode = WAL',
  // FULL syncs the write-ahead log on every commit, so an acknowledged save survives power loss.
  'PRAGMA synchronous = FULL',
];

/** Configures connection and applies pending migrations. Closes connection on failure. */
export async function initializeDatabase(
  connection: SqliteConnection,
  targetVersion?: number,
): Promise<Database> {
  try {
    for (const pragma of CONNECTION_PRAGMAS) await connection.executeQuery(pragma);
    const database = new Kysely<DatabaseSchema>({ dialect: createSqliteDialect(connection) });
    await migrateDatabase(database, targetVersion);
    return database;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
