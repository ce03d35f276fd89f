import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { pressButton, test } from './preview';

const SAMPLE_RECEIPT_PATH = path.join(__dirname, '../dev/sample-data/sample-receipt.jpg');

/** Runs in a browser whose camera shows the sample receipt, with the permission granted. */
export const cameraTest = test.extend({
  permissions: ['camera'],
  launchOptions: async ({ launchOptions }, runTests, { project, workerIndex }) => {
    // A JPEG is a Motion JPEG of one frame, but Chromium selects the format by file extension.
    const videoPath = path.join(project.outputDir, `camera-${workerIndex}.mjpeg`);
    mkdirSync(project.outputDir, { recursive: true });
    copyFileSync(SAMPLE_RECEIPT_PATH, videoPath);
    const cameraArgs = [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      `--use-file-for-fake-video-capture=${videoPath}`,
    ];
    await runTests({ ...launchOptions, args: [...launchOptions.args, ...cameraArgs] });
  },
});

export async function waitForCamera(page: Page) {
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
  // expo-camera mirrors the preview of a camera that does not report which way it faces.
  await page.addStyleTag({ content: 'video { transform: none !important }' });
}

export async function chooseLibraryImage(page: Page, file = SAMPLE_RECEIPT_PATH) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await fileChooser).setFiles(file);
}
