import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { type FileStorage, splitStoragePath, type StoragePath } from '@/services/file-storage';

/** Real files under rootDirectory. The calls are synchronous, so they settle under fake timers. */
export function createNodeFileStorage(rootDirectory: string): FileStorage {
  const resolvePath = (path: StoragePath): string => join(rootDirectory, ...splitStoragePath(path));

  function prepareDestination(path: StoragePath): string {
    fs.mkdirSync(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    getUri: async (path) => pathToFileURL(resolvePath(path)).href,
    getFileSize: async (path) =>
      fs.statSync(resolvePath(path), { throwIfNoEntry: false })?.size ?? null,
    listDirectory: async (path) =>
      fs.existsSync(resolvePath(path)) ? fs.readdirSync(resolvePath(path)) : [],
    readFile: async (path) => new Uint8Array(fs.readFileSync(resolvePath(path))),

    async readFileRange(path, offset, length) {
      const descriptor = fs.openSync(resolvePath(path), 'r');
      try {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
      } finally {
        fs.closeSync(descriptor);
      }
    },

    writeFile: async (path, bytes) => fs.writeFileSync(prepareDestination(path), bytes),
    appendFile: async (path, bytes) => fs.appendFileSync(prepareDestination(path), bytes),
    copyFile: async (sourcePath, destinationPath) =>
      fs.copyFileSync(resolvePath(sourcePath), prepareDestination(destinationPath)),
    moveFromUri: async (sourceUri, destinationPath) =>
      fs.renameSync(fileURLToPath(sourceUri), prepareDestination(destinationPath)),
    deletePath: async (path) => fs.rmSync(resolvePath(path), { recursive: true, force: true }),
  };
}
