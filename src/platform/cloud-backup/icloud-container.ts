import {
  CloudStorage,
  CloudStorageErrorCode,
  CloudStorageProvider,
  CloudStorageScope,
} from 'react-native-cloud-storage';

import {
  BackupStoreError,
  type BackupStoreFailure,
  type StoredFile,
} from '@/services/backup-store';

import type { NativeError } from './convert-store-errors';
import { iCloudMetadata } from '../../../modules/icloud-metadata';

const POLL_INTERVAL_MS = 250;
// Longer than the caller's timeout, which reports the failure. This one only ends the polling.
const DOWNLOAD_TIMEOUT_MS = 35_000;
// iCloud keeps reporting an earlier attempt's error for a moment after a new download starts.
const STALE_ERROR_DURATION_MS = 3000;
// NSUbiquitousFileNotUploadedDueToQuotaError
const QUOTA_ERROR_CODE = 4354;
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;

const FAILURES_BY_ERROR_CODE: Record<string, BackupStoreFailure> = {
  ERR_CONTAINER_UNAVAILABLE: 'signed-out',
  // The library's code for a container that is unavailable.
  [CloudStorageErrorCode.DIRECTORY_NOT_FOUND]: 'signed-out',
  [CloudStorageErrorCode.FILE_NOT_FOUND]: 'not-found',
};

// The AppData scope is the container's root, which the Files app does not show.
const container = new CloudStorage(CloudStorageProvider.ICloud, {
  scope: CloudStorageScope.AppData,
});

export function classifyICloudError({ code }: NativeError): BackupStoreFailure | undefined {
  return FAILURES_BY_ERROR_CODE[code];
}

export function isICloudAvailable(): Promise<boolean> {
  return container.isCloudAvailable();
}

/** A file that has not been downloaded can be on the device as a stub with this name. */
function getPlaceholderName(name: string): string {
  return `.${name}.icloud`;
}

function isSystemEntry(name: string): boolean {
  return name === 'Documents' || name.startsWith('.');
}

/** Merges iCloud's index, which lags behind local writes, with the directory on the device. */
export async function listContainer(): Promise<{ files: StoredFile[]; isOverQuota: boolean }> {
  const indexedFiles = await iCloudMetadata.queryFiles('*');
  const filesByName = new Map<string, StoredFile>();

  for (const { name, size = null, isUploaded } of indexedFiles) {
    if (!isSystemEntry(name)) filesByName.set(name, { name, size, isUploadPending: !isUploaded });
  }
  for (const entryName of await container.readdir('/')) {
    const name = entryName.replace(PLACEHOLDER_PATTERN, '$1');
    if (filesByName.has(name) || isSystemEntry(name)) continue;
    const isPlaceholder = name !== entryName;
    const size = isPlaceholder ? null : (await container.stat(name)).size;
    filesByName.set(name, { name, size, isUploadPending: !isPlaceholder });
  }

  return {
    files: [...filesByName.values()],
    isOverQuota: indexedFiles.some((file) => file.uploadErrorCode === QUOTA_ERROR_CODE),
  };
}

async function getDownloadStatus(name: string): Promise<'not-needed' | 'needed' | 'failed'> {
  const [file] = await iCloudMetadata.queryFiles(name);
  if (file && !file.isDownloaded) return file.downloadErrorCode === undefined ? 'needed' : 'failed';
  return (await container.exists(getPlaceholderName(name))) ? 'needed' : 'not-needed';
}

/** Resolves at once when the file is on the device already, or does not exist. */
async function downloadToDevice(name: string): Promise<void> {
  if ((await getDownloadStatus(name)) === 'not-needed') return;
  await iCloudMetadata.startDownload(name);

  for (let elapsedMs = 0; elapsedMs < DOWNLOAD_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    const status = await getDownloadStatus(name);
    if (status === 'not-needed') return;
    if (status === 'failed' && elapsedMs >= STALE_ERROR_DURATION_MS) break;
  }
  throw new BackupStoreError('offline');
}

/** Resolves to whether the entry existed. Deleting a placeholder deletes its file from iCloud. */
async function deleteLocalEntry(entryName: string): Promise<boolean> {
  const isPresent = await container.exists(entryName);
  if (isPresent) await container.unlink(entryName);
  return isPresent;
}

/** Resolves once the file is in the container on the device, even offline. iOS uploads it later. */
export async function copyToContainer(name: string, sourcePath: string): Promise<void> {
  // A file written beside its own placeholder would become a version conflict.
  await deleteLocalEntry(getPlaceholderName(name));
  await container.uploadFile(name, sourcePath, { mimeType: 'application/octet-stream' });
}

/** destinationPath must not exist, and its parent directory must. */
export async function copyFromContainer(name: string, destinationPath: string): Promise<void> {
  await downloadToDevice(name);
  await container.downloadFile(name, destinationPath, CloudStorageScope.AppData);
}

export async function deleteFromContainer(name: string): Promise<void> {
  if (await deleteLocalEntry(name)) return;
  if (await deleteLocalEntry(getPlaceholderName(name))) return;
  // A file that is only in iCloud's index has no local entry to delete until it is downloaded.
  await downloadToDevice(name);
  await deleteLocalEntry(name);
}
