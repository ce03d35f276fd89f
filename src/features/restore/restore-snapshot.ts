import { isCorruptionError } from '@/database/backup-queries';
import type { Database } from '@/database/database';
import type { ProgressListener } from '@/features/backup/snapshots/progress';
import type { SnapshotSource } from '@/features/backup/snapshots/snapshot-source';
import { runExclusively } from '@/lib/async/run-exclusively';
import type { Services } from '@/services/services';

import { applySnapshot, applySnapshotToNewDatabase } from './apply-snapshot';
import { discardStagedSnapshot, type StagedSnapshot, stageSnapshot } from './stage-snapshot';

export interface RestoreContext extends Services {
  /** null when the database could not be opened. */
  database: Database | null;
}

export interface RestoreCallbacks {
  /** Called after verification and before any change. Resolving to false cancels the restore. */
  confirmReplacement: (missingImageCount: number) => Promise<boolean>;
  onVerifyProgress?: ProgressListener;
  onReplaceProgress?: ProgressListener;
  /** Called when context.database proves corrupt. Open it again once the restore has settled. */
  onDatabaseClose?: () => void;
}

export interface RestoreResult {
  transactionCount: number;
  /** The local snapshot of the previous data, if there was any readable data. */
  undoSnapshotId: string | null;
}

/** The one path from any snapshot to the local data. Resolves to null when it is cancelled. */
export function restoreSnapshot(
  context: RestoreContext,
  source: SnapshotSource,
  callbacks: RestoreCallbacks,
): Promise<RestoreResult | null> {
  return runExclusively(context.fileStorage, async () => {
    const staged = await stageSnapshot(context, source, callbacks.onVerifyProgress);
    try {
      if (!(await callbacks.confirmReplacement(staged.missingImageCount))) return null;
      const undoSnapshotId = await replaceLocalData(context, staged, callbacks);
      return { transactionCount: source.manifest.transactionCount, undoSnapshotId };
    } finally {
      await discardStagedSnapshot(context, staged);
    }
  });
}

async function replaceLocalData(
  context: RestoreContext,
  staged: StagedSnapshot,
  { onReplaceProgress, onDatabaseClose }: RestoreCallbacks,
): Promise<string | null> {
  const { database } = context;
  if (database) {
    try {
      return await applySnapshot({ ...context, database }, staged, onReplaceProgress);
    } catch (error) {
      // A corrupt database can open and still fail on a later page. Restore must work then too.
      if (!isCorruptionError(error)) throw error;
      onDatabaseClose?.();
      await database.destroy();
    }
  }
  await applySnapshotToNewDatabase(context, staged);
  return null;
}
