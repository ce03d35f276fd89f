import type { LocalDate } from '@/lib/dates/local-date';
import type { DateRange, Weekday } from '@/lib/dates/periods';

import { type BudgetPeriod, getBudgetRange } from './budget-period';
import type { BudgetRevision } from './budget-revisions';

/** The fields of a budget that decide which periods it covers. */
export interface BudgetTimeline {
  period: BudgetPeriod;
  revisions: readonly BudgetRevision[];
  endedOn: LocalDate | null;
}

function startsBefore({ revisions }: BudgetTimeline, date: LocalDate): boolean {
  return revisions.some(({ effectiveFrom }) => effectiveFrom < date);
}

export function hasFinishedPeriod(
  budget: BudgetTimeline,
  today: LocalDate,
  weekStart: Weekday,
): boolean {
  return startsBefore(budget, getBudgetRange(budget.period, today, weekStart).start);
}

/** Returns every period from the first revision to today or endedOn, newest first. Never empty. */
export function listBudgetRanges(
  budget: BudgetTimeline,
  today: LocalDate,
  weekStart: Weekday,
): DateRange[] {
  let range = getBudgetRange(budget.period, budget.endedOn ?? today, weekStart);
  const ranges = [range];
  while (startsBefore(budget, range.start)) {
    range = getBudgetRange(budget.period, range.start, weekStart, -1);
    ranges.push(range);
  }
  return ranges;
}
