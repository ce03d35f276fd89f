import { useEffect, useRef, useState } from 'react';

import { createReceiptDraft } from '@/features/receipts/create-receipt-draft';
import { deleteReceiptDraft } from '@/features/receipts/receipt-files';
import { getReceiptDraftPath } from '@/features/receipts/receipt-paths';
import { useServices } from '@/services/services-context';

import type { ReceiptScan } from './receipt-scan';

/** Resolves to the URI of a temporary image file, or to null when there is nothing to scan. */
export type ImageSource = () => Promise<string | null>;

type ScanState = { status: 'idle' | 'failed' } | { status: 'reading'; imageUri: string };

interface ReceiptScanControls {
  state: ScanState;
  /** Does nothing while another scan is running. */
  startScan: (getImageUri: ImageSource) => Promise<void>;
  cancelScan: () => void;
}

/** Turns an image into a draft and reads it. Unmounting cancels the running scan. */
export function useReceiptScan(onScanned: (scan: ReceiptScan) => void): ReceiptScanControls {
  const services = useServices();
  const [state, setState] = useState<ScanState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function scanImage(originalUri: string, signal: AbortSignal): Promise<void> {
    const { fileStorage, receiptReader } = services;
    if (!signal.aborted) setState({ status: 'reading', imageUri: originalUri });
    const fileName = await createReceiptDraft(services, originalUri);
    const imageUri = await fileStorage.getUri(getReceiptDraftPath(fileName));
    if (signal.aborted) return deleteReceiptDraft(fileStorage, fileName);

    setState({ status: 'reading', imageUri });
    // The recognizer cannot be interrupted, so a cancelled scan discards its result.
    const receipt = await receiptReader.read(imageUri);
    if (signal.aborted) return deleteReceiptDraft(fileStorage, fileName);
    onScanned({ fileName, receipt });
  }

  async function startScan(getImageUri: ImageSource): Promise<void> {
    if (controllerRef.current?.signal.aborted === false) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    try {
      const originalUri = await getImageUri();
      if (originalUri) await scanImage(originalUri, controller.signal);
    } catch {
      if (!controller.signal.aborted) setState({ status: 'failed' });
    } finally {
      if (controllerRef.current === controller) controllerRef.current = null;
    }
  }

  function cancelScan(): void {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, startScan, cancelScan };
}
