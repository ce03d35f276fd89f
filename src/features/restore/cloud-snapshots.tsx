import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useCloudListing } from '@/features/backup/cloud-queries';
import { CloudSection, getInstallName } from '@/features/backup/cloud-section';
import { openCloudStore } from '@/features/backup/cloud-store';
import {
  openStoredSnapshot,
  type StoredSnapshot,
} from '@/features/backup/snapshots/snapshot-catalog';
import { useCloudSignIn } from '@/features/backup/use-cloud-sign-in';
import { useServices } from '@/services/services-context';

import { SnapshotRows } from './snapshot-rows';
import type { OpenSource } from './use-restore-flow';

interface CloudSnapshotsProps {
  /** For an owner who cannot reach Settings, where the account is otherwise changed. */
  canSwitchAccount: boolean;
  onSelect: (openSource: OpenSource) => void;
}

export function CloudSnapshots({ canSwitchAccount, onSelect }: CloudSnapshotsProps): ReactNode {
  const { backupStore } = useServices();
  const query = useCloudListing();
  const signIn = useCloudSignIn(query.refetch);

  function handleSelect(snapshot: StoredSnapshot): void {
    onSelect(async () => openStoredSnapshot(await openCloudStore(backupStore), snapshot));
  }

  return (
    <CloudSection query={query}>
      {(installs) => (
        <>
          {installs
            .filter((install) => install.snapshots.length > 0)
            .map((install) => (
              <View key={install.installId} className="gap-2">
                <Text variant="label" color="content-muted">
                  From {getInstallName(install).toLowerCase()}
                </Text>
                <SnapshotRows
                  icon={CloudDownload}
                  snapshots={install.snapshots}
                  onSelect={handleSelect}
                />
              </View>
            ))}
          {canSwitchAccount && backupStore.provider === 'google-drive' && (
            <Button label="Use another Google account" variant="text" onPress={signIn.run} />
          )}
        </>
      )}
    </CloudSection>
  );
}
