import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';

interface TileAction {
  icon: LucideIcon;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

/** An editor's secondary actions, side by side. */
export function ActionTiles({ actions }: { actions: readonly TileAction[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map(({ icon, label, isDestructive, onPress }, index) => {
        const color = isDestructive ? 'danger-content' : 'content';
        return (
          <Pressable
            key={index}
            role="button"
            onPress={() => onPress()}
            className="min-w-[28%] grow items-center gap-1 rounded-button bg-surface px-2 py-2.5 active:bg-surface-muted"
          >
            <Icon icon={icon} color={color} />
            <Text variant="label" color={color}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
