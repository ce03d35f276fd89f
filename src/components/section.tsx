import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { type LinkAction, TextLink } from './text-link';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: LinkAction;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View>
      <View className="min-h-12 flex-row items-center justify-between gap-3">
        <Text role="heading" variant="heading" className="shrink">
          {title}
        </Text>
        {action && <TextLink {...action} />}
      </View>
      {children}
    </View>
  );
}
