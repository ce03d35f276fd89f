import { getUnixTime } from 'date-fns/getUnixTime';
import { type SelectQueryBuilder, sql } from 'kysely';

import { type LocalDate, parseLocalDate, shiftDate } from '@/lib/dates/local-date';

import type { Database } from './database';
import type { DatabaseSchema } from './schema';
import type { TransactionInput } from './transactions';

/** A stored transaction with everything that a list row shows. */
export interface Transaction extends TransactionInput {
  id: string;
  rowid: number;
  baseAmountMinor: number;
  localDate: LocalDate;
  archived: boolean;
  recurrenceRuleId: string | null;
  categoryName: string;
  categoryColorHex: string;
  categoryIcon: string;
}

/** A query on the transactions table, with filters and order but no selected columns. */
export type TransactionQuery = SelectQueryBuilder<DatabaseSchema, 'transactions', object>;

const TAG_NAMES_JSON = sql<string>`(
  SELECT json_group_array(tags.name) FROM transactionTags
  JOIN tags ON tags.id = transactionTags.tagId
  WHERE transactionTags.transactionId = transactions.id
)`;

const OCCURRED_AT_SECONDS = sql<number>`unixepoch(occurredAt)`;

/** Runs query with the categories table joined, so query must qualify id, rowid and type. */
export async function readTransactions(query: TransactionQuery): Promise<Transaction[]> {
  const rows = await query
    .innerJoin('categories', 'categories.id', 'transactions.categoryId')
    .select([
      'transactions.id',
      'transactions.rowid',
      'transactions.type',
      'amountMinor',
      'currency',
      'rateToBase',
      'baseAmountMinor',
      'categoryId',
      'occurredAt',
      'localDate',
      'note',
      'receiptImagePath',
      'recurrenceRuleId',
      'archived',
      'categories.name as categoryName',
      'categories.colorHex as categoryColorHex',
      'categories.icon as categoryIcon',
      TAG_NAMES_JSON.as('tagNames'),
    ])
    .execute();
  return rows.map((row) => ({
    ...row,
    archived: Boolean(row.archived),
    tagNames: (JSON.parse(row.tagNames) as string[]).sort(),
  }));
}

export async function findTransaction(database: Database, id: string): Promise<Transaction | null> {
  const query = database.selectFrom('transactions').where('transactions.id', '=', id);
  const [transaction] = await readTransactions(query);
  return transaction ?? null;
}

/** Returns the newest unarchived transactions whose instant is not after the end of today. */
export function listRecentTransactions(
  database: Database,
  today: LocalDate,
  rowCount: number,
): Promise<Transaction[]> {
  const tomorrowSeconds = getUnixTime(parseLocalDate(shiftDate(today, 1)));
  return readTransactions(
    database
      .selectFrom('transactions')
      .where(OCCURRED_AT_SECONDS, '<', tomorrowSeconds)
      .where('archived', '=', 0)
      .orderBy(OCCURRED_AT_SECONDS, 'desc')
      .orderBy('transactions.rowid', 'desc')
      .limit(rowCount),
  );
}

export async function hasTransactions(database: Database): Promise<boolean> {
  const row = await database.selectFrom('transactions').select('id').limit(1).executeTakeFirst();
  return row !== undefined;
}
