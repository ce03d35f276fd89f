import { formatBackupTime } from '@/lib/backup/format-backup-time';
import { useRegion } from '@/services/region-provider';
import { useToday } from '@/services/today-provider';

export function useBackupTimeFormatter(): (timestamp: string) => string {
  const today = useToday();
  const region = useRegion();
  return (timestamp) => formatBackupTime(timestamp, today, region);
}
