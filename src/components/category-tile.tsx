import { createElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { getCategoryTileColors } from '@/theme/category-tile-colors';
import { useTheme } from '@/theme/theme-provider';

import { getCategoryIcon } from './category-icons';

interface CategoryTileProps {
  icon: string;
  colorHex: string;
}

export function CategoryTile({ icon, colorHex }: CategoryTileProps): ReactNode {
  const { tileColor, glyphColor } = getCategoryTileColors(colorHex, useTheme().colors);
  return (
    <View
      aria-hidden
      className="h-10 w-10 items-center justify-center rounded-chip"
      style={{ backgroundColor: tileColor }}
    >
      {createElement(getCategoryIcon(icon), { color: glyphColor, size: 20 })}
    </View>
  );
}
