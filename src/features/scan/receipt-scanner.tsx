import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { IconButton } from '@/components/icon-button';
import { DarkScreen } from '@/features/receipts/dark-screen';
import { pickLibraryImage } from '@/features/receipts/photo-library';

import { useCameraPermission } from './camera';
import { ReadingState } from './reading-state';
import type { ReceiptScan } from './receipt-scan';
import { type NoticeReason, ScanNotice } from './scan-notice';
import { type ImageSource, useReceiptScan } from './use-receipt-scan';
import { Viewfinder } from './viewfinder';

interface ReceiptScannerProps {
  /** Scanned at once. Must keep its identity between renders. */
  initialImageSource?: ImageSource;
  onScanned: (scan: ReceiptScan) => void;
  /** Omitted when the scanner is already above a form. */
  onManualEntry?: () => void;
  onClose: () => void;
}

export function ReceiptScanner({
  initialImageSource,
  onScanned,
  onManualEntry,
  onClose,
}: ReceiptScannerProps): ReactNode {
  const { state, startScan, cancelScan } = useReceiptScan(onScanned);
  const { permission, requestPermission } = useCameraPermission();
  const [hasCameraError, setHasCameraError] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const sourceActions = { onOpenLibrary: () => startScan(pickLibraryImage), onManualEntry };

  const startInitialScan = useEffectEvent(startScan);
  useEffect(() => {
    if (initialImageSource) void startInitialScan(initialImageSource);
  }, [initialImageSource]);

  function getNoticeReason(): NoticeReason | null {
    if (state.status === 'reading') return null;
    if (state.status === 'failed') return 'image-error';
    if (permission !== 'granted') return permission;
    return hasCameraError ? 'camera-error' : null;
  }

  function handleRetry(): void {
    setHasCameraError(false);
    cancelScan();
  }

  const noticeReason = getNoticeReason();
  const showsViewfinder = state.status === 'idle' && permission === 'granted' && !hasCameraError;

  return (
    <DarkScreen
      title="Scan a receipt"
      onClose={onClose}
      headerAction={
        showsViewfinder && (
          <IconButton
            icon={isTorchOn ? Zap : ZapOff}
            label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
            color={isTorchOn ? 'primary' : 'content'}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )
      }
    >
      {showsViewfinder && (
        <Viewfinder
          isTorchOn={isTorchOn}
          onShutterPress={startScan}
          onCameraError={() => setHasCameraError(true)}
          {...sourceActions}
        />
      )}
      {state.status === 'reading' && (
        <ReadingState imageUri={state.imageUri} onCancel={cancelScan} />
      )}
      {noticeReason && (
        <ScanNotice
          reason={noticeReason}
          onRequestPermission={requestPermission}
          onRetry={handleRetry}
          {...sourceActions}
        />
      )}
    </DarkScreen>
  );
}
