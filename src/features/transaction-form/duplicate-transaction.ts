import type { Database } from '@/database/database';
import { findTransaction } from '@/database/transaction-queries';
import { formatOffsetDateTime } from '@/lib/dates/offset-date-time';

import { createFormValues, type TransactionFormValues } from './form-values';

/** Returns a transaction's values dated now and without its receipt, or null for an unknown id. */
export async function duplicateTransaction(
  database: Database,
  id: string,
): Promise<TransactionFormValues | null> {
  const original = await findTransaction(database, id);
  if (!original) return null;
  return createFormValues({
    ...original,
    occurredAt: formatOffsetDateTime(new Date()),
    receiptImagePath: null,
  });
}
