import { forEachInChunks } from '@/lib/async/process-in-chunks';
import type { CsvTransaction } from '@/lib/csv/csv-types';
import { getDatePart } from '@/lib/dates/offset-date-time';
import type { DateRange } from '@/lib/dates/periods';
import { calculateBaseAmount } from '@/lib/money/conversion';
import type { TransactionType } from '@/lib/transactions/transaction-type';

import { findImportRate, type ImportRates } from './plan-import';

/** A currency that has transactions for which the file gives no rate. */
export interface RateRequirement {
  currency: string;
  transactionCount: number;
  maxAmountMinor: number;
}

export interface ImportSummary {
  /** In base-currency minor units, without the transactions that have no rate yet. */
  totals: Record<TransactionType, number>;
  /** null when there are no transactions. */
  range: DateRange | null;
  rateRequirements: RateRequirement[];
  roundedCount: number;
  truncatedCount: number;
}

export async function summarizeImport(
  transactions: readonly CsvTransaction[],
  rates: ImportRates,
  baseCurrency: string,
): Promise<ImportSummary> {
  const totals = { expense: 0, income: 0 };
  const dates = new Set<string>();
  const requirements = new Map<string, RateRequirement>();
  let roundedCount = 0;
  let truncatedCount = 0;

  await forEachInChunks(transactions, (transaction) => {
    const { type, amountMinor, currency } = transaction;
    dates.add(getDatePart(transaction.occurredAt));
    if (transaction.isRounded) roundedCount++;
    if (transaction.isTruncated) truncatedCount++;

    const rateToBase = findImportRate(transaction, rates);
    if (rateToBase) {
      totals[type] += calculateBaseAmount({ amountMinor, currency, rateToBase, baseCurrency });
    }
    if (transaction.rateToBase === null) {
      const { transactionCount = 0, maxAmountMinor = 0 } = requirements.get(currency) ?? {};
      requirements.set(currency, {
        currency,
        transactionCount: transactionCount + 1,
        maxAmountMinor: Math.max(maxAmountMinor, amountMinor),
      });
    }
  });

  const sortedDates = [...dates].sort();
  const [start] = sortedDates;
  const end = sortedDates.at(-1);
  return {
    totals,
    range: start && end ? { start, end } : null,
    rateRequirements: [...requirements.values()],
    roundedCount,
    truncatedCount,
  };
}
