/** One open SQLite connection: expo-sqlite in the app, better-sqlite3 in tests and benchmarks. */
export interface SqliteConnection {
  /** Runs one statement with positional parameters and returns its rows, if any. */
  executeQuery<Row>(sql: string, parameters?: readonly unknown[]): Promise<Row[]>;
  isInTransaction(): Promise<boolean>;
  close(): Promise<void>;
}
