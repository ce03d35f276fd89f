import { type Expression, sql } from 'kysely';

import type { DateRange } from '@/lib/dates/periods';
import type { TransactionType } from '@/lib/transactions/transaction-type';

import type { Database } from './database';
import type { TransactionQuery } from './transaction-queries';

export interface TransactionFilter {
  /** Omitted matches all dates. */
  range?: DateRange;
  type?: TransactionType;
  /** Matches any of these categories; empty or omitted matches all. */
  categoryIds?: readonly string[];
  /** Matches a transaction with any of these tags; empty or omitted matches all. */
  tagIds?: readonly string[];
  /** From createSearchFilter. A transaction must meet every condition. */
  searchConditions?: readonly Expression<boolean>[];
}

/** Archived transactions match too: they count in every total. */
export function filterTransactions(
  database: Database,
  { range, type, categoryIds = [], tagIds = [], searchConditions = [] }: TransactionFilter,
): TransactionQuery {
  let query = database.selectFrom('transactions');
  if (range) query = query.where(sql<boolean>`localDate BETWEEN ${range.start} AND ${range.end}`);
  if (type) query = query.where('transactions.type', '=', type);
  if (categoryIds.length > 0) query = query.where('categoryId', 'in', categoryIds);
  if (tagIds.length > 0) {
    query = query.where(sql<boolean>`EXISTS (
      SELECT 1 FROM transactionTags
      WHERE transactionId = transactions.id AND tagId IN (${sql.join(tagIds)})
    )`);
  }
  for (const condition of searchConditions) query = query.where(condition);
  return query;
}
