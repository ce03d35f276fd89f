import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Row } from './row';
import { Text } from './text';

interface OptionRowProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  /** "checkbox" when several options can be selected together. */
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  description,
  leading,
  role = 'radio',
  isSelected,
  onPress,
}: OptionRowProps): ReactNode {
  const shapeClassName = role === 'radio' ? 'rounded-full' : 'rounded-md';
  const stateClassName = isSelected
    ? 'border-content bg-content'
    : 'border-outline-muted bg-surface';
  return (
    <Row
      role={role}
      aria-label={description ? `${label}, ${description}` : label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-button"
    >
      {leading}
      <View className="flex-1">
        <Text variant={isSelected ? 'emphasis' : 'body'}>{label}</Text>
        {description ? (
          <Text variant="secondary" color="content-muted">
            {description}
          </Text>
        ) : null}
      </View>
      <View
        className={`h-[22px] w-[22px] items-center justify-center border-2 ${shapeClassName} ${stateClassName}`}
      >
        {isSelected && <Icon icon={Check} color="background" size={14} />}
      </View>
    </Row>
  );
}
