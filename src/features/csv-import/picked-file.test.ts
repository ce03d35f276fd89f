import { CSV_CACHE_DIRECTORY } from '@/features/import-export/csv-cache';
import { createTestServices } from '@test/database';

import { consumePickedFile, pickCsvFile } from './picked-file';

async function pickText(text) {
  const { fileStorage, cryptography } = createTestServices();
  const pickFile = (path) =>
    fileStorage.writeFile(path, Buffer.from(text)).then(() => '../a b.csv');
  const { cacheId } = await pickCsvFile({ cryptography, fileSharing: { pickFile } });
  return { fileStorage, cacheId };
}

test.each([
  ['read', 'Date,Amount\n2026-05-14,1'],
  ['refused', 'not a table'],
])('deletes a file that was %s from the cache', async (_outcome, text) => {
  const { fileStorage, cacheId } = await pickText(text);

  await Promise.allSettled([consumePickedFile(fileStorage, cacheId)]);

  expect(await fileStorage.listDirectory(CSV_CACHE_DIRECTORY)).toEqual([]);
});

test('refuses an oversized file without reading it', async () => {
  const { fileStorage, cacheId } = await pickText('');
  const readFile = jest.fn();
  const largeFileStorage = { ...fileStorage, readFile, getFileSize: async () => 25_000_001 };

  await expect(consumePickedFile(largeFileStorage, cacheId)).rejects.toMatchObject({
    code: 'tooLarge',
  });
  expect(readFile).not.toHaveBeenCalled();
});
