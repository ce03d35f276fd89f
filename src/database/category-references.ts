import { sql } from 'kysely';

import type { CategoryUsage } from '@/lib/categories/category-usage';

import type { Category } from './categories';
import type { Database } from './database';

export async function getCategoryUsage(
  database: Database,
  { id, type }: Category,
): Promise<CategoryUsage> {
  const { sameTypeCount, ...recordCounts } = await database
    .selectNoFrom([
      sql<number>`(SELECT count(*) FROM transactions WHERE categoryId = ${id})`.as(
        'transactionCount',
      ),
      sql<number>`(SELECT count(*) FROM recurrenceRules WHERE categoryId = ${id})`.as(
        'recurrenceRuleCount',
      ),
      sql<number>`(SELECT count(*) FROM categories WHERE type = ${type} AND deletedAt IS NULL)`.as(
        'sameTypeCount',
      ),
    ])
    .executeTakeFirstOrThrow();
  const budgets = await database
    .selectFrom('budgetCategories')
    .innerJoin('budgets', 'budgets.id', 'budgetId')
    .select(['name', 'endedOn'])
    .where('categoryId', '=', id)
    .orderBy('name')
    .execute();
  return {
    ...recordCounts,
    budgetNames: listDistinctNames(budgets),
    editableBudgetNames: listDistinctNames(budgets.filter(({ endedOn }) => endedOn === null)),
    isLastOfType: sameTypeCount === 1,
  };
}

function listDistinctNames(budgets: readonly { name: string }[]): string[] {
  return [...new Set(budgets.map(({ name }) => name))];
}

/**
 * Reassigns the transactions, recurrence rules and budgets of sourceId to targetId.
 * database must be an open database transaction.
 */
export async function replaceCategoryReferences(
  database: Database,
  sourceId: string,
  targetId: string,
): Promise<void> {
  for (const tableName of ['transactions', 'recurrenceRules'] as const) {
    await database
      .updateTable(tableName)
      .set({ categoryId: targetId })
      .where('categoryId', '=', sourceId)
      .execute();
  }
  // OR REPLACE leaves one row for a budget that references both categories.
  await sql`
    UPDATE OR REPLACE budgetCategories SET categoryId = ${targetId} WHERE categoryId = ${sourceId}
  `.execute(database);
}
