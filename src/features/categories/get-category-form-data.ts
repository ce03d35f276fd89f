import { type Category, listCategories } from '@/database/categories';
import { getCategoryUsage } from '@/database/category-references';
import type { Database } from '@/database/database';
import type { CategoryUsage } from '@/lib/categories/category-usage';

export interface StoredCategory {
  category: Category;
  usage: CategoryUsage;
}

export interface CategoryFormData {
  /** null for a new category, and for an id that matches none. */
  stored: StoredCategory | null;
  otherCategories: Category[];
}

export async function getCategoryFormData(
  database: Database,
  id: string | undefined,
): Promise<CategoryFormData> {
  const categories = await listCategories(database);
  const category = categories.find((candidate) => candidate.id === id);
  return {
    stored: category ? { category, usage: await getCategoryUsage(database, category) } : null,
    otherCategories: categories.filter((candidate) => candidate !== category),
  };
}
