import { expect } from '@playwright/test';

import { pressButton, test, typeAmount } from '../preview';
import { captureScreen, captureUrls } from './capture-screen';

test('backup and restore', async ({ page }) => {
  await page.goto('/settings?data=sample');
  await expect(page.getByText(/^Last backup today/)).toBeVisible();
  await captureScreen(page, 'backup-panel');
  await pressButton(page, 'Backup file and storage');
  await expect(page.getByText('This phone', { exact: true })).toBeVisible();
  await captureScreen(page, 'backup-options');
  await page.goBack();
  await pressButton(page, 'Restore');
  await pressButton(page, /^Today at/);
  await captureScreen(page, 'restore-confirmation');
  await pressButton(page, /^Restore [\d,]+ entries/);
  await pressButton(page, 'Undo');
  await page.getByText('Everything is back as it was').click();
  await pressButton(page, 'Restore');
  await expect(page.getByText('Kept on this phone')).toBeVisible();
  await captureScreen(page, 'restore');
});

test('backup setup and recovery', async ({ page }) => {
  await page.goto('/?data=onboarded&cloud=signed-out');
  await pressButton(page, 'Add an entry');
  await typeAmount(page, '4');
  await pressButton(page, 'Food');
  await pressButton(page, /^Save/);
  await expect(page.getByText('Set up backup')).toBeVisible();
  await captureScreen(page, 'backup-reminder');
  await pressButton(page, 'Set up backup');
  await captureScreen(page, 'backup-signed-out');
  await pressButton(page, 'Connect Drive');
  await expect(page.getByText(/^Last backup today/)).toBeVisible();

  await page.goto('/?database=open-fails');
  await expect(page.getByText("Couldn't open your entries")).toBeVisible();
  await captureScreen(page, 'recovery-offer');
  await pressButton(page, 'Restore from a backup');
  await captureScreen(page, 'recovery-signed-out');
  await pressButton(page, 'Connect Drive');
  await pressButton(page, /^Today at/);
  // Suspends verification at its first hash, so that the progress screen stays.
  await page.evaluate(() => {
    crypto.subtle.digest = () => new Promise(() => {});
  });
  await pressButton(page, 'Restore 1 entry');
  await captureScreen(page, 'restore-progress');
});

test('restore on first run', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('Restore from a backup')).toBeVisible();
  await captureScreen(page, 'restore-offer');
  await pressButton(page, 'Restore from a backup');
  await expect(page.getByText('No backups found')).toBeVisible();
  await captureScreen(page, 'restore-empty');
});

test('a slow backup', async ({ page }) => {
  await page.goto('/settings?data=onboarded&cloud=slow&provider=icloud');
  await expect(page.getByText('Not backed up yet')).toBeVisible();
  await captureScreen(page, 'backup-never');
  await pressButton(page, 'Back up now');
  await captureScreen(page, 'backup-running');
  // The 30-second timeout starts with the upload, after the database has been read.
  await expect(page.getByText("Couldn't back up")).toBeVisible({ timeout: 70_000 });
  await captureScreen(page, 'backup-failed');
});

captureUrls([
  {
    name: 'backup-signed-out-icloud',
    url: '/settings?data=onboarded&cloud=signed-out&provider=icloud',
    text: 'Not signed in to iCloud',
  },
  { name: 'restore-offline', url: '/restore?data=onboarded&cloud=offline', text: 'Try again' },
]);
