import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from './icon-tile';
import { Logo } from './logo';
import { Text } from './text';
import type { Tone } from './tone';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
  /** The logo is shown when there is no icon. */
  icon?: LucideIcon;
  tone?: Tone;
}

/** Centres itself in the remaining space; children are the buttons that lead on. */
export function EmptyState({ title, message, icon, tone, children }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center py-2">
      {icon ? <IconTile icon={icon} tone={tone} isLarge /> : <Logo size={96} />}
      <Text role="heading" variant="subtitle" className="mt-3 text-center">
        {title}
      </Text>
      <Text color="content-muted" className="mt-1 max-w-[300px] text-center">
        {message}
      </Text>
      {children ? <View className="mt-5 gap-3 self-stretch">{children}</View> : null}
    </View>
  );
}
