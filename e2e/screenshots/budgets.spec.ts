import { expect } from '@playwright/test';

import { openTab, pressButton, test } from '../preview';
import { captureScreen, captureUrls } from './capture-screen';

test('budgets with history', async ({ page }) => {
  await page.goto('/?data=sample&notifications=denied');
  await expect(page.getByRole('button', { name: 'Dismiss' })).toBeVisible();
  await captureScreen(page, 'dashboard-budget-banner');
  await openTab(page, 'Budgets');
  await captureScreen(page, 'budgets');
  await pressButton(page, /^Food, .*Monthly/);
  await captureScreen(page, 'budget-history');
  await pressButton(page, 'Edit budget');
  await captureScreen(page, 'budget-editor');
  await page.getByRole('radio', { name: 'Yearly' }).click();
  await captureScreen(page, 'budget-editor-period-change');
  await pressButton(page, /^Save/);

  await pressButton(page, /^Getting around, .*Weekly/);
  await pressButton(page, 'Edit budget');
  await pressButton(page, 'Pause');
  await page.getByText('Budget paused').click();
  await pressButton(page, 'Close');
  await captureScreen(page, 'budget-history-paused');
  await pressButton(page, 'Back');
  await captureScreen(page, 'budgets-inactive');
  await pressButton(page, /^Food, Monthly, until/);
  await captureScreen(page, 'budget-history-ended');
});

test('first budget', async ({ page }) => {
  await page.goto('/budgets?data=onboarded');
  await expect(page.getByText('Set your first budget')).toBeVisible();
  await captureScreen(page, 'budgets-empty');
  await pressButton(page, 'Add a budget');
  await captureScreen(page, 'budget-new');
  await pressButton(page, 'Save budget');
  await captureScreen(page, 'budget-new-invalid');
  await pressButton(page, 'Food');
  await page.getByRole('textbox', { name: 'Limit' }).fill('300');
  await pressButton(page, 'Save €300.00 a month');
  await pressButton(page, /^Food, /);
  await captureScreen(page, 'budget-history-empty');
});

test('overfull budgets', async ({ page }) => {
  await page.goto('/budgets?data=overfull');
  await expect(page.getByText('Maintenance')).toBeVisible();
  await captureScreen(page, 'budgets-overfull');
  await pressButton(page, /^Everything/);
  await captureScreen(page, 'budget-history-overfull');
  await pressButton(page, 'Edit budget');
  await captureScreen(page, 'budget-editor-overfull');
  await pressButton(page, /^Categories/);
  await page.getByRole('checkbox', { name: 'Food' }).click();
  await captureScreen(page, 'budget-categories-sheet');
});

captureUrls([
  { name: 'budgets-loading', url: '/budgets?data=onboarded&database=slow', text: 'Budgets' },
  { name: 'budgets-error', url: '/budgets?data=onboarded&database=reads-fail', text: 'Try again' },
]);
