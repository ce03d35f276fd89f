export interface StoredFile {
  name: string;
  /** In bytes. null when the provider cannot report it before a download. */
  size: number | null;
  /** true while the file is on this device only: iCloud uploads it after put has resolved. */
  isUploadPending?: boolean;
}

/** A flat directory in the owner's own cloud account. Methods reject with BackupStoreError. */
export interface BackupStore {
  provider: 'icloud' | 'google-drive';
  isSignedIn(): Promise<boolean>;
  /** Resolves to whether the owner is signed in afterwards. iCloud has no prompt of its own. */
  signIn(): Promise<boolean>;
  signOut(): Promise<void>;
  /** A failed put can leave a listed file of the wrong size. */
  list(): Promise<StoredFile[]>;
  /** Replaces any file with this name. bytes must not exceed MAX_STORED_FILE_SIZE. */
  put(name: string, bytes: Uint8Array): Promise<void>;
  get(name: string): Promise<Uint8Array>;
  /** Does nothing when no file has this name. */
  delete(name: string): Promise<void>;
}

/** In bytes. Google Drive documents its multipart upload for at most 5 MB. */
export const MAX_STORED_FILE_SIZE = 4_000_000;

export type BackupStoreFailure =
  'signed-out' | 'offline' | 'storage-full' | 'not-found' | 'refused';

export class BackupStoreError extends Error {
  readonly failure: BackupStoreFailure;

  constructor(failure: BackupStoreFailure, options?: ErrorOptions) {
    super(`backup store call failed with failure="${failure}"`, options);
    this.name = 'BackupStoreError';
    this.failure = failure;
  }
}

/** Rejects a name that could leave the directory or change the meaning of a provider's query. */
export function assertValidFileName(name: string): void {
  if (/^\w[\w.-]*$/.test(name)) return;
  const cause = new RangeError(`name must be one path segment, received "${name}"`);
  throw new BackupStoreError('refused', { cause });
}

export function assertValidUpload(name: string, bytes: Uint8Array): void {
  assertValidFileName(name);
  if (bytes.length <= MAX_STORED_FILE_SIZE) return;
  const cause = new RangeError(
    `bytes.length must not exceed ${MAX_STORED_FILE_SIZE}, received ${bytes.length}`,
  );
  throw new BackupStoreError('refused', { cause });
}
