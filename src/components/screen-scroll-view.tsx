import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Room above the keyboard for a field's error message and the ActionBar.
const FOCUSED_FIELD_OFFSET = 132;

interface ScreenScrollViewProps extends PropsWithChildren {
  /** Defaults to the bottom safe-area inset plus a margin. */
  bottomPadding?: number;
}

/** A screen's scrolling body, with the gutter. It keeps the focused field above the keyboard. */
export function ScreenScrollView({ bottomPadding, children }: ScreenScrollViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomPadding ?? insets.bottom + 24 }}
    >
      <View className="grow gap-3 px-gutter">{children}</View>
    </KeyboardAwareScrollView>
  );
}
