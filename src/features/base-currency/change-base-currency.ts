import { type Database, runAtomically } from '@/database/database';
import { clearLastRates } from '@/database/last-rates';
import { hasStoredAmounts, rebaseStoredAmounts } from '@/database/rebase-amounts';
import { getSettings, updateSettings } from '@/database/settings';
import { createLocalSnapshot } from '@/features/backup/create-local-snapshot';
import type { OperationContext } from '@/features/data/operation-context';

export interface BaseCurrencyRequest {
  baseCurrency: string;
  /** Units of baseCurrency for one unit of the stored base currency; null when none is required. */
  rate: string | null;
}

/** Saves a local snapshot, then converts. Returns the snapshot's id, for Undo. */
export async function changeBaseCurrency(
  context: OperationContext,
  request: BaseCurrencyRequest,
): Promise<string> {
  const snapshotId = await createLocalSnapshot(context, 'currency-change');
  await convertBaseCurrency(context.database, request);
  return snapshotId;
}

/** Converts every stored amount and stores baseCurrency, in one database transaction. */
export function convertBaseCurrency(
  database: Database,
  { baseCurrency, rate }: BaseCurrencyRequest,
): Promise<void> {
  return runAtomically(database, async (database) => {
    const { baseCurrency: previousCurrency } = await getSettings(database);
    if (baseCurrency === previousCurrency) {
      throw new RangeError(`baseCurrency must differ from the stored value "${previousCurrency}"`);
    }

    if (rate !== null) {
      await rebaseStoredAmounts(database, { previousCurrency, baseCurrency, rate });
    } else if (await hasStoredAmounts(database)) {
      throw new RangeError('rate must not be null while amounts are stored');
    } else {
      // Rates left by deleted transactions are relative to previousCurrency.
      await clearLastRates(database);
    }
    await updateSettings(database, { baseCurrency });
  });
}
