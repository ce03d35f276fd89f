import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/components/use-announcement';
import { ReceiptImage } from '@/features/receipts/receipt-image';
import { useTheme } from '@/theme/theme-provider';

import { ScanLayout } from './scan-layout';

const STATUS_TEXT = 'Reading your receipt…';

interface ReadingStateProps {
  imageUri: string;
  onCancel: () => void;
}

export function ReadingState({ imageUri, onCancel }: ReadingStateProps): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(STATUS_TEXT);

  return (
    <ScanLayout
      caption={
        <>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Text variant="label" className="shrink">
            {STATUS_TEXT}
          </Text>
        </>
      }
      controls={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      <ReceiptImage uri={imageUri} contentFit="cover" />
    </ScanLayout>
  );
}
