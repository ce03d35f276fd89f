import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

/** The large title of a tab; children are its trailing actions. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View className="min-h-[60px] flex-row flex-wrap content-center items-center pl-gutter pr-2">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <View className="ml-auto flex-row items-center">{children}</View>
    </View>
  );
}
