import { runExclusively } from '@/lib/async/run-exclusively';
import type { Services } from '@/services/services';

const INSTALL_ID_KEY = 'backup.installId';
const INSTALL_DIRECTORY = 'documents/install';

/**
 * Returns the prefix of this install's cloud files. The id is valid only while both secure storage
 * and the documents directory have it: a phone-to-phone transfer copies only the directory, and an
 * uninstall on iOS keeps only secure storage. Either way, the earlier backups are never pruned.
 */
export function getInstallId({
  secureStorage,
  fileStorage,
  cryptography,
}: Pick<Services, 'secureStorage' | 'fileStorage' | 'cryptography'>): Promise<string> {
  return runExclusively(secureStorage, async () => {
    const storedId = await secureStorage.getItem(INSTALL_ID_KEY).catch(() => null);
    const fileNames = await fileStorage.listDirectory(INSTALL_DIRECTORY);
    if (storedId && fileNames.includes(storedId)) return storedId;

    const installId = cryptography.createUuid();
    await secureStorage.setItem(INSTALL_ID_KEY, installId);
    await fileStorage.writeFile(`${INSTALL_DIRECTORY}/${installId}`, Uint8Array.of(1));
    return installId;
  });
}
