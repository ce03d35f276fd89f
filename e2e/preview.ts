import { test as baseTest, expect, type Page } from '@playwright/test';

import { getKeyLabel } from '@test/key-labels';

const START_TIME = new Date('2027-03-18T17:42:00Z');

/** Starts the page's clock on a fixed day, and fails the test on an uncaught error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    // On a development server, Fast Refresh would otherwise reload the page during a test.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});
    await page.clock.install({ time: START_TIME });
    await runTest(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).first().click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function typeAmount(page: Page, expression: string) {
  for (const key of expression) await pressButton(page, getKeyLabel(key));
}
