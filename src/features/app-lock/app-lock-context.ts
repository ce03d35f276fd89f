import { createContext, useSyncExternalStore } from 'react';

import { useRequiredContext } from '@/services/use-required-context';

import type { AppLock, AppLockState } from './app-lock';

export const AppLockContext = createContext<AppLock | null>(null);

export function useAppLock(): AppLock {
  return useRequiredContext(AppLockContext, 'AppLockGate');
}

export function useAppLockState(appLock: AppLock): AppLockState {
  return useSyncExternalStore(appLock.subscribe, appLock.getState);
}
