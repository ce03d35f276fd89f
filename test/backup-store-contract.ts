import { type BackupStore, MAX_STORED_FILE_SIZE } from '@/services/backup-store';

import { setClock } from './clock';

/** A signed-in, empty store, and the changes that its provider can undergo. */
interface StoreHarness {
  store: BackupStore;
  removeAccount: () => void;
  exhaustQuota: () => void;
  /** Goes offline with no stored file cached on the device. */
  disconnectNetwork: () => void;
}

const BYTES = Uint8Array.of(1, 2, 3);

/** Runs the fake timers that a polling store waits for. */
export async function settleCall(call: Promise<unknown>) {
  const outcome = call.catch((error) => error);
  await jest.runAllTimersAsync();
  return outcome;
}

export async function expectFailure(call: Promise<unknown>, failure: string) {
  expect(await settleCall(call)).toMatchObject({ name: 'BackupStoreError', failure });
}

export async function listNamesAndSizes(store: BackupStore) {
  const files = await store.list();
  return files.map(({ name, size }) => [name, size]).sort();
}

/** Declares the behaviour that the backup logic may rely on in every BackupStore. */
export function describeBackupStoreContract(createHarness: () => StoreHarness) {
  describe('BackupStore contract', () => {
    let harness: StoreHarness;
    let store: BackupStore;

    beforeEach(() => {
      setClock();
      harness = createHarness();
      store = harness.store;
    });

    test('a new account is signed in and lists no files', async () => {
      expect(await store.isSignedIn()).toBe(true);
      expect(await store.list()).toEqual([]);
    });

    test.each([0, 256, MAX_STORED_FILE_SIZE])(
      'get returns the %i bytes that put stored',
      async (size) => {
        const bytes = new Uint8Array(size).map((_byte, index) => index);

        await store.put('install-1.bin', bytes);

        expect(Buffer.from(await store.get('install-1.bin')).equals(bytes)).toBe(true);
      },
    );

    test('put stores only the range that a subarray covers', async () => {
      await store.put('a.bin', Uint8Array.of(1, 2, 3, 4).subarray(1, 3));

      expect([...(await store.get('a.bin'))]).toEqual([2, 3]);
    });

    test('concurrent puts are listed with their own sizes', async () => {
      await Promise.all([store.put('a.bin', BYTES), store.put('b.bin', new Uint8Array(10))]);

      expect(await listNamesAndSizes(store)).toEqual([
        ['a.bin', 3],
        ['b.bin', 10],
      ]);
    });

    test('put replaces a file with the same name', async () => {
      await store.put('a.bin', BYTES);

      await store.put('a.bin', Uint8Array.of(9));

      expect(await listNamesAndSizes(store)).toEqual([['a.bin', 1]]);
      expect([...(await store.get('a.bin'))]).toEqual([9]);
    });

    test('delete removes only the named file', async () => {
      await store.put('a.bin', BYTES);
      await store.put('a.bin.2', BYTES);

      await store.delete('a.bin');

      expect(await listNamesAndSizes(store)).toEqual([['a.bin.2', 3]]);
    });

    test('delete resolves for a missing file', async () => {
      await expect(store.delete('missing.bin')).resolves.toBeUndefined();
    });

    test('get fails with "not-found" for a missing file', async () => {
      await expectFailure(store.get('missing.bin'), 'not-found');
    });

    test.each(['', '../a.bin', 'a/b.bin', '*', "a' or name != '"])(
      'the name "%s" is refused',
      async (name) => {
        await expectFailure(store.put(name, BYTES), 'refused');
        await expectFailure(store.get(name), 'refused');
        await expectFailure(store.delete(name), 'refused');
      },
    );

    test('put refuses more than MAX_STORED_FILE_SIZE bytes', async () => {
      await expectFailure(store.put('a.bin', new Uint8Array(MAX_STORED_FILE_SIZE + 1)), 'refused');
    });

    test('isSignedIn is false without an account', async () => {
      harness.removeAccount();

      expect(await store.isSignedIn()).toBe(false);
    });

    test.each(['list', 'put', 'get', 'delete'])(
      '%s fails with "signed-out" without an account',
      async (methodName) => {
        harness.removeAccount();

        await expectFailure(store[methodName]('a.bin', BYTES), 'signed-out');
      },
    );

    test('isSignedIn stays true offline', async () => {
      harness.disconnectNetwork();

      expect(await store.isSignedIn()).toBe(true);
    });

    test('get fails with "offline" without a network', async () => {
      await store.put('a.bin', BYTES);
      harness.disconnectNetwork();

      await expectFailure(store.get('a.bin'), 'offline');
    });

    test('a put after list fails with "storage-full" in a full account', async () => {
      await store.put('a.bin', BYTES);
      harness.exhaustQuota();
      await store.list();

      await expectFailure(store.put('b.bin', BYTES), 'storage-full');
    });
  });
}
