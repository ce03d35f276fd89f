import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { textSizes, type TextVariant } from '@/theme/tokens';

import { MAX_FONT_SCALES, Text, type TextProps } from './text';

// Upper bounds of Bricolage Grotesque's advance widths, in em.
const NARROW_CHARACTER_WIDTH = 0.3;
const WIDE_CHARACTER_WIDTH = 0.68;

interface FittedTextProps extends Omit<TextProps, 'style'> {
  variant: TextVariant;
  text: string;
  /** Rendered in place of text when parts of it have their own colour. */
  children?: ReactNode;
}

function estimateWidthInEm(text: string): number {
  const narrowCount = text.match(/[.,\s]/g)?.length ?? 0;
  return narrowCount * NARROW_CHARACTER_WIDTH + (text.length - narrowCount) * WIDE_CHARACTER_WIDTH;
}

/**
 * One line that shrinks to its parent's width, for amounts that must never be truncated.
 * adjustsFontSizeToFit is not used because it does not scale an explicit lineHeight.
 */
export function FittedText({ variant, text, children, ...props }: FittedTextProps): ReactNode {
  const window = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(window.width);
  const { fontSize, lineHeight } = textSizes[variant];
  const fittingScale = availableWidth / (estimateWidthInEm(text) * fontSize);
  const scale = Math.min(window.fontScale, MAX_FONT_SCALES[variant] ?? Infinity, fittingScale);

  return (
    <View
      className="self-stretch"
      // A hidden screen reports a width of 0.
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width || availableWidth)}
    >
      <Text
        variant={variant}
        allowFontScaling={false}
        style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
        {...props}
      >
        {children ?? text}
      </Text>
    </View>
  );
}
