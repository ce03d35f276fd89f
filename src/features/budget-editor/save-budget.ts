import { type Budget, findBudget } from '@/database/budget-queries';
import {
  type BudgetInput,
  clearBudgetPeriods,
  endBudget,
  insertBudget,
  setBudgetActive,
  updateBudget,
} from '@/database/budget-writes';
import { type Database, runAtomically } from '@/database/database';
import { getSettings } from '@/database/settings';
import { getBudgetRange } from '@/lib/budgets/budget-period';
import { hasFinishedPeriod } from '@/lib/budgets/budget-timeline';
import { getToday } from '@/lib/dates/local-date';

export interface SaveBudgetRequest {
  /** The budget to update. Omitted for a new one. */
  id?: string;
  input: BudgetInput;
}

/**
 * Returns the id of the saved budget. A change of period ends a budget that has a finished period
 * and inserts its replacement, so the returned id can differ from the requested one.
 */
export function saveBudget(database: Database, { id, input }: SaveBudgetRequest): Promise<string> {
  return runAtomically(database, async (database) => {
    const today = getToday();
    const { weekStart } = await getSettings(database);
    const periodStart = getBudgetRange(input.period, today, weekStart).start;
    if (id === undefined) return insertBudget(database, input, periodStart);

    const budget = await getEditableBudget(database, id);
    const isPeriodChanged = input.period !== budget.period;
    if (isPeriodChanged && hasFinishedPeriod(budget, today, weekStart)) {
      await endBudget(database, id, getBudgetRange(budget.period, today, weekStart, -1).end);
      const replacementId = await insertBudget(database, input, periodStart);
      await setBudgetActive(database, replacementId, budget.active);
      return replacementId;
    }

    if (isPeriodChanged) await clearBudgetPeriods(database, id);
    await updateBudget(database, id, input, periodStart);
    return id;
  });
}

async function getEditableBudget(database: Database, id: string): Promise<Budget> {
  const budget = await findBudget(database, id);
  if (!budget || budget.endedOn) throw new Error(`budget "${id}" does not exist or has ended`);
  return budget;
}
