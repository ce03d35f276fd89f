import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { ColorToken } from '@/theme/tokens';

import { Icon } from './icon';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center active:opacity-50 ${isDisabled ? 'opacity-30' : ''}`}
    >
      <Icon icon={icon} color={color} size={24} />
    </Pressable>
  );
}
