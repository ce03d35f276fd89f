import type { SqliteConnection } from '@/database/sqlite-connection';
import { cacheStatements } from '@/database/statement-cache';
import Sqlite from 'better-sqlite3';

/** Opens real SQLite in Node, for tests and benchmarks. */
export function openNodeSqliteConnection(filePath = ':memory:'): SqliteConnection {
  const sqlite = new Sqlite(filePath);
  // Matches expo-sqlite's default, so that the app's own pragma is what enables foreign keys.
  sqlite.pragma('foreign_keys = OFF');

  return {
    executeQuery: cacheStatements(async (sql) => {
      const statement = sqlite.prepare(sql);
      return {
        async execute(parameters) {
          if (statement.reader) return statement.all(parameters);
          statement.run(parameters);
          return [];
        },
        // better-sqlite3 finalizes a statement when it is garbage-collected.
        finalize: async () => {},
      };
    }),
    isInTransaction: async () => sqlite.inTransaction,
    close: async () => {
      sqlite.close();
    },
  };
}
