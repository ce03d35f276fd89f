import type { AppStateStatus } from 'react-native';

import type { AuthenticationResult } from '@/services/device-authentication';
import type { Services } from '@/services/services';

import {
  findPendingExemption,
  isExemptionValid,
  type LockExemption,
  runWithoutLocking,
} from './run-without-locking';

/** Not in the database: the lock must hold when that cannot open, and no restore may change it. */
export const APP_LOCK_STORAGE_KEY = 'app-lock-enabled';

export interface AppLockState {
  /** "suspended" lasts until the app is next active, when it becomes "locked" or "unlocked". */
  status: 'loading' | 'suspended' | 'locked' | 'unlocked';
  isEnabled: boolean;
  hasUnlockFailed: boolean;
}

export interface AppLock {
  getState(): AppLockState;
  /** Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  loadSetting(): Promise<void>;
  handleAppStateChange(appState: AppStateStatus): void;
  requestUnlock(): Promise<void>;
  /** Authenticates first. The setting has changed only when the result is "succeeded". */
  setEnabled(isEnabled: boolean): Promise<AuthenticationResult>;
}

export function createAppLock({
  secureStorage,
  deviceAuthentication,
}: Pick<Services, 'secureStorage' | 'deviceAuthentication'>): AppLock {
  const listeners = new Set<() => void>();
  let state: AppLockState = { status: 'loading', isEnabled: false, hasUnlockFailed: false };
  let appState: AppStateStatus = 'unknown';
  let resumeExemption: LockExemption | undefined;

  function updateState(changes: Partial<AppLockState>): void {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  /** The app resumes without a prompt only if exemption is still valid by then. */
  function suspendApp(exemption?: LockExemption): void {
    resumeExemption = exemption;
    updateState({ status: 'suspended' });
  }

  function handleForeground(): void {
    if (state.status !== 'suspended') return;
    if (isExemptionValid(resumeExemption)) updateState({ status: 'unlocked' });
    else void requestUnlock();
  }

  function handleBackground(): void {
    if (!state.isEnabled) return;
    const exemption = findPendingExemption();
    if (state.status === 'unlocked') suspendApp(exemption);
    // Android's passcode screen is another activity. Suspending for it would prompt in a loop.
    else if (state.status === 'locked' && !isExemptionValid(exemption)) suspendApp();
  }

  function authenticateOwner(promptMessage: string): Promise<AuthenticationResult> {
    return runWithoutLocking(() => deviceAuthentication.authenticate(promptMessage));
  }

  async function requestUnlock(): Promise<void> {
    updateState({ status: 'locked', hasUnlockFailed: false });
    const result = await authenticateOwner('Unlock Tallyslip');
    // Without a passcode no prompt can succeed, so staying locked would lock the owner out.
    const isAllowed = result === 'succeeded' || result === 'unavailable';

    if (!isAllowed) updateState({ hasUnlockFailed: result === 'failed' });
    else if (appState === 'background') suspendApp({ startTimeMs: Date.now() });
    else updateState({ status: 'unlocked' });
  }

  return {
    getState: () => state,
    requestUnlock,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async loadSetting() {
      // An unreadable value counts as enabled, which costs the owner one prompt at worst.
      const value = await secureStorage.getItem(APP_LOCK_STORAGE_KEY).catch(() => 'true');
      const isEnabled = value === 'true';
      updateState({ isEnabled, status: isEnabled ? 'suspended' : 'unlocked' });
      if (appState === 'active') handleForeground();
    },

    // iOS is "inactive" behind Face ID and Control Centre, so that state changes nothing.
    handleAppStateChange(nextAppState) {
      appState = nextAppState;
      if (appState === 'active') handleForeground();
      if (appState === 'background') handleBackground();
    },

    async setEnabled(isEnabled) {
      const result = await authenticateOwner(isEnabled ? 'Turn on app lock' : 'Turn off app lock');
      const isAllowed = result === 'succeeded' || (result === 'unavailable' && !isEnabled);
      if (!isAllowed) return result;

      await secureStorage.setItem(APP_LOCK_STORAGE_KEY, String(isEnabled));
      updateState({ isEnabled });
      return 'succeeded';
    },
  };
}
