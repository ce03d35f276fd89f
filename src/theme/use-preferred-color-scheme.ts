import { useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import type { ColorScheme } from './tokens';

export type ThemePreference = ColorScheme | 'system';

/** Resolves preference, and applies it to native views such as the keyboard and the date picker. */
export function usePreferredColorScheme(preference: ThemePreference): ColorScheme {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    if (preference === 'system') return;
    Appearance.setColorScheme(preference);
    return () => Appearance.setColorScheme('unspecified');
  }, [preference]);

  return preference === 'system' ? systemColorScheme : preference;
}
