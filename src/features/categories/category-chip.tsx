import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';

import { getCategoryIcon } from '@/components/category-icons';
import { Chip } from '@/components/chip';
import type { Category } from '@/database/categories';

interface CategoryChipProps extends Pick<PressableProps, 'onLayout'> {
  category: Category;
  isSelected: boolean;
  onPress: () => void;
}

export function CategoryChip({ category, ...chipProps }: CategoryChipProps): ReactNode {
  return (
    <Chip
      label={category.name}
      icon={getCategoryIcon(category.icon)}
      iconColorHex={category.colorHex}
      {...chipProps}
    />
  );
}
