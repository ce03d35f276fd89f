import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, Notifications } from '@/services/notifications';

const CHANNEL_ID = 'budget-alerts';

async function resolvePermission({
  status,
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): Promise<NotificationPermission> {
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  // Android reports granted even when the app's notifications, or this channel, are switched off.
  return status === 'denied' || (await isAndroidChannelBlocked()) ? 'denied' : 'granted';
}

async function isAndroidChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await ExpoNotifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === ExpoNotifications.AndroidImportance.NONE;
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Budget alerts',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

export function createDeviceNotifications(): Notifications {
  // Alerts follow a save, so they are sent while the app is in the foreground.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => resolvePermission(await ExpoNotifications.getPermissionsAsync()),

    async requestPermission() {
      // Android shows the permission prompt only once a channel exists.
      await createAndroidChannel();
      return resolvePermission(await ExpoNotifications.requestPermissionsAsync());
    },

    async send({ title, body, path }) {
      await createAndroidChannel();
      await ExpoNotifications.scheduleNotificationAsync({
        content: { title, body, data: { path } },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
      });
    },

    subscribeToTaps(listener) {
      function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
        const path = response?.notification.request.content.data?.path;
        if (typeof path !== 'string') return;
        ExpoNotifications.clearLastNotificationResponse();
        listener(path);
      }

      handleResponse(ExpoNotifications.getLastNotificationResponse());
      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
