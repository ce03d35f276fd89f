import { router } from 'expo-router';
import Hash from 'lucide-react-native/icons/hash';
import Repeat from 'lucide-react-native/icons/repeat';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactNode } from 'react';

import { NavigationRow } from '@/components/navigation-row';
import { RowGroup } from '@/components/row-group';
import { getRecordCounts } from '@/database/record-counts';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { formatDecimal } from '@/lib/money/format-money';
import { useRegion } from '@/services/region-provider';

const LINKS = [
  { icon: Shapes, label: 'Categories', path: '/categories', countKey: 'categoryCount' },
  { icon: Hash, label: 'Tags', path: '/tags', countKey: 'tagCount' },
  {
    icon: Repeat,
    label: 'Repeating entries',
    path: '/recurrence-rules',
    countKey: 'recurrenceRuleCount',
  },
] as const;

/** The rows show no counts while the read is pending or has failed; each target has an error state. */
export function ManagerLinks(): ReactNode {
  const region = useRegion();
  const { data: counts } = useDatabaseQuery(['record-counts'], getRecordCounts);
  return (
    <RowGroup>
      {LINKS.map(({ icon, label, path, countKey }) => (
        <NavigationRow
          key={path}
          icon={icon}
          label={label}
          value={counts && formatDecimal(String(counts[countKey]), region)}
          onPress={() => router.navigate(path)}
        />
      ))}
    </RowGroup>
  );
}
