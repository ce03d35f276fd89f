import Check from 'lucide-react-native/icons/check';
import Palette from 'lucide-react-native/icons/palette';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { NavigationRow } from '@/components/navigation-row';
import { RowGroup } from '@/components/row-group';
import { categoryColors } from '@/theme/tokens';

import { CustomColorSheet } from './custom-color-sheet';
import { OptionGrid } from './option-grid';

const COLOR_OPTIONS = Object.entries(categoryColors).map(([label, value]) => ({ value, label }));

interface ColorFieldProps {
  value: string;
  /** The icon that the custom colour is previewed with. */
  icon: string;
  onChange: (colorHex: string) => void;
}

export function ColorField({ value, icon, onChange }: ColorFieldProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPreset = COLOR_OPTIONS.some((option) => option.value === value);

  return (
    <>
      <RowGroup>
        <OptionGrid
          label="Colour"
          options={COLOR_OPTIONS}
          value={value}
          onChange={onChange}
          renderOption={(colorHex, isSelected) => (
            <View
              className="h-9 w-9 items-center justify-center rounded-full"
              style={{ backgroundColor: colorHex }}
            >
              {isSelected && <Icon icon={Check} color="surface" size={22} />}
            </View>
          )}
        />
        <NavigationRow
          icon={Palette}
          label="Custom colour"
          value={isPreset ? undefined : value.toUpperCase()}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <CustomColorSheet
          initialColorHex={value}
          icon={icon}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
