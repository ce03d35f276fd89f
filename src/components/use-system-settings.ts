import { openSettings } from 'expo-linking';

import { useToast } from './toast-provider';

/** Returns a function that opens the app's page in the system Settings. */
export function useSystemSettings(): () => void {
  const { showToast } = useToast();
  return () =>
    openSettings().catch(() =>
      showToast({
        message: "Couldn't open your phone's Settings. Open them from your home screen.",
        isError: true,
      }),
    );
}
