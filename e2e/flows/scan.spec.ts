import { expect, type Page } from '@playwright/test';

import { pressButton, test } from '../preview';
import { cameraTest, chooseLibraryImage, waitForCamera } from '../receipt-sources';

function getViewer(page: Page) {
  return page.getByRole('img', { name: 'Receipt photo' });
}

async function getZoomScale(page: Page) {
  const viewerBox = await getViewer(page).boundingBox();
  const imageBox = await getViewer(page).locator('img').boundingBox();
  return imageBox.width / viewerBox.width;
}

async function pinchOpen(page: Page) {
  const session = await page.context().newCDPSession(page);
  for (let offset = 20; offset <= 160; offset += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-offset, offset].map((offsetX, id) => ({ id, x: 195 + offsetX, y: 400 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

cameraTest('a photographed receipt opens and zooms after a restart', async ({ page }) => {
  await page.goto('/?data=onboarded');
  await pressButton(page, 'Scan a receipt');
  await waitForCamera(page);
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Food');
  await pressButton(page, 'Save €23.40');
  await expect(page.getByText('Entry saved')).toBeVisible();
  await page.goto('/');

  await pressButton(page, /has a receipt/);
  await pressButton(page, 'View receipt');
  await getViewer(page).dblclick();
  await expect.poll(() => getZoomScale(page)).toBe(2.5);
  await pinchOpen(page);

  await expect.poll(() => getZoomScale(page)).toBe(6);
});

test('a large library image is attached with a long edge of 1600 pixels', async ({ page }) => {
  await page.goto('/scan?data=onboarded');
  const dataUrl = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 1500, height: 2000 }).toDataURL(),
  );
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');

  await chooseLibraryImage(page, { name: 'large.png', mimeType: 'image/png', buffer });
  await pressButton(page, 'View receipt');

  await expect(getViewer(page).locator('img')).toHaveJSProperty('naturalHeight', 1600);
  await expect(getViewer(page).locator('img')).toHaveJSProperty('naturalWidth', 1200);
});
