import { router } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';

import { useCloseScreen } from '@/components/use-close-screen';
import { findPendingOriginalUri } from '@/features/receipts/receipt-files';
import { NewTransactionScreen } from '@/features/transaction-form/new-transaction-screen';
import { useServices } from '@/services/services-context';

import type { ReceiptScan } from './receipt-scan';
import { ReceiptScanner } from './receipt-scanner';

/** Shows the scanner and then Quick Add on one route, so that a scan never passes through a URL. */
export function ScanScreen(): ReactNode {
  const { fileStorage } = useServices();
  const closeScreen = useCloseScreen();
  const [scan, setScan] = useState<ReceiptScan | null>(null);
  const findInitialImage = useCallback(() => findPendingOriginalUri(fileStorage), [fileStorage]);

  if (scan) return <NewTransactionScreen scan={scan} />;
  return (
    <ReceiptScanner
      initialImageSource={findInitialImage}
      onScanned={setScan}
      onManualEntry={() => router.replace('/transaction/new')}
      onClose={closeScreen}
    />
  );
}
