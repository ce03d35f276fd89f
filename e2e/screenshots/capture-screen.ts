import { expect, type Page } from '@playwright/test';

import { test } from '../preview';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const ANIMATION_TIMEOUT_MS = 450;

/** Writes screenshots/<name>-<width>-<theme>.png for both phone sizes and both themes. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 100)));
      await page.screenshot({ path: `screenshots/${name}-${viewport.width}-${colorScheme}.png` });
    }
  }
}

/** Declares one test for each state that a URL reaches; text appears once the state has loaded. */
export function captureUrls(states: { name: string; url: string; text: string | RegExp }[]) {
  for (const { name, url, text } of states) {
    test(name, async ({ page }) => {
      await page.goto(url);
      await expect(page.getByText(text, { exact: true }).last()).toBeVisible();
      await captureScreen(page, name);
    });
  }
}
