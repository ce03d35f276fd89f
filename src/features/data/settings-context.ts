import { createContext } from 'react';

import type { Settings } from '@/database/settings';
import { useRequiredContext } from '@/services/use-required-context';

/** Holds null until onboarding has been completed. */
export const SettingsContext = createContext<Settings | null>(null);

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}
