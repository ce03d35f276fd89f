import { createInstall, interceptCalls } from '@test/backup';
import { setClock } from '@test/clock';
import { addTransaction, createTestDatabase } from '@test/database';

import { getBackupStatus, postponeReminder, recordFirstChange } from './backup-status';
import { runBackup } from './cloud-backup';
import { signOutOfCloud } from './cloud-installs';

let install;

beforeEach(async () => {
  setClock('2027-03-01T23:00:00');
  install = await createInstall();
  await addTransaction(install.database);
});

function getStatusOn(date: string) {
  setClock(`${date}T00:30:00`);
  return getBackupStatus(install);
}

test('a backup is due once there is a transaction', async () => {
  expect((await getBackupStatus(install)).isDue).toBe(true);
});

test('no backup is due without transactions', async () => {
  expect((await getBackupStatus(await createInstall())).isDue).toBe(false);
});

test('no backup is due while nothing has changed', async () => {
  await runBackup(install);

  expect((await getStatusOn('2027-04-01')).isDue).toBe(false);
});

test('a change after a backup is due on the next day', async () => {
  await runBackup(install);
  await addTransaction(install.database);

  expect((await getBackupStatus(install)).isDue).toBe(false);
  expect((await getStatusOn('2027-03-02')).isDue).toBe(true);
});

test('a write during a backup is a change', async () => {
  const backupStore = interceptCalls(install.backupStore, async (methodName) => {
    if (methodName === 'put') await addTransaction(install.database);
  });

  await runBackup({ ...install, backupStore });

  expect((await getStatusOn('2027-03-02')).isDue).toBe(true);
});

test('a backup dated in the future does not suspend backups', async () => {
  await runBackup(install);
  await addTransaction(install.database);

  expect((await getStatusOn('2026-03-01')).isDue).toBe(true);
});

test('an unreadable marker makes a backup due', async () => {
  await runBackup(install);
  install.secureStorage.getItem = () => Promise.reject(new Error('could not decrypt'));

  expect((await getBackupStatus(install)).isDue).toBe(true);
});

test("another database's marker from today makes a backup due", async () => {
  await runBackup({ ...install, database: await createTestDatabase() });

  expect((await getBackupStatus(install)).isDue).toBe(true);
});

test('signing out makes a backup due for the next account', async () => {
  await runBackup(install);

  await signOutOfCloud(install);

  expect(await getBackupStatus(install)).toMatchObject({ isDue: true, lastBackupAt: null });
});

test('changes are overdue after 7 days', async () => {
  await recordFirstChange(install.secureStorage);

  expect((await getStatusOn('2027-03-07')).isOverdue).toBe(false);
  expect((await getStatusOn('2027-03-08')).isOverdue).toBe(true);
});

test('a backup restarts the 7 days', async () => {
  await recordFirstChange(install.secureStorage);
  await runBackup(install);
  await addTransaction(install.database);

  expect((await getStatusOn('2027-03-08')).isOverdue).toBe(false);
});

test('a postponed reminder returns after 30 days', async () => {
  await postponeReminder(install);

  expect((await getStatusOn('2027-03-30')).isReminderPostponed).toBe(true);
  expect((await getStatusOn('2027-03-31')).isReminderPostponed).toBe(false);
});

test('a later backup does not extend the deadline of a pending upload', async () => {
  const { list } = install.backupStore;
  install.backupStore.list = async () =>
    (await list()).map((file) => ({ ...file, isUploadPending: true }));
  await runBackup(install);
  setClock('2027-03-07T09:00:00');
  await runBackup(install);

  expect((await getStatusOn('2027-03-08')).isPastUploadDeadline).toBe(true);
});
