import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { createRegion } from '@/lib/region/region';
import { createDatabaseServices, DATABASE_DIRECTORY } from '@/services/database-services';
import type { Services } from '@/services/services';

import { nodeCryptography } from './node-cryptography';
import { createNodeFileStorage } from './node-file-storage';
import { openNodeSqliteConnection } from './node-sqlite-connection';
import { createFakeBackupStore } from '../fakes/fake-backup-store';
import { createFakeDeviceAuthentication } from '../fakes/fake-device-authentication';
import { createFakeNotifications } from '../fakes/fake-notifications';
import { createFakeReceiptReader } from '../fakes/fake-receipt-reader';
import { createFakeSecureStorage } from '../fakes/fake-secure-storage';

const REGION = createRegion({ locale: 'en-IE', currency: 'EUR', weekStart: 1 });

/** One install for tests and benchmarks, with its database and files under directory. */
export function createNodeServices(directory: string): Services {
  const fileStorage = createNodeFileStorage(directory);
  const databaseDirectory = join(directory, DATABASE_DIRECTORY);
  mkdirSync(databaseDirectory, { recursive: true });

  return {
    ...createDatabaseServices(fileStorage, async (name) =>
      openNodeSqliteConnection(name === ':memory:' ? name : join(databaseDirectory, name)),
    ),
    getRegion: () => REGION,
    fileStorage,
    fileSharing: { pickFile: async () => null, shareFile: async () => {} },
    secureStorage: createFakeSecureStorage(),
    cryptography: nodeCryptography,
    notifications: createFakeNotifications(),
    deviceAuthentication: createFakeDeviceAuthentication(),
    receiptReader: createFakeReceiptReader(() => REGION),
    backupStore: createFakeBackupStore(fileStorage),
    DatePicker: () => null,
  };
}
