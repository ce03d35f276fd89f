import { useQueryClient } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, type ReactNode, useMemo, useState } from 'react';

import { useDatabase } from '@/features/data/database-context';
import { useServices } from '@/services/services-context';
import { useRequiredContext } from '@/services/use-required-context';

import { runBackup, runBackupIfDue } from './cloud-backup';
import { SIGNED_IN_QUERY_KEY } from './cloud-queries';
import { isSignedOutError } from './cloud-store';
import { BACKUP_STATUS_KEY } from './use-backup-status';

export type BackupRun =
  | { status: 'idle' }
  | { status: 'running'; progressPct: number }
  | { status: 'failed'; error: unknown };

/** Each resolves to false after a failure, which useBackupRun reports. */
interface BackupControls {
  startBackup: () => Promise<boolean>;
  startBackupIfDue: () => Promise<boolean>;
}

const BackupRunContext = createContext<BackupRun | null>(null);
// A separate context, so that progress re-renders only the components that show it.
const BackupControlsContext = createContext<BackupControls | null>(null);

/** Shares the state of the latest cloud backup, whether the owner or the app started it. */
export function BackupRunProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const [run, setRun] = useState<BackupRun>({ status: 'idle' });

  const controls = useMemo<BackupControls>(() => {
    async function trackBackup(operation: typeof runBackup): Promise<boolean> {
      try {
        await operation({ ...services, database }, (progressPct) =>
          setRun({ status: 'running', progressPct }),
        );
        await queryClient.invalidateQueries({ queryKey: [BACKUP_STATUS_KEY] });
        setRun({ status: 'idle' });
        return true;
      } catch (error) {
        if (isSignedOutError(error)) {
          queryClient.setQueryData(SIGNED_IN_QUERY_KEY, false);
          setRun({ status: 'idle' });
        } else {
          setRun({ status: 'failed', error });
        }
        return false;
      }
    }

    return {
      startBackup: () => trackBackup(runBackup),
      startBackupIfDue: () => trackBackup(runBackupIfDue),
    };
  }, [services, database, queryClient]);

  return (
    <BackupControlsContext value={controls}>
      <BackupRunContext value={run}>{children}</BackupRunContext>
    </BackupControlsContext>
  );
}

export function useBackupRun(): BackupRun {
  return useRequiredContext(BackupRunContext, 'BackupRunProvider');
}

export function useBackupControls(): BackupControls {
  return useRequiredContext(BackupControlsContext, 'BackupRunProvider');
}
