import type { UsageCounts } from '@/lib/transactions/format-usage-counts';

/** What depends on a category. */
export interface CategoryUsage extends UsageCounts {
  /** The distinct names of the budgets that reference it, including paused and ended ones. */
  budgetNames: string[];
  /** The same without the ended budgets, whose categories cannot be edited. */
  editableBudgetNames: string[];
  /** True when no other category has its type. Such a category cannot be deleted. */
  isLastOfType: boolean;
}

export function hasCategorizedRecords(usage: CategoryUsage): boolean {
  return usage.transactionCount + usage.recurrenceRuleCount > 0;
}

/** A budget counts too, because a budget that lost its last category would cover all expenses. */
export function isReplacementRequired(usage: CategoryUsage): boolean {
  return hasCategorizedRecords(usage) || usage.budgetNames.length > 0;
}

export function canChangeType(usage: CategoryUsage): boolean {
  return !usage.isLastOfType && usage.budgetNames.length === 0;
}
