import type { ConfirmOptions } from '@/components/confirm-dialog';
import type { Category } from '@/database/categories';
import { type CategoryUsage, hasCategorizedRecords } from '@/lib/categories/category-usage';
import type { Region } from '@/lib/region/region';
import { formatList } from '@/lib/text/format-list';
import { formatUsageCounts } from '@/lib/transactions/format-usage-counts';

import type { StoredCategory } from './get-category-form-data';

/** "the budget “Food”" or "the budgets “Food” and “Treats”" */
function formatBudgetNames(budgetNames: readonly string[]): string {
  const noun = budgetNames.length === 1 ? 'budget' : 'budgets';
  return `the ${noun} ${formatList(budgetNames.map((name) => `“${name}”`))}`;
}

export function formatLastOfTypeReason({ type }: Category): string {
  return `It's your only ${type} category, so add another one first.`;
}

/** Explains why canChangeType is false. */
export function formatTypeChangeError(stored: StoredCategory): string {
  return `Couldn't change the type. ${formatTypeChangeReason(stored)}`;
}

function formatTypeChangeReason({ category, usage }: StoredCategory): string {
  if (usage.isLastOfType) return formatLastOfTypeReason(category);
  return usage.editableBudgetNames.length > 0
    ? `Take ${category.name} out of ${formatBudgetNames(usage.editableBudgetNames)} first.`
    : `Delete ${formatBudgetNames(usage.budgetNames)} first, under Ended in Budgets.`;
}

export function createTypeChangeConfirmation(
  { category, usage }: StoredCategory,
  region: Region,
): ConfirmOptions {
  const typeName = category.type === 'expense' ? 'income' : 'expenses';
  return {
    title: `Change ${category.name} to ${typeName}?`,
    message: `${formatUsageCounts(usage, region)} will count as ${typeName}, and your balances will change.`,
    confirmLabel: `Change to ${typeName}`,
  };
}

export function formatReplacementPrompt(usage: CategoryUsage, region: Region): string {
  return hasCategorizedRecords(usage)
    ? `To delete it, choose a new category for its ${formatUsageCounts(usage, region)}.`
    : `To delete it, choose a category to take its place in ${formatBudgetNames(usage.budgetNames)}.`;
}

export function createDeletionConfirmation(
  { category, usage }: StoredCategory,
  replacement: Category,
  region: Region,
): ConfirmOptions {
  const sentences = [
    hasCategorizedRecords(usage) &&
      `${formatUsageCounts(usage, region)} will move to ${replacement.name}.`,
    usage.budgetNames.length > 0 &&
      `${replacement.name} will take its place in ${formatBudgetNames(usage.budgetNames)}.`,
    "You can't undo this.",
  ];
  return {
    title: `Delete ${category.name}?`,
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: 'Move and delete',
    isDestructive: true,
  };
}
