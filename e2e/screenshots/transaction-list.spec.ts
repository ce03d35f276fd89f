import { expect } from '@playwright/test';

import { pressButton, test } from '../preview';
import { swipeRow } from '../swipe-row';
import { captureScreen, captureUrls } from './capture-screen';

test('transactions and search', async ({ page }) => {
  await page.goto('/transactions?data=sample');
  await expect(page.getByRole('heading', { name: /^Today/ })).toBeVisible();
  await captureScreen(page, 'transactions');
  await swipeRow(page, /^Corner Market/);
  await captureScreen(page, 'transactions-swipe');

  await pressButton(page, 'Show 1 archived entry');
  await expect(page.getByLabel('Hide 1 archived entry')).toBeVisible();
  await page.mouse.wheel(0, 620);
  await captureScreen(page, 'transactions-scrolled');

  await pressButton(page, 'Filters');
  await pressButton(page, 'Food');
  await pressButton(page, '#work');
  await captureScreen(page, 'transactions-filter-sheet');
  await pressButton(page, 'Done');
  await captureScreen(page, 'transactions-filtered');
  await pressButton(page, 'Next month');
  await captureScreen(page, 'transactions-no-match');
  await pressButton(page, 'Clear filters');
  await captureScreen(page, 'transactions-empty');
  await pressButton(page, 'April 2027');
  await captureScreen(page, 'transactions-date-sheet');
  await pressButton(page, 'Close');

  await pressButton(page, 'Search');
  await expect(page.getByText('Recent notes')).toBeVisible();
  await captureScreen(page, 'search');
  await page.getByRole('textbox').fill('bike');
  await expect(page.getByText(/entries found/)).toBeVisible();
  await captureScreen(page, 'search-results');
  await page.getByRole('textbox').fill('zebra');
  await expect(page.getByText('No entries found')).toBeVisible();
  await captureScreen(page, 'search-no-match');
});

test('search error', async ({ page }) => {
  await page.goto('/search?data=onboarded&database=reads-fail');
  await page.getByRole('textbox').fill('bike');
  await expect(page.getByText("Couldn't search your entries")).toBeVisible();
  await captureScreen(page, 'search-error');
});

test('overfull pushed list and search', async ({ page }) => {
  await page.goto('/transaction-list?data=overfull&period=year');
  await expect(page.getByRole('heading', { name: /^Today/ })).toBeVisible();
  await captureScreen(page, 'transaction-list-overfull');
  await pressButton(page, 'Search');
  await page.getByRole('textbox').fill('a');
  await expect(page.getByText(/entries found/)).toBeVisible();
  await captureScreen(page, 'search-overfull');
});

captureUrls([
  {
    name: 'transactions-loading',
    url: '/transactions?data=onboarded&database=slow',
    text: 'March 2027',
  },
  {
    name: 'transactions-error',
    url: '/transactions?data=onboarded&database=reads-fail',
    text: 'March 2027',
  },
]);
