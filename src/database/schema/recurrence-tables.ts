import type { Generated } from 'kysely';

import type { LocalDate } from '@/lib/dates/local-date';
import type { LocalTime } from '@/lib/dates/offset-date-time';
import type { RecurrenceFrequency } from '@/lib/recurrence/recurrence-schedule';
import type { TransactionType } from '@/lib/transactions/transaction-type';

import type { BooleanColumn, Timestamp } from './column-types';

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

export interface RecurrenceTables {
  recurrenceRules: RecurrenceRulesTable;
  recurrenceRuleTags: RecurrenceRuleTagsTable;
}
