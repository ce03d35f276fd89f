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

const FIELD_EXPRESSIONS: Record<keyof Transaction, string> = {
  id: 'transactions.id',
  rowid: 'transactions.rowid',
  type: 'transactions.type',
  amountMinor: 'amountMinor',
  currency: 'currency',
  rateToBase: 'rateToBase',
  baseAmountMinor: 'baseAmountMinor',
  categoryId: 'categoryId',
  occurredAt: 'occurredAt',
  localDate: 'localDate',
  note: 'note',
  receiptImagePath: 'receiptImagePath',
  recurrenceRuleId: 'recurrenceRuleId',
  archived: 'archived',
  categoryName: 'categories.name',
  categoryColorHex: 'categories.colorHex',
  categoryIcon: 'categories.icon',
  tagNames: `json((
    SELECT json_group_array(tags.name) FROM transactionTags
    JOIN tags ON tags.id = transactionTags.tagId
    WHERE transactionTags.transactionId = transactions.id
  ))`,
};

const FIELD_NAMES = Object.keys(FIELD_EXPRESSIONS) as (keyof Transaction)[];

// A driver converts each column separately, which costs more than parsing one JSON array.
const FIELD_VALUES_JSON = sql.raw<string>(`json_array(${Object.values(FIELD_EXPRESSIONS).join()})`);

const OCCURRED_AT_SECONDS = sql<number>`unixepoch(occurredAt)`;

function parseTransaction(fieldValuesJson: string): Transaction {
  const values = JSON.parse(fieldValuesJson) as unknown[];
  const fields: Partial<Record<keyof Transaction, unknown>> = {};
  FIELD_NAMES.forEach((name, index) => {
    fields[name] = values[index];
  });
  const transaction = fields as Transaction;
  transaction.archived = Boolean(fields.archived);
  transaction.tagNames.sort();
  return transaction;
}

/** Runs query with the categories table joined, so query must qualify id, rowid and type. */
export async function readTransactions(query: TransactionQuery): Promise<Transaction[]> {
  const rows = await query
    // CROSS JOIN keeps transactions as the outer loop, so that its index provides the order.
    .crossJoin('categories')
    .whereRef('categories.id', '=', 'transactions.categoryId')
    .select(FIELD_VALUES_JSON.as('fieldValuesJson'))
    .execute();
  return rows.map(({ fieldValuesJson }) => parseTransaction(fieldValuesJson));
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
