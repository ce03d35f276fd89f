import { setClock } from '@test/clock';

import { APP_LOCK_STORAGE_KEY, createAppLock } from './app-lock';
import { runWithoutLocking } from './run-without-locking';
import { createFakeDeviceAuthentication } from '../../../dev/fakes/fake-device-authentication';
import { createFakeSecureStorage } from '../../../dev/fakes/fake-secure-storage';

let secureStorage;
let deviceAuthentication;
let appLock;
let closeSystemScreen;

beforeEach(async () => {
  setClock('2027-03-18T12:00:00');
  secureStorage = createFakeSecureStorage();
  deviceAuthentication = createFakeDeviceAuthentication();
  await secureStorage.setItem(APP_LOCK_STORAGE_KEY, 'true');
});

afterEach(async () => {
  closeSystemScreen?.();
  await flushPromises();
});

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function launchApp(scenario, appState = 'active') {
  deviceAuthentication.scenario = scenario;
  appLock = createAppLock({ secureStorage, deviceAuthentication });
  appLock.handleAppStateChange(appState);
  await appLock.loadSetting();
  await flushPromises();
}

/** Every later prompt is cancelled, so a lock stays observable. */
async function launchUnlockedApp() {
  await launchApp('accepts');
  deviceAuthentication.scenario = 'cancels';
}

async function leaveApp(durationMs = 0, appState = 'background') {
  appLock.handleAppStateChange(appState);
  await jest.advanceTimersByTimeAsync(durationMs);
}

async function returnToApp() {
  appLock.handleAppStateChange('active');
  await flushPromises();
}

/** Stays pending until closeSystemScreen is called. */
function showSystemScreen() {
  return new Promise((resolve) => (closeSystemScreen = resolve));
}

function getStatus() {
  return appLock.getState().status;
}

describe('launch', () => {
  test('a new install is unlocked without a prompt', async () => {
    secureStorage = createFakeSecureStorage();

    await launchApp('cancels');

    expect(getStatus()).toBe('unlocked');
    expect(deviceAuthentication.promptCount).toBe(0);
  });

  test.each([
    ['accepts', { status: 'unlocked', hasUnlockFailed: false }],
    ['cancels', { status: 'locked', hasUnlockFailed: false }],
    ['rejects', { status: 'locked', hasUnlockFailed: true }],
  ])('a prompt that %s leaves the state %j', async (scenario, expectedState) => {
    await launchApp(scenario);

    expect(appLock.getState()).toMatchObject(expectedState);
  });

  test('a device whose passcode was removed is unlocked', async () => {
    await launchApp('unavailable');

    expect(getStatus()).toBe('unlocked');
  });

  test('an unreadable setting counts as enabled', async () => {
    secureStorage.getItem = jest.fn().mockRejectedValue(new Error('decryption failed'));

    await launchApp('cancels');

    expect(getStatus()).toBe('locked');
  });

  test('a launch in the background prompts only once the app is active', async () => {
    await launchApp('cancels', 'background');
    expect(deviceAuthentication.promptCount).toBe(0);

    await returnToApp();

    expect(deviceAuthentication.promptCount).toBe(1);
  });
});

describe('leaving the app', () => {
  beforeEach(launchUnlockedApp);

  test.each([
    ['background', 'locked'],
    ['inactive', 'unlocked'],
  ])('after the %s state the app is %s', async (appState, expectedStatus) => {
    await leaveApp(0, appState);
    await returnToApp();

    expect(getStatus()).toBe(expectedStatus);
  });

  test.each([
    [60_000, 'unlocked'],
    [60_001, 'locked'],
  ])('after %i ms in a picker the app is %s', async (durationMs, expectedStatus) => {
    void runWithoutLocking(showSystemScreen);

    await leaveApp(durationMs);
    await returnToApp();

    expect(getStatus()).toBe(expectedStatus);
  });

  test('the app is hidden behind a picker, since the return can be late', async () => {
    void runWithoutLocking(showSystemScreen);

    await leaveApp();

    expect(getStatus()).toBe('suspended');
  });

  test('a picker result that arrives before the app is active does not lock it', async () => {
    void runWithoutLocking(showSystemScreen);
    await leaveApp();

    closeSystemScreen();
    await flushPromises();
    await returnToApp();

    expect(getStatus()).toBe('unlocked');
  });

  test('setting the clock back ends a picker exemption', async () => {
    void runWithoutLocking(showSystemScreen);
    await leaveApp();

    jest.setSystemTime(new Date('2027-03-18T11:00:00'));
    await returnToApp();

    expect(getStatus()).toBe('locked');
  });

  test('a picker that rejected leaves no exemption', async () => {
    await runWithoutLocking(() => Promise.reject(new Error('no activity'))).catch(() => {});

    await leaveApp();
    await returnToApp();

    expect(getStatus()).toBe('locked');
  });
});

describe('a passcode screen that moves the app to the background', () => {
  beforeEach(async () => {
    deviceAuthentication.authenticate = jest.fn(showSystemScreen);
    await launchApp('accepts');
    await leaveApp();
  });

  test.each([
    ['succeeded', 'unlocked'],
    ['cancelled', 'locked'],
  ])('a %s prompt leaves the app %s without a second prompt', async (result, expectedStatus) => {
    closeSystemScreen(result);
    await flushPromises();
    await returnToApp();

    expect(getStatus()).toBe(expectedStatus);
    expect(deviceAuthentication.authenticate).toHaveBeenCalledTimes(1);
  });

  test('a success expires when the app stays in the background', async () => {
    closeSystemScreen('succeeded');
    await flushPromises();

    await jest.advanceTimersByTimeAsync(60_001);
    await returnToApp();

    expect(getStatus()).toBe('locked');
  });
});

describe('setEnabled', () => {
  test.each([
    [true, 'accepts', 'true'],
    [true, 'cancels', 'false'],
    [true, 'unavailable', 'false'],
    [false, 'accepts', 'false'],
    [false, 'rejects', 'true'],
    [false, 'unavailable', 'false'],
  ])('%s with the scenario "%s" stores "%s"', async (isEnabled, scenario, expectedValue) => {
    await secureStorage.setItem(APP_LOCK_STORAGE_KEY, String(!isEnabled));
    await launchUnlockedApp();
    deviceAuthentication.scenario = scenario;

    await appLock.setEnabled(isEnabled);

    expect(await secureStorage.getItem(APP_LOCK_STORAGE_KEY)).toBe(expectedValue);
  });

  test('a disabled lock ignores the background', async () => {
    await launchApp('accepts');
    await appLock.setEnabled(false);

    await leaveApp();

    expect(getStatus()).toBe('unlocked');
  });
});
