import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { CategoryTile } from '@/components/category-tile';
import { Chip } from '@/components/chip';
import { IconTile } from '@/components/icon-tile';
import { NavigationRow } from '@/components/navigation-row';
import { OptionRow } from '@/components/option-row';
import { RowGroup } from '@/components/row-group';
import { Sheet } from '@/components/sheet';
import type { Category } from '@/database/categories';
import { CategoryChip } from '@/features/categories/category-chip';

import { summarizeCategoryNames } from './budget-form-schema';
import { FieldGroup } from './field-group';
import type { BudgetFormState } from './use-budget-form';

// With more categories than this, a sheet replaces the chips.
const MAX_CHIP_COUNT = 12;
const ALL_EXPENSES_LABEL = 'All expenses';

interface CategoriesFieldProps {
  form: BudgetFormState;
  categories: readonly Category[];
}

interface CategoryPickerProps {
  categories: readonly Category[];
  selectedIds: readonly string[];
  onToggle: (id: string) => void;
  onClear: () => void;
}

function summarizeSelection(categories: readonly Category[], ids: readonly string[]): string {
  return summarizeCategoryNames(
    categories.filter(({ id }) => ids.includes(id)).map(({ name }) => name),
  );
}

export function CategoriesField({ form, categories }: CategoriesFieldProps): ReactNode {
  const { name, categoryIds } = form.values;
  const CategoryPicker = categories.length > MAX_CHIP_COUNT ? CategorySheetRow : CategoryChips;

  function selectCategories(nextIds: string[]): void {
    // The name follows the categories until the owner types another one.
    if (name === summarizeSelection(categories, categoryIds)) {
      form.setField('name', summarizeSelection(categories, nextIds));
    }
    // Sorted, so that selecting the original categories again leaves the form unchanged.
    form.setField('categoryIds', nextIds.sort());
  }

  function toggleCategory(id: string): void {
    const otherIds = categoryIds.filter((selectedId) => selectedId !== id);
    selectCategories(categoryIds.includes(id) ? otherIds : [...otherIds, id]);
  }

  return (
    <CategoryPicker
      categories={categories}
      selectedIds={categoryIds}
      onToggle={toggleCategory}
      onClear={() => selectCategories([])}
    />
  );
}

function CategoryChips({
  categories,
  selectedIds,
  onToggle,
  onClear,
}: CategoryPickerProps): ReactNode {
  return (
    <FieldGroup label="Categories">
      <View className="flex-row flex-wrap gap-2">
        <Chip label={ALL_EXPENSES_LABEL} isSelected={selectedIds.length === 0} onPress={onClear} />
        {categories.map((category) => (
          <CategoryChip
            key={category.id}
            category={category}
            isSelected={selectedIds.includes(category.id)}
            onPress={() => onToggle(category.id)}
          />
        ))}
      </View>
    </FieldGroup>
  );
}

function CategorySheetRow({
  categories,
  selectedIds,
  onToggle,
  onClear,
}: CategoryPickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldGroup>
      <RowGroup>
        <NavigationRow
          icon={LayoutGrid}
          label="Categories"
          value={summarizeSelection(categories, selectedIds) || ALL_EXPENSES_LABEL}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <Sheet title="Categories" onClose={() => setIsOpen(false)}>
          <RowGroup inset="tile">
            <OptionRow
              role="checkbox"
              label={ALL_EXPENSES_LABEL}
              leading={<IconTile icon={LayoutGrid} />}
              isSelected={selectedIds.length === 0}
              onPress={onClear}
            />
            {categories.map(({ id, name, icon, colorHex }) => (
              <OptionRow
                key={id}
                role="checkbox"
                label={name}
                leading={<CategoryTile icon={icon} colorHex={colorHex} />}
                isSelected={selectedIds.includes(id)}
                onPress={() => onToggle(id)}
              />
            ))}
          </RowGroup>
          <Button label="Done" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </FieldGroup>
  );
}
