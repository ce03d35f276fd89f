import { sql } from 'kysely';

import { normalizeSearchText } from '@/lib/text/normalize-text';
import type { TransactionType } from '@/lib/transactions/transaction-type';

import type { Database } from './database';

const SUGGESTION_COUNT = 6;
const RECENT_TRANSACTION_COUNT = 200;
const CATEGORY_SAMPLE_SIZE = 10;

/**
 * Returns earlier notes that contain text: those that start with it first, then the most used.
 * For empty text, returns the notes that recent transactions use most.
 */
export async function listNoteSuggestions(
  database: Database,
  text: string,
  type: TransactionType,
): Promise<string[]> {
  const term = normalizeSearchText(text);
  const candidateClause = term
    ? sql`instr(normalizedNote, ${term}) > 0`
    : sql`TRUE ORDER BY localDate DESC LIMIT ${RECENT_TRANSACTION_COUNT}`;

  // With max(), SQLite takes the bare column latestRowid from the group's latest row.
  const { rows } = await sql<{ note: string }>`
    WITH candidates AS (
      SELECT rowid AS latestRowid, normalizedNote, occurredAt FROM transactions
      WHERE normalizedNote IS NOT NULL AND type = ${type} AND ${candidateClause}
    ), ranked AS (
      SELECT latestRowid, instr(normalizedNote, ${term}) = 1 AS isPrefix,
        count(*) AS useCount, max(occurredAt) AS lastUsedAt
      FROM candidates GROUP BY normalizedNote
      ORDER BY isPrefix DESC, useCount DESC, lastUsedAt DESC LIMIT ${SUGGESTION_COUNT}
    )
    SELECT note FROM ranked JOIN transactions ON transactions.rowid = latestRowid
    ORDER BY isPrefix DESC, useCount DESC, lastUsedAt DESC
  `.execute(database);
  return rows.map(({ note }) => note);
}

/** Returns the category of each of the latest transactions with this note, newest first. */
export async function listCategoryIdsForNote(
  database: Database,
  note: string,
  type: TransactionType,
): Promise<string[]> {
  const rows = await database
    .selectFrom('transactions')
    .select('categoryId')
    .where('normalizedNote', '=', normalizeSearchText(note))
    .where('type', '=', type)
    .orderBy('occurredAt', 'desc')
    .orderBy('rowid', 'desc')
    .limit(CATEGORY_SAMPLE_SIZE)
    .execute();
  return rows.map(({ categoryId }) => categoryId);
}

/** Returns the category that this note has had most often lately; the latest wins a tie. */
export async function findUsualCategoryId(
  database: Database,
  note: string,
  type: TransactionType,
): Promise<string | null> {
  const categoryIds = await listCategoryIdsForNote(database, note, type);
  const useCounts = categoryIds.map((id) => categoryIds.filter((otherId) => otherId === id).length);
  return categoryIds[useCounts.indexOf(Math.max(...useCounts))] ?? null;
}
