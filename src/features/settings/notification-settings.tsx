import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { SwitchRow } from '@/components/switch-row';
import { useSystemSettings } from '@/components/use-system-settings';
import { updateSettings } from '@/database/settings';
import { runWithoutLocking } from '@/features/app-lock/run-without-locking';
import { useNotificationPermission } from '@/features/budget-alerts/use-notification-permission';
import { useSettings } from '@/features/data/settings-context';
import { type Operation, useOperation } from '@/features/data/use-operation';

/** Stores notificationsOn. Turning it on also requests the system permission. */
function useNotificationToggle(): Operation<boolean> {
  return useOperation({
    operation: async ({ database, notifications }, notificationsOn: boolean) => {
      await updateSettings(database, { notificationsOn });
      if (notificationsOn) await runWithoutLocking(() => notifications.requestPermission());
    },
    errorMessage: "Couldn't change notifications. Try again.",
  });
}

export function NotificationsRow(): ReactNode {
  const { notificationsOn } = useSettings();
  const toggle = useNotificationToggle();
  return (
    <SwitchRow
      icon={Bell}
      label="Budget notifications"
      value={notificationsOn}
      onChange={toggle.run}
    />
  );
}

/** Shown while notificationsOn is true and the system permission is not granted. */
export function NotificationPermissionBanner(): ReactNode {
  const { notificationsOn } = useSettings();
  const permission = useNotificationPermission();
  const toggle = useNotificationToggle();
  const openSystemSettings = useSystemSettings();
  if (!notificationsOn || permission === undefined || permission === 'granted') return null;

  return (
    <Banner
      icon={BellOff}
      tone="warning"
      title="Your phone is blocking notifications"
      message="Until you allow them, budget alerts show on the Dashboard."
      actions={[
        permission === 'denied'
          ? { label: 'Open Settings', onPress: openSystemSettings }
          : { label: 'Allow notifications', onPress: () => toggle.run(true) },
      ]}
    />
  );
}
