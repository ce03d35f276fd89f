import { listCategories } from '@/database/categories';
import type { Database } from '@/database/database';
import type { CsvTransaction } from '@/lib/csv/csv-types';

import { type DuplicatePartition, partitionDuplicates } from './partition-duplicates';
import { type CategoryPlan, planCategories } from './plan-categories';

export type ImportPlan = DuplicatePartition & CategoryPlan;

/** The owner's rateToBase for each currency whose rows have none. */
export type ImportRates = Readonly<Record<string, string>>;

/** Decides what an import would add, without writing. */
export async function planImport(
  database: Database,
  transactions: readonly CsvTransaction[],
): Promise<ImportPlan> {
  const partition = await partitionDuplicates(database, transactions);
  const categories = await listCategories(database);
  return { ...partition, ...(await planCategories(partition.newTransactions, categories)) };
}

export function findImportRate(
  transaction: CsvTransaction,
  rates: ImportRates,
): string | undefined {
  return transaction.rateToBase ?? rates[transaction.currency];
}
