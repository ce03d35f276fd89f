import type { Category, CategoryInput } from '@/database/categories';
import { forEachInChunks } from '@/lib/async/process-in-chunks';
import { MAX_CATEGORY_NAME_LENGTH } from '@/lib/categories/category-name';
import type { CsvTransaction } from '@/lib/csv/csv-types';
import { foldCase } from '@/lib/text/normalize-text';
import { truncateText } from '@/lib/text/truncate-text';
import type { TransactionType } from '@/lib/transactions/transaction-type';
import { categoryColors } from '@/theme/tokens';

import { suggestCategoryIcon } from './suggest-category-icon';

type CategoryReference = Pick<CsvTransaction, 'categoryName' | 'type'>;

export interface CategoryPlan {
  /** The most used first. */
  newCategories: CategoryInput[];
  /** Returns an element of the existing categories or of newCategories. */
  resolveCategory: (reference: CategoryReference) => CategoryInput;
}

const FALLBACK_NAMES: Record<TransactionType, string> = {
  expense: 'Uncategorised',
  income: 'Other income',
};

/** Matches the file's category names with existing ones, ignoring case, and defines the others. */
export async function planCategories(
  transactions: readonly CategoryReference[],
  existingCategories: readonly Category[],
): Promise<CategoryPlan> {
  const newCategories: CategoryInput[] = [];
  const categoriesByFoldedName = new Map<string, CategoryInput>(
    existingCategories.map((category) => [foldCase(category.name), category]),
  );
  const categoriesByReference = new Map<string, CategoryInput>();

  function addCategory(name: string, type: TransactionType): CategoryInput {
    const colors = Object.values(categoryColors);
    const colorHex = colors[categoriesByFoldedName.size % colors.length] ?? categoryColors.slate;
    const category = { name, type, colorHex, icon: suggestCategoryIcon(name, type) };
    newCategories.push(category);
    categoriesByFoldedName.set(foldCase(name), category);
    return category;
  }

  function resolveCategory(reference: CategoryReference): CategoryInput {
    const key = getReferenceKey(reference);
    let category = categoriesByReference.get(key);
    for (let attempt = 0; category?.type !== reference.type; attempt++) {
      const name = getCandidateName(reference, attempt);
      category = categoriesByFoldedName.get(foldCase(name)) ?? addCategory(name, reference.type);
    }
    categoriesByReference.set(key, category);
    return category;
  }

  // A name belongs to one type, and the type that uses it most takes it.
  (await listReferencesByUse(transactions)).forEach(resolveCategory);
  return { newCategories, resolveCategory };
}

function getReferenceKey({ categoryName, type }: CategoryReference): string {
  return `${type}|${categoryName}`;
}

/** Returns "Gifts", then "Gifts (income)", then "Gifts (income 2)". */
function getCandidateName({ categoryName, type }: CategoryReference, attempt: number): string {
  const name = categoryName || FALLBACK_NAMES[type];
  if (attempt === 0) return name;
  const suffix = attempt === 1 ? ` (${type})` : ` (${type} ${attempt})`;
  return truncateText(name, MAX_CATEGORY_NAME_LENGTH - suffix.length) + suffix;
}

async function listReferencesByUse(
  references: readonly CategoryReference[],
): Promise<CategoryReference[]> {
  const uses = new Map<string, { reference: CategoryReference; count: number }>();
  await forEachInChunks(references, (reference) => {
    const key = getReferenceKey(reference);
    uses.set(key, { reference, count: (uses.get(key)?.count ?? 0) + 1 });
  });
  return [...uses.values()]
    .sort((left, right) => right.count - left.count)
    .map(({ reference }) => reference);
}
