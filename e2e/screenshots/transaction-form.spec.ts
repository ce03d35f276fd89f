import { expect } from '@playwright/test';

import { pressButton, test, typeAmount } from '../preview';
import { captureScreen, captureUrls } from './capture-screen';

test('Quick Add and its sheets', async ({ page }) => {
  await page.goto('/transaction/new?data=sample');
  await typeAmount(page, '4.50');
  await pressButton(page, 'Food');
  await captureScreen(page, 'quick-add');
  await pressButton(page, 'Note');
  await captureScreen(page, 'quick-add-note');
  await pressButton(page, 'Done');
  await pressButton(page, 'Tags');
  await pressButton(page, 'Add tag work');
  await captureScreen(page, 'quick-add-tags');
  await pressButton(page, 'Done');
  await pressButton(page, 'Date, Today');
  await pressButton(page, 'Yesterday');
  await pressButton(page, 'Monthly');
  await captureScreen(page, 'quick-add-date');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save €4.50');
  await expect(page.getByText('Entry saved for 17 Mar')).toBeVisible();
  await captureScreen(page, 'quick-add-saved');
});

test('Quick Add in a foreign currency', async ({ page }) => {
  await page.goto('/transaction/new?data=onboarded');
  await typeAmount(page, '12.5*3');
  await pressButton(page, 'Currency, EUR');
  await page.getByRole('radio', { name: 'British Pound, GBP' }).click();
  await page.getByRole('textbox', { name: 'Exchange rate' }).fill('1,175');
  await expect(page.getByText('Which do you mean?')).toBeVisible();
  await captureScreen(page, 'quick-add-rate');
  await pressButton(page, '1.175');
  await pressButton(page, 'Done');
  await captureScreen(page, 'quick-add-foreign');
});

test('Quick Add errors', async ({ page }) => {
  await page.goto('/transaction/new?data=onboarded&database=writes-fail');
  await pressButton(page, 'Save');
  await captureScreen(page, 'quick-add-invalid');
  await typeAmount(page, '999999999.99');
  await pressButton(page, 'Food');
  await pressButton(page, /^Save/);
  await expect(page.getByText(/Couldn't save/)).toBeVisible();
  await captureScreen(page, 'quick-add-failed');
});

test('Edit', async ({ page }) => {
  await page.goto('/?data=sample');
  await pressButton(page, /^Flat white/);
  await captureScreen(page, 'edit');
  await pressButton(page, 'Delete');
  await expect(page.getByText('Delete this entry?')).toBeVisible();
  await captureScreen(page, 'edit-delete');
});

test('Edit, overfull', async ({ page }) => {
  await page.goto('/?data=overfull');
  await pressButton(page, /^A very long note.*USD/);
  await captureScreen(page, 'edit-overfull');
  await pressButton(page, 'All categories');
  await expect(page.getByRole('heading', { name: 'Category' })).toBeVisible();
  await captureScreen(page, 'edit-categories');
});

test('recurrence rule editor', async ({ page }) => {
  await page.goto('/recurrence-rules?data=sample');
  await expect(page.getByText('Coming up')).toBeVisible();
  await captureScreen(page, 'recurrence-rules');
  await pressButton(page, /^Rent/);
  await captureScreen(page, 'recurrence-rule-edit');
});

test('ended recurrence rule', async ({ page }) => {
  await page.goto('/transaction/new?data=onboarded&date=2026-01-01');
  await typeAmount(page, '90');
  await pressButton(page, 'Transport');
  await pressButton(page, /^Date/);
  await pressButton(page, 'Yearly');
  await page.getByRole('switch', { name: 'Stop on a date' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Save €90.00');
  await expect(page.getByText(/^Entry saved/)).toBeVisible();
  await page.goto('/recurrence-rules?data=onboarded');
  await expect(page.getByText('Ended')).toBeVisible();
  await pressButton(page, /^Transport/);
  await captureScreen(page, 'recurrence-rule-ended');
});

captureUrls([
  { name: 'edit-not-found', url: '/transaction/unknown?data=onboarded', text: 'Go back' },
  {
    name: 'recurrence-rules-empty',
    url: '/recurrence-rules?data=onboarded',
    text: 'Nothing repeats yet',
  },
  { name: 'recurrence-rules-overfull', url: '/recurrence-rules?data=overfull', text: 'Coming up' },
]);
