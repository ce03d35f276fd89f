import { createDeviceFileSharing } from '@/platform/device-file-sharing';
import type { FileSharing } from '@/services/file-sharing';

import { browserFileStorage } from './browser-file-storage';

/** The document picker works in a browser; a download replaces the share sheet. */
export const browserFileSharing: FileSharing = {
  ...createDeviceFileSharing(browserFileStorage),

  async shareFile(path) {
    const link = document.createElement('a');
    link.href = await browserFileStorage.getUri(path);
    link.download = path.replace(/.*\//, '');
    link.click();
  },
};
