import { sql } from 'kysely';

import type { DateRange } from '@/lib/dates/periods';

import type { Database } from './database';
import { filterTransactions } from './transaction-filter';
import { readTransactions, type Transaction } from './transaction-queries';

// Every spentMinor is a sum of expenses in base-currency minor units, archived ones included.

export interface RangeTotal {
  range: DateRange;
  spentMinor: number;
}

export interface TagTotal {
  id: string;
  name: string;
  spentMinor: number;
}

export interface CategoryTotal {
  id: string;
  name: string;
  colorHex: string;
  icon: string;
  spentMinor: number;
}

const SPENT_SUM = sql<number>`coalesce(sum(baseAmountMinor), 0)`;

/** Returns a total for each of ranges, in order, with one query. Empty categoryIds matches all. */
export async function getRangeTotals(
  database: Database,
  ranges: readonly DateRange[],
  categoryIds: readonly string[] = [],
): Promise<RangeTotal[]> {
  const categoryCondition =
    categoryIds.length > 0 ? sql`AND categoryId IN (${sql.join(categoryIds)})` : sql``;
  const { rows } = await sql<{ spentMinor: number }>`
    SELECT (
      SELECT ${SPENT_SUM} FROM transactions
      WHERE localDate BETWEEN ranges.value ->> 'start' AND ranges.value ->> 'end'
        AND transactions.type = 'expense' ${categoryCondition}
    ) AS spentMinor
    FROM json_each(${JSON.stringify(ranges)}) AS ranges
    ORDER BY ranges.key
  `.execute(database);
  return ranges.map((range, index) => ({ range, spentMinor: rows[index]?.spentMinor ?? 0 }));
}

/** Returns the categories that have expenses in range, highest spending first. */
export async function getCategoryTotals(
  database: Database,
  range: DateRange,
): Promise<CategoryTotal[]> {
  // Grouping before the join reads each category once, not once for each transaction.
  const { rows } = await sql<CategoryTotal>`
    SELECT id, name, colorHex, icon, spentMinor
    FROM (
      SELECT categoryId, sum(baseAmountMinor) AS spentMinor FROM transactions
      WHERE localDate BETWEEN ${range.start} AND ${range.end} AND type = 'expense'
      GROUP BY categoryId
    )
    JOIN categories ON id = categoryId
    ORDER BY spentMinor DESC, sortOrder
  `.execute(database);
  return rows;
}

/** Returns the tags that have expenses in range, highest first. An expense counts for each tag. */
export function getTagTotals(database: Database, range: DateRange): Promise<TagTotal[]> {
  return filterTransactions(database, { range, type: 'expense' })
    .innerJoin('transactionTags', 'transactionTags.transactionId', 'transactions.id')
    .innerJoin('tags', 'tags.id', 'transactionTags.tagId')
    .select(['tags.id', 'tags.name', SPENT_SUM.as('spentMinor')])
    .groupBy('tags.id')
    .orderBy('spentMinor', 'desc')
    .orderBy('tags.name')
    .execute();
}

export function listLargestExpenses(
  database: Database,
  range: DateRange,
  rowCount: number,
): Promise<Transaction[]> {
  // The ranking reads only the covering index; whole rows are read for the result alone.
  const largestRowids = filterTransactions(database, { range, type: 'expense' })
    .select('rowid')
    .orderBy('baseAmountMinor', 'desc')
    .orderBy('localDate', 'desc')
    .limit(rowCount);
  return readTransactions(
    database
      .selectFrom('transactions')
      .where('transactions.rowid', 'in', largestRowids)
      .orderBy('baseAmountMinor', 'desc')
      .orderBy('localDate', 'desc'),
  );
}
