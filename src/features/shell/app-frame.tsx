import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ConfirmProvider } from '@/components/confirm-provider';
import { OverlayBackground, OverlayStackProvider } from '@/components/overlay-stack';
import { ToastProvider } from '@/components/toast-provider';
import { AppLockGate } from '@/features/app-lock/app-lock-gate';
import { ThemeProvider } from '@/theme/theme-provider';
import { palettes } from '@/theme/tokens';
import { type ThemePreference, usePreferredColorScheme } from '@/theme/use-preferred-color-scheme';

/** Applies the theme and stacks the layers above every screen: sheets, dialogs, toasts, app lock. */
export function AppFrame({
  theme = 'system',
  children,
}: PropsWithChildren<{ theme?: ThemePreference }>): ReactNode {
  const colorScheme = usePreferredColorScheme(theme);

  useEffect(() => {
    // The native root view shows during screen transitions.
    void setBackgroundColorAsync(palettes[colorScheme].background);
  }, [colorScheme]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider preload={false}>
        <ThemeProvider colorScheme={colorScheme}>
          <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
          <OverlayStackProvider>
            <AppLockGate onReady={hideSplashScreen}>
              <ToastProvider>
                <ConfirmProvider>
                  <BottomSheetModalProvider>
                    <OverlayBackground>{children}</OverlayBackground>
                  </BottomSheetModalProvider>
                </ConfirmProvider>
              </ToastProvider>
            </AppLockGate>
          </OverlayStackProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
