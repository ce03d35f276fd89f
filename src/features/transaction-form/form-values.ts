import type { LastRates } from '@/database/last-rates';
import type { RecurrenceOptions } from '@/database/recurrence-rules';
import type { TransactionInput } from '@/database/transactions';
import type { LocalDate } from '@/lib/dates/local-date';
import {
  combineDateAndTime,
  getDatePart,
  getTimePart,
  type OffsetDateTime,
} from '@/lib/dates/offset-date-time';
import { convertToDecimal } from '@/lib/money/minor-units';
import type { ParsedReceipt } from '@/lib/receipts/parse-receipt';
import type { TransactionType } from '@/lib/transactions/transaction-type';

export type TransactionFormValues = {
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
  /** The file name of a saved image or of a draft. */
  receiptImagePath: string | null;
  /** What was read from the image, when it was attached in this form. */
  scannedReceipt: ParsedReceipt | null;
  /**
   * What the app supplied, as a default or from a scan. A scan fills only these fields, and only
   * until the owner changes them. Empty when the form starts from a stored transaction.
   */
  prefilledValues: Partial<ScannableValues>;
};

export type ScannableValues = Pick<
  TransactionFormValues,
  'amountExpression' | 'currency' | 'rateToBase' | 'categoryId' | 'occurredAt' | 'note'
>;

export function createEmptyFormValues(
  baseCurrency: string,
  occurredAt: OffsetDateTime,
): TransactionFormValues {
  const prefilledValues: ScannableValues = {
    amountExpression: '',
    currency: baseCurrency,
    rateToBase: '1',
    categoryId: null,
    occurredAt,
    note: '',
  };
  return {
    ...prefilledValues,
    type: 'expense',
    isCategorySuggested: false,
    recurrence: null,
    tagNames: [],
    receiptImagePath: null,
    scannedReceipt: null,
    prefilledValues,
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
    scannedReceipt: null,
    prefilledValues: {},
  };
}

/** Returns null for a foreign currency that has not been used before. */
export function getDefaultRate(
  currency: string,
  baseCurrency: string,
  lastRates: LastRates,
): string | null {
  return currency === baseCurrency ? '1' : (lastRates[currency] ?? null);
}

/** Keeps the time of day, and also the UTC offset when the date is unchanged. */
export function replaceDatePart(dateTime: OffsetDateTime, date: LocalDate): OffsetDateTime {
  if (date === getDatePart(dateTime)) return dateTime;
  return combineDateAndTime(date, getTimePart(dateTime));
}
