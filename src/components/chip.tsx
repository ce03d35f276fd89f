import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { useTheme } from '@/theme/theme-provider';

import { Icon } from './icon';
import { Text, type TextColor } from './text';
import { useIsLargeText } from './use-is-large-text';

export type ChipTone = 'neutral' | 'warning' | 'danger';

const APPEARANCES: Record<ChipTone | 'selected', { className: string; color: TextColor }> = {
  neutral: { className: 'bg-surface', color: 'content' },
  warning: { className: 'bg-warning-surface', color: 'warning-content' },
  danger: { className: 'bg-danger-surface', color: 'danger-content' },
  selected: { className: 'bg-content', color: 'background' },
};

interface ChipProps extends Pick<PressableProps, 'onLayout'> {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  isSelected?: boolean;
  tone?: ChipTone;
  icon?: LucideIcon;
  /** The icon's colour while the chip is not selected. */
  iconColorHex?: string;
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  onPress,
  onLayout,
  accessibilityLabel,
  isSelected,
  tone = 'neutral',
  icon: LeadingIcon,
  iconColorHex,
  trailingIcon,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  // Two lines of large text would push the amount out of Quick Add on a small screen.
  const maxLineCount = useIsLargeText() ? 1 : 2;
  const { className, color } = APPEARANCES[isSelected ? 'selected' : tone];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      onLayout={onLayout}
      hitSlop={2}
      className={`min-h-11 min-w-11 max-w-[280px] flex-row items-center justify-center gap-1.5 rounded-chip px-3.5 py-1 active:opacity-60 ${className}`}
    >
      {LeadingIcon && (
        <LeadingIcon size={18} color={iconColorHex && !isSelected ? iconColorHex : colors[color]} />
      )}
      <Text variant="label" color={color} numberOfLines={maxLineCount} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
    </Pressable>
  );
}
