import type { Generated } from 'kysely';

import type { LocalDate } from '@/lib/dates/local-date';
import type { OffsetDateTime } from '@/lib/dates/offset-date-time';
import type { Weekday } from '@/lib/dates/periods';
import type { TransactionType } from '@/lib/transactions/transaction-type';

import type { BooleanColumn, Timestamp } from './column-types';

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
  /** The import that created the category. */
  importId: string | null;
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
  importId: string | null;
  /** The sourceKey of the imported row. It identifies the row after the transaction is edited. */
  importKey: string | null;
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

export interface TransactionTables {
  settings: SettingsTable;
  lastRates: LastRatesTable;
  categories: CategoriesTable;
  transactions: TransactionsTable;
  tags: TagsTable;
  transactionTags: TransactionTagsTable;
}
