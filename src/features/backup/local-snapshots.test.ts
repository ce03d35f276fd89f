import { deleteTransaction } from '@/features/transactions/delete-transaction';
import {
  addReceiptTransaction,
  createInstall,
  interceptCalls,
  readLocalData,
  runRestore,
} from '@test/backup';
import { setClock } from '@test/clock';

import { writeBackupFile } from './backup-file';
import { cleanUpBackupFiles } from './clean-up-backup-files';
import { createLocalSnapshot } from './create-local-snapshot';
import { listLocalSnapshots, openLocalSnapshot } from './local-snapshots';

let install;
let transactionId;

beforeEach(async () => {
  setClock('2027-03-01T12:00:00');
  install = await createInstall();
  transactionId = await addReceiptTransaction(install, 'a.jpg');
});

test('a local snapshot restores an image that was deleted afterwards', async () => {
  const expectedData = await readLocalData(install);
  const snapshotId = await createLocalSnapshot(install, 'currency-change');
  await deleteTransaction(install, transactionId);

  await runRestore(install, await openLocalSnapshot(install.fileStorage, snapshotId));

  expect(await readLocalData(install)).toEqual(expectedData);
});

test('local snapshots share one copy of an image', async () => {
  await createLocalSnapshot(install, 'currency-change');
  await createLocalSnapshot(install, 'restore');

  const names = await install.fileStorage.listDirectory('documents/snapshots');
  expect(names.filter((name) => name.endsWith('.jpg'))).toHaveLength(1);
});

test('a failed local snapshot leaves no files', async () => {
  const fileStorage = interceptCalls(install.fileStorage, (methodName, path) => {
    if (methodName === 'writeFile' && path.endsWith('manifest.json')) throw new Error('disk full');
  });

  await expect(createLocalSnapshot({ ...install, fileStorage }, 'restore')).rejects.toThrow(
    'disk full',
  );

  expect(await install.fileStorage.listDirectory('documents/snapshots')).toEqual([]);
});

test('a local snapshot is kept through its 30th day', async () => {
  await createLocalSnapshot(install, 'restore');

  setClock('2027-03-31T11:59:00');
  await cleanUpBackupFiles(install.fileStorage);

  expect(await listLocalSnapshots(install.fileStorage)).toHaveLength(1);
});

test('cleanup deletes a 30-day-old local snapshot with its images', async () => {
  await createLocalSnapshot(install, 'restore');

  setClock('2027-03-31T12:00:00');
  await cleanUpBackupFiles(install.fileStorage);

  expect(await install.fileStorage.listDirectory('documents/snapshots')).toEqual([]);
});

test('cleanup deletes the last shared backup file', async () => {
  const archivePath = await writeBackupFile(install);

  await cleanUpBackupFiles(install.fileStorage);

  expect(await install.fileStorage.getFileSize(archivePath)).toBeNull();
});
