import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { Text } from '@/components/text';

interface TaskCardProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  subtitle: string;
}

export function TaskCard({ icon, title, subtitle, children }: TaskCardProps): ReactNode {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone="success" />
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="secondary" color="content-muted">
            {subtitle}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
