import { useRestoreControls } from './restore-provider';

/** Returns a function that restores a local snapshot, even after the caller has unmounted. */
export function useSnapshotUndo(): (snapshotId: string) => void {
  return useRestoreControls().undoToSnapshot;
}
