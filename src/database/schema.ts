import type { Generated } from 'kysely';

import type { BudgetPeriod } from '@/lib/budgets/budget-period';
import type { LocalDate } from '@/lib/dates/local-date';
import type { LocalTime, OffsetDateTime } from '@/lib/dates/offset-date-time';
import type { Weekday } from '@/lib/dates/periods';
import type { RecurrenceFrequency } from '@/lib/recurrence/recurrence-schedule';
import type { TransactionType } from '@/lib/transactions/transaction-type';

/** SQLite has no boolean type: 0 is false and 1 is true. */
type BooleanColumn = number;

/** An ISO 8601 instant in UTC. */
type Timestamp = string;

export interface SettingsTable {
  id: Generated<number>;
  baseCurrency: string;
  theme: Generated<'system' | 'light' | 'dark'>;
  weekStart: Weekday;
  notificationsOn: BooleanColumn;
  lastBackupAt: Timestamp | null;
}

export interface LastRatesTable {
  currency: string;
  rateToBase: string;
}

export interface CategoriesTable {
  id: Generated<string>;
  name: string;
  /** foldCase(name); SQLite's NOCASE folds ASCII only. */
  foldedName: string;
  type: TransactionType;
  colorHex: string;
  icon: string;
  isFavorite: Generated<BooleanColumn>;
  sortOrder: number;
  deletedAt: Timestamp | null;
}

export interface TransactionsTable {
  id: Generated<string>;
  /** SQLite's implicit key. It increases with each insert and orders rows with equal times. */
  rowid: Generated<number>;
  type: TransactionType;
  amountMinor: number;
  currency: string;
  rateToBase: string;
  /** True when a recurrence rule copied rateToBase from lastRates. */
  isRateInherited: Generated<BooleanColumn>;
  baseAmountMinor: number;
  categoryId: string;
  occurredAt: OffsetDateTime;
  localDate: LocalDate;
  note: string | null;
  /** normalizeSearchText(note) */
  normalizedNote: string | null;
  /** A file name in the receipts directory, never a path. */
  receiptImagePath: string | null;
  recurrenceRuleId: string | null;
  archived: Generated<BooleanColumn>;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface TagsTable {
  id: Generated<string>;
  name: string;
}

export interface TransactionTagsTable {
  transactionId: string;
  tagId: string;
}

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

export interface RecurrenceRulesTable {
  id: Generated<string>;
  type: TransactionType;
  amountMinor: number;
  currency: string;
  categoryId: string;
  note: string | null;
  frequency: RecurrenceFrequency;
  anchorDate: LocalDate;
  localTime: LocalTime;
  /** The first occurrence that has not been created. */
  nextDate: LocalDate;
  endDate: LocalDate | null;
  paused: Generated<BooleanColumn>;
  createdAt: Timestamp;
}

export interface RecurrenceRuleTagsTable {
  recurrenceRuleId: string;
  tagId: string;
}

export interface DatabaseSchema {
  settings: SettingsTable;
  lastRates: LastRatesTable;
  categories: CategoriesTable;
  transactions: TransactionsTable;
  tags: TagsTable;
  transactionTags: TransactionTagsTable;
  budgets: BudgetsTable;
  budgetRevisions: BudgetRevisionsTable;
  budgetCategories: BudgetCategoriesTable;
  budgetAlertLog: BudgetAlertLogTable;
  recurrenceRules: RecurrenceRulesTable;
  recurrenceRuleTags: RecurrenceRuleTagsTable;
}
