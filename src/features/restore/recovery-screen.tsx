import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';

import { RestoreSources } from './restore-sources';
import { useHardwareBack } from './use-hardware-back';

/** Restore for a database that cannot be opened. No navigator is mounted, so it is not a route. */
export function RecoveryScreen({ onClose }: { onClose: () => void }): ReactNode {
  useHardwareBack(onClose);
  return (
    <Screen>
      <View className="min-h-[60px] flex-row items-center gap-1 px-2">
        <IconButton icon={ChevronLeft} label="Back" onPress={onClose} />
        <Text role="heading" variant="heading">
          Restore
        </Text>
      </View>
      <RestoreSources localData="unreadable" />
    </Screen>
  );
}
