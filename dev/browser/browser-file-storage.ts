import { type FileStorage, splitStoragePath, type StoragePath } from '@/services/file-storage';

const CACHE_NAME = 'tallyslip-files';

function getUrlPath(path: StoragePath): string {
  return `/${splitStoragePath(path).join('/')}`;
}

async function findBlob(path: StoragePath): Promise<Blob | undefined> {
  const response = await caches.match(getUrlPath(path), { cacheName: CACHE_NAME });
  return response?.blob();
}

async function readBlob(path: StoragePath): Promise<Blob> {
  const blob = await findBlob(path);
  if (!blob) throw new Error(`no file exists at path "${path}"`);
  return blob;
}

async function writeBlob(path: StoragePath, parts: (Blob | Uint8Array)[]): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getUrlPath(path), new Response(new Blob(parts as BlobPart[])));
}

/** Returns the paths of all files under directory, relative to it. */
async function listDescendants(directory: StoragePath): Promise<string[]> {
  const prefix = `${getUrlPath(directory)}/`;
  const requests = await (await caches.open(CACHE_NAME)).keys();
  return requests
    .map((request) => new URL(request.url).pathname)
    .filter((urlPath) => urlPath.startsWith(prefix))
    .map((urlPath) => urlPath.slice(prefix.length));
}

/** Keeps files in the browser's Cache Storage, which survives a reload. */
export const browserFileStorage: FileStorage = {
  getUri: async (path) => URL.createObjectURL((await findBlob(path)) ?? new Blob()),
  getFileSize: async (path) => (await findBlob(path))?.size ?? null,

  async listDirectory(path) {
    const relativePaths = await listDescendants(path);
    return [...new Set(relativePaths.map((relativePath) => relativePath.replace(/\/.*/, '')))];
  },

  readFile: async (path) => (await readBlob(path)).bytes(),
  readFileRange: async (path, offset, length) =>
    (await readBlob(path)).slice(offset, offset + length).bytes(),
  writeFile: (path, bytes) => writeBlob(path, [bytes]),
  appendFile: async (path, bytes) => writeBlob(path, [(await findBlob(path)) ?? new Blob(), bytes]),
  copyFile: async (sourcePath, destinationPath) =>
    writeBlob(destinationPath, [await readBlob(sourcePath)]),
  moveFromUri: async (sourceUri, destinationPath) =>
    writeBlob(destinationPath, [await (await fetch(sourceUri)).blob()]),

  async deletePath(path) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getUrlPath(path));
    for (const relativePath of await listDescendants(path)) {
      await cache.delete(`${getUrlPath(path)}/${relativePath}`);
    }
  },
};
