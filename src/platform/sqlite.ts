import { openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';

import type { SqliteConnection } from '@/database/sqlite-connection';
import { cacheStatements } from '@/database/statement-cache';
import { runExclusively } from '@/lib/async/run-exclusively';

export async function openSqliteConnection(databaseName: string): Promise<SqliteConnection> {
  // By default expo-sqlite shares one connection between callers, whose transactions would mix.
  const sqlite = await openDatabaseAsync(databaseName, { useNewConnection: true });
  const executeQuery = cacheStatements(async (sql) => {
    const statement = await sqlite.prepareAsync(sql);
    return {
      execute: async (parameters) =>
        (await statement.executeAsync(parameters as SQLiteBindValue[])).getAllAsync(),
      finalize: () => statement.finalizeAsync(),
    };
  });

  // Native calls run on concurrent threads, and closeAsync frees every statement, even a running one.
  return {
    executeQuery: (sql, parameters) => runExclusively(sqlite, () => executeQuery(sql, parameters)),
    isInTransaction: () => runExclusively(sqlite, () => sqlite.isInTransactionAsync()),
    close: () => runExclusively(sqlite, () => sqlite.closeAsync()),
  };
}
