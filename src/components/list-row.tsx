import type { ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';

import { Row } from './row';
import { Text } from './text';
import { useIsLargeText } from './use-is-large-text';

export interface ListRowProps extends Omit<PressableProps, 'children'> {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Moves below the title when both do not fit on one line, so an amount is never truncated. */
  trailing?: ReactNode;
}

export function ListRow({ title, subtitle, leading, trailing, ...props }: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Row className="min-h-row" {...props}>
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        {/* No shrink: Yoga ignores the basis of a sole child that both grows and shrinks. */}
        <View className={`grow ${isLargeText ? 'basis-full' : 'basis-[45%]'}`}>
          <Text variant="emphasis" numberOfLines={2}>
            {title}
          </Text>
          {typeof subtitle === 'string' ? (
            <Text variant="secondary" color="content-muted">
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        {trailing ? <View className="ml-auto max-w-full items-end">{trailing}</View> : null}
      </View>
    </Row>
  );
}
