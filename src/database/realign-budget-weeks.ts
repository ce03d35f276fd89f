import { sql } from 'kysely';

import { realignWeek, type WeekStartChange } from '@/lib/budgets/realign-week';
import type { LocalDate } from '@/lib/dates/local-date';
import { getPeriodRange, getPeriodStart } from '@/lib/dates/periods';

import type { Database } from './database';

/**
 * Moves weekly budgets' revisions, alert log rows and endedOn to the weeks of change.weekStart.
 * database must be an open database transaction.
 */
export async function realignBudgetWeeks(
  database: Database,
  change: WeekStartChange,
): Promise<void> {
  await realignDateColumn(database, 'budgetRevisions', 'effectiveFrom', change);
  await realignDateColumn(database, 'budgetAlertLog', 'periodStart', change);
  await realignEndDates(database, change);
}

async function realignDateColumn(
  database: Database,
  tableName: string,
  columnName: string,
  change: WeekStartChange,
): Promise<void> {
  const table = sql.table(tableName);
  const column = sql.ref(columnName);
  const { rows: weeks } = await sql<{ budgetId: string; startDate: LocalDate }>`
    SELECT DISTINCT budgetId, ${column} AS startDate
    FROM ${table} JOIN budgets ON budgets.id = budgetId
    WHERE period = 'weekly'
    ORDER BY startDate
  `.execute(database);

  // weeks is in ascending order, so OR REPLACE keeps the later row on a unique-key collision.
  for (const week of weeks) {
    await sql`
      UPDATE OR REPLACE ${table} SET ${column} = ${realignWeek(week.startDate, change)}
      WHERE budgetId = ${week.budgetId} AND ${column} = ${week.startDate}
    `.execute(database);
  }
}

/** Keeps endedOn on the last day of a week, so that an ended budget has no partial period. */
async function realignEndDates(database: Database, change: WeekStartChange): Promise<void> {
  const weeklyBudgets = await database
    .selectFrom('budgets')
    .select(['id', 'endedOn'])
    .where('period', '=', 'weekly')
    .execute();

  for (const { id, endedOn } of weeklyBudgets) {
    if (endedOn === null) continue;
    const previousStart = getPeriodStart('week', endedOn, change.previousWeekStart);
    const { end } = getPeriodRange('week', realignWeek(previousStart, change), change.weekStart);
    await database.updateTable('budgets').set({ endedOn: end }).where('id', '=', id).execute();
  }
}
