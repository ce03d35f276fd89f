import type { RecurrenceOptions } from '@/database/recurrence-rules';
import type { TransactionInput } from '@/database/transactions';
import type { OffsetDateTime } from '@/lib/dates/offset-date-time';
import { convertToDecimal } from '@/lib/money/minor-units';
import type { TransactionType } from '@/lib/transactions/transaction-type';

export interface TransactionFormValues {
  type: TransactionType;
  amountExpression: string;
  currency: string;
  /** null while a foreign currency has no valid rate. */
  rateToBase: string | null;
  categoryId: string | null;
  /** True when categoryId came from the note's history, so another suggestion may replace it. */
  isCategorySuggested: boolean;
  occurredAt: OffsetDateTime;
  recurrence: RecurrenceOptions | null;
  note: string;
  tagNames: string[];
  receiptImagePath: string | null;
}

export function createEmptyFormValues(
  baseCurrency: string,
  occurredAt: OffsetDateTime,
): TransactionFormValues {
  return {
    type: 'expense',
    amountExpression: '',
    currency: baseCurrency,
    rateToBase: '1',
    categoryId: null,
    isCategorySuggested: false,
    occurredAt,
    recurrence: null,
    note: '',
    tagNames: [],
    receiptImagePath: null,
  };
}

export function createFormValues(transaction: TransactionInput): TransactionFormValues {
  const { type, currency, rateToBase, categoryId, occurredAt, tagNames, receiptImagePath } =
    transaction;
  return {
    type,
    amountExpression: convertToDecimal(transaction.amountMinor, currency),
    currency,
    rateToBase,
    categoryId,
    isCategorySuggested: false,
    occurredAt,
    recurrence: null,
    note: transaction.note ?? '',
    tagNames,
    receiptImagePath,
  };
}
