import type { BackupStore } from '@/services/backup-store';
import type { FileStorage } from '@/services/file-storage';

/** Implemented with iCloud in cloud-backup-store.ios.ts, and with Google Drive in .android.ts. */
export function createCloudBackupStore(fileStorage: FileStorage): BackupStore;
