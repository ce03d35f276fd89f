import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';

/** A control with its hint. Pass label for a control that does not show its own. */
export function FieldGroup({ label, children }: PropsWithChildren<{ label?: string }>): ReactNode {
  return (
    <View className="gap-1.5 pb-1">
      {label !== undefined && (
        <Text variant="secondary" color="content-muted">
          {label}
        </Text>
      )}
      {children}
    </View>
  );
}
