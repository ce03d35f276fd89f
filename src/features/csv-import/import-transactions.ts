import { insertCategory, listCategories } from '@/database/categories';
import { type Database, runAtomically } from '@/database/database';
import { insertImport, setCategoryImport } from '@/database/imports';
import { type BatchTransactionInput, insertTransactions } from '@/database/insert-transactions';
import { refreshLastRate } from '@/database/last-rates';
import { getSettings } from '@/database/settings';
import type { OperationContext } from '@/features/data/operation-context';
import { processInChunks, type ProgressListener } from '@/lib/async/process-in-chunks';
import type { CsvTransaction } from '@/lib/csv/csv-types';

import { findImportRate, type ImportPlan, type ImportRates, planImport } from './plan-import';

export interface ImportRequest {
  fileName: string;
  transactions: readonly CsvTransaction[];
  rates?: ImportRates;
  onProgress?: ProgressListener;
}

export interface ImportResult {
  /** null when every transaction was already stored. */
  importId: string | null;
  importedCount: number;
}

const BATCH_SIZE = 1000;

/**
 * Adds the transactions that are not stored yet, with their categories and tags, in one database
 * transaction. It neither logs nor sends budget alerts.
 */
export function importTransactions(
  { database }: Pick<OperationContext, 'database'>,
  request: ImportRequest,
): Promise<ImportResult> {
  return runAtomically(database, async (database) => {
    const plan = await planImport(database, request.transactions);
    const importedCount = plan.newTransactions.length;
    if (importedCount === 0) return { importId: null, importedCount };

    const importId = await insertImport(database, request.fileName);
    for (const category of plan.newCategories) {
      await setCategoryImport(database, await insertCategory(database, category), importId);
    }
    await writeTransactions(database, importId, plan, request);
    return { importId, importedCount };
  });
}

async function writeTransactions(
  database: Database,
  importId: string,
  { newTransactions, resolveCategory }: ImportPlan,
  { rates = {}, onProgress }: ImportRequest,
): Promise<void> {
  const { baseCurrency } = await getSettings(database);
  const categoryIds = new Map((await listCategories(database)).map(({ name, id }) => [name, id]));

  function createInput(transaction: CsvTransaction): BatchTransactionInput {
    const { type, amountMinor, currency, occurredAt, note, tagNames, archived } = transaction;
    const rateToBase = findImportRate(transaction, rates);
    if (!rateToBase) throw new RangeError(`rates must contain currency "${currency}"`);
    const { name } = resolveCategory(transaction);
    const categoryId = categoryIds.get(name);
    if (!categoryId) throw new Error(`no category has name "${name}"`);
    return {
      type,
      amountMinor,
      currency,
      rateToBase,
      categoryId,
      occurredAt,
      note,
      tagNames,
      archived,
      receiptImagePath: null,
      importId,
      importKey: transaction.sourceKey,
    };
  }

  await processInChunks(
    newTransactions,
    BATCH_SIZE,
    (batch) => insertTransactions(database, batch.map(createInput), baseCurrency),
    onProgress,
  );
  for (const currency of new Set(newTransactions.map((transaction) => transaction.currency))) {
    await refreshLastRate(database, currency);
  }
}
