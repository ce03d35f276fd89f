import { Children, type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { DividerInset } from '@/components/grouped-row';
import { RowGroup } from '@/components/row-group';
import { TextLink } from '@/components/text-link';

const COLLAPSED_ROW_COUNT = 8;

/** A RowGroup that starts with its first rows only, so that the sections below stay within reach. */
export function ExpandableRowGroup({
  inset,
  children,
}: PropsWithChildren<{ inset?: DividerInset }>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = Children.toArray(children);
  // The link is as tall as a row, so it never hides a single one.
  const isCollapsed = !isExpanded && rows.length > COLLAPSED_ROW_COUNT + 1;

  return (
    <View>
      <RowGroup inset={inset}>{isCollapsed ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows}</RowGroup>
      {isCollapsed && (
        <View className="items-center">
          <TextLink label={`Show all ${rows.length}`} onPress={() => setIsExpanded(true)} />
        </View>
      )}
    </View>
  );
}
