import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAutomaticBackup } from '@/features/backup/use-automatic-backup';
import { useNotificationTaps } from '@/features/budget-alerts/use-notification-taps';
import { useCsvCacheCleanup } from '@/features/import-export/use-csv-cache-cleanup';
import { useReceiptStartup } from '@/features/receipts/use-receipt-startup';
import { useDueTransactions } from '@/features/recurrence/use-due-transactions';
import { ANIMATION_DURATION_MS } from '@/theme/tokens';

// Modal screens are stack cards that slide up. iOS presents a native modal above the root view,
// where it would cover sheets, dialogs, toasts and the app lock.
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: ANIMATION_DURATION_MS,
  gestureDirection: 'vertical',
  // Only a swipe that starts in the header dismisses, so that the keypad never does.
  gestureResponseDistance: { bottom: 130 },
};

export function MainNavigator(): ReactNode {
  const isMotionReduced = useReducedMotion();
  useDueTransactions();
  useNotificationTaps();
  useReceiptStartup();
  useCsvCacheCleanup();
  useAutomaticBackup();

  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        ...(route.name.startsWith('(modals)/') && MODAL_OPTIONS),
        ...(isMotionReduced && { animation: 'fade' }),
      })}
    >
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
