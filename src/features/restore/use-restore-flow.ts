import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useConfirmation } from '@/components/confirm-provider';
import { useToast } from '@/components/toast-provider';
import type { Database } from '@/database/database';
import { describeFailure } from '@/features/backup/backup-messages';
import { openLocalSnapshot } from '@/features/backup/local-snapshots';
import type { SnapshotSource } from '@/features/backup/snapshots/snapshot-source';
import { formatCount } from '@/lib/text/format-count';
import { useRegion } from '@/services/region-provider';
import { useServices } from '@/services/services-context';

import { type RestoreResult, restoreSnapshot } from './restore-snapshot';

export interface RestoreProgress {
  phase: 'verifying' | 'cancelling' | 'replacing';
  progressPct: number;
}

/** Resolves to null when the owner cancels. */
export type OpenSource = () => Promise<SnapshotSource | null>;

export interface RestoreControls {
  /** Reports the outcome in a toast. Resolves to whether the local data was replaced. */
  startRestore: (openSource: OpenSource) => Promise<boolean>;
  undoToSnapshot: (snapshotId: string) => void;
}

export interface RestoreFlowOptions {
  /** null when the database could not be opened. */
  database: Database | null;
  reopenDatabase: () => void;
}

interface RestoreFlow extends RestoreControls {
  progress: RestoreProgress | null;
  cancelRestore: () => void;
}

export function useRestoreFlow({ database, reopenDatabase }: RestoreFlowOptions): RestoreFlow {
  const services = useServices();
  const region = useRegion();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const { showToast, dismissToast } = useToast();
  const [progress, setProgress] = useState<RestoreProgress | null>(null);
  const isRunningRef = useRef(false);
  const isCancelledRef = useRef(false);

  async function confirmReplacement(missingImageCount: number): Promise<boolean> {
    if (isCancelledRef.current) return false;
    const isConfirmed =
      missingImageCount === 0 ||
      (await requestConfirmation({
        title: `${formatCount(missingImageCount, 'receipt photo', region)} missing`,
        message: 'Every entry can still be restored. Only the missing photos are left out.',
        confirmLabel: 'Restore anyway',
      }));
    if (isConfirmed) setProgress({ phase: 'replacing', progressPct: 0 });
    return isConfirmed;
  }

  function handleVerifyProgress(progressPct: number): void {
    if (isCancelledRef.current) throw new Error('restore was cancelled');
    setProgress({ phase: 'verifying', progressPct });
  }

  /** Resolves to null after a cancellation or a failure. */
  async function runRestore(openSource: OpenSource): Promise<RestoreResult | null> {
    if (isRunningRef.current) return null;
    isRunningRef.current = true;
    isCancelledRef.current = false;
    let isReopenRequired = false;
    try {
      const source = await openSource();
      if (!source) return null;
      dismissToast();
      handleVerifyProgress(0);
      const result = await restoreSnapshot({ ...services, database }, source, {
        confirmReplacement,
        onVerifyProgress: handleVerifyProgress,
        onReplaceProgress: (progressPct) => setProgress({ phase: 'replacing', progressPct }),
        onDatabaseClose: () => (isReopenRequired = true),
      });
      if (result && !database) isReopenRequired = true;
      if (result && !isReopenRequired) await queryClient.invalidateQueries();
      return result;
    } catch (error) {
      const message = `Couldn't restore, so nothing changed. ${describeFailure(error, services.backupStore.provider)}`;
      if (!isCancelledRef.current) showToast({ message, isError: true });
      return null;
    } finally {
      isRunningRef.current = false;
      setProgress(null);
      if (isReopenRequired) reopenDatabase();
    }
  }

  async function undoToSnapshot(snapshotId: string): Promise<void> {
    const result = await runRestore(() => openLocalSnapshot(services.fileStorage, snapshotId));
    if (result) showToast({ message: 'Everything is back as it was' });
  }

  async function startRestore(openSource: OpenSource): Promise<boolean> {
    const result = await runRestore(openSource);
    if (!result) return false;
    const { transactionCount, undoSnapshotId } = result;
    showToast({
      message: `Restored ${formatCount(transactionCount, 'entry', region)}`,
      action: undoSnapshotId
        ? { label: 'Undo', onPress: () => undoToSnapshot(undoSnapshotId) }
        : undefined,
    });
    return true;
  }

  function cancelRestore(): void {
    isCancelledRef.current = true;
    setProgress((current) => current && { ...current, phase: 'cancelling' });
  }

  return { progress, startRestore, undoToSnapshot, cancelRestore };
}
