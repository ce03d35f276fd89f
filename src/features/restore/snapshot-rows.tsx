import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import type { StoredSnapshot } from '@/features/backup/snapshots/snapshot-catalog';
import { useBackupTimeFormatter } from '@/features/backup/use-backup-time-formatter';
import type { Manifest } from '@/lib/backup/manifest';
import type { Region } from '@/lib/region/region';
import { formatCount } from '@/lib/text/format-count';
import { useRegion } from '@/services/region-provider';

const COLLAPSED_ROW_COUNT = 3;

interface SnapshotRowsProps {
  icon: LucideIcon;
  snapshots: StoredSnapshot[];
  onSelect: (snapshot: StoredSnapshot) => void;
}

export function SnapshotRows({ icon, snapshots, onSelect }: SnapshotRowsProps): ReactNode {
  const region = useRegion();
  const formatTime = useBackupTimeFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSnapshots = isExpanded ? snapshots : snapshots.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = snapshots.length - visibleSnapshots.length;

  return (
    <RowGroup inset="tile">
      {visibleSnapshots.map((snapshot) => {
        const timeText = formatTime(snapshot.manifest.createdAt);
        const title = timeText.charAt(0).toUpperCase() + timeText.slice(1);
        const subtitle = describeContents(snapshot.manifest, region);
        return (
          <ListRow
            key={snapshot.snapshotId}
            aria-label={`${title}, ${subtitle}`}
            leading={<IconTile icon={icon} />}
            title={title}
            subtitle={subtitle}
            trailing={<Icon icon={ChevronRight} color="content-muted" size={18} />}
            onPress={() => onSelect(snapshot)}
          />
        );
      })}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${hiddenCount} older`}
          variant="text"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}

function describeContents({ transactionCount, images, reason }: Manifest, region: Region): string {
  const countText = formatCount(transactionCount, 'entry', region);
  if (reason === 'restore') return `${countText}, before a restore`;
  if (reason === 'currency-change') return `${countText}, before a currency change`;
  return images.length > 0
    ? `${countText}, ${formatCount(images.length, 'receipt', region)}`
    : countText;
}
