import type { Database } from '@/database/database';
import {
  listTransactionsAtTimes,
  listTransactionsByImportKey,
  type TransactionContent,
} from '@/database/duplicate-candidates';
import { forEachInChunks, processInChunks } from '@/lib/async/process-in-chunks';
import { DEFAULT_TIME } from '@/lib/csv/create-transaction';
import type { CsvTransaction } from '@/lib/csv/csv-types';
import { getDatePart, getTimePart } from '@/lib/dates/offset-date-time';
import { foldCase } from '@/lib/text/normalize-text';

export interface DuplicatePartition {
  newTransactions: CsvTransaction[];
  duplicates: CsvTransaction[];
}

/** One way of pairing a file's transactions with stored ones. */
interface Matcher<Stored> {
  getLookupValue: (transaction: CsvTransaction) => string;
  listStored: (database: Database, lookupValues: string[]) => Promise<Stored[]>;
  getKey: (transaction: CsvTransaction) => string;
  getStoredKey: (stored: Stored) => string;
}

const LOOKUP_BATCH_SIZE = 1000;

/**
 * Separates the transactions that are already stored, either with the same content or as an import
 * of the same row. A stored transaction matches one row only, so identical rows each count.
 */
export async function partitionDuplicates(
  database: Database,
  transactions: readonly CsvTransaction[],
): Promise<DuplicatePartition> {
  const matchedRowids = new Set<number>();
  const duplicates: CsvTransaction[] = [];

  async function removeMatches<Stored extends { rowid: number }>(
    candidates: readonly CsvTransaction[],
    { getLookupValue, listStored, getKey, getStoredKey }: Matcher<Stored>,
  ): Promise<CsvTransaction[]> {
    const lookupValues = new Set<string>();
    await forEachInChunks(candidates, (candidate) => lookupValues.add(getLookupValue(candidate)));

    const rowidsByKey = new Map<string, number[]>();
    await processInChunks([...lookupValues], LOOKUP_BATCH_SIZE, async (batch) => {
      await forEachInChunks(await listStored(database, batch), (stored) => {
        if (matchedRowids.has(stored.rowid)) return;
        const key = getStoredKey(stored);
        if (!rowidsByKey.has(key)) rowidsByKey.set(key, []);
        rowidsByKey.get(key)?.push(stored.rowid);
      });
    });

    const unmatched: CsvTransaction[] = [];
    await forEachInChunks(candidates, (candidate) => {
      const rowid = rowidsByKey.get(getKey(candidate))?.pop();
      if (rowid === undefined) {
        unmatched.push(candidate);
      } else {
        matchedRowids.add(rowid);
        duplicates.push(candidate);
      }
    });
    return unmatched;
  }

  const unmatchedByContent = await removeMatches(transactions, {
    getLookupValue: getLocalDateTime,
    listStored: listTransactionsAtTimes,
    getKey: getContentKey,
    getStoredKey: getContentKey,
  });
  const newTransactions = await removeMatches(unmatchedByContent, {
    getLookupValue: ({ sourceKey }) => sourceKey,
    listStored: listTransactionsByImportKey,
    getKey: ({ sourceKey }) => sourceKey,
    getStoredKey: ({ importKey }) => importKey,
  });
  return { newTransactions, duplicates };
}

function getLocalDateTime({ occurredAt }: TransactionContent): string {
  return `${getDatePart(occurredAt)}T${getTimePart(occurredAt)}`;
}

/** Categories get renamed, so one counts only when there is neither a note nor a time of day. */
function getContentKey(content: TransactionContent): string {
  const { occurredAt, type, amountMinor, currency, note, categoryName } = content;
  const label = note || (getTimePart(occurredAt) === DEFAULT_TIME ? foldCase(categoryName) : '');
  return `${getLocalDateTime(content)}|${type}|${amountMinor}|${currency}|${label}`;
}
