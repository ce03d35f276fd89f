import { type Insertable, sql, type Updateable } from 'kysely';

import { foldCase, normalizeText } from '@/lib/text/normalize-text';
import type { TransactionType } from '@/lib/transactions/transaction-type';

import { type Database, runAtomically } from './database';
import type { CategoriesTable } from './schema/transaction-tables';

export interface CategoryInput {
  name: string;
  type: TransactionType;
  colorHex: string;
  icon: string;
  /** The default is false. */
  isFavorite?: boolean;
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

/** Rejects when the category does not exist or is deleted. */
export async function getCategory(database: Database, id: string): Promise<Category> {
  const category = (await listCategories(database)).find((candidate) => candidate.id === id);
  if (!category) throw new Error(`no category has id "${id}"`);
  return category;
}

/** Appends a category and returns its id. */
export async function insertCategory(database: Database, input: CategoryInput): Promise<string> {
  const { id } = await database
    .insertInto('categories')
    .values({
      ...createCategoryColumns(input),
      sortOrder: sql`(SELECT coalesce(max(sortOrder) + 1, 0) FROM categories)`,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** A change of type cascades to the category's transactions and recurrence rules. */
export function updateCategory(database: Database, category: Category): Promise<void> {
  return updateCategoryRow(database, category.id, createCategoryColumns(category));
}

export function setCategoryFavorite(
  database: Database,
  id: string,
  isFavorite: boolean,
): Promise<void> {
  return updateCategoryRow(database, id, { isFavorite: Number(isFavorite) });
}

export function setCategoryDeleted(
  database: Database,
  id: string,
  isDeleted: boolean,
): Promise<void> {
  return updateCategoryRow(database, id, {
    deletedAt: isDeleted ? new Date().toISOString() : null,
  });
}

/** Permutes the sortOrder values of orderedIds, so that every other category keeps its position. */
export function reorderCategories(
  database: Database,
  orderedIds: readonly string[],
): Promise<void> {
  return runAtomically(database, async (database) => {
    const positions = await database
      .selectFrom('categories')
      .select('sortOrder')
      .where('id', 'in', orderedIds)
      .orderBy('sortOrder')
      .execute();
    for (const [index, id] of orderedIds.entries()) {
      const position = positions[index];
      if (!position) throw new RangeError('orderedIds must be distinct ids of existing categories');
      await updateCategoryRow(database, id, position);
    }
  });
}

function createCategoryColumns(
  input: CategoryInput,
): Omit<Insertable<CategoriesTable>, 'sortOrder'> {
  return {
    name: normalizeText(input.name),
    foldedName: foldCase(input.name),
    type: input.type,
    colorHex: input.colorHex,
    icon: input.icon,
    isFavorite: Number(input.isFavorite ?? false),
  };
}

async function updateCategoryRow(
  database: Database,
  id: string,
  columns: Updateable<CategoriesTable>,
): Promise<void> {
  await database.updateTable('categories').set(columns).where('id', '=', id).execute();
}
