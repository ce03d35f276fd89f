import { runBackgroundBackup } from '@/features/backup/cloud-backup';
import { defineBackgroundTask } from '@/platform/background-task';
import { createCloudBackupStore } from '@/platform/cloud-backup-store';
import { createDeviceReceiptReader } from '@/platform/device-receipt-reader';
import { createDeviceServices } from '@/platform/device-services';
import { openSqliteConnection } from '@/platform/sqlite';
import { registerApp } from '@/register-app';
import { createDatabaseServices } from '@/services/database-services';
import type { Services } from '@/services/services';

const deviceServices = createDeviceServices();

const services: Services = {
  ...deviceServices,
  ...createDatabaseServices(deviceServices.fileStorage, openSqliteConnection),
  receiptReader: createDeviceReceiptReader(deviceServices.getRegion),
  backupStore: createCloudBackupStore(deviceServices.fileStorage),
};

defineBackgroundTask('daily-backup', () => runBackgroundBackup(services));
registerApp(services);
