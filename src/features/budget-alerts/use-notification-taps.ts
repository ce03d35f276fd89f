import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services/services-context';

// On Android the path comes from intent extras, which another app can set to any URL.
const BUDGET_PATH_PATTERN = /^\/budget\/[\w-]+$/;

/** Opens the budget that a tapped alert names, also when the tap launched the app. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  useEffect(
    () =>
      notifications.subscribeToTaps((path) => {
        if (BUDGET_PATH_PATTERN.test(path)) router.navigate(path);
      }),
    [notifications],
  );
}
