import { router } from 'expo-router';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { CategoryTile } from '@/components/category-tile';
import { GroupedRow } from '@/components/grouped-row';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { type Category, setCategoryFavorite } from '@/database/categories';
import { useOperation } from '@/features/data/use-operation';
import { useTheme } from '@/theme/theme-provider';

const MOVE_UP_ACTION = { name: 'moveUp', label: 'Move up' };
const MOVE_DOWN_ACTION = { name: 'moveDown', label: 'Move down' };

interface CategoryRowProps {
  category: Category;
  isFirst: boolean;
  isLast: boolean;
  /** The accessibility alternative to dragging. */
  onMove: (indexOffset: -1 | 1) => void;
}

export function CategoryRow({ category, isFirst, isLast, onMove }: CategoryRowProps): ReactNode {
  const moveActions = [...(isFirst ? [] : [MOVE_UP_ACTION]), ...(isLast ? [] : [MOVE_DOWN_ACTION])];
  return (
    <GroupedRow isFirst={isFirst} isLast={isLast} inset="tile">
      <View className="flex-row items-center">
        <Row
          aria-label={category.name}
          accessibilityHint="Edits this category"
          accessibilityActions={moveActions}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(nativeEvent.actionName === MOVE_UP_ACTION.name ? -1 : 1)
          }
          onPress={() => router.navigate(`/category/${category.id}`)}
          className="min-h-row flex-1 pr-0"
        >
          <CategoryTile icon={category.icon} colorHex={category.colorHex} />
          <Text variant="emphasis" className="flex-1">
            {category.name}
          </Text>
        </Row>
        <FavoriteToggle category={category} />
        <Sortable.Handle>
          <View testID="drag-handle" className="h-row w-12 items-center justify-center">
            <Icon icon={GripVertical} color="content-muted" />
          </View>
        </Sortable.Handle>
      </View>
    </GroupedRow>
  );
}

function FavoriteToggle({ category }: { category: Category }): ReactNode {
  const { id, name, isFavorite } = category;
  const { colors } = useTheme();
  const toggle = useOperation({
    operation: ({ database }) => setCategoryFavorite(database, id, !isFavorite),
    errorMessage: "Couldn't change this favourite. Try again.",
  });

  return (
    <Pressable
      role="checkbox"
      aria-label={`Favourite ${name}`}
      aria-checked={isFavorite}
      onPress={() => toggle.run()}
      className="h-row w-12 items-center justify-center active:opacity-50"
    >
      <Star
        size={22}
        color={isFavorite ? colors.content : colors['outline-muted']}
        fill={isFavorite ? colors.content : 'none'}
      />
    </Pressable>
  );
}
