import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ReceiptImageProps extends Pick<
  ImageProps,
  'contentFit' | 'allowDownscaling' | 'onLoad' | 'onError'
> {
  uri: string;
}

/** Fills its parent, which handles touches and carries the accessibility label. */
export function ReceiptImage({ uri, ...props }: ReceiptImageProps): ReactNode {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Image
        testID="receipt-image"
        source={{ uri }}
        // The default disk cache would keep a copy of a receipt that the owner has deleted.
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
        {...props}
      />
    </View>
  );
}
