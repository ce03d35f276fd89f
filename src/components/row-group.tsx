import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { type DividerInset, GroupedRow } from './grouped-row';

/** Shows each child element as a row of one rounded surface. */
export function RowGroup({
  inset,
  children,
}: PropsWithChildren<{ inset?: DividerInset }>): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedRow
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          inset={inset}
        >
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}
