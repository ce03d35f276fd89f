import { sql } from 'kysely';

import type { Database } from './database';
import type { Timestamp } from './schema/column-types';
import type { TransactionInput } from './transactions';

export interface ImportRecord {
  id: string;
  fileName: string;
  createdAt: Timestamp;
  /** The imported transactions that still exist. */
  transactionCount: number;
}

/** Returns the new import's id. */
export async function insertImport(database: Database, fileName: string): Promise<string> {
  const { id } = await database
    .insertInto('imports')
    .values({ fileName, createdAt: new Date().toISOString() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function setCategoryImport(
  database: Database,
  categoryId: string,
  importId: string,
): Promise<void> {
  await database.updateTable('categories').set({ importId }).where('id', '=', categoryId).execute();
}

/** Returns the imports that still have transactions, newest first. */
export async function listImports(database: Database): Promise<ImportRecord[]> {
  const transactionCount = sql<number>`(SELECT count(*) FROM transactions WHERE importId = imports.id)`;
  const imports = await database
    .selectFrom('imports')
    .select(['id', 'fileName', 'createdAt', transactionCount.as('transactionCount')])
    .orderBy('createdAt', 'desc')
    .orderBy(sql`rowid`, 'desc')
    .execute();
  return imports.filter((record) => record.transactionCount > 0);
}

/** Returns the distinct references of the deleted rows. */
export async function deleteImportedTransactions(
  database: Database,
  importId: string,
): Promise<Pick<TransactionInput, 'currency' | 'receiptImagePath'>[]> {
  const references = await database
    .selectFrom('transactions')
    .select(['currency', 'receiptImagePath'])
    .distinct()
    .where('importId', '=', importId)
    .execute();
  await database.deleteFrom('transactions').where('importId', '=', importId).execute();
  return references;
}

/**
 * Deletes an import that has no transactions, with the categories that it created. A category stays
 * when it is in use, or when its type has no category from another source.
 */
export async function deleteImport(database: Database, importId: string): Promise<void> {
  await sql`
    DELETE FROM categories
    WHERE importId = ${importId}
      AND type IN (
        SELECT type FROM categories WHERE deletedAt IS NULL AND importId IS NOT ${importId}
      )
      AND id NOT IN (
        SELECT categoryId FROM transactions
        UNION SELECT categoryId FROM recurrenceRules
        UNION SELECT categoryId FROM budgetCategories
      )
  `.execute(database);
  await database.deleteFrom('imports').where('id', '=', importId).execute();
}

/** Deletes the last rate of currency unless a transaction or a recurrence rule uses the currency. */
export async function deleteUnusedLastRate(database: Database, currency: string): Promise<void> {
  await sql`
    DELETE FROM lastRates
    WHERE currency = ${currency}
      AND NOT EXISTS (SELECT 1 FROM transactions WHERE currency = ${currency})
      AND NOT EXISTS (SELECT 1 FROM recurrenceRules WHERE currency = ${currency})
  `.execute(database);
}
