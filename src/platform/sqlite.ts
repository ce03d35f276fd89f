import { openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';

import type { SqliteConnection } from '@/database/sqlite-connection';
import { cacheStatements } from '@/database/statement-cache';

export async function openSqliteConnection(databaseName: string): Promise<SqliteConnection> {
  // By default expo-sqlite shares one connection between callers, whose transactions would mix.
  const sqlite = await openDatabaseAsync(databaseName, { useNewConnection: true });
  return {
    executeQuery: cacheStatements(async (sql) => {
      const statement = await sqlite.prepareAsync(sql);
      return {
        execute: async (parameters) =>
          (await statement.executeAsync(parameters as SQLiteBindValue[])).getAllAsync(),
        finalize: () => statement.finalizeAsync(),
      };
    }),
    isInTransaction: () => sqlite.isInTransactionAsync(),
    // Also finalizes the cached statements.
    close: () => sqlite.closeAsync(),
  };
}
