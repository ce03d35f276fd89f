import * as v from 'valibot';

import type { Category, CategoryInput } from '@/database/categories';
import { categoryNameSchema } from '@/lib/categories/category-name';
import { canChangeType } from '@/lib/categories/category-usage';
import { foldCase } from '@/lib/text/normalize-text';
import { TRANSACTION_TYPES, type TransactionType } from '@/lib/transactions/transaction-type';
import { categoryColors } from '@/theme/tokens';

import { formatTypeChangeError } from './category-messages';
import type { CategoryFormData } from './get-category-form-data';

export type CategoryFormValues = Required<CategoryInput>;

export function createCategoryFormSchema({
  stored,
  otherCategories,
}: CategoryFormData): v.GenericSchema<CategoryFormValues, CategoryFormValues> {
  const usedNames = new Set(otherCategories.map(({ name }) => foldCase(name)));
  return v.object({
    name: v.pipe(
      categoryNameSchema,
      v.check(
        (name) => !usedNames.has(foldCase(name)),
        'You already have a category with this name',
      ),
    ),
    type: v.pipe(
      v.picklist(TRANSACTION_TYPES),
      v.rawCheck(({ dataset: { value: type }, addIssue }) => {
        if (stored && type !== stored.category.type && !canChangeType(stored.usage))
          addIssue({ message: formatTypeChangeError(stored) });
      }),
    ),
    colorHex: v.string(),
    icon: v.string(),
    isFavorite: v.boolean(),
  });
}

/** A new category starts with the first preset colour that no category has. */
export function createDefaultFormValues(
  type: TransactionType,
  categories: readonly Category[],
): CategoryFormValues {
  const usedColors = new Set(categories.map(({ colorHex }) => colorHex));
  const unusedColor = Object.values(categoryColors).find((colorHex) => !usedColors.has(colorHex));
  return {
    name: '',
    type,
    colorHex: unusedColor ?? categoryColors.slate,
    icon: 'tag',
    isFavorite: false,
  };
}
