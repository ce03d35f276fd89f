import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { SelectionProps } from './selection';
import { Text } from './text';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value> & { label: string }): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-button bg-surface-muted p-1"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              if (!isSelected) onChange(option.value);
            }}
            hitSlop={{ top: 4, bottom: 4 }}
            className={`min-h-10 flex-1 items-center justify-center rounded-[10px] px-1 active:opacity-60 ${isSelected ? 'bg-content' : 'bg-surface-muted'}`}
          >
            <Text
              variant="label"
              color={isSelected ? 'background' : 'content-muted'}
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
