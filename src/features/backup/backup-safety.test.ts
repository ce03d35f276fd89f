import fc from 'fast-check';

import { deleteTransaction } from '@/features/transactions/delete-transaction';
import { BackupStoreError } from '@/services/backup-store';
import {
  addBulkTransactions,
  addReceiptTransaction,
  createInstall,
  interceptCalls,
  listSources,
  readLocalData,
  readRestoredData,
  runRestore,
} from '@test/backup';
import { setClock } from '@test/clock';
import { addTransaction, createTestServices } from '@test/database';

import { getBackupStatus } from './backup-status';
import { runBackup, runBackupIfDue } from './cloud-backup';
import { deleteInstallBackups, listCloudInstalls } from './cloud-installs';
import { getInstallId } from './install-id';

beforeEach(() => setClock('2027-03-18T08:00:00'));

async function runBackups(install, backupCount: number) {
  for (let index = 0; index < backupCount; index++) {
    jest.setSystemTime(Date.now() + 60_000);
    await runBackup(install);
  }
}

/** Makes a snapshot whose only transaction has an image that no other snapshot names. */
async function backUpSingleImage(install, imageName: string) {
  const id = await addReceiptTransaction(install, imageName);
  await runBackups(install, 1);
  await deleteTransaction(install, id);
}

/** Restores every snapshot in store, newest first, and returns the content of their images. */
async function restoreAllImages(store) {
  const imageContents = [];
  for (const source of await listSources(store)) {
    const { tables, images } = await readRestoredData(source);
    expect(tables.transactions).toHaveLength(source.manifest.transactionCount);
    imageContents.push(...Object.values(images));
  }
  return imageContents;
}

async function listNames(store, suffix = '') {
  return (await store.list()).map(({ name }) => name).filter((name) => name.endsWith(suffix));
}

test('pruning deletes an expired snapshot with its database and its unshared image', async () => {
  const install = await createInstall();

  for (const name of ['1.jpg', '2.jpg', '3.jpg', '4.jpg']) await backUpSingleImage(install, name);

  expect(await restoreAllImages(install.backupStore)).toEqual(['4.jpg', '3.jpg', '2.jpg']);
  expect(await listNames(install.backupStore)).toHaveLength(9);
});

test.each([
  ['cannot be downloaded', () => Promise.reject(new BackupStoreError('refused'))],
  ['arrives truncated', async () => Buffer.from('{"format":')],
])('a snapshot whose manifest %s keeps its files', async (_description, getManifest) => {
  const store = createTestServices().backupStore;
  const install = await createInstall(store);
  await backUpSingleImage(install, 'old.jpg');
  const [manifestName] = await listNames(store, 'manifest.json');
  install.backupStore.get = (name) => (name === manifestName ? getManifest() : store.get(name));

  await runBackups(install, 4);

  expect(await restoreAllImages(store)).toEqual(['old.jpg']);
});

test('nothing is pruned while uploads are pending', async () => {
  const store = createTestServices().backupStore;
  const install = await createInstall(store);
  install.backupStore.list = async () =>
    (await store.list()).map((file) => ({ ...file, isUploadPending: true }));

  await runBackups(install, 5);

  expect(await listSources(store)).toHaveLength(5);
});

test("a new install's automatic backup leaves an earlier install's 500 entries restorable", async () => {
  const oldInstall = await createInstall();
  await addBulkTransactions(oldInstall.database, 499, '2027-03-18');
  await addReceiptTransaction(oldInstall, 'old.jpg');
  const expectedData = await readLocalData(oldInstall);
  await runBackup(oldInstall);
  const newInstall = await createInstall(oldInstall.backupStore);
  await addTransaction(newInstall.database);

  setClock('2027-03-19T08:00:00');
  await runBackupIfDue(newInstall);

  const sources = await listSources(newInstall.backupStore);
  expect(sources.map(({ manifest }) => manifest.transactionCount)).toEqual([1, 500]);
  expect(await readRestoredData(sources[1])).toEqual(expectedData);
});

test.each([
  ['a reinstall on iOS', 'secureStorage'],
  ['a phone-to-phone transfer', 'fileStorage'],
])("%s, which keeps %s, does not prune the earlier install's backups", async (_name, service) => {
  const oldInstall = await createInstall();
  await backUpSingleImage(oldInstall, 'old.jpg');
  const newInstall = await createInstall(oldInstall.backupStore);

  await runBackups({ ...newInstall, [service]: oldInstall[service] }, 4);

  expect(await restoreAllImages(oldInstall.backupStore)).toEqual(['old.jpg']);
});

test("two installs in any interleaving never damage each other's snapshots", () =>
  fc.assert(
    fc.asyncProperty(fc.scheduler(), async (scheduler) => {
      const store = createTestServices().backupStore;
      const scheduledStore = interceptCalls(store, () => scheduler.schedule(Promise.resolve()));
      // Each install prunes an image that the other still needs under the same name and content.
      async function runInstall(imageNames: string[]) {
        const install = await createInstall(scheduledStore);
        for (const name of imageNames) await backUpSingleImage(install, name);
      }

      await scheduler.waitFor(
        Promise.all([runInstall(['1', '2', '3', '4']), runInstall(['4', '3', '2', '1'])]),
      );

      expect((await restoreAllImages(store)).sort()).toEqual(['1', '2', '2', '3', '3', '4']);
    }),
    { numRuns: 8 },
  ));

describe('a failure at each store call of a backup', () => {
  const STORE_CALLS = [
    ...['isSignedIn', 'list', 'get', 'get', 'get'],
    ...['put', 'put', 'put', 'delete', 'delete', 'delete'],
  ];
  const failedCalls = STORE_CALLS.map((methodName, index) => [index, methodName]);
  const failedWrites = failedCalls.slice(STORE_CALLS.indexOf('put'));

  /** Runs an install's fourth backup, which also prunes the first. */
  async function runFailingBackup(failedIndex: number) {
    const install = await createInstall();
    for (const name of ['1.jpg', '2.jpg', '3.jpg']) await backUpSingleImage(install, name);
    await addReceiptTransaction(install, '4.jpg');
    const calls = [];
    const backupStore = interceptCalls(install.backupStore, async (methodName, name) => {
      if (calls.push(methodName) - 1 !== failedIndex) return;
      // A failed upload can leave an empty file.
      if (methodName === 'put') await install.backupStore.put(name, new Uint8Array());
      throw new BackupStoreError('offline');
    });
    const [{ status }] = await Promise.allSettled([runBackups({ ...install, backupStore }, 1)]);
    return { install, calls, isSaved: status === 'fulfilled' };
  }

  test('STORE_CALLS lists every call', async () => {
    expect((await runFailingBackup(-1)).calls).toEqual(STORE_CALLS);
  });

  test.each(failedCalls)('call %i (%s) damages no snapshot and no local data', async (index) => {
    const { install, isSaved } = await runFailingBackup(index);

    expect(await restoreAllImages(install.backupStore)).toEqual(
      expect.arrayContaining(['2.jpg', '3.jpg', isSaved ? '4.jpg' : '1.jpg']),
    );
    expect((await readLocalData(install)).images).toEqual({ '4.jpg': '4.jpg' });
  });

  test.each(failedWrites)('later backups delete the remnants of call %i (%s)', async (index) => {
    const { install } = await runFailingBackup(index);

    await runBackups(install, 3);

    expect(await restoreAllImages(install.backupStore)).toEqual(['4.jpg', '4.jpg', '4.jpg']);
    expect(await listNames(install.backupStore)).toHaveLength(7);
  });
});

test("deleting another install's backups keeps this install's", async () => {
  const otherInstall = await createInstall();
  const install = await createInstall(otherInstall.backupStore);
  await backUpSingleImage(otherInstall, 'other.jpg');
  await backUpSingleImage(install, 'own.jpg');

  await deleteInstallBackups(install, await getInstallId(otherInstall));

  expect((await listCloudInstalls(install)).installs).toMatchObject([{ isCurrent: true }]);
  expect(await restoreAllImages(install.backupStore)).toEqual(['own.jpg']);
});

test("deleting this install's backups makes a backup due", async () => {
  const install = await createInstall();
  await addTransaction(install.database);
  await runBackup(install);

  await deleteInstallBackups(install, await getInstallId(install));

  expect(await getBackupStatus(install)).toMatchObject({ lastBackupAt: null, isDue: true });
});

test('deleting the backups from before a reinstall makes a backup due', async () => {
  const earlierInstall = await createInstall();
  await addTransaction(earlierInstall.database);
  await runBackup(earlierInstall);
  const earlierId = await getInstallId(earlierInstall);
  // On iOS, secure storage survives an uninstall.
  const { backupStore, secureStorage } = earlierInstall;
  const install = { ...(await createInstall(backupStore)), secureStorage };
  await runRestore(install, (await listSources(backupStore))[0]);

  await deleteInstallBackups(install, earlierId);

  expect(await getBackupStatus(install)).toMatchObject({ lastBackupAt: null, isDue: true });
});
