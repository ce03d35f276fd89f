import { registerTaskAsync } from 'expo-background-task';
import { digest } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { defineTask } from 'expo-task-manager';

import { defineBackgroundTask } from './background-task';
import { deviceCryptography } from './device-cryptography';
import { createDeviceFileSharing } from './device-file-sharing';
import { deviceFileStorage as fileStorage } from './device-file-storage';
import { deviceSecureStorage } from './device-secure-storage';
import { openSqliteConnection } from './sqlite';

// expo-file-system runs on the in-memory native module that its package provides for Jest.
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: jest.fn(),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const FILE_PATH = 'documents/outer/inner/file.bin';

beforeEach(async () => {
  await fileStorage.deletePath('documents/outer');
  await fileStorage.writeFile(FILE_PATH, Uint8Array.of(1, 2, 3));
});

describe('deviceFileStorage', () => {
  test('writeFile replaces a longer file', async () => {
    await fileStorage.writeFile(FILE_PATH, Uint8Array.of(9));

    expect([...(await fileStorage.readFile(FILE_PATH))]).toEqual([9]);
  });

  test('appendFile creates a file and then extends it', async () => {
    await fileStorage.appendFile('documents/outer/new/log', Uint8Array.of(1));
    await fileStorage.appendFile('documents/outer/new/log', Uint8Array.of(2));

    expect([...(await fileStorage.readFile('documents/outer/new/log'))]).toEqual([1, 2]);
  });

  test('readFileRange stops at the end of the file', async () => {
    expect([...(await fileStorage.readFileRange(FILE_PATH, 1, 10))]).toEqual([2, 3]);
  });

  test('getFileSize is null for a missing file', async () => {
    expect(await fileStorage.getFileSize('documents/missing')).toBeNull();
  });

  test('copyFile keeps the source', async () => {
    await fileStorage.copyFile(FILE_PATH, 'documents/outer/inner/copy.bin');

    const names = await fileStorage.listDirectory('documents/outer/inner');
    expect(names.sort()).toEqual(['copy.bin', 'file.bin']);
  });

  test('deletePath deletes a directory with its contents', async () => {
    await fileStorage.deletePath('documents/outer');

    expect(await fileStorage.listDirectory('documents/outer/inner')).toEqual([]);
  });

  test('a path that leaves its root is rejected', async () => {
    await expect(fileStorage.readFile('cache/../secret')).rejects.toThrow(RangeError);
  });
});

describe('createDeviceFileSharing', () => {
  const fileSharing = createDeviceFileSharing(fileStorage);

  test("pickFile moves the picker's copy to destinationPath", async () => {
    const uri = await fileStorage.getUri(FILE_PATH);
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'My backup' }] });

    expect(await fileSharing.pickFile('documents/outer/inner/picked')).toBe('My backup');
    expect(await fileStorage.listDirectory('documents/outer/inner')).toEqual(['picked']);
  });

  test('pickFile resolves to null on cancellation', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await fileSharing.pickFile('cache/picked')).toBeNull();
  });

  test('shareFile passes a file URI and the MIME type', async () => {
    await fileSharing.shareFile('cache/backup.tar', 'application/x-tar');

    expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/backup.tar', {
      mimeType: 'application/x-tar',
    });
  });
});

test('computeSha256 hashes only the bytes of a view', async () => {
  digest.mockImplementation((algorithm, bytes) => crypto.subtle.digest(algorithm, bytes.buffer));

  expect(await deviceCryptography.computeSha256(Buffer.from('xabcx').subarray(1, 4))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('a secure value is stored for this device only', async () => {
  await deviceSecureStorage.setItem('key', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

describe('openSqliteConnection', () => {
  test('never shares a native connection', async () => {
    await openSqliteConnection(':memory:');

    expect(openDatabaseAsync).toHaveBeenCalledWith(':memory:', { useNewConnection: true });
  });

  test('close waits for a running query', async () => {
    const nativeCalls = [];
    const result = { getAllAsync: async () => nativeCalls.push('getAllAsync') };
    openDatabaseAsync.mockResolvedValueOnce({
      prepareAsync: async () => ({ executeAsync: async () => result }),
      closeAsync: async () => nativeCalls.push('closeAsync'),
    });
    const connection = await openSqliteConnection(':memory:');

    await Promise.all([connection.executeQuery('SELECT 1'), connection.close()]);

    expect(nativeCalls).toEqual(['getAllAsync', 'closeAsync']);
  });
});

describe('defineBackgroundTask', () => {
  test('registers the task with an interval in minutes', () => {
    defineBackgroundTask('task', async () => {});

    expect(registerTaskAsync).toHaveBeenCalledWith('task', { minimumInterval: 360 });
  });

  test.each([
    ['success', () => Promise.resolve(), 1],
    ['failure', () => Promise.reject(new Error('offline')), 2],
  ])('reports %s to the system', async (_outcome, runTask, expectedResult) => {
    defineBackgroundTask('task', runTask);

    const [, executor] = defineTask.mock.lastCall;
    expect(await executor()).toBe(expectedResult);
  });
});
