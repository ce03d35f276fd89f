import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Holds a screen's main buttons at its bottom edge, and above the keyboard while that is open. */
export function ActionBar({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        className="gap-2 bg-background px-gutter pt-3"
        style={{ paddingBottom: insets.bottom + 14 }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
