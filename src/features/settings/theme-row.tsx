import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';

import type { SelectionOption } from '@/components/selection';
import { updateSettings } from '@/database/settings';
import { useSettings } from '@/features/data/settings-context';
import { useOperation } from '@/features/data/use-operation';
import type { ThemePreference } from '@/theme/use-preferred-color-scheme';

import { SelectRow } from './select-row';

const THEME_OPTIONS: readonly SelectionOption<ThemePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function ThemeRow(): ReactNode {
  const settings = useSettings();
  const themeChange = useOperation({
    operation: ({ database }, theme: ThemePreference) => updateSettings(database, { theme }),
    errorMessage: "Couldn't change the theme. Try again.",
  });

  return (
    <SelectRow
      icon={SunMoon}
      label="Theme"
      options={THEME_OPTIONS}
      value={settings.theme}
      onChange={themeChange.run}
    />
  );
}
