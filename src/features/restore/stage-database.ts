import {
  assertIntegrity,
  countAllTransactions,
  listStoredCurrencies,
} from '@/database/backup-queries';
import { getRevision } from '@/database/change-tracking';
import { type Database, runAtomically } from '@/database/database';
import { migrateDatabase } from '@/database/migrate-database';
import { getSettings } from '@/database/settings';
import { replaceAllRows } from '@/database/table-pages';
import { MAX_DATABASE_SIZE, MAX_PART_SIZE, splitPages } from '@/lib/backup/database-parts';
import { decompressGzip } from '@/lib/backup/gzip';
import type { Manifest } from '@/lib/backup/manifest';
import { SnapshotError } from '@/lib/backup/snapshot-error';
import { isCurrencyCode } from '@/lib/money/currencies';

interface DatabaseInput {
  manifest: Manifest;
  compressedParts: Uint8Array[];
  onPartLoaded: () => Promise<void>;
}

/** Loads, migrates and checks a snapshot's rows. database must be at the manifest's version. */
export async function stageDatabase(database: Database, input: DatabaseInput): Promise<void> {
  try {
    // The commit checks the foreign keys.
    await runAtomically(database, (database) => loadParts(database, input));
    await assertTransactionCount(database, input.manifest.transactionCount);
    await migrateDatabase(database);
    await assertIntegrity(database);
    await assertUsable(database);
  } catch (error) {
    if (error instanceof SnapshotError) throw error;
    throw new SnapshotError('damaged', 'database parts hold invalid data', { cause: error });
  }
}

function loadParts(
  database: Database,
  { compressedParts, onPartLoaded }: DatabaseInput,
): Promise<void> {
  return replaceAllRows(database, async (insertPage) => {
    let remainingSize = MAX_DATABASE_SIZE;
    for (const compressedPart of compressedParts) {
      const part = await decompressGzip(compressedPart, Math.min(MAX_PART_SIZE, remainingSize));
      remainingSize -= part.length;
      for (const page of splitPages(part)) await insertPage(page);
      await onPartLoaded();
    }
  });
}

async function assertTransactionCount(database: Database, expectedCount: number): Promise<void> {
  const rowCount = await countAllTransactions(database);
  if (rowCount !== expectedCount)
    throw new Error(`transactionCount must be ${expectedCount}, received ${rowCount}`);
}

/** Checks what every screen depends on and the schema's constraints cannot express. */
async function assertUsable(database: Database): Promise<void> {
  // Each rejects when its single row is missing.
  await getSettings(database);
  await getRevision(database);
  for (const currency of await listStoredCurrencies(database)) {
    if (!isCurrencyCode(currency))
      throw new Error(`currency must be an ISO 4217 code, received "${currency}"`);
  }
}
