import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import type { Database } from '@/database/database';
import { getSettings } from '@/database/settings';
import { getToday, isLocalDate } from '@/lib/dates/local-date';
import {
  combineDateAndTime,
  formatOffsetDateTime,
  getTimePart,
} from '@/lib/dates/offset-date-time';

import { duplicateTransaction } from './duplicate-transaction';
import { createEmptyFormValues, type TransactionFormValues } from './form-values';
import { TransactionForm } from './transaction-form';
import { type FormChoices, TransactionFormLoader } from './transaction-form-loader';
import { useSaveTransaction } from './use-save-transaction';
import { useTransactionForm } from './use-transaction-form';

const paramsSchema = z.object({
  date: z.string().refine(isLocalDate).optional().catch(undefined),
  /** The id of the transaction that "Add again" copies. */
  duplicateId: z.string().optional().catch(undefined),
});

async function loadInitialValues(
  database: Database,
  { date, duplicateId }: z.infer<typeof paramsSchema>,
): Promise<TransactionFormValues | null> {
  if (duplicateId) return duplicateTransaction(database, duplicateId);
  const now = formatOffsetDateTime(new Date());
  const occurredAt = date && date !== getToday() ? combineDateAndTime(date, getTimePart(now)) : now;
  return createEmptyFormValues((await getSettings(database)).baseCurrency, occurredAt);
}

export function NewTransactionScreen(): ReactNode {
  const params = paramsSchema.parse(useLocalSearchParams());
  return (
    <TransactionFormLoader
      sourceKey={[params]}
      loadSource={(database) => loadInitialValues(database, params)}
    >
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
