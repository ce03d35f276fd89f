import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './icon';
import { PrimarySurface } from './primary-surface';
import { Text, type TextColor } from './text';

/** A screen shows at most one primary button. */
export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text' | 'dangerText';

const VARIANTS: Record<ButtonVariant, { surfaceClassName: string; color: TextColor }> = {
  primary: { surfaceClassName: 'min-h-button', color: 'on-primary' },
  secondary: { surfaceClassName: 'min-h-button bg-surface-muted', color: 'content' },
  danger: { surfaceClassName: 'min-h-button bg-danger-content', color: 'background' },
  text: { surfaceClassName: 'min-h-12', color: 'success-content' },
  dangerText: { surfaceClassName: 'min-h-12', color: 'danger-content' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  className = '',
}: ButtonProps): ReactNode {
  const { surfaceClassName, color } = VARIANTS[variant];
  const layoutClassName = `flex-row gap-2 px-4 py-2 ${surfaceClassName}`;
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      <Text variant="button" color={color} className="shrink text-center">
        {label}
      </Text>
    </>
  );

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`${isDisabled ? 'opacity-50' : ''} ${className}`}
    >
      {({ pressed }) =>
        variant === 'primary' ? (
          <PrimarySurface
            isPressed={pressed || isDisabled}
            radiusClassName="rounded-button"
            className={layoutClassName}
          >
            {content}
          </PrimarySurface>
        ) : (
          <View
            className={`items-center justify-center rounded-button ${layoutClassName} ${pressed ? 'opacity-60' : ''}`}
          >
            {content}
          </View>
        )
      }
    </Pressable>
  );
}
