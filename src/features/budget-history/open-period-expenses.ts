import type { Budget } from '@/database/budget-queries';
import { openExpenseList } from '@/features/insights/open-expense-list';
import { BUDGET_PERIOD_UNITS } from '@/lib/budgets/budget-period';
import type { DateRange } from '@/lib/dates/periods';

export function openPeriodExpenses({ period, categoryIds }: Budget, range: DateRange): void {
  openExpenseList({ period: BUDGET_PERIOD_UNITS[period], date: range.start, categoryIds });
}
