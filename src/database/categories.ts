import { sql } from 'kysely';

import { foldCase, normalizeText } from '@/lib/text/normalize-text';
import type { TransactionType } from '@/lib/transactions/transaction-type';

import type { Database } from './database';

export interface CategoryInput {
  name: string;
  type: TransactionType;
  colorHex: string;
  icon: string;
}

export interface Category extends CategoryInput {
  id: string;
  isFavorite: boolean;
}

/** Returns the categories that are not deleted, in the owner's order. */
export async function listCategories(database: Database): Promise<Category[]> {
  const rows = await database
    .selectFrom('categories')
    .select(['id', 'name', 'type', 'colorHex', 'icon', 'isFavorite'])
    .where('deletedAt', 'is', null)
    .orderBy('sortOrder')
    .execute();
  return rows.map((row) => ({ ...row, isFavorite: Boolean(row.isFavorite) }));
}

/** Appends a category and returns its id. */
export async function insertCategory(database: Database, input: CategoryInput): Promise<string> {
  const { id } = await database
    .insertInto('categories')
    .values({
      name: normalizeText(input.name),
      foldedName: foldCase(input.name),
      type: input.type,
      colorHex: input.colorHex,
      icon: input.icon,
      sortOrder: sql`(SELECT coalesce(max(sortOrder) + 1, 0) FROM categories)`,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
