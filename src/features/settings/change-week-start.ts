import { type Database, runAtomically } from '@/database/database';
import { realignBudgetWeeks } from '@/database/realign-budget-weeks';
import { getSettings, updateSettings } from '@/database/settings';
import type { LocalDate } from '@/lib/dates/local-date';
import type { Weekday } from '@/lib/dates/periods';

/** Stores weekStart and realigns weekly budgets, so no week loses its limit or repeats an alert. */
export function changeWeekStart(
  database: Database,
  weekStart: Weekday,
  today: LocalDate,
): Promise<void> {
  return runAtomically(database, async (database) => {
    const { weekStart: previousWeekStart } = await getSettings(database);
    await realignBudgetWeeks(database, { previousWeekStart, weekStart, today });
    await updateSettings(database, { weekStart });
  });
}
