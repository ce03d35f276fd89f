import type { ReactNode } from 'react';

import { FullScreenOverlay } from '@/components/full-screen-overlay';
import { useDatabase } from '@/features/data/database-context';
import { ReceiptViewer } from '@/features/receipts/receipt-viewer';
import type { ReceiptScan } from '@/features/scan/receipt-scan';
import { ReceiptScanner } from '@/features/scan/receipt-scanner';

import { getScanChanges } from './get-scan-changes';
import type { FormSheetProps } from './use-transaction-form';

export type ReceiptOverlayName = 'scanner' | 'viewer';

interface ReceiptOverlayProps extends FormSheetProps {
  name: ReceiptOverlayName;
  onReplace: () => void;
  onAttached: () => void;
}

/** The scanner or the viewer above a form. Their changes are stored only when the form is saved. */
export function ReceiptOverlay({
  form,
  name,
  onReplace,
  onAttached,
  onClose,
}: ReceiptOverlayProps): ReactNode {
  const database = useDatabase();
  const fileName = form.values.receiptImagePath;

  async function attachScan(scan: ReceiptScan): Promise<void> {
    // When the note history or the rates cannot be read, the image is still attached.
    const changes = await getScanChanges(database, form.getValues(), scan).catch(() => ({
      receiptImagePath: scan.fileName,
      scannedReceipt: null,
    }));
    form.setValues(changes);
    onAttached();
    onClose();
  }

  function removeReceipt(): void {
    form.setValues({ receiptImagePath: null, scannedReceipt: null });
    onClose();
  }

  return (
    <FullScreenOverlay onClose={onClose}>
      {name === 'scanner' && <ReceiptScanner onScanned={attachScan} onClose={onClose} />}
      {name === 'viewer' && fileName !== null && (
        <ReceiptViewer
          fileName={fileName}
          onReplace={onReplace}
          onRemove={removeReceipt}
          onClose={onClose}
        />
      )}
    </FullScreenOverlay>
  );
}
