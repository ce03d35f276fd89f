import { runExclusively } from '@/lib/async/run-exclusively';

import { type LocalSnapshotReason, writeLocalSnapshot } from './local-snapshots';
import type { SnapshotContext } from './snapshots/write-snapshot';

/** Saves the database and its images on this device. Returns the snapshot's id. */
export async function createLocalSnapshot(
  context: SnapshotContext,
  reason: LocalSnapshotReason,
): Promise<string> {
  const { snapshotId } = await runExclusively(context.fileStorage, () =>
    writeLocalSnapshot(context, reason),
  );
  return snapshotId;
}
