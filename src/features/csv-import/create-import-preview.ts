import type { Database } from '@/database/database';
import { getLastRates, type LastRates } from '@/database/last-rates';
import type { CsvParseResult, CsvRow, CsvTable, SkipReason } from '@/lib/csv/csv-types';
import { type CsvParseOptions, parseTransactionTable } from '@/lib/csv/parse-transaction-csv';

import { type ImportPlan, type ImportRates, planImport } from './plan-import';
import { type ImportSummary, summarizeImport } from './summarize-import';

export interface SkippedGroup {
  reason: SkipReason;
  rows: CsvRow[];
}

export interface ImportPreview
  extends Omit<CsvParseResult, 'skippedRows'>, ImportPlan, ImportSummary {
  skippedGroups: SkippedGroup[];
  skippedCount: number;
  lastRates: LastRates;
}

/** Computes everything that the owner reviews before an import. It writes nothing. */
export async function createImportPreview(
  database: Database,
  table: CsvTable,
  options: CsvParseOptions,
  rates: ImportRates = {},
): Promise<ImportPreview> {
  const { skippedRows, ...parseResult } = await parseTransactionTable(table, options);
  const plan = await planImport(database, parseResult.transactions);

  const duplicateRowNumbers = new Set(plan.duplicates.map(({ rowNumber }) => rowNumber));
  const duplicateRows = table.rows.filter(({ rowNumber }) => duplicateRowNumbers.has(rowNumber));
  const reasons = new Set(skippedRows.map(({ reason }) => reason));
  const skippedGroups: SkippedGroup[] = [...reasons].map((reason) => ({
    reason,
    rows: skippedRows.filter((row) => row.reason === reason),
  }));
  if (duplicateRows.length > 0) skippedGroups.unshift({ reason: 'duplicate', rows: duplicateRows });

  return {
    ...parseResult,
    ...plan,
    ...(await summarizeImport(plan.newTransactions, rates, options.baseCurrency)),
    skippedGroups,
    skippedCount: skippedRows.length + duplicateRows.length,
    lastRates: await getLastRates(database),
  };
}
