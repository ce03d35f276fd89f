import type { Page } from '@playwright/test';

import { pressButton } from './preview';

export async function chooseCsvFile(page: Page, name: string, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose (a CSV|another) file$/);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
