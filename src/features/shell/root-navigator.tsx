import { DefaultTheme, Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { useTheme } from '@/theme/theme-provider';

export function RootNavigator({ isOnboarded }: { isOnboarded: boolean }): ReactNode {
  const { colorScheme, colors } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(main)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="welcome/index" />
          <Stack.Screen name="welcome/alerts" />
          <Stack.Screen name="welcome/restore" />
        </Stack.Protected>
      </Stack>
    </NavigationThemeProvider>
  );
}
