import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { DetailRow } from '@/components/detail-row';
import { RowGroup } from '@/components/row-group';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import type { Category } from '@/database/categories';
import { CategoryChip } from '@/features/categories/category-chip';

import { summarizeCategoryNames } from './budget-form-schema';
import type { BudgetFormState } from './use-budget-form';

// With more categories than this, the chips move into a sheet.
const MAX_INLINE_COUNT = 12;
const ALL_EXPENSES_LABEL = 'All expenses';

interface CategoriesFieldProps {
  form: BudgetFormState;
  categories: readonly Category[];
}

function getCategoryNames(categories: readonly Category[], ids: readonly string[]): string[] {
  return categories.filter(({ id }) => ids.includes(id)).map(({ name }) => name);
}

export function CategoriesField({ form, categories }: CategoriesFieldProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chips = <CategoryChips form={form} categories={categories} />;

  if (categories.length <= MAX_INLINE_COUNT) {
    return (
      <View className="gap-1.5">
        <Text variant="secondary" color="content-muted">
          Categories
        </Text>
        {chips}
      </View>
    );
  }

  return (
    <>
      <RowGroup>
        <DetailRow
          label="Categories"
          value={
            summarizeCategoryNames(getCategoryNames(categories, form.values.categoryIds)) ||
            ALL_EXPENSES_LABEL
          }
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <Sheet title="Categories" onClose={() => setIsSheetOpen(false)}>
          {chips}
          <Button label="Done" onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

function CategoryChips({ form, categories }: CategoriesFieldProps): ReactNode {
  const { name, categoryIds } = form.values;

  function selectCategories(nextIds: string[]): void {
    // The name follows the categories until the owner types another one.
    if (name === summarizeCategoryNames(getCategoryNames(categories, categoryIds))) {
      form.setField('name', summarizeCategoryNames(getCategoryNames(categories, nextIds)));
    }
    // Sorted, so that selecting the original categories again leaves the form unchanged.
    form.setField('categoryIds', nextIds.sort());
  }

  function toggleCategory(id: string): void {
    const otherIds = categoryIds.filter((selectedId) => selectedId !== id);
    selectCategories(categoryIds.includes(id) ? otherIds : [...otherIds, id]);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Chip
        label={ALL_EXPENSES_LABEL}
        isSelected={categoryIds.length === 0}
        onPress={() => selectCategories([])}
      />
      {categories.map((category) => (
        <CategoryChip
          key={category.id}
          category={category}
          isSelected={categoryIds.includes(category.id)}
          onPress={() => toggleCategory(category.id)}
        />
      ))}
    </View>
  );
}
