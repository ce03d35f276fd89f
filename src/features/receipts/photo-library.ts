import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { runWithoutLocking } from '@/features/app-lock/run-without-locking';

/**
 * Opens the system picker, which needs no permission. Returns the URI of a temporary copy of the
 * picked image, or null when the owner cancels.
 */
export async function pickLibraryImage(): Promise<string | null> {
  const { assets } = await runWithoutLocking(() =>
    launchImageLibraryAsync({ mediaTypes: 'images', shouldDownloadFromNetwork: true }),
  );
  return assets?.[0]?.uri ?? null;
}

/** Returns the result of a picker that was open when Android destroyed the activity, once. */
export async function findPendingLibraryImage(): Promise<string | null> {
  const result = await getPendingResultAsync();
  if (!result || !('assets' in result)) return null;
  return result.assets?.[0]?.uri ?? null;
}
