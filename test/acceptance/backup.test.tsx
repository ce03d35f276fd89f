import { screen } from '@testing-library/react-native';

import { runBackup } from '@/features/backup/cloud-backup';
import { addReceiptTransaction, createInstall } from '@test/backup';
import { setClock } from '@test/clock';
import {
  addTransaction,
  createFakeNotifications,
  createTestServices,
  listStoredTransactions,
} from '@test/database';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

async function createCloudWithBackup() {
  setClock('2027-03-15T08:12:00');
  const install = await createInstall();
  await addTransaction(install.database, { note: 'From the old phone' });
  await addReceiptTransaction(install, 'a.jpg');
  await runBackup(install);
  return install.backupStore;
}

async function restoreCloudBackup() {
  await pressButton('15 Mar at 08:12, 2 entries, 1 receipt');
  await pressButton('Restore 2 entries');
}

test('acceptance: a backup restored on first run opens the Dashboard', async () => {
  await renderApp({ settings: null, services: { backupStore: await createCloudWithBackup() } });

  await pressButton('Restore from a backup');
  await restoreCloudBackup();

  expect(await screen.findByText('From the old phone')).toBeVisible();
});

test('acceptance: a restore on first run asks for the notification permission', async () => {
  const notifications = createFakeNotifications('undetermined');
  const backupStore = await createCloudWithBackup();
  await renderApp({ settings: null, services: { backupStore, notifications } });

  await pressButton('Restore from a backup');
  await restoreCloudBackup();
  await screen.findByText('From the old phone');

  expect(notifications.permission).toBe('granted');
});

test('acceptance: a restore from Settings can be undone', async () => {
  const { database } = await renderApp({
    url: '/settings',
    services: { backupStore: await createCloudWithBackup() },
    seed: (database) => addTransaction(database, { note: 'Local' }),
  });

  await pressButton('Restore');
  await restoreCloudBackup();
  expect(await listStoredTransactions(database)).toHaveLength(2);
  await pressButton('Undo');

  expect(await listStoredTransactions(database)).toMatchObject([{ note: 'Local' }]);
});

test('acceptance: a backup can be restored when the database does not open', async () => {
  const services = { ...createTestServices(), backupStore: await createCloudWithBackup() };
  await services.fileStorage.writeFile('documents/SQLite/tallyslip.db', Buffer.alloc(4096, 'x'));
  await renderApp({ services });

  await pressButton('Restore from a backup');
  await restoreCloudBackup();

  expect(await screen.findByText('From the old phone')).toBeVisible();
});
