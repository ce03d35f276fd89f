import * as v from 'valibot';

import {
  type BackupStore,
  BackupStoreError,
  type BackupStoreFailure,
} from '@/services/backup-store';

const nativeErrorSchema = v.object({ code: v.string(), message: v.string() });

export type NativeError = v.InferOutput<typeof nativeErrorSchema>;

/**
 * Returns a store whose methods reject only with BackupStoreError. An error that classifyError does
 * not recognize becomes "refused".
 */
export function convertStoreErrors(
  store: BackupStore,
  classifyError: (error: NativeError) => BackupStoreFailure | undefined,
): BackupStore {
  function throwStoreError(cause: unknown): never {
    if (cause instanceof BackupStoreError) throw cause;
    const failure = v.is(nativeErrorSchema, cause) ? classifyError(cause) : null;
    throw new BackupStoreError(failure ?? 'refused', { cause });
  }

  return {
    provider: store.provider,
    isSignedIn: () => store.isSignedIn().catch(throwStoreError),
    signIn: () => store.signIn().catch(throwStoreError),
    signOut: () => store.signOut().catch(throwStoreError),
    list: () => store.list().catch(throwStoreError),
    put: (name, bytes) => store.put(name, bytes).catch(throwStoreError),
    get: (name) => store.get(name).catch(throwStoreError),
    delete: (name) => store.delete(name).catch(throwStoreError),
  };
}
