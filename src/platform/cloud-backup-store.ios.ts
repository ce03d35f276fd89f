import {
  assertValidFileName,
  assertValidUpload,
  type BackupStore,
  BackupStoreError,
  type StoredFile,
} from '@/services/backup-store';
import type { FileStorage, StoragePath } from '@/services/file-storage';

import { convertStoreErrors } from './cloud-backup/convert-store-errors';
import {
  classifyICloudError,
  copyFromContainer,
  copyToContainer,
  deleteFromContainer,
  isICloudAvailable,
  listContainer,
} from './cloud-backup/icloud-container';

let transferCount = 0;

/** Keeps files in the app's iCloud container. Bytes pass through temporary files in fileStorage. */
export function createCloudBackupStore(fileStorage: FileStorage): BackupStore {
  // iCloud accepts every write and reports a full account later, on the files that it could not
  // upload. The latest list() records that, so that the next backup fails instead of seeming saved.
  let isOverQuota = false;

  async function listFiles(): Promise<StoredFile[]> {
    const listing = await listContainer();
    isOverQuota = listing.isOverQuota;
    return listing.files;
  }

  async function assertWithinQuota(): Promise<void> {
    // The owner may have freed storage since the latest listing.
    if (isOverQuota) await listFiles();
    if (isOverQuota) throw new BackupStoreError('storage-full');
  }

  async function runWithTemporaryFile<Result>(
    bytes: Uint8Array,
    transfer: (path: StoragePath, nativePath: string) => Promise<Result>,
  ): Promise<Result> {
    const path: StoragePath = `cache/icloud-transfers/${transferCount++}`;
    try {
      await fileStorage.writeFile(path, bytes);
      // The library takes a decoded path without the scheme.
      const uri = await fileStorage.getUri(path);
      return await transfer(path, decodeURIComponent(uri.replace('file://', '')));
    } finally {
      await fileStorage.deletePath(path);
    }
  }

  const store: BackupStore = {
    provider: 'icloud',
    isSignedIn: isICloudAvailable,
    // Only the system Settings app signs in to iCloud or out of it.
    signIn: isICloudAvailable,
    signOut: async () => {},
    list: listFiles,

    async put(name, bytes) {
      assertValidUpload(name, bytes);
      await assertWithinQuota();
      await runWithTemporaryFile(bytes, (_path, nativePath) => copyToContainer(name, nativePath));
    },

    async get(name) {
      assertValidFileName(name);
      return runWithTemporaryFile(new Uint8Array(), async (path, nativePath) => {
        // Leaves the parent directory, which the library requires, and no file, which it refuses.
        await fileStorage.deletePath(path);
        await copyFromContainer(name, nativePath);
        return fileStorage.readFile(path);
      });
    },

    async delete(name) {
      assertValidFileName(name);
      await deleteFromContainer(name);
    },
  };
  return convertStoreErrors(store, classifyICloudError);
}
