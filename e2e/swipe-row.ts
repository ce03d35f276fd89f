import type { Page } from '@playwright/test';

const STEP_COUNT = 8;
const STEP_DISTANCE = 20;

/** Drags a row to the left with touch events. */
export async function swipeRow(page: Page, name: RegExp) {
  const row = page.getByRole('button', { name }).first();
  // Waits until the row has stopped moving and nothing covers it.
  await row.click({ trial: true });
  const box = await row.boundingBox();
  const start = { x: box.x + box.width - 20, y: box.y + box.height / 2 };
  const devTools = await page.context().newCDPSession(page);

  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let step = 1; step <= STEP_COUNT; step++) {
    const touchPoints = [{ ...start, x: start.x - step * STEP_DISTANCE }];
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
