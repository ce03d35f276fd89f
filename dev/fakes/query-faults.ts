import type { SqliteConnection } from '@/database/sqlite-connection';

/** Runs before each statement. It can delay the statement, or reject to fail it. */
export type QueryInterceptor = (sql: string) => void | Promise<void>;

export function interceptQueries(
  connection: SqliteConnection,
  interceptor: QueryInterceptor,
): SqliteConnection {
  return {
    ...connection,
    async executeQuery(sql, parameters) {
      await interceptor(sql);
      return connection.executeQuery(sql, parameters);
    },
  };
}

export function rejectQueries(
  connection: SqliteConnection,
  shouldReject: (sql: string) => boolean,
): SqliteConnection {
  return interceptQueries(connection, createRejectingInterceptor(shouldReject));
}

export function createRejectingInterceptor(
  shouldReject: (sql: string) => boolean,
): QueryInterceptor {
  return (sql) => {
    if (shouldReject(sql)) throw new Error(`simulated failure of statement: ${sql}`);
  };
}

/** Matches every read except that of the settings, without which no screen renders. */
export function isDataRead(sql: string): boolean {
  return /^\s*(select|with)\b/i.test(sql) && !sql.endsWith('from "settings"');
}

export function isDataWrite(sql: string): boolean {
  return /^\s*(insert|update|delete)\b/i.test(sql);
}
