// Replaces the Swift side of react-native-cloud-storage and of modules/icloud-metadata. Import it
// before the code under test.
import fs from 'node:fs';
import { dirname } from 'node:path';

import { NativeModules } from 'react-native';

import { createNativeError } from './native-error';

interface MockFile {
  bytes: Uint8Array;
  /** What the container directory on the device holds for this file. */
  localEntry: 'content' | 'placeholder' | 'none';
  /** Whether NSMetadataQuery reports the file. */
  isIndexed: boolean;
  isUploaded: boolean;
  downloadErrorCode?: number;
  uploadErrorCode?: number;
}

const DOWNLOAD_DURATION_MS = 1000;
// NSUbiquitousFileUbiquityServerNotAvailable
export const SERVER_UNAVAILABLE_CODE = 4355;

export const iCloud = { isSignedIn: true, isOnline: true, files: new Map<string, MockFile>() };

beforeEach(() => {
  Object.assign(iCloud, { isSignedIn: true, isOnline: true, files: new Map() });
});

function getContainerFiles(unavailableErrorCode = 'ERR_DIRECTORY_NOT_FOUND') {
  if (!iCloud.isSignedIn) throw createNativeError(unavailableErrorCode);
  return iCloud.files;
}

/** Maps each directory entry on the device to the name of its file. */
function getLocalEntries() {
  const entries = new Map<string, string>();
  for (const [name, { localEntry }] of getContainerFiles()) {
    if (localEntry === 'content') entries.set(name, name);
    if (localEntry === 'placeholder') entries.set(`.${name}.icloud`, name);
  }
  return entries;
}

function readLocalContent(name) {
  const file = getContainerFiles().get(name);
  if (file?.localEntry !== 'content') throw createNativeError('ERR_FILE_NOT_FOUND');
  return file.bytes;
}

NativeModules.CloudStorageCloudKit = {
  isCloudAvailable: async () => iCloud.isSignedIn,
  listFiles: async () => ['.Trash', 'Documents', ...getLocalEntries().keys()],
  fileExists: async (entryName) => getLocalEntries().has(entryName),
  statFile: async (name) => ({ size: readLocalContent(name).length }),

  async deleteFile(entryName) {
    const isDeleted = iCloud.files.delete(getLocalEntries().get(entryName));
    if (!isDeleted) throw createNativeError('ERR_DELETE_ERROR');
  },

  async uploadFile(name, sourcePath, _mimeType, scope) {
    if (scope !== 'app_data') throw createNativeError('ERR_INVALID_SCOPE');
    const bytes = fs.readFileSync(sourcePath);
    getContainerFiles().set(name, {
      bytes,
      localEntry: 'content',
      isIndexed: false,
      isUploaded: false,
    });
  },

  async downloadFile(name, destinationPath) {
    const bytes = readLocalContent(name);
    if (!fs.existsSync(dirname(destinationPath)))
      throw createNativeError('ERR_DIRECTORY_NOT_FOUND');
    if (fs.existsSync(destinationPath)) throw createNativeError('ERR_FILE_EXISTS');
    fs.writeFileSync(destinationPath, bytes);
  },
};

globalThis.expo.modules.ICloudMetadata = {
  queryFiles: async (namePattern) =>
    [...getContainerFiles('ERR_CONTAINER_UNAVAILABLE')]
      .filter(([name, file]) => file.isIndexed && [name, '*'].includes(namePattern))
      .map(([name, file]) => ({
        name,
        size: file.bytes.length,
        isDownloaded: file.localEntry === 'content',
        isUploaded: file.isUploaded,
        downloadErrorCode: file.downloadErrorCode,
        uploadErrorCode: file.uploadErrorCode,
      })),

  async startDownload(name) {
    const file = getContainerFiles('ERR_CONTAINER_UNAVAILABLE').get(name);
    if (!file) throw createNativeError('ERR_UNEXPECTED');
    if (iCloud.isOnline) setTimeout(() => (file.localEntry = 'content'), DOWNLOAD_DURATION_MS);
  },
};
