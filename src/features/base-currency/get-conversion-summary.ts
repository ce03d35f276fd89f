import { listBudgets } from '@/database/budget-queries';
import type { Database } from '@/database/database';
import { getLastRates } from '@/database/last-rates';
import { findLargestAmount, hasStoredAmounts } from '@/database/rebase-amounts';
import { listRecurrenceRules } from '@/database/recurrence-rules';
import { getSettings } from '@/database/settings';
import { listRecentTransactions, type Transaction } from '@/database/transaction-queries';
import { getLimitInForce } from '@/lib/budgets/budget-revisions';
import type { LocalDate } from '@/lib/dates/local-date';
import { invertRate } from '@/lib/money/conversion';
import type { SourceAmount } from '@/lib/money/rebase-amount';

const SAMPLE_SIZE = 2;

/** What a change from previousCurrency to baseCurrency would convert. */
export interface ConversionSummary {
  previousCurrency: string;
  baseCurrency: string;
  isRateRequired: boolean;
  /** The inverse of lastRates[baseCurrency], or null when there is none. */
  suggestedRate: string | null;
  sampleTransactions: Transaction[];
  sampleBudgets: { name: string; limitMinor: number }[];
  /** The amounts that are the first to exceed MAX_BASE_AMOUNT_MINOR as the rate increases. */
  boundingAmounts: SourceAmount[];
}

/** Returns null when baseCurrency is already the base currency. */
export async function getConversionSummary(
  database: Database,
  baseCurrency: string,
  today: LocalDate,
): Promise<ConversionSummary | null> {
  const { baseCurrency: previousCurrency } = await getSettings(database);
  if (baseCurrency === previousCurrency) return null;

  const lastRates = await getLastRates(database);
  const lastRate = lastRates[baseCurrency];
  const budgets = await listBudgets(database);
  const largestAmount = await findLargestAmount(database, baseCurrency);
  const limitAmounts = budgets
    .flatMap(({ revisions }) => revisions)
    .map(({ limitMinor }) => ({
      amountMinor: limitMinor,
      currency: previousCurrency,
      rateToBase: '1',
    }));
  const ruleAmounts = (await listRecurrenceRules(database)).map(({ amountMinor, currency }) => ({
    amountMinor,
    currency,
    rateToBase: lastRates[currency] ?? '1',
  }));

  return {
    previousCurrency,
    baseCurrency,
    isRateRequired: await hasStoredAmounts(database),
    suggestedRate: lastRate ? invertRate(lastRate) : null,
    sampleTransactions: await listRecentTransactions(database, today, SAMPLE_SIZE),
    sampleBudgets: budgets
      .filter(({ active }) => active)
      .slice(0, SAMPLE_SIZE)
      .map(({ name, revisions }) => ({ name, limitMinor: getLimitInForce(revisions, today) })),
    boundingAmounts: [...(largestAmount ? [largestAmount] : []), ...limitAmounts, ...ruleAmounts],
  };
}
