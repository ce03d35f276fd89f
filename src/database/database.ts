import type { Kysely } from 'kysely';

import type { DatabaseSchema } from './schema';

/** The root handle or the handle of an open database transaction. */
export type Database = Kysely<DatabaseSchema>;

/**
 * Runs operation in one database transaction, joining the caller's if database is already one.
 * operation must use only the handle that it receives: a query on the root handle deadlocks.
 */
export function runAtomically<Result>(
  database: Database,
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  return database.isTransaction ? operation(database) : database.transaction().execute(operation);
}
