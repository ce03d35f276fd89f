import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Text, type TextColor } from './text';

export interface LinkAction {
  label: string;
  /** Needed when label is unclear out of context, such as "See all". */
  accessibilityLabel?: string;
  onPress: () => void;
}

export function TextLink({
  label,
  accessibilityLabel,
  onPress,
  color = 'success-content',
}: LinkAction & { color?: TextColor }): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      hitSlop={{ left: 8, right: 8 }}
      className="min-h-12 justify-center active:opacity-60"
    >
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}
