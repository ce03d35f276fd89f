import { z } from 'zod';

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
}: CategoryFormData): z.ZodType<CategoryFormValues, CategoryFormValues> {
  const usedNames = new Set(otherCategories.map(({ name }) => foldCase(name)));
  return z.object({
    name: categoryNameSchema.refine(
      (name) => !usedNames.has(foldCase(name)),
      'You already have a category with this name',
    ),
    type: z.enum(TRANSACTION_TYPES).superRefine((type, context) => {
      if (stored && type !== stored.category.type && !canChangeType(stored.usage))
        context.addIssue(formatTypeChangeError(stored));
    }),
    colorHex: z.string(),
    icon: z.string(),
    isFavorite: z.boolean(),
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
