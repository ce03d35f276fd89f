import { useMutation, useQuery } from '@tanstack/react-query';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';

import { useConfirmation } from '@/components/confirm-provider';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { ScreenScrollView } from '@/components/screen-scroll-view';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { runWithoutLocking } from '@/features/app-lock/run-without-locking';
import { openBackupFile } from '@/features/backup/backup-file';
import { listLocalSnapshots, openLocalSnapshot } from '@/features/backup/local-snapshots';
import type { SnapshotSource } from '@/features/backup/snapshots/snapshot-source';
import { useBackupTimeFormatter } from '@/features/backup/use-backup-time-formatter';
import { LOCAL_RETENTION_DAYS } from '@/lib/backup/retention';
import { formatCount } from '@/lib/text/format-count';
import type { StoragePath } from '@/services/file-storage';
import { useRegion } from '@/services/region-provider';
import { useServices } from '@/services/services-context';

import { CloudSnapshots } from './cloud-snapshots';
import { RESTORE_DIRECTORY } from './restore-paths';
import { useRestoreControls } from './restore-provider';
import { SnapshotRows } from './snapshot-rows';
import type { OpenSource } from './use-restore-flow';

const CONSEQUENCES = {
  none: 'Its categories, budgets and settings come with it.',
  readable: `It replaces your current entries, budgets and settings. Those are kept for ${LOCAL_RETENTION_DAYS} days, so you can undo this.`,
  unreadable:
    "Entries made after it won't appear. The data that couldn't be opened is set aside on this phone, not deleted.",
};

interface RestoreSourcesProps {
  /** The state of the data that a restore would replace. */
  localData: keyof typeof CONSEQUENCES;
  onRestored?: () => void;
}

interface SourceProps {
  onSelect: (openSource: OpenSource) => Promise<void>;
}

/** Lists everything that can be restored. It needs neither a database nor a navigator. */
export function RestoreSources({ localData, onRestored }: RestoreSourcesProps): ReactNode {
  const region = useRegion();
  const formatTime = useBackupTimeFormatter();
  const requestConfirmation = useConfirmation();
  const { startRestore } = useRestoreControls();

  function confirmRestore({ manifest }: SnapshotSource): Promise<boolean> {
    const countText = formatCount(manifest.transactionCount, 'entry', region);
    return requestConfirmation({
      title: 'Restore this backup?',
      message: `Saved ${formatTime(manifest.createdAt)}. ${CONSEQUENCES[localData]}`,
      confirmLabel: `Restore ${countText}`,
    });
  }

  async function handleSelect(openSource: OpenSource): Promise<void> {
    const isRestored = await startRestore(async () => {
      const source = await openSource();
      return source && (await confirmRestore(source)) ? source : null;
    });
    if (isRestored) onRestored?.();
  }

  return (
    <ScreenScrollView>
      <CloudSnapshots canSwitchAccount={localData !== 'readable'} onSelect={handleSelect} />
      <BackupFileSource onSelect={handleSelect} />
      <LocalSnapshots onSelect={handleSelect} />
    </ScreenScrollView>
  );
}

function BackupFileSource({ onSelect }: SourceProps): ReactNode {
  const { fileSharing, fileStorage, cryptography } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: (path: StoragePath) =>
      onSelect(async () => {
        const fileName = await runWithoutLocking(() => fileSharing.pickFile(path));
        return fileName === null ? null : openBackupFile(fileStorage, path);
      }),
    onSuccess: (_result, path) => fileStorage.deletePath(path),
  });

  return (
    <Section title="From a file">
      <RowGroup>
        <ListRow
          leading={<IconTile icon={FolderOpen} />}
          title="Choose a backup file"
          subtitle={isPending ? 'Opening…' : 'From iPhone or Android'}
          onPress={() => mutate(`${RESTORE_DIRECTORY}/${cryptography.createUuid()}.tar`)}
        />
      </RowGroup>
    </Section>
  );
}

function LocalSnapshots({ onSelect }: SourceProps): ReactNode {
  const { fileStorage } = useServices();
  const { data: snapshots } = useQuery({
    queryKey: ['local-snapshots'],
    queryFn: () => listLocalSnapshots(fileStorage),
  });
  if (!snapshots?.length) return null;

  return (
    <Section title="Kept on this phone">
      <SnapshotRows
        icon={History}
        snapshots={snapshots}
        onSelect={({ snapshotId }) => onSelect(() => openLocalSnapshot(fileStorage, snapshotId))}
      />
      <Text variant="secondary" color="content-muted" className="mt-2">
        A copy from before each restore and each change of base currency is kept for{' '}
        {LOCAL_RETENTION_DAYS} days.
      </Text>
    </Section>
  );
}
