import { type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, Pressable, View } from 'react-native';

import { Logo } from '@/components/logo';
import { useOverlay } from '@/components/overlay-stack';

import type { AppLockState } from './app-lock';
import { LockScreen, LOGO_SIZE } from './lock-screen';

interface LockOverlayProps {
  state: AppLockState;
  onUnlock: () => void;
}

/** An opaque layer over the whole app. It looks like the splash screen until a prompt is due. */
export function LockOverlay({ state, onUnlock }: LockOverlayProps): ReactNode {
  // Android Back leaves the app instead of closing the hidden screen or sheet.
  useOverlay(true, () => BackHandler.exitApp());

  useEffect(() => {
    // A deep link can open a hidden screen that focuses a text field.
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  return (
    <View className="absolute inset-0 bg-background">
      {state.status === 'locked' ? (
        <LockScreen hasUnlockFailed={state.hasUnlockFailed} onUnlock={onUnlock} />
      ) : (
        // Pressable, because a split-screen window can be visible without being active.
        <Pressable
          role="button"
          aria-label="Unlock"
          onPress={() => onUnlock()}
          className="flex-1 items-center justify-center"
        >
          <Logo size={LOGO_SIZE} />
        </Pressable>
      )}
    </View>
  );
}
