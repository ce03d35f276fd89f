import { useSettings } from '@/features/data/settings-context';

import { useNotificationPermission } from './use-notification-permission';

/** True when notifications are switched off in the app, or the system has not granted them. */
export function useAreNotificationsOff(): boolean {
  const { notificationsOn } = useSettings();
  const permission = useNotificationPermission();
  return !notificationsOn || (permission !== undefined && permission !== 'granted');
}
