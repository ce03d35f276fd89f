import type { Insertable } from 'kysely';

import { getDatePart, type OffsetDateTime } from '@/lib/dates/offset-date-time';
import { calculateBaseAmount } from '@/lib/money/conversion';
import { normalizeSearchText, normalizeText } from '@/lib/text/normalize-text';
import type { TransactionType } from '@/lib/transactions/transaction-type';

import type { Database } from './database';
import type { TransactionsTable } from './schema/transaction-tables';

/** The fields of a transaction that the owner enters. */
export interface TransactionInput {
  type: TransactionType;
  amountMinor: number;
  currency: string;
  /** Ignored when currency is the base currency. */
  rateToBase: string;
  categoryId: string;
  occurredAt: OffsetDateTime;
  note: string | null;
  tagNames: string[];
  receiptImagePath: string | null;
}

export type TransactionColumns = Omit<Insertable<TransactionsTable>, 'createdAt' | 'updatedAt'>;

/** Computes the stored and derived columns. Every write of a transaction row starts here. */
export function createTransactionColumns(
  input: TransactionInput,
  baseCurrency: string,
): TransactionColumns {
  const { type, amountMinor, currency, categoryId, occurredAt, receiptImagePath } = input;
  const rateToBase = currency === baseCurrency ? '1' : input.rateToBase;
  const note = normalizeText(input.note ?? '') || null;
  return {
    type,
    amountMinor,
    currency,
    rateToBase,
    baseAmountMinor: calculateBaseAmount({ amountMinor, currency, rateToBase, baseCurrency }),
    categoryId,
    occurredAt,
    localDate: getDatePart(occurredAt),
    note,
    normalizedNote: note === null ? null : normalizeSearchText(note),
    receiptImagePath,
  };
}

/** Returns the new transaction's id. */
export async function insertTransaction(
  database: Database,
  columns: TransactionColumns,
): Promise<string> {
  const timestamp = new Date().toISOString();
  const { id } = await database
    .insertInto('transactions')
    .values({ ...columns, createdAt: timestamp, updatedAt: timestamp })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Rejects when no transaction has this id. */
export async function updateTransaction(
  database: Database,
  id: string,
  columns: Partial<TransactionColumns>,
): Promise<void> {
  await database
    .updateTable('transactions')
    .set({ ...columns, updatedAt: new Date().toISOString() })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function setTransactionArchived(
  database: Database,
  id: string,
  archived: boolean,
): Promise<void> {
  return updateTransaction(database, id, { archived: Number(archived) });
}

/** Returns the deleted row's references, or undefined when no transaction has this id. */
export function deleteTransactionRow(
  database: Database,
  id: string,
): Promise<Pick<TransactionInput, 'currency' | 'receiptImagePath'> | undefined> {
  return database
    .deleteFrom('transactions')
    .where('id', '=', id)
    .returning(['currency', 'receiptImagePath'])
    .executeTakeFirst();
}
