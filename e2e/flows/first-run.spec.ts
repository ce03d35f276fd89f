import { expect } from '@playwright/test';

import { pressButton, test, typeAmount } from '../preview';

test('a new owner logs an expense that is still there after a restart', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, /^Base currency/);
  await page.getByRole('textbox', { name: 'Search currencies' }).fill('euro');
  await page.getByRole('radio', { name: 'Euro, EUR' }).click();
  await pressButton(page, 'Get started');
  await pressButton(page, 'Turn on alerts');

  await pressButton(page, 'Add an entry');
  await typeAmount(page, '4.50');
  await pressButton(page, 'Food');
  await pressButton(page, 'Save €4.50');
  await expect(page.getByText('Entry saved')).toBeVisible();
  await page.reload();

  await expect(page.getByLabel("Today's balance, −€4.50")).toBeVisible();
});

test('closing a changed form asks before discarding it', async ({ page }) => {
  await page.goto('/?data=onboarded');
  await pressButton(page, 'Add an entry');
  await typeAmount(page, '7');

  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');

  await expect(page.getByText('No entries yet')).toBeVisible();
});
