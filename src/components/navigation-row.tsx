import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Row } from './row';
import { Text } from './text';

interface NavigationRowProps {
  icon: LucideIcon;
  label: string;
  value?: string;
  onPress: () => void;
}

/** A settings-style row that opens a screen, a sheet or a picker. */
export function NavigationRow({ icon, label, value, onPress }: NavigationRowProps): ReactNode {
  return (
    <Row
      aria-label={value ? `${label}, ${value}` : label}
      onPress={() => onPress()}
      className="min-h-button"
    >
      <Icon icon={icon} color="content-muted" />
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
        <Text className="shrink">{label}</Text>
        <Text color="content-muted" className="shrink">
          {value}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="content-muted" size={18} />
    </Row>
  );
}
