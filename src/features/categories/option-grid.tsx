import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { SelectionProps } from '@/components/selection';

interface OptionGridProps extends SelectionProps<string> {
  label: string;
  /** Draws an option in at most 44 by 44 points. */
  renderOption: (value: string, isSelected: boolean) => ReactNode;
}

/** A radio group of pictorial options, in six columns. */
export function OptionGrid({
  label,
  options,
  value,
  onChange,
  renderOption,
}: OptionGridProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap px-1 py-2">
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          className="h-12 w-[16.66%] items-center justify-center active:opacity-60"
        >
          {renderOption(option.value, option.value === value)}
        </Pressable>
      ))}
    </View>
  );
}
