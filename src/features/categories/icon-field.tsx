import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { categoryIcons, getCategoryIcon } from '@/components/category-icons';
import { CategoryTile } from '@/components/category-tile';
import { Icon } from '@/components/icon';
import { RowGroup } from '@/components/row-group';

import { OptionGrid } from './option-grid';

const ICON_OPTIONS = Object.entries(categoryIcons).map(([value, { label }]) => ({ value, label }));

interface IconFieldProps {
  value: string;
  colorHex: string;
  onChange: (icon: string) => void;
}

export const IconField = memo(function IconField({
  value,
  colorHex,
  onChange,
}: IconFieldProps): ReactNode {
  return (
    <RowGroup>
      <OptionGrid
        label="Icon"
        options={ICON_OPTIONS}
        value={value}
        onChange={onChange}
        renderOption={(icon, isSelected) =>
          isSelected ? (
            <View className="rounded-button bg-content p-0.5">
              <CategoryTile icon={icon} colorHex={colorHex} />
            </View>
          ) : (
            <Icon icon={getCategoryIcon(icon)} color="content-muted" size={22} />
          )
        }
      />
    </RowGroup>
  );
});
