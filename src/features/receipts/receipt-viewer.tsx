import Camera from 'lucide-react-native/icons/camera';
import ImageOff from 'lucide-react-native/icons/image-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionTiles } from '@/components/action-tiles';
import { EmptyState } from '@/components/empty-state';
import { ScreenScrollView } from '@/components/screen-scroll-view';

import { DarkScreen } from './dark-screen';
import { useReceiptUri } from './use-receipt-uri';
import { ZoomableImage } from './zoomable-image';

interface ReceiptViewerProps {
  fileName: string;
  onReplace: () => void;
  onRemove: () => void;
  onClose: () => void;
}

export function ReceiptViewer({
  fileName,
  onReplace,
  onRemove,
  onClose,
}: ReceiptViewerProps): ReactNode {
  const { uri, handleDecodeError } = useReceiptUri(fileName);
  return (
    <DarkScreen title="Receipt" onClose={onClose}>
      <View className="flex-1">
        {uri ? <ZoomableImage uri={uri} label="Receipt photo" onError={handleDecodeError} /> : null}
        {uri === null && (
          <ScreenScrollView bottomPadding={0}>
            <EmptyState
              icon={ImageOff}
              title="Couldn't find this photo"
              message="It's damaged or no longer on this phone. Replace it, or remove it from the entry."
            />
          </ScreenScrollView>
        )}
      </View>
      <View className="px-gutter pt-3">
        <ActionTiles
          actions={[
            { icon: Camera, label: 'Replace', onPress: onReplace },
            { icon: Trash, label: 'Remove', isDestructive: true, onPress: onRemove },
          ]}
        />
      </View>
    </DarkScreen>
  );
}
