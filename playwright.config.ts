import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium-launch-options';

const EXPORT_PORT = 8095;
// Set PREVIEW_URL to use a running `npm run dev` in place of the export in dev/dist.
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  timeout: 240_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${EXPORT_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-IE',
    timezoneId: 'Europe/Dublin',
    actionTimeout: 30_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'timings', testDir: 'e2e/timings', workers: 1 },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: previewUrl
    ? undefined
    : { command: `npx sirv dev/dist --single --quiet --port ${EXPORT_PORT}`, port: EXPORT_PORT },
});
