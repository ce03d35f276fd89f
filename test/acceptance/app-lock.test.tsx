import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import { APP_LOCK_STORAGE_KEY } from '@/features/app-lock/app-lock';
import { addBudget, addTransaction } from '@test/database';
import {
  flushUpdates,
  pressButton,
  pressByRole,
  setAppState,
  typeAmount,
} from '@test/interactions';
import { renderApp } from '@test/render-app';

import { createFakeDeviceAuthentication } from '../../dev/fakes/fake-device-authentication';

const BALANCE_LABEL = "Today's balance, −€4.50";
const testOnAndroid = Platform.OS === 'android' ? test : () => {};

/** Starts an install whose lock is enabled; scenario answers the first prompt. */
async function renderWithLock(scenario, { services = {}, ...options } = {}) {
  const deviceAuthentication = createFakeDeviceAuthentication(scenario);
  const app = await renderApp({
    ...options,
    services: { deviceAuthentication, ...services },
    async seed(database, { secureStorage }) {
      await secureStorage.setItem(APP_LOCK_STORAGE_KEY, 'true');
      await addTransaction(database, { amountMinor: 450, date: '2027-03-18' });
    },
  });

  return {
    ...app,
    async lockApp() {
      deviceAuthentication.scenario = 'cancels';
      await setAppState('background');
      await setAppState('active');
    },
    async unlockApp() {
      deviceAuthentication.scenario = 'accepts';
      await pressButton('Unlock');
    },
  };
}

function expectOnlyLockScreen() {
  expect(screen.getAllByText(/./).map((element) => element.props.children)).toEqual([
    'Tallyslip is locked',
    'Use your face, fingerprint or passcode to see your entries.',
    'Unlock',
  ]);
}

test('a cold start shows the balance only after the owner unlocks', async () => {
  const { unlockApp } = await renderWithLock('cancels');
  expectOnlyLockScreen();

  await unlockApp();

  expect(screen.getByLabelText(BALANCE_LABEL)).toBeVisible();
});

test('the balance is invisible while the setting is still loading', async () => {
  const secureStorage = { getItem: () => new Promise(() => {}), setItem: async () => {} };

  await renderWithLock('accepts', { services: { secureStorage } });

  expect(screen.getByLabelText(BALANCE_LABEL, { includeHiddenElements: true })).not.toBeVisible();
});

test('a failed prompt says what to do', async () => {
  await renderWithLock('rejects');

  expect(screen.getByText("Couldn't confirm it's you")).toBeVisible();
});

test('a deep link opens only after the owner unlocks', async () => {
  const { unlockApp } = await renderWithLock('cancels', { url: '/recurrence-rules' });
  expectOnlyLockScreen();

  await unlockApp();

  expect(screen.getByRole('heading', { name: 'Repeating entries' })).toBeVisible();
});

test('a notification tap opens only after the owner unlocks', async () => {
  const { database, services, unlockApp } = await renderWithLock('cancels');
  const budgetPath = `/budget/${await addBudget(database)}`;
  await act(async () => services.notifications.tapNotification(budgetPath));
  await flushUpdates();
  expectOnlyLockScreen();

  await unlockApp();

  expect(screen).toHavePathname(budgetPath);
});

test('an open form keeps its values across a lock', async () => {
  const { lockApp, unlockApp } = await renderWithLock('accepts', { url: '/transaction/new' });
  await typeAmount('7.25');
  await pressButton('Food');

  await lockApp();
  await unlockApp();

  expect(screen.getByRole('button', { name: 'Save €7.25' })).toBeVisible();
});

test.each([
  ['sheet', [/^Note/], 'Done'],
  ['dialog', ['Close'], 'Discard'],
  ['toast', ['Food', 'Save €7.00'], 'Entry saved'],
])('the lock hides an open %s', async (_overlay, buttonNames, overlayText) => {
  const { lockApp } = await renderWithLock('accepts');
  await pressButton('Add an entry');
  await typeAmount('7');
  for (const name of buttonNames) await pressButton(name);
  expect(screen.getByText(overlayText)).toBeOnTheScreen();

  await lockApp();

  expectOnlyLockScreen();
});

test('the lock covers the screen for a database that cannot open', async () => {
  const openDatabase = () => Promise.reject(new Error('disk I/O error'));

  await renderWithLock('cancels', { services: { openDatabase } });

  expectOnlyLockScreen();
});

testOnAndroid('Android Back leaves the app instead of closing the hidden screen', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  const { lockApp } = await renderWithLock('accepts');
  await pressButton('Add an entry');
  await lockApp();

  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(exitApp).toHaveBeenCalledTimes(1);
  expect(screen).toHavePathname('/transaction/new');
});

test('the app switcher preview is hidden even when the lock is off', async () => {
  const deviceAuthentication = createFakeDeviceAuthentication();
  const hidePreview = jest.spyOn(deviceAuthentication, 'hideAppSwitcherPreview');

  await renderApp({ services: { deviceAuthentication } });

  expect(hidePreview).toHaveBeenCalledTimes(1);
});

describe('the switch in Settings', () => {
  test('turning it on locks the next launch', async () => {
    const { services, restartApp } = await renderApp({ url: '/settings' });

    await pressByRole('switch', 'App lock');
    services.deviceAuthentication.scenario = 'cancels';
    await restartApp();

    expectOnlyLockScreen();
  });

  test('it stays off and asks for a passcode on a phone without one', async () => {
    const deviceAuthentication = createFakeDeviceAuthentication('unavailable');
    await renderApp({ url: '/settings', services: { deviceAuthentication } });

    await pressByRole('switch', 'App lock');

    expect(screen.getByText(/Set a passcode in your phone's settings first/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
  });

  test('it stays off and says so when the setting cannot be saved', async () => {
    const { services } = await renderApp({ url: '/settings' });
    jest.spyOn(services.secureStorage, 'setItem').mockRejectedValue(new Error('keystore error'));

    await pressByRole('switch', 'App lock');

    expect(screen.getByText("Couldn't change app lock. Try again.")).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
  });
});
