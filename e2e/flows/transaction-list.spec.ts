import { expect } from '@playwright/test';

import { pressButton, test } from '../preview';
import { swipeRow } from '../swipe-row';

test('an owner swipes one row to archive it and another to delete it', async ({ page }) => {
  await page.goto('/transactions?data=sample&period=day');
  await expect(page.getByLabel('Expenses, €31.10')).toBeVisible();

  await swipeRow(page, /^Flat white/);
  await swipeRow(page, /^Corner Market/);
  // Opening the second row closes the first.
  await expect(page.getByRole('button', { name: 'Archive', exact: true })).toHaveCount(1);
  await pressButton(page, 'Archive');
  await expect(page.getByRole('button', { name: /^Corner Market/ })).toBeHidden();
  await expect(page.getByLabel('Expenses, €31.10')).toBeVisible();

  await swipeRow(page, /^Flat white/);
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete entry');
  await expect(page.getByLabel('Expenses, €26.60')).toBeVisible();

  await pressButton(page, /^Tram/);
  await expect(page.getByLabel('Amount, €3.20')).toBeVisible();
});
