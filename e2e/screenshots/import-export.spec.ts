import { expect, type Page } from '@playwright/test';

import { chooseCsvFile } from '../choose-csv-file';
import { pressButton, test } from '../preview';
import { captureScreen, captureUrls } from './capture-screen';

const HISTORY = `Date,Description,Category,Amount,Currency
01/02/2027,February pay,Salary,2650.00,EUR
02/02/2027,Rent,Rent,-650.00,EUR
04/02/2027,Corner Market,Groceries,-23.40,EUR
06/02/2027,Film rental,Entertainment,-10.00,USD
09/02/2027,Vet,Pets,-62.00,EUR
10/02/2027,To savings,Transfer,-200.00,EUR
11/02/2027,From savings,Transfer,50.00,EUR
12/03/2027,Tram,Transport,-3.20,EUR
12/03/2027,Parking,Transport,#REF!,EUR
Total,,,1751.40,`;

const OVERFULL = [
  `14/03/2027;${'A very long note. '.repeat(30)};Household maintenance and repairs;-999999999.99`,
  `15/03/2027;Lottery;Winnings;999999999.99`,
  `16/03/2027;Shared dinner;Food;-33.33333`,
  `17/03/2027;Sofa;Home;-2.000`,
].join('\n');

async function captureWithText(page: Page, name: string, text: string | RegExp) {
  await expect(page.getByText(text, { exact: true }).last()).toBeVisible();
  await captureScreen(page, name);
}

test('import', async ({ page }) => {
  await page.goto('/import-export?data=onboarded');
  await captureWithText(page, 'import-export-empty', 'No entries yet');
  await chooseCsvFile(page, 'spending-2027.csv', HISTORY);
  await captureWithText(page, 'import-preview', '6 entries');
  await page.getByText('Import transfers too').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-preview-end');

  await pressButton(page, 'Transfers, 2');
  await captureWithText(page, 'import-skipped-rows', 'Row 7');
  await pressButton(page, 'Close');
  await pressButton(page, 'Columns');
  await captureScreen(page, 'import-columns');
  await pressButton(page, 'Amount, Amount');
  await captureScreen(page, 'import-column-choice');
  await page.getByRole('radio', { name: /^Amount/ }).click();
  await pressButton(page, 'Done');

  await pressButton(page, 'Enter the USD rate');
  await page.getByRole('textbox', { name: 'Exchange rate' }).fill('0.92');
  await captureScreen(page, 'import-rate');
  await pressButton(page, 'Use this rate');
  await pressButton(page, 'Import 6 entries');
  await captureWithText(page, 'import-export', 'Past imports');
  await page.getByRole('radio', { name: 'Date range' }).click();
  await captureScreen(page, 'export-range');
  await pressButton(page, /^Undo import of/);
  await captureScreen(page, 'import-undo');
  await pressButton(page, 'Cancel');

  await chooseCsvFile(page, 'spending-2027.csv', HISTORY);
  await captureWithText(page, 'import-nothing-new', 'Nothing to add');
});

test('unusual files', async ({ page }) => {
  await page.goto('/import-export?data=onboarded');
  await chooseCsvFile(page, 'budget.xlsx', 'PK\x03\x04\0');
  await captureWithText(page, 'import-refused', 'Choose another file');
  await chooseCsvFile(page, `${'household-accounts-'.repeat(5)}.csv`, OVERFULL);
  await captureWithText(page, 'import-preview-overfull', '4 entries');
});

test('import progress', async ({ page }) => {
  await page.goto('/import-export?data=onboarded');
  await chooseCsvFile(page, 'ten-years.csv', `Date,Amount\n${'2027-03-14,-4.50\n'.repeat(60_000)}`);
  await pressButton(page, 'Import 60,000 entries');
  await captureWithText(page, 'import-progress', /^\d\d%$/);
});

captureUrls([
  {
    name: 'import-export-loading',
    url: '/import-export?data=onboarded&database=slow',
    text: 'Import and export',
  },
  {
    name: 'import-export-error',
    url: '/import-export?data=onboarded&database=reads-fail',
    text: 'Try again',
  },
]);
