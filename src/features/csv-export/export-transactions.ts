import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { type Database, runAtomically } from '@/database/database';
import { getSettings } from '@/database/settings';
import { getTransactionPage, type PageOptions } from '@/database/transaction-pages';
import { getListSummary } from '@/database/transaction-totals';
import type { OperationContext } from '@/features/data/operation-context';
import { createCacheId, deleteCachedFile, getCachePath } from '@/features/import-export/csv-cache';
import type { ProgressListener } from '@/lib/async/process-in-chunks';
import { formatCsvHeader, formatCsvRows } from '@/lib/csv/format-transaction-csv';
import { getToday } from '@/lib/dates/local-date';
import type { DateRange } from '@/lib/dates/periods';
import type { StoragePath } from '@/services/file-storage';

export interface ExportRequest {
  /** Omitted exports everything. */
  range?: DateRange;
  onProgress?: ProgressListener;
}

const PAGE_SIZE = 1000;

/** Writes the transactions, archived ones included, to a CSV file in the cache. Returns its path. */
export async function exportTransactions(
  context: Pick<OperationContext, 'database' | 'fileStorage' | 'cryptography' | 'getRegion'>,
  { range, onProgress }: ExportRequest = {},
): Promise<StoragePath> {
  const { fileStorage } = context;
  const region = context.getRegion();
  const cacheId = createCacheId(context);
  const dateLabel = range ? `${range.start}-to-${range.end}` : getToday();
  const path = getCachePath(cacheId, `tallyslip-${dateLabel}.csv`);

  async function writePages(database: Database): Promise<void> {
    const { baseCurrency } = await getSettings(database);
    const { transactionCount } = await getListSummary(database, { range });
    const pageOptions: PageOptions = { includeArchived: true, pageSize: PAGE_SIZE };
    for (let offset = 0; offset < transactionCount; offset += PAGE_SIZE) {
      const page = await getTransactionPage(database, { range }, pageOptions);
      const text = formatCsvRows(page.transactions, baseCurrency, region);
      await fileStorage.appendFile(path, utf8fromStringLoose(text));
      pageOptions.cursor = page.nextCursor;
      onProgress?.((offset + page.transactions.length) / transactionCount);
    }
  }

  try {
    await fileStorage.writeFile(path, utf8fromStringLoose(formatCsvHeader(region)));
    // One database transaction, so that a concurrent edit cannot drop or repeat a row.
    await runAtomically(context.database, writePages);
    return path;
  } catch (error) {
    await deleteCachedFile(fileStorage, cacheId);
    throw error;
  }
}
