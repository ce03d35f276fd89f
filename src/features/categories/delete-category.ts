import { getCategory, setCategoryDeleted } from '@/database/categories';
import { getCategoryUsage, replaceCategoryReferences } from '@/database/category-references';
import { type Database, runAtomically } from '@/database/database';
import { isReplacementRequired } from '@/lib/categories/category-usage';

/**
 * Reassigns the category's references to replacementId and soft-deletes it, in one database
 * transaction. replacementId may be null only when nothing references the category.
 */
export function deleteCategory(
  database: Database,
  id: string,
  replacementId: string | null,
): Promise<void> {
  return runAtomically(database, async (database) => {
    const category = await getCategory(database, id);
    const usage = await getCategoryUsage(database, category);
    if (usage.isLastOfType) {
      throw new Error(`category "${id}" is the last of type "${category.type}"`);
    }

    if (replacementId !== null) {
      const replacement = await getCategory(database, replacementId);
      if (replacementId === id || replacement.type !== category.type) {
        throw new RangeError(
          `replacementId must be another "${category.type}" category, received "${replacementId}"`,
        );
      }
      await replaceCategoryReferences(database, id, replacementId);
    } else if (isReplacementRequired(usage)) {
      throw new RangeError(`replacementId must not be null: category "${id}" is referenced`);
    }
    await setCategoryDeleted(database, id, true);
  });
}
