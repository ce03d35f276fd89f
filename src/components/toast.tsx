import { useSegments } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useEffect } from 'react';
import { Pressable } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS } from '@/theme/tokens';

import { Icon } from './icon';
import { Text } from './text';
import { type LinkAction, TextLink } from './text-link';
import { useAnnouncement } from './use-announcement';

const SHORT_TIMEOUT_MS = 3000;
const LONG_TIMEOUT_MS = 7000;
// The height of the tab bar and the floating actions.
const TAB_SCREEN_OFFSET = 160;
const ACTION_BAR_OFFSET = 80;

export interface ToastOptions {
  message: string;
  action?: LinkAction;
  isError?: boolean;
}

export function Toast({
  message,
  action,
  isError = false,
  onDismiss,
}: ToastOptions & { onDismiss: () => void }): ReactNode {
  const insets = useSafeAreaInsets();
  const segments: string[] = useSegments();
  const bottomOffset = segments.includes('(tabs)') ? TAB_SCREEN_OFFSET : ACTION_BAR_OFFSET;
  const timeoutMs = action || isError ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
  // An error appears at the top, where it covers neither a form's keypad nor its Save button, and
  // where the keyboard cannot cover it.
  const position = isError ? { top: insets.top + 60 } : { bottom: insets.bottom + bottomOffset };

  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(onDismiss, timeoutMs);
    return () => clearTimeout(timer);
  }, [onDismiss, timeoutMs]);

  return (
    <Animated.View
      entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
      style={{ position: 'absolute', left: 20, right: 20, ...position }}
    >
      <Pressable
        accessible={false}
        onPress={onDismiss}
        className={`min-h-button flex-row items-center gap-3 rounded-button px-4 ${isError ? 'bg-danger-content' : 'bg-inverse-surface'}`}
      >
        <Icon
          icon={isError ? CircleAlert : CircleCheck}
          color={isError ? 'background' : 'primary'}
        />
        <Text
          role="alert"
          variant="label"
          color={isError ? 'background' : 'inverse-content'}
          className="flex-1 py-3"
        >
          {message}
        </Text>
        {action && (
          <TextLink
            {...action}
            color={isError ? 'background' : 'primary'}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </Pressable>
    </Animated.View>
  );
}
