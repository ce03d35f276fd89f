import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';

interface TabBarItemProps {
  icon: LucideIcon;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({ icon, label, isSelected, onPress }: TabBarItemProps): ReactNode {
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      // Five labels leave no room to scale, so iOS enlarges the label on a long press instead.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onPress()}
      className="grow items-center gap-0.5 py-2 active:opacity-60"
    >
      <View
        className={`h-8 w-14 items-center justify-center rounded-full ${isSelected ? 'bg-primary' : 'bg-surface'}`}
      >
        <Icon icon={icon} color={isSelected ? 'on-primary' : 'content-muted'} size={22} />
      </View>
      <Text variant="tab" color={isSelected ? 'content' : 'content-muted'} allowFontScaling={false}>
        {label}
      </Text>
    </Pressable>
  );
}
