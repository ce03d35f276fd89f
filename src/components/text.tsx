import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { TextVariant } from '@/theme/tokens';

const VARIANT_CLASSES: Record<TextVariant, string> = {
  display: 'font-extrabold text-display tracking-[-1.4px]',
  displaySmall: 'font-extrabold text-displaySmall tracking-[-1.1px]',
  title: 'font-bold text-title tracking-[-0.4px]',
  subtitle: 'font-bold text-subtitle',
  heading: 'font-bold text-heading',
  button: 'font-bold text-button',
  body: 'font-regular text-body',
  emphasis: 'font-semibold text-emphasis',
  label: 'font-semibold text-label',
  secondary: 'font-regular text-secondary',
  caption: 'font-medium text-caption',
  tab: 'font-semibold text-tab',
};

// Large variants grow less than body text, as the system's own titles do.
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  displaySmall: 1.2,
  title: 1.3,
  subtitle: 1.6,
  heading: 1.8,
  button: 1.4,
};

const COLOR_CLASSES = {
  content: 'text-content',
  'content-muted': 'text-content-muted',
  background: 'text-background',
  primary: 'text-primary',
  'on-primary': 'text-on-primary',
  'success-content': 'text-success-content',
  'warning-content': 'text-warning-content',
  'danger-content': 'text-danger-content',
  'inverse-content': 'text-inverse-content',
};

// NativeWind's tabular-nums class has no effect on iOS and Android.
const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export type TextColor = keyof typeof COLOR_CLASSES;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  /** Equal-width digits, for amounts in a column. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'content',
  isTabular = false,
  className = '',
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      style={isTabular ? [TABULAR_STYLE, style] : style}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      // Unlike View, React Native's Text ignores aria-live.
      accessibilityLiveRegion={props['aria-live'] === 'off' ? 'none' : props['aria-live']}
      {...props}
    />
  );
}
