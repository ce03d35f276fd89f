import type { Database } from '@/database/database';
import {
  type CategoryTotal,
  getCategoryTotals,
  getRangeTotals,
  getTagTotals,
  listLargestExpenses,
  type RangeTotal,
  type TagTotal,
} from '@/database/spending-queries';
import { hasTransactions, type Transaction } from '@/database/transaction-queries';
import { getTotals } from '@/database/transaction-totals';
import type { LocalDate } from '@/lib/dates/local-date';
import type { DateRange } from '@/lib/dates/periods';
import { type ComparisonRanges, getComparisonRanges } from '@/lib/insights/comparison-ranges';
import { listTrendMonths } from '@/lib/insights/trend';

const LARGEST_EXPENSE_COUNT = 5;

export interface MonthComparison extends ComparisonRanges {
  /** Spending in range minus spending in previousRange. */
  differenceMinor: number;
}

export interface Insights {
  month: DateRange;
  /** True when there are no transactions in any month. */
  isEmpty: boolean;
  categoryTotals: CategoryTotal[];
  /** null for a future month, and when nothing was spent in the days that it is compared with. */
  comparison: MonthComparison | null;
  trend: RangeTotal[];
  tagTotals: TagTotal[];
  largestExpenses: Transaction[];
}

export async function getInsights(
  database: Database,
  month: DateRange,
  today: LocalDate,
): Promise<Insights> {
  return {
    month,
    isEmpty: !(await hasTransactions(database)),
    categoryTotals: await getCategoryTotals(database, month),
    comparison: await getMonthComparison(database, month, today),
    trend: await getExpenseTrend(database, month, today),
    tagTotals: await getTagTotals(database, month),
    largestExpenses: await listLargestExpenses(database, month, LARGEST_EXPENSE_COUNT),
  };
}

/** Returns the spending of six consecutive months that include month, oldest first. */
export function getExpenseTrend(
  database: Database,
  month: DateRange,
  today: LocalDate,
): Promise<RangeTotal[]> {
  return getRangeTotals(database, listTrendMonths(month.start, today));
}

async function getMonthComparison(
  database: Database,
  month: DateRange,
  today: LocalDate,
): Promise<MonthComparison | null> {
  const ranges = getComparisonRanges(month, today);
  if (!ranges) return null;
  const previousTotals = await getTotals(database, { range: ranges.previousRange });
  if (previousTotals.expenseMinor === 0) return null;
  const totals = await getTotals(database, { range: ranges.range });
  return { ...ranges, differenceMinor: totals.expenseMinor - previousTotals.expenseMinor };
}
