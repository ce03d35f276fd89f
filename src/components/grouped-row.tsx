import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

// The divider starts where the row's text starts.
const INSET_CLASSES = { text: 'ml-4', icon: 'ml-12', tile: 'ml-[68px]' };

/** What leads the rows: nothing, a 20-point icon or a 40-point tile. */
export type DividerInset = keyof typeof INSET_CLASSES;

interface GroupedRowProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
  inset?: DividerInset;
}

/** One row's slice of a group's surface. Use it in virtualized lists, and RowGroup elsewhere. */
export function GroupedRow({
  isFirst,
  isLast,
  inset = 'text',
  children,
}: GroupedRowProps): ReactNode {
  const topClassName = isFirst ? 'rounded-t-card' : 'rounded-t-none';
  const bottomClassName = isLast ? 'rounded-b-card' : 'rounded-b-none';
  return (
    <View className={`overflow-hidden bg-surface ${topClassName} ${bottomClassName}`}>
      {!isFirst && <View className={`h-px bg-divider ${INSET_CLASSES[inset]}`} />}
      {children}
    </View>
  );
}
