import {
  assertValidFileName,
  assertValidUpload,
  type BackupStore,
  BackupStoreError,
} from '@/services/backup-store';

import { convertStoreErrors } from './cloud-backup/convert-store-errors';
import { classifySignInError, createGoogleAccount } from './cloud-backup/google-account';
import {
  createDriveFile,
  deleteDriveFiles,
  downloadDriveFile,
  listDriveFiles,
} from './cloud-backup/google-drive-api';

/**
 * Keeps files in the app-data folder of the owner's Google Drive. Concurrent uploads can create
 * several files with one name; the newest one is the stored file.
 */
export function createCloudBackupStore(): BackupStore {
  const account = createGoogleAccount();

  const store: BackupStore = {
    provider: 'google-drive',
    isSignedIn: account.isSignedIn,
    signIn: account.signIn,
    signOut: account.signOut,

    async list() {
      const files = await listDriveFiles(account);
      const newestSizesByName = new Map(files.map(({ name, size }) => [name, size]));
      return [...newestSizesByName].map(([name, size]) => ({ name, size }));
    },

    async put(name, bytes) {
      assertValidUpload(name, bytes);
      const replacedFiles = await listDriveFiles(account, name);
      await createDriveFile(account, name, bytes);
      await deleteDriveFiles(account, replacedFiles);
    },

    async get(name) {
      assertValidFileName(name);
      const newestFile = (await listDriveFiles(account, name)).at(-1);
      if (!newestFile) throw new BackupStoreError('not-found');
      return downloadDriveFile(account, newestFile.id);
    },

    async delete(name) {
      assertValidFileName(name);
      await deleteDriveFiles(account, await listDriveFiles(account, name));
    },
  };
  return convertStoreErrors(store, classifySignInError);
}
