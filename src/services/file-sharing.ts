import type { StoragePath } from './file-storage';

/** Exchanges files with other apps through the system's document picker and share sheet. */
export interface FileSharing {
  /**
   * Stores a copy of the file that the owner picks at destinationPath. Resolves to its display
   * name, or to null when the owner cancels.
   */
  pickFile(destinationPath: StoragePath): Promise<string | null>;
  /** Resolves when the share sheet closes. The receiving app may still be reading the file. */
  shareFile(path: StoragePath, mimeType: string): Promise<void>;
}
