import {
  describeBackupStoreContract,
  expectFailure,
  listNamesAndSizes,
} from '@test/backup-store-contract';
import { setClock } from '@test/clock';
import { addDriveFile, createErrorResponse, drive } from '@test/native-mocks/google-drive-mock';
import { APP_DATA_SCOPE, google, nativeSignIn } from '@test/native-mocks/google-sign-in-mock';
import { createNativeError } from '@test/native-mocks/native-error';

import { createCloudBackupStore } from './cloud-backup-store';

let store;

beforeEach(() => {
  setClock();
  store = createCloudBackupStore();
});

describeBackupStoreContract(() => ({
  store,
  removeAccount: () => (google.user = null),
  exhaustQuota: () => (drive.isFull = true),
  disconnectNetwork: () => (google.isOnline = false),
}));

describe('files', () => {
  test('list reads every page', async () => {
    for (const name of ['a', 'b', 'c', 'd', 'e']) addDriveFile(name, Uint8Array.of(1));

    expect((await store.list()).map(({ name }) => name)).toEqual(['a', 'b', 'c', 'd', 'e']);
  });

  test('the newest of several files with one name is listed and read', async () => {
    addDriveFile('a.bin', new Uint8Array());
    addDriveFile('a.bin', Uint8Array.of(7, 8));

    expect(await listNamesAndSizes(store)).toEqual([['a.bin', 2]]);
    expect([...(await store.get('a.bin'))]).toEqual([7, 8]);
  });

  test('delete removes the duplicates that concurrent puts created', async () => {
    await Promise.all([store.put('a.bin', Uint8Array.of(1)), store.put('a.bin', Uint8Array.of(1))]);
    expect(drive.files).toHaveLength(2);

    await store.delete('a.bin');

    expect(drive.files).toEqual([]);
  });

  test('concurrent deletes of one file both resolve', async () => {
    addDriveFile('a.bin', Uint8Array.of(1));

    await Promise.all([store.delete('a.bin'), store.delete('a.bin')]);

    expect(drive.files).toEqual([]);
  });

  test('a failed put keeps the file that it would replace', async () => {
    addDriveFile('a.bin', Uint8Array.of(1));
    drive.isFull = true;

    await expectFailure(store.put('a.bin', Uint8Array.of(2, 3)), 'storage-full');

    expect(await listNamesAndSizes(store)).toEqual([['a.bin', 1]]);
  });

  test.each([
    [403, 'userRateLimitExceeded'],
    [503, 'backendError'],
  ])('status %i with reason %s is "refused"', async (status, reason) => {
    fetch.mockResolvedValueOnce(createErrorResponse(status, reason));

    await expectFailure(store.list(), 'refused');
  });

  test('a successful response without a file list is "refused", not an empty list', async () => {
    fetch.mockResolvedValueOnce(createErrorResponse(200, 'unexpectedBody'));

    await expectFailure(store.list(), 'refused');
  });
});

describe('access tokens', () => {
  test('concurrent calls replace an expired token once and then succeed', async () => {
    google.validToken = 'token-2';

    await expect(Promise.all([store.list(), store.list()])).resolves.toEqual([[], []]);

    expect(nativeSignIn.clearCachedAccessToken.mock.calls).toEqual([['token-1']]);
  });

  test('a second 401 is "signed-out" and is not retried', async () => {
    fetch.mockResolvedValue(createErrorResponse(401, 'authError'));

    await expectFailure(store.list(), 'signed-out');

    expect(fetch).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['signInSilently', '7', '7: ', 'offline'],
    ['getTokens', 'getTokens', 'NetworkError', 'offline'],
    [
      'getTokens',
      'getTokens',
      'Cannot attempt recovery auth because app is not in foreground.',
      'signed-out',
    ],
    ['signInSilently', '10', 'DEVELOPER_ERROR', 'refused'],
  ])('%s rejecting with code %s and "%s" is "%s"', async (methodName, code, message, failure) => {
    nativeSignIn[methodName].mockRejectedValueOnce(createNativeError(code, message));

    await expectFailure(store.list(), failure);
  });

  test('a failed token request is not cached', async () => {
    nativeSignIn.getTokens.mockRejectedValueOnce(createNativeError('getTokens', 'NetworkError'));
    await expectFailure(store.list(), 'offline');

    await expect(store.list()).resolves.toEqual([]);
  });

  test('withdrawn consent signs the device out', async () => {
    google.hasConsent = false;

    await expectFailure(store.list(), 'signed-out');

    expect(await store.isSignedIn()).toBe(false);
  });
});

describe('sign-in', () => {
  test('the app-data scope is the only Drive scope requested', () => {
    expect(nativeSignIn.configure).toHaveBeenCalledWith({ scopes: [APP_DATA_SCOPE] });
  });

  test.each([
    ['grants the scope', true, { scopes: [APP_DATA_SCOPE] }],
    ['withholds the scope', false, { scopes: ['email'] }],
    ['cancels', false, null],
  ])('when the owner %s, signIn resolves to %s', async (_action, expectedResult, promptedUser) => {
    Object.assign(google, { user: null, promptedUser });

    expect(await store.signIn()).toBe(expectedResult);
  });

  test('signIn asks again after the scope was withheld', async () => {
    google.user = { scopes: ['email'] };

    expect(await store.signIn()).toBe(true);
  });

  test('signIn is "refused" without Google Play services', async () => {
    const error = createNativeError('PLAY_SERVICES_NOT_AVAILABLE');
    nativeSignIn.playServicesAvailable.mockRejectedValueOnce(error);

    await expectFailure(store.signIn(), 'refused');
  });

  test('signOut discards the token without revoking access for other phones', async () => {
    await store.list();

    await store.signOut();

    await expectFailure(store.list(), 'signed-out');
    expect(nativeSignIn.revokeAccess).not.toHaveBeenCalled();
  });
});
