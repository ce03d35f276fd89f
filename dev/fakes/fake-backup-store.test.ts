import { describeBackupStoreContract } from '@test/backup-store-contract';
import { createTestServices } from '@test/database';

import { createFakeBackupStore } from './fake-backup-store';

describeBackupStoreContract(() => {
  const store = createFakeBackupStore(createTestServices().fileStorage);
  return {
    store,
    removeAccount: () => (store.scenario = 'signed-out'),
    exhaustQuota: () => (store.scenario = 'storage-full'),
    disconnectNetwork: () => (store.scenario = 'offline'),
  };
});
