import { deleteTransaction } from '@/features/transactions/delete-transaction';
import { TimeoutError } from '@/lib/async/run-with-timeout';
import {
  addBackupSample,
  addBulkTransactions,
  addReceiptTransaction,
  createInstall,
  interceptCalls,
  listSources,
  readLocalData,
  readRestoredData,
} from '@test/backup';
import { setClock } from '@test/clock';
import { addTransaction, createTestContext } from '@test/database';

import { getBackupStatus } from './backup-status';
import { runBackgroundBackup, runBackup, runBackupIfDue } from './cloud-backup';

let install;

beforeEach(async () => {
  setClock('2027-03-18T08:12:00');
  install = await createInstall();
});

function recordUploads() {
  const uploadedKinds = [];
  install.backupStore = interceptCalls(install.backupStore, (methodName, name) => {
    if (methodName === 'put') uploadedKinds.push(/image|database|manifest/.exec(name)[0]);
  });
  return uploadedKinds;
}

async function readNewestBackup() {
  const [source] = await listSources(install.backupStore);
  return readRestoredData(source);
}

test('a fresh install in another directory restores equal tables and identical images', async () => {
  await addBackupSample(install);
  const expectedData = await readLocalData(install);

  await runBackup(install);

  expect(await readNewestBackup()).toEqual(expectedData);
  expect(Object.entries(expectedData.tables).filter(([, rows]) => rows.length === 0)).toEqual([]);
});

test('a large database is split into parts that restore whole', async () => {
  await addBulkTransactions(install.database, 15_000, '2027-03-18');

  await runBackup(install);

  const [source] = await listSources(install.backupStore);
  expect(source.manifest.databaseParts).toHaveLength(2);
  expect((await readRestoredData(source)).tables.transactions).toHaveLength(15_000);
});

test('images are uploaded first, then the database, then the manifest', async () => {
  await addReceiptTransaction(install, 'a.jpg');
  const uploadedKinds = recordUploads();

  await runBackup(install);

  expect(uploadedKinds).toEqual(['image', 'database', 'manifest']);
});

test('a later backup neither reads nor uploads a stored image', async () => {
  await addReceiptTransaction(install, 'a.jpg');
  await runBackup(install);
  const uploadedKinds = recordUploads();
  const readFile = jest.spyOn(install.fileStorage, 'readFile');

  await runBackup(install);

  expect(uploadedKinds).toEqual(['database', 'manifest']);
  expect(readFile).not.toHaveBeenCalled();
});

test('an image that is listed with the wrong size is uploaded again', async () => {
  await addReceiptTransaction(install, 'a.jpg', 'photo');
  await runBackup(install);
  const image = (await install.backupStore.list()).find(({ name }) => name.endsWith('.jpg'));
  await install.backupStore.put(image.name, new Uint8Array());

  await runBackup(install);

  expect((await readNewestBackup()).images).toEqual({ 'a.jpg': 'photo' });
});

test('a lost image does not block the backup', async () => {
  await addTransaction(install.database, { receiptImagePath: 'lost.jpg' });

  await runBackup(install);

  const [{ manifest }] = await listSources(install.backupStore);
  expect(manifest).toMatchObject({ transactionCount: 1, images: [] });
});

test('a transaction deleted during a backup is not stored without its image', async () => {
  await addReceiptTransaction(install, 'a.jpg');
  const deletedId = await addReceiptTransaction(install, 'b.jpg');
  const backupStore = interceptCalls(install.backupStore, async (methodName) => {
    if (methodName === 'put') await deleteTransaction(install, deletedId);
  });

  await runBackup({ ...install, backupStore });

  expect((await readNewestBackup()).images).toEqual({ 'a.jpg': 'a.jpg' });
});

test('a store call that takes 30 seconds fails the backup', async () => {
  install.backupStore.put = () => new Promise(() => {});

  const outcome = runBackup(install).catch((error) => error);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await outcome).toBeInstanceOf(TimeoutError);
});

test.each(['signed-out', 'offline', 'storage-full', 'refused'])(
  'a failure of type %s keeps the last backup time',
  async (failure) => {
    const context = await createTestContext();
    await runBackup(context);
    setClock('2027-03-19T09:00:00');
    context.backupStore.scenario = failure;

    await expect(runBackup(context)).rejects.toMatchObject({ failure });

    expect((await getBackupStatus(context)).lastBackupAt).toBe('2027-03-18T08:12:00.000Z');
  },
);

test('two automatic checks at once make one backup', async () => {
  await addTransaction(install.database);

  await Promise.all([runBackupIfDue(install), runBackupIfDue(install)]);

  expect(await listSources(install.backupStore)).toHaveLength(1);
});

test('an automatic check does not fail when the owner is signed out', async () => {
  await addTransaction(install.database);
  await install.backupStore.signOut();

  await expect(runBackupIfDue(install)).resolves.toBeUndefined();
});

test('the background task backs up through its own connection', async () => {
  const { database, ...services } = await createTestContext();
  await addTransaction(database);

  await runBackgroundBackup(services);

  expect(await getBackupStatus({ ...services, database })).toMatchObject({
    lastBackupAt: '2027-03-18T08:12:00.000Z',
    hasChanges: false,
  });
});
