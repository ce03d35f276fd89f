import { runAtomically } from '@/database/database';
import { refreshLastRate } from '@/database/last-rates';
import { deleteTransactionRow } from '@/database/transactions';
import type { OperationContext } from '@/features/data/operation-context';
import { deleteReceiptFile } from '@/features/receipts/receipt-files';

/** Deletes a transaction, and its receipt image once that deletion has committed. */
export async function deleteTransaction(
  { database, fileStorage }: Pick<OperationContext, 'database' | 'fileStorage'>,
  id: string,
): Promise<void> {
  const receiptFileName = await runAtomically(database, async (database) => {
    const deletedRow = await deleteTransactionRow(database, id);
    if (deletedRow) await refreshLastRate(database, deletedRow.currency);
    return deletedRow?.receiptImagePath;
  });
  if (receiptFileName) await deleteReceiptFile(fileStorage, receiptFileName);
}
