import { type Expression, sql } from 'kysely';

import { type AmountPrefix, getAmountRange } from '@/lib/search/amount-prefix';
import type { SearchTerm } from '@/lib/search/search-terms';
import { normalizeSearchText } from '@/lib/text/normalize-text';

import { listCategories } from './categories';
import type { Database } from './database';
import { getSettings } from './settings';
import type { TransactionFilter } from './transaction-filter';

type Condition = Expression<boolean>;

interface NamedRow {
  id: string;
  name: string;
}

/**
 * Returns a filter over all dates for the transactions that match every term, each by note,
 * category, tag or amount. Its conditions use only columns of the transactionsByDate index.
 */
export async function createSearchFilter(
  database: Database,
  terms: readonly SearchTerm[],
): Promise<TransactionFilter> {
  const { baseCurrency } = await getSettings(database);
  const currencies = await listUsedCurrencies(database);
  const foreignCurrencies = currencies.filter((currency) => currency !== baseCurrency);
  const categories = await listCategories(database);
  // With the prefix, both "work" and "#work" match the tag.
  const tags = await database
    .selectFrom('tags')
    .select(['id', sql<string>`'#' || name`.as('name')])
    .execute();

  const searchConditions = terms.map(({ text, amountPrefix }) => {
    const alternatives = [
      sql`instr(normalizedNote, ${text}) > 0`,
      createCategoryCondition(findMatchingIds(categories, text)),
      createTagCondition(findMatchingIds(tags, text)),
      ...(amountPrefix
        ? createAmountConditions(amountPrefix, baseCurrency, foreignCurrencies)
        : []),
    ].filter((condition) => condition !== null);
    return sql<boolean>`(${sql.join(alternatives, sql` OR `)})`;
  });
  return { searchConditions };
}

// Names are compared here because SQLite cannot ignore accents or non-ASCII letter case.
function findMatchingIds(rows: readonly NamedRow[], text: string): string[] {
  return rows.filter(({ name }) => normalizeSearchText(name).includes(text)).map(({ id }) => id);
}

function createCategoryCondition(categoryIds: readonly string[]): Condition | null {
  return categoryIds.length === 0 ? null : sql`categoryId IN (${sql.join(categoryIds)})`;
}

function createTagCondition(tagIds: readonly string[]): Condition | null {
  if (tagIds.length === 0) return null;
  // Compares rowid, which every index contains; id would cost a table lookup for each row.
  return sql`transactions.rowid IN (
    SELECT tagged.rowid FROM transactionTags JOIN transactions AS tagged ON tagged.id = transactionId
    WHERE tagId IN (SELECT value FROM json_each(${JSON.stringify(tagIds)}))
  )`;
}

/** A foreign transaction matches by its own amount and by its base amount. */
function createAmountConditions(
  prefix: AmountPrefix,
  baseCurrency: string,
  foreignCurrencies: readonly string[],
): (Condition | null)[] {
  const baseRange = getAmountRange(prefix, baseCurrency);
  const foreignConditions = foreignCurrencies.map((currency): Condition | null => {
    const range = getAmountRange(prefix, currency);
    if (!range) return null;
    return sql`(amountMinor BETWEEN ${range.minMinor} AND ${range.maxMinor} AND currency = ${currency})`;
  });
  return [
    baseRange && sql`baseAmountMinor BETWEEN ${baseRange.minMinor} AND ${baseRange.maxMinor}`,
    ...foreignConditions,
  ];
}

/** Seeks the currency index once for each currency; SELECT DISTINCT would scan all of it. */
async function listUsedCurrencies(database: Database): Promise<string[]> {
  const { rows } = await sql<{ code: string }>`
    WITH RECURSIVE used (code) AS (
      SELECT min(currency) FROM transactions
      UNION ALL
      SELECT (SELECT min(currency) FROM transactions WHERE currency > code)
      FROM used WHERE code IS NOT NULL
    )
    SELECT code FROM used WHERE code IS NOT NULL
  `.execute(database);
  return rows.map(({ code }) => code);
}
