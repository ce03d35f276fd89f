import { sql } from 'kysely';

import type { DateRange } from '@/lib/dates/periods';
import type { TransactionType } from '@/lib/transactions/transaction-type';

import type { Database } from './database';
import type { TransactionQuery } from './transaction-queries';

export interface TransactionFilter {
  range: DateRange;
  type?: TransactionType;
  /** Matches any of these categories; empty or omitted matches all. */
  categoryIds?: readonly string[];
  /** Matches a transaction with any of these tags; empty or omitted matches all. */
  tagIds?: readonly string[];
}

/** Archived transactions match too: they count in every total. */
export function filterTransactions(
  database: Database,
  { range, type, categoryIds = [], tagIds = [] }: TransactionFilter,
): TransactionQuery {
  let query = database
    .selectFrom('transactions')
    .where('localDate', '>=', range.start)
    .where('localDate', '<=', range.end);
  if (type) query = query.where('transactions.type', '=', type);
  if (categoryIds.length > 0) query = query.where('categoryId', 'in', categoryIds);
  if (tagIds.length > 0) {
    query = query.where(sql<boolean>`EXISTS (
      SELECT 1 FROM transactionTags
      WHERE transactionId = transactions.id AND tagId IN (${sql.join(tagIds)})
    )`);
  }
  return query;
}
