import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';
import { useCloseScreen } from './use-close-screen';

interface ScreenHeaderProps extends PropsWithChildren {
  /** Without a title, children fill the header. */
  title?: string;
  /** Shows a close button in place of the back arrow. */
  isModal?: boolean;
}

/** The header of a pushed or modal screen; children are its trailing actions. */
export function ScreenHeader({ title, isModal = false, children }: ScreenHeaderProps): ReactNode {
  const closeScreen = useCloseScreen();
  return (
    <View className="min-h-[60px] flex-row items-center gap-1 px-2">
      <IconButton
        icon={isModal ? X : ChevronLeft}
        label={isModal ? 'Close' : 'Back'}
        onPress={closeScreen}
      />
      {title !== undefined && (
        <Text role="heading" variant="heading" numberOfLines={2} className="flex-1">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}
