import { sql } from 'kysely';

import { realignWeek, type WeekStartChange } from '@/lib/budgets/realign-week';
import type { LocalDate } from '@/lib/dates/local-date';
import { getPeriodStart } from '@/lib/dates/periods';

import type { Database } from './database';

interface BudgetWeek {
  budgetId: string;
  startDate: LocalDate;
  endedOn: LocalDate | null;
}

/**
 * Moves the revisions and alert log rows of weekly budgets to the weeks of change.weekStart.
 * database must be an open database transaction.
 */
export async function realignBudgetWeeks(
  database: Database,
  change: WeekStartChange,
): Promise<void> {
  await realignDateColumn(database, 'budgetRevisions', 'effectiveFrom', change);
  await realignDateColumn(database, 'budgetAlertLog', 'periodStart', change);
}

async function realignDateColumn(
  database: Database,
  tableName: string,
  columnName: string,
  change: WeekStartChange,
): Promise<void> {
  const table = sql.table(tableName);
  const column = sql.ref(columnName);
  const { rows: weeks } = await sql<BudgetWeek>`
    SELECT DISTINCT budgetId, ${column} AS startDate, endedOn
    FROM ${table} JOIN budgets ON budgets.id = budgetId
    WHERE period = 'weekly'
    ORDER BY startDate
  `.execute(database);

  // weeks is in ascending order, so OR REPLACE keeps the later row on a unique-key collision.
  for (const week of weeks) {
    await sql`
      UPDATE OR REPLACE ${table} SET ${column} = ${getRealignedStart(week, change)}
      WHERE budgetId = ${week.budgetId} AND ${column} = ${week.startDate}
    `.execute(database);
  }
}

/** The result is never after endedOn, where the budget's history stops. */
function getRealignedStart({ startDate, endedOn }: BudgetWeek, change: WeekStartChange): LocalDate {
  const realignedStart = realignWeek(startDate, change);
  return endedOn !== null && realignedStart > endedOn
    ? getPeriodStart('week', endedOn, change.weekStart)
    : realignedStart;
}
