import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Text, type TextProps } from './text';

// The screen gutters, the row's padding and its leading tile.
const RESERVED_WIDTH = 124;
// An upper bound of the mean character width in an amount, at a font scale of 1.
const CHARACTER_WIDTH = 9.6;

interface RowAmountProps extends Pick<TextProps, 'variant' | 'color'> {
  text: string;
}

/** An amount in a row. With large text it stops growing before it would break across lines. */
export function RowAmount({ text, variant = 'emphasis', color }: RowAmountProps): ReactNode {
  const { width } = useWindowDimensions();
  const maxFontScale = Math.max((width - RESERVED_WIDTH) / (text.length * CHARACTER_WIDTH), 1);
  return (
    <Text variant={variant} color={color} isTabular maxFontSizeMultiplier={maxFontScale}>
      {text}
    </Text>
  );
}
