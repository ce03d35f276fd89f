import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Sigma from 'lucide-react-native/icons/sigma';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GroupedRow } from '@/components/grouped-row';
import { NavigationRow } from '@/components/navigation-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import type { SkipReason } from '@/lib/csv/csv-types';
import { formatDecimal } from '@/lib/money/format-money';
import { formatCount } from '@/lib/text/format-count';
import { useRegion } from '@/services/region-provider';

import type { ImportPreview, SkippedGroup } from './create-import-preview';
import { SKIP_EXPLANATIONS } from './import-texts';

// The other reasons are faults in a row, and share an icon.
const SKIP_ICONS: Partial<Record<SkipReason, LucideIcon>> = {
  duplicate: CopyCheck,
  transfer: ArrowLeftRight,
  summary: Sigma,
  notCompleted: Clock,
};

export function SkippedRows({ preview }: { preview: ImportPreview }): ReactNode {
  const region = useRegion();
  const { skippedGroups, skippedCount } = preview;
  const [openReason, setOpenReason] = useState<SkipReason | null>(null);
  const openGroup = skippedGroups.find(({ reason }) => reason === openReason);
  if (skippedCount === 0) return null;

  return (
    <Section title={formatCount(skippedCount, 'skipped row', region)}>
      <RowGroup inset="icon">
        {skippedGroups.map(({ reason, rows }) => (
          <NavigationRow
            key={reason}
            icon={SKIP_ICONS[reason] ?? CircleAlert}
            label={SKIP_EXPLANATIONS[reason].title}
            value={formatDecimal(String(rows.length), region)}
            onPress={() => setOpenReason(reason)}
          />
        ))}
      </RowGroup>
      {openGroup && (
        <Sheet
          title={SKIP_EXPLANATIONS[openGroup.reason].title}
          isFullHeight
          onClose={() => setOpenReason(null)}
        >
          <SkippedRowList {...openGroup} />
        </Sheet>
      )}
    </Section>
  );
}

function SkippedRowList({ reason, rows }: SkippedGroup): ReactNode {
  const insets = useSafeAreaInsets();
  const SheetScrollView = useBottomSheetScrollableCreator();
  return (
    <FlashList
      data={rows}
      renderScrollComponent={SheetScrollView}
      contentContainerStyle={{ paddingBottom: insets.bottom + 20 }}
      ListHeaderComponent={
        <Text color="content-muted" className="pb-4">
          {SKIP_EXPLANATIONS[reason].message}
        </Text>
      }
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === rows.length - 1}>
          <View accessible className="px-4 py-2.5">
            <Text variant="emphasis">Row {item.rowNumber}</Text>
            <Text variant="secondary" color="content-muted" numberOfLines={4}>
              {item.cells.filter(Boolean).join(' · ')}
            </Text>
          </View>
        </GroupedRow>
      )}
    />
  );
}
