import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from '@/services/file-sharing';
import type { FileStorage } from '@/services/file-storage';

export function createDeviceFileSharing(fileStorage: FileStorage): FileSharing {
  return {
    async pickFile(destinationPath) {
      // No type filter: file providers report many different MIME types for CSV and ZIP files.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const [asset] = assets ?? [];
      if (!asset) return null;
      await fileStorage.moveFromUri(asset.uri, destinationPath);
      return asset.name;
    },

    shareFile: async (path, mimeType) => shareAsync(await fileStorage.getUri(path), { mimeType }),
  };
}
