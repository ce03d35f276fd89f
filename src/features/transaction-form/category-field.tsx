import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';

import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { Sheet } from '@/components/sheet';
import type { Category } from '@/database/categories';
import { CategoryChip } from '@/features/categories/category-chip';
import type { TransactionType } from '@/lib/transactions/transaction-type';

// With more categories than this, the row starts with a chip that opens all of them in a sheet.
const MAX_COUNT_WITHOUT_SHEET = 7;
// How much of the row stays visible before a chip that has been scrolled into view.
const SCROLL_MARGIN = 120;

interface CategoryFieldProps {
  categories: readonly Category[];
  type: TransactionType;
  selectedId: string | null;
  onChange: (categoryId: string) => void;
}

export const CategoryField = memo(function CategoryField({
  categories,
  type,
  selectedId,
  onChange,
}: CategoryFieldProps): ReactNode {
  const rowRef = useRef<ScrollView>(null);
  const knownCategoriesRef = useRef(categories);
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const favoritesFirst = categories
    .filter((category) => category.type === type)
    .sort((left, right) => Number(right.isFavorite) - Number(left.isFavorite));
  const selectedOffset = chipOffsets[selectedId ?? ''] ?? 0;

  useEffect(() => {
    rowRef.current?.scrollTo({ x: Math.max(selectedOffset - SCROLL_MARGIN, 0) });
  }, [selectedOffset]);

  // Selects a category that the owner has just created with the New chip.
  useEffect(() => {
    const knownIds = knownCategoriesRef.current.map(({ id }) => id);
    knownCategoriesRef.current = categories;
    const newCategory = categories.find(({ id }) => !knownIds.includes(id));
    if (newCategory?.type === type) onChange(newCategory.id);
  }, [categories, onChange, type]);

  return (
    <>
      <ChipRow ref={rowRef}>
        {favoritesFirst.length > MAX_COUNT_WITHOUT_SHEET && (
          <Chip
            icon={LayoutGrid}
            label="All"
            accessibilityLabel="All categories"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {favoritesFirst.map((category) => (
          <CategoryChip
            key={category.id}
            category={category}
            isSelected={category.id === selectedId}
            onPress={() => onChange(category.id)}
            onLayout={({ nativeEvent }) =>
              setChipOffsets((offsets) => ({ ...offsets, [category.id]: nativeEvent.layout.x }))
            }
          />
        ))}
        <Chip
          icon={Plus}
          label="New"
          accessibilityLabel="New category"
          onPress={() => router.navigate({ pathname: '/category/new', params: { type } })}
        />
      </ChipRow>
      {isSheetOpen && (
        <Sheet title="Category" onClose={() => setIsSheetOpen(false)}>
          <View className="flex-row flex-wrap gap-2">
            {favoritesFirst.map((category) => (
              <CategoryChip
                key={category.id}
                category={category}
                isSelected={category.id === selectedId}
                onPress={() => {
                  setIsSheetOpen(false);
                  onChange(category.id);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
});
