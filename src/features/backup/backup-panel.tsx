import { router } from 'expo-router';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileArchive from 'lucide-react-native/icons/file-archive';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { NavigationRow } from '@/components/navigation-row';
import { RowGroup } from '@/components/row-group';
import { Text } from '@/components/text';
import { useToast } from '@/components/toast-provider';
import { useServices } from '@/services/services-context';

import {
  describeFailure,
  PROVIDER_NAMES,
  RETENTION_MESSAGE,
  SIGN_IN_PROMPTS,
} from './backup-messages';
import { type BackupRun, useBackupControls, useBackupRun } from './backup-run-provider';
import { useIsSignedOut, useIsUploadPending } from './cloud-queries';
import { ProgressBar } from './progress-bar';
import { StatusHeader, type StatusHeaderProps } from './status-header';
import { useBackupStatus } from './use-backup-status';
import { useBackupTimeFormatter } from './use-backup-time-formatter';
import { useCloudSignIn } from './use-cloud-sign-in';

export function BackupPanel(): ReactNode {
  const { provider } = useServices().backupStore;
  const { showToast } = useToast();
  const { startBackup, startBackupIfDue } = useBackupControls();
  const run = useBackupRun();
  const isSignedOut = useIsSignedOut();
  const signIn = useCloudSignIn(startBackupIfDue);
  const { message, ...header } = usePanelContent(run, isSignedOut);

  async function handleBackup(): Promise<void> {
    if (await startBackup()) showToast({ message: 'Backup saved' });
  }

  const backupLabel = run.status === 'failed' ? 'Retry backup' : 'Back up now';
  return (
    <RowGroup>
      <View className="gap-3 p-4">
        <StatusHeader {...header} />
        {run.status === 'running' && <ProgressBar label="Backing up" valuePct={run.progressPct} />}
        <Text
          variant="secondary"
          color={header.tone === 'danger' ? 'danger-content' : 'content-muted'}
        >
          {message}
        </Text>
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={isSignedOut ? SIGN_IN_PROMPTS[provider].buttonLabel : backupLabel}
            variant="secondary"
            className="min-w-[48%] grow"
            isDisabled={run.status === 'running' || signIn.isPending}
            onPress={isSignedOut ? signIn.run : handleBackup}
          />
          <Button
            label="Restore"
            variant="secondary"
            className="min-w-[48%] grow"
            onPress={() => router.navigate('/restore')}
          />
        </View>
      </View>
      <NavigationRow
        icon={FileArchive}
        label="Backup file and storage"
        onPress={() => router.navigate('/backup-options')}
      />
    </RowGroup>
  );
}

function usePanelContent(
  run: BackupRun,
  isSignedOut: boolean,
): StatusHeaderProps & { message: string } {
  const { provider } = useServices().backupStore;
  const formatTime = useBackupTimeFormatter();
  const { data: status } = useBackupStatus();
  const lastBackupAt = status?.lastBackupAt ?? null;
  const isUploadPending = useIsUploadPending(lastBackupAt);

  const providerName = PROVIDER_NAMES[provider];
  const timeText = lastBackupAt ? `Last backup ${formatTime(lastBackupAt)}` : 'Not backed up yet';
  const defaults = {
    icon: Cloud,
    title: `${providerName} backup`,
    subtitle: status ? timeText : '',
    message: RETENTION_MESSAGE,
  };

  if (run.status === 'running')
    return { ...defaults, icon: CloudUpload, tone: 'success', title: 'Backing up…' };
  if (isSignedOut) {
    const title = `Not signed in to ${providerName}`;
    const { message } = SIGN_IN_PROMPTS[provider];
    return { ...defaults, icon: CloudOff, tone: 'warning', title, message };
  }
  if (run.status === 'failed') {
    const message = describeFailure(run.error, provider);
    return { ...defaults, icon: CloudAlert, tone: 'danger', title: "Couldn't back up", message };
  }
  if (isUploadPending) {
    const message = `It's only on this phone until ${providerName} uploads it, which needs a connection.`;
    return { ...defaults, icon: CloudUpload, tone: 'warning', title: 'Waiting to upload', message };
  }
  return lastBackupAt ? { ...defaults, icon: CloudCheck, tone: 'success' } : defaults;
}
