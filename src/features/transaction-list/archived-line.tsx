import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { formatCount } from '@/lib/text/format-count';
import { useRegion } from '@/services/region-provider';

import type { ListParamsProps } from './list-params';

/** Explains why the totals exceed the visible rows, and shows or hides the archived ones. */
export function ArchivedLine({
  archivedCount,
  params: { includeArchived },
  onChange,
}: ListParamsProps & { archivedCount: number }): ReactNode {
  const countText = formatCount(archivedCount, 'archived entry', useRegion());
  const actionLabel = includeArchived ? 'Hide' : 'Show';
  return (
    <Pressable
      role="button"
      aria-label={`${actionLabel} ${countText}`}
      accessibilityHint="Archived entries always count in totals"
      onPress={() => onChange({ includeArchived: !includeArchived })}
      className="-mb-2 min-h-12 flex-row items-center gap-2 pt-2 active:opacity-60"
    >
      <Icon icon={Archive} color="content-muted" size={16} />
      <Text variant="secondary" color="content-muted" className="flex-1">
        {countText} in totals
      </Text>
      <Text variant="label" color="success-content">
        {actionLabel}
      </Text>
    </Pressable>
  );
}
