import { z } from 'zod';

import type { RecurrenceOptions } from '@/database/recurrence-rules';
import type { TransactionInput } from '@/database/transactions';
import { formatFullDate } from '@/lib/dates/format-date';
import type { LocalDate } from '@/lib/dates/local-date';
import { getDatePart } from '@/lib/dates/offset-date-time';
import type { Region } from '@/lib/region/region';
import { countCodePoints, normalizeText } from '@/lib/text/normalize-text';
import { getAllowedDateRange, MAX_NOTE_LENGTH } from '@/lib/transactions/transaction-limits';

import type { TransactionFormValues } from './form-values';
import { validateAmount, validateBaseAmount } from './validate-amount';

export interface TransactionSubmission {
  input: TransactionInput;
  recurrence: RecurrenceOptions | null;
}

interface ValidationContext {
  baseCurrency: string;
  today: LocalDate;
  region: Region;
}

export function getNoteError(note: string): string | undefined {
  const length = countCodePoints(normalizeText(note));
  return length > MAX_NOTE_LENGTH
    ? `Keep the note to ${MAX_NOTE_LENGTH} characters. It has ${length}.`
    : undefined;
}

function getDateError(
  values: TransactionFormValues,
  { today, region }: ValidationContext,
): string | undefined {
  const date = getDatePart(values.occurredAt);
  const { start, end } = getAllowedDateRange(today);
  if (date > end) return 'Choose a date no more than a year ahead';
  if (date < start) return `Choose a date from ${formatFullDate(start, region)} on`;
  const endDate = values.recurrence?.endDate;
  return endDate && endDate < date ? 'Choose a last day that is not before this date' : undefined;
}

export function createTransactionFormSchema(
  context: ValidationContext,
): z.ZodType<TransactionSubmission, TransactionFormValues> {
  return z.custom<TransactionFormValues>().transform((values, { addIssue }) => {
    const { amountMinor, errorMessage: amountError } = validateAmount(values, context.region);
    const { type, currency, rateToBase, categoryId, occurredAt, note, tagNames, receiptImagePath } =
      values;

    const errorMessages = {
      amountExpression: amountError,
      rateToBase: validateBaseAmount(values, context.baseCurrency, context.region).errorMessage,
      categoryId: categoryId === null ? 'Choose a category' : undefined,
      occurredAt: getDateError(values, context),
      note: getNoteError(note),
    };
    for (const [fieldName, message] of Object.entries(errorMessages)) {
      if (message) addIssue({ code: 'custom', path: [fieldName], message });
    }
    if (amountMinor === undefined || rateToBase === null || categoryId === null) return z.NEVER;

    return {
      input: {
        type,
        amountMinor,
        currency,
        rateToBase,
        categoryId,
        occurredAt,
        note,
        tagNames,
        receiptImagePath,
      },
      recurrence: values.recurrence,
    };
  });
}
