import type { SqliteConnection } from './sqlite-connection';

const MAX_STATEMENT_COUNT = 100;

export interface PreparedStatement {
  execute(parameters: readonly unknown[]): Promise<unknown[]>;
  finalize(): Promise<void>;
}

/** Returns an executeQuery that reuses the most recently used prepared statements. */
export function cacheStatements(
  prepareStatement: (sql: string) => Promise<PreparedStatement>,
): SqliteConnection['executeQuery'] {
  // In order of last use. A running statement is not in the map, so two calls never share one.
  const idleStatements = new Map<string, PreparedStatement>();

  async function releaseStatement(sql: string, statement: PreparedStatement): Promise<void> {
    if (idleStatements.has(sql)) return statement.finalize();
    idleStatements.set(sql, statement);
    for (const [oldestSql, oldestStatement] of idleStatements) {
      if (idleStatements.size <= MAX_STATEMENT_COUNT) return;
      idleStatements.delete(oldestSql);
      await oldestStatement.finalize();
    }
  }

  return async <Row>(sql: string, parameters: readonly unknown[] = []) => {
    const idleStatement = idleStatements.get(sql);
    idleStatements.delete(sql);
    const statement = idleStatement ?? (await prepareStatement(sql));

    const rows = await statement.execute(parameters).catch(async (error: unknown) => {
      // Finalizing a failed statement reports its error a second time.
      await Promise.allSettled([statement.finalize()]);
      throw error;
    });
    await releaseStatement(sql, statement);
    return rows as Row[];
  };
}
