import { expect, type Page } from '@playwright/test';

import { test } from '../preview';
import { captureScreen } from './capture-screen';

function getLockSwitch(page: Page) {
  return page.getByRole('switch', { name: 'App lock' });
}

/** react-native-web derives AppState from the document's visibility. */
async function moveToBackground(page: Page) {
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

test('app lock', async ({ page }) => {
  await page.goto('/settings?data=onboarded');
  await getLockSwitch(page).click();
  await expect(getLockSwitch(page)).toBeChecked();
  await moveToBackground(page);
  await expect(page.getByRole('button', { name: 'Unlock' })).toBeVisible();
  await captureScreen(page, 'app-lock-suspended');

  await page.goto('/?authentication=cancels');
  await expect(page.getByText('Tallyslip is locked')).toBeVisible();
  await captureScreen(page, 'app-lock');

  await page.goto('/?authentication=rejects');
  await expect(page.getByText("Couldn't confirm it's you")).toBeVisible();
  await captureScreen(page, 'app-lock-failed');
});

test('app lock without a passcode', async ({ page }) => {
  await page.goto('/settings?data=onboarded&authentication=unavailable');
  await getLockSwitch(page).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'app-lock-no-passcode');
});
