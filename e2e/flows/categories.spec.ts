import { expect } from '@playwright/test';

import { pressButton, test } from '../preview';

// The sortable grid accepts a drag only after it has measured its rows.
const LAYOUT_TIMEOUT_MS = 1500;
const DRAG_HOLD_MS = 400;

async function dragBy(page, locator, offset) {
  await locator.waitFor();
  await page.waitForTimeout(LAYOUT_TIMEOUT_MS);
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(DRAG_HOLD_MS);
  await page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 15 });
  await page.waitForTimeout(DRAG_HOLD_MS);
  await page.mouse.up();
}

test('dragging a category changes its position in Quick Add', async ({ page }) => {
  const categoryButtons = page.getByRole('button', { name: /^(Food|Transport|Shopping)$/ });
  const expectedOrder = ['Shopping', 'Food', 'Transport'];
  await page.goto('/categories?data=onboarded');

  await dragBy(page, page.getByTestId('drag-handle').nth(2), { x: 0, y: -130 });
  await expect(categoryButtons).toHaveText(expectedOrder);
  await pressButton(page, 'Back');
  await pressButton(page, 'Add an entry');

  await expect(categoryButtons).toHaveText(expectedOrder);
});

test('dragging the intensity slider to its minimum selects a grey', async ({ page }) => {
  await page.goto('/category/new?data=onboarded');
  await pressButton(page, 'Custom colour');

  await dragBy(page, page.getByRole('slider', { name: 'Intensity' }), { x: -170, y: 0 });
  await pressButton(page, 'Use this colour');

  await expect(page.getByRole('button', { name: 'Custom colour, #808080' })).toBeVisible();
});
