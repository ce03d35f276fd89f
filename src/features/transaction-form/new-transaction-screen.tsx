import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import type { Database } from '@/database/database';
import { getSettings } from '@/database/settings';
import type { ReceiptScan } from '@/features/scan/receipt-scan';
import { getToday, isLocalDate, type LocalDate } from '@/lib/dates/local-date';
import { formatOffsetDateTime } from '@/lib/dates/offset-date-time';
import { isDateInRange } from '@/lib/dates/periods';
import { getAllowedDateRange } from '@/lib/transactions/transaction-limits';

import { duplicateTransaction } from './duplicate-transaction';
import { createEmptyFormValues, replaceDatePart, type TransactionFormValues } from './form-values';
import { getScanChanges } from './get-scan-changes';
import { TransactionForm } from './transaction-form';
import { type FormChoices, TransactionFormLoader } from './transaction-form-loader';
import { useSaveTransaction } from './use-save-transaction';
import { useTransactionForm } from './use-transaction-form';

function isAllowedDate(text: string): boolean {
  return isLocalDate(text) && isDateInRange(text, getAllowedDateRange(getToday()));
}

const paramsSchema = v.object({
  date: v.fallback(v.optional(v.pipe(v.string(), v.check(isAllowedDate))), undefined),
  /** The id of the transaction that "Add again" copies. */
  duplicateId: v.fallback(v.optional(v.string()), undefined),
});

async function loadEmptyValues(
  database: Database,
  date?: LocalDate,
): Promise<TransactionFormValues> {
  const now = formatOffsetDateTime(new Date());
  const occurredAt = date ? replaceDatePart(now, date) : now;
  return createEmptyFormValues((await getSettings(database)).baseCurrency, occurredAt);
}

async function loadScannedValues(
  database: Database,
  scan: ReceiptScan,
): Promise<TransactionFormValues> {
  const emptyValues = await loadEmptyValues(database);
  return { ...emptyValues, ...(await getScanChanges(database, emptyValues, scan)) };
}

/** Quick Add. It starts from scan when there is one, and otherwise from the route's params. */
export function NewTransactionScreen({ scan }: { scan?: ReceiptScan }): ReactNode {
  const params = v.parse(paramsSchema, useLocalSearchParams());

  function loadInitialValues(database: Database): Promise<TransactionFormValues | null> {
    if (scan) return loadScannedValues(database, scan);
    if (params.duplicateId) return duplicateTransaction(database, params.duplicateId);
    return loadEmptyValues(database, params.date);
  }

  return (
    <TransactionFormLoader sourceKey={[params]} loadSource={loadInitialValues}>
      {(initialValues, choices) => (
        <NewTransactionForm initialValues={initialValues} choices={choices} />
      )}
    </TransactionFormLoader>
  );
}

function NewTransactionForm({
  initialValues,
  choices,
}: {
  initialValues: TransactionFormValues;
  choices: FormChoices;
}): ReactNode {
  const form = useTransactionForm(initialValues);
  const saveTransaction = useSaveTransaction({ onSaved: form.close });
  return (
    <TransactionForm
      form={form}
      choices={choices}
      subject="transaction"
      onSubmit={saveTransaction}
    />
  );
}
