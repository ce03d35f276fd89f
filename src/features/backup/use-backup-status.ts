import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/features/data/use-database-query';
import { useServices } from '@/services/services-context';
import { useToday } from '@/services/today-provider';

import { type BackupStatus, getBackupStatus } from './backup-status';

export const BACKUP_STATUS_KEY = 'backup-status';

export function useBackupStatus(): UseQueryResult<BackupStatus> {
  const { secureStorage } = useServices();
  const today = useToday();
  return useDatabaseQuery([BACKUP_STATUS_KEY, today], (database) =>
    getBackupStatus({ database, secureStorage }),
  );
}
