import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/icon-tile';
import { Text } from '@/components/text';
import type { Tone } from '@/components/tone';

export interface StatusHeaderProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
}

/** The first line of a backup card. Unlike ListRow, it is not pressable. */
export function StatusHeader({
  icon,
  tone,
  title,
  subtitle,
  trailing,
}: StatusHeaderProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} tone={tone} />
      <View accessible aria-live="polite" className="flex-1">
        <Text variant="emphasis">{title}</Text>
        <Text variant="secondary" color="content-muted">
          {subtitle}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
