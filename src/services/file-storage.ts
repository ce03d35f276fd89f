/**
 * A path in the app's private storage. The system can clear cache/ at any time. Absolute paths are
 * never stored, because the iOS container moves between app versions.
 */
export type StoragePath = `documents/${string}` | `cache/${string}`;

/** Every method that creates a file also creates its parent directories and replaces an old file. */
export interface FileStorage {
  /** Returns a URI that image views and native modules can read. */
  getUri(path: StoragePath): Promise<string>;
  /** Returns the size in bytes, or null when the file does not exist. */
  getFileSize(path: StoragePath): Promise<number | null>;
  /** Returns the names of the files and subdirectories; none when the directory does not exist. */
  listDirectory(path: StoragePath): Promise<string[]>;
  readFile(path: StoragePath): Promise<Uint8Array>;
  /** Returns fewer than length bytes at the end of the file. */
  readFileRange(path: StoragePath, offset: number, length: number): Promise<Uint8Array>;
  writeFile(path: StoragePath, bytes: Uint8Array): Promise<void>;
  /** Creates the file when it does not exist. */
  appendFile(path: StoragePath, bytes: Uint8Array): Promise<void>;
  copyFile(sourcePath: StoragePath, destinationPath: StoragePath): Promise<void>;
  /** Takes over a temporary file that a picker or another native module created at sourceUri. */
  moveFromUri(sourceUri: string, destinationPath: StoragePath): Promise<void>;
  /** Deletes a file, or a directory with its contents. Does nothing when path does not exist. */
  deletePath(path: StoragePath): Promise<void>;
}

/** Splits path into its root and names, rejecting any segment that could leave the root. */
export function splitStoragePath(path: StoragePath): string[] {
  const segments = path.split('/');
  if (!segments.every((segment) => /^\w[\w.-]*$/.test(segment))) {
    throw new RangeError(`path segments must match \\w[\\w.-]*, received "${path}"`);
  }
  return segments;
}
