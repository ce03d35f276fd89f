import type { Generated } from 'kysely';

import type { BudgetPeriod } from '@/lib/budgets/budget-period';
import type { AlertLevel } from '@/lib/budgets/budget-usage';
import type { LocalDate } from '@/lib/dates/local-date';

import type { BooleanColumn, Timestamp } from './column-types';

export interface BudgetsTable {
  id: Generated<string>;
  name: string;
  period: BudgetPeriod;
  thresholdPct: number;
  active: Generated<BooleanColumn>;
  /** The last day of its history. Set when a change of period replaced this budget. */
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
  level: AlertLevel;
  sentAt: Timestamp;
  /** True once the owner has dismissed the Dashboard banner for this level. */
  isDismissed: Generated<BooleanColumn>;
}

export interface BudgetTables {
  budgets: BudgetsTable;
  budgetRevisions: BudgetRevisionsTable;
  budgetCategories: BudgetCategoriesTable;
  budgetAlertLog: BudgetAlertLogTable;
}
