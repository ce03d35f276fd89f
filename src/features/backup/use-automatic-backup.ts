import { useEffect } from 'react';

import { useServices } from '@/services/services-context';
import { useForegroundEffect } from '@/services/use-foreground-effect';

import { useBackupControls } from './backup-run-provider';
import { recordFirstChange } from './backup-status';
import { cleanUpBackupFiles } from './clean-up-backup-files';
import { useBackupStatus } from './use-backup-status';

/** Starts a due backup on launch and on each return to the foreground. */
export function useAutomaticBackup(): void {
  const { fileStorage, secureStorage } = useServices();
  const { startBackupIfDue } = useBackupControls();
  const { data: status } = useBackupStatus();

  useEffect(() => {
    void startBackupIfDue();
    void cleanUpBackupFiles(fileStorage);
  }, [startBackupIfDue, fileStorage]);
  useForegroundEffect(() => void startBackupIfDue());

  useEffect(() => {
    // The reminder counts days from this date. A failed write is repeated on the next launch.
    if (status?.hasChanges && status.firstChangeDate === null)
      void Promise.allSettled([recordFirstChange(secureStorage)]);
  }, [status, secureStorage]);
}
