import {
  assertValidFileName,
  assertValidUpload,
  type BackupStore,
  BackupStoreError,
} from '@/services/backup-store';
import type { FileStorage, StoragePath } from '@/services/file-storage';

export const CLOUD_SCENARIOS = [
  'working',
  'signed-out',
  'offline',
  'storage-full',
  'refused',
  'slow',
] as const;

const CLOUD_DIRECTORY = 'documents/fake-cloud';
const SLOW_TRANSFER_DELAY_MS = 40_000;

export interface FakeBackupStore extends BackupStore {
  scenario: (typeof CLOUD_SCENARIOS)[number];
}

/** Keeps files in a local directory of fileStorage. */
export function createFakeBackupStore(
  fileStorage: FileStorage,
  scenario: FakeBackupStore['scenario'] = 'working',
): FakeBackupStore {
  const getPath = (name: string): StoragePath => `${CLOUD_DIRECTORY}/${name}`;

  function assertReachable(): void {
    const { scenario } = store;
    if (scenario === 'signed-out' || scenario === 'offline' || scenario === 'refused')
      throw new BackupStoreError(scenario);
  }

  async function startTransfer(): Promise<void> {
    assertReachable();
    if (store.scenario === 'slow')
      await new Promise((resolve) => setTimeout(resolve, SLOW_TRANSFER_DELAY_MS));
  }

  const store: FakeBackupStore = {
    scenario,
    provider: 'google-drive',
    isSignedIn: async () => store.scenario !== 'signed-out',

    async signIn() {
      store.scenario = 'working';
      return true;
    },

    async signOut() {
      store.scenario = 'signed-out';
    },

    async list() {
      assertReachable();
      const names = await fileStorage.listDirectory(CLOUD_DIRECTORY);
      return Promise.all(
        names.map(async (name) => ({ name, size: await fileStorage.getFileSize(getPath(name)) })),
      );
    },

    async put(name, bytes) {
      assertValidUpload(name, bytes);
      await startTransfer();
      if (store.scenario === 'storage-full') throw new BackupStoreError('storage-full');
      await fileStorage.writeFile(getPath(name), bytes);
    },

    async get(name) {
      assertValidFileName(name);
      await startTransfer();
      if ((await fileStorage.getFileSize(getPath(name))) === null)
        throw new BackupStoreError('not-found');
      return fileStorage.readFile(getPath(name));
    },

    async delete(name) {
      assertValidFileName(name);
      assertReachable();
      await fileStorage.deletePath(getPath(name));
    },
  };
  return store;
}
