import { runAtomically } from '@/database/database';
import { deleteImport, deleteImportedTransactions, deleteUnusedLastRate } from '@/database/imports';
import { refreshLastRate } from '@/database/last-rates';
import { deleteUnusedTags } from '@/database/tags';
import type { OperationContext } from '@/features/data/operation-context';
import { deleteReceiptFile } from '@/features/receipts/receipt-files';

/**
 * Deletes an import's transactions, edited ones included, and the categories, tags, rates and
 * receipt images that only they used.
 */
export async function undoImport(
  { database, fileStorage }: Pick<OperationContext, 'database' | 'fileStorage'>,
  importId: string,
): Promise<void> {
  const references = await runAtomically(database, async (database) => {
    const references = await deleteImportedTransactions(database, importId);
    await deleteImport(database, importId);
    await deleteUnusedTags(database);
    for (const currency of new Set(references.map((reference) => reference.currency))) {
      await deleteUnusedLastRate(database, currency);
      await refreshLastRate(database, currency);
    }
    return references;
  });

  for (const { receiptImagePath } of references) {
    if (receiptImagePath) await deleteReceiptFile(fileStorage, receiptImagePath);
  }
}
