import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { ThemeProvider } from '@/theme/theme-provider';

interface DarkScreenProps extends PropsWithChildren {
  title: string;
  headerAction?: ReactNode;
  onClose: () => void;
}

/** The frame of the scanner and the viewer, dark in both themes. It needs no route of its own. */
export function DarkScreen({ title, headerAction, onClose, children }: DarkScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ThemeProvider colorScheme="dark">
      <StatusBar style="light" />
      <Screen>
        <View className="min-h-[60px] flex-row items-center gap-1 px-2">
          <IconButton icon={X} label="Close" onPress={onClose} />
          <Text role="heading" variant="heading" className="flex-1">
            {title}
          </Text>
          {headerAction}
        </View>
        <View className="flex-1" style={{ paddingBottom: insets.bottom + 14 }}>
          {children}
        </View>
      </Screen>
    </ThemeProvider>
  );
}
