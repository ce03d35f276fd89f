import { type ReactNode, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Sortable, { type SortableGridProps } from 'react-native-sortables';

import { triggerLightHaptic } from '@/components/haptics';
import { type Category, reorderCategories } from '@/database/categories';
import { useOperation } from '@/features/data/use-operation';
import { ANIMATION_DURATION_MS } from '@/theme/tokens';

import { CategoryRow } from './category-row';

interface SortableCategoryListProps {
  categories: Category[];
  /** The enclosing scroll view, which scrolls when a row is dragged to its edge. */
  scrollViewRef: SortableGridProps<Category>['scrollableRef'];
}

export function SortableCategoryList({
  categories,
  scrollViewRef,
}: SortableCategoryListProps): ReactNode {
  const [pendingOrder, setPendingOrder] = useState(categories);
  const reordering = useOperation({
    operation: ({ database }, orderedIds: string[]) => reorderCategories(database, orderedIds),
    errorMessage: "Couldn't save the new order. Try again.",
  });
  // The grid keeps a dragged order until its data changes. After a failed write, the change from
  // pendingOrder to categories moves the rows back.
  const rows = reordering.isPending ? pendingOrder : categories;

  function moveRow(fromIndex: number, toIndex: number): void {
    if (fromIndex === toIndex) return;
    const reorderedRows = [...rows];
    reorderedRows.splice(toIndex, 0, ...reorderedRows.splice(fromIndex, 1));
    setPendingOrder(reorderedRows);
    reordering.run(reorderedRows.map(({ id }) => id));
    AccessibilityInfo.announceForAccessibility(`Moved to ${toIndex + 1} of ${rows.length}`);
  }

  return (
    <View className="rounded-card bg-surface">
      <Sortable.Grid
        data={rows}
        customHandle
        dragActivationDelay={0}
        overDrag="vertical"
        enableActiveItemSnap={false}
        activeItemScale={1.03}
        activationAnimationDuration={ANIMATION_DURATION_MS}
        dropAnimationDuration={ANIMATION_DURATION_MS}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollViewRef}
        onDragStart={triggerLightHaptic}
        onDragEnd={({ fromIndex, toIndex }) => moveRow(fromIndex, toIndex)}
        renderItem={({ item, index }) => (
          <CategoryRow
            category={item}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            onMove={(indexOffset) => moveRow(index, index + indexOffset)}
          />
        )}
      />
    </View>
  );
}
