import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useConfirmation } from '@/components/confirm-provider';
import { IconButton } from '@/components/icon-button';
import { useToast } from '@/components/toast-provider';
import { useOperation } from '@/features/data/use-operation';
import { formatCount } from '@/lib/text/format-count';
import { useRegion } from '@/services/region-provider';

import { type CloudInstall, deleteInstallBackups } from './cloud-installs';
import { getInstallName } from './cloud-section';
import { StatusHeader } from './status-header';
import { useBackupTimeFormatter } from './use-backup-time-formatter';

interface CloudInstallRowProps {
  install: CloudInstall;
  onDeleted: () => void;
}

export function CloudInstallRow({ install, onDeleted }: CloudInstallRowProps): ReactNode {
  const region = useRegion();
  const formatTime = useBackupTimeFormatter();
  const requestConfirmation = useConfirmation();
  const { showToast } = useToast();

  const deletion = useOperation({
    operation: deleteInstallBackups,
    errorMessage: "Couldn't delete all of these backups. Check your connection and try again.",
    onSuccess: () => {
      showToast({ message: 'Backups deleted' });
      onDeleted();
    },
  });

  const installName = getInstallName(install);
  const newest = install.snapshots[0]?.manifest;
  const summary = newest
    ? `${formatCount(install.snapshots.length, 'backup', region)}, latest ${formatTime(newest.createdAt)} with ${formatCount(newest.transactionCount, 'entry', region)}`
    : 'Unfinished or unreadable backups';

  async function requestDeletion(): Promise<void> {
    const consequence = install.isCurrent
      ? 'Your entries stay on this phone, and the next daily backup starts afresh.'
      : 'They may be the only copy of those entries.';
    const isConfirmed = await requestConfirmation({
      title: 'Delete these backups?',
      message: `${summary}. ${consequence} This can't be undone.`,
      confirmLabel: 'Delete backups',
      isDestructive: true,
    });
    if (isConfirmed) deletion.run(install.installId);
  }

  return (
    <View className="-mr-3 px-4 py-2.5">
      <StatusHeader
        icon={Smartphone}
        title={installName}
        subtitle={deletion.isPending ? 'Deleting…' : summary}
        trailing={
          <IconButton
            icon={Trash2}
            color="danger-content"
            label={`Delete the backups from ${installName.toLowerCase()}`}
            isDisabled={deletion.isPending}
            onPress={requestDeletion}
          />
        }
      />
    </View>
  );
}
