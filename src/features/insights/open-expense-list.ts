import { router } from 'expo-router';

import type { LocalDate } from '@/lib/dates/local-date';
import type { PeriodUnit } from '@/lib/dates/periods';

interface ExpenseListOptions {
  period: PeriodUnit;
  date: LocalDate;
  categoryIds?: readonly string[];
  tagId?: string;
}

/** Pushes the list of the expenses behind a figure, so that Back returns to that figure. */
export function openExpenseList({
  period,
  date,
  categoryIds = [],
  tagId,
}: ExpenseListOptions): void {
  router.navigate({
    pathname: '/transaction-list',
    params: {
      period,
      date,
      type: 'expense',
      categories: categoryIds.join(',') || undefined,
      tags: tagId,
    },
  });
}
