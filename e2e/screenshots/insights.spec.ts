import { expect, type Page } from '@playwright/test';

import { pressButton, test, typeAmount } from '../preview';
import { captureScreen, captureUrls } from './capture-screen';

async function scrollToTrend(page: Page) {
  await page.getByText('Last six months').evaluate((element) => element.scrollIntoView());
}

test('insights', async ({ page }) => {
  await page.goto('/insights?data=sample');
  const donut = page.getByRole('img', { name: /^Spent/ });
  await expect(donut).toBeVisible();
  await captureScreen(page, 'insights');
  await donut.click({ position: { x: 16, y: 130 } });
  await captureScreen(page, 'insights-slice');
  await pressButton(page, 'Next month');
  await captureScreen(page, 'insights-empty-month');
  await pressButton(page, 'April 2027');
  await captureScreen(page, 'insights-month-sheet');
  await pressButton(page, 'This month');
  await scrollToTrend(page);
  await captureScreen(page, 'insights-trend');
});

test('overfull insights', async ({ page }) => {
  await page.goto('/insights?data=overfull');
  await expect(page.getByText('Show all 30')).toBeVisible();
  await captureScreen(page, 'insights-overfull');
  await scrollToTrend(page);
  await captureScreen(page, 'insights-trend-overfull');
});

test('first insights', async ({ page }) => {
  await page.goto('/insights?data=onboarded');
  await expect(page.getByText('See where it goes')).toBeVisible();
  await captureScreen(page, 'insights-empty');
  await pressButton(page, 'Add an expense');
  await typeAmount(page, '9');
  await pressButton(page, 'Food');
  await pressButton(page, /^Save/);
  await page.getByText('Entry saved').click();
  await captureScreen(page, 'insights-one-category');
});

captureUrls([
  { name: 'insights-loading', url: '/insights?data=onboarded&database=slow', text: 'March 2027' },
  {
    name: 'insights-error',
    url: '/insights?data=onboarded&database=reads-fail',
    text: 'Try again',
  },
]);
