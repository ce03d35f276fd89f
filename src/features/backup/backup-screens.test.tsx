import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { addReceiptTransaction, createInstall, listSources } from '@test/backup';
import { setClock } from '@test/clock';
import { addTransaction, createTestServices, listStoredTransactions } from '@test/database';
import { advanceTime, flushUpdates, pressButton, setAppState } from '@test/interactions';
import { renderApp } from '@test/render-app';

import { runBackup } from './cloud-backup';

let backupStore;

beforeEach(() => {
  backupStore = createTestServices().backupStore;
});

function renderWithTransaction(url: string) {
  return renderApp({
    url,
    services: { backupStore },
    seed: (database) => addTransaction(database, { note: 'Local' }),
  });
}

async function returnToAppAt(localDateTime: string) {
  await setAppState('background');
  jest.setSystemTime(new Date(localDateTime));
  await setAppState('active');
}

describe('the Backup panel', () => {
  test('shows the time after "Back up now"', async () => {
    await renderApp({ url: '/settings' });
    expect(screen.getByText('Not backed up yet')).toBeVisible();

    await pressButton('Back up now');

    expect(screen.getByText('Last backup today at 17:42')).toBeVisible();
  });

  test('keeps the time of the launch backup when the next automatic one fails', async () => {
    const { database } = await renderWithTransaction('/settings');
    await addTransaction(database);
    backupStore.scenario = 'storage-full';

    await returnToAppAt('2027-03-19T09:00:00');

    expect(screen.getByText(/^Your Google Drive storage is full/)).toBeVisible();
    expect(screen.getByText('Last backup yesterday at 17:42')).toBeVisible();
  });

  test('retries a failed backup', async () => {
    backupStore.scenario = 'offline';
    await renderWithTransaction('/settings');
    backupStore.scenario = 'working';

    await pressButton('Retry backup');

    expect(screen.getByText('Last backup today at 17:42')).toBeVisible();
  });

  test('shows progress until a slow upload times out', async () => {
    backupStore.scenario = 'slow';
    await renderWithTransaction('/settings');
    expect(screen.getByRole('progressbar', { name: 'Backing up' })).toBeVisible();

    await advanceTime(30_000);

    expect(screen.getByText(/^Google Drive took too long/)).toBeVisible();
  });

  test('opens the Settings app to sign in to iCloud', async () => {
    Object.assign(backupStore, {
      provider: 'icloud',
      scenario: 'signed-out',
      signIn: async () => false,
    });
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderWithTransaction('/settings');

    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalled();
  });

  test('says when iCloud has not uploaded the backup yet', async () => {
    backupStore.provider = 'icloud';
    backupStore.list = async () => [{ name: 'pending', size: 1, isUploadPending: true }];

    await renderWithTransaction('/settings');

    expect(await screen.findByText('Waiting to upload')).toBeVisible();
  });
});

describe('the Dashboard reminder', () => {
  test('appears when iCloud has uploaded nothing for a week', async () => {
    backupStore.provider = 'icloud';
    backupStore.list = async () => [{ name: 'pending', size: 1, isUploadPending: true }];
    await renderWithTransaction('/');
    expect(screen.queryByText('No backup for a week or more')).toBeNull();

    await returnToAppAt('2027-03-25T09:00:00');

    expect(await screen.findByText('No backup for a week or more')).toBeVisible();
  });

  test('leads a signed-out owner to a first backup', async () => {
    backupStore.scenario = 'signed-out';
    await renderWithTransaction('/');

    await pressButton('Set up backup');
    await pressButton('Connect Drive');

    expect(screen.getByText('Last backup today at 17:42')).toBeVisible();
  });

  test('can be postponed', async () => {
    backupStore.scenario = 'signed-out';
    await renderWithTransaction('/');

    await pressButton('Later, remind me in 30 days');

    expect(screen.queryByText('Set up backup')).toBeNull();
  });

  test('appears when changes have gone 7 days without a backup', async () => {
    backupStore.scenario = 'offline';
    await renderWithTransaction('/');
    expect(screen.queryByText('No backup for a week or more')).toBeNull();

    await returnToAppAt('2027-03-25T09:00:00');

    expect(screen.getByText('No backup for a week or more')).toBeVisible();
  });
});

describe("with another install's backup", () => {
  beforeEach(async () => {
    setClock('2027-03-15T08:12:00');
    const otherInstall = await createInstall(backupStore);
    await addReceiptTransaction(otherInstall, 'a.jpg');
    await runBackup(otherInstall);
  });

  async function truncateStoredFile(suffix: string) {
    const { name, size } = (await backupStore.list()).find((file) => file.name.endsWith(suffix));
    await backupStore.put(name, (await backupStore.get(name)).slice(0, size / 2));
  }

  async function startRestore() {
    await pressButton(/^15 Mar/);
    await pressButton('Restore 1 entry');
  }

  test('cancelling the confirmation restores nothing', async () => {
    const { database } = await renderWithTransaction('/restore');

    await pressButton(/^15 Mar/);
    await pressButton('Cancel');

    expect(await listStoredTransactions(database)).toMatchObject([{ note: 'Local' }]);
  });

  test('stopping a download restores nothing', async () => {
    const { database } = await renderWithTransaction('/restore');
    const { get } = backupStore;
    let finishDownload;
    backupStore.get = (name) =>
      new Promise((resolve) => (finishDownload = () => resolve(get(name))));
    await startRestore();

    await pressButton('Stop');
    finishDownload();
    await flushUpdates();

    expect(screen.queryByRole('progressbar')).toBeNull();
    expect(await listStoredTransactions(database)).toMatchObject([{ note: 'Local' }]);
  });

  test('a truncated backup is reported as unreadable', async () => {
    await truncateStoredFile('.gz');
    await renderWithTransaction('/restore');

    await startRestore();

    expect(screen.getByRole('alert')).toHaveTextContent(
      "Couldn't restore, so nothing changed. This backup is damaged and unreadable. Try another one.",
    );
  });

  test('a restore can continue without a missing photo', async () => {
    await truncateStoredFile('.jpg');
    await renderWithTransaction('/restore');
    await startRestore();
    expect(screen.getByText('1 receipt photo missing')).toBeOnTheScreen();

    await pressButton('Restore anyway');

    expect(screen.getByRole('alert')).toHaveTextContent('Restored 1 entry');
  });

  test('its backups are deleted after confirmation', async () => {
    await renderApp({ url: '/backup-options', services: { backupStore } });

    await pressButton(/^Delete the backups from another phone/);
    await pressButton('Delete backups');

    expect(screen.getByText('No backups found')).toBeVisible();
    expect(await listSources(backupStore)).toEqual([]);
  });
});
