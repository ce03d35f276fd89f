import { openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';

import type { SqliteConnection } from '@/database/sqlite-connection';

export async function openSqliteConnection(databaseName: string): Promise<SqliteConnection> {
  // By default expo-sqlite shares one connection between callers, whose transactions would mix.
  const sqlite = await openDatabaseAsync(databaseName, { useNewConnection: true });
  return {
    executeQuery: (sql, parameters = []) =>
      sqlite.getAllAsync(sql, parameters as SQLiteBindValue[]),
    isInTransaction: () => sqlite.isInTransactionAsync(),
    close: () => sqlite.closeAsync(),
  };
}
