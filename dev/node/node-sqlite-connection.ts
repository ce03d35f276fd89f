import type { SqliteConnection } from '@/database/sqlite-connection';
import Sqlite from 'better-sqlite3';

/** Opens real SQLite in Node, for tests and benchmarks. */
export function openNodeSqliteConnection(filePath = ':memory:'): SqliteConnection {
  const sqlite = new Sqlite(filePath);
  // Matches expo-sqlite's default, so that the app's own pragma is what enables foreign keys.
  sqlite.pragma('foreign_keys = OFF');

  return {
    async executeQuery<Row>(sql: string, parameters: readonly unknown[] = []): Promise<Row[]> {
      const statement = sqlite.prepare<unknown[], Row>(sql);
      if (statement.reader) return statement.all(parameters);
      statement.run(parameters);
      return [];
    },
    isInTransaction: async () => sqlite.inTransaction,
    close: async () => {
      sqlite.close();
    },
  };
}
