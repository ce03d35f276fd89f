import {
  describeBackupStoreContract,
  expectFailure,
  listNamesAndSizes,
  settleCall,
} from '@test/backup-store-contract';
import { setClock } from '@test/clock';
import { createTemporaryDirectory } from '@test/database';
import { iCloud, SERVER_UNAVAILABLE_CODE } from '@test/native-mocks/icloud-mock';

import { createCloudBackupStore } from './cloud-backup-store';
import { createNodeFileStorage } from '../../dev/node/node-file-storage';

const QUOTA_ERROR_CODE = 4354;

let fileStorage;
let store;

beforeEach(() => {
  setClock();
  // A file URI encodes the space, which the library would not decode.
  fileStorage = createNodeFileStorage(`${createTemporaryDirectory()}/Application Support`);
  store = createCloudBackupStore(fileStorage);
});

function updateAllFiles(changes) {
  for (const file of iCloud.files.values()) Object.assign(file, changes);
}

/** Adds "remote.bin", which another iPhone uploaded. */
function addRemoteFile(overrides = {}) {
  const defaults = { localEntry: 'none', isIndexed: true, isUploaded: true };
  iCloud.files.set('remote.bin', { bytes: Uint8Array.of(4, 5), ...defaults, ...overrides });
}

describeBackupStoreContract(() => ({
  store,
  removeAccount: () => (iCloud.isSignedIn = false),
  exhaustQuota: () => updateAllFiles({ isIndexed: true, uploadErrorCode: QUOTA_ERROR_CODE }),
  disconnectNetwork() {
    iCloud.isOnline = false;
    updateAllFiles({ isIndexed: true, localEntry: 'placeholder' });
  },
}));

describe.each([
  ['only in the index', { localEntry: 'none' }, 2],
  ['an indexed placeholder', { localEntry: 'placeholder' }, 2],
  ['only a placeholder', { localEntry: 'placeholder', isIndexed: false }, null],
])('a file that is %s', (_description, overrides, expectedSize) => {
  beforeEach(() => addRemoteFile(overrides));

  test('is listed once under its real name', async () => {
    expect(await listNamesAndSizes(store)).toEqual([['remote.bin', expectedSize]]);
  });

  test('is downloaded by get', async () => {
    expect([...(await settleCall(store.get('remote.bin')))]).toEqual([4, 5]);
  });

  test('is removed from iCloud by delete', async () => {
    await settleCall(store.delete('remote.bin'));

    expect(iCloud.files.size).toBe(0);
  });
});

test("an earlier attempt's download error does not fail a new download", async () => {
  addRemoteFile({ downloadErrorCode: SERVER_UNAVAILABLE_CODE });

  expect([...(await settleCall(store.get('remote.bin')))]).toEqual([4, 5]);
});

test('a persistent download error is "offline" within 5 seconds', async () => {
  addRemoteFile({ downloadErrorCode: SERVER_UNAVAILABLE_CODE });
  iCloud.isOnline = false;
  const startTimeMs = Date.now();

  await expectFailure(store.get('remote.bin'), 'offline');

  expect(Date.now() - startTimeMs).toBeLessThan(5000);
});

test('a file is pending until iCloud reports it uploaded', async () => {
  await store.put('a.bin', Uint8Array.of(1));
  expect(await store.list()).toEqual([{ name: 'a.bin', size: 1, isUploadPending: true }]);

  updateAllFiles({ isIndexed: true, isUploaded: true });

  expect(await store.list()).toEqual([{ name: 'a.bin', size: 1, isUploadPending: false }]);
});

test('put succeeds again once the quota error has cleared', async () => {
  addRemoteFile({ uploadErrorCode: QUOTA_ERROR_CODE });
  await store.list();

  updateAllFiles({ uploadErrorCode: undefined });

  await expect(store.put('a.bin', Uint8Array.of(1))).resolves.toBeUndefined();
});

test('a failed transfer leaves no temporary file', async () => {
  iCloud.isSignedIn = false;

  await expectFailure(store.put('a.bin', Uint8Array.of(1)), 'signed-out');

  expect(await fileStorage.listDirectory('cache')).toEqual(['icloud-transfers']);
  expect(await fileStorage.listDirectory('cache/icloud-transfers')).toEqual([]);
});
