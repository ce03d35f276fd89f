import type { BudgetPeriod } from '@/lib/budgets/budget-period';
import type { BudgetRevision } from '@/lib/budgets/budget-revisions';
import type { LocalDate } from '@/lib/dates/local-date';

import type { Database } from './database';

/** The fields of a budget that the owner enters. */
export interface BudgetInput {
  name: string;
  period: BudgetPeriod;
  /** In base-currency minor units. */
  limitMinor: number;
  /** Empty means all expenses. */
  categoryIds: string[];
  thresholdPct: number;
}

/** Inserts a budget whose first period starts on periodStart, and returns its id. */
export async function insertBudget(
  database: Database,
  { name, period, limitMinor, categoryIds, thresholdPct }: BudgetInput,
  periodStart: LocalDate,
): Promise<string> {
  const { id } = await database
    .insertInto('budgets')
    .values({ name, period, thresholdPct, createdAt: new Date().toISOString() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await setBudgetCategories(database, id, categoryIds);
  await setBudgetLimit(database, id, { limitMinor, effectiveFrom: periodStart });
  return id;
}

/** The new limit applies from periodStart; earlier periods keep theirs. */
export async function updateBudget(
  database: Database,
  id: string,
  { name, period, limitMinor, categoryIds, thresholdPct }: BudgetInput,
  periodStart: LocalDate,
): Promise<void> {
  await database
    .updateTable('budgets')
    .set({ name, period, thresholdPct })
    .where('id', '=', id)
    .execute();
  await setBudgetCategories(database, id, categoryIds);
  await setBudgetLimit(database, id, { limitMinor, effectiveFrom: periodStart });
}

/** Pauses or resumes a budget. An ended budget stays inactive. */
export async function setBudgetActive(
  database: Database,
  id: string,
  active: boolean,
): Promise<void> {
  await database
    .updateTable('budgets')
    .set({ active: Number(active) })
    .where('id', '=', id)
    .where('endedOn', 'is', null)
    .execute();
}

/** endedOn must be the last day of a period. Later revisions never take effect, and are deleted. */
export async function endBudget(database: Database, id: string, endedOn: LocalDate): Promise<void> {
  await database.updateTable('budgets').set({ active: 0, endedOn }).where('id', '=', id).execute();
  await database
    .deleteFrom('budgetRevisions')
    .where('budgetId', '=', id)
    .where('effectiveFrom', '>', endedOn)
    .execute();
}

/** Deletes the revisions and the alert log, whose dates are valid for one kind of period only. */
export async function clearBudgetPeriods(database: Database, budgetId: string): Promise<void> {
  await database.deleteFrom('budgetRevisions').where('budgetId', '=', budgetId).execute();
  await database.deleteFrom('budgetAlertLog').where('budgetId', '=', budgetId).execute();
}

export async function deleteBudget(database: Database, id: string): Promise<void> {
  await database.deleteFrom('budgets').where('id', '=', id).execute();
}

async function setBudgetCategories(
  database: Database,
  budgetId: string,
  categoryIds: readonly string[],
): Promise<void> {
  await database.deleteFrom('budgetCategories').where('budgetId', '=', budgetId).execute();
  if (categoryIds.length === 0) return;
  await database
    .insertInto('budgetCategories')
    .values(categoryIds.map((categoryId) => ({ budgetId, categoryId })))
    .execute();
}

/** Replaces the revisions from effectiveFrom on. A limit equal to the one before needs no row. */
async function setBudgetLimit(
  database: Database,
  budgetId: string,
  revision: BudgetRevision,
): Promise<void> {
  await database
    .deleteFrom('budgetRevisions')
    .where('budgetId', '=', budgetId)
    .where('effectiveFrom', '>=', revision.effectiveFrom)
    .execute();
  const previousRevision = await database
    .selectFrom('budgetRevisions')
    .select('limitMinor')
    .where('budgetId', '=', budgetId)
    .orderBy('effectiveFrom', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (previousRevision?.limitMinor === revision.limitMinor) return;
  await database
    .insertInto('budgetRevisions')
    .values({ budgetId, ...revision })
    .execute();
}
