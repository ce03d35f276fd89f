import { listReceiptImageNames } from '@/database/backup-queries';
import { initializeDatabase } from '@/database/initialize-database';
import { openStoredSnapshot, readCatalog } from '@/features/backup/snapshots/snapshot-catalog';
import { getReceiptPath } from '@/features/receipts/receipt-paths';
import { restoreSnapshot } from '@/features/restore/restore-snapshot';

import { addTransaction, createTestDatabase, createTestServices, readAllTables } from './database';

export { addBackupSample } from '../dev/sample-data/backup-sample';
export { addBulkTransactions } from '../dev/sample-data/bulk-transactions';

/** Returns an onboarded install with an in-memory database. Installs can share a backupStore. */
export async function createInstall(backupStore = createTestServices().backupStore) {
  return {
    ...createTestServices(),
    // Each install has its own store object, and so its own queue of cloud operations.
    backupStore: Object.create(backupStore),
    database: await createTestDatabase(),
  };
}

/** Returns an install before onboarding. */
export async function createFreshInstall() {
  const services = createTestServices();
  return { ...services, database: await initializeDatabase(await services.openMemoryDatabase()) };
}

/** Adds a transaction whose receipt image holds the text content. Returns its id. */
export async function addReceiptTransaction(context, imageName: string, content = imageName) {
  await context.fileStorage.writeFile(getReceiptPath(imageName), Buffer.from(content));
  return addTransaction(context.database, { receiptImagePath: imageName });
}

/** Returns every table, and the content of every image that a transaction refers to. */
export async function readLocalData({ database, fileStorage }) {
  const images = {};
  for (const name of await listReceiptImageNames(database))
    images[name] = Buffer.from(await fileStorage.readFile(getReceiptPath(name))).toString('latin1');
  return { tables: await readAllTables(database), images };
}

/** Returns a SnapshotSource for each snapshot in store, newest first. */
export async function listSources(store) {
  const { snapshots } = await readCatalog(store);
  return snapshots.map((snapshot) => openStoredSnapshot(store, snapshot));
}

/** Restores source, and cancels if an image is missing. */
export function runRestore(context, source, callbacks = {}) {
  return restoreSnapshot(context, source, {
    confirmReplacement: async (missingImageCount) => missingImageCount === 0,
    ...callbacks,
  });
}

/** Returns the local data of a fresh install after it has restored source. */
export async function readRestoredData(source) {
  const install = await createFreshInstall();
  await runRestore(install, source);
  return readLocalData(install);
}

/** Returns a copy of service that awaits interceptor(methodName, ...args) before each call. */
export function interceptCalls(service, interceptor) {
  return new Proxy(service, {
    get: (target, name) =>
      typeof target[name] === 'function'
        ? async (...args) => {
            await interceptor(name, ...args);
            return target[name](...args);
          }
        : target[name],
  });
}
