import { expect } from '@playwright/test';

import { pressButton, test } from '../preview';
import { captureScreen, captureUrls } from './capture-screen';

test('settings', async ({ page }) => {
  await page.goto('/settings?data=sample');
  await expect(page.getByText(/^Last backup/)).toBeVisible();
  await captureScreen(page, 'settings');
  await pressButton(page, /^Week starts on/);
  await captureScreen(page, 'settings-week-start');
  await pressButton(page, 'Close');
  await pressButton(page, 'Privacy');
  await captureScreen(page, 'privacy');
  await pressButton(page, 'Back');

  await pressButton(page, /^Base currency/);
  await page.getByRole('textbox', { name: 'Search currencies' }).fill('JPY');
  await page.getByRole('radio', { name: /JPY/ }).click();
  await pressButton(page, 'Change to JPY');
  await captureScreen(page, 'base-currency-invalid');
  await page.getByRole('textbox', { name: 'Exchange rate' }).fill('160');
  await captureScreen(page, 'base-currency');
  await pressButton(page, 'Change to JPY');
  await expect(page.getByText('Base currency is now JPY')).toBeVisible();
  await captureScreen(page, 'base-currency-changed');
});

test('settings with nothing stored', async ({ page }) => {
  await page.goto('/settings?data=onboarded&notifications=denied');
  await page.getByRole('button', { name: 'Open Settings' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-notifications-denied');
  await pressButton(page, 'Tags, 0');
  await captureScreen(page, 'tags-empty');
  await pressButton(page, 'Back');
  await pressButton(page, /^Base currency/);
  await page.getByRole('radio', { name: /USD/ }).click();
  await captureScreen(page, 'base-currency-empty');
});

test('categories', async ({ page }) => {
  await page.goto('/categories?data=sample');
  await page.getByRole('checkbox', { name: 'Favourite Transport' }).click();
  await captureScreen(page, 'categories');
  await pressButton(page, 'Food');
  await captureScreen(page, 'category-edit');
  await pressButton(page, 'Delete category');
  await captureScreen(page, 'category-replacement');
  await page.getByRole('radio', { name: 'Home', exact: true }).click();
  await captureScreen(page, 'category-delete');
  await pressButton(page, 'Cancel');

  await page.getByRole('radio', { name: 'Income' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('home');
  await pressButton(page, 'Save category');
  await captureScreen(page, 'category-invalid');
  await pressButton(page, 'Custom colour');
  await page.getByRole('textbox', { name: 'Colour code' }).fill('66D9A0');
  await page.keyboard.press('Enter');
  await captureScreen(page, 'category-custom-color');
  await pressButton(page, 'Use this colour');
  await page.getByRole('radio', { name: 'Piggy bank' }).click();
  await captureScreen(page, 'category-icons');
});

test('tags', async ({ page }) => {
  await page.goto('/tags?data=sample');
  await expect(page.getByText('work', { exact: true })).toBeVisible();
  await captureScreen(page, 'tags');
  await pressButton(page, /^work,/);
  await captureScreen(page, 'tag-edit');
  await page.getByRole('textbox', { name: 'Name' }).fill('weekend');
  await pressButton(page, 'Merge into #weekend');
  await captureScreen(page, 'tag-merge');
});

captureUrls([
  { name: 'category-new', url: '/category/new?data=onboarded', text: 'Save category' },
  { name: 'categories-overfull', url: '/categories?data=overfull', text: 'Add a category' },
  {
    name: 'categories-loading',
    url: '/categories?data=onboarded&database=slow',
    text: 'Categories',
  },
  { name: 'tags-overfull', url: '/tags?data=overfull', text: 'a rather long tag 00' },
  {
    name: 'tags-error',
    url: '/tags?data=onboarded&database=reads-fail',
    text: "Couldn't load your tags",
  },
  {
    name: 'base-currency-overfull',
    url: '/base-currency?currency=USD&data=overfull',
    text: 'Preview',
  },
]);
