import { countAllTransactions, listReceiptImageNames } from './backup-queries';
import { getRevision } from './change-tracking';
import { type Database, runAtomically } from './database';
import { readTablePages } from './table-pages';

export interface DatabaseExport {
  revision: string;
  transactionCount: number;
  imageNames: string[];
  pages: Uint8Array[];
}

/**
 * Reads the whole database as of one revision. The first attempt takes no lock, so screens stay
 * responsive. If a write intervenes, the second attempt runs in a database transaction.
 */
export async function exportDatabase(database: Database): Promise<DatabaseExport> {
  const firstAttempt = await readDatabase(database);
  const isConsistent = firstAttempt.revision === (await getRevision(database));
  return isConsistent ? firstAttempt : runAtomically(database, readDatabase);
}

async function readDatabase(database: Database): Promise<DatabaseExport> {
  const revision = await getRevision(database);
  const pages: Uint8Array[] = [];
  await readTablePages(database, (page) => void pages.push(page));
  return {
    revision,
    pages,
    transactionCount: await countAllTransactions(database),
    imageNames: await listReceiptImageNames(database),
  };
}
