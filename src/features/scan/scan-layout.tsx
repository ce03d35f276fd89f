import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

interface ScanLayoutProps extends PropsWithChildren {
  caption: ReactNode;
  controls: ReactNode;
}

/** Gives the live preview and the photo being read the same frame. children fill that frame. */
export function ScanLayout({ caption, controls, children }: ScanLayoutProps): ReactNode {
  return (
    <View className="flex-1 gap-3 px-gutter">
      <View className="flex-1 overflow-hidden rounded-sheet bg-surface-muted">{children}</View>
      <View className="flex-row items-center justify-center gap-2">{caption}</View>
      <View className="min-h-20 justify-center">{controls}</View>
    </View>
  );
}
