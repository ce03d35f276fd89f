import * as v from 'valibot';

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

function checkField(
  fieldName: keyof TransactionFormValues,
  getErrorMessage: (values: TransactionFormValues) => string | undefined,
): v.GenericValidation<TransactionFormValues> {
  return v.forward(
    v.check(
      (values: TransactionFormValues) => !getErrorMessage(values),
      ({ input }) => getErrorMessage(input) ?? '',
    ),
    [fieldName],
  );
}

function createSubmission(values: TransactionFormValues, region: Region): TransactionSubmission {
  const { type, currency, rateToBase, categoryId, occurredAt, note, tagNames, receiptImagePath } =
    values;
  const { amountMinor } = validateAmount(values, region);
  if (amountMinor === undefined || rateToBase === null || categoryId === null) {
    throw new Error('amountExpression, rateToBase and categoryId must be validated first');
  }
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
}

export function createTransactionFormSchema(
  context: ValidationContext,
): v.GenericSchema<TransactionFormValues, TransactionSubmission> {
  const { baseCurrency, region } = context;
  return v.pipe(
    // The form's controls produce well-typed values, so only the rules are checked.
    v.custom<TransactionFormValues>(() => true),
    checkField('amountExpression', (values) => validateAmount(values, region).errorMessage),
    checkField(
      'rateToBase',
      (values) => validateBaseAmount(values, baseCurrency, region).errorMessage,
    ),
    checkField('categoryId', ({ categoryId }) => (categoryId ? undefined : 'Choose a category')),
    checkField('occurredAt', (values) => getDateError(values, context)),
    checkField('note', ({ note }) => getNoteError(note)),
    v.transform((values) => createSubmission(values, region)),
  );
}
