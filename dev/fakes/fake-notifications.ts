import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '@/services/notifications';

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  /** What the owner answers when the permission is undetermined. */
  promptResponse: NotificationPermission;
  deliveredNotifications: LocalNotification[];
  /** A tap before any listener has subscribed is the tap that launches the app. */
  tapNotification(path: string): void;
}

export function createFakeNotifications(
  permission: NotificationPermission = 'granted',
  onDelivered?: (notification: LocalNotification) => void,
): FakeNotifications {
  let tapListener: ((path: string) => void) | null = null;
  let launchPath: string | null = null;

  const notifications: FakeNotifications = {
    permission,
    promptResponse: 'granted',
    deliveredNotifications: [],
    getPermission: async () => notifications.permission,

    async requestPermission() {
      if (notifications.permission === 'undetermined')
        notifications.permission = notifications.promptResponse;
      return notifications.permission;
    },

    async send(notification) {
      if (notifications.permission !== 'granted') return;
      notifications.deliveredNotifications.push(notification);
      onDelivered?.(notification);
    },

    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchPath) listener(launchPath);
      launchPath = null;
      return () => {
        tapListener = null;
      };
    },

    tapNotification(path) {
      if (tapListener) tapListener(path);
      else launchPath = path;
    },
  };
  return notifications;
}
