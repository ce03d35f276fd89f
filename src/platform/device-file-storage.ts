import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { type FileStorage, splitStoragePath, type StoragePath } from '@/services/file-storage';

function resolvePath(path: StoragePath): [Directory, ...string[]] {
  const [rootName, ...names] = splitStoragePath(path);
  return [rootName === 'cache' ? Paths.cache : Paths.document, ...names];
}

function getFile(path: StoragePath): File {
  return new File(...resolvePath(path));
}

function prepareDestination(path: StoragePath): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const deviceFileStorage: FileStorage = {
  getUri: async (path) => getFile(path).uri,

  async getFileSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  async listDirectory(path) {
    const directory = new Directory(...resolvePath(path));
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  readFile: async (path) => getFile(path).bytes(),

  async readFileRange(path, offset, length) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  writeFile: async (path, bytes) => prepareDestination(path).write(bytes),

  appendFile: async (path, bytes) => prepareDestination(path).write(bytes, { append: true }),

  copyFile: async (sourcePath, destinationPath) =>
    getFile(sourcePath).copy(prepareDestination(destinationPath), { overwrite: true }),

  moveFromUri: async (sourceUri, destinationPath) =>
    new File(sourceUri).move(prepareDestination(destinationPath), { overwrite: true }),

  async deletePath(path) {
    const file = getFile(path);
    const directory = new Directory(...resolvePath(path));
    if (file.exists) file.delete();
    else if (directory.exists) directory.delete();
  },
};
