import { type Category, getCategory, updateCategory } from '@/database/categories';
import { getCategoryUsage } from '@/database/category-references';
import { type Database, runAtomically } from '@/database/database';
import { canChangeType } from '@/lib/categories/category-usage';

/** Updates an existing category. Rejects a change of type that canChangeType does not allow. */
export function saveCategory(database: Database, category: Category): Promise<void> {
  return runAtomically(database, async (database) => {
    const stored = await getCategory(database, category.id);
    if (category.type !== stored.type && !canChangeType(await getCategoryUsage(database, stored))) {
      throw new Error(
        `type of category "${category.id}" cannot change: it is in a budget or the last of its type`,
      );
    }
    await updateCategory(database, category);
  });
}
