import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';

import { ReceiptImage } from './receipt-image';
import { useReceiptUri } from './use-receipt-uri';

interface ReceiptThumbnailProps {
  fileName: string;
  sizeClassName: string;
}

export function ReceiptThumbnail({ fileName, sizeClassName }: ReceiptThumbnailProps): ReactNode {
  const { uri, handleDecodeError } = useReceiptUri(fileName);
  return (
    <View
      className={`items-center justify-center overflow-hidden rounded-lg border border-divider bg-surface-muted ${sizeClassName}`}
    >
      {uri === null && <Icon icon={ImageOff} color="content-muted" />}
      {uri ? <ReceiptImage uri={uri} contentFit="cover" onError={handleDecodeError} /> : null}
    </View>
  );
}
