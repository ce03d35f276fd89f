import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { DetailRow } from '@/components/detail-row';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { useIsShortScreen } from '@/components/use-is-short-screen';
import { ReceiptThumbnail } from '@/features/receipts/receipt-thumbnail';

import type { ReceiptOverlayName } from './receipt-overlay';

interface ReceiptControlProps {
  fileName: string | null;
  onOpen: (name: ReceiptOverlayName) => void;
}

export function ReceiptRow({ fileName, onOpen }: ReceiptControlProps): ReactNode {
  const sizeClassName = useIsShortScreen() ? 'h-10 w-10' : 'h-[88px] w-16';
  if (!fileName) return <DetailRow label="Receipt" value="" onPress={() => onOpen('scanner')} />;
  return (
    <Row aria-label="View receipt" onPress={() => onOpen('viewer')} className="justify-between">
      <Text color="content-muted">Receipt</Text>
      <ReceiptThumbnail fileName={fileName} sizeClassName={sizeClassName} />
    </Row>
  );
}

/** The camera button, or the thumbnail when the form's layout has no ReceiptRow to show it. */
export function ReceiptHeaderButton({
  fileName,
  hasReceiptRow,
  onOpen,
}: ReceiptControlProps & { hasReceiptRow: boolean }): ReactNode {
  if (!fileName || hasReceiptRow) {
    return (
      <IconButton
        icon={Camera}
        label={fileName ? 'Scan again' : 'Attach a receipt'}
        onPress={() => onOpen('scanner')}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label="View receipt"
      onPress={() => onOpen('viewer')}
      className="h-12 w-12 justify-center active:opacity-50"
    >
      <ReceiptThumbnail fileName={fileName} sizeClassName="h-12 w-9" />
    </Pressable>
  );
}
