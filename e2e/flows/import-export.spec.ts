import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { chooseCsvFile } from '../choose-csv-file';
import { pressButton, test } from '../preview';

test('a picked file is imported, and its export adds nothing', async ({ page }) => {
  await page.goto('/import-export?data=onboarded');
  await chooseCsvFile(page, 'bank.csv', 'Datum;Text;Betrag\n14.03.2027;Bäckerei;-4,50');
  await pressButton(page, 'Import 1 entry');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Export 1 entry');
  await chooseCsvFile(page, 'export.csv', await readFile(await (await download).path()));

  await expect(page.getByText('You already have 1 entry from this file.')).toBeVisible();
});
