// Times screens in the exported preview with the CPU slowed four times, at two database sizes.
// It uses the real clock, because Playwright's fake one delays timers and animation frames.
import { expect, test } from '@playwright/test';

import { calculateMedian } from '@/lib/math/statistics';

import { pressButton, typeAmount } from '../preview';

const CPU_SLOWDOWN = 4;
const SAMPLE_COUNT = 5;
const SEED_TIMEOUT_MS = 600_000;
const BALANCE_SELECTOR = '[aria-label^="Today\'s balance"]';
const ROW_SELECTOR = '[aria-label*=" order "]';

/** Clicks an element and returns the time until resultSelector matches a label that is new. */
function measureClick(page, clickSelector, resultSelector) {
  return page.evaluate(
    async ([clickSelector, resultSelector]) => {
      const listLabels = () =>
        [...document.querySelectorAll(resultSelector)].map((element) => element.ariaLabel);
      const initialLabels = new Set(listLabels());
      const startTime = performance.now();
      document.querySelector(clickSelector).click();
      while (listLabels().every((label) => initialLabels.has(label)))
        await new Promise(requestAnimationFrame);
      return performance.now() - startTime;
    },
    [clickSelector, resultSelector],
  );
}

async function measureSession(page) {
  const startTime = performance.now();
  await page.goto('/', { waitUntil: 'commit' });
  await page.waitForFunction((selector) => document.querySelector(selector), BALANCE_SELECTOR);
  const startUp = performance.now() - startTime;

  const openQuickAdd = await measureClick(
    page,
    '[aria-label="Add an entry"]',
    '[aria-label^="Amount"]',
  );
  await typeAmount(page, '4');
  await pressButton(page, 'Food');
  await page.getByRole('button', { name: /^Save/ }).evaluate((button) => (button.id = 'save'));
  const save = await measureClick(page, '#save', BALANCE_SELECTOR);
  await page.waitForTimeout(1000);

  const switchTab = await measureClick(
    page,
    '[role="tab"][aria-label="Transactions"]',
    '[aria-label^="Expenses,"]',
  );
  await page.waitForTimeout(1000);
  const changePeriod = await measureClick(page, '[aria-label="Previous month"]', ROW_SELECTOR);

  return { startUp, openQuickAdd, save, switchTab, changePeriod };
}

for (const rowCount of [1000, 100_000]) {
  test(`screen timings with ${rowCount} transactions`, async ({ page, context }) => {
    test.setTimeout(2 * SEED_TIMEOUT_MS);
    // Signed out, so that each reload does not restart the day's automatic backup.
    await page.goto(`/?data=${rowCount}&cloud=signed-out`);
    await expect(page.locator(BALANCE_SELECTOR)).toBeVisible({ timeout: SEED_TIMEOUT_MS });
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });

    const samples = [];
    for (let index = 0; index < SAMPLE_COUNT; index++) samples.push(await measureSession(page));

    const medians = Object.keys(samples[0]).map((name) => [
      name,
      Math.round(calculateMedian(samples.map((sample) => sample[name]))),
    ]);
    console.table({ [rowCount]: Object.fromEntries(medians) });
  });
}
