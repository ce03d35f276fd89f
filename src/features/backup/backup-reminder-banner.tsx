import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { useOperation } from '@/features/data/use-operation';

import { useBackupControls, useBackupRun } from './backup-run-provider';
import { postponeReminder, REMINDER_DELAY_DAYS } from './backup-status';
import { useIsSignedOut, useIsUploadPending } from './cloud-queries';
import { useBackupStatus } from './use-backup-status';

/** Tells an owner who has entries that backup is not working. */
export function BackupReminderBanner(): ReactNode {
  const { data: status } = useBackupStatus();
  const isSignedOut = useIsSignedOut();
  const isUploadOverdue = useIsUploadPending(
    status?.isPastUploadDeadline ? status.lastBackupAt : null,
  );
  const run = useBackupRun();
  const { startBackup } = useBackupControls();
  const postponement = useOperation({
    operation: postponeReminder,
    errorMessage: "Couldn't put off the reminder. Try again.",
  });

  if (!status || status.isReminderPostponed || run.status === 'running') return null;
  if (!isSignedOut && !status.isOverdue && !isUploadOverdue) return null;

  function openBackupPanel(): void {
    router.navigate('/settings');
    if (!isSignedOut) void startBackup();
  }

  return (
    <Banner
      icon={CloudOff}
      tone="warning"
      title={isSignedOut ? "Your entries aren't being backed up" : 'No backup for a week or more'}
      message={
        isSignedOut
          ? 'New ones are only on this phone.'
          : 'Your latest changes are only on this phone.'
      }
      actions={[
        { label: isSignedOut ? 'Set up backup' : 'Back up now', onPress: openBackupPanel },
        {
          label: 'Later',
          accessibilityLabel: `Later, remind me in ${REMINDER_DELAY_DAYS} days`,
          onPress: postponement.run,
        },
      ]}
    />
  );
}
