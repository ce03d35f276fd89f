import { DeviceEventEmitter, Platform } from 'react-native';

import { createDeviceNotifications } from './device-notifications';

// expo-notifications' JavaScript runs unchanged above these native modules.
function getNativeModule(fileName: string) {
  return jest.requireActual(`expo-notifications/build/${fileName}`).default;
}

jest.mock('expo-notifications/build/NotificationChannelManager', () => ({
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));

const channelManager = jest.requireMock('expo-notifications/build/NotificationChannelManager');
const emitterModule = getNativeModule('NotificationsEmitterModule');
const handlerModule = getNativeModule('NotificationsHandlerModule');
const permissionsModule = getNativeModule('NotificationPermissionsModule');
const scheduler = getNativeModule('NotificationScheduler');

const IS_ANDROID = Platform.OS === 'android';
const IMPORTANCE_NONE = 2;
const IMPORTANCE_HIGH = 6;
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

/** Stores the response and emits it, as both platforms do. Android serializes data as a string. */
function emitTap(data) {
  const content = IS_ANDROID ? { dataString: JSON.stringify(data) } : { data };
  const response = { notification: { request: { content } } };
  emitterModule.getLastNotificationResponse.mockReturnValue(response);
  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', response);
}

const notifications = createDeviceNotifications();

beforeEach(() => {
  jest.clearAllMocks();
  channelManager.getNotificationChannelAsync.mockResolvedValue(null);
  emitterModule.getLastNotificationResponse.mockReturnValue(null);
  emitterModule.clearLastNotificationResponse.mockImplementation(() =>
    emitterModule.getLastNotificationResponse.mockReturnValue(null),
  );
});

test.each([
  [GRANTED, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  // Android 13 and later, before the first prompt.
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  // Android 13 and later, when areNotificationsEnabled() is false.
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('reads the native permission %j as %s', async (nativePermission, expectedPermission) => {
  permissionsModule.getPermissionsAsync.mockResolvedValue(nativePermission);

  expect(await notifications.getPermission()).toBe(expectedPermission);
});

test('schedules an immediate notification that carries its path', async () => {
  await notifications.send({ title: 'Title', body: 'Body', path: '/budget/1' });

  expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.any(String),
    { title: 'Title', body: 'Body', data: { path: '/budget/1' } },
    IS_ANDROID ? { type: 'channel', channelId: 'budget-alerts' } : null,
  );
});

test('shows a banner while the app is in the foreground', async () => {
  DeviceEventEmitter.emit('onHandleNotification', {
    id: '1',
    notification: { request: { content: {} } },
  });
  await new Promise(setImmediate);

  expect(handlerModule.handleNotificationAsync).toHaveBeenCalledWith(
    '1',
    expect.objectContaining({ shouldShowBanner: true, shouldShowList: true }),
  );
});

test('reports the tap that launched the app to the first subscription only', () => {
  const listener = jest.fn();
  emitTap({ path: '/budget/1' });

  const unsubscribeFunctions = [
    notifications.subscribeToTaps(listener),
    notifications.subscribeToTaps(listener),
  ];

  expect(listener.mock.calls).toEqual([['/budget/1']]);
  for (const unsubscribe of unsubscribeFunctions) unsubscribe();
});

test('reports each tap that has a path, until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = notifications.subscribeToTaps(listener);

  emitTap({ path: '/budget/1' });
  emitTap({});
  unsubscribe();
  emitTap({ path: '/budget/2' });

  expect(listener.mock.calls).toEqual([['/budget/1']]);
});

if (IS_ANDROID) {
  test('creates a high-importance channel before it asks for the permission', async () => {
    permissionsModule.requestPermissionsAsync.mockImplementation(async () => {
      expect(channelManager.setNotificationChannelAsync).toHaveBeenCalledWith('budget-alerts', {
        name: 'Budget alerts',
        importance: IMPORTANCE_HIGH,
      });
      return GRANTED;
    });

    expect(await notifications.requestPermission()).toBe('granted');
  });

  test('reads a channel that the owner has switched off as denied', async () => {
    permissionsModule.getPermissionsAsync.mockResolvedValue(GRANTED);
    channelManager.getNotificationChannelAsync.mockResolvedValue({ importance: IMPORTANCE_NONE });

    expect(await notifications.getPermission()).toBe('denied');
  });
}
