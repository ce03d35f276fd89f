import { expect } from '@playwright/test';

import { pressButton, test } from '../preview';
import { cameraTest, chooseLibraryImage, waitForCamera } from '../receipt-sources';
import { captureScreen } from './capture-screen';

cameraTest('a scan, from the camera to the saved entry', async ({ page }) => {
  // The viewer would otherwise still be animating to each new viewport size when it is captured.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/scan?data=sample&notifications=denied');
  await waitForCamera(page);
  await captureScreen(page, 'scan');
  await pressButton(page, 'Take photo');
  await expect(page.getByText('Filled in from your receipt')).toBeVisible();
  await captureScreen(page, 'scan-filled');
  await pressButton(page, /^Amount/);
  await captureScreen(page, 'scan-filled-keypad');
  await pressButton(page, 'Save €23.40');
  await pressButton(page, /has a receipt/);
  await captureScreen(page, 'edit-receipt');
  await pressButton(page, 'View receipt');
  await captureScreen(page, 'receipt-viewer');

  await page.evaluate(() => caches.delete('tallyslip-files'));
  await page.reload();
  await expect(page.getByRole('button', { name: 'View receipt' })).toBeVisible();
  await captureScreen(page, 'edit-receipt-missing');
  await pressButton(page, 'View receipt');
  await captureScreen(page, 'receipt-viewer-missing');
});

test('a scan without camera permission, of a receipt with no total', async ({ page }) => {
  await page.goto('/scan?data=onboarded&receipt=no-total');
  await expect(page.getByText('Photograph your receipt')).toBeVisible();
  await captureScreen(page, 'scan-permission');
  await pressButton(page, 'Allow camera');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen(page, 'scan-denied');
  await chooseLibraryImage(page, {
    name: 'corrupt.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not an image'),
  });
  await expect(page.getByText("Couldn't use that photo")).toBeVisible();
  await captureScreen(page, 'scan-unreadable');
  await chooseLibraryImage(page);
  await expect(page.getByText("Couldn't read a total; enter it")).toBeVisible();
  await captureScreen(page, 'scan-no-total');
});

test('a slow scan without a camera', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await page.goto('/scan?data=onboarded&receipt=slow');
  await expect(page.getByText("Couldn't start the camera")).toBeVisible();
  await captureScreen(page, 'scan-no-camera');
  await chooseLibraryImage(page);
  await expect(page.getByText('Reading your receipt…')).toBeVisible();
  await captureScreen(page, 'scan-reading');
});

test('a foreign receipt attached in Quick Add', async ({ page }) => {
  await page.goto('/transaction/new?data=sample&receipt=foreign');
  await pressButton(page, 'Attach a receipt');
  await chooseLibraryImage(page);
  await expect(page.getByText('Filled in from your receipt')).toBeVisible();
  await captureScreen(page, 'scan-foreign');
});

test('a receipt with several likely totals', async ({ page }) => {
  await page.goto('/scan?data=sample&receipt=ambiguous');
  await chooseLibraryImage(page);
  await expect(page.getByText('Not the total?')).toBeVisible();
  await captureScreen(page, 'scan-alternatives');
});
