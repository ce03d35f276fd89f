import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { AppState, View, type ViewStyle } from 'react-native';

import { IsContentHiddenContext } from '@/components/use-announcement';
import { useServices } from '@/services/services-context';

import { createAppLock } from './app-lock';
import { AppLockContext, useAppLockState } from './app-lock-context';
import { LockOverlay } from './lock-overlay';

const VISIBLE_STYLE: ViewStyle = { flex: 1 };
const HIDDEN_STYLE: ViewStyle = { flex: 1, opacity: 0, pointerEvents: 'none' };

interface AppLockGateProps extends PropsWithChildren {
  /** Called once it is known whether the lock is enabled. Must keep its identity. */
  onReady: () => void;
}

/**
 * Hides children from the first frame until the app is unlocked. They stay mounted, so an open form
 * keeps its values, and a deep link or notification tap navigates behind the lock.
 */
export function AppLockGate({ onReady, children }: AppLockGateProps): ReactNode {
  const { secureStorage, deviceAuthentication } = useServices();
  const [appLock] = useState(() => createAppLock({ secureStorage, deviceAuthentication }));
  const state = useAppLockState(appLock);
  const isReady = state.status !== 'loading';
  const isHidden = state.status !== 'unlocked';

  useEffect(() => {
    appLock.handleAppStateChange(AppState.currentState);
    void appLock.loadSetting();
    const subscription = AppState.addEventListener('change', appLock.handleAppStateChange);
    return () => subscription.remove();
  }, [appLock]);

  // Amounts stay out of the app switcher whether or not the lock is enabled.
  useEffect(() => void deviceAuthentication.hideAppSwitcherPreview(), [deviceAuthentication]);

  useEffect(() => {
    if (isReady) onReady();
  }, [isReady, onReady]);

  return (
    <AppLockContext value={appLock}>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={isHidden ? HIDDEN_STYLE : VISIBLE_STYLE}
      >
        <IsContentHiddenContext value={isHidden}>{children}</IsContentHiddenContext>
      </View>
      {isHidden && <LockOverlay state={state} onUnlock={appLock.requestUnlock} />}
    </AppLockContext>
  );
}
