import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** Returns Playwright's options for the browser at CHROMIUM_PATH, or for Chromium on PATH. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = directories.flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error('chromium was not found on PATH; install it or set CHROMIUM_PATH');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
