import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { useConfirmation } from '@/components/confirm-provider';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ScreenScrollView } from '@/components/screen-scroll-view';
import { useOperation } from '@/features/data/use-operation';
import { useServices } from '@/services/services-context';

import { BackupFileCard } from './backup-file-card';
import { CloudInstallRow } from './cloud-install-row';
import { signOutOfCloud } from './cloud-installs';
import { SIGNED_IN_QUERY_KEY, useCloudListing, useIsSignedOut } from './cloud-queries';
import { CloudSection } from './cloud-section';

export function BackupOptionsScreen(): ReactNode {
  const { provider } = useServices().backupStore;
  const isSignedOut = useIsSignedOut();
  const query = useCloudListing();

  return (
    <Screen>
      <ScreenHeader title="Backup file and storage" />
      <ScreenScrollView>
        <BackupFileCard />
        <CloudSection query={query}>
          {(installs) => (
            <RowGroup inset="tile">
              {installs.map((install) => (
                <CloudInstallRow
                  key={install.installId}
                  install={install}
                  onDeleted={query.refetch}
                />
              ))}
            </RowGroup>
          )}
        </CloudSection>
        {provider === 'google-drive' && !isSignedOut && (
          <DisconnectButton onDisconnected={query.refetch} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

function DisconnectButton({ onDisconnected }: { onDisconnected: () => void }): ReactNode {
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const signOut = useOperation({
    operation: signOutOfCloud,
    errorMessage: "Couldn't disconnect Google Drive. Try again.",
    onSuccess: () => {
      queryClient.setQueryData(SIGNED_IN_QUERY_KEY, false);
      onDisconnected();
    },
  });

  async function requestSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Disconnect Google Drive?',
      message: 'Daily backups stop. The backups you already have stay in your Drive.',
      confirmLabel: 'Disconnect',
      isDestructive: true,
    });
    if (isConfirmed) signOut.run();
  }

  return (
    <Button
      label="Disconnect Google Drive"
      variant="dangerText"
      isDisabled={signOut.isPending}
      onPress={requestSignOut}
    />
  );
}
