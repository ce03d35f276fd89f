import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Row } from './row';
import { SwitchIndicator } from './switch-indicator';
import { Text } from './text';

interface SwitchRowProps {
  icon: LucideIcon;
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control. */
export function SwitchRow({
  icon,
  label,
  description,
  value,
  onChange,
}: SwitchRowProps): ReactNode {
  return (
    <Row
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      className="min-h-button"
    >
      <Icon icon={icon} color="content-muted" />
      <View className="flex-1">
        <Text>{label}</Text>
        {description ? (
          <Text variant="secondary" color="content-muted">
            {description}
          </Text>
        ) : null}
      </View>
      <SwitchIndicator isOn={value} />
    </Row>
  );
}
