import { expect } from '@playwright/test';

import { openTab, pressButton, test } from '../preview';

test('a saved backup file restores the same balance on first run', async ({ page }) => {
  await page.goto('/?data=sample&cloud=signed-out');
  const balance = page.getByLabel(/^Today's balance/);
  const expectedLabel = await balance.getAttribute('aria-label');
  await openTab(page, 'Settings');
  await pressButton(page, 'Backup file and storage');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Save a backup file'),
  ]);
  const archivePath = await download.path();

  await page.goto('/?data=empty');
  await pressButton(page, 'Restore from a backup');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, /^Choose a backup file/),
  ]);
  await fileChooser.setFiles(archivePath);
  await pressButton(page, /^Restore [\d,]+ entries/);

  await expect(balance).toHaveAttribute('aria-label', expectedLabel);
});
