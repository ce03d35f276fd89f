import { expect } from '@playwright/test';

import { pressButton, test } from '../preview';
import { captureScreen, captureUrls } from './capture-screen';

test('first run', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('Know where it goes.')).toBeVisible();
  await captureScreen(page, 'welcome');
  await pressButton(page, /^Base currency/);
  await captureScreen(page, 'currency-sheet');
  await page.getByRole('radio', { name: 'Euro, EUR' }).click();
  await pressButton(page, 'Get started');
  await captureScreen(page, 'welcome-alerts');
  await pressButton(page, 'Not now');
  await expect(page.getByText('No entries yet')).toBeVisible();
  await captureScreen(page, 'dashboard-empty');
});

captureUrls([
  { name: 'dashboard', url: '/?data=sample', text: 'Recent' },
  { name: 'dashboard-overfull', url: '/?data=overfull', text: 'Recent' },
  { name: 'dashboard-loading', url: '/?data=onboarded&database=slow', text: 'March' },
  { name: 'dashboard-error', url: '/?data=onboarded&database=reads-fail', text: 'Try again' },
  { name: 'database-error', url: '/?database=open-fails', text: 'Try again' },
  { name: 'database-newer', url: '/?database=newer-schema', text: 'Update Tallyslip' },
  { name: 'not-found', url: '/nowhere?data=onboarded', text: 'Go back' },
]);
