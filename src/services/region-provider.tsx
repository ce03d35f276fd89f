import { replaceEqualDeep } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, type ReactNode, useState } from 'react';

import type { Region } from '@/lib/region/region';

import { useServices } from './services-context';
import { useForegroundEffect } from './use-foreground-effect';
import { useRequiredContext } from './use-required-context';

const RegionContext = createContext<Region | null>(null);

export function RegionProvider({ children }: PropsWithChildren): ReactNode {
  const { getRegion } = useServices();
  const [region, setRegion] = useState(getRegion);
  // Android keeps the app running when its region changes.
  useForegroundEffect(() => setRegion(replaceEqualDeep(region, getRegion())));
  return <RegionContext value={region}>{children}</RegionContext>;
}

export function useRegion(): Region {
  return useRequiredContext(RegionContext, 'RegionProvider');
}
