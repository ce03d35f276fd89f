import {
  type DatabaseConnection,
  type Dialect,
  type Driver,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';

import type { SqliteConnection } from './sqlite-connection';

/** Kysely holds a mutex on the single connection, so transactions never interleave. */
export function createSqliteDialect(connection: SqliteConnection): Dialect {
  const kyselyConnection: DatabaseConnection = {
    executeQuery: async ({ sql, parameters }) => ({
      rows: await connection.executeQuery(sql, parameters),
    }),
    streamQuery: () => {
      throw new Error('streamQuery is not supported by SqliteConnection');
    },
  };

  const driver: Driver = {
    init: async () => {},
    acquireConnection: async () => kyselyConnection,
    releaseConnection: async () => {},
    beginTransaction: async () => {
      await connection.executeQuery('BEGIN IMMEDIATE');
    },
    commitTransaction: async () => {
      await connection.executeQuery('COMMIT');
    },
    rollbackTransaction: async () => {
      // SQLite rolls back by itself on a full disk; a second ROLLBACK would hide that error.
      if (await connection.isInTransaction()) await connection.executeQuery('ROLLBACK');
    },
    destroy: () => connection.close(),
  };

  return {
    createDriver: () => driver,
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (database) => new SqliteIntrospector(database),
  };
}
