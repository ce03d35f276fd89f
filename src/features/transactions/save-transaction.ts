import { type Database, runAtomically } from '@/database/database';
import { refreshLastRate } from '@/database/last-rates';
import { insertRecurrenceRule, type RecurrenceOptions } from '@/database/recurrence-rules';
import { getSettings } from '@/database/settings';
import { setTransactionTags } from '@/database/tags';
import { findTransaction, type Transaction } from '@/database/transaction-queries';
import {
  createTransactionColumns,
  insertTransaction,
  type TransactionInput,
  updateTransaction,
} from '@/database/transactions';
import {
  type BudgetAlert,
  recordBudgetAlerts,
} from '@/features/budget-alerts/record-budget-alerts';
import { sendBudgetAlerts } from '@/features/budget-alerts/send-budget-alerts';
import type { OperationContext } from '@/features/data/operation-context';
import { commitWithReceipt } from '@/features/receipts/receipt-files';

type SaveContext = Pick<OperationContext, 'database' | 'fileStorage' | 'notifications'>;

export interface SaveTransactionRequest {
  /** The transaction to update. Omitted for a new one. */
  id?: string;
  input: TransactionInput;
  /** Creates a recurrence rule whose first occurrence is this transaction. */
  recurrence?: RecurrenceOptions | null;
  /** The rule that generated this transaction, with a rate copied from lastRates. */
  sourceRuleId?: string;
}

export interface SavedTransaction {
  id: string;
  /** Logged but not sent. The caller sends them once the database transaction has committed. */
  pendingAlerts: BudgetAlert[];
}

/**
 * Commits a transaction with its receipt image, tags, last rate and alert log, then notifies.
 * Returns its id.
 */
export async function saveTransaction(
  { database, fileStorage, notifications }: SaveContext,
  request: SaveTransactionRequest,
): Promise<string> {
  const previous = request.id ? await findTransaction(database, request.id) : null;
  const receiptChange = {
    previousFileName: previous?.receiptImagePath ?? null,
    fileName: request.input.receiptImagePath,
  };
  const saved = await commitWithReceipt(fileStorage, receiptChange, () =>
    runAtomically(database, (database) => writeTransaction(database, request)),
  );
  await sendBudgetAlerts(notifications, saved.pendingAlerts);
  return saved.id;
}

/** The database steps of saveTransaction. database must be an open database transaction. */
export async function writeTransaction(
  database: Database,
  request: SaveTransactionRequest,
): Promise<SavedTransaction> {
  const { input } = request;
  const settings = await getSettings(database);
  const previous = request.id ? await findTransaction(database, request.id) : null;

  const id = await writeTransactionRow(database, request, previous, settings.baseCurrency);
  await setTransactionTags(database, id, input.tagNames);
  await refreshLastRate(database, input.currency);
  if (previous && previous.currency !== input.currency)
    await refreshLastRate(database, previous.currency);
  const alerts = await recordBudgetAlerts(database, input, settings.weekStart);

  return { id, pendingAlerts: settings.notificationsOn ? alerts : [] };
}

async function writeTransactionRow(
  database: Database,
  { id, input, recurrence, sourceRuleId }: SaveTransactionRequest,
  previous: Transaction | null,
  baseCurrency: string,
): Promise<string> {
  // An inherited rate becomes the owner's, and can set lastRates, only when an edit changes it.
  const keepsRate =
    input.currency === previous?.currency && input.rateToBase === previous.rateToBase;
  const columns = {
    ...createTransactionColumns(input, baseCurrency),
    ...(!keepsRate && { isRateInherited: 0 }),
    ...(recurrence && {
      recurrenceRuleId: await insertRecurrenceRule(database, input, recurrence),
    }),
    ...(sourceRuleId && { recurrenceRuleId: sourceRuleId, isRateInherited: 1 }),
  };
  if (!id) return insertTransaction(database, columns);
  await updateTransaction(database, id, columns);
  return id;
}
