import type { Generated } from 'kysely';

import type { BudgetPeriod } from '@/lib/budgets/budget-period';
import type { LocalDate } from '@/lib/dates/local-date';

import type { BooleanColumn, Timestamp } from './column-types';

export interface BudgetsTable {
  id: Generated<string>;
  name: string;
  period: BudgetPeriod;
  thresholdPct: number;
  active: Generated<BooleanColumn>;
  /** Set when a change of period replaced this budget; its history stops here. */
  endedOn: LocalDate | null;
  createdAt: Timestamp;
}

export interface BudgetRevisionsTable {
  id: Generated<string>;
  budgetId: string;
  /** In base-currency minor units. */
  limitMinor: number;
  effectiveFrom: LocalDate;
}

export interface BudgetCategoriesTable {
  budgetId: string;
  categoryId: string;
}

export interface BudgetAlertLogTable {
  budgetId: string;
  periodStart: LocalDate;
  level: 'threshold' | 'exceeded';
  sentAt: Timestamp;
}

export interface BudgetTables {
  budgets: BudgetsTable;
  budgetRevisions: BudgetRevisionsTable;
  budgetCategories: BudgetCategoriesTable;
  budgetAlertLog: BudgetAlertLogTable;
}
