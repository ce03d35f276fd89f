import { Platform } from 'react-native';

import { nativeAuthentication, nativeScreenCapture } from '@test/native-mocks/authentication-mock';

import { deviceAuthentication } from './device-authentication';

const isAndroid = Platform.OS === 'android';

test.each([
  ['no passcode', false, 0],
  ['only a passcode', true, 1],
  ['biometrics', true, 3],
])('with %s, isAvailable resolves to %s', async (_description, expectedResult, securityLevel) => {
  nativeAuthentication.getEnrolledLevelAsync.mockResolvedValue(securityLevel);

  expect(await deviceAuthentication.isAvailable()).toBe(expectedResult);
});

test('the prompt shows promptMessage and keeps the passcode fallback', async () => {
  expect(await deviceAuthentication.authenticate('Unlock Tallyslip')).toBe('succeeded');

  const [options] = nativeAuthentication.authenticateAsync.mock.lastCall;
  expect(options.promptMessage).toBe('Unlock Tallyslip');
  expect(options.disableDeviceFallback).toBeUndefined();
});

test('a device without a passcode is "unavailable" without a prompt', async () => {
  nativeAuthentication.getEnrolledLevelAsync.mockResolvedValue(0);

  expect(await deviceAuthentication.authenticate('Unlock')).toBe('unavailable');
  expect(nativeAuthentication.authenticateAsync).not.toHaveBeenCalled();
});

test.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['app_cancel', 'cancelled'],
  ['lockout', 'failed'],
  ['not_available', 'failed'],
  ['unknown: -1004, User interaction required', 'failed'],
  ['not_enrolled', isAndroid ? 'unavailable' : 'failed'],
  ['passcode_not_set', isAndroid ? 'failed' : 'unavailable'],
])('the native error "%s" is "%s"', async (error, expectedResult) => {
  nativeAuthentication.authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await deviceAuthentication.authenticate('Unlock')).toBe(expectedResult);
});

test.each(['getEnrolledLevelAsync', 'authenticateAsync'])(
  'a rejection of %s is "failed"',
  async (methodName) => {
    nativeAuthentication[methodName].mockRejectedValue(new Error('no current activity'));

    expect(await deviceAuthentication.authenticate('Unlock')).toBe('failed');
  },
);

test('only Android cancels an earlier prompt first', async () => {
  await deviceAuthentication.authenticate('Unlock');

  expect(nativeAuthentication.cancelAuthenticate).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test('only iOS blurs the app switcher preview, at full intensity', async () => {
  await deviceAuthentication.hideAppSwitcherPreview();

  expect(nativeScreenCapture.enableAppSwitcherProtection.mock.calls).toEqual(
    isAndroid ? [] : [[1]],
  );
});
