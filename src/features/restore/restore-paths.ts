import type { StoragePath } from '@/services/file-storage';

export const RESTORE_DIRECTORY = 'cache/restore';
export const STAGED_IMAGES_DIRECTORY = `${RESTORE_DIRECTORY}/receipts`;

export function getStagedImagePath(imageName: string): StoragePath {
  return `${STAGED_IMAGES_DIRECTORY}/${imageName}`;
}
