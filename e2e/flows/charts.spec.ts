import { expect } from '@playwright/test';

import { pressButton, test } from '../preview';

test('tapping a donut slice shows its category in the centre', async ({ page }) => {
  await page.goto('/insights?data=sample');
  const donut = page.getByRole('img', { name: /^Spent/ });

  await donut.tap({ position: { x: 194, y: 104 } });

  await expect(donut).toContainText('Home');
});

test('the History chart pages back to the first period', async ({ page }) => {
  await page.goto('/budgets?data=sample');
  await pressButton(page, /^Food/);

  await pressButton(page, 'Earlier periods');

  await expect(page.getByRole('button', { name: /^July 2026, \d+%/ })).toBeInViewport();
  await expect(page.getByText('Jul 2026 – Sep 2026')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Earlier periods' })).toBeDisabled();
});
