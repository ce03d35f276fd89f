import { type NotNull, sql } from 'kysely';

import type { Database } from './database';

export async function countAllTransactions(database: Database): Promise<number> {
  const { rowCount } = await database
    .selectFrom('transactions')
    .select(({ fn }) => fn.countAll<number>().as('rowCount'))
    .executeTakeFirstOrThrow();
  return rowCount;
}

export async function listReceiptImageNames(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('transactions')
    .select('receiptImagePath')
    .where('receiptImagePath', 'is not', null)
    .$narrowType<{ receiptImagePath: NotNull }>()
    .execute();
  return rows.map((row) => row.receiptImagePath);
}

export async function renameReceiptImage(
  database: Database,
  oldName: string,
  newName: string,
): Promise<void> {
  await database
    .updateTable('transactions')
    .set({ receiptImagePath: newName })
    .where('receiptImagePath', '=', oldName)
    .execute();
}

export async function listStoredCurrencies(database: Database): Promise<string[]> {
  const { rows } = await sql<{ currency: string }>`
    SELECT baseCurrency AS currency FROM settings
    UNION SELECT currency FROM transactions
    UNION SELECT currency FROM recurrenceRules
    UNION SELECT currency FROM lastRates`.execute(database);
  return rows.map((row) => row.currency);
}

export async function setLastBackupAt(
  database: Database,
  lastBackupAt: string | null,
): Promise<void> {
  await database.updateTable('settings').set({ lastBackupAt }).execute();
}

export async function assertIntegrity(database: Database): Promise<void> {
  const { rows } = await sql<{ integrity_check: string }>`PRAGMA integrity_check`.execute(database);
  const result = rows[0]?.integrity_check;
  if (result !== 'ok') throw new Error(`integrity_check must return "ok", received "${result}"`);
}

/** Matches the messages of SQLITE_CORRUPT and SQLITE_NOTADB; expo-sqlite exposes no result code. */
export function isCorruptionError(error: unknown): boolean {
  return /database disk image is malformed|file is not a database/.test(String(error));
}
